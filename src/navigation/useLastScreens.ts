import {useStore} from '@hooks/data';
import type {InitialState, NavigationState} from '@react-navigation/native';
import {lastScreensSchema, lastScreensSetting} from '@storage/lastScreens';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

const namesAScreen = (url: string | null) => /^(loopling:\/|https?:\/\/[^/]+)\/\w/.test(url ?? '');

/** A cold start returns to the screens that were open, unless a link asks for another. */
export function useLastScreens() {
  const {settings} = useStore();
  const [stored] = useState(() => settings.get(lastScreensSetting));
  const [linked, setLinked] = useState<boolean>();

  useEffect(() => {
    void Linking.getInitialURL()
      .then(namesAScreen, () => false)
      .then(setLinked);
  }, []);

  function remember(state: NavigationState | undefined) {
    try {
      settings.set(lastScreensSetting, lastScreensSchema.parse(state));
    } catch {
      // A full phone must still let the user move about, if only to delete something.
    }
  }

  const initialState: InitialState | undefined = linked || !stored ? undefined : stored;
  return {ready: linked !== undefined, initialState, remember};
}

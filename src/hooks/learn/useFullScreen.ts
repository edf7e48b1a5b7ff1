import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';

const optionsFor = (full: boolean): NativeStackNavigationOptions => ({
  orientation: full ? 'landscape' : 'default',
  navigationBarHidden: full,
  autoHideHomeIndicator: full,
});

/** The system's own full screen would lose our captions and mirror. Back leaves this one first. */
export function useFullScreen() {
  const navigation = useNavigation();
  const [fullScreen, setFullScreen] = useState(false);
  usePreventRemove(fullScreen, () => setFullScreen(false));

  useEffect(() => {
    if (!fullScreen) return;
    navigation.setOptions(optionsFor(true));
    return () => navigation.setOptions(optionsFor(false));
  }, [navigation, fullScreen]);

  return {fullScreen, toggleFullScreen: () => setFullScreen(!fullScreen)};
}

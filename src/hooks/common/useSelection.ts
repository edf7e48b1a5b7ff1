import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Picking several cards of a list. Android's Back button, or leaving the screen, ends it. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const active = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      const stop = () => {
        setIds(null);
        return true;
      };
      const back =
        Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', stop) : null;
      return () => {
        back?.remove();
        stop();
      };
    }, [active]),
  );

  return {
    /** Null while nothing is being picked. */
    ids,
    start: () => setIds(new Set()),
    stop: () => setIds(null),
    toggle: (id: string) =>
      setIds(before => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
  };
}

import type {RecordKind} from '@loopling/contract';
import {NavigationContext} from '@react-navigation/native';
import type {Listener} from '@storage/topics';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useStore} from './useServices';

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  const store = useStore();
  const subscribe = useCallback(
    (listener: Listener) => store.subscribe(kind, id, listener),
    [store, kind, id],
  );
  return useSyncExternalStore(subscribe, () => store.get(kind, id));
}

/** A covered screen catches up when it is shown, so that taps on top of it cost it nothing. */
export function useRecords<Kind extends RecordKind>(kind: Kind) {
  const store = useStore();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: Listener) => {
      const stopWatchingFocus = screen?.addListener('focus', listener);
      const stopWatchingStore = store.subscribe(kind, null, () => {
        if (screen?.isFocused() ?? true) listener();
      });
      return () => {
        stopWatchingFocus?.();
        stopWatchingStore();
      };
    },
    [store, kind, screen],
  );
  return useSyncExternalStore(subscribe, () => store.list(kind));
}

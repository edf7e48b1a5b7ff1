import {NavigationContext} from '@react-navigation/native';
import type {Listener, Unsubscribe} from '@storage/topics';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** A covered screen catches up when it is shown, so that taps on top of it cost it nothing. */
export function useWhileShown<Value>(
  watch: (listener: Listener) => Unsubscribe,
  read: () => Value,
) {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: Listener) => {
      const stopWatchingFocus = screen?.addListener('focus', listener);
      const stopWatchingValue = watch(() => {
        if (screen?.isFocused() ?? true) listener();
      });
      return () => {
        stopWatchingFocus?.();
        stopWatchingValue();
      };
    },
    [watch, screen],
  );
  return useSyncExternalStore(subscribe, read);
}

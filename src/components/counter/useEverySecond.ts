import {useCallback, useSyncExternalStore} from 'react';

/** Shows a count of whole seconds as it grows. It is asked more often, so that none is skipped. */
export function useEverySecond(seconds: () => number, running = true) {
  const subscribe = useCallback(
    (changed: () => void) => {
      const interval = running ? setInterval(changed, 250) : undefined;
      return () => clearInterval(interval);
    },
    [running],
  );
  return useSyncExternalStore(subscribe, seconds);
}

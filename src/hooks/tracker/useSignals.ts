import {openSounds, vibrate, type Signal} from '@services/feedback';
import type {CounterSwitches} from '@storage/projects';
import {afterPaint} from '@utils/afterPaint';
import {useCallback, useEffect, useRef} from 'react';

/** The click and the buzz that answer a count. */
export function useSignals({click, haptics}: CounterSwitches) {
  const sounds = useRef<ReturnType<typeof openSounds>>(null);

  useEffect(() => {
    if (!click) return;
    const opened = (sounds.current = openSounds());
    return () => {
      sounds.current = null;
      opened.close();
    };
  }, [click]);

  return useCallback(
    (signal: Signal) => {
      if (haptics) vibrate(signal);
      // Starting a sound takes a moment, and the count is drawn first.
      afterPaint(() => sounds.current?.play(signal));
    },
    [haptics],
  );
}

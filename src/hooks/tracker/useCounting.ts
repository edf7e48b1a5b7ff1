import {useAttempt} from '@hooks/common';
import {useStore} from '@hooks/data';
import type {Guide} from '@loopling/craft';
import type {Signal} from '@services/feedback';
import {count, stepExtraCounter, type CounterSwitches, type Input} from '@storage/projects';
import type {Stopwatch} from '@utils/stopwatch';
import {useCallback, useState} from 'react';
import {useSignals} from './useSignals';

export type Entry = Input | {kind: 'extra'; counterId: string; by: 1 | -1};

const SIGNALS: Partial<Record<Entry['kind'], Signal>> = {
  row: 'row',
  repeat: 'row',
  stitch: 'stitch',
  rowBack: 'back',
  repeatBack: 'back',
  stitchBack: 'back',
  undo: 'back',
};

interface Counting {
  projectId: string;
  guide: Guide;
  stopwatch: Stopwatch;
  switches: CounterSwitches;
  blocked: boolean;
  onEnd(): void;
}

export function useCounting({projectId, guide, stopwatch, switches, blocked, onEnd}: Counting) {
  const store = useStore();
  const attempt = useAttempt();
  const signal = useSignals(switches);
  /** A new object for each input, so that its zone darkens each time. */
  const [latest, setLatest] = useState<{kind: Entry['kind']}>();

  /** For a dialog's own button. */
  const apply = useCallback(
    (entry: Entry) =>
      attempt(() => {
        if (entry.kind === 'extra') {
          if (stepExtraCounter(store, projectId, entry.counterId, entry.by)) signal('stitch');
          return;
        }
        const {changed, reached} = count(store, projectId, guide, entry, stopwatch.lap());
        if (reached === 'end') onEnd();
        if (!changed) return;
        stopwatch.nextLap();
        setLatest({kind: entry.kind});
        const answer = reached ? 'milestone' : SIGNALS[entry.kind];
        if (answer) signal(answer);
      }),
    [attempt, store, projectId, guide, stopwatch, signal, onEnd],
  );

  /** The one entry for touch, voice and keys. */
  const enter = useCallback((entry: Entry) => void (blocked || apply(entry)), [blocked, apply]);

  return {enter, apply, latest};
}

import type {Services} from '../services';

/** Taps within this time share one request. */
const GATHER_MS = 1_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

type Round = (signal: AbortSignal) => Promise<'done' | 'retry'>;

/** Runs rounds one at a time, while started and online, and backs off after a failure. */
export function createScheduler({clock, network}: Services, round: Round) {
  let life: AbortController | null = null;
  let cancelTimer: (() => void) | null = null;
  let last: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let failures = 0;

  function clearTimer() {
    cancelTimer?.();
    cancelTimer = null;
  }

  function runAfter(milliseconds: number) {
    clearTimer();
    cancelTimer = clock.after(milliseconds, () => void now());
  }

  async function run() {
    waiting = null;
    clearTimer();
    if (!life || !network.isOnline()) return;
    const {signal} = life;
    if ((await round(signal)) === 'done') failures = 0;
    else if (!signal.aborted) {
      runAfter(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  }

  /** Resolves after a round that began no earlier than this call. */
  function now() {
    return (waiting ??= last = last.then(run));
  }

  return {
    now,
    /** Leaves a waiting retry as it is, so that taps do not hammer a server in trouble. */
    soon() {
      if (life && !cancelTimer && network.isOnline()) runAfter(GATHER_MS);
    },
    start() {
      const controller = (life = new AbortController());
      return () => {
        controller.abort();
        life = null;
        clearTimer();
      };
    },
  };
}

/** The screen stays awake, so a phone left on the sofa would otherwise count all night. */
const LONGEST_LAP_SECONDS = 3_600;

export type Stopwatch = ReturnType<typeof createStopwatch>;

/** Measures the time between counts. It holds nothing that has to be written while it runs. */
export function createStopwatch(clock: {now(): number}) {
  let timedFrom: number | null = null;
  let countedAt: number | null = null;
  const since = (instant: number) => Math.max(0, clock.now() - instant) / 1000;
  const timed = () =>
    timedFrom === null ? 0 : Math.floor(Math.min(since(timedFrom), LONGEST_LAP_SECONDS));

  return {
    start() {
      timedFrom = clock.now();
    },
    /** Whole seconds that the project does not have yet. */
    timed,
    lap: () => ({timed: timed(), paced: countedAt === null ? null : since(countedAt)}),
    /** The lap was saved. The odd fraction of a second goes into the next. */
    nextLap() {
      countedAt = clock.now();
      if (timedFrom !== null) timedFrom = countedAt - (Math.max(0, countedAt - timedFrom) % 1000);
    },
    stop() {
      const seconds = timed();
      timedFrom = countedAt = null;
      return seconds;
    },
  };
}

import {PATTERN_LIMITS, type Instructions} from '../pattern';
import {Follower, runsOf, type FollowedStep} from './follower';
import type {Run} from './history';
import type {StepReading, Work, WorkedRow} from './reading';

function rowOf(run: Run, index: number, stepIndex: number): WorkedRow {
  const {source, total, reading} = run.at(index);
  const {label} = run;
  const {span} = source;
  // A repeat of an odd number of rows comes back on the other side.
  const sameSide = run.repeats && run.period % 2 === 0;
  return {
    lineIndex: !label && source.stepIndex === stepIndex ? source.lineIndex : run.lineIndex,
    text: source.text,
    unit: source.unit,
    number: label ? (label.number === null ? null : label.number + index) : source.number,
    side: (index === 0 ? label?.side : null) ?? (sameSide ? source.side : null),
    total,
    stitches() {
      const stitches = reading?.stitches() ?? null;
      return span && stitches ? stitches.map(stitch => ({...stitch, span})) : stitches;
    },
  };
}

/** The runs of a step, each with the rows that come before it. */
function indexRuns(step: FollowedStep) {
  let rows = 0;
  const runs = runsOf(step).map(run => {
    const start = rows;
    rows += run.rows;
    return {run, start};
  });
  return {...step, runs, rows};
}

/**
 * Reads a pattern's steps in one size. A step is followed only when it is first asked about,
 * and rows that were read before, on the same stitches, are not read again.
 */
export function readSteps(instructions: Instructions, size = 0): StepReading[] {
  const follower = new Follower(instructions, size);
  const followed: ReturnType<typeof indexRuns>[] = [];
  return instructions.steps.map((step, stepIndex) => {
    const read = () => {
      for (const earlier of instructions.steps.slice(followed.length, stepIndex)) {
        followed.push(indexRuns(follower.follow(earlier, followed.length)));
      }
      return (followed[stepIndex] ??= indexRuns(follower.follow(step, stepIndex)));
    };
    return {
      get lines() {
        return read().lines;
      },
      get rowCount() {
        return read().rows === Infinity ? null : read().rows;
      },
      rowAt(rowsDone) {
        const {runs, rows} = read();
        if (!Number.isInteger(rowsDone) || rowsDone < 0 || rowsDone >= rows) return null;
        let [low, high] = [0, runs.length - 1];
        while (low < high) {
          const middle = Math.ceil((low + high) / 2);
          if ((runs[middle]?.start ?? 0) <= rowsDone) low = middle;
          else high = middle - 1;
        }
        const found = runs[low];
        return found ? rowOf(found.run, rowsDone - found.start, stepIndex) : null;
      },
      work() {
        const {work, lines} = read();
        let room: number = PATTERN_LIMITS.count;
        return work.flatMap((entry): Work[] => {
          const {lineIndex} = entry;
          if ('reading' in entry) {
            const stitches = entry.reading.stitches();
            const text = lines[lineIndex]?.text ?? '';
            return stitches?.length
              ? [{kind: 'setup', lineIndex, text, stitches: () => stitches}]
              : [];
          }
          const length = Math.min(room, entry.rows === Infinity ? entry.period : entry.rows);
          room -= length;
          return Array.from({length}, (_, index) => ({
            kind: 'row',
            ...rowOf(entry, index, stepIndex),
          }));
        });
      },
    };
  });
}

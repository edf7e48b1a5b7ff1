import {isDone, legAt, lengthOf, rowsAt, type Position} from '../counter';
import {perStep, type Guide} from './guide';

export interface Progress {
  /** Stitches worked so far. */
  worked: number;
  /** Null where nothing has a target. */
  fraction: number | null;
  /** Stitches still to work; null while a step of unknown length lies ahead. */
  remaining: number | null;
}

/** Stands in for a row whose stitches are unknown, so that such rows weigh alike. */
const NOMINAL_STITCHES = 30;
/** A step that goes on "until it measures" weighs this many rows, and is half done at most. */
const NOMINAL_ROWS = 40;

/** For a step, the stitches in its first so many rows. */
const stitchesIn = perStep((guide, leg) => {
  const sums = [0];
  let width = leg.step.targetStitches || NOMINAL_STITCHES;
  const known = lengthOf(leg.step) ?? (leg.step.targetRows || 1);
  for (let rows = 0; rows < known; rows++) {
    width = guide.stitchTarget(leg, rows) ?? width;
    sums.push(sums[rows]! + width);
  }
  return (rows: number) => Math.floor(rows / known) * sums[known]! + sums[rows % known]!;
});

export function progressOf(guide: Guide, position: Position): Progress {
  const current = legAt(guide, position);
  let worked = 0;
  let credited = 0;
  let whole = 0;
  let open = false;
  for (const leg of guide.legs) {
    const upTo = stitchesIn(guide, leg);
    const rows = rowsAt(position, leg);
    const made = Math.min(upTo(rows) + (leg === current ? position.stitch : 0), upTo(rows + 1));
    const length = lengthOf(leg.step);
    worked += made;
    if (leg.step.openEnded && !isDone(position, leg)) {
      open = true;
      credited += Math.min(made, upTo(NOMINAL_ROWS / 2));
      whole += upTo(NOMINAL_ROWS);
    } else if (length || leg.step.openEnded) {
      credited += made;
      whole += length ? upTo(length) : made;
    }
  }
  if (!guide.legs.some(leg => lengthOf(leg.step))) return {worked, fraction: null, remaining: null};
  // Sewing up has no stitches to count, yet the work is not whole without it.
  const most = isDone(position, guide.legs.at(-1)!) ? 1 : 0.99;
  return {
    worked,
    fraction: Math.min(credited / whole, most),
    remaining: open ? null : whole - credited,
  };
}

export interface Pace {
  stitches: number;
  seconds: number;
}

const PACE = {fastest: 0.3, slowest: 60, leastSeconds: 60, memorySeconds: 3_600};

/** Learns from one stretch of work, unless it was a maker catching the counter up, or a break. */
export function paceAfter(pace: Pace | undefined, stretch: Pace): Pace | undefined {
  const secondsEach = stretch.seconds / stretch.stitches;
  if (stretch.stitches <= 0 || secondsEach < PACE.fastest || secondsEach > PACE.slowest)
    return pace;
  const seconds = (pace?.seconds ?? 0) + stretch.seconds;
  const kept = (value: number) =>
    Math.round(value * Math.min(1, PACE.memorySeconds / seconds) * 100) / 100;
  return {stitches: kept((pace?.stitches ?? 0) + stretch.stitches), seconds: kept(seconds)};
}

export function secondsLeft({remaining}: Progress, pace: Pace | undefined): number | null {
  if (!remaining || !pace?.stitches || pace.seconds < PACE.leastSeconds) return null;
  return (remaining * pace.seconds) / pace.stitches;
}

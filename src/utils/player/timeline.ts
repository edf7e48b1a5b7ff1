import type {Video} from '@loopling/contract';
import {readSteps, type Instructions, type StepReading, type Work} from '@loopling/craft';

/** In seconds. */
export interface Stretch {
  start: number;
  end: number;
}

export type FilmedLine = Video['lines'][number];

/** A player may land a hair before the moment that it was sent to. */
const HAIR = 0.02;

/** The index of the last item to have begun; -1 before the first. */
export function indexAt(items: readonly ({t: number} | Stretch)[], time: number) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const item = items[middle]!;
    if (('t' in item ? item.t : item.start) <= time + HAIR) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function chapterAt(
  {chapters, durationSec}: Pick<Video, 'chapters' | 'durationSec'>,
  time: number,
): Stretch {
  const at = indexAt(chapters, time);
  return {start: chapters[at]?.t ?? 0, end: chapters[at + 1]?.t ?? durationSec};
}

export const lineAt = ({lines}: Video, time: number) => lines[indexAt(lines, time)];

export function beatAt(video: Video, time: number) {
  const beats = lineAt(video, time)?.beats ?? [];
  return beats[indexAt(beats, time)];
}

/** The 9 and the 18 of "stitch 9 of 18", in a row or in a starting chain or cast-on. */
export function countOf({total, beats}: FilmedLine, beat: FilmedLine['beats'][number]) {
  if (total !== null) return total && beat.count ? {number: beat.count, total} : null;
  const run = beats.filter(({span}) => span && span.start === beat.span?.start);
  if (run.length < 2) return null;
  return {number: beat.count || run.indexOf(beat) + 1, total: run.at(-1)!.count || run.length};
}

/** A stitch at working speed has no cue, so its name is the caption. */
export function captionAt(video: Video, time: number) {
  const cue = video.cues[indexAt(video.cues, time)];
  return cue && time + HAIR < cue.end ? cue : beatAt(video, time);
}

export const captionText = (caption: NonNullable<ReturnType<typeof captionAt>>) =>
  'text' in caption ? caption.text : caption.name;

export const passesRowsOver = ({lines}: Video) =>
  lines.some(({stepIndex, rowsDone}, at) => {
    const before = lines[at - 1];
    return before?.stepIndex === stepIndex && rowsDone > before.rowsDone + 1;
  });

/** Where a step's row is shown: itself, or the same row in the one pass of a repeat. */
export function timeOfRow({lines, instructions}: Video, stepIndex: number, rowsDone: number) {
  // Another size may number its steps differently from the one that was filmed.
  const filmed = lines.some(line => line.stepIndex === stepIndex) ? stepIndex : lines[0]?.stepIndex;
  const ofStep = lines.filter(line => line.stepIndex === filmed);
  if (filmed === undefined || !instructions || rowsDone === 0) return ofStep[0]?.t ?? 0;
  const rows = ofStep.filter(({total}) => total !== null);
  const exact = rows.find(row => row.rowsDone === rowsDone);
  if (exact) return exact.t;
  const text = readSteps(instructions)[filmed]?.rowAt(rowsDone)?.text;
  return (rows.find(row => row.text === text) ?? ofStep.at(-1)!).t;
}

/** The work of a line's piece, from its start to the end of that line. */
export function workUpTo({steps}: Instructions, readings: StepReading[], line: FilmedLine): Work[] {
  let first = line.stepIndex;
  while (first > 0 && [undefined, steps[first - 1]!.piece].includes(steps[first]?.piece)) first--;
  let rowsLeft = line.rowsDone;
  const own = readings[line.stepIndex]?.work() ?? [];
  const next = own.findIndex(({kind}) => kind === 'row' && rowsLeft-- === 0);
  return [
    ...readings.slice(first, line.stepIndex).flatMap(reading => reading.work()),
    ...(next < 0 ? own : own.slice(0, line.total === null ? next : next + 1)),
  ];
}

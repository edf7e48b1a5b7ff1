import {times} from '../../maths';
import {CLIP_FORMAT, type ClipTake} from '../manifest';
import type {Frame} from '../stage';

const {fps} = CLIP_FORMAT;
/** Slow enough for a caption to be read aloud. */
const LETTERS_PER_SECOND = 16;

type Labelled = Pick<Frame, 'caption' | 'chapter'>;

function runsOf<Item extends Labelled>(frames: Item[], label: keyof Labelled) {
  const runs: {start: number; end: number; text: string}[] = [];
  frames.forEach((frame, index) => {
    if (runs.at(-1)?.text !== frame[label]) runs.push({start: index, end: 0, text: frame[label]});
    runs.at(-1)!.end = index + 1;
  });
  return runs;
}

/** Every frame, waiting after a move until there has been time to read its caption. */
export function slowTake<Item extends Labelled>(frames: Item[]) {
  return runsOf(frames, 'caption').flatMap(({start, end, text}) => {
    const length = Math.max(end - start, Math.ceil((fps * text.length) / LETTERS_PER_SECOND));
    return times(length, index => frames[Math.min(start + index, end - 1)]!);
  });
}

/** The same moves at an even pace, with the pauses left out. */
export function quickTake<Item extends Pick<Frame, 'movement' | 'quick'>>(
  frames: Item[],
  seconds: number,
  labels: Labelled,
) {
  const chosen = frames.some(({quick}) => quick) ? frames.filter(({quick}) => quick) : frames;
  let total = 0;
  const progress = chosen.map(({movement}) => (total += Math.sqrt(movement) + 0.02));
  const count = Math.round(seconds * fps);
  return times(count, index => {
    const reached = progress.findIndex(sum => sum >= (total * (index + 1)) / count - 1e-6);
    return {...chosen[reached]!, ...labels};
  });
}

export function describeTake(frames: Labelled[]): ClipTake {
  const time = (frame: number) => Math.round((1000 * frame) / fps) / 1000;
  return {
    frames: frames.length,
    duration: time(frames.length),
    cues: runsOf(frames, 'caption').map(({start, end, text}) => ({
      start: time(start),
      end: time(end),
      text,
    })),
    chapters: runsOf(frames, 'chapter').map(({start, text}) => ({start: time(start), label: text})),
  };
}

import type {Span} from '@loopling/craft';
import {CLIP_FORMAT, type Clip, type ClipTake, type TakeName} from '../clips/manifest';
import type {Scene} from './scenes';
import {takesOf, type ClipLibrary} from './takes';

interface Beat {
  t: number;
  name: string;
  count: number;
  span?: Span;
  shownAs?: string;
}

/** A video as a list of takes, with what to say and show at each moment. */
export interface Cut {
  runs: {clip: string; take: TakeName; times: number}[];
  seconds: number;
  chapters: {t: number; label: string}[];
  cues: ClipTake['cues'];
  legends: Clip['legend'][];
  legendChanges: {t: number; legend: number}[];
  lines: (Pick<Scene, 'text' | 'stepIndex' | 'rowsDone' | 'total'> & {t: number; beats: Beat[]})[];
}

export const clipsIn = (scenes: Scene[]) =>
  new Set(scenes.flatMap(({moves}) => moves.flatMap(({clips}) => clips)));

const isSameLegend = (one: Clip['legend'], other: Clip['legend']) =>
  one.length === other.length &&
  one.every(({colour, label}, at) => colour === other[at]!.colour && label === other[at]!.label);

function createReel() {
  const cut: Cut = {
    runs: [],
    seconds: 0,
    chapters: [],
    cues: [],
    legends: [],
    legendChanges: [],
    lines: [],
  };
  const captioned = new Set<Clip>();
  let frames = 0;

  function explainColours(clip: Clip) {
    const known = cut.legends.findIndex(each => isSameLegend(each, clip.legend));
    const legend = known < 0 ? cut.legends.push(clip.legend) - 1 : known;
    if (cut.legendChanges.at(-1)?.legend !== legend)
      cut.legendChanges.push({t: cut.seconds, legend});
  }

  function append(clip: Clip, take: TakeName) {
    const {cues, frames: length} = clip.takes[take]!;
    const last = cut.runs.at(-1);
    if (last?.clip === clip.id && last.take === take) last.times++;
    else cut.runs.push({clip: clip.id, take, times: 1});
    if (take === 'slow' || !captioned.has(clip))
      cut.cues.push(
        ...cues.map(({start, end, text}) => ({
          start: cut.seconds + start,
          end: cut.seconds + end,
          text,
        })),
      );
    captioned.add(clip);
    if (last?.clip !== clip.id) explainColours(clip);
    frames += length;
    cut.seconds = frames / CLIP_FORMAT.fps;
  }

  return {cut, append};
}

const ENCORES = 3;

/** Techniques in turn: each slowly, then a few times at working speed. */
export function cutTechniques(clips: Clip[]): Cut {
  const {cut, append} = createReel();
  for (const clip of clips) {
    const chapter = (label: string, start = 0) =>
      cut.chapters.push({
        t: cut.seconds + start,
        label: clips.length > 1 ? `${clip.title} · ${label}` : label,
      });
    for (const {label, start} of clip.takes.slow.chapters) chapter(label, start);
    append(clip, 'slow');
    if (!clip.takes.quick) continue;
    chapter('At working speed');
    const start = cut.seconds;
    for (let encore = 0; encore < ENCORES; encore++) append(clip, 'quick');
    cut.cues.push({start, end: cut.seconds, text: 'Watch it again, at working speed.'});
  }
  return cut;
}

/** A chapter a row. The clips that are `known` pass at working speed from the start. */
export function cutScenes(
  scenes: Scene[],
  library: ClipLibrary,
  known: Iterable<string> = [],
): Cut {
  const {cut, append} = createReel();
  const ids = scenes.flatMap(({moves}) => moves.flatMap(({clips}) => clips));
  const starts: number[] = [];
  for (const {clip, take, moves} of takesOf(ids, library, known)) {
    const start = cut.seconds;
    append(clip, take);
    for (let at = 0; at < moves; at++) starts.push(start + ((cut.seconds - start) * at) / moves);
  }

  const hasPieces = new Set(scenes.flatMap(({piece}) => piece ?? [])).size > 1;
  let shown = 0;
  for (const {label, piece, moves, text, stepIndex, rowsDone, total} of scenes) {
    const beats = moves.flatMap(({clips, near, name, count, span}): Beat[] => {
      if (clips.length === 0) return [];
      const t = starts[shown]!;
      const {title} = library.get(clips.at(-1)!)!;
      shown += clips.length;
      return [{t, name: name ?? title, count, span, shownAs: near ? title : undefined}];
    });
    const [first] = beats;
    if (!first) continue;
    const {name} = beats.find(({span}) => span) ?? first;
    const heading = label ?? name.replace(/^./, letter => letter.toUpperCase());
    cut.chapters.push({t: first.t, label: hasPieces && piece ? `${piece} · ${heading}` : heading});
    cut.lines.push({text, stepIndex, rowsDone, total, t: first.t, beats});
  }
  return cut;
}

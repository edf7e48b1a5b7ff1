import {STITCH_LEGEND, type Technique, camerasOn} from '../../technique';
import {HEIGHT} from '../places';
import {next} from '../pull';
import {type Kind, type Placing, stitch} from '../stitches';
import {startRow} from '../swatch';
import {Crochet} from '../work';

export const NAMES = {
  sc: 'Single crochet',
  hdc: 'Half double crochet',
  dc: 'Double crochet',
  tr: 'Treble crochet',
};
export const QUICK_SECONDS = {sc: 2.5, hdc: 3, dc: 3.5, tr: 4.5};
const RETAKES = 3;

/** What the techniques of one height of stitch share. `depth` shows more of the row below. */
export function ofHeight(
  kind: Kind,
  title: string,
  summary: string,
  seconds = QUICK_SECONDS[kind],
  depth = 0,
) {
  const height = HEIGHT[kind];
  const span = 46 + 1.35 * (height + depth);
  return {
    title,
    summary,
    craft: 'crochet',
    legend: STITCH_LEGEND,
    quick: {seconds, caption: title},
    fade: [0.56 * span, 0.72 * span],
    cameras: camerasOn([1, 2 + (height - depth) / 2, 0], span, {
      front: {elevation: 30 - 2.5 * depth},
      side: {azimuth: -77, elevation: 36},
      close: {span: 0.7 * span, elevation: 48},
    }),
  } satisfies Omit<Technique, 'perform'>;
}

/** A row of plain stitches, with enough of them made to fill the picture. */
export function rowOf(kind: Kind) {
  const work = startRow(
    new Crochet(HEIGHT[kind]),
    kind === 'sc' ? {ahead: 9, behind: 4} : {ahead: 13},
  );
  for (let count = kind === 'sc' ? 1 : kind === 'tr' ? 4 : 3; count > 0; count--) {
    stitch(work, kind);
    next(work);
  }
  return work;
}

/** Films one stitch in a row of the same, so that the clip can follow itself. */
export function filmInRow(kind: Kind, placing: Placing = {}) {
  const warmUps = kind === 'tr' ? 4 : 3;
  const work = startRow(new Crochet(HEIGHT[kind]), {ahead: warmUps + RETAKES + 8});
  const script = () => {
    stitch(work, kind, placing);
    next(work);
  };
  return work.filmRepeat(warmUps, script, RETAKES);
}

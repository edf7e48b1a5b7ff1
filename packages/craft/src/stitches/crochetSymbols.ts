import {between, curve, drawn, line, loop, oval, type Point, type StitchSymbol} from './pen';
import type {StitchForm, StitchId} from './stitch';
import {makesOf, PLAIN_CROCHET, usesOf} from './table';

const MOST_STEMS = 5;

/** A short stroke across a stem, `share` of the way up it. */
function across(foot: Point, top: Point, share: number, reach: number, slant = 0): string {
  const [x, y] = between(foot, top, share);
  const angle = Math.atan2(top[1] - foot[1], top[0] - foot[0]) + Math.PI / 2 + slant;
  const [dx, dy] = [Math.cos(angle) * reach, Math.sin(angle) * reach];
  return line([x - dx, y - dy], [x + dx, y + dy]);
}

/** A stem with one slash for each wrap of the yarn, or the cross of the shortest stitch. */
function stem(stitch: StitchId, foot: Point, top: Point, middle: number, reach: number): string {
  if (stitch === 'sc') return line(foot, top) + across(foot, top, middle, reach);
  const wraps = PLAIN_CROCHET.indexOf(stitch) - 1;
  const slashes = Array.from({length: wraps}, (_, i) =>
    across(foot, top, middle + (i - (wraps - 1) / 2) * 0.17, reach * 0.65, 0.45),
  );
  return line(foot, top) + slashes.join('');
}

const spread = (count: number) => Array.from({length: count}, (_, i) => (2 * i) / (count - 1) - 1);

function plain(form: StitchForm, base: number): string {
  const {stitch} = form;
  const height = stitch === 'sc' ? 0.24 : stitch === 'hdc' ? 0.22 : 0.1;
  const foot: Point = [0.5, stitch === 'sc' ? Math.min(base, 0.76) : base];
  const head: Point = [0.5, height];
  const bar = (from: Point, to: Point, reach: number) =>
    stitch === 'sc' ? '' : across(from, to, 1, reach);
  const tops = Math.min(makesOf(form), MOST_STEMS);
  const feet = Math.min(usesOf(form), MOST_STEMS);
  const reach = 0.27 / Math.max(tops, feet);
  const width = Math.max(tops, feet) === 2 ? 0.25 : 0.38;
  if (tops > 1) {
    const fan = spread(tops).map((side): Point => [
      0.5 + side * width,
      height + side * side * tops * 0.05,
    ]);
    return fan.map(top => stem(stitch, foot, top, 0.68, reach) + bar(foot, top, reach)).join('');
  }
  if (feet > 1) {
    const legs = spread(feet).map(side =>
      stem(stitch, [0.5 + side * width, foot[1]], head, 0.34, reach),
    );
    return legs.join('') + bar(foot, head, 0.22);
  }
  return stem(stitch, foot, head, 0.5, 0.26) + bar(foot, head, 0.24);
}

function footMark({loop: side, post}: StitchForm): string {
  if (post) {
    const out = post === 'front' ? 0.3 : -0.3;
    return loop([0.5, 0.68], [0.5 + out, 0.68], [0.5 + out, 0.98], [0.5 - out / 3, 0.9]);
  }
  if (side === 'front') return curve([0.3, 0.78], [0.5, 1.06], [0.7, 0.78]);
  if (side === 'back') return curve([0.3, 0.93], [0.5, 0.66], [0.7, 0.93]);
  return side ? line([0.3, 0.86], [0.7, 0.86]) : '';
}

const bowed = (...bows: number[]) =>
  bows.map(bow => curve([0.5, 0.9], [0.5 + bow, 0.5], [0.5, 0.12])).join('');
const ticks = (...places: number[]) =>
  places.map(x => line([x - 0.06, 0.46], [x + 0.06, 0.54])).join('');

export function crochetSymbol(form: StitchForm): StitchSymbol {
  const top = line([0.3, 0.12], [0.7, 0.12]);
  const mark = footMark(form);
  switch (form.stitch) {
    case 'ch':
      return drawn(oval([0.5, 0.5], 0.34, 0.17));
    case 'sl-st':
      return {...drawn(mark), fill: oval([0.5, 0.5], 0.17, 0.12)};
    case 'crab':
      return drawn(
        stem('sc', [0.5, 0.88], [0.5, 0.4], 0.5, 0.24),
        loop([0.24, 0.24], [0.42, 0], [0.58, 0.42], [0.76, 0.18]),
      );
    case 'puff':
      return drawn(bowed(-0.5, 0, 0.5));
    case 'cluster':
      return drawn(bowed(-0.54, 0, 0.54), top, ticks(0.23, 0.5, 0.77));
    case 'bobble':
      return drawn(bowed(-0.72, -0.36, 0, 0.36, 0.72), top);
    case 'popcorn':
      return drawn(
        oval([0.5, 0.2], 0.26, 0.09),
        ...[-1, -0.35, 0.35, 1].map(side =>
          curve(
            [0.5, 0.9],
            [0.5 + side * 0.46, 0.6],
            [0.5 + side * 0.26, 0.31 - Math.abs(side) * 0.09],
          ),
        ),
      );
    case 'picot':
      return {
        ...drawn(
          oval([0.26, 0.54], 0.09, 0.16),
          oval([0.5, 0.24], 0.16, 0.09),
          oval([0.74, 0.54], 0.09, 0.16),
        ),
        fill: oval([0.5, 0.8], 0.1, 0.08),
      };
    case 'skip':
      return drawn(line([0.2, 0.5], [0.4, 0.5]), line([0.6, 0.5], [0.8, 0.5]));
    case 'ring':
      return drawn(oval([0.5, 0.48], 0.3), curve([0.42, 0.6], [0.56, 0.92], [0.86, 0.88]));
    default:
      return drawn(plain(form, mark ? 0.68 : 0.9), mark);
  }
}

import type {Craft, Work} from '@loopling/craft';
import {layOut} from '../../fabric';
import type {Cloth} from '../../fabric/cloth';
import {clamp, ease, mix} from '../../maths';
import {type Row, rowsOf} from '../pieces';
import type {PlannedPart} from '../plan';
import {TURN} from '../strands';
import {redyed, seamed, turned} from './cloths';
import type {Form} from './form';
import {withHeel} from './heel';
import {indexOf, valueAt} from './lookUp';
import {PRESETS} from './presets';
import {type Build, type Profile, profileOf} from './profile';
import {doughnut, scrunchie} from './rings';
import {flatCloth} from './sheet';
import type {Mould} from './skin';

const FOLD_DEPTH = 1.35;

function inOneLoop(row: Row | undefined) {
  const stitches = row?.stitches()?.filter(stitch => stitch.uses) ?? [];
  return stitches.filter(({loop, post}) => loop || post === 'back').length > 0.8 * stitches.length;
}

function buildOf(work: readonly Work[], {rows}: Cloth, part: PlannedPart, craft: Craft): Build {
  const rounds = rowsOf(work);
  const widest = Math.max(...rows.map(row => row.count));
  const isTip = ({count}: {count: number}) =>
    part.shape === 'stuffed'
      ? count <= 9 || (count <= 12 && craft === 'knit' && count < 0.55 * widest)
      : count <= 16 && count < 0.36 * widest;
  const opening = work
    .slice(0, work.indexOf(rounds[0]!) + 1)
    .flatMap(entry => entry.stitches() ?? []);
  const chains = opening.findIndex(({stitch}) => stitch !== 'ch');
  // Only a round worked along both sides of its chain has twice as many stitches as chains.
  const isOval =
    rounds[0]?.unit === 'round' &&
    chains > 3 &&
    rows[0]!.count >= 2 * (chains - 2) &&
    rows[0]!.count > chains + 1 &&
    new Set(opening.flatMap(({into}) => (into.kind === 'stitch' ? [into.index] : []))).size > 2;
  const ridges = craft === 'crochet' ? rounds.map(inOneLoop) : [];
  return {
    creases: ridges.flatMap((ridge, at) => (at && ridge && !ridges[at - 1] ? [at] : [])),
    oval: isOval ? chains - 2.5 : 0,
    closedStart:
      isOval ||
      opening.some(({into}) => into.kind === 'ring') ||
      (isTip(rows[0]!) && rows[0]!.count < widest),
    closedEnd:
      isTip(rows.at(-1)!) &&
      rows.at(-1)!.count < 0.7 * widest &&
      !(part.on && part.join !== 'start' && widest < 18),
  };
}

/** The profile at a distance along the fabric, where `fold` rounds of one end are turned out. */
function sliceOf(
  {distances, radii, heights, gathered}: Profile,
  fold: number,
  foldsStart: boolean,
) {
  const last = distances.length - 1;
  const rounds = Math.min(fold, last / 2);
  const crease = valueAt(distances, foldsStart ? rounds : last - rounds);
  const way = foldsStart ? -1 : 1;
  return (distance: number) => {
    const past = fold ? (distance - crease) * way : -Infinity;
    const index = indexOf(distances, past > 0 ? crease - way * Math.max(0, past - 1.2) : distance);
    const lip = past > 0 ? 0.5 * way * Math.sin(Math.PI * clamp(past / 1.6)) : 0;
    return {
      radius: Math.max(0.02, valueAt(radii, index)),
      height: valueAt(heights, index) + lip,
      gathered: Math.max(0, valueAt(gathered, index)),
      out: FOLD_DEPTH * ease(past, -0.2, 1.8),
    };
  };
}

/** Which end is joined, or is at the bottom of a piece that stands alone. */
function joinedEnd({join, shape, on}: PlannedPart, {radii}: Profile) {
  if (join) return join;
  const wider = radii.at(-1)! > radii[0]! + 0.01 ? 'end' : 'start';
  if (shape === 'sock') return wider === 'end' ? 'start' : 'end';
  if (shape === 'stuffed') return radii[0]! > radii.at(-1)! + 0.4 && on ? 'start' : 'end';
  if (shape === 'basket' || shape === 'cowl') return 'start';
  return on || shape === 'dome' || shape === 'beanie' || shape === 'poncho' ? wider : 'start';
}

/** A piece worked in rounds, or seamed into a tube, turned about its axis. */
export function roundForm(part: PlannedPart, craft: Craft, colour?: string): Form {
  const {shape, flat = 1, fold = 0, sides, lobes} = part;
  const {work, heel} = shape === 'sock' ? withHeel(part) : {work: part.work, heel: undefined};
  const isSheet = part.sideways || part.tiles || !rowsOf(work).length;
  const cloth = isSheet
    ? seamed(turned(flatCloth(part, craft, colour), part.sideways ? 90 : 0))
    : redyed(layOut(work, {craft, form: 'wrapped'}), colour);
  if (shape === 'scrunchie') return scrunchie(cloth);
  if (shape === 'doughnut') return doughnut(cloth);

  const build = isSheet
    ? {creases: [], oval: 0, closedStart: false, closedEnd: false}
    : buildOf(work, cloth, part, craft);
  const profile = profileOf(cloth.rows, part, build);
  const {radii, distances, heights} = profile;
  const total = distances.at(-1)!;
  const fromStart = joinedEnd(part, profile) === 'start';
  const slice = sliceOf(
    profile,
    fold,
    shape === 'basket' ? false : radii[0]! > 0.6 * radii.at(-1)!,
  );
  const ends = distances.map(distance => slice(distance).height);
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  const along = (height: number) => (fromStart ? height - low : high - height);
  const widest = Math.max(...radii);
  const lying = !PRESETS[shape].tilt;
  const wide = 1 + (1 - flat) * 0.58;
  const slouch = shape === 'cowl' ? ease(total / widest, 0.5, 1.6) : 0;

  const mould: Mould = (x, y) => {
    const {radius, height, gathered, out} = slice(y);
    const halfWidth = radius * wide + build.oval / 2;
    // However wide a garment is, it lies only as thick as its fabric lets it.
    const halfDepth =
      radius * (lying && shape !== 'beanie' ? Math.min(flat, (14 * flat) / widest) : flat);
    const even = (x - 0.5) * TURN;
    // Easing the angle keeps the stitches even round an ellipse.
    const angle = even - 0.19 * (1 - halfDepth / halfWidth) * Math.sin(2 * even);
    let swell =
      1 + Math.min(0.16, (0.1 * gathered) / radius) * Math.sin(9 * angle + 1) * ease(widest, 2, 5);
    if (lobes) swell *= 0.84 + 0.22 * Math.abs(Math.cos((lobes * angle) / 2)) ** 0.7;
    if (sides) {
      const offSide = Math.asin(Math.abs(Math.sin((sides * angle) / 2))) * (2 / sides);
      swell *= mix(1, Math.PI / sides / Math.tan(Math.PI / sides) / Math.cos(offSide), 0.9);
    }
    const wave = (TURN * 1.9 * y) / total + 1.7 * Math.sin(angle + 0.6) + Math.sin(2 * angle);
    swell *= 1 + slouch * (0.075 * Math.sin(wave) + 0.16 * (0.5 - y / total));
    // A sleeve narrows into its cap, which is tucked under the shoulder.
    if (shape === 'sleeve') swell *= mix(0.5, 1, ease(along(height), -widest, 2.2 * widest));
    const sag = slouch * y * (0.16 + 0.14 * Math.cos(angle - 0.3));
    // At an open end the upper layer falls back a little, to show the inside.
    const gape = lying
      ? Math.min(1.6, 0.5 * (0.45 - Math.min(flat, 0.45)) * radius) *
        Math.cos(angle) *
        (1 - (2 * (height - low)) / (high - low))
      : 0;
    return [
      (fromStart ? 1 : -1) * (halfWidth * swell + out) * Math.sin(angle),
      along(height - sag + gape) -
        (shape === 'poncho' ? 0.7 * halfWidth * (1 - Math.abs(Math.sin(angle))) : 0),
      (halfDepth * swell + out) * Math.cos(angle),
    ];
  };

  const length = high - low;
  const [from = 0, to = 0] = (heel ?? []).map(done => along(heights[done]!)).sort((a, b) => a - b);
  return {
    cloth,
    wrapped: true,
    moulds: [mould],
    length,
    // A flattened tube has its seam at the side, and any other at the back.
    slide: (part.spin ?? 0) / 360 - (build.oval || (lying && shape !== 'beanie') ? 0.25 : 0),
    filled: shape === 'stuffed',
    elbow: heel
      ? {angle: -62, from, to}
      : shape === 'sleeve'
        ? {angle: 0, from: 0, to: Math.min(length, Math.max(0.4 * length, 2.6 * widest))}
        : undefined,
  };
}

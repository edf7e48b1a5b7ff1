import type {Craft, Work} from '@loopling/craft';
import {layOut, sketch, type Cloth} from '@loopling/render';

/** All the yarn of one colour that lies at one depth, as one SVG path. */
interface Layer {
  colour: string | null;
  path: string;
}

export interface ClothDrawing {
  viewBox: string;
  thickness: number;
  /** From back to front. */
  layers: Layer[];
}

/** Drawing units to a stitch. Whole numbers keep the paths short. */
const UNIT = 24;
const DEPTHS = 5;
const MARGIN = 0.75;
const SMALLEST_VIEW = 6;
/** In points. Below this, strands cannot be told apart. */
const SMALLEST_STITCH = 5;
/** A piece that gains this many stitches a round lies flat. */
const FLAT_GROWTH = 8;

/** The depths that part the yarn into layers of equal length. */
function depthLimits({paths}: Cloth) {
  const every = Math.ceil(paths.length / 200) | 1;
  const depths = paths
    .flatMap(({points}, at) => (at % every ? [] : points.filter((_, axis) => axis % 3 === 2)))
    .sort((one, other) => one - other);
  return Array.from(
    {length: DEPTHS - 1},
    (_, at) => depths[Math.floor(((at + 1) * depths.length) / DEPTHS)] ?? 0,
  );
}

/** A cloth as a few paths, without the detail that would be lost in a picture `size` points wide. */
function drawCloth(cloth: Cloth, size: number): ClothDrawing {
  const {left, right, bottom, top} = cloth.bounds;
  const width = Math.max(right - left + 2 * MARGIN, SMALLEST_VIEW);
  const height = top - bottom + 2 * MARGIN;
  const finest = (1.5 * UNIT * Math.max(width, height)) / size;
  const limits = depthLimits(cloth);
  const byDepth = Array.from({length: DEPTHS}, () => new Map<string | null, string[]>());

  for (const {points, colour} of cloth.paths) {
    let [x, y, z] = [Math.round(points[0]! * UNIT), Math.round(-points[1]! * UNIT), points[2]!];
    let open: string[] | undefined;
    for (let at = 3; at < points.length; at += 3) {
      const across = Math.round(points[at]! * UNIT) - x;
      const down = Math.round(-points[at + 1]! * UNIT) - y;
      if (Math.abs(across) + Math.abs(down) < finest && at + 3 < points.length) continue;
      let depth = 0;
      while ((z + points[at + 2]!) / 2 > (limits[depth] ?? Infinity)) depth++;
      const strokes = byDepth[depth]!.get(colour) ?? [];
      if (strokes !== open) {
        byDepth[depth]!.set(colour, (open = strokes));
        strokes.push(`M${x} ${y}l`);
      }
      strokes.push(`${across} ${down} `);
      x += across;
      y += down;
      z = points[at + 2]!;
    }
  }

  return {
    viewBox: [(left + right - width) / 2, -top - MARGIN, width, height]
      .map(measure => Math.round(measure * UNIT))
      .join(' '),
    thickness: 2 * UNIT * (cloth.paths.at(-1)?.radius ?? 0),
    layers: byDepth.flatMap(colours =>
      [...colours].map(([colour, strokes]) => ({colour, path: strokes.join('')})),
    ),
  };
}

/** Strand by strand where the picture has room for that, and else as a sketch. */
export function drawWork(
  work: readonly Work[],
  {craft, size, standing}: {craft: Craft; size: number; standing?: boolean},
) {
  const rows = work.filter(each => each.kind === 'row');
  const crowded =
    rows.reduce((sum, {total}) => sum + (total ?? 0), 0) > (size / SMALLEST_STITCH) ** 2;
  const rounds = rows.filter(({unit}) => unit === 'round').map(({total}) => total ?? 0);
  const walled = rounds
    .slice(2)
    .some((total, at) => total <= rounds[at + 1]! && rounds[at + 1]! <= rounds[at]!);
  const hollow = walled && rounds.at(-1)! < FLAT_GROWTH * rounds.length;
  const sketched = crowded || (standing && hollow);
  return drawCloth(sketched ? sketch(work, craft) : layOut(work, {craft, form: 'flat'}), size);
}

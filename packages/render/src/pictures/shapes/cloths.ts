import type {Bounds, Cloth, YarnPath} from '../../fabric/cloth';
import {cos, sin, times} from '../../maths';
import {boxOf} from '../strands';

export const widthOf = ({bounds}: Cloth) => bounds.right - bounds.left;
export const heightOf = ({bounds}: Cloth) => bounds.top - bounds.bottom;

/** Each point's x becomes `x[0] * x + x[1] * y + x[2]`, and its y likewise. */
function mapped(paths: readonly YarnPath[], x: readonly number[], y: readonly number[]) {
  return paths.map(({points: from, radius, colour}): YarnPath => {
    const points = from.slice();
    for (let at = 0; at < from.length; at += 3) {
      points[at] = x[0]! * from[at]! + x[1]! * from[at + 1]! + x[2]!;
      points[at + 1] = y[0]! * from[at]! + y[1]! * from[at + 1]! + y[2]!;
    }
    return {points, radius, colour};
  });
}

function withPaths(cloth: Cloth, paths: YarnPath[]): Cloth {
  const {low, high} = boxOf(paths);
  return {...cloth, paths, bounds: {left: low[0], right: high[0], bottom: low[1], top: high[1]}};
}

/** Turned clockwise, in degrees. */
export const turned = (cloth: Cloth, angle: number) =>
  angle % 360
    ? withPaths(
        cloth,
        mapped(cloth.paths, [cos(angle), sin(angle), 0], [-sin(angle), cos(angle), 0]),
      )
    : cloth;

export const upright = (cloth: Cloth) => turned(cloth, widthOf(cloth) > heightOf(cloth) ? 90 : 0);

/** A flat cloth with its left edge sewn to its right. */
export function seamed(cloth: Cloth): Cloth {
  const width = Math.max(1, 0.985 * widthOf(cloth) - 0.5);
  const height = heightOf(cloth);
  const {left, bottom} = cloth.bounds;
  const count = Math.max(2, Math.round(height));
  return {
    ...cloth,
    paths: mapped(cloth.paths, [1 / width, 0, -left / width], [0, 1, -bottom]),
    rows: times(count, row => ({
      number: null,
      count: Math.round(width),
      width,
      top: (height * (row + 1)) / count,
    })),
    bounds: {left: 0, right: 1, bottom: 0, top: height},
  };
}

/** A tube's cloth as a straight strip, as long as its first row. */
export const unrolled = (cloth: Cloth) =>
  withPaths(cloth, mapped(cloth.paths, [cloth.rows[0]!.width, 0, 0], [0, 1, 0]));

/** The piece worked with another yarn in place of the one that it starts with. */
export function redyed(cloth: Cloth, colour: string | undefined): Cloth {
  if (!colour) return cloth;
  const first = cloth.paths[0]?.colour;
  return {
    ...cloth,
    paths: cloth.paths.map(path => (path.colour === first ? {...path, colour} : path)),
  };
}

/** Motifs joined edge to edge. Hexagons interlock; anything else is set out in squares. */
export function tiled(motifs: readonly Cloth[], columns: number, rows: number, hexagons: boolean) {
  const tiles = motifs.map(motif => (hexagons ? upright(motif) : motif));
  const stepX = widthOf(tiles[0]!) - 0.35;
  const stepY = (heightOf(tiles[0]!) - 0.35) * (hexagons ? 0.77 : 1);
  const stagger = tiles.length > 3 ? 2 + (tiles.length % 2 ? 0 : 1) : 1;
  const paths = times(columns * rows, index => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    const {paths: tile, bounds} = tiles[(column + row * stagger) % tiles.length]!;
    const x = (column + (hexagons ? (row % 2) / 2 : 0)) * stepX - (bounds.left + bounds.right) / 2;
    return mapped(tile, [1, 0, x], [0, 1, row * stepY - (bounds.bottom + bounds.top) / 2]);
  });
  return withPaths(tiles[0]!, paths.flat());
}

/** What lies within a window of a cloth. */
export function cropped(cloth: Cloth, {left, right, bottom, top}: Bounds) {
  const paths: YarnPath[] = [];
  for (const {points, radius, colour} of cloth.paths) {
    for (let at = 0, from = 0; at <= points.length; at += 3) {
      const x = at < points.length ? points[at]! : Infinity;
      if (x >= left && x <= right && points[at + 1]! >= bottom && points[at + 1]! <= top) continue;
      if (at - from > 3) paths.push({points: points.slice(from, at), radius, colour});
      from = at + 3;
    }
  }
  return paths.length ? withPaths(cloth, paths) : cloth;
}

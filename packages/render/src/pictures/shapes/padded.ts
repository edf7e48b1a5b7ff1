import type {Cloth} from '../../fabric/cloth';
import {heightOf, widthOf} from './cloths';
import {spreadOut} from './folds';
import {Grid, type Mould, Skin} from './skin';

const CELLS = 1600;
const PASSES = 70;
const OVER_RELAXATION = 1.8;

/** How far even pressure would push out a membrane that is held round its outline. */
function inflate({columns, rows}: Grid, inside: Uint8Array) {
  const lift = new Float64Array(columns * rows);
  for (let pass = 0; pass < PASSES; pass++) {
    for (let row = 1; row < rows - 1; row++) {
      for (let at = row * columns + 1; at < (row + 1) * columns - 1; at++) {
        if (!inside[at]) continue;
        const around = lift[at - 1]! + lift[at + 1]! + lift[at - columns]! + lift[at + columns]!;
        lift[at]! += OVER_RELAXATION * ((around + 1) / 4 - lift[at]!);
      }
    }
  }
  return lift;
}

/** The front and back of two layers of any outline, sewn round the edge and stuffed. */
export function padded(cloth: Cloth, plumpness: number): Mould[] {
  const grid = new Grid(cloth.bounds, undefined, CELLS);
  const inside = grid.outline(cloth);
  const lift = inflate(grid, inside);
  const isSquare = inside.reduce((sum, node) => sum + node, 0) > 0.9 * inside.length;
  const highest = Math.max(...lift) || 1;
  const depth = plumpness * 1.7 * Math.sqrt(highest * grid.stepX * grid.stepY);
  const flat = spreadOut(cloth);
  const [halfWidth, halfHeight] = [widthOf(cloth) / 2, heightOf(cloth) / 2];
  // Stuffing draws the middle of each side in, and leaves the corners standing out.
  const drawn = (along: number) => (isSquare ? 1 - 0.11 * plumpness * (1 - along * along) : 1);
  const front = new Skin(
    grid,
    (clothX, clothY) => {
      const [x, y] = flat(clothX, clothY);
      const node =
        Math.round(y / grid.stepY) * grid.columns + Math.round((x + halfWidth) / grid.stepX);

      return [
        x * drawn(y / halfHeight - 1),
        halfHeight + (y - halfHeight) * drawn(x / halfWidth),
        0.15 + depth * (Math.max(0, lift[node]!) / highest) ** 0.6,
      ];
    },
    false,
  );
  const side =
    (way: number): Mould =>
    (clothX, clothY) => {
      const [x = 0, y = 0, z = 0] = front.lay([clothX, clothY, 0]);
      return [x, y, way * z];
    };
  return [side(1), side(-1)];
}

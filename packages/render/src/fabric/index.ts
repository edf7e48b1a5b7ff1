import type {Craft, Work} from '@loopling/craft';
import {cos, sin, times} from '../maths';
import type {Cloth, ClothForm} from './cloth';

const CROCHET = [
  [-0.24, 0.95, -0.3, -0.28, 0.72, 0.1, -0.21, 0.42, 0.22, -0.08, 0.14, 0.05, -0.03, 0.05, -0.3],
  [0.42, 0.92, -0.25, 0.35, 0.76, 0.12, 0.18, 0.42, 0.3, -0.01, 0.08, 0.17, -0.06, -0.06, -0.25],
  [0, 0.95, -0.1, 0.5, 1, -0.03, 1, 0.95, -0.1],
];
const LEG = [
  0.35, -0.3, -0.34, 0.14, -0.06, 0.02, 0.19, 0.35, 0.26, 0.31, 0.8, 0.2, 0.36, 1.13, -0.1, 0.1,
  1.34, -0.34,
];
const KNIT = [LEG, LEG.map((value, at) => (at % 3 ? value : -value))];

/** Lays a piece out as even rows of plain stitches, in its counts and colours. */
export function layOut(work: readonly Work[], {craft, form}: {craft: Craft; form: ClothForm}) {
  const bounds = {left: 0, right: 0, bottom: 0, top: 0};
  const cloth: Cloth = {paths: [], rows: [], bounds};
  const rows = work.filter(entry => entry.kind === 'row');
  let base = 0;
  (rows.length ? rows : work.slice(0, 1)).forEach((row, index) => {
    const stitches = (row.stitches() ?? []).flatMap(stitch => times(stitch.makes, () => stitch));
    const inRound = row.kind === 'row' && row.unit === 'round';
    const wrongSide = !inRound && index % 2 === 1;
    if (!wrongSide) stitches.reverse();
    const count = stitches.length || (row.kind === 'row' && row.total) || 1;
    const height =
      craft === 'knit' ? 0.76 : stitches.some(({stitch}) => stitch === 'dc') ? 2 : 0.95;
    for (let column = 0; column < count; column++) {
      const {stitch = 'k', colour = null} = stitches[column] ?? {};
      const purled = craft === 'knit' && (stitch === 'p') !== wrongSide;
      for (const path of craft === 'knit' ? KNIT : CROCHET) {
        const points: number[] = [];
        for (let at = 0; at < path.length; at += 3) {
          const share = (column + 0.5 + path[at]!) / count;
          const along = base + path[at + 1]! * height;
          const [x, y] =
            form === 'wrapped'
              ? [share, along]
              : inRound
                ? [along * sin(360 * share), along * cos(360 * share)]
                : [(share - 0.5) * count, along];
          points.push(x, y, purled ? -0.4 - path[at + 2]! : path[at + 2]!);
          bounds.left = Math.min(bounds.left, x);
          bounds.right = Math.max(bounds.right, x);
          bounds.bottom = Math.min(bounds.bottom, y);
          bounds.top = Math.max(bounds.top, y);
        }
        cloth.paths.push({points, radius: 0.225, colour});
      }
    }
    base += height;
    if (row.kind === 'row') cloth.rows.push({number: row.number, count, width: count, top: base});
  });
  return cloth;
}

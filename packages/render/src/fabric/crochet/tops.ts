import type {Action, Pass} from '../passes';
import {HEIGHTS, Top} from './top';

/** The height that a turning chain of so many chains stands in for. */
const TURNING = [0, 0.95, 1.4, 2, 2.8, 3.6, 4.4];

/** A chain made in the course of a row, and the stitches worked back along it. */
export interface Spur {
  chains: Top[];
  stitches: Top[];
  root: Top | undefined;
}

/** Bobbles and post stitches bulge, and so are no taller than the plain stitches of their row. */
function heightOf({stitch, post}: Action, ground: number | undefined) {
  const own = HEIGHTS[stitch];
  if (own === undefined) return ground ?? (stitch === 'special' ? 1.4 : 1.9);
  return post ? Math.min(0.75 * own, ground ?? own) : own;
}

function groundOf(actions: readonly Action[]) {
  const heights = actions.flatMap(({stitch, post, makes}) =>
    post || !makes || stitch === 'sl-st' ? [] : (HEIGHTS[stitch] ?? []),
  );
  return heights.sort((a, b) => a - b)[heights.length >> 1];
}

/** One top for each slot that a pass makes, in order. */
export function topsOf({actions, heading}: Pass) {
  const tops: Top[] = [];
  const spurs: Spur[] = [];
  const ground = groundOf(actions);
  let turning = 0;
  actions.forEach((action, index) => {
    const {stitch, role, makes, into} = action;
    if (role === 'foundation') {
      if (actions[index - 1]?.role !== role)
        spurs.push({chains: [], stitches: [], root: tops.at(-1)});
      spurs.at(-1)!.chains.push(new Top(action, heading));
    }
    if (role === 'turning') turning++;
    if (stitch === 'picot' && tops.length) tops.at(-1)!.hasPicot = true;
    for (let made = 0; made < makes; made++) {
      const top = new Top(action, heading);
      if (role === 'turning') {
        const next = actions[index + 1];
        const beside = next?.makes && next.stitch !== 'ch' ? heightOf(next, ground) : undefined;
        top.height = beside ?? (turning > 1 ? TURNING[turning] : ground) ?? 2;
      } else if (stitch !== 'ch') {
        top.height = heightOf(action, ground);
        top.hasTurningChain = turning > 0;
      }
      turning = 0;
      top.rise = top.height;
      const spur = top.height && into.kind === 'none' ? spurs.at(-1) : undefined;
      spur?.stitches.push(top);
      top.spur = spur?.chains;
      tops.push(top);
    }
  });
  return {tops, spurs};
}

import type {Pen} from '../pen';
import type {Loop} from './loop';

const neighbours = ({before, after, above, through}: Loop) =>
  [before, after, ...above, ...through].filter(loop => loop !== undefined);

/** Spreads each crossing over the rows about it, so that a cable flows. */
function easeCables(loops: readonly Loop[], pen: Pen) {
  const crossing = loops.filter(
    ({lift, above, through}) =>
      above.length === 1 && through.length === 1 && (lift || above[0]!.lift || through[0]!.lift),
  );
  for (let pass = 0; pass < 2; pass++) {
    const moves = crossing.map(loop => {
      const [above, below] = [loop.above[0]!, loop.through[0]!];
      pen.measureFrom(loop);
      return {loop, x: (pen.xOf(above) + pen.xOf(below)) / 2, z: (above.z + below.z) / 2 - loop.z};
    });
    for (const {loop, x, z} of moves) {
      loop.x += (0.55 * x) / loop.scale;
      loop.z += 0.45 * z;
    }
  }
}

function markEyelet(eyelet: Loop) {
  const near = new Set([eyelet]);
  for (let reach = 0; reach < 3; reach++) {
    for (const loop of [...near]) for (const next of neighbours(loop)) near.add(next);
  }
  for (const loop of near) (loop.eyelets ??= []).push(eyelet);
}

/** The touches that the mesh is too coarse for. */
export function dress(loops: readonly Loop[], pen: Pen) {
  for (const loop of loops) {
    loop.x += pen.wobble(0.05) / loop.scale;
    loop.y += pen.wobble(0.06);
    loop.z += loop.lift + pen.wobble(0.06);
    if (loop.kind === 'eyelet') markEyelet(loop);
  }
  easeCables(loops, pen);
}

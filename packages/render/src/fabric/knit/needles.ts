import {STITCHES, type StitchId} from '@loopling/craft';
import {times} from '../../maths';
import {Mesh} from '../mesh';
import {type Action, type Heading, type Pass, opposite} from '../passes';
import {type Face, Loop, type LoopKind} from './loop';
import {tension} from './tension';

const PURLED = new Set<StitchId>(['p', 'p2tog', 'ssp', 'cddp', 'm1p', 'm1lp', 'm1rp', 'pfb']);

const KINDS: Partial<Record<StitchId, LoopKind>> = {
  yo: 'eyelet',
  slip: 'float',
  mb: 'bobble',
  'cast-on': 'edge',
  'bind-off': 'edge',
};

const KNOBBLY = /bobble|nupp|popcorn|knot|^mb$/i;

function kindOf({stitch, loop, special, uses, makes}: Action): LoopKind {
  if (stitch === 'special' && makes === 1 && KNOBBLY.test(special ?? '')) return 'bobble';
  return KINDS[stitch] ?? (loop === 'back' && uses === 1 ? 'twisted' : 'plain');
}

function faceOf({stitch, yarn}: Action, nth: number, heading: Heading, below?: Loop): Face {
  if (stitch === 'special') return below?.kind === 'plain' ? below.face : 1;
  if (stitch === 'slip' ? !yarn : KINDS[stitch]) return 1;
  // The second stitch of a kfb has a bar at its neck, as a purl has.
  const isPurled = PURLED.has(stitch) || yarn === 'front' || (stitch === 'kfb' && nth > 0);
  return isPurled ? heading : opposite(heading);
}

function drawThrough(loop: Loop, below: Loop[]) {
  loop.through = below;
  for (const parent of below) parent.above.push(loop);
}

function cross({cable, colour}: Action, taken: Loop[], heading: Heading) {
  const {front, back, lean, purl} = cable!;
  // The stitches taken first are worked last, and in a left cross they pass in front.
  const [first, last] = lean === 'left' ? [front, back] : [back, front];
  const order = [...taken.slice(-last), ...taken.slice(first, -last), ...taken.slice(0, first)];
  return taken.map((under, at) => {
    const isFront = lean === 'left' ? at >= taken.length - first : at < last;
    const loop = new Loop('plain', purl && !isFront ? heading : opposite(heading), colour);
    const parent = order[at] ?? under;
    loop.restsOn = [under];
    loop.lift = parent.lift = isFront === heading < 0 ? Math.min(1.2, 0.5 * front) : -0.5;
    drawThrough(loop, [parent]);
    return loop;
  });
}

/** The stitch that the needle enters first ends on top, and the decrease leans away from it. */
function overlap({stitch, loop}: Action, taken: Loop[], heading: Heading) {
  const lean = loop === 'back' ? 'left' : stitch === 'special' ? null : STITCHES[stitch].lean;
  const rightmost = heading < 0 ? 0 : taken.length - 1;
  const top = lean
    ? lean === 'left'
      ? rightmost
      : taken.length - 1 - rightmost
    : taken.length >> 1;
  taken.forEach((below, at) => (below.overlap = at === top ? 0.26 : -0.25));
}

const isEyelet = (loop: Loop) => loop.kind === 'eyelet';

function work(action: Action, taken: Loop[], heading: Heading): Loop[] {
  if (action.stitch === 'drop') for (const loop of taken.filter(isEyelet)) loop.fate = 'dropped';
  const slipped =
    action.makes === 1 && taken.length === 2 && taken.find(({kind}) => kind === 'float');
  if (slipped && taken.some(isEyelet)) {
    for (const loop of taken) loop.fate = 'tucked';
    return work(action, [slipped], heading);
  }
  if (action.cable && taken.length === action.makes) return cross(action, taken, heading);
  const isOneByOne = action.stitch === 'bind-off' || action.makes === taken.length;
  if (taken.length > 1 && !isOneByOne) overlap(action, taken, heading);
  return times(isOneByOne ? taken.length : action.makes, nth => {
    const below = isOneByOne ? [taken[nth]!] : taken;
    const loop = new Loop(kindOf(action), faceOf(action, nth, heading, below[0]), action.colour);
    loop.restsOn = below;
    drawThrough(loop, below);
    return loop;
  });
}

/** Follows the loops from needle to needle, so that short rows and held stitches stay in place. */
export function knit(passes: readonly Pass[]) {
  const mesh = new Mesh<Loop>();
  const firstRow = passes.find(pass => pass.row);
  let isRound = firstRow?.isRound ?? false;
  let heading = isRound ? firstRow!.heading : opposite(firstRow?.heading ?? -1);
  // Each needle's tip is at the end of its list.
  let waiting: Loop[] = [];
  let worked: Loop[] = [];
  // Rows that begin with no cast-on are given one.
  const castOn = passes[0]?.row ? passes[0].actions.filter(action => action.uses) : [];
  if (castOn.length) {
    worked = castOn.flatMap(({uses, colour}) => times(uses, () => new Loop('edge', 1, colour)));
    mesh.addCourse({heading, isRound, row: null}, [...worked]);
  }
  for (const pass of passes) {
    const {row, actions} = pass;
    let course = mesh.courses.at(-1);
    if (row || actions.some(action => action.uses)) {
      if (row) isRound = pass.isRound;
      const next = row ? pass.heading : isRound ? heading : opposite(heading);
      if (next !== heading) [waiting, worked] = [worked, waiting];
      heading = next;
      course = undefined;
    }
    if (!course || !worked.length) course = mesh.addCourse({heading, isRound, row});
    const made: Loop[] = [];
    for (const action of actions) {
      if (waiting.length < action.uses) [waiting, worked] = [worked.reverse().concat(waiting), []];
      const taken = action.uses ? waiting.splice(-action.uses).reverse() : [];
      for (const loop of work(action, taken, heading)) {
        course.knots.push(loop);
        if (action.makes) made.push(loop);
      }
    }
    course.isPartial = !!row && !isRound && waiting.length + worked.length > 0;
    worked = worked.concat(made);
  }
  tension(mesh);
  return mesh;
}

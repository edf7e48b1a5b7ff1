import {times} from '../../maths';
import {type Course, Mesh} from '../mesh';
import {TURN} from '../motif';
import {type Action, type Pass, opposite, slotsEntered, sum} from '../passes';
import {linkAlong, linkSpur} from './chains';
import {standInRing, standPosts} from './posts';
import {CHAIN_LENGTH, Top} from './top';
import {topsOf} from './tops';

const MAGIC_RING_RADIUS = 0.14;

const highest = (slots: readonly number[]) => slots.reduce((a, b) => Math.max(a, b), -1);

const isFoundation = ({actions}: Pass) =>
  actions.every(({stitch, role}) => stitch === 'ch' || stitch === 'ring' || role === 'join');

/** Whether a row goes down a chain and back up its other side. */
function goesRound(slots: readonly number[]) {
  const end = slots.indexOf(0);
  return end > 0 && highest(slots.slice(end)) >= Math.max(1, slots[0]! - 1);
}

/** Lays what the first stitches are worked into: a ring, or as much chain as they use. */
function found(mesh: Mesh<Top>, start: readonly Pass[], first: Pass) {
  const chains = [
    ...start.flatMap(pass => pass.actions.filter(({stitch}) => stitch === 'ch')),
    ...(start.length ? [] : first.actions.filter(({role}) => role === 'foundation')),
  ];
  const {colour = null} = chains[0] ?? first.actions[0] ?? {};
  const chain: Action = {stitch: 'ch', uses: 0, makes: 1, colour, into: {kind: 'none'}};
  if (first.actions.some(({into}) => into.kind === 'ring')) {
    const isOpen = start.some(({actions}) => actions.at(-1)?.role === 'join');
    const ring = new Top({...chain, stitch: 'ring'}, first.heading);
    ring.height = Math.max(MAGIC_RING_RADIUS, isOpen ? (chains.length * CHAIN_LENGTH) / TURN : 0);
    mesh.hub = 'ring';
    return mesh.addCourse({...first, row: null}, [ring]);
  }
  const slots = slotsEntered(first.actions);
  const isTurned = slots.length < 2 || slots[0]! > slots.find(slot => slot !== slots[0])!;
  if (isTurned && goesRound(slots)) mesh.hub = 'chain';
  const heading = mesh.hub ? 1 : isTurned ? opposite(first.heading) : first.heading;
  const isRound = first.isRound && !mesh.hub;
  const length = Math.max(highest(slots) + 1, isRound && !isTurned ? chains.length : 0);
  const course = mesh.addCourse(
    {heading, isRound, row: null},
    times(length, () => new Top(chain, heading)),
  );
  linkAlong(mesh, course, undefined);
  return course;
}

function workPass(mesh: Mesh<Top>, pass: Pass, below: Course<Top> | undefined) {
  const {tops, spurs} = topsOf(pass);
  const course = mesh.addCourse(pass, tops);
  if (mesh.hub === 'ring') standInRing(mesh, course, mesh.courses[0]!.knots[0]!);
  if (below?.knots.length) {
    standPosts(mesh, course, below);
    const isFlap = below.isRound && tops.length < 0.8 * below.knots.length;
    course.isPartial = !pass.isRound && (below.isPartial || isFlap);
  }
  linkAlong(mesh, course, below);
  // The next row counts only the slots, so the spurs' chains join the course after it is copied.
  const slots = {...course, knots: [...tops]};
  for (const spur of spurs) {
    if (!spur.stitches[0]) continue;
    tops.splice(tops.indexOf(spur.stitches[0]), 0, ...linkSpur(mesh, spur, slots));
  }
  return tops.length ? slots : below;
}

const isPlain = ({action, fan}: Top) => action.stitch === 'sc' && (fan?.length ?? 1) < 3;

/** Stands every stitch on the place that it is worked into. */
export function crochet(passes: readonly Pass[]) {
  const mesh = new Mesh<Top>();
  const begun = passes.findIndex(pass => !isFoundation(pass));
  const start = passes.slice(0, Math.max(0, begun));
  let below = begun < 0 ? undefined : found(mesh, start, passes[begun]!);
  for (const pass of start) if (pass.row) mesh.addCourse({...passes[begun]!, row: pass.row});
  for (const pass of passes.slice(start.length)) below = workPass(mesh, pass, below);
  const worked = mesh.courses.slice(1);
  mesh.isEven =
    sum(worked, ({knots}) => knots.filter(isPlain).length) >
    0.88 * sum(worked, ({knots}) => knots.length);
  return mesh;
}

import {clamp} from '../../maths';
import {type Course, HINGE, type Mesh} from '../mesh';
import {average} from '../passes';
import {CHAIN_LENGTH, type Top, along} from './top';

const FIRMNESS = 0.36;

function samePlace({action: {into: one}}: Top, {action: {into: other}}: Top) {
  return one.kind === other.kind && 'index' in one && 'index' in other && one.index === other.index;
}

/** Gathers the stitches that share a place. A round may end in the corner where it began. */
function fansOf({knots, isRound}: Course<Top>) {
  const fans: Top[][] = [];
  let chains: Top[] = [];
  for (const top of knots) {
    if (!top.height) {
      chains.push(top);
      continue;
    }
    const fan = fans.at(-1);
    if (fan && samePlace(fan[0]!, top)) fan.push(...chains, top);
    else fans.push([top]);
    chains = [];
  }
  if (isRound && fans.length > 2 && samePlace(fans[0]![0]!, fans.at(-1)![0]!)) {
    fans[0]!.unshift(...fans.pop()!, ...chains);
  }
  return fans;
}

const isChain = (top?: Top) => top !== undefined && !top.height;

/** Stands one course on another. Offsets are in slots, in the direction of work. */
class Posts {
  /** 1 where the course below was made in the same direction, else -1. */
  private readonly way: number;
  private readonly isOnHub: boolean;

  constructor(
    private readonly mesh: Mesh<Top>,
    private readonly below: Course<Top>,
    private readonly course: Course<Top>,
  ) {
    this.way = below.heading * course.heading;
    this.isOnHub = mesh.hub !== null && below === mesh.courses[0];
  }

  private slot(index: number) {
    const {knots, isRound} = this.below;
    const count = knots.length;
    return knots[isRound ? ((index % count) + count) % count : clamp(index, 0, count - 1)]!;
  }

  /** Puts a foot at `offset` from slot `index`. The top stands `lean` along from straight above it. */
  private stand(top: Top, index: number, offset: number, lean: number, stiffness = 1) {
    const at = this.isOnHub ? Math.round(index + this.way * offset) : index + this.way * offset;
    const near = Math.round(at);
    const far = near + Math.sign(at - near);
    const share = Math.abs(at - near);
    const {tilt, heading, rise} = top;
    top.standOn(this.slot(near), this.slot(far), share);
    const held = share > 0.48 ? [near, far] : [near];
    if (held.length > 1) top.restsOn.push(this.slot(far));
    for (const slot of held) {
      const x = (at - slot) * this.way + rise * Math.sin(tilt) + lean * Math.cos(tilt);
      const y = rise * Math.cos(tilt) - lean * Math.sin(tilt);
      const climb = Math.atan2(y, x);
      const firmness = (stiffness * FIRMNESS) / Math.max(1, rise) / held.length;
      this.mesh.link(
        this.slot(slot),
        top,
        Math.hypot(x, y),
        this.isOnHub ? HINGE : [along(heading, climb), firmness],
        [along(heading, climb + tilt), firmness],
        stiffness / held.length,
      );
    }
  }

  /** The middle of the place that a stitch goes into, and how much room there is in it. */
  private placeOf({action: {into}}: Top) {
    if (!('index' in into)) return null;
    if (into.kind === 'stitch') return {middle: into.index, room: 0.6};
    if (into.kind === 'between') return {middle: into.index + 0.5, room: 1.1};
    let chains = 1;
    while (isChain(this.below.knots[into.index + chains])) chains++;
    return {middle: into.index + (chains - 1) / 2, room: chains + 0.35};
  }

  /** A lone stitch beyond the last space of a row stretches as far as the edge needs. */
  private isOpenEdge(top: Top) {
    const {knots, isRound} = this.course;
    if (isRound) return false;
    return top === knots[0] ? isChain(knots[1]) : top === knots.at(-1) && isChain(knots.at(-2));
  }

  standFan(fan: Top[]) {
    const first = fan[0]!;
    const place = this.placeOf(first);
    if (!place) return;
    const isInStitch = first.action.into.kind === 'stitch';
    const count = fan.filter(top => top.height).length;
    const pitch = Math.min(1, place.room / count);
    // Chains part a fan into bunches, such as the two sides of a corner.
    const bunches: {top: Top; foot: number; splay: number}[][] = [[]];
    let [reach, nth, gap] = [0, 0, 0];
    for (const top of fan) {
      if (fan.length > 1) top.fan = fan;
      if (!top.height) {
        if (!gap++) bunches.push([]);
        if (gap < 4) reach += CHAIN_LENGTH * (gap < 3 ? 1 : 0.5);
        continue;
      }
      const foot = (nth++ - (count - 1) / 2) * pitch;
      bunches.at(-1)!.push({top, foot, splay: reach++ - foot});
      gap = 0;
    }
    const middle = (reach - 1) / 2;
    const widest = middle - ((count - 1) / 2) * pitch;
    const radius = Math.max(average(bunches.flat(), ({top}) => top.height) + 0.25, widest / 1.7);
    for (const bunch of bunches) {
      const centre = average(bunch, ({splay}) => splay);
      const isBlock = bunch.length <= 3 && (bunches.length > 1 || !isInStitch);
      for (const {top, foot, splay} of bunch) {
        const {uses, makes} = top.action;
        const legs = isInStitch && makes === 1 ? Math.max(1, uses) : 1;
        top.tilt = ((isBlock ? centre : splay) - middle) / radius;
        if (!isInStitch) top.rise *= bunches.length > 1 ? 1.08 : 0.97;
        for (let leg = 0; leg < legs; leg++) {
          const lean = (isBlock ? splay - centre : 0) + 0.9 * ((legs - 1) / 2 - leg);
          this.stand(
            top,
            place.middle,
            foot + leg,
            lean,
            this.isOpenEdge(top) ? 0.1 : 1 / Math.sqrt(legs),
          );
        }
      }
    }
  }
}

/** Stands each stitch of a course on the place in the course below that it is worked into. */
export function standPosts(mesh: Mesh<Top>, course: Course<Top>, below: Course<Top>) {
  const posts = new Posts(mesh, below, course);
  for (const fan of fansOf(course)) posts.standFan(fan);
}

/** Stands the stitches that are worked into a ring round it. */
export function standInRing(mesh: Mesh<Top>, {knots}: Course<Top>, ring: Top) {
  for (const top of knots) {
    if (top.action.into.kind !== 'ring' || !top.height) continue;
    top.standOn(ring);
    top.rise = top.height + ring.height;
    mesh.link(ring, top, top.rise, HINGE, [Math.PI / 2, FIRMNESS / Math.max(1, top.rise)]);
  }
}

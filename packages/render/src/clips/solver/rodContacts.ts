import {type Vector, distance, lerp, mix} from '../../maths';
import {type Bead, type Beads, MAX_BEADS, NO_BEAD, type Stretch} from './beads';

/** A tapered capsule: a piece of a hook, needle or finger. */
export interface Rod {
  start: Vector;
  end: Vector;
  startRadius: number;
  endRadius: number;
  /** The only yarn that feels it, or the only yarn that does not. */
  only?: Stretch;
  except?: Stretch;
}

/** How far from a rod's surface a bead can be and still meet it within a beat. */
const REACH = 2.8;

interface Sweep {
  from: Rod;
  to: Rod;
  near: Bead[];
}

/** Keeps yarn out of tools. */
export class RodContacts {
  /** The least distance from a yarn's centre to a tool's surface so far, and where. */
  leastGap = Infinity;
  tightestBead = NO_BEAD;
  /** The furthest that a tool has moved in one beat, at its tip or near yarn. */
  longestMove = 0;
  /** The beads that a rod may push during this beat. */
  struck: Bead[] = [];
  private sweeps: Sweep[] = [];
  private readonly marked = new Uint8Array(MAX_BEADS);
  /** A rod's start, its span, the inverse square of its length, its radius and its growth. */
  private readonly line = new Float64Array(9);
  /** From the last `gapTo`: the way out from the rod's axis, and the share along it. */
  private readonly outward = new Float64Array(4);

  constructor(private readonly beads: Beads) {}

  /** Takes each rod as it was and as it will be, and wakes the yarn in its way. */
  startBeat(moves: readonly (readonly [from: Rod, to: Rod])[]) {
    this.struck = [];
    this.sweeps = moves.map(([from, to]) => ({from, to, near: this.beadsNear(from, to)}));
    for (const bead of this.struck) this.beads.wake(bead);
  }

  /** Moves the rods a share of the way through the beat, and pushes yarn off them. */
  separate(share: number, allowance: Float64Array) {
    const {position} = this.beads;
    const {outward} = this;
    for (const {from, to, near} of this.sweeps) {
      if (!near.length) continue;
      this.aim(lerp(from.start, to.start, share), lerp(from.end, to.end, share), to);
      for (const bead of near) {
        if (!allowance[bead]) continue;
        const gap = this.gapTo(bead);
        if (gap >= 1) continue;
        if (gap < this.leastGap) {
          this.leastGap = gap;
          this.tightestBead = bead;
        }
        for (let axis = 0; axis < 3; axis++)
          position[3 * bead + axis]! += outward[axis]! * (1 - gap);
      }
    }
  }

  private beadsNear(from: Rod, to: Rod) {
    const {beads, marked} = this;
    const {position, inUse} = beads;
    const {start, end} = from;
    const startMove = distance(start, to.start);
    const endMove = distance(end, to.end);
    this.longestMove = Math.max(this.longestMove, Math.min(startMove, endMove));
    const stretch = to.only ?? to.except;
    const chosen = stretch ? beads.list(stretch) : [];
    for (const bead of chosen) marked[bead] = 1;
    const wanted = to.only ? 1 : 0;
    const stirs = startMove + endMove > 1e-6 || stretch !== (from.only ?? from.except);
    const margin = Math.max(to.startRadius, to.endRadius) + REACH;
    const [middleX, middleY, middleZ] = lerp(start, end, 0.5);
    const halfX = Math.abs(end[0] - middleX) + margin;
    const halfY = Math.abs(end[1] - middleY) + margin;
    const halfZ = Math.abs(end[2] - middleZ) + margin;
    const near: Bead[] = [];
    this.aim(start, end, to);
    for (let bead = 0; bead < beads.limit; bead++) {
      if (
        Math.abs(position[3 * bead]! - middleX) > halfX ||
        Math.abs(position[3 * bead + 1]! - middleY) > halfY ||
        Math.abs(position[3 * bead + 2]! - middleZ) > halfZ
      ) {
        continue;
      }
      if (!inUse[bead] || marked[bead] !== wanted) continue;
      const gap = this.gapTo(bead);
      if (gap > REACH) continue;
      near.push(bead);
      const share = this.outward[3]!;
      const atMost = mix(startMove, endMove, share);
      if (stirs && gap < 1.1 + atMost) this.struck.push(bead);
      if (atMost <= this.longestMove) continue;
      const move = distance(lerp(start, end, share), lerp(to.start, to.end, share));
      this.longestMove = Math.max(this.longestMove, move);
    }
    for (const bead of chosen) marked[bead] = 0;
    return near;
  }

  private aim(start: Vector, end: Vector, {startRadius, endRadius}: Rod) {
    const {line} = this;
    for (let axis = 0; axis < 3; axis++) {
      line[axis] = start[axis]!;
      line[3 + axis] = end[axis]! - start[axis]!;
    }
    line[6] = 1 / (distance(start, end) ** 2 + 1e-9);
    line[7] = startRadius;
    line[8] = endRadius - startRadius;
  }

  private gapTo(bead: Bead) {
    const {line, outward} = this;
    const {position} = this.beads;
    const fromX = position[3 * bead]! - line[0]!;
    const fromY = position[3 * bead + 1]! - line[1]!;
    const fromZ = position[3 * bead + 2]! - line[2]!;
    const along = (fromX * line[3]! + fromY * line[4]! + fromZ * line[5]!) * line[6]!;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const x = fromX - share * line[3]!;
    const y = fromY - share * line[4]!;
    const z = fromZ - share * line[5]!;
    const apart = Math.sqrt(x * x + y * y + z * z) + 1e-9;
    outward[0] = x / apart;
    outward[1] = y / apart;
    outward[2] = z / apart;
    outward[3] = share;
    return apart - line[7]! - share * line[8]!;
  }
}

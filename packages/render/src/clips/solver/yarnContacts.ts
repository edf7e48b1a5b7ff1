import {type Beads, MAX_BEADS, NO_BEAD} from './beads';
import {Neighbours} from './neighbours';

const TOUCHING = 2;
/** Strands pressed closer than this are pushed apart twice in a step. */
const PRESSED = 1.8;
const UNREST_LOST = 14;
const FIRMNESS = 0.42;

const withinLink = (share: number) => (share < 0 ? 0 : share > 1 ? 1 : share);

/** Keeps yarn out of yarn. */
export class YarnContacts {
  /** The least distance between the centres of two strands so far, and where. */
  leastGap = Infinity;
  tightestBead = NO_BEAD;
  /** Set for each bead that is pushed. */
  readonly rubbed = new Uint8Array(MAX_BEADS);
  private readonly neighbours: Neighbours;
  /** For each pair, how far its beads must have travelled before it can touch. */
  private readonly due: Float32Array;
  private readonly touching: Int32Array;
  private readonly pressed: Int32Array;
  private touchingCount = 0;
  private lastGap = Infinity;

  constructor(
    private readonly beads: Beads,
    private readonly allowance: Float64Array,
  ) {
    this.neighbours = new Neighbours(beads);
    this.due = new Float32Array(this.neighbours.pairs.length / 2);
    this.pressed = new Int32Array(this.due.length);
    this.touching = new Int32Array(this.due.length);
  }

  startBeat() {
    this.neighbours.find(this.allowance);
    this.due.fill(-1, 0, this.neighbours.count);
  }

  /** `travelled` is how far each link has gone since the beat began. */
  separate(travelled: Float64Array) {
    const {due, touching, pressed} = this;
    const {pairs, count} = this.neighbours;
    let touchingCount = 0;
    let pressedCount = 0;
    for (let pair = 0; pair < count; pair++) {
      const link = pairs[2 * pair]!;
      const other = pairs[2 * pair + 1]!;
      const travel = travelled[link]! + travelled[other]!;
      if (travel < due[pair]!) continue;
      if (this.pushApart(link, other)) touching[touchingCount++] = pair;
      if (this.lastGap < PRESSED) pressed[pressedCount++] = pair;
      due[pair] = travel + this.lastGap - TOUCHING - 0.1;
    }
    while (pressedCount--) {
      this.pushApart(pairs[2 * pressed[pressedCount]!]!, pairs[2 * pressed[pressedCount]! + 1]!);
    }
    this.touchingCount = touchingCount;
  }

  /** Wakes whatever a moving link leans on. */
  passOn(moved: Uint8Array) {
    const {beads, touching} = this;
    const {pairs} = this.neighbours;
    for (let side = 0; side < 2 * this.touchingCount; side++) {
      const at = 2 * touching[side >> 1]! + (side & 1);
      if (!moved[pairs[at]!]) continue;
      const unrest = beads.unrest[pairs[at]!]! - UNREST_LOST;
      beads.wake(pairs[at ^ 1]!, unrest);
      beads.wake(beads.next[pairs[at ^ 1]!]!, unrest);
    }
  }

  /** Separates two links at their closest points, if they touch. */
  private pushApart(link: number, other: number) {
    const {position, next} = this.beads;
    const linkEnd = next[link]!;
    const otherEnd = next[other]!;
    const ux = position[3 * linkEnd]! - position[3 * link]!;
    const uy = position[3 * linkEnd + 1]! - position[3 * link + 1]!;
    const uz = position[3 * linkEnd + 2]! - position[3 * link + 2]!;
    const vx = position[3 * otherEnd]! - position[3 * other]!;
    const vy = position[3 * otherEnd + 1]! - position[3 * other + 1]!;
    const vz = position[3 * otherEnd + 2]! - position[3 * other + 2]!;
    const wx = position[3 * link]! - position[3 * other]!;
    const wy = position[3 * link + 1]! - position[3 * other + 1]!;
    const wz = position[3 * link + 2]! - position[3 * other + 2]!;
    const uu = ux * ux + uy * uy + uz * uz + 1e-9;
    const vv = vx * vx + vy * vy + vz * vz + 1e-9;
    const uv = ux * vx + uy * vy + uz * vz;
    const uw = ux * wx + uy * wy + uz * wz;
    const vw = vx * wx + vy * wy + vz * wz;
    const guess = withinLink((uv * vw - vv * uw) / (uu * vv - uv * uv + 1e-12));
    const onOther = withinLink((uv * guess + vw) / vv);
    const onLink = withinLink((uv * onOther - uw) / uu);
    const x = wx + onLink * ux - onOther * vx;
    const y = wy + onLink * uy - onOther * vy;
    const z = wz + onLink * uz - onOther * vz;
    const gap = Math.sqrt(x * x + y * y + z * z) + 1e-9;
    this.lastGap = gap;
    if (gap >= TOUCHING) return false;
    if (gap < this.leastGap) {
      this.leastGap = gap;
      this.tightestBead = link;
    }
    const push = (FIRMNESS * (TOUCHING - gap)) / gap;
    for (let end = 0; end < 4; end++) {
      const bead = end < 2 ? (end ? linkEnd : link) : end & 1 ? otherEnd : other;
      const share = end < 2 ? (end ? onLink : 1 - onLink) : end & 1 ? -onOther : onOther - 1;
      if (!this.allowance[bead]) continue;
      this.rubbed[bead] = 1;
      position[3 * bead]! += x * push * share;
      position[3 * bead + 1]! += y * push * share;
      position[3 * bead + 2]! += z * push * share;
    }
    return true;
  }
}

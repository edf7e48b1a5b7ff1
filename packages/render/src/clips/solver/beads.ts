import {type Vector, distance, pointAt} from '../../maths';

/** A bead's number. It stays the same for as long as the bead lasts. */
export type Bead = number;
export const NO_BEAD = -1;
export const MAX_BEADS = 1 << 15;

/** The yarn from one bead to a later one of the same strand. */
export interface Stretch {
  from: Bead;
  to: Bead;
}

/** How far apart beads are laid. The unit everywhere is the radius of fully squeezed yarn. */
export const SPACING = 1.2;
/** Shorter links pull less, or they would overshoot. */
const SHORT_LINK = 0.85;
const BEATS_AWAKE = 3;
const FULL_UNREST = 64;

/** Strands as linked lists of beads. A link has the number of the bead that it starts from. */
export class Beads {
  /** One more than the highest number in use. */
  limit = 0;
  readonly firsts: Bead[] = [];
  readonly inUse = new Uint8Array(MAX_BEADS);
  readonly next = new Int32Array(MAX_BEADS);
  readonly previous = new Int32Array(MAX_BEADS);
  readonly position = new Float64Array(3 * MAX_BEADS);
  readonly velocity = new Float64Array(3 * MAX_BEADS);
  /** Where a bead is drawn. It ignores tremors, so that still fabric costs no drawing. */
  readonly shown = new Float64Array(3 * MAX_BEADS);
  readonly target = new Float64Array(3 * MAX_BEADS);
  /** How firmly a bead is drawn to its target, 0 to 1. */
  readonly pin = new Float64Array(MAX_BEADS);
  /** Beads that a script refers to are never removed. */
  readonly kept = new Uint8Array(MAX_BEADS);
  readonly beatsAwake = new Uint8Array(MAX_BEADS);
  /** For how many more beats a bead may wake others. Only pins and tools renew it. */
  readonly unrest = new Int8Array(MAX_BEADS);
  readonly direction = new Float64Array(3 * MAX_BEADS);
  readonly length = new Float64Array(MAX_BEADS);
  /** The length that a slack link keeps. A taut link has 0, and takes what yarn it needs. */
  readonly slackLength = new Float64Array(MAX_BEADS);
  private readonly spare: Bead[] = [];

  at(bead: Bead) {
    return pointAt(this.position, bead);
  }

  /** Adds a bead after another, or starts a strand after `NO_BEAD`. */
  insert(after: Bead, point: Vector): Bead {
    const bead = this.spare.pop() ?? this.limit++;
    if (bead >= MAX_BEADS) throw new Error('The scene has too much yarn.');
    const following = after === NO_BEAD ? NO_BEAD : this.next[after]!;
    this.position.set(point, 3 * bead);
    this.shown.set(point, 3 * bead);
    this.velocity.fill(0, 3 * bead, 3 * bead + 3);
    this.join(bead, following);
    if (after === NO_BEAD) {
      this.previous[bead] = NO_BEAD;
      this.firsts.push(bead);
    } else {
      this.join(after, bead);
      this.velocity.copyWithin(3 * bead, 3 * after, 3 * after + 3);
    }
    this.inUse[bead] = 1;
    this.wake(bead);
    return bead;
  }

  remove(bead: Bead) {
    this.join(this.previous[bead]!, this.next[bead]!);
    this.beatsAwake[bead] = this.inUse[bead] = this.pin[bead] = 0;
    this.spare.push(bead);
  }

  hold(bead: Bead, x: number, y: number, z: number, firmness: number) {
    const {target} = this;
    const at = 3 * bead;
    const change =
      Math.abs(x - target[at]!) + Math.abs(y - target[at + 1]!) + Math.abs(z - target[at + 2]!);
    if (change < 0.004 && this.pin[bead] === firmness) return;
    target[at] = x;
    target[at + 1] = y;
    target[at + 2] = z;
    this.pin[bead] = firmness;
    this.wake(bead);
  }

  wake(bead: Bead, unrest = FULL_UNREST) {
    if (bead === NO_BEAD || unrest <= 0) return;
    if (unrest > this.unrest[bead]!) this.unrest[bead] = unrest;
    this.beatsAwake[bead] = BEATS_AWAKE;
  }

  list({from, to}: Stretch) {
    const beads = [from];
    for (let bead = from; bead !== to && (bead = this.next[bead]!) !== NO_BEAD;) beads.push(bead);
    return beads;
  }

  nearest(stretch: Stretch, point: Vector) {
    const away = (bead: Bead) => distance(this.at(bead), point);
    return this.list(stretch).reduce((best, bead) => (away(bead) < away(best) ? bead : best));
  }

  /** The bead about `distance` further along the strand, or back if negative. */
  walk(from: Bead, distance: number) {
    const onward = distance > 0 ? this.next : this.previous;
    let bead = from;
    for (let toGo = Math.abs(distance); toGo > 0 && onward[bead] !== NO_BEAD;) {
      toGo -= this.length[distance > 0 ? bead : onward[bead]!]!;
      bead = onward[bead]!;
    }
    return bead;
  }

  /** Brings a link's length and direction up to date. */
  measure(link: Bead) {
    const {position, direction} = this;
    const start = 3 * link;
    const end = this.next[link] === NO_BEAD ? start : 3 * this.next[link]!;
    const x = position[end]! - position[start]!;
    const y = position[end + 1]! - position[start + 1]!;
    const z = position[end + 2]! - position[start + 2]!;
    const length = Math.sqrt(x * x + y * y + z * z);
    const shrink = 1 / (length > SHORT_LINK ? length : SHORT_LINK);
    this.length[link] = length;
    direction[start] = x * shrink;
    direction[start + 1] = y * shrink;
    direction[start + 2] = z * shrink;
  }

  private join(bead: Bead, following: Bead) {
    this.next[bead] = following;
    if (following !== NO_BEAD) this.previous[following] = bead;
    this.measure(bead);
  }
}

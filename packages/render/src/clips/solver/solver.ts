import {type Bead, Beads, MAX_BEADS, NO_BEAD} from './beads';
import {respace} from './respace';
import {type Rod, RodContacts} from './rodContacts';
import {YarnContacts} from './yarnContacts';

/** No bead goes further in a step, so strands more than twice this apart cannot cross. */
export const LONGEST_STEP = 0.25;
export const STEPS_PER_BEAT = 4;

const TENSION = 0.14;
const STIFFNESS = 0.07;
const EVENNESS = 0.08;
const SLACK_SPRING = 0.45;
const WEIGHT = 0.0008;
const PIN = 0.35;
/** A pin gives way before it can force yarn through yarn. */
const STRONGEST_PULL = 0.22;
const MOMENTUM = 0.92;
/** What rubbing takes from a bead's step. Without it, packed fabric never stops trembling. */
const FRICTION = 0.01;
const VISCOSITY = 0.1;
/** A bead that goes less far than this in a beat falls asleep. */
const STILL = 0.02;
const UNDER_WAY = 0.2;

/**
 * Yarn under even tension. Pinned beads are drawn to their targets, and the rest go
 * wherever tension, tools and other yarn take them.
 */
export class Solver {
  readonly beads = new Beads();
  /** How far each bead may go in this beat: 0 while it sleeps. */
  private readonly allowance = new Float64Array(MAX_BEADS);
  readonly yarnContacts = new YarnContacts(this.beads, this.allowance);
  readonly rodContacts = new RodContacts(this.beads);
  private awake = new Int32Array(0);
  private readonly awakeSpace = new Int32Array(MAX_BEADS);
  private readonly beforeStep = new Float64Array(3 * MAX_BEADS);
  private readonly beforeBeat = new Float64Array(3 * MAX_BEADS);
  private readonly beadTravel = new Float64Array(MAX_BEADS);
  private readonly linkTravel = new Float64Array(MAX_BEADS);
  private readonly moved = new Uint8Array(MAX_BEADS);

  get atRest() {
    return this.awake.length === 0;
  }

  /** Takes a few steps, during which each rod moves from one place to the other. */
  beat(rodMoves: readonly (readonly [from: Rod, to: Rod])[]) {
    const {beads} = this;
    for (const bead of this.awake) if (beads.inUse[bead]) respace(beads, bead);
    this.rodContacts.startBeat(rodMoves);
    this.listAwake();
    if (this.atRest) return;
    this.yarnContacts.startBeat();
    for (let step = 1; step <= STEPS_PER_BEAT; step++) {
      this.applyForces();
      this.rodContacts.separate(step / STEPS_PER_BEAT, this.allowance);
      this.yarnContacts.separate(this.linkTravel);
      this.finishStep();
    }
    this.keepMovingYarnAwake();
  }

  private listAwake() {
    const {beatsAwake, unrest, limit, position} = this.beads;
    let count = 0;
    for (let bead = 0; bead < limit; bead++) {
      this.allowance[bead] = 0;
      if (unrest[bead]) unrest[bead]!--;
      if (!beatsAwake[bead]) continue;
      // Slow beads may gather speed only gradually, which leaves far fewer pairs to look at.
      const expected = 0.16 + 2.5 * this.beadTravel[bead]!;
      this.allowance[bead] = Math.min(expected, LONGEST_STEP * STEPS_PER_BEAT);
      beatsAwake[bead]!--;
      this.awakeSpace[count++] = bead;
    }
    for (const bead of this.rodContacts.struck)
      this.allowance[bead] = LONGEST_STEP * STEPS_PER_BEAT;
    this.awake = this.awakeSpace.subarray(0, count);
    for (const tally of [this.beadTravel, this.linkTravel, this.moved]) tally.fill(0, 0, limit);
    this.beforeBeat.set(position.subarray(0, 3 * limit));
  }

  private applyForces() {
    const {position, velocity, direction, length, slackLength, target, pin, next, previous} =
      this.beads;
    const {awake, beforeStep} = this;
    for (let index = 0; index < awake.length; index++) {
      const bead = awake[index]!;
      const hasBefore = previous[bead] !== NO_BEAD;
      const hasAfter = next[bead] !== NO_BEAD;
      const before = hasBefore ? previous[bead]! : bead;
      const after = hasAfter ? next[bead]! : bead;
      const earlier = previous[before] === NO_BEAD ? before : previous[before]!;
      const slack = slackLength[bead]! + slackLength[before]! > 0;
      // Each of the three nearest bends resists, where the strand goes on beyond it.
      const bendHere = hasBefore && hasAfter ? 2 * STIFFNESS : 0;
      const bendBefore = earlier === before ? 0 : STIFFNESS;
      const bendAfter = next[after] === NO_BEAD ? 0 : STIFFNESS;
      const slide = bendHere && !slack ? EVENNESS * (length[bead]! - length[before]!) : 0;
      const onward = this.pull(bead) + bendHere + bendAfter + slide;
      const backward = (hasBefore ? this.pull(before) : 0) + bendHere + bendBefore - slide;
      const hold = pin[bead] ? pin[bead]! * this.pinStrength(bead) : 0;
      for (let axis = 0; axis < 3; axis++) {
        const at = 3 * bead + axis;
        const drag = velocity[3 * before + axis]! + velocity[3 * after + axis]! - 2 * velocity[at]!;
        beforeStep[at] = position[at]!;
        position[at]! +=
          (MOMENTUM - hold) * (velocity[at]! + VISCOSITY * drag) +
          hold * (target[at]! - position[at]!) +
          onward * direction[at]! -
          backward * direction[3 * before + axis]! +
          bendBefore * direction[3 * earlier + axis]! -
          bendAfter * direction[3 * after + axis]!;
      }
      if (slack) position[3 * bead + 1]! -= WEIGHT;
      this.limitStep(bead, LONGEST_STEP, 0);
    }
  }

  private pull(link: Bead) {
    const {length, slackLength} = this.beads;
    return slackLength[link] ? SLACK_SPRING * (length[link]! - slackLength[link]!) : TENSION;
  }

  private pinStrength(bead: Bead) {
    const away = apart(this.beads.position, this.beads.target, bead);
    return PIN * away > STRONGEST_PULL ? STRONGEST_PULL / away : PIN;
  }

  /** Holds a bead to the speed limit, and returns how far it has gone in this step. */
  private limitStep(bead: Bead, longest: number, friction: number) {
    const {position} = this.beads;
    const {beforeStep} = this;
    const gone = apart(position, beforeStep, bead);
    const allowed = Math.max(0, Math.min(longest, gone - friction));
    if (gone === allowed) return gone;
    for (let at = 3 * bead; at < 3 * bead + 3; at++) {
      position[at] = beforeStep[at]! + ((position[at]! - beforeStep[at]!) * allowed) / gone;
    }
    return allowed;
  }

  private finishStep() {
    const {beads, awake, beforeStep, beadTravel, linkTravel, allowance} = this;
    const {position, velocity, next, previous} = beads;
    const {rubbed} = this.yarnContacts;
    for (let index = 0; index < awake.length; index++) {
      const bead = awake[index]!;
      const friction = rubbed[bead]! * FRICTION;
      rubbed[bead] = 0;
      beadTravel[bead]! += this.limitStep(bead, allowance[bead]! / STEPS_PER_BEAT, friction);
      for (let at = 3 * bead; at < 3 * bead + 3; at++)
        velocity[at] = position[at]! - beforeStep[at]!;
    }
    for (let index = 0; index < awake.length; index++) {
      const bead = awake[index]!;
      const before = previous[bead]!;
      const after = next[bead] === NO_BEAD ? bead : next[bead]!;
      beads.measure(bead);
      linkTravel[bead] = Math.max(beadTravel[bead]!, beadTravel[after]!);
      if (before === NO_BEAD || allowance[before]) continue;
      beads.measure(before);
      linkTravel[before] = beadTravel[bead]!;
    }
  }

  private keepMovingYarnAwake() {
    const {beads, moved} = this;
    const {next, previous} = beads;
    for (const bead of this.awake) {
      const gone = apart(beads.position, this.beforeBeat, bead);
      if (gone < STILL) {
        if (!beads.beatsAwake[bead]) beads.velocity.fill(0, 3 * bead, 3 * bead + 3);
        continue;
      }
      moved[bead] = 1;
      // Yarn that is really on its way, not just trembling, always carries on.
      if (gone > UNDER_WAY || beads.slackLength[bead]) beads.wake(bead);
      const unrest = beads.unrest[bead]!;
      beads.wake(bead, unrest);
      beads.wake(next[bead]!, unrest - 1);
      beads.wake(previous[bead]!, unrest - 1);
      if (next[bead] !== NO_BEAD) beads.wake(next[next[bead]!]!, unrest - 2);
      if (previous[bead] !== NO_BEAD) beads.wake(previous[previous[bead]!]!, unrest - 2);
    }
    this.yarnContacts.passOn(moved);
  }
}

function apart(one: Float64Array, other: Float64Array, bead: Bead) {
  const x = one[3 * bead]! - other[3 * bead]!;
  const y = one[3 * bead + 1]! - other[3 * bead + 1]!;
  const z = one[3 * bead + 2]! - other[3 * bead + 2]!;
  return Math.sqrt(x * x + y * y + z * z);
}

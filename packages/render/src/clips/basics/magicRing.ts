import {type Vector, add, cos, degrees, mix, sin, subtract, times, unit, lerp} from '../../maths';
import {DEPTH} from '../crochet/insert';
import {HEIGHT, WIDTH, carried} from '../crochet/places';
import {Crochet, RESTING_ROLL} from '../crochet/work';
import {
  type Guide,
  type Loop,
  type Ring,
  YARN_RADIUS,
  along,
  piercings,
  through,
  tween,
  withLegs,
  glide,
} from '../stage';

const OPEN_RADIUS = 15;
const SHUT_RADIUS = 3.2;
const MIDDLE: Vector = [0, -OPEN_RADIUS, 0];
/** How much of the ring a stitch takes up, in degrees. */
const OPEN_PITCH = degrees(WIDTH / (OPEN_RADIUS + HEIGHT.sc));
const SHUT_PITCH = 53;
const HOLE: Vector = [0, -4.6, 0];
const STEPS = 80;
const FIRST_TAIL = 26;

/** Crochet on a ring of its own tail. The hook stays at the top, and finished stitches go round. */
export class MagicRing extends Crochet {
  /** From where the tail joins it, once round, and over the tail to the back. */
  ring!: Guide;
  /** How far the first loop has gone round, measured along the tops of the stitches. */
  advance = 0;
  /** From 0, wide open, to 1. */
  shut = 0;
  /** How far the tail has been lifted from the ring, to be pulled: 0 to 1. */
  lifted = 0;
  private length?: number;

  /** A place on the stage, from one in the row as it would lie if it were straight. */
  onRing([x, y, z]: Vector): Vector {
    return this.polar(this.angleOf(x), y, z);
  }

  override resting(ring: Ring) {
    const made = this.advance;
    return this.whileStill(() =>
      carried(ring, point => this.onRing(add(point, [this.advance - made, 0, 0]))),
    );
  }

  /** The tail, and then the ring. */
  wholeLine() {
    const turns = this.turns();
    return [add(turns[0]!, this.tailWay(), FIRST_TAIL), ...turns];
  }

  /** Takes over from a guide that has brought the yarn to `wholeLine`. */
  holdRing(whole: Guide) {
    const parting = whole.mark(this.turns()[0]!);
    whole.firmness = 0;
    this.ring = this.yarn.guide({from: parting, to: whole.to});
    this.ring.line = this.whileStill(() => this.turns());
    this.yarn.guide({from: whole.from, to: parting}).line = () => {
      const start = this.ring.line()[0]!;
      return [add(start, this.tailWay(), this.tailLength()), start];
    };
  }

  /** From now on, the tail gains just what the solved ring loses. */
  keepLength() {
    this.length = FIRST_TAIL + this.yarn.lengthOf(this.ring);
  }

  tailLength() {
    return this.length ? this.length - this.yarn.lengthOf(this.ring) : FIRST_TAIL;
  }

  tailWay() {
    return unit(lerp([-0.1, -1, -0.06], [-1, -0.2, -0.36], this.lifted));
  }

  /** Puts the hook through the ring, under both of its strands. */
  goIn() {
    const {hook} = this;
    const poised = through((this.hole = HOLE), -6, 64, 12, RESTING_ROLL);
    this.play(0.9, hook.moveTo(poised, [0, 1, 6]), ...this.slide(7));
    this.play(
      0.8,
      hook.moveTo({...poised, tip: along(poised, -6 - DEPTH)}),
      ...this.slide(DEPTH + 7),
    );
    this.play(0.35, hook.moveTo(through(HOLE, DEPTH, 58, -8, RESTING_ROLL)));
  }

  /** Turns the ring a little, to make room for the next stitch. */
  turnOn(by: number) {
    this.expect('loops left on the hook', this.held.length, 1);
    this.play(
      0.7,
      tween<'advance'>(this, 'advance', this.advance + by),
      this.hook.moveTo(this.above(this.onRing([by - 2, HEIGHT.sc + 6.5, 0]))),
      glide<'finger'>(this, 'finger', this.fingerFor([0, 0, 0])),
    );
    this.play(0.3);
  }

  /** The solved yarn, once round from where the tail joins the ring and once round to its end. */
  private laps() {
    const line = this.ring.lying();
    return [line, line.toReversed()].map(points => {
      const bearings = points.map(([x, y]) => degrees(Math.atan2(x, y - MIDDLE[1])));
      let turned = 0;
      const count = bearings.findIndex((bearing, index) => {
        turned += ((bearing - (bearings[index - 1] ?? bearing) + 540) % 360) - 180;
        return Math.abs(turned) >= 360;
      });
      return points === line ? line.slice(0, count) : line.slice(-count);
    });
  }

  /** Whether any spot near the middle is bare of yarn, seen from the front. */
  hasHole() {
    const points = this.beads
      .list(this.yarn.whole)
      .map(bead => subtract(this.beads.at(bead), MIDDLE));
    const spots = times(13, step => step / 2 - 3);
    const isBare = (across: number, up: number) =>
      points.every(([x, y]) => Math.hypot(x - across, y - up) > YARN_RADIUS);
    return spots.some(across => spots.some(up => isBare(across, up)));
  }

  /** Both legs of a stitch's foot must pass inside both the tail and the ring. */
  expectOverBoth(foot: Loop) {
    const {from, to} = withLegs(this.yarn, foot, 0.72);
    const legs = [
      {from, to: foot.apex},
      {from: foot.apex, to},
    ];
    const passes = this.laps().flatMap(lap =>
      legs.map(leg => piercings(this.beads, leg, lap).reduce((sum, {sign}) => sum + sign, 0)),
    );
    this.expect(`how ${foot.name} passes through the tail and the ring`, passes, [-1, 1, -1, 1]);
  }

  private angleOf(x: number) {
    return (x / WIDTH) * mix(OPEN_PITCH, SHUT_PITCH, this.shut ** 1.6);
  }

  private polar(angle: number, out: number, z: number): Vector {
    const radius = mix(OPEN_RADIUS, SHUT_RADIUS, this.shut) + out;
    return add(MIDDLE, [radius * sin(angle), radius * cos(angle), z]);
  }

  private turns() {
    const first = mix(-80, mix(-15, 5, this.shut), this.lifted);
    const crossing = this.advance + 4;
    const last = 360 + this.angleOf(crossing - 6);
    const coil = times(STEPS + 1, step => {
      const angle = mix(first, last, step / STEPS);
      const lap = (angle - (first + last) / 2) / 360;
      return this.polar(angle, -2 * lap * (1 - this.shut), lap * mix(1.1, 2.1, this.shut));
    });
    const over: Vector[] = [
      [crossing - 3, 0.2, 2],
      [crossing, 2.4, 1],
      [crossing + 1, 2.8, -1],
    ];
    return [...coil, ...over.map(point => this.onRing(point))];
  }

  /** Yarn sleeps only while it is given the very same shape. */
  private whileStill<Shape>(make: () => Shape) {
    let last: {state: string; shape: Shape} | undefined;
    return () => {
      const state = `${this.advance} ${this.shut} ${this.lifted}`;
      if (last?.state !== state) last = {state, shape: make()};
      return last.shape;
    };
  }
}

import {type Vector, add, distance, lerp, subtract} from '../../../maths';
import {Hook} from '../../crochet/hook';
import {
  type Bead,
  COLOURS,
  Stage,
  type Strand,
  along,
  around,
  lead,
  during,
  strandsOver,
  through,
  tween,
} from '../../stage';
import {type Technique, camerasOn} from '../../technique';
import {twistedBight} from '../crossedLoop';
import {curve} from '../curves';
import {Hand} from '../hand';
import {PINCH} from '../handShape';
import {expectSlipKnot} from '../knots';

// prettier-ignore
const LOOP: Vector[] = [
  [-40, 3, 0], [-27, 3, 0], [-15, 2, -1], [-4, 0.5, -1.3], [9, -4, -1], [17, -16, 0], [12, -27, 0],
  [0, -31, 0], [-12, -27, 0], [-17, -17, 0], [-14, -6, 1], [-9, 1, 1.3],
];
// The ball's end from the crossing on: out to the side, swung back, and hanging behind the loop.
// prettier-ignore
const ASIDE: Vector[] = [[-3, 5, 1], [5, 7, 0], [13, 8, 0], [21, 7, 0], [29, 6, 0], [36, 4, 0], [44, 2, 0]];
// prettier-ignore
const SWUNG: Vector[] = [[-3, 7, 0], [5, 7, -6], [12, 1, -7], [19, -7, -7], [26, -15, -7], [32, -23, -7], [38, -32, -7]];
// prettier-ignore
const BEHIND: Vector[] = [[-4, 5, 0], [0, 2, -4], [1, -7, -3.5], [1, -16, -3], [1, -24, -3], [1, -32, -3], [2, -44, -3]];
const BAR: Vector = [1, -16, -3];

const layingBehind = (share: number) =>
  curve([
    ...LOOP,
    ...SWUNG.map((via, at) =>
      lerp(lerp(ASIDE[at]!, via, share), lerp(via, BEHIND[at]!, share), share),
    ),
  ]);

/** The top of the loop, and where it lies on the hook. */
interface Seat {
  bead: Bead;
  at: number;
  angle: number;
}

function pickUpBar(stage: Stage, yarn: Strand, hook: Hook): Seat {
  const guide = yarn.guides[0]!;
  const [from, bead, to] = [7, 0, -7].map(up => guide.mark(add(BAR, [0, up, 0]))) as [
    Bead,
    Bead,
    Bead,
  ];
  const lit = {from, to, colour: COLOURS.target, amount: 0};
  const behindBar = add(BAR, [0, 0, -3.6]);
  yarn.dyes.push(lit);
  stage.say('Put your hook, or a knitting needle, into the loop and under that strand.');
  stage.play(1.4, tween(lit, 'amount', 1), hook.moveTo(through(behindBar, -12, 36, 0, 40)));
  stage.play(1.4, hook.moveTo(through(behindBar, 11, 36, 0, 40)));

  const seat = {bead, at: 11, angle: 90};
  const onHook = () => add(along(hook.pose, seat.at), around(hook.pose, seat.angle), 3.3);
  const flat = guide.line();
  const lift = (point: Vector) => Math.max(0, 1 - (distance(point, BAR) / 12) ** 1.5);
  yarn.grip(bead).place = onHook;
  guide.line = () => flat.map(point => add(point, subtract(onHook(), BAR), lift(point)));
  stage.say('Lift the strand towards you, through the loop.');
  stage.play(1.2, hook.moveTo(through([1, -16, 5], 11, 4, 0, 40)));
  stage.play(0.8, hook.moveTo(through([1, -16, 8], 21, 0, 0, 30)), tween(seat, 'at', 21));
  return seat;
}

function tighten(stage: Stage, yarn: Strand, hook: Hook, seat: Seat) {
  const whole = yarn.guides[0]!;
  const loop = yarn.guide({from: whole.mark([-8, 1, -1]), to: seat.bead});
  const knot = yarn.guide({from: whole.mark([1.5, -31, 0]), to: whole.mark([-1.5, -31, 0])});
  const knotTo = (at: Vector) => knot.moveTo([at, add(at, [-3, 0, 0])]);
  whole.firmness = 0;
  loop.letSlide(0.5);
  stage.say('Hold both ends and lift the hook. The first loop closes into a knot.');
  stage.play(
    3.4,
    during(0, 0.7, lead(yarn.start, [-34, -33, 2])),
    lead(yarn.end, [14, -48, 3]),
    knotTo([0.5, -23, 8]),
    during(0.1, 1, hook.moveTo(through([-1, -3, 7], 21, 0, 0, 25))),
    during(0.1, 1, tween(seat, 'angle', 0)),
    during(0.3, 1, tween(loop, 'firmness', 0)),
  );
  stage.say('Pull the yarn from the ball to slide the knot up. The loop should still move easily.');
  stage.play(2.2, knotTo([0.5, -9.5, 9.5]), lead(yarn.end, [26, -48, 5]));
}

export const slipKnot: Technique = {
  title: 'Slip knot',
  craft: 'both',
  summary: 'The sliding loop that puts yarn on a hook or a needle.',
  legend: {
    working: 'Yarn from the ball',
    row: 'The tail and its loop',
    target: 'The strand to pick up',
  },
  cameras: camerasOn([-8, -13, 0], 108, {
    front: {azimuth: 0, elevation: 8},
    side: {target: [-3, -15, 0], azimuth: 30, elevation: 42},
    close: {target: [0, -15, 0], azimuth: -16, elevation: 4, span: 62},
  }),
  // The first lessons show it as what the finished knot should look like.
  posterAt: 1,
  perform() {
    const stage = new Stage();
    const [tailEnd, ...bight] = twistedBight(0);
    const yarn = stage.addStrand(tailEnd!, COLOURS.working);
    const guide = yarn.guide(yarn.lay(bight));
    yarn.leadsToBall = true;
    const tail = {from: yarn.start.bead, to: guide.mark([14, -17, 0])};
    yarn.dyes.push({...tail, colour: COLOURS.row, amount: 1});
    const hook = new Hook(through([75, -16, 14], 0, 10, 0, 40));
    stage.props.add(hook);
    new Hand(stage, 'left', () => ({
      shape: PINCH,
      at: yarn.start.place(),
      forward: [0.7, 0.7, -0.15],
      back: [-0.7, 0.7, 0],
    }));
    stage.finishLaying();

    return stage.film(() => {
      stage.chapter('Make a loop');
      stage.say('The loose end is the tail. Let the yarn dip, about 15 cm (6 in) from that end.');
      stage.play(0.3);
      stage.say(
        'Twist the dip into a loop, so the yarn from the ball crosses in front of the tail.',
      );
      stage.play(3.2, guide.follow(twistedBight));
      stage.play(0.6, guide.moveTo(layingBehind(0)));
      stage.say('Let the yarn from the ball hang down behind the loop.');
      stage.play(2.2, guide.follow(layingBehind));
      stage.chapter('Pick up the strand');
      const seat = pickUpBar(stage, yarn, hook);
      stage.chapter('Tighten');
      tighten(stage, yarn, hook, seat);
      stage.expect('yarn over the hook', strandsOver(yarn, hook.pose, 5), 'a+');
      expectSlipKnot(stage, yarn, seat.bead);
    });
  },
};

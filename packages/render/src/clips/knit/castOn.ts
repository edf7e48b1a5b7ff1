import type {Vector} from '../../maths';
import {type Ring, during, lead, through} from '../stage';
import {expectDrawn} from './checks';
import {KNITWISE} from './entries';
import {choose, insert, sag} from './insert';
import {gripLegs} from './grips';
import {YARN_LOW, towards} from './places';
import {type Lesson, drawThrough, dye, moveOn, seat} from './stitches';
import {layOnNeedle} from './swatch';
import {share, take} from './transfers';
import type {Knitting, Step} from './work';
import {wrap} from './wrap';

/** Cast-on stitches sit closer than those of a fabric, in slots. */
const SPACING = 0.8;

// prettier-ignore
const KNOT = {
  tail: [[2, -2.5, -3.5], [0, -1, -3.3]],
  overTailAndUp: [[1, 1.2, -3.5], [-1.5, 1.2, -5.5], [-2, -2.5, -5], [-1.5, -3.3, -2], [0, -1, -1], [0, 2, -1.5]],
  down: [[0, 2, 1.2], [0, -2.5, 1], [5, -4, 0]],
} satisfies Record<string, Vector[]>;

/** A slip knot on the left needle, with its tail held below. */
export function startWithSlipKnot(work: Knitting) {
  const column = work.addColumn(0);
  const inKnot = ([x, y, z]: Vector) => column.place(0, [x, y + 1, z]);
  const tailEnd = () => inKnot([-4, -20, -1]);
  const yarn = work.addStrand(tailEnd(), work.rowColour);
  yarn.start.place = tailEnd;
  const collar = (): Ring => ({
    centre: inKnot([0, 0, 0]),
    up: towards(column.heading + 90),
    side: column.across,
    radius: 2.9,
    sweep: 120,
    legs: 0,
  });
  yarn.layLoop(KNOT.tail.map(inKnot), collar);
  layOnNeedle(yarn, work.left, column, 1, KNOT.overTailAndUp.map(inKnot));
  work.finger = YARN_LOW;
  work.leadToFinger(yarn, KNOT.down.map(inKnot));
  return work;
}

/** The knitted cast-on: knits the newest stitch, and puts the loop back on the left needle. */
export function castOn(work: Knitting, lesson: Lesson & {on?: Step} = {}) {
  work.tell(lesson.insert);
  choose(work);
  const old = work.open[0]!;
  insert(work, KNITWISE);
  work.tell(lesson.wrap);
  const made = wrap(work, 1);
  work.tell(lesson.draw);
  drawThrough(work, KNITWISE, made);
  expectDrawn(work, old, made, KNITWISE);
  made.slot += SPACING;
  const column = work.addColumn(made.slot);
  made.columns = [column];
  work.play(
    0.5,
    seat(work, made),
    work.move(work.right, through([10, 1, 6], 8, 34, -20), 8),
    take(work, work.left),
    sag([old], 0),
    column.hangFrom(made.loop),
    ...gripLegs(made, 3).map(grip => lead(grip, () => column.place(0, [-1.5, -0.5, 1]))),
  );

  work.tell(lesson.on);
  share(work, KNITWISE, 1);
  work.tell(lesson.off);
  work.play(0.7, work.move(work.right, through(KNITWISE.hole, -7, 46, -12), 0));
  const rise = work.move(work.right, through([6, 4, 6], 3, 32, -20), 0);
  work.play(0.5, take(work, work.left), sag([made], 0), during(0.2, 1, rise));
  moveOn(work, dye(work, made));
}

import type {Vector} from '../../maths';
import {COLOURS, glide, handOver, lead, through, tween} from '../stage';
import {expectOn} from './checks';
import {type Entry, KNITWISE, PURLWISE, inserted} from './entries';
import {gripLegs} from './grips';
import {choose, insert, sag} from './insert';
import {Needle, type Stitch, doublePointed} from './needle';
import {YARN_BEHIND, leftReaching} from './places';
import {drawThrough, finish, moveOn, withdrawLeft} from './stitches';
import {share, take} from './transfers';
import type {Knitting, Step} from './work';
import {carry, wrap} from './wrap';

const LENGTH = 26;
const MIDDLE = LENGTH / 2;
const OUT_OF_SIGHT = through([62, 34, 14], MIDDLE, 30, 0);

const PARKED = through([17, -0.5, 1.5], 5.5, 22, -20);

const ON_TO_CABLE: Entry = {
  ...PURLWISE,
  hole: [0.3, 3.6, 2.8],
  yaw: 30,
  pitch: -2,
  ring: {centre: [0.2, 2.2, 1.6], up: [0, 0.95, 0.3], heading: 82, radius: 4.5, legs: 3},
};

/** For the four stitches in their new order: the slot where each is knitted, and where it ends. */
const KNITTED_AT = [-1.2, -1.9, -1.4, -2];
/** The fabric under them is drawn together, towards these slots. */
const DRAWN_TO = [-1.6, -2.1, -0.9, -1.4];
const ENDING_AT = [-0.35, -1.1, -1.9, -2.65];

type CableLesson = Record<'slip' | 'hold' | 'knit' | 'back' | 'finish', Step>;

/** A crossed stitch is pulled sideways, and would close unless its legs were held under it. */
function holdUpright(work: Knitting, stitch: Stitch, side: 1 | -1) {
  const {layer} = stitch.columns[0]!;
  // Behind the work the other pair presses on them too, so they are held twice over, and apart.
  const legs = (side > 0 ? [4] : [2, 4]).flatMap(below => gripLegs(stitch, below));
  const apart = (leg: number): Vector =>
    leg % 2 ? [2.5, -10, 1 + layer] : [-3.5, -10, 2 * layer - 1];
  work.play(0.3, ...legs.map((grip, leg) => lead(grip, side > 0 ? [0.5, -11, 1] : apart(leg))));
  return legs;
}

/** Crosses two stitches over two. `side` is 1 to hold the first pair in front, -1 behind. */
export function cable(work: Knitting, side: 1 | -1, lesson: CableLesson) {
  const {left, right} = work;
  const spare = new Needle(1, OUT_OF_SIGHT, COLOURS.steel, doublePointed(LENGTH));
  work.props.add(spare);
  const [held, others] = [left.stitches.slice(0, 2), left.stitches.slice(2, 4)];
  const order = [...others, ...held];
  const roots = order.map(({columns}) => columns[0]!);
  const lower = (by: number) => roots.map(column => tween(column, 'sag', by));
  const park = () => work.move(right, PARKED, 5.5, [0, 3, 1]);
  const passing =
    side > 0 ? through([2, 2, 9], MIDDLE, 24, -4) : through([-1, 3.5, -7], MIDDLE, -30, 12);
  const lean = (by: number) => held.map(each => handOver(each.loop, spare.holding(each, by)));
  const knit = (each: Stitch) => {
    const legs = holdUpright(work, each, side);
    choose(work);
    insert(work, KNITWISE);
    const made = wrap(work, 1);
    drawThrough(work, KNITWISE, made);
    for (const grip of legs) each.strand.letGo(grip);
    finish(work, KNITWISE, made);
    made.slot = each.columns[0]!.slot;
  };

  work.tell(lesson.slip);
  choose(work, 2);
  work.play(0.8, park(), spare.moveTo(through([22, 8, 14], MIDDLE, 30, -2)));
  insert(work, ON_TO_CABLE, MIDDLE, spare);
  work.play(
    0.6,
    withdrawLeft(work),
    ...roots.flatMap((column, index) => [
      column.hangAt(() => work.course.point(DRAWN_TO[index]!)),
      tween(column, 'layer', index < 2 ? -side : side),
    ]),
    sag(held, 0),
  );
  work.play(
    0.3,
    take(work, spare),
    ...held.flatMap(({loop}) => [glide(loop, 'colour', COLOURS.second), tween(loop, 'glow', 0)]),
  );
  expectOn(work, spare);

  work.tell(lesson.hold);
  order.forEach((each, index) => {
    const column = work.addColumn(ENDING_AT[index]!);
    column.layer = (index < 2 ? -1 : 1) * side;
    each.loop.root = () => roots[index]!.place(0);
    column.hanger = () => each.loop.ring().centre;
    Object.assign(each, {slot: KNITTED_AT[index], columns: [column]});
  });
  work.play(0.5, spare.moveTo(passing), ...lean(40 * side));
  const aside =
    side > 0 ? through([6, -17, 11], MIDDLE, 10, -30) : through([8, -13, -8], MIDDLE, 12, -8);
  work.play(0.7, spare.moveTo(aside, [-2, 0, 3 * side]), ...lean(105 * side), ...lower(5.5));
  moveOn(work);

  work.tell(lesson.knit);
  work.faster(2.5, () => {
    knit(others[0]!);
    work.waiting = held;
    knit(others[1]!);
    work.waiting = [];
  });

  work.tell(lesson.back);
  work.play(0.6, park(), carry(work, [32, 0, -8]), work.move(left, leftReaching(-5), 5));
  work.play(
    0.7,
    spare.moveTo(passing, side > 0 ? [-2, 0, 4] : [-7, 0, -3]),
    ...lean(40 * side),
    ...lower(4.5),
  );
  share(work, ON_TO_CABLE, 2, spare, MIDDLE);
  work.play(0.6, spare.moveTo(inserted(ON_TO_CABLE, -7)));
  work.play(
    0.6,
    spare.moveTo(OUT_OF_SIGHT),
    take(work, left),
    work.move(right, through([13, 4, 4], 6, 26, -20), 6),
    carry(work, YARN_BEHIND),
  );
  work.props.delete(spare);
  moveOn(work);

  work.tell(lesson.finish);
  work.faster(2.5, () => held.forEach(knit));
  work.play(0.8, work.rest(), ...lower(3));
}

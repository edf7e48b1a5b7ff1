import {type Vector, add, clamp, ease, lerp, resample, scale} from '../../../maths';
import {
  COLOURS,
  type Loop,
  during,
  handOver,
  moved,
  piercings,
  strandsOver,
  threading,
  through,
  tween,
  withLegs,
} from '../../stage';
import type {Technique} from '../../technique';
import {expectOn} from '../checks';
import type {Column} from '../column';
import {ON_TIP} from '../entries';
import {lead} from '../grips';
import {DEPTH} from '../insert';
import {type Course, WIDTH, YARN_BEHIND, towards} from '../places';
import {dye, seat} from '../stitches';
import {layFabric, startRow} from '../swatch';
import {Knitting, type Step} from '../work';
import {FRESH_SWEEP, wrap} from '../wrap';
import {KNIT_CAMERAS, knitting} from './shared';

function filmFastenOff() {
  const work = new Knitting();
  const {right, beads} = work;
  work.props.delete(work.left);
  work.progress = -0.3;
  startRow(work, {ahead: 0, behind: 6, boundOff: 5});
  const {yarn} = work;
  const {loop, columns} = right.stitches.pop()!;
  const link = yarn.loops.at(-2)!;
  return work.film(() => {
    work.expect('the last loop', threading(yarn, link, loop), [-1, 1]);
    work.tell([
      'Cut',
      'When one stitch is left, cut the yarn, leaving a tail as long as your hand.',
    ]);
    work.play(1.5, tween(loop, 'glow', 1), columns[0]!.letGo());
    yarn.leadsToBall = false;
    work.sweep(
      0.8,
      lead([yarn.end], () => [-14, -6, -8]),
    );

    work.tell([
      'Pull through',
      'Lift the needle, so that the loop grows until the tail comes out through it.',
    ]);
    const tail = beads.list({from: beads.walk(loop.head.at(-1)!, 1), to: yarn.end.bead});
    const path = resample(tail.map(bead => beads.at(bead)).reverse(), 400);
    work.sweep(2.6, right.moveTo(through([2, 17, 1], loop.at, 20, -10)), time => {
      yarn.end.place = () => path[Math.round(ease(time) * (path.length - 1))]!;
    });
    work.sweep(
      0.5,
      lead([yarn.end], () => [0, 9, -4]),
    );
    const {ring} = loop;
    const lifted = ring();
    loop.ring = () => lifted;
    work.play(0.8, right.moveTo(through([2, 17, 1], -45, 20, -10)));

    work.tell([
      'Tighten',
      'Pull the tail snug. Nothing can unravel now, and the end is ready to weave in.',
    ]);
    const {ring: lying} = link;
    work.sweep(
      1.4,
      during(0, 0.3, tween(loop, 'firmness', 0)),
      tween(loop, 'glow', 0),
      lead([yarn.end], () => [-14, 14, 0]),
      handOver(link, () => ({...lying(), radius: 2.1})),
    );
    work.play(0.4);
    work.expect('the tail', threading(yarn, link, loop), [-1, 0]);
  });
}

/** A finished edge, held level. */
const EDGE: Course = {
  point: slot => scale(towards(slot < 0 ? -24 : 8), slot * WIDTH),
  heading: slot => clamp(16 * slot - 8, -24, 8),
  rise: () => 1,
};
const UNDER_EDGE: Vector = [0, -3, 0];
const ABOVE_EDGE = through([8.3, 4.4, 2.8], 13, 10, -3);
const EDGE_STITCHES = 13;

interface EdgeStitch {
  link: Loop;
  /** The fabric that it comes out of. */
  column: Column;
}

function pickUp(
  work: Knitting,
  {link, column}: EdgeStitch,
  lesson: Partial<Record<'insert' | 'wrap' | 'draw', Step>> = {},
) {
  const {right, beads, yarn} = work;
  const edge = work.strands[0]!;
  const under = (depth: number, yaw: number, clear: number, bulge?: Vector) =>
    work.move(right, through(UNDER_EDGE, depth, yaw, depth > 5 ? -8 : 4), clear, bulge);
  const lying = link.ring;
  work.tell(lesson.insert);
  work.play(0.4, tween(link, 'glow', 1));
  const raised = () => ({...moved(lying(), [0, 3.6, 0]), up: [-1, -0.35, 0.18] as const, legs: 5});
  work.play(1, under(-6, 58, 5.5, [2, 3, 5]), handOver(link, raised));
  work.play(0.6, under(4, 58, 15));
  work.play(0.6, under(DEPTH, 52, DEPTH + 9));
  work.expect('the edge over the needle', strandsOver(edge, right.pose, 11).sort(), [
    `${link.name}+`,
    `${link.name}-`,
  ]);
  work.tell(lesson.wrap);
  const made = wrap(work, 1);

  work.tell(lesson.draw);
  work.play(1, under(ON_TIP, 58, 13), during(0, 0.7, tween(made.loop, 'at', ON_TIP)));
  work.play(0.6, work.move(right, through([2.5, -3, 7.5], ON_TIP, 48, 0), 9));
  work.play(
    0.7,
    work.move(right, through([3, 3.5, 6], 7.5, 14, -8), 14, [1, 0, 2]),
    tween(made.loop, 'at', 7.5),
    handOver(made.loop, right.holding(made, 35, FRESH_SWEEP)),
    handOver(link, lying),
  );
  const drawn = column.hangAt(() => add(made.loop.ring().centre, [4.5, -4.4, -0.8]));
  work.play(
    0.8,
    drawn,
    seat(work, made),
    dye(work, made),
    work.move(right, ABOVE_EDGE, 13, undefined, 1),
    tween(work, 'progress', work.progress + 1),
  );
  work.play(0.5, tween(link, 'glow', 0));
  expectOn(work, right);
  const next = edge.loops[edge.loops.indexOf(link) + 1]!;
  const gap = beads
    .list({from: link.apex, to: beads.walk(next.head[0]!, -6)})
    .map(bead => beads.at(bead));
  const legs = piercings(beads, withLegs(yarn, made.loop, 0.7), gap).map(({sign}) => sign);
  work.expect('the legs under the edge', legs, [-1, 1]);
}

function filmPickUp() {
  const work = new Knitting(EDGE);
  work.props.delete(work.left);
  work.right.pose = ABOVE_EDGE;
  work.progress = 1.5 - EDGE_STITCHES;
  work.rowColour = COLOURS.earlier;
  const {
    yarn: edge,
    exit,
    columns,
  } = layFabric(work, {ahead: 0, behind: EDGE_STITCHES, boundOff: EDGE_STITCHES, rows: 5});
  const beside = (index: number, by: Vector) => () => columns.at(index)!.place(1, by);
  edge.lay(exit);
  edge.end.place = beside(0, [-4, -2, -4]);
  work.rowColour = COLOURS.row;
  const tail = beside(-1, [12, -14, -4]);
  const yarn = work.addStrand(tail(), COLOURS.working);
  yarn.start.place = tail;
  const pinched = beside(-1, [5, -1, -5]);
  const bend = yarn.lay([pinched()]).to;
  yarn.lay([lerp(pinched(), YARN_BEHIND, 0.5)]);
  yarn.grip(bend).place = pinched;
  work.leadToFinger(yarn, []);
  const links = edge.loops
    .slice(1 - EDGE_STITCHES)
    .map((link, index) => ({link, column: columns.at(-2 - index)!}));
  work.play(0.1, columns.at(-1)!.letGo(columns.at(-2)));
  return work.filmOnward(
    () => {
      pickUp(work, links.shift()!, {
        insert: [
          'In',
          'With the front of the work facing you, go under both strands of an edge stitch.',
        ],
        wrap: [
          'Round',
          'Hold the new yarn behind, leaving a tail, and wrap the needle as if to knit.',
        ],
        draw: ['Through', 'Draw the loop through to the front, and keep it on the needle.'],
      });
    },
    4,
    () => {
      work.tell([
        'Again',
        'Work along the edge from {right} to {left}, spacing the stitches evenly.',
      ]);
      work.faster(1.4, () => pickUp(work, links.shift()!));
    },
  );
}

export const FINISHING: Record<string, Technique> = {
  'fasten-off-knit': {
    ...knitting(
      'Fasten off your knitting',
      'The tail goes through the last stitch of the bind-off, and locks it.',
      3,
      'Fasten off.',
    ),
    legend: {
      working: 'The tail',
      row: 'Bound-off edge',
      earlier: 'Earlier rows',
      target: 'Last stitch',
    },
    cameras: {
      front: {...KNIT_CAMERAS.front, target: [5, 1, 3], span: 66},
      side: {...KNIT_CAMERAS.side, target: [4, 3, 0], elevation: 22, span: 60},
      close: {...KNIT_CAMERAS.close, target: [4, 4, 1], elevation: 34, span: 48},
    },
    perform: filmFastenOff,
  },
  'pick-up': {
    ...knitting(
      'Pick up and knit',
      'New stitches are drawn through a finished edge, to add a band or a border.',
      2.5,
      'Pick up one.',
    ),
    legend: {
      working: 'Yarn from the ball',
      row: 'Stitches picked up',
      earlier: 'Finished piece',
      target: 'Where to work',
    },
    perform: filmPickUp,
  },
};

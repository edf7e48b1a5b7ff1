import {type Vector, add, clamp, lerp, scale} from '../../../maths';
import {
  COLOURS,
  type Loop,
  during,
  handOver,
  moved,
  piercings,
  strandsOver,
  through,
  tween,
  withLegs,
} from '../../stage';
import type {Technique} from '../../technique';
import {expectOn} from '../checks';
import type {Column} from '../column';
import {ON_TIP} from '../entries';
import {DEPTH} from '../insert';
import {type Course, WIDTH, YARN_BEHIND, towards} from '../places';
import {type Lesson, dye, seat} from '../stitches';
import {layFabric} from '../swatch';
import {Knitting} from '../work';
import {FRESH_SWEEP, wrap} from '../wrap';
import {knitting} from './shared';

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

function pickUp(work: Knitting, {link, column}: EdgeStitch, lesson: Lesson = {}) {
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

export const PICKING_UP: Record<string, Technique> = {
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

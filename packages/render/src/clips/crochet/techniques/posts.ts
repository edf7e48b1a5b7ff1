import {COLOURS, along, during, glide, through, tween} from '../../stage';
import {type Technique, camerasOn} from '../../technique';
import {fabricOver} from '../insert';
import {singleCrochetMotif, traceMotif} from '../motifs';
import {HEIGHT, WIDTH} from '../places';
import {next, pullUp} from '../pull';
import {finish, stitch, wrapFirst} from '../stitches';
import {startRow} from '../swatch';
import {Crochet, RESTING_ROLL} from '../work';
import {yarnOver} from '../yarnOver';
import {ofHeight} from './inRow';

/** The side of the fabric that the hook goes in from, as the sign of z. */
type Side = 1 | -1;

/** A row of double crochet on another, with the next post in the middle of the picture. */
function beforeAPost() {
  const sample = startRow(new Crochet(HEIGHT.dc), {ahead: 4, below: [singleCrochetMotif()]});
  const motif = traceMotif(sample, () => {
    stitch(sample, 'dc');
    next(sample);
  });
  const work = startRow(new Crochet(HEIGHT.dc), {ahead: 9, below: [motif, singleCrochetMotif()]});
  for (const x of [1, 3, 5]) {
    stitch(work, 'dc', {x});
    next(work);
  }
  next(work, 0, [WIDTH / 2, 0, 0]);
  return work;
}

function roundThePost(work: Crochet, side: Side) {
  const {hook} = work;
  const {loops, dyes} = work.strands[0]!;
  const top = loops.indexOf(work.targets[0]!);
  const post = loops.slice(top + 1, top + 4);
  const glow = {
    from: post[0]!.head[0]!,
    to: loops[top + 4]!.head[0]!,
    colour: COLOURS.target,
    amount: 0,
  };
  glow.from = work.beads.walk(glow.from, -3);
  glow.to = work.beads.walk(glow.to, -12);
  dyes.push(glow);
  work.play(0.3, tween(glow, 'amount', 1));

  work.grasp = 90 * side;
  work.yaw *= side;
  work.hole = work.place([0, -11, 1.5 * side]);
  const poised = through(work.hole, -11, 20 * side, 12, RESTING_ROLL + work.grasp);
  // The yarn goes to the hook's side of the fabric first, passing under the tip.
  if (side > 0) work.play(0.5, glide(work, 'finger', [-34, 8, 14]), tween(work, 'coil', 0));
  else work.play(0.5, glide(work, 'finger', [-28, 14, -24]), hook.moveTo(work.above([10, 26, -3])));
  work.play(
    1.2,
    hook.moveTo(poised, [0, 3, 11 * side]),
    ...work.slide(10),
    during(0, 0.7, tween(work, 'fold', side)),
    during(0.2, 1, tween(work, 'lean', 48 * side)),
  );
  const entered = through(work.hole, 19, 2 * side, 10, poised.roll);
  work.play(0.5, hook.moveTo({...poised, tip: along(poised, -13)}), ...work.slide(19));
  work.play(0.7, hook.moveTo(entered), ...work.slide(34));

  const crossing = fabricOver(work, 14, work.grasp).map(name => name.slice(0, -1));
  const ofStitch = loops.slice(top, top + 5).map(({name}) => name);
  work.expect(
    'yarn of other stitches on the hook',
    crossing.filter(name => !ofStitch.includes(name)),
    [],
  );
  work.expect(
    'yarn left on the far side of the hook',
    fabricOver(work, 4, -work.grasp).filter(name =>
      post.some(loop => loop.name === name.slice(0, -1)),
    ),
    [],
  );
  work.expect('whether the post is on the hook', crossing.length >= 4, true);
}

function postStitch(side: Side, where: string) {
  const work = beforeAPost();
  return work.film(() => {
    work.chapter('Yarn over');
    wrapFirst(work, 'dc');
    work.chapter('Round the post');
    work.say(where);
    roundThePost(work, side);
    work.chapter('Pull up a loop');
    work.say('Yarn over.');
    yarnOver(work);
    work.say('Pull a loop back round the post: three loops on the hook.');
    pullUp(work, [0, 7, 11 * side], 9);
    work.chapter('Pull through');
    finish(work, 'dc', [0, -3, 7 * side]);
    work.say(`The stitch stands out at the ${side > 0 ? 'front' : 'back'}. Its V stays unworked.`);
    work.play(0.3, tween(work.strands[0]!.dyes[0]!, 'amount', 0));
    next(work, 1, [-WIDTH / 2, 0, 0]);
  });
}

export const POST_STITCHES: Record<string, Technique> = {
  fpdc: {
    ...ofHeight(
      'dc',
      'Front post double crochet',
      'Worked round the stem of a stitch, it stands out towards you.',
      4,
    ),
    cameras: camerasOn([1, 7, 0], 76, {
      side: {azimuth: -66, elevation: 30, span: 76},
      close: {target: [0, 3, 4], span: 58, azimuth: -28, elevation: 8},
    }),
    perform: () =>
      postStitch(1, 'Go in from the front, behind the post, and out at the front again.'),
  },
  bpdc: {
    ...ofHeight(
      'dc',
      'Back post double crochet',
      'Worked round the stem from behind, it sinks away from you.',
      4,
    ),
    cameras: camerasOn([1, 7, 0], 76, {
      side: {azimuth: -166, elevation: 26, span: 76},
      close: {span: 56, elevation: 58},
    }),
    perform: () =>
      postStitch(-1, 'Go in from the back, in front of the post, and out at the back again.'),
  },
};

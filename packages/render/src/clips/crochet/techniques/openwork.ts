import {tween} from '../../stage';
import type {Technique} from '../../technique';
import {chain} from '../chain';
import {CHAIN_SPACE, light} from '../insert';
import {singleCrochetMotif, traceMotif} from '../motifs';
import {HEIGHT, WIDTH, top} from '../places';
import {next} from '../pull';
import {type Kind, stitch} from '../stitches';
import {startRow} from '../swatch';
import {Crochet} from '../work';
import {NAMES, QUICK_SECONDS, ofHeight, rowOf} from './inRow';

/** A chain that lies along the top of the row, over the next stitch. */
const chainAcross = (work: Crochet) => chain(work, top(work.height), [-2, work.height + 6.5, 0]);

function meshMotif() {
  const work = startRow(new Crochet(HEIGHT.dc), {below: [singleCrochetMotif()]});
  return traceMotif(work, () => {
    stitch(work, 'dc');
    next(work);
    for (let count = 0; count < 2; count++) {
      chainAcross(work);
      next(work);
    }
  });
}

const inSpace = (kind: Kind, summary: string): Technique => ({
  ...ofHeight(kind, `${NAMES[kind]} in a chain space`, summary, QUICK_SECONDS[kind], 6),
  perform() {
    const below = [meshMotif(), singleCrochetMotif()];
    const work = startRow(new Crochet(HEIGHT[kind]), {ahead: 12, below});
    for (const entry of [undefined, CHAIN_SPACE, CHAIN_SPACE, undefined]) {
      stitch(work, kind, {entry});
      next(work);
    }
    return work.film(() => {
      work.chapter('Find the space');
      work.say('A chain space is the hole under the chains of the row below.');
      light(work, ...work.targets.slice(0, 2));
      stitch(work, kind, {entry: CHAIN_SPACE, where: 'Go into the hole, under the whole chain.'});
      work.say('The stitch wraps round the chain.');
      next(work);
    });
  },
});

export const OPENWORK: Record<string, Technique> = {
  'sc-in-space': inSpace(
    'sc',
    'Work round the chain, not into it, for edgings, meshes and buttonholes.',
  ),
  'dc-in-space': inSpace('dc', 'Work round the chain, not into it, as in every granny square.'),
  skip: {
    ...ofHeight(
      'sc',
      'Skipping a stitch',
      'An unworked stitch makes room for a shell, or an eyelet.',
    ),
    quick: {seconds: 1, caption: 'Skip a stitch'},
    perform() {
      const work = rowOf('sc');
      chainAcross(work);
      const [skipped, following] = work.targets;
      return work.film(() => {
        work.chapter('Skip');
        work.say('A chain has been made to bridge the gap. This is the next stitch.');
        light(work, skipped!);
        work.say('Leave it unworked, and look to the one after it.');
        work.quickly(() =>
          work.play(
            1.2,
            tween(skipped!, 'glow', 0),
            tween(following!, 'glow', 1),
            ...work.moveOn([-WIDTH, 0, 0]),
          ),
        );
        work.targets.shift();
        work.chapter('The stitch after');
        stitch(work, 'sc', {where: 'Work into that one as usual.'}, false);
        work.say('The skipped stitch leaves a small hole.');
        next(work, 1, [0, 0, 0]);
      });
    },
  },
};

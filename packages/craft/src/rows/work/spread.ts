import type {StitchForm} from '../../stitches/stitch';
import {makesOf, PLAIN_CROCHET, usesOf} from '../../stitches/table';
import {ANY_STITCH, type Adjustment} from '../tree';
import type {Bench} from './bench';
import {isWorked} from './plan';
import {settle} from './stitch';
import {enterNext} from './visit';

const KNITTED = {k: ['k2tog', 'kfb'], p: ['p2tog', 'pfb']} as const;

export const changeOf = ({by, to, every}: Adjustment, stitches: number) =>
  every ? Math.floor(stitches / every) : to === undefined ? by : to - stitches;

function shaped(plain: StitchForm, increases: boolean): StitchForm | undefined {
  const {stitch} = plain;
  if (stitch === 'k' || stitch === 'p') return {stitch: KNITTED[stitch][increases ? 1 : 0]};
  if (PLAIN_CROCHET.includes(stitch)) return increases ? {...plain, makes: 2} : {...plain, uses: 2};
  return undefined;
}

/** How many plain stitches come before each shaped one. */
function positionsOf({where, every}: Adjustment, shapings: number, plain: number): number[] {
  return Array.from({length: shapings}, (_, i) => {
    if (where === 'ends') return i < shapings / 2 ? 0 : plain;
    return every ? (i + 1) * (every - 1) : Math.floor(((i + 0.5) * plain) / shapings);
  });
}

/** Works "knit, dec 5 sts evenly" stitch by stitch. False unless the row is that simple. */
export function workSpread(bench: Bench): boolean {
  const {plan, end} = bench;
  const [work] = plan.works;
  const [adjustment, another] = plan.nodes.filter(node => node.kind === 'adjust');
  if (!work || !adjustment?.where || another || plan.order.filter(isWorked).length > 1)
    return false;
  if (bench.open || bench.vague || bench.below.some(slot => slot.space)) return false;

  const {form, together, target} = settle(bench, work);
  const change = changeOf(adjustment, end);
  const shaping = shaped(form, change > 0);
  const fills = target.which === 'each' && (work.extent?.to ?? 'end') === 'end';
  if (!shaping || !fills || together * usesOf(form) * makesOf(form) !== 1) return false;
  const plain = end - bench.cursor - Math.abs(change) * usesOf(shaping);
  if (plain < 0) return false;

  let done = 0;
  for (const [i, position] of [
    ...positionsOf(adjustment, Math.abs(change), plain),
    plain,
  ].entries()) {
    const forms = new Array<StitchForm>(position - done).fill(form);
    for (const next of i < Math.abs(change) ? [...forms, shaping] : forms) {
      enterNext(bench, ANY_STITCH, {width: usesOf(next)});
      bench.make(next, makesOf(next), work.span);
    }
    done = position;
  }
  return true;
}

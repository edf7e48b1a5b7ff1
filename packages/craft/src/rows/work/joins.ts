import {STITCHES} from '../../stitches/table';
import {slotOf} from '../fabric';
import type {Node, Target} from '../tree';
import type {Bench} from './bench';
import {isLandmark, nextLandmark} from './seek';

/** Closes a round. A tall stitch that does so stands in for the chains of a last space. */
export function workJoin(bench: Bench, {span, stitch}: Extract<Node, {kind: 'join'}>): void {
  const again = bench.turnsAfter === false;
  bench.turnsAfter ??= false;
  if (bench.job.knit || again) return;
  const chains = stitch && bench.made.some(slot => slot.space) ? STITCHES[stitch].turningChain : 0;
  for (let i = 0; i < chains; i++) bench.made.push(slotOf('ch', false, false, true));
  bench.record({stitch: stitch ?? 'sl-st', uses: 0, makes: chains}, span, {kind: 'none'}, 'join');
}

/** New yarn is joined at a place, and the row starts from there. */
export function attach(bench: Bench, {which, noun, count = 1}: Target): void {
  if (bench.made.length > 0) return;
  if (isLandmark(noun)) bench.cursor = nextLandmark(bench, noun).at;
  else if (which === 'nth') bench.cursor += count - 1;
  bench.loose ||= which !== 'first';
  if (bench.plan.has.has('join')) bench.offerAgain(0, bench.cursor);
}

import type {Span} from '../../pattern';
import type {StitchId} from '../../stitches/stitch';
import type {Work} from '../tree';
import type {Bench} from './bench';

/** The decreases that "sl 1, k1, psso" and its kin spell out, by the actions before the "psso". */
const SPELT_OUT: Record<string, StitchId> = {
  'slip k': 'skp',
  'slip k2tog': 'sk2p',
  'slip slip k': 'cdd',
};

/** "psso" after two slipped stitches passes both. */
export function passOver(bench: Bench, stated: number, span: Span): void {
  const {made, actions} = bench;
  const count =
    stated === 1 && made.at(-2)?.stitch === 'slip' && made.at(-3)?.stitch === 'slip' ? 2 : stated;
  if (made.length <= count) return void (bench.lost = true);
  made.splice(-count - 1, count);
  if (!actions) return;
  const parts = actions.slice(-count - 1);
  const stitch = SPELT_OUT[parts.map(part => part.stitch).join(' ')];
  if (stitch) {
    const {into, colour, span: from} = parts[0]!;
    const uses = parts.reduce((sum, part) => sum + part.uses, 0);
    actions.splice(-parts.length, parts.length, {
      stitch,
      uses,
      makes: 1,
      counts: 1,
      colour,
      into,
      span: {start: from.start, end: span.end},
    });
    return;
  }
  for (let i = actions.length - 2, left = count; i >= 0 && left > 0; i--) {
    const lifted = Math.min(left, actions[i]!.makes);
    actions[i]!.makes -= lifted;
    left -= lifted;
  }
}

/** Binding off leaves one loop on the needle, which the next number may or may not include. */
export function keepLoop(bench: Bench, work: Work): void {
  if (
    bench.cursor >= bench.end ||
    work === bench.plan.works.at(-1) ||
    !bench.whether('bindOffLoop')
  )
    return;
  bench.enter('stitch', bench.cursor, 1);
  bench.make({stitch: 'k'}, 1, work.span);
}

export function moveMarker(
  bench: Bench,
  kind: 'placeMarker' | 'slipMarker' | 'removeMarker',
): void {
  const here = bench.markersAhead[bench.markersPassed] === bench.cursor;
  if (here) bench.markersPassed++;
  if (kind !== 'removeMarker' && bench.job.knit) bench.markers.push(bench.made.length);
}

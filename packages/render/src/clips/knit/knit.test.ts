import {describe, expect, it} from 'vitest';
import {liftOver, passBetween} from './carrying';
import {castOn, startWithSlipKnot} from './castOn';
import {expectInFront, expectMounts, expectTwist} from './checks';
import {BACK_LOOP, KNITWISE, PURLWISE} from './entries';
import {choose, insert} from './insert';
import {stitch} from './stitches';
import {REVERSE_STOCKINETTE, startRow} from './swatch';
import {slip} from './transfers';
import {Knitting} from './work';

function faultsOf(script, swatch = {}) {
  const work = startRow(new Knitting(), {ahead: 3, behind: 1, rows: 2, ...swatch});
  return work.film(() => script(work)).faults.join('\n');
}

describe('a right movement has no faults', {timeout: 30_000}, () => {
  it('in casting on', () => {
    const work = startWithSlipKnot(new Knitting());
    expect(work.film(() => work.expectGain(1, () => castOn(work))).faults).toEqual([]);
  });

  it('in a purl stitch', () => {
    expect(faultsOf(work => stitch(work, PURLWISE), {face: REVERSE_STOCKINETTE})).toBe('');
  });
});

describe('a wrong movement is caught', {timeout: 30_000}, () => {
  it.each([
    ['the back leg for a plain knit', {...BACK_LOOP, turns: true}],
    ['the row below', {...KNITWISE, hole: [0, -11, 0]}],
  ])('going into %s', (_, entry) => {
    const faults = faultsOf(work => {
      choose(work);
      insert(work, entry);
    });
    expect(faults).toMatch(/yarn over the right needle/);
  });

  it('a knitwise slip where a purlwise one was meant', () => {
    const faults = faultsOf(work => {
      const {way} = work.left.stitches[0];
      slip(work, KNITWISE);
      work.right.stitches[0].way = way;
      expectMounts(work);
    });
    expect(faults).toMatch(/^[^\n]*yarn over the right needle[^\n]*$/);
  });

  it('yarn taken over the needle instead of between the tips', () => {
    const faults = faultsOf(work => {
      passBetween(work, -1);
      liftOver(work);
      work.right.stitches.shift();
      expectMounts(work);
    });
    expect(faults).toMatch(/^[^\n]*yarn over the right needle[^\n]*$/);
  });

  it('a plain stitch where a twisted one was meant', () => {
    const faults = faultsOf(work => {
      const [{loop, way}] = work.left.stitches;
      stitch(work, KNITWISE);
      expectTwist(work, loop, way, true);
    });
    expect(faults).toMatch(/^[^\n]*is twisted[^\n]*$/);
  });

  it('a decrease that leans the other way', () => {
    const faults = faultsOf(work => {
      const [first, second] = work.left.stitches;
      stitch(work, KNITWISE, {}, 2);
      expectInFront(work, first.loop, second.loop);
    });
    expect(faults).toMatch(/^[^\n]*the stitch in front[^\n]*$/);
  });
});

import {describe, expect, it} from 'vitest';
import {times} from '../../maths';
import {
  clothOf,
  edgeAt,
  heightOf,
  mean,
  numbered,
  pointsOf,
  reachAt,
  repeated,
  widthOf,
} from '../test/cloths';

const rounds = (start, lines) => clothOf('crochet', numbered('Rnd', start, lines));
const rows = (count, lines) =>
  clothOf(
    'crochet',
    numbered('Row', `Ch ${count + 1}.`, ['sc in 2nd ch from hook and in each ch', ...lines]),
  );

describe('crocheted fabric', () => {
  it('makes a granny square square, with its sides level', () => {
    const corner = '(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1';
    const square = rounds('Ch 4, join with sl st to form a ring.', [
      'ch 3 (counts as dc), 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join',
      `[${corner}] 4 times, join`,
      `[${corner}, 3 dc in next ch-1 sp, ch 1] 4 times, join`,
    ]);
    expect(widthOf(square) / heightOf(square)).toBeCloseTo(1, 1);
    for (const side of [0, 90, 180, 270])
      expect(reachAt(square, side + 45) / reachAt(square, side)).toBeGreaterThan(1.2);
  });

  it('makes a ripple zigzag', () => {
    const ripple = rows(
      33,
      repeated(8, 'ch 1, *skip 1, 4 sc, 3 sc in next st, 4 sc, skip 1; rep from * across'),
    );
    for (const dip of [1 / 3, 2 / 3])
      expect(edgeAt(ripple, 0.5) - edgeAt(ripple, dip)).toBeGreaterThan(2);
  });

  it('stands a star on two of its five points', () => {
    const point =
      'ch 6, sl st in 2nd ch from hook, sc in next ch, hdc in next ch, dc in next ch, tr in next ch';
    const star = rounds('', [
      '15 dc in a magic ring, join',
      `[${point}, skip 2 sts, sl st in next st] 5 times`,
    ]);
    for (const angle of times(5, index => 90 + 72 * index))
      expect(reachAt(star, angle) / reachAt(star, angle + 36)).toBeGreaterThan(1.7);
  });

  it('works an oval round both sides of its chain', () => {
    const oval = rounds('Ch 8.', [
      'Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch; along the other side, sc in next 5 ch, 2 sc in last ch',
    ]);
    expect(widthOf(oval) / heightOf(oval)).toBeGreaterThan(2.5);
    expect(oval.bounds.top).toBeCloseTo(-oval.bounds.bottom, 0);
  });

  it('makes each stitch taller than the last', () => {
    const heights = ['sc', 'hdc', 'dc', 'tr'].map(stitch =>
      heightOf(rows(8, repeated(3, `${stitch} in each st`))),
    );
    heights.slice(1).forEach((height, index) => expect(height - heights[index]).toBeGreaterThan(1));
  });

  it('raises a back post stitch of a wrong-side row towards the right side', () => {
    const rib = rows(8, ['*with A fpdc in next st, with B bpdc in next st; rep from * across']);
    const depthOf = colour => mean(pointsOf(rib, colour).map(({z}) => z));
    expect(depthOf('B') - depthOf('A')).toBeGreaterThan(0.8);
  });

  it('lays a bare chain along a line', () => {
    const chain = clothOf('crochet', 'Ch 20.');
    expect(widthOf(chain)).toBeCloseTo(20, 0);
    expect(heightOf(chain)).toBeLessThan(1);
  });
});

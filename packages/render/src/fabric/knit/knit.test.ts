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

const knitted = (count, lines) => clothOf('knit', numbered('Row', `Cast on ${count}.`, lines));

describe('knitted fabric', () => {
  const stockinette = knitted(20, repeated(10, 'knit', 'purl'));

  it('draws in as rib and is squat as garter', () => {
    const rib = knitted(20, repeated(20, '*k1, p1; rep from * to end'));
    expect(widthOf(rib)).toBeLessThan(0.75 * widthOf(stockinette));
    expect(heightOf(knitted(20, repeated(20, 'knit')))).toBeLessThan(0.75 * heightOf(stockinette));
  });

  it('peaks over yarn overs and dips over decreases', () => {
    const lace = knitted(
      21,
      repeated(8, 'k1, *yo, k3, cdd, k3, yo, k1; rep from * to end', 'purl'),
    );
    for (const dip of [0.27, 0.73])
      expect(edgeAt(lace, 0.5) - edgeAt(lace, dip)).toBeGreaterThan(0.7);
  });

  it('bends a mitred square to a right angle', () => {
    const square = knitted(
      31,
      times(14, row => [`k${14 - row}, cdd, k${14 - row}`, 'knit']).flat(),
    );
    expect(widthOf(square) / (16 * Math.SQRT2)).toBeCloseTo(1, 0.7);
    expect(heightOf(square) / widthOf(square)).toBeGreaterThan(0.8);
  });

  it.each([
    ['LC', -1],
    ['RC', 1],
  ])('carries the front of a 2/2 %s its own way', (cross, way) => {
    const cable = knitted(4, ['knit', 'purl', `2/2 ${cross}`, 'purl', 'knit']);
    const front = pointsOf(cable).filter(({z}) => z > 0.5);
    const [x, y] = [mean(front.map(point => point.x)), mean(front.map(point => point.y))];
    expect(way * mean(front.map(point => (point.x - x) * (point.y - y)))).toBeGreaterThan(0.1);
  });

  it('opens a large shawl into a triangle', () => {
    const rows = times(50, row => [
      `k2, yo, k${2 * row + 1}, yo, k1, yo, k${2 * row + 1}, yo, k2`,
      'knit',
    ]);
    const shawl = knitted(7, rows.flat());
    // The spine of 100 garter rows is the diagonal of a square of 50.
    expect(shawl.bounds.top / (50 * Math.SQRT2)).toBeCloseTo(1, 0.7);
    expect(widthOf(shawl) / (100 * Math.SQRT2)).toBeCloseTo(1, 0.7);
  });

  it('keeps a strip straight beside a garter band', () => {
    expect(widthOf(knitted(20, repeated(40, 'knit', 'p14, k6')))).toBeLessThan(21);
  });

  it('leaves a neck open between two shoulders', () => {
    const front = knitted(24, [
      ...repeated(4, 'knit', 'purl'),
      'k8, bind off 8 sts, k to end',
      ...repeated(4, 'purl', 'knit'),
    ]);
    expect(edgeAt(front, 0.15) - edgeAt(front, 0.5)).toBeGreaterThan(5);
  });

  it('starts from the left where row 1 is on the wrong side', () => {
    const cloth = clothOf('knit', 'Cast on 8.\nRow 1 (WS): with B p2, with A p6\nRow 2: knit');
    expect(mean(pointsOf(cloth, 'B').map(({x}) => x))).toBeLessThan(-2);
  });

  it('lays a circle out from its centre', () => {
    const rounds = times(5, round => [`*k${round + 1}, m1; rep from * to end`, 'knit']).flat();
    const circle = clothOf('knit', numbered('Rnd', 'Cast on 8 and join.', rounds));
    for (const angle of [20, 130, 250])
      expect(reachAt(circle, angle) / reachAt(circle, 0)).toBeCloseTo(1, 0.7);
  });
});

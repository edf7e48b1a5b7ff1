import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  areaBetween,
  beginStroke,
  clearArea,
  continueStroke,
  copyArea,
  deleteBand,
  duplicateBand,
  firstRevision,
  flipArea,
  insertBand,
  mirrorArea,
  nearestSquare,
  packChart,
  PALETTES,
  pasteInto,
  plainChart,
  withRedo,
  refusalOf,
  resizeChart,
  revised,
  withUndo,
  unpackChart,
  wholeOf,
  widthOf,
  withRepeat,
} from '.';
import {stitchByCode} from './palette';
import {COLOURS, drawn} from './test/charts';

const plain = (width, height) =>
  plainChart({craft: 'knit', worked: 'flat', yarns: COLOURS, width, height});
const stroked = (chart, shape, brush, from, to = from) =>
  continueStroke(beginStroke(chart, shape, brush, from), to).chart;
const brushOf = code => ({stitch: stitchByCode.get(code)});
const refused = chart => refusalOf(widthOf(chart), chart.rows.length, chart.brackets);

const EDITS = [
  ...['freehand', 'line', 'rectangle', 'fill'].map(
    shape =>
      (chart, {brush, from, to}) =>
        stroked(chart, shape, brush, from, to),
  ),
  ...[mirrorArea, flipArea, clearArea].map(
    edit =>
      (chart, {area}) =>
        edit(chart, area),
  ),
  ...[duplicateBand, deleteBand].map(
    edit =>
      (chart, {band}) =>
        edit(chart, band),
  ),
  (chart, {area, to}) => pasteInto(chart, copyArea(chart, area), areaBetween(to, to)),
  (chart, {band}) => insertBand(chart, band.axis, band.from),
  (chart, {band}) => withRepeat(chart, band, 2),
  (chart, {to}) => resizeChart(chart, to.x + 4, to.y + 4),
];

const square = fc.record({x: fc.nat(11), y: fc.nat(11)});
const edits = fc.record({
  edit: fc.constantFrom(...EDITS),
  ends: fc.tuple(square, square),
  axis: fc.constantFrom('rows', 'columns'),
  brush: fc.constantFrom(null, {yarn: 1}, {yarn: 2}, ...PALETTES.knit.map(stitch => ({stitch}))),
});

function apply(chart, {edit, ends, axis, brush}) {
  const [from, to] = ends.map(end => nearestSquare(chart, end));
  const area = areaBetween(from, to);
  const band =
    axis === 'rows'
      ? {axis, from: area.bottom, to: area.top}
      : {axis, from: area.left, to: area.right};
  const next = edit(chart, {brush, from, to, area, band});
  return refused(next) ? chart : next;
}

const often = (times, step, start) => Array.from({length: times}).reduce(step, start);

describe('any edits', () => {
  const fifty = fc.array(edits, {minLength: 50, maxLength: 50});

  it('undo to the start and redo to the end', () => {
    fc.assert(
      fc.property(fifty, list => {
        const end = list.reduce(
          (now, edit) => revised(now, apply(now.chart, edit)),
          firstRevision(plain(12, 12)),
        );
        const start = often(50, withUndo, end);
        expect(start.chart).toEqual(plain(12, 12));
        expect(often(50, withRedo, start).chart).toEqual(list.reduce(apply, plain(12, 12)));
      }),
    );
  });

  it('leave whole cables and even rows, which save and load the same', () => {
    fc.assert(
      fc.property(fifty, list => {
        const chart = list.reduce(apply, plain(12, 12));
        expect(unpackChart(packChart(chart))).toEqual(chart);
      }),
    );
  });
});

describe('an edit', () => {
  it('clears redo, and pushes out the step from 50 edits ago', () => {
    const grow = now => revised(now, insertBand(now.chart, 'rows', 0));
    const end = often(60, grow, firstRevision(plain(1, 1)));
    expect(often(60, withUndo, end).chart.rows).toHaveLength(11);
    expect(grow(withUndo(end)).future).toEqual([]);
  });

  it('mirrors leaning stitches', () => {
    const chart = drawn(['k2tog yo m1l 2/1lpc:B . k3tog']);
    expect(mirrorArea(chart, wholeOf(chart))).toEqual(drawn(['sssk . 2/1rpc:B m1r yo ssk']));
  });

  it('colours a cable whole, and undoes its cross when part is drawn over', () => {
    const chart = drawn(['2/2rc p:B']);
    expect(stroked(chart, 'freehand', {yarn: 1}, {x: 2, y: 0})).toEqual(drawn(['2/2rc:B p:B']));
    expect(stroked(chart, 'freehand', brushOf('p'), {x: 2, y: 0})).toEqual(drawn(['k k p k p:B']));
  });

  it('fills up to a border', () => {
    const chart = drawn(['k p k', 'k k p']);
    expect(stroked(chart, 'fill', brushOf('yo'), {x: 0, y: 0})).toEqual(
      drawn(['yo p k', 'yo yo p']),
    );
  });

  it('takes brackets along with their rows', () => {
    const rows = (from, to) => ({axis: 'rows', from, to});
    const chart = withRepeat(plain(2, 8), rows(2, 4), 3);
    expect(insertBand(chart, 'rows', 2).brackets).toMatchObject([rows(3, 5)]);
    expect(insertBand(chart, 'rows', 3).brackets).toMatchObject([rows(2, 5)]);
    expect(insertBand(chart, 'rows', 5).brackets).toMatchObject([rows(2, 4)]);
    expect(deleteBand(chart, rows(1, 2)).brackets).toMatchObject([rows(1, 2)]);
    expect(deleteBand(chart, rows(2, 5)).brackets).toEqual([]);
    expect(refused(withRepeat(chart, rows(3, 4), 2))).toBeNull();
    expect(refused(withRepeat(chart, rows(4, 5), 2))).toBe('overlap');
    expect(refused(withRepeat(chart, rows(0, 7), 100))).toBe('tooManyRepeats');
  });

  it('saves a full-size rib in a few kilobytes', () => {
    const rib = pasteInto(plain(200, 200), drawn(['k k p:B p:B']), wholeOf(plain(200, 200)));
    expect(packChart(rib).cells[0]).toEqual(['k k p:B p:B*50']);
    expect(JSON.stringify(packChart(rib)).length).toBeLessThan(5_000);
  });
});

import fc from 'fast-check';
import {composeSteps} from '../../document';
import {cellOf, NO_STITCH} from '../cells';
import {PALETTES, stitchByCode} from '../palette';

export const COLOURS = ['#ffffff', '#aa0000', '#0000aa'];

/** A chart from its picture: the top row first, "." for no stitch and "k:B" for yarn B. */
export function drawn(picture, fields = {}) {
  const cells = picture.map(row => row.split(/ +/).map(cell => cell.split(':')));
  const yarnOf = (letter = 'A') => letter.charCodeAt(0) - 65;
  const cellFor = ([code, letter]) =>
    code === '.' ? NO_STITCH : cellOf(stitchByCode.get(code), yarnOf(letter));
  return {
    craft: stitchByCode.get(cells.flat().find(([code]) => code !== '.')[0]).craft,
    worked: 'flat',
    firstSide: 'right',
    brackets: [],
    yarns: COLOURS.slice(0, 1 + Math.max(...cells.flat().map(([, letter]) => yarnOf(letter)))),
    rows: cells.map(row => row.map(cellFor).join('')).reverse(),
    ...fields,
  };
}

export function patternFrom(craft, lines, terms = 'us') {
  const wording = {craft, terms, sizes: [], abbreviations: [], notes: ''};
  return {...wording, steps: composeSteps([{lines}], wording)};
}

/** A row that takes exactly `available` stitches: a motif over and over, then plain ones. */
function rowOn(available, motif, plain) {
  const edged = motif[0][0].uses === 0 || ['ch', 'skip'].includes(motif[0][0].code);
  const cells = edged ? [cellOf(plain, 0)] : [];
  let [left, made] = [available - 1 - cells.length, 1 + cells.length];
  for (let at = 0; at < 30; at++) {
    const [stitch, yarn] = motif[at % motif.length];
    if (stitch.uses > left || made + left > 40) break;
    cells.push(cellOf(stitch, yarn));
    left -= stitch.uses;
    made += stitch.makes;
  }
  return {cells: cells.join('') + cellOf(plain, 0).repeat(left + 1), makes: made + left};
}

/** Charts of any stitches in which every row fits the one below. */
export const soundCharts = fc
  .record({craft: fc.constantFrom('knit', 'crochet'), yarns: fc.integer({min: 1, max: 3})})
  .chain(({craft, yarns}) => {
    const inked = fc.tuple(fc.constantFrom(...PALETTES[craft]), fc.nat(yarns - 1));
    const run = fc.tuple(inked, fc.constantFrom(1, 1, 2, 3)).map(([one, n]) => Array(n).fill(one));
    const motif = fc.array(run, {minLength: 1, maxLength: 5}).map(runs => runs.flat());
    return fc.record({
      craft: fc.constant(craft),
      worked: fc.constantFrom('flat', 'round'),
      spiral: fc.boolean(),
      stitches: fc.integer({min: 2, max: 24}),
      motifs: fc.array(motif, {minLength: 1, maxLength: 4}),
      height: fc.integer({min: 1, max: 9}),
    });
  })
  .map(({craft, worked, spiral, stitches, motifs, height}) => {
    let available = stitches;
    const rows = Array.from({length: height}, (_, y) => {
      const row = rowOn(available, motifs[y % motifs.length], PALETTES[craft][0]);
      available = row.makes;
      return row.cells;
    });
    const width = Math.max(...rows.map(row => row.length));
    const padded = rows.map(row =>
      (NO_STITCH.repeat((width - row.length) >> 1) + row).padEnd(width, NO_STITCH),
    );
    const chart = {craft, worked, firstSide: 'right', brackets: [], yarns: COLOURS, rows: padded};
    return spiral && craft === 'crochet' && worked === 'round' ? {...chart, spiral} : chart;
  });

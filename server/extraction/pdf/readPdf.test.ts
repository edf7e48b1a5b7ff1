import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {BALL_PATTERN, drawPdf, makePdf} from '../../../test/support/pdf';
import {linesIn, saved} from '../test/scratch';
import {spellLigatures} from './ligatures';
import {readPdf} from './readPdf';

const read = async pdf => readPdf(saved(await pdf), () => {});
const linesOf = async pdf => linesIn((await read(pdf)).text);
const put = (page, text, x, y, options = {}) =>
  page.text(text, x, y, {lineBreak: false, ...options});
/** Each item is `[text, x, y]`, stored in the order given. */
const placed = items => drawPdf(page => items.forEach(item => put(page, ...item)));
const rows = (from, count) =>
  Array.from({length: count}, (_, i) => `Row ${from + i}: k2, purl to end.`);
const column = (lines, x, top) => lines.map((line, i) => [line, x, top + 14 * i]);

describe('reading order', () => {
  it('reads a plain page with its title and headings', async () => {
    expect(await linesOf(makePdf([BALL_PATTERN]))).toEqual(BALL_PATTERN);
  });

  it('reads columns from left to right, in whatever order their boxes are stored', async () => {
    const boxes = Array.from({length: 6}, (_, box) =>
      column(rows(1 + 4 * box, 4), 40 + 180 * Math.floor(box / 2), 200 + 56 * (box % 2)),
    );
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(boxes, {minLength: 6}), async stored => {
        expect(await linesOf(placed(stored.flat()))).toEqual(rows(1, 24));
      }),
      {numRuns: 25},
    );
  });

  it('parts columns that are stored straight across', async () => {
    const items = [...column(rows(1, 5), 40, 200), ...column(rows(6, 5), 300, 200)];
    expect(await linesOf(placed(items.sort((a, b) => a[2] - b[2])))).toEqual(rows(1, 10));
  });

  it('finishes one section of columns before the next', async () => {
    const pdf = placed([
      ...column(rows(1, 4), 40, 200),
      ...column(rows(5, 4), 300, 200),
      ...column(rows(9, 4), 40, 320),
      ...column(rows(13, 4), 300, 320),
    ]);
    expect(await linesOf(pdf)).toEqual(rows(1, 16));
  });

  it('keeps a short heading under the columns with the text below it', async () => {
    const wide =
      'Sew the two halves together along their long edges, and then weave in all the ends.';
    const pdf = placed([
      ['Making up', 40, 290],
      [wide, 40, 304],
      ...column(rows(5, 4), 300, 200),
      ...column(rows(1, 4), 40, 200),
    ]);
    expect(await linesOf(pdf)).toEqual([...rows(1, 8), 'Making up', wide]);
  });

  const table = [
    ['Rnd 1', 40, 200],
    ['6 sc in a magic ring', 120, 200],
    ['(6)', 400, 200],
    ['Rnd 2', 40, 220],
    ['working in back loops only,', 120, 220],
    ['inc in each st', 120, 233],
    ['(12)', 400, 220],
    ['Rnd 3', 40, 253],
    ['sc in each st', 120, 253],
    ['(12)', 400, 253],
  ];

  it.each([
    ['row', table],
    ['column', table.toSorted((a, b) => a[1] - b[1])],
  ])('reads across a table that is stored by %s', async (_, items) => {
    expect(await linesOf(placed(items))).toEqual([
      'Rnd 1\t6 sc in a magic ring\t(6)',
      'Rnd 2\tworking in back loops only, inc in each st\t(12)',
      'Rnd 3\tsc in each st\t(12)',
    ]);
  });

  it('leaves out a chart that is typed as symbols', async () => {
    const chart = Array.from({length: 60}, (_, i) => [
      'ox/'[i % 3],
      40 + 18 * (i % 20),
      260 + 18 * Math.floor(i / 20),
    ]);
    expect(await linesOf(placed([...column(rows(1, 3), 40, 200), ...chart]))).toEqual(rows(1, 3));
  });

  it('lets a row run on over a page break and its footer', async () => {
    const pages = [['Cast on 20 sts.', 'Row 1: k2, purl to the'], ['last 2 sts, k2.']];
    const {text} = await read(makePdf(pages, {footer: 'woollen.example'}));
    expect(text).toBe(pages.flat().join('\n'));
  });
});

describe('margins', () => {
  it('keeps a running copyright line once, and no page number', async () => {
    const pdf = makePdf([rows(1, 3), rows(4, 3), rows(7, 3)], {footer: '© 2026 Loopling'});
    expect(await linesOf(pdf)).toEqual([...rows(1, 9), '© 2026 Loopling']);
  });

  it('keeps an instruction that happens to open every page', async () => {
    const page = ['Cast on 30 sts.', '', '', ...rows(1, 2)];
    expect(await linesOf(makePdf([page, page]))).toEqual([...page, ...page].filter(Boolean));
  });

  it('takes the title from the running text when the page has none', async () => {
    const lines = await linesOf(makePdf([rows(1, 3), rows(4, 3)], {footer: 'Harbour Cowl | Knit'}));
    expect(lines[0]).toBe('# Harbour Cowl');
  });
});

describe('glyphs', () => {
  it('leaves out text that nobody sees, and reads doubled text once', async () => {
    const pdf = drawPdf(page => {
      put(page, 'Off the page', 700, 200);
      put(page, 'Painted over', 40, 220).rect(30, 210, 200, 30).fill('white');
      put(page, 'White on white', 40, 260).fillColor('black');
      put(page.save().rect(0, 0, 10, 10).clip(), 'Cropped away', 40, 280).restore();
      put(page.save().rotate(40, {origin: [300, 400]}), 'Watermark', 300, 400).restore();
      put(page.rect(30, 300, 200, 30).fill('black').fillColor('white'), 'White on black', 40, 310);
      page.fillColor('black');
      for (const shift of [0, 0.6]) {
        for (const [line, x, y] of column(rows(1, 8), 40, 350))
          put(page, line, x + shift, y + shift);
      }
    });
    expect(await linesOf(pdf)).toEqual(['White on black', ...rows(1, 8)]);
  });

  it('rebuilds spaces from gaps, and keeps a raised ordinal with its number', async () => {
    const pdf = drawPdf(page => {
      put(page, '9', 40, 200);
      put(page.fontSize(7), 'th', 46.2, 199).fontSize(11);
      let x = 55;
      for (const word of ['row:', '1', 'hdc', 'in', 'each', 'st']) {
        put(page, word, x, 200);
        x += page.widthOfString(word) + 2;
      }
    });
    expect(await linesOf(pdf)).toEqual(['9th row: 1 hdc in each st']);
  });

  it('closes up a letter-spaced title', async () => {
    const pdf = drawPdf(page => put(page, 'POCKET BALL', 40, 200, {characterSpacing: 4}));
    expect(await linesOf(pdf)).toEqual(['POCKET BALL']);
  });

  it('joins a hyphenated word but not a compound', async () => {
    const lines = [
      'Hold the left side in your hand and con-',
      'tinue with the left-',
      'hand needle.',
    ];
    expect((await linesOf(makePdf([lines]))).join(' ')).toBe(
      'Hold the left side in your hand and continue with the left-hand needle.',
    );
  });

  it('reads a page that is set sideways', async () => {
    const pdf = drawPdf(page => {
      page.rotate(90, {origin: [300, 400]});
      for (const item of column(rows(1, 3), 200, 300)) put(page, ...item);
    });
    expect(await linesOf(pdf)).toEqual(rows(1, 3));
  });

  it('spells out ligatures, named or not', () => {
    expect(spellLigatures('Bind o\ufffd the \ufffdrst sƟtch, then stuﬀ')).toBe(
      'Bind off the first stitch, then stuff',
    );
  });
});

it("passes the file's title and author on as hints", async () => {
  const pdf = drawPdf(page => put(page, 'Knit.', 40, 200), {
    info: {Title: 'Café Cowl', Author: 'Loopling'},
  });
  expect((await read(pdf)).hints).toEqual({title: 'Café Cowl', author: 'Loopling'});
});

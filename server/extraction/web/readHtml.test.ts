import {expect, it} from 'vitest';
import {linesIn} from '../test/scratch';
import {readHtml} from './readHtml';

const linesOf = html => linesIn(readHtml(html).text);
const ROWS = ['Rnd 1: 6 sc in a ring (6)', 'Rnd 2: *inc* around (12)'];
const each = tag => ROWS.map(row => `<${tag}>${row}</${tag}>`).join('');

it.each([
  ['paragraphs', each('p')],
  ['line breaks', `<p>${ROWS.join('<br>')}</p>`],
  ['a list', `<ul>${each('li')}</ul>`],
  ['preformatted text', `<pre>${ROWS.join('\n')}</pre>`],
  ['headings', each('h4')],
  ['a closed tab', `<div hidden>${each('div')}</div>`],
  ['an aside', `<aside>${each('p')}</aside>`],
  ['a layout table', `<table><tr><td><ul>${each('li')}</ul></td></tr></table>`],
  ['links and spans', each('p').replace('sc', '<a href="/sc"><span>s</span>c</a>')],
  ['a corrected row', each('p').replace('(12)', '<del>(11)</del>(12)')],
])('reads rows in %s', (_, html) => {
  expect(linesOf(html)).toEqual(ROWS);
  expect(
    linesOf(`<!doctype html><html><head><title>Ball</title></head><body>${html}</body></html>`),
  ).toEqual(ROWS);
});

it('keeps a numbered pattern that a theme has put beside the page', () => {
  const list = '<ol><li>6 sc in a ring</li></ol>';
  expect(linesOf(`<div class="sidebar">${list}</div>`)).toEqual(['1. 6 sc in a ring']);
});

it('parts the cells of a row that only its style sets apart', () => {
  const cells = ['Rnd 1', '6 sc in a ring', '6'];
  const spans = cells.map(cell => `<span class="cell">${cell}</span>`).join('');
  expect(linesOf(`<div>${spans}</div>`)).toEqual([cells.join('\t')]);
});

it("writes out a list's numbers", () => {
  expect(linesOf('<ol start="9"><li>Knit.</li><li>Purl.</li></ol>')).toEqual([
    '9. Knit.',
    '10. Purl.',
  ]);
});

it("keeps a table's cells apart on one line", () => {
  const html = '<table><tr><td><p>Rnd 1</p></td><td>6 sc<br>in a ring</td><td>6</td></tr></table>';
  expect(linesOf(html)).toEqual(['Rnd 1\t6 sc in a ring\t6']);
});

it('finds the post in a blog page, with its credits and lead image', () => {
  const page = readHtml(`<html><head><title>Pocket Ball | Wool Diary</title>
    <meta name="author" content="Loopling"><meta property="og:image" content="/ball.jpg"></head>
    <body class="share-enabled"><nav><ol><li>Home</li></ol></nav>
    <header class="site-header"><h1>Wool Diary</h1></header>
    <h2>Pocket Ball</h2><p><strong>Body</strong></p><p>${ROWS[0]}</p>
    <div class="advertisement">Buy 2 hooks</div><script>track('Rnd 9')</script><p>${ROWS[1]}</p>
    <div id="comments"><p>Rnd 2: I get 13, help!</p></div>
    <footer><a>Privacy</a><p>© 2026 Wool Diary</p></footer></body></html>`);
  expect(linesIn(page.text)).toEqual(['# Pocket Ball', '## Body', ...ROWS, '© 2026 Wool Diary']);
  expect(page).toMatchObject({hints: {author: 'Loopling'}, leadImage: '/ball.jpg'});
});

it('reads on through hundreds of tags that were never closed', () => {
  const lines = linesOf('<div><font>Knit one row.'.repeat(200));
  expect(lines).toEqual(Array(200).fill('Knit one row.'));
});

it('refuses tags nested thousands deep', () => {
  expect(() => readHtml('<div>Knit.'.repeat(8000))).toThrow('page_too_large');
});

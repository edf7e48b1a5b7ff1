import {compile} from 'html-to-text';
import {parseHTML} from 'linkedom';
import {ConversionError} from '../errors';
import type {ExtractedText} from '../types';
import {hasWord, isLabelAlone, startsRow} from '../wording';
import {aboutPage, firstPhotoOf, titleHeadingOf} from './about';
import {removeClutter, wordsOf} from './clutter';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LONGEST_HEADING = 100;
const LONGEST_BOLD_HEADING = 50;

const blocks = (selectors: string[], breaks: number) =>
  selectors.map(selector => ({
    selector,
    format: 'block',
    options: {leadingLineBreaks: breaks, trailingLineBreaks: breaks},
  }));

// The defaults would bullet list items with a star, which in a pattern opens a repeat.
const toText = compile({
  wordwrap: false,
  baseElements: {selectors: []},
  selectors: [
    {selector: 'a', format: 'inline'},
    {selector: 'img', format: 'skip'},
    ...blocks([...HEADINGS, 'ul', 'dl', 'table', 'blockquote', 'figure', 'details', 'hr'], 2),
    ...blocks(
      ['li', 'dt', 'dd', 'tr', 'td', 'th', 'caption', 'summary', 'figcaption', 'center'],
      1,
    ),
    {
      selector: '.loopling-cells',
      format: 'pre',
      options: {leadingLineBreaks: 1, trailingLineBreaks: 1},
    },
  ],
});

/** Puts a row's cells on one line, unless the table only lays out the page. */
function joinCells(row: Element) {
  const cells = [...row.children];
  const holdsLines = (cell: Element) =>
    cell.querySelector('table, ol, ul, pre') || cell.querySelectorAll('p, br').length > 2;
  if (cells.some(holdsLines)) return;
  for (const lineEnd of row.querySelectorAll('br, p, div')) lineEnd.after(' ');
  row.textContent = cells.map(wordsOf).filter(Boolean).join('\t');
  row.className = 'loopling-cells';
}

/** A row's label, stitches and total may be set side by side by style alone, with no space between. */
function isStyledRow({childNodes, children}: Element) {
  const [label, next] =
    childNodes.length === children.length ? [...children].slice(0, 2).map(wordsOf) : [];
  return (
    label !== undefined && next !== undefined && isLabelAlone(label) && /^[^:.)–-]{4}/.test(next)
  );
}

/** Blog editors make headings by setting a short paragraph in bold. */
function isBoldHeading(paragraph: Element) {
  const words = wordsOf(paragraph.querySelector('b, strong'));
  return (
    words.length <= LONGEST_BOLD_HEADING &&
    /^\p{Lu}/u.test(words) &&
    !/[:=] |[.,;!]$/.test(words) &&
    words === wordsOf(paragraph)
  );
}

function markHeadings(page: Element, title?: Element) {
  const bold = [...page.querySelectorAll('p')].filter(isBoldHeading);
  for (const heading of [...page.querySelectorAll(HEADINGS.join()), ...bold]) {
    const lineEnds = heading.querySelectorAll('br');
    // Some pages use a heading only for its type, around a whole list.
    if (heading !== title && [...lineEnds].some(end => end.nextSibling?.textContent?.trim()))
      continue;
    for (const lineEnd of lineEnds) lineEnd.after(' ');
    const words = wordsOf(heading);
    if (heading === title) heading.textContent = `# ${words}`;
    else if (hasWord(words) && words.length <= LONGEST_HEADING && !startsRow(words)) {
      heading.textContent = `## ${words}`;
    }
  }
}

function readPage(html: string): ExtractedText {
  // Wrapped, because linkedom keeps only one root and saved pages are often fragments.
  const page = parseHTML(`<loopling-page>${html}</loopling-page>`).document.documentElement;
  const {title, siteName, author, image, copyright} = aboutPage(page);
  removeClutter(page);
  const leadImage = image || firstPhotoOf(page);
  page.querySelectorAll('tr').forEach(joinCells);
  for (const {parentElement: row} of page.querySelectorAll('span[class]:first-child')) {
    if (row && isStyledRow(row)) joinCells(row);
  }
  markHeadings(page, titleHeadingOf(page, title, siteName));

  const content = toText(page.innerHTML)
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .split('\n')
    .map(line => line.trim().replace(/ {2,}/g, ' '))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  const text = copyright && !content.includes(copyright) ? `${content}\n\n${copyright}` : content;
  return {text, hints: {title: title || undefined, author: author || undefined}, leadImage};
}

export function readHtml(html: string): ExtractedText {
  try {
    return readPage(html);
  } catch (cause) {
    // Tags nested thousands deep exhaust the stack.
    throw cause instanceof RangeError ? new ConversionError('page_too_large', {cause}) : cause;
  }
}

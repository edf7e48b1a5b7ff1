import {convertTerms} from '../rows';
import {readLabel} from '../steps/label';
import {namesStitches} from '../steps/wording';
import {plain, re, UNIT} from '../steps/words';

const RULE = /^[\s|:-]+$/;
const ROW_COLUMN = re`^\W*(${UNIT})\b[^\d]{0,12}$`;
const NUMBERS = /^\d+(?: ?(?:[-–,&]|to|and) ?\d+)*\.?$/;

function cellsOf(line: string): string[] | null {
  const piped = /^\s*\|/.test(line) || line.split(' | ').length > 2;
  const cells = (piped ? line.split('|') : line.split('\t'))
    .map(cell => cell.trim())
    .filter(Boolean);
  return piped || cells.length > 1 ? cells : null;
}

function asSentence([first = '', ...rest]: string[], unit: string | null): string {
  const name = first.replace(/^\[ \] |^[*_]{1,3}|[*_]{1,3}$/g, '');
  const numbered = NUMBERS.test(name) && namesStitches(plain(rest.join(' ')));
  if (rest.length === 0) return first;
  if (!numbered && !(unit && NUMBERS.test(name)) && readLabel(plain(name))?.end !== name.length) {
    const defines =
      rest.length === 1 && /[\p{L}\d)*]$/u.test(name) && !/^[-–=:]/.test(rest[0] ?? '');
    return [first, ...rest].join(defines ? ': ' : ' ');
  }
  // Side by side in US and UK terms, a row is still one row.
  const isTranslation = (cell: string, i: number) =>
    /[a-z]/.test(cell) && cell === convertTerms(rest[i - 1] ?? '', 'crochet', 'us', 'uk');
  const countsFirst = rest.length > 1 && /^\d+$/.test(rest[0] ?? '');
  const cells = (countsFirst ? [...rest.slice(1), ...rest.slice(0, 1)] : rest)
    .filter((cell, i) => !isTranslation(cell, i))
    .map((cell, i) => (i > 0 && /^\d+(?: ?sts?| stitches)?$/i.test(cell) ? `(${cell})` : cell));
  const label = unit && NUMBERS.test(name) ? `${unit} ${name}` : name;
  return `${label}${/[:.)]$/.test(label) ? '' : ':'} ${cells.join(' ')}`;
}

/** The lines of a text, with each row of a table as a sentence, "Round 2: inc (12)", and a tab. */
export function flattenTables(text: string): string[] {
  const lines = text
    .replace(/<\/t[dh]>\s{0,40}<t[dh][^<>]{0,200}>/gi, ' | ')
    .replace(/<t[dh](?: [^<>]{0,200})?>/gi, '\n| ')
    .split('\n');
  let unit: string | null = null;
  return lines.flatMap((line, index) => {
    const cells = cellsOf(line);
    if (!cells) {
      if (line.startsWith('#')) unit = null;
      return [line.replace(/\t/g, ' ')];
    }
    if (RULE.test(line)) return [];
    const next = lines[index + 1] ?? '';
    const [first = '', second = ''] = cells;
    const column = /\d|^r(?:ou)?nd|^row/i.test(second) ? null : ROW_COLUMN.exec(plain(first));
    if (
      column ||
      (next.includes('|') && next.includes('-') && RULE.test(next) && !/\d/.test(line))
    ) {
      unit = column ? (/[a-z]+/i.exec(first)?.[0] ?? null) : null;
      return [''];
    }
    // A tab after a bullet or a label only indents a paragraph, which may wrap.
    const indents =
      cells.length === 2 && !line.includes('|') && /^\W+$|[:.)]$|^r\D*\d/i.test(first);
    return [asSentence(cells, unit).replace(/<br ?\/?>/gi, ' ') + (indents ? '' : '\t')];
  });
}

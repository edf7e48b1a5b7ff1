import {readLabel} from '../steps/label';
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

function asSentence([first = '', ...rest]: string[], unit: string | null, piped: boolean): string {
  const name = first.replace(/^[*_]+|[*_]+$/g, '');
  const numbered = NUMBERS.test(name);
  if (rest.length === 0) return first;
  if (!numbered && readLabel(plain(name))?.end !== name.length) {
    return [first, ...rest].join(piped ? (rest.length === 1 ? ': ' : ' | ') : ' ');
  }
  const cells = rest.map((cell, i) =>
    i > 0 && /^\d+(?: ?sts?| stitches)?$/i.test(cell) ? `(${cell})` : cell,
  );
  const label = numbered && unit ? `${unit} ${name}` : name;
  return `${label}${/[:.)]$/.test(label) ? '' : ':'} ${cells.join(' ')}`;
}

/** The lines of a text, with each row of a table written as a line: "Round 2: inc around (12)". */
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
      return [line];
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
    const piped = line.includes('|');
    return [asSentence(cells, unit, piped).replace(/<br ?\/?>/gi, ' ') + (piped ? '  ' : '')];
  });
}

import {readLabel} from '../steps/label';
import {isNotation} from '../steps/wording';
import {plain} from '../steps/words';
import {flattenTables} from './tables';

/** A printed line, or once unwrapped a paragraph, without its markup. */
export interface Passage {
  text: string;
  /** 1 to 6 for a marked heading, higher for one told from its look, 0 for none. */
  level: number;
  bullet: boolean;
  /** Wholly in bold. */
  strong: boolean;
  /** A blank line stands before it. */
  apart: boolean;
  /** The author ended the line on purpose. */
  broken: boolean;
  /** It was a row of a table. */
  tabular: boolean;
}

export interface DocumentHints {
  title?: string;
  author?: string;
}

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  nbsp: ' ',
  ndash: '–',
  mdash: '—',
  times: '×',
  ast: '*',
};
const TAG =
  /<\/?(?:a|b|i|u|p|em|strong|span|div|img|small|su[bp]|center|font|[ou]l|li|table|t[rdh]|tbody|thead|figure|figcaption|iframe|details|summary|section|h[r1-6]|pre|code|input|label|mark)(?:\s[^<>]{0,2000})?\/?>/gi;
const ONLY_TOTAL = /^[([]\d+(?: [a-z]+)?[)\]]$/;
const REFERS_TO_STARS = /\b(?:from|at|to|between|after) \*/i;

/** Stars may be emphasis or the marks of a repeat; only emphasis goes. */
function withoutEmphasis(line: string): string {
  const unstarred = (text: string, pair: RegExp) =>
    text.replace(pair, (whole: string, stars: string, inner: string, at: number) => {
      const words = plain(inner);
      const label = readLabel(words);
      if ((label && label.end >= words.length) || ONLY_TOTAL.test(words)) return inner;
      const refers = REFERS_TO_STARS.exec(text);
      const named = refers && text.slice(refers.index).match(/\*+/g)?.includes(stars);
      const wholeLine = at === 0 && whole.length === text.length;
      const marksRepeat =
        stars === '*' &&
        (words === 'to' || isNotation(words)) &&
        !(wholeLine && / [a-z]{4,} /.test(words));
      return named || marksRepeat ? whole : inner;
    });
  const text = line
    .replace(/(?<![\p{L}\d_])(_{1,3})(?=[^\s_])([^_]{1,1000})\1(?![\p{L}\d_])/gu, '$2')
    .replace(/^__([^_]{1,80})__/, '$1');
  if (!text.includes('*')) return text;
  const unbolded = unstarred(
    text,
    /(?<![*\p{L}\d])(\*{2,3})(?=[^\s*,;.])((?:[^*]|\*(?!\*)){1,1000}?)\1/gu,
  );
  return unstarred(
    unbolded,
    /(?<![*\p{L}\d)\]])(\*)(?=[^\s*,;.])([^*]{1,1000})(?<=\S)\*(?![*\d])/gu,
  );
}

function withoutInlineMarkup(line: string): string {
  if (!/[*_`<[&\\{]/.test(line)) return line;
  const text = line
    .replace(
      /!\[[^[\]]{0,500}\](?:\([^()]{0,1000}\)|\[[^[\]]{0,100}\])|!\[\[[^[\]]{0,200}\]\]/g,
      '',
    )
    .replace(
      /\[([^[\]]{0,500})\]\((?=[^()\s]{0,1000}[/#.])(?:[^()\s]|\([^()\s]*\)){1,1000}(?: "[^"]*")?\)/g,
      '$1',
    )
    .replace(/\[([^[\]]{1,200})\](?:\(\{[^()]{0,300}\)|\[[a-z][a-z-]{2,60}\])/g, '$1')
    .replace(/\{[%{:][^{}]{0,500}\}\}?/g, '')
    .replace(/<(https?:[^<>\s]{1,1000})>/g, '$1')
    .replace(TAG, '')
    .replace(/`+/g, '')
    .trim();
  return withoutEmphasis(text).replace(
    /&(?:([a-z]{2,5})|#(\d{2,4}));/g,
    (whole, name?: string, code?: string) =>
      name ? (ENTITIES[name] ?? whole) : String.fromCharCode(Math.max(32, Number(code))),
  );
}

/** A leading star is a bullet unless the line comes back to it. */
function bulletOf(line: string, starsAreBullets: boolean): string {
  const bullet =
    /^(?:[-+*–] +|[•◦▪▫●○■□☐✓✔‣·►➤❖♥\uf0b7\uf0a7] *)(?:\[[ xX]\] +(?![=–:-]))?|^(?:\[[ xX_]?\] ?)+ *(?![ =–:-])/.exec(
      line,
    )?.[0] ?? '';
  if (!bullet.startsWith('*') || readLabel(plain(withoutInlineMarkup(line.slice(bullet.length)))))
    return bullet;
  return starsAreBullets && !/^[^*]*\bfrom \*/i.test(line.slice(1)) ? bullet : '';
}

function splitFrontMatter(text: string): {hints: DocumentHints; body: string} {
  const [whole = '', , fields = ''] =
    /^\s{0,20}(---|\+\+\+) *\n(\w+ ?[:=][^]{0,5000}?)\n\1 *\n/.exec(text) ?? [];
  const field = (name: string) =>
    new RegExp(`^${name} ?[:=] *(["']?)(.+?)\\1 *$`, 'mi').exec(fields)?.[2];
  return {
    hints: {title: field('title'), author: field('(?:author|designer)')},
    body: text.slice(whole.length),
  };
}

const tidied = (text: string) =>
  text
    .replace(/\r\n?|[\f\v\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])\p{Cc}|[\u00ad\u200b\u200e\u200f\u2060\ufeff]/gu, '')
    .replace(/[\u00a0\u2000-\u200a\u202f\u3000]/g, ' ')
    .replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'))
    .replace(/ {3,}/g, '  ');

// An escaped character goes by its code, between two control characters, while markup is removed.
const hideEscapes = (text: string) =>
  text.replace(/\\([^\p{L}\d\s])/gu, (_, mark: string) => `\u0001${mark.codePointAt(0)}\u0002`);
const showEscapes = (text: string) =>
  text.replace(/\u0001(\d+)\u0002/g, (_, code: string) => String.fromCodePoint(Number(code)));

/** Markdown numbers a list itself, so its items may all be written "1.". */
function renumbered(lines: Passage[]): Passage[] {
  const isFirst = (line?: Passage) => line?.text.startsWith('1. ') && !line.level;
  let number = 0;
  return lines.map((line, index) => {
    number = isFirst(line) ? number + 1 : 0;
    const isLazy = number > 2 || (number === 2 && isFirst(lines[index + 1]));
    return isLazy ? {...line, text: number + line.text.slice(1)} : line;
  });
}

/** The lines of a plain or Markdown text, and what its front matter says. */
export function readMarkup(source: string): {lines: Passage[]; hints: DocumentHints} {
  const {hints, body} = splitFrontMatter(tidied(source));
  const raws = flattenTables(hideEscapes(body).replace(/<!--[^<>]{0,2000}-->/g, '')).flatMap(line =>
    line
      .replace(/<br ?\/?>(?! *$)/gi, '  \n')
      .replace(/<br ?\/?> *$/i, '  ')
      .split('\n'),
  );
  // Two spaces end a line in Markdown, but mean nothing where nearly every line has them.
  const written = raws.filter(raw => raw.trim());
  const padded = written.filter(raw => raw.endsWith('  ')).length > 0.8 * written.length;
  const lines: Passage[] = [];
  let apart = true;
  let lastBullet = '';
  for (const raw of raws) {
    let text = raw
      .trim()
      .replace(/^(?:> ?)+/, '')
      .replace(/\s+/g, ' ')
      .replace(/^<h([1-6])[^<>]*>/i, (_, level) => `${'#'.repeat(Number(level))} `);
    const previous = apart ? undefined : lines.at(-1);
    if (/^(?:[-=_~] ?){3,}$|^(?:\* ){2,}\*$|^```|^\[[^\]]+\]: \S+$/.test(text)) {
      const underlines = previous?.apart && /^(?:=+|-+)$/.test(text) && previous.text.length < 60;
      if (underlines) previous.level ||= text.startsWith('=') ? 1 : 2;
      text = '';
    }
    const hashes = /^#{1,6}(?= |\p{L}(?!.* #\p{L}))/u.exec(text)?.[0].length ?? 0;
    if (hashes) text = text.slice(hashes).replace(/ #+$/, '').trim();
    // A wrapped line can begin with the star of a repeat or the dash before a total.
    const runsOn =
      !/^ {2}/.test(raw) &&
      previous !== undefined &&
      !(previous.bullet && text.startsWith(lastBullet)) &&
      !previous.level &&
      !previous.text.endsWith(':');
    const isTotal = runsOn && /^[-–] \d[\d (),]* ?(?:sts?|stitches|sc|h?dc)\b/i.test(text);
    const bullet = isTotal
      ? ''
      : bulletOf(
          text,
          !runsOn || !(isNotation(plain(text)) || /\b(?:from|at|to)$/i.test(previous.text)),
        );
    lastBullet = bullet.charAt(0);
    text = text.slice(bullet.length).replace(/\\$/, '');
    const strong = /^(\*\*|__)[^*_]+\1:?$/.test(text);
    text = showEscapes(withoutInlineMarkup(text)).replace(/ {2,}/g, ' ').trim();
    if (text)
      lines.push({
        text,
        level: hashes,
        bullet: bullet !== '',
        strong,
        apart,
        broken: /[\\\t]$/.test(raw) || (!padded && raw.endsWith('  ')),
        tabular: raw.endsWith('\t'),
      });
    apart = text === '';
  }
  return {lines: renumbered(lines), hints};
}

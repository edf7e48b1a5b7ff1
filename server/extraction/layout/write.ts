import {isCredit} from '../wording';
import {markHeadings} from './headings';
import {printedLinesOf} from './lines';
import {greatest} from './lists';
import {trimMargins} from './margins';
import type {Phrase, Sheet} from './sheet';

const BROKEN_WORD = /(?<!\p{L})(\p{L}+)-\n(\p{Ll}+)(\S*)[ \n]?/gu;

/** Joins words broken at a line's end. The hyphen stays between words that also stand alone. */
function mendHyphens(text: string) {
  if (!/\p{L}-\n\p{Ll}/u.test(text)) return text;
  const words = new Set(
    text
      .replace(BROKEN_WORD, ' ')
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
  const isWord = (letters: string) => words.has(letters.toLowerCase());
  return text.replace(BROKEN_WORD, (_, head: string, tail: string, rest: string) => {
    const isCompound = !isWord(head + tail) && isWord(head) && isWord(tail);
    return `${head}${isCompound ? '-' : ''}${tail}${rest}\n`;
  });
}

/** Some publishers print the title only in the running header. */
function titleAmong(running: Phrase[]) {
  const names = running
    .map(({text, size}) => ({text: text.replace(/ ?\|.*/, ''), size}))
    .filter(({text}) => /^[\p{Lu}\d].* \p{L}{3}/u.test(text) && !/\d{3}|www\.|@|page/i.test(text));
  return greatest(
    names.filter(({text}) => !isCredit(text)),
    ({size}) => size,
  )?.text;
}

/** Pages as plain text in reading order. Of their headers and footers, the credits stay, once. */
export function writeSheets(sheets: Sheet[]) {
  const {pages, running} = trimMargins(sheets);
  const lines = markHeadings(printedLinesOf(pages));
  const title = lines.some(({text}) => text.startsWith('# ')) ? undefined : titleAmong(running);
  const body = lines.map(({text, opensBlock}) => (opensBlock ? `\n${text}` : text)).join('\n');
  const credits = new Set(running.map(({text}) => text).filter(isCredit));
  const once = new Map([...credits].reverse().map(text => [text.replace(/\d/g, ''), text]));
  return [title && `# ${title}`, mendHyphens(body).trim(), ...once.values()]
    .filter(Boolean)
    .join('\n\n');
}

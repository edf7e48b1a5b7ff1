import {isInstruction} from '../wording';
import {lengthOf, linesOf, textOf, type Line, type Phrase, type Sheet} from './sheet';

/** Of the page's height, at its top and at its bottom. */
const MARGIN = 0.17;
const PAGE_NUMBER = /^(?:page \d+(?: ?(?:of|\/) ?\d+)?|\d+ of \d+|\d+ ?\| ?page)$/i;
const SIGNPOST =
  /^\(?continued(?: (?:on|from) (?:the )?(?:next |previous )?page(?: \d+)?| overleaf)?[. …]*\)?$|^(?:shop|buy) (?:kit|now)$/i;

/** What stays the same from page to page: the words, with any one number counting up. */
function signaturesOf({text, baseline}: Phrase, sheet: Sheet, page: number) {
  const edge = baseline < (sheet.top + sheet.bottom) / 2 ? 'top' : 'bottom';
  const counted = [...text.matchAll(/\d+/g)].map(
    ({0: digits, index}) =>
      `${text.slice(0, index)}\n${Number(digits) - page}\n${text.slice(index + digits.length)}`,
  );
  return [text, ...counted].map(words => `${edge} ${words}`);
}

/** A page's lines from the top down and from the bottom up, and how many are in that margin. */
function marginsOf({top, bottom, phrases}: Sheet) {
  const depth = MARGIN * (bottom - top);
  const lines = linesOf(phrases.filter(({text}) => !SIGNPOST.test(text)));
  return [
    {lines, count: lines.filter(([first]) => first.baseline < top + depth).length},
    {
      lines: lines.toReversed(),
      count: lines.filter(([first]) => first.baseline > bottom - depth).length,
    },
  ];
}

function standsApart([outer]: Line, inner?: Line) {
  const size = Math.min(outer.size, inner?.[0].size ?? 0);
  return !inner || Math.abs(outer.baseline - inner[0].baseline) > 1.7 * size;
}

/** Parts each page's own text from its running headers, footers and page number. */
export function trimMargins(sheets: Sheet[]): {pages: Phrase[][]; running: Phrase[]} {
  const margins = sheets.map(marginsOf);
  const places = new Map<string, {page: number; height: number}[]>();
  const heightOf = ({baseline}: Phrase, {top, bottom}: Sheet) =>
    Math.min(baseline - top, bottom - baseline);

  sheets.forEach((sheet, page) => {
    for (const phrase of margins[page]?.flatMap(({lines, count}) => lines.slice(0, count).flat()) ??
      []) {
      for (const signature of signaturesOf(phrase, sheet, page)) {
        const seen = places.get(signature) ?? [];
        if (seen.at(-1)?.page !== page) seen.push({page, height: heightOf(phrase, sheet)});
        places.set(signature, seen);
      }
    }
  });

  const running = new Set<Phrase>();
  let isKeyKept = false;
  sheets.forEach((sheet, page) => {
    const recurs = (phrase: Phrase) =>
      signaturesOf(phrase, sheet, page).some(signature => {
        const level = places
          .get(signature)
          ?.filter(({height}) => Math.abs(height - heightOf(phrase, sheet)) < phrase.size);
        return (level?.length ?? 0) >= Math.max(2, sheets.length / 3);
      });
    const isRunning = (line: Line) =>
      !isInstruction(textOf(line)) &&
      (line.some(({text}) => PAGE_NUMBER.test(text) || text.includes('©')) ||
        lengthOf(line.filter(recurs)) > lengthOf(line) / 2);

    for (const {lines, count} of margins[page] ?? []) {
      const firstOwn = lines.findIndex((line, index) => index >= count || !isRunning(line));
      const repeated = firstOwn < 0 ? lines : lines.slice(0, firstOwn);
      const depth =
        1 + repeated.findLastIndex((line, index) => standsApart(line, lines[index + 1]));
      const phrases = lines.slice(0, depth).flat();
      // A key to the abbreviations may head every page.
      if (!isKeyKept && phrases.filter(({text}) => text.includes('=')).length >= 3)
        isKeyKept = true;
      else for (const phrase of phrases) running.add(phrase);
    }
  });

  const pages = sheets.map(({phrases}) =>
    phrases.filter(phrase => !running.has(phrase) && !SIGNPOST.test(phrase.text)),
  );
  return {pages, running: [...running]};
}

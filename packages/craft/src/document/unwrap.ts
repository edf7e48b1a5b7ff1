import {readLabel} from '../steps/label';
import {readLine} from '../steps/line';
import {HANDIWORK, isNotation, worksStitches} from '../steps/wording';
import {anyOf, plain, re} from '../steps/words';
import {couldBeHeading} from './headings';
import type {Passage} from './markup';
import {readDefinition, readField, topicOf} from './topics';

/** No sentence ends on one of these. */
const DANGLING = re`(?:^|[ (])${anyOf(`and or to of in into the an each next with from for at as until
  rep repeat on by between every than then & first last following is are your`)}$`;
/** Ends on a word that a number belongs to, so "3." on the next line is no label. */
const AWAITS_NUMBER = re`\b${anyOf('ch chain rows? rounds? rnds? skip miss knit purl')}$|\d-$`;
const ENDS_SENTENCE = /[.!?:]["”')\]*]*$/;
const ONLY_TOTAL = /^[-–—=([ ]*\d[\d ,()–-]*(?:[a-z]{2,8})?[)\].]*$/i;
/** How many lines on each side show the width of the column. */
const NEARBY = 6;
/** No printed line is longer; text with longer lines has not been wrapped. */
const WIDEST = 160;

const hasOpenBracket = (text: string) => /[([][^)\]]*$/.test(text.slice(-120));
const dangles = (text: string) =>
  DANGLING.test(plain(text.slice(-14))) &&
  !/\b(?:cast|weave|so|sew) (?:on|in)$|[,;] rep(?:eat)?$|in (?:the )?(?:next|each|last|first)$/i.test(
    text.slice(-14),
  );

/** For each line, whether the first word of the next would not have fitted on it. */
function findFullLines(lines: Passage[]): boolean[] {
  const isCut = lines.map(({text, level, broken}, index) => {
    const next = lines[index + 1];
    if (
      !next ||
      next.apart ||
      next.bullet ||
      next.level ||
      level ||
      broken ||
      text.length < 20 ||
      text.length > WIDEST
    )
      return false;
    if (readLabel(plain(next.text))) return false;
    // A line that stops in mid-sentence, before one where a sentence ends.
    return (
      dangles(text) ||
      hasOpenBracket(text) ||
      (!/[.!?:)\]]$/.test(text) &&
        /^[^.]*[a-z)]\.(?: |$)/i.test(next.text) &&
        !HANDIWORK.test(plain(next.text)))
    );
  });
  return lines.map(({text}, index) => {
    const widths = [];
    for (let i = Math.max(0, index - NEARBY); i <= index + NEARBY; i++) {
      if (isCut[i]) widths.push(lines[i]?.text.length ?? 0);
    }
    const width = widths.sort((a, b) => a - b)[widths.length >> 1];
    const word = /^\S*/.exec(lines[index + 1]?.text ?? '')?.[0] ?? '';
    return (
      width !== undefined && text.length <= WIDEST && text.length + 1 + word.length >= 0.88 * width
    );
  });
}

interface Paragraph {
  first: Passage;
  last: Passage;
  parts: string[];
  isRow: boolean;
  /** Its label stood alone, so the lines under it are the row. */
  gathers: boolean;
}

function continues(paragraph: Paragraph, line: Passage, full: boolean, cased: boolean): boolean {
  const {first, last, isRow, gathers} = paragraph;
  if (line.level || (last.level && !gathers)) return false;
  const words = plain(line.text);
  const label = readLabel(words);
  const before = last.text;
  if (gathers && last === first) return !label || (label.bare && line.bullet);
  if (
    gathers &&
    !label &&
    (line.bullet ? last.bullet : !line.apart && !last.bullet) &&
    !couldBeHeading(line.text, cased) &&
    readLine(line.text).repeats.length === 0
  )
    return true;
  if (line.bullet || line.strong || last.strong) return false;

  const unfinished = !ENDS_SENTENCE.test(before);
  if (label) {
    if (last.broken || !unfinished) return false;
    if (label.bare)
      return (
        full &&
        !/^\d/.test(first.text) &&
        (dangles(before) || hasOpenBracket(before) || AWAITS_NUMBER.test(plain(before)))
      );
    const colon = words.slice(0, label.end).includes(':');
    if (colon)
      return (
        /(?:\d(?:st|nd|rd|th),?(?: and| to)?|\bnext(?: \d+)?)$/i.test(before.slice(-14)) &&
        !/^r[a-z]* ?\d/.test(words)
      );
    return (
      dangles(before) ||
      (full &&
        !line.apart &&
        (label.end >= words.length ||
          /\ba$/.test(before) ||
          (cased && /^[a-z]/.test(line.text) && /^[^a-z]/.test(first.text))))
    );
  }
  if (
    readField(line.text) ||
    (/^[^=]{1,30} = [a-z[(]/i.test(line.text) && !dangles(before) && !before.endsWith(';'))
  )
    return false;
  if (topicOf(before) && last === first) return false;
  const lower = cased && /^[a-z]/.test(line.text);
  const totalled =
    isRow && /[)\]]$/.test(before) && readLine(`sc ${before.slice(-40)}`).printed !== null;
  if (
    isRow &&
    !totalled &&
    ONLY_TOTAL.test(line.text) &&
    /[a-z([]/i.test(line.text) &&
    !isNotation(words.replace(/sts?|stitches|[a-z]+\.$/, ''))
  )
    return true;
  if (line.apart) {
    const cut = dangles(before) || hasOpenBracket(before) || /[,;]$/.test(before);
    return (
      unfinished &&
      before.length > 20 &&
      (cut
        ? !couldBeHeading(line.text, cased) && (lower || isRow)
        : lower && isRow && full && !totalled)
    );
  }
  // A row whose stitches or total come only on its second line.
  if (isRow && !totalled && isNotation(words) && readLine(line.text).repeats.length === 0) {
    const ends = readLine(line.text).printed !== null && readLine(first.text).printed === null;
    if (/[,;:]$/.test(before) || /^rep(?:eat)? from/.test(words) || (ends && worksStitches(words)))
      return true;
  }
  if (last.broken) return false;
  if (dangles(before) || (hasOpenBracket(before) && /^[^([]*[)\]]|^[^()]*$/.test(words)))
    return true;
  if (totalled && !isNotation(words) && !/^(?:times|sts|more)/.test(words)) return false;
  if (!full)
    return (
      unfinished &&
      lower &&
      before.length > 25 &&
      /^[^a-z]/.test(first.text) &&
      !first.bullet &&
      !readDefinition(line.text) &&
      (!isRow || /\.$/.test(line.text))
    );
  if (topicOf(line.text) && !lower) return false;
  if (unfinished)
    return (
      lower ||
      /[,;\d-]$/.test(before) ||
      !(
        couldBeHeading(line.text, cased) ||
        (!isRow && readDefinition(line.text)) ||
        readLine(line.text).repeats.length > 0
      )
    );
  if (before.endsWith(':')) return isRow;
  return !couldBeHeading(line.text, cased) && (isRow || !readDefinition(line.text));
}

function jointOf({last, first, gathers}: Paragraph, line: Passage): string {
  if (/[\p{L}\d½¼¾]-$/u.test(last.text) && last.text.length > 12) return '';
  return gathers && line.bullet && last !== first && !/[,;.:]$/.test(last.text) ? ', ' : ' ';
}

/** Joins lines that were only broken to fit a column or a page. */
export function unwrap(lines: Passage[], cased: boolean): Passage[] {
  const full = findFullLines(lines);
  const paragraphs: Paragraph[] = [];
  lines.forEach((line, index) => {
    const open = paragraphs.at(-1);
    if (open && continues(open, line, full[index - 1] ?? false, cased)) {
      open.parts.push(jointOf(open, line), line.text);
      open.last = line;
      open.isRow ||= /(?:row|r(?:ou)?nd)s?(?: \d+)?:/i.test(line.text);
      return;
    }
    const label = readLabel(plain(line.text));
    const alone =
      label !== null &&
      label.end >= line.text.length &&
      (label.ranges.length > 0 || /^next/i.test(line.text) || label.rows === 1);
    const isRow = label !== null || /(?:row|r(?:ou)?nd)s?(?: \d+)?:/i.test(line.text);
    paragraphs.push({first: line, last: line, parts: [line.text], isRow, gathers: alone});
  });
  return paragraphs.map(({first, parts, gathers}) => {
    // A label with nothing after it needs its colon once the row follows on.
    if (gathers && parts.length > 1 && !/[:.–—-]$|^\d+\)$|:.*\)$/.test(first.text)) parts[0] += ':';
    return {
      ...first,
      text: parts.join(''),
      level: parts.length > 1 ? 0 : first.level,
      strong: first.strong && parts.length === 1,
    };
  });
}

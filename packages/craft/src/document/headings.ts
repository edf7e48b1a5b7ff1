import {asksForRows, readLine} from '../steps/line';
import {ENDING, HANDIWORK, isNotation} from '../steps/wording';
import {anyOf, CARDINAL, plain, re, spanOf, valueOf} from '../steps/words';
import type {Passage} from './markup';
import {topicOf} from './topics';

// Headings told from their look rank below the six marked levels.
const CAPITALS_LEVEL = 7;
const PLAIN_LEVEL = 8;
export const INLINE_LEVEL = 9;

export const isMarked = ({level}: Passage) => level > 0 && level < CAPITALS_LEVEL;

const COPIES = re`[ ,:-]*(?:[([] ?(?:(?:make|knit|crochet|work) (${CARDINAL})(?: alike| the same| pieces| total)?|x ?(\d+)|(\d+) ?(?:x|pieces|pcs|times)
  |(?:make |work )?(both alike|a pair))\.? ?[)\]]|\b(?:make (${CARDINAL})(?: alike)?|x ?(\d+)|(\d+) ?x)[.:]?$)`;
const COPIES_AND_MORE = re`[(,] ?make (${CARDINAL})\b`;

/** Reads "Ear (make 2)". */
export function readPieceTitle(title: string): {name: string; copies?: number} {
  const words = plain(title);
  const match = /\d ?x ?\d/.test(words) ? null : COPIES.exec(words);
  const count = (match ?? COPIES_AND_MORE.exec(words))?.slice(1).find(Boolean);
  const name = match ? title.slice(0, match.index) + title.slice(spanOf(match).end) : title;
  const pair = /both|pair/.test(count ?? '') || /\b(?:and|&) .*\balike\b/.test(words);
  const copies = pair ? 2 : valueOf(count ?? '');
  return {name: name.replace(/[ :.–—-]{1,4}$/, '').trim(), ...(copies > 0 ? {copies} : {})};
}

const COLOUR =
  anyOf(`light dark pale white black red green blue yellow orange pink purple brown gr[ae]y
  cream beige tan gold teal navy main contrast colou?r [a-d] mc cc and in`);
const NAMES_YARN = re`^(?:${COLOUR}\b[ :]*)+$|\b(?:yarn|thread)\b`;
const STARTS_SENTENCE = re`^${anyOf(`with using use change switch start starting begin do don't you i we it
  this these that now then turn work working continue cont continued keep rep repeat if when at in
  on see page by designed and or sizes? all_sizes join_(?:yarn|with|in|to|[a-d]) mark enjoy happy
  thanks? make_(?:a|sure) optional`)}\b`;

/** Whether a line has the look of a heading, wherever it stands. */
export function couldBeHeading(text: string, cased: boolean): boolean {
  if (text.length > 70 || !/^[^\p{L}\d([*]{0,4}(?:\d{1,2}[.)] )?\p{L}{2}/u.test(text)) return false;
  if (topicOf(text)) return !(cased && /^[a-z].*[^:]$/.test(text)) && !/[a-z]\.$/.test(text);
  const {name, copies} = readPieceTitle(text);
  const words = plain(name).replace(/ ?\([^()]*\)$/, '');
  if (words === '' || words.split(' ').length > 6 || asksForRows(readLine(text))) return false;
  if (
    /[.!?,;=©@|*()]|https?:|: .*\d| only$|follows$/.test(words) ||
    (text.endsWith('.') && (!cased || /[a-z]/.test(text)) && !copies)
  )
    return false;
  if (STARTS_SENTENCE.test(words) || ENDING.test(words) || NAMES_YARN.test(words)) return false;
  if (HANDIWORK.test(words) && words.includes(' ')) return false;
  if (
    /^stuff$/.test(words) ||
    (isNotation(words) &&
      /\d|\b(?:across|around|each|to|all)\b|^(?:knit|purl|sc|h?dc|inc|dec)$/.test(words))
  )
    return false;
  if (
    /\d/.test(words.replace(/^\d+[.)] |^[a-z ]+ #?\d{1,2}\b(?! [a-z])|\dx\d/g, '')) ||
    /^(?:cast on|co) \d/.test(words)
  )
    return false;
  return !cased || copies !== undefined || text.endsWith(':') || !/^[a-z]/.test(text);
}

/** Finds the headings that no markup shows, and unmarks rows that were only set in large type. */
export function markHeadings(passages: Passage[], cased: boolean): Passage[] {
  return passages.map((passage, index) => {
    const {text, level, bullet} = passage;
    if (level) {
      const {label, words} = readLine(text);
      const isRow =
        label !== null &&
        (label.bare
          ? isNotation(words) && /\d/.test(words)
          : label.ranges.length > 0 || isNotation(words));
      const isSentence =
        text.length > 120 ||
        (/\d/.test(text) &&
          !label &&
          (isNotation(words) || readLine(text).repeats.length > 0) &&
          !couldBeHeading(text, cased));
      return isRow || isSentence || /^(?:all sizes|sizes? .* only):?$/i.test(text)
        ? {...passage, level: 0}
        : passage;
    }
    const next = passages[index + 1];
    if (!next || !couldBeHeading(text, cased)) return passage;
    const leadsRows = readLine(next.text).label?.ranges[0]?.from === 1;
    if ((bullet || /^\d/.test(text)) && !passage.strong && !leadsRows) return passage;
    const capitals = cased && !/[a-z]/.test(text.replace(/\(.*/, ''));
    return {
      ...passage,
      level: capitals
        ? CAPITALS_LEVEL
        : text.endsWith(':') && !passage.apart
          ? INLINE_LEVEL
          : PLAIN_LEVEL,
    };
  });
}

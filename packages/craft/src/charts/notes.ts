import type {Craft, Terms} from '../pattern';
import {createRowReader, fabricOf} from '../rows';
import {ENDING} from '../steps/wording';
import type {Chart} from './chart';

/** A line among the written steps, after so many rows. After `Infinity` it is the finish. */
export interface Aside {
  after: number;
  text: string;
}

const PLACED = /^\s*(?:after (?:row|round|rnd)\s*(\d+)|to (begin|finish))\s*[:,]\s*(\S.*)/i;

/** A design's notes. One such as "After row 9: stuff firmly" belongs among the steps. */
export function splitNotes(notes: string) {
  const general: string[] = [];
  const asides: Aside[] = [];
  for (const line of notes.split('\n')) {
    const [, row = 0, end, text] = PLACED.exec(line) ?? [];
    if (text) asides.push({after: end?.toLowerCase() === 'finish' ? Infinity : Number(row), text});
    else general.push(line);
  }
  return {
    general: general.join('\n').trim(),
    asides: asides.sort((a, b) => a.after - b.after || 0),
  };
}

export function noteOf({rows, worked}: Chart, after: number, text: string) {
  if (after === 0) return `To begin: ${text}`;
  if (after === rows.length) return `To finish: ${text}`;
  return `After ${worked === 'flat' ? 'row' : 'round'} ${after}: ${text}`;
}

/** "Ch 3 counts as a dc" lays no foundation. */
const CHAIN_RULE = /\bch(?:ain)?\b[^.]*\b(?:counts?|each|every)\b/i;

/**
 * The first lines of a piece, and the asides that are left. An aside that casts on stands in for
 * the plain `beginning`, and takes its number.
 */
export function openingOf(
  craft: Craft,
  terms: Terms,
  beginning: string,
  asides: Aside[],
): [string[], Aside[]] {
  for (const [at, {after, text}] of asides.entries()) {
    if (after > 0) break;
    if (CHAIN_RULE.test(text)) continue;
    const reading = createRowReader({craft, terms}).read(text, fabricOf(0));
    const first = reading.kind === 'setup' ? reading.stitches()?.[0] : undefined;
    const count = /\d+/.exec(beginning)?.[0];
    if (!first || !(count ? ['cast-on', 'ch'] : ['ring']).includes(first.stitch)) continue;
    const rest = text.slice(first.span.start);
    const stated = /\d+/.exec(rest)?.[0];
    if (count && !stated) continue;
    const counted = rest.replace(/\d+/g, number => (number === stated && count) || number);
    const opening = text.slice(0, first.span.start) + counted;
    return [[...asides.slice(0, at).map(aside => aside.text), opening], asides.slice(at + 1)];
  }
  return [[beginning], asides];
}

/** Ways to finish that leave no stitches to bind off. */
const LEFT_LIVE = /\b(?:hold(?:er)?|(?:waste|scrap) yarn|spare needle|graft|kitchener|bo)\b/;

export const finishes = ({text}: Aside) =>
  [ENDING, LEFT_LIVE].some(way => way.test(text.toLowerCase()));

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

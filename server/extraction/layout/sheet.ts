import {greatest, splitWhere, sum, type Some} from './lists';

/** In ems: wider than any ordinary space, so it may part columns or cells. */
export const PHRASE_GAP = 0.8;

/** Words that stand together on one line. */
export interface Phrase {
  text: string;
  left: number;
  right: number;
  /** Grows down the page. */
  baseline: number;
  size: number;
  bold: boolean;
  /** Its place in the order that the file stores, which is often the reading order. */
  order: number;
}

/** A page of text, from a PDF or recognised in a picture. */
export interface Sheet {
  top: number;
  bottom: number;
  phrases: Phrase[];
}

/** Phrases level with each other, from left to right. */
export type Line = Some<Phrase>;

export const lengthOf = (phrases: Phrase[]) => sum(phrases.map(phrase => phrase.text.length));
export const textOf = (phrases: Phrase[]) => phrases.map(phrase => phrase.text).join(' ');
export const leftOf = (phrases: Phrase[]) =>
  phrases.reduce((least, {left}) => Math.min(least, left), Infinity);
export const rightOf = (phrases: Phrase[]) =>
  phrases.reduce((most, {right}) => Math.max(most, right), -Infinity);
export const firstStored = (phrases: Phrase[]) =>
  phrases.reduce((least, {order}) => Math.min(least, order), Infinity);
export const lastStored = (phrases: Phrase[]) =>
  phrases.reduce((most, {order}) => Math.max(most, order), -Infinity);

/** The size in which most of the characters are set. */
export function bodySizeOf(phrases: Phrase[]) {
  const lengths = new Map<number, number>();
  for (const {size, text} of phrases) {
    const rounded = Math.round(size * 4) / 4;
    lengths.set(rounded, (lengths.get(rounded) ?? 0) + text.length);
  }
  return greatest(lengths, ([, length]) => length)?.[0] ?? 0;
}

export const linesOf = (phrases: Phrase[]): Line[] =>
  splitWhere(
    phrases.toSorted((a, b) => a.baseline - b.baseline),
    (_, phrase, [first]) =>
      phrase.baseline - first.baseline > 0.45 * Math.min(phrase.size, first.size),
  ).map(line => line.sort((a, b) => a.left - b.left));

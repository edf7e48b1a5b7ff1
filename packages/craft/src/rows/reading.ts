import type {Span} from '../pattern';

/** Where a stitch goes. Indexes count along the row below, in the order that row was worked. */
export type Place =
  | {kind: 'stitch'; index: number}
  | {kind: 'space'; index: number}
  | {kind: 'ring'}
  | {kind: 'none'};

/** One action of the maker, in working order: an increase is one action that makes two. */
export interface WorkedStitch {
  stitch: string;
  uses: number;
  makes: number;
  colour: string | null;
  /** The words that ask for it. */
  span: Span;
  into: Place;
}

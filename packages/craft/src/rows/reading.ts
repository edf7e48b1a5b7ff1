import type {Abbreviation, Craft, Span, Terms} from '../pattern';
import type {StitchForm, StitchId} from '../stitches/stitch';
import type {ChainRule} from './tree';

/**
 * Where a stitch goes. `index` counts the slots of the row below in the order that they were made;
 * a space is named by its first chain, and a decrease by the first stitch that it takes.
 */
export type Place =
  | {kind: 'stitch'; index: number}
  | {kind: 'space'; index: number}
  /** The gap between this slot and the one made after it. */
  | {kind: 'between'; index: number}
  | {kind: 'ring'}
  | {kind: 'none'};

/** One action of the maker, in working order: an increase is one action that makes two. */
export interface WorkedStitch extends StitchForm {
  uses: number;
  /** The slots that it adds to the new row, a chain included. */
  makes: number;
  /** What it adds to the row's total. */
  counts: number;
  /** A turning chain makes a slot only at its top, and only if it stands in for a stitch. */
  role?: 'turning' | 'foundation' | 'join' | 'travel';
  colour: string | null;
  /** The words that ask for it. */
  span: Span;
  into: Place;
}

/** The stitch to name or show. One in a space uses up all its chains, but is no decrease. */
export const formWorked = (stitch: WorkedStitch): StitchForm =>
  stitch.into.kind === 'space' ? {...stitch, uses: Math.min(stitch.uses, 1)} : stitch;

/** The top of a stitch or chain, which the next row can be worked into. */
export interface Slot {
  /** Null where only the number of stitches is known. */
  stitch: StitchId | null;
  /** Worked into the same place as the slot made before it, as in a shell. */
  joined: boolean;
  post: boolean;
  /** A chain that forms a space, as a foundation chain does not. */
  space: boolean;
}

/** The working edge: all that one row hands to the next. It is never changed in place. */
export interface Fabric {
  /** Stitches, as a pattern would total them; null if unknown. */
  count: number | null;
  /** Null where the layout is unknown. */
  slots: readonly Slot[] | null;
  /** Knitting markers, as the number of slots before each. */
  markers: readonly number[];
  /** Whether the next row meets the slots last first; null if the text did not say. */
  turned: boolean | null;
  /** After a knitted short row: the stitches left behind the turn. */
  resting: number;
  /** Chains made at the end of the row, for turning. */
  turningChain: number;
  ring: boolean;
  colour: string | null;
  /** What the pattern has said "throughout" of turning chains, by their length. */
  chainRules: Readonly<Record<number, ChainRule>>;
  /** The count rests on one of several readings, so the next row is not blamed if it differs. */
  doubtful: boolean;
  /** After a disagreement: the edge as the words, not the printed total, would leave it. */
  otherwise?: Fabric;
  /** After a lone chain: the edge that it hangs from, which the next row may go on into. */
  behind?: Fabric;
}

export type Verdict =
  | {kind: 'agreed'}
  | {kind: 'unchecked'}
  /** The row makes another total than the one printed. */
  | {kind: 'disagreed'; fault: 'makes'; makes: number; printed: number}
  /** The row cannot be worked on the stitches that the row below left. */
  | {kind: 'disagreed'; fault: 'uses'; uses: number; available: number}
  /** A repeat does not divide into the stitches available. */
  | {kind: 'disagreed'; fault: 'repeat'; leftOver: number; available: number};

export interface ReaderSettings {
  craft: Craft;
  terms: Terms;
  /** Which number of a size list to read, from 0. */
  size?: number;
  abbreviations?: readonly Abbreviation[];
  notes?: string;
}

export interface RowOptions {
  /** The total that the pattern prints for the row. */
  printed?: number | null;
  /** Rows are turned and rounds are not, unless the text says otherwise. */
  unit?: 'row' | 'round';
}

export interface RowReading {
  /** `setup` starts or ends a piece or changes yarn; `prose` has no stitches in it. */
  kind: 'row' | 'setup' | 'prose';
  verdict: Verdict;
  /** Stitches taken from the row below; null if unknown. */
  uses: number | null;
  /** Stitches after the row, as computed; null if unknown. */
  makes: number | null;
  /** For the next row. Where the row was not followed or disagreed, it has the printed total. */
  fabric: Fabric;
  /** Null where the reader cannot follow the row. */
  stitches(): WorkedStitch[] | null;
}

export interface RowReader {
  /** Reads an instruction without its label and printed total. Never throws. */
  read(text: string, fabric: Fabric, options?: RowOptions): RowReading;
}

export const CRAFTS = ['crochet', 'knit'] as const;
export type Craft = (typeof CRAFTS)[number];

export const TERMS = ['us', 'uk'] as const;
export type Terms = (typeof TERMS)[number];

/** The most that a pattern holds: characters of a name, line or text; entries of a list; a target. */
export const PATTERN_LIMITS = {
  name: 200,
  line: 5_000,
  text: 200_000,
  entries: 1_000,
  count: 99_999,
} as const;

/** Offsets into a text, the end excluded. */
export interface Span {
  start: number;
  end: number;
}

/** An entry of a pattern's key. Special stitches are defined this way too. */
export interface Abbreviation {
  term: string;
  meaning: string;
}

/** A run of consecutive rows of one piece, a block that repeats, or prose such as assembly. */
export interface Step {
  index: number;
  /** The designer's words, one instruction a line. */
  text: string;
  /** Rows in one pass. */
  targetRows: number | null;
  /** Stitches after the last row. */
  targetStitches: number | null;
  /** Passes, the first included. Null or 0 means one. */
  repeats: number | null;
  videoId: string | null;
  /** The separately made piece ("Ear"). Neighbouring steps of one name form one piece. */
  piece?: string;
  /** How many of the piece to make; every step of the piece carries it. */
  copies?: number;
  /** A heading within the piece ("Shape crown"). */
  heading?: string;
  /** The passes go on until the maker says so: "until it measures 30 cm". */
  openEnded?: boolean;
}

/** All that the reader needs to follow a pattern. */
export interface Instructions {
  craft: Craft;
  /** The terms that the text is written in. */
  terms: Terms;
  /** Size names in printed order; empty for one size. */
  sizes: string[];
  abbreviations: Abbreviation[];
  /** General notes, which can hold rules such as "ch 3 counts as dc throughout". */
  notes: string;
  steps: Step[];
}

/** A written pattern, as the reader finds it in a document. What it does not state is empty. */
export interface PatternText extends Instructions {
  title: string;
  designer: string;
  copyright: string;
  materials: string[];
  yarnWeight: string;
  toolSize: string;
  gauge: string;
  finishedSize: string;
}

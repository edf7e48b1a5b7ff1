import type {Verdict, WorkedStitch} from '../rows';

export type RowUnit = 'row' | 'round';
export type Side = 'right' | 'wrong';

export interface LineReading {
  text: string;
  /** The printed row numbers, both included. A list with gaps gives its first run. */
  from: number | null;
  to: number | null;
  /** Null for a line that is no row. */
  unit: RowUnit | null;
  /** The printed total, else the computed one. */
  stitches: number | null;
  /** Null for a line that is no row, such as "Stuff firmly". */
  verdict: Verdict | null;
  /** The size that disagrees, where the first does not. */
  size?: string;
}

/** One row as it is worked: ranges, repeats and references are spread out. */
export interface WorkedRow {
  /** The line of the step that asks for this row. */
  lineIndex: number;
  /** The words that give its stitches: that line, or the one it refers to ("as row 3"). */
  text: string;
  unit: RowUnit;
  /** The number that the pattern prints for it. */
  number: number | null;
  /** The side that the pattern prints for it. */
  side: Side | null;
  /** Stitches after the row. */
  total: number | null;
  /** Null where the reader cannot follow it. Spans point into `text`. */
  stitches(): WorkedStitch[] | null;
}

/** Stitches outside any row: a foundation chain, a cast-on, a bind-off. */
export type WorkedSetup = Pick<WorkedRow, 'lineIndex' | 'text' | 'stitches'>;

export type Work = ({kind: 'row'} & WorkedRow) | ({kind: 'setup'} & WorkedSetup);

export interface StepReading {
  readonly lines: LineReading[];
  /** Rows across all passes; null where the maker decides when to stop. */
  readonly rowCount: number | null;
  /** The row after `rowsDone` rows of the step, counted across passes; null where none is known. */
  rowAt(rowsDone: number): WorkedRow | null;
  /** Everything that is worked, in order. An open-ended repeat is there once. */
  work(): Work[];
}

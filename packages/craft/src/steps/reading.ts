import type {Verdict, WorkedStitch} from '../rows';

export interface LineReading {
  text: string;
  /** The printed row numbers, both included. */
  from: number | null;
  to: number | null;
  /** The printed total, else the computed one. */
  stitches: number | null;
  /** Null for a line that is no row, such as "Stuff firmly". */
  verdict: Verdict | null;
}

/** One row as it is worked: ranges, repeats and references are spread out. */
export interface WorkedRow {
  /** The line of the step that asks for this row. */
  lineIndex: number;
  /** The words that give its stitches: that line, or the one it refers to ("as row 3"). */
  text: string;
  unit: 'row' | 'round';
  /** The number that the pattern prints for it. */
  number: number | null;
  /** The side that the pattern prints for it. */
  side: 'right' | 'wrong' | null;
  /** Stitches after the row. */
  total: number | null;
  /** Null where the reader cannot follow it. Spans point into `text`. */
  stitches(): WorkedStitch[] | null;
}

export interface StepReading {
  lines: LineReading[];
  /** The row after `rowsDone` rows of the step, counted across passes; null where none is known. */
  rowAt(rowsDone: number): WorkedRow | null;
}

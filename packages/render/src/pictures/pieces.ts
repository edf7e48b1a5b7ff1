import {type Instructions, type StepReading, type Work, readSteps} from '@loopling/craft';
import {times} from '../maths';

/** Stitches and rows in 10 cm. */
export interface Gauge {
  stitches: number;
  rows: number;
}

export interface Piece {
  name: string;
  copies: number;
  work: Work[];
}

export type Row = Extract<Work, {kind: 'row'}>;
export const rowsOf = (work: readonly Work[]) => work.filter(entry => entry.kind === 'row');

const MOST_ROWS = 2000;
const LENGTH = /\b(until|for)\b[^.]*?(\d+(?:\.\d+)?)(?: \([\d., ]+\))? ?(cm|in\b|inch|")([^.]*)/i;
const FROM_MIDWAY = /\bfrom (?!(the )?(cast|beg|start|found|cent|crown|top|lower|bottom))/i;

/** The rows that an open-ended step needs in all, after `before` rows of its piece. */
function rowsWanted(text: string, before: number, gauge: Gauge) {
  const [, word, amount, unit, rest = ''] = LENGTH.exec(text) ?? [];
  if (!amount) return 0;
  const rows = (Number(amount) * (unit === 'cm' ? 1 : 2.54) * gauge.rows) / 10;
  return Math.min(MOST_ROWS, word === 'for' || FROM_MIDWAY.test(rest) ? rows : rows - before);
}

/** Adds whole passes of a step's open-ended repeat until it has about `wanted` rows. */
function lengthened(reading: StepReading, wanted: number) {
  const work = reading.work();
  const rows = rowsOf(work);
  const textAt = (index: number) => reading.rowAt(index)?.text;
  const parted = rows.findIndex((row, index) => row.text !== textAt(index));
  const done = parted < 0 ? rows.length : parted;
  const last = rows[done - 1];
  if (!last) return work;
  const ahead = times(done, index => textAt(done + index));
  const period =
    times(done, index => index + 1).find(length =>
      ahead.every((text, index) => text === textAt(done + index - length)),
    ) ?? done;
  // An odd number of turned rows would leave the rest of the piece on the wrong side.
  const pass = last.unit === 'row' && period % 2 ? 2 * period : period;
  const more = times(Math.max(0, Math.round((wanted - done) / pass)) * pass, index =>
    reading.rowAt(done + index),
  ).flatMap((row): Work[] => (row ? [{kind: 'row', ...row, number: null}] : []));
  return work.toSpliced(work.indexOf(last) + 1, 0, ...more);
}

/** The pieces that have stitches, with "until it measures" spread out by the row gauge. */
export function piecesOf(instructions: Instructions, gauge: Gauge): Piece[] {
  const pieces = new Map<string, Piece>();
  readSteps(instructions).forEach((reading, index) => {
    const {piece: name = '', copies = 1, text} = instructions.steps[index]!;
    const piece = pieces.get(name) ?? {name, copies, work: []};
    pieces.set(name, piece);
    piece.work = piece.work.concat(
      reading.rowCount === null
        ? lengthened(reading, rowsWanted(text, rowsOf(piece.work).length, gauge))
        : reading.work(),
    );
  });
  return [...pieces.values()].filter(piece => piece.work.length);
}

/** How many rows are done at the end of the one that the pattern numbers so. Keeps fractions. */
export function rowsDoneAt(rows: readonly {number: number | null}[], number: number) {
  const whole = Math.ceil(number);
  const index = rows.findIndex(row => row.number === whole);
  return index < 0 ? number : index + 1 + number - whole;
}

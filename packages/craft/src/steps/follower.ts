import type {Instructions, Step} from '../pattern';
import {fabricOf, type RowReader, type RowReading} from '../rows';
import {readBranch} from './branches';
import {cachedReader} from './cachedReader';
import {counted, doubted, presumed, type Edge} from './edge';
import {History, type Run, type Source} from './history';
import {asksForRows, readLines, type Line} from './line';
import {inWorkingOrder, type Turn} from './order';
import type {LineReading, RowUnit, Side} from './reading';
import type {Repeat} from './repeat';
import {workRun} from './run';
import {blankOtherSizes} from './sizeLists';
import {
  BEGINNING,
  ENDING,
  HANDIWORK,
  isNotation,
  isStitching,
  RESHAPING,
  worksStitches,
} from './wording';
import {anyOf, blank, re} from './words';

export interface Setup {
  lineIndex: number;
  reading: RowReading;
}

export interface FollowedStep {
  lines: LineReading[];
  /** In working order. */
  work: (Run | Setup)[];
}

/** Other prose is not worth the row grammar's time. */
const MAY_SET_UP = re`${BEGINNING}|${ENDING}|^.{0,30}$|^\W*(?:with|using|in)\b
  |\b${anyOf('change switch (?:re)?join pick holders? hold (?:waste|scrap)_yarn markers? pm (?:bind|cast)_off')}\b`;
const CIRCULAR = /\b(?:ring|magic|mr|in the r(?:ou)?nd|around)\b/;

const isUnlabelledRow = ({words}: Line) =>
  (worksStitches(words) || /^mr ?\d/.test(words)) &&
  isNotation(words, 0.9) &&
  /,|\b\d+ ?[a-z]{2}|[a-z] \d+$|\b(?:across|around|in|into|to|mr|x ?\d+)\b/.test(words) &&
  !HANDIWORK.test(words) &&
  !/=|^join|\b(?:cast|bind|pick|bo|co)\b/.test(words);

/**
 * Lines of stitches with no label are rows where the step labels none.
 * So is the one before "Round 2".
 */
function withUnlabelledRows(turns: Turn[]): Turn[] {
  const first = turns.findIndex(({line}) => asksForRows(line));
  const implied = turns[first]?.number === 2 ? first - 1 : -1;
  return turns.map((turn, index) =>
    (first < 0 || index === implied) && isUnlabelledRow(turn.line)
      ? {...turn, rows: 1, number: first < 0 ? null : 1}
      : turn,
  );
}

/** Follows a pattern step by step as a maker would, in its first size. */
export class Follower {
  private reader: RowReader;
  private history = new History();
  private edge: Edge = {fabric: fabricOf(null), others: []};
  private unit: RowUnit = 'row';
  /** The side of the next flat row. */
  private side: Side | null = 'right';
  /** The number of the last row, counting on through rows that print none. */
  private number: number | null = null;
  /** Nothing has been worked since the last heading or the end of a piece. */
  private fresh = true;
  private piece: string | undefined;
  private heading: string | undefined;
  /** The sizes that the lines are now for. */
  private branch: number[];

  constructor(private instructions: Instructions) {
    this.reader = cachedReader(instructions);
    this.branch = instructions.sizes.map((_, index) => index);
  }

  follow(step: Step, stepIndex: number): FollowedStep {
    this.open(step);
    const texts = step.text.split('\n');
    const branchings = new Map<number, boolean>();
    const parsed = readLines(
      texts.map((text, index) => this.inFirstSize(text, lost => branchings.set(index, lost))),
    );
    const lines = texts.map((text, index): LineReading => {
      const {from = null, to = null} = parsed[index]?.label?.ranges[0] ?? {};
      return {text, from, to, unit: null, stitches: parsed[index]?.printed ?? null, verdict: null};
    });

    const work: FollowedStep['work'] = [];
    for (const turn of withUnlabelledRows(inWorkingOrder(parsed))) {
      const {line, lineIndex} = turn;
      const shown = lines[lineIndex];
      if (branchings.get(lineIndex)) this.edge = doubted(this.edge);
      if (!shown) continue;
      this.prepare(turn);
      if (turn.rows === null && line.repeats.length === 0) {
        const reading = this.passBy(line);
        if (reading) work.push({lineIndex, reading});
        if (reading?.kind === 'setup' && BEGINNING.test(line.words))
          shown.stitches ??= reading.makes || null;
      } else {
        const own = {
          stepIndex,
          lineIndex,
          text: shown.text,
          instruction: line.instruction,
          number: turn.number,
          side: line.label?.side ?? null,
        };
        for (const repeat of this.repeatsOf(turn)) {
          const {run, verdict, total} = this.work(turn, {...own, unit: this.unit}, repeat);
          if (run.rows > 0) work.push(run);
          if (!shown.verdict || shown.verdict.kind === 'agreed') shown.verdict = verdict;
          shown.unit = this.unit;
          shown.stitches = line.printed ?? total;
        }
      }
      if (ENDING.test(line.words) && !/\b(?:not|n't|without)\b/.test(line.words)) this.fresh = true;
    }
    return {lines, work};
  }

  private open({piece, heading}: Step) {
    if (piece !== this.piece) {
      this.edge = this.fresh ? doubted(this.edge) : presumed(this.edge);
      this.heading = undefined;
    } else if (heading) {
      this.edge = presumed(this.edge);
    }
    this.fresh ||= piece !== this.piece || heading !== undefined;
    this.piece = piece;
    this.heading = heading ?? this.heading;
    this.history.open([piece, this.heading].flatMap(name => name ?? []));
  }

  private inFirstSize(text: string, onBranch: (countIsLost: boolean) => void): string {
    const {sizes} = this.instructions;
    if (sizes.length < 2) return text;
    const branch = readBranch(text, sizes);
    if (branch) {
      onBranch(branch.sizes[0] !== this.branch[0]);
      this.branch = branch.sizes;
    }
    const line = blankOtherSizes(
      blank(text, {start: 0, end: branch?.end ?? 0}),
      sizes.length,
      this.branch[0] ?? 0,
    );
    return this.branch.length < sizes.length ? blankOtherSizes(line, this.branch.length, 0) : line;
  }

  /** Notices a new piece, a change between rows and rounds, and rows that the text leaves out. */
  private prepare({line, number}: Turn) {
    const restarts = number !== null && number <= 1 && this.number !== null && this.number >= 1;
    if ((this.fresh || restarts) && (number ?? 0) <= 1 && BEGINNING.test(line.words)) {
      const {fabric} = this.edge;
      this.edge = presumed({fabric: fabricOf(0, fabric.colour), others: [fabric]});
      [this.unit, this.side, this.number, this.fresh] = ['row', 'right', null, false];
    } else if (number !== null && number !== (this.number ?? Math.min(0, number - 1)) + 1) {
      this.edge = number > (this.number ?? 0) + 2 ? doubted(this.edge) : presumed(this.edge);
    }
    const circular = CIRCULAR.test(line.words) && !HANDIWORK.test(line.words);
    this.unit =
      line.label?.unit ??
      line.repeats[0]?.unit ??
      (circular && this.number === null ? 'round' : this.unit);
    this.side = line.label?.side ?? this.side;
  }

  /** Takes in a line that is no row: a cast-on, a change of yarn, a remark. */
  private passBy({instruction, words, printed}: Line): RowReading | null {
    const {edge} = this;
    const read =
      MAY_SET_UP.test(words) || isNotation(words, 0.5)
        ? this.reader.read(instruction, edge.fabric, {printed, unit: this.unit})
        : null;
    const reading = read?.kind === 'prose' ? null : read;
    if (reading?.verdict.kind === 'agreed') {
      const holds = reading.fabric.count === edge.fabric.count;
      this.edge = {fabric: reading.fabric, others: holds ? edge.others : []};
      if (reading.kind === 'row' || (!holds && edge.fabric.count !== 0))
        this.edge = presumed(this.edge);
    } else if (RESHAPING.test(words) || BEGINNING.test(words) || isStitching(words)) {
      this.edge = doubted(edge);
    } else if (
      reading ||
      (/\d (?:sts|stitches)\b(?! apart)/.test(words) && !HANDIWORK.test(words))
    ) {
      this.edge = presumed(edge);
    }
    if (printed !== null) this.edge = counted(this.edge, printed);
    return reading;
  }

  private repeatsOf({line, rows}: Turn): (Repeat | null)[] {
    const [first, second] = line.repeats;
    if (!first) return [null];
    if (rows === null) return line.repeats;
    const {subject} = first;
    if (subject.kind === 'fabric' && subject.name === 'even') {
      const {verdict} = this.reader.read(line.instruction, this.edge.fabric, {
        printed: null,
        unit: this.unit,
      });
      if (verdict.kind === 'agreed') return [null];
    }
    return [second ? {...first, altered: true} : first];
  }

  private work(turn: Turn, own: Source, repeat: Repeat | null) {
    const {reader, history, edge, side, number: lastNumber} = this;
    const worked = workRun(turn, own, repeat, {reader, history, edge, side, lastNumber});
    const {rows} = worked.run;
    this.edge = worked.edge;
    if (rows === 0) return worked;
    history.add(worked.run);
    this.fresh = false;
    this.number = rows === Infinity ? null : (turn.number ?? (lastNumber ?? 0) + 1) + rows - 1;
    this.side = this.sideAfter(rows, turn.line.words);
    return worked;
  }

  private sideAfter(rows: number, words: string): Side | null {
    if (
      /^purl\W*$|\b(?:end|finish)\w* (?:with|on|after) an? (?:purl|p|ws|wrong)\b/.test(words) &&
      (rows > 1 || !this.side)
    )
      return 'right';
    if (rows === Infinity || this.side === null) return null;
    return (this.side === 'right') === (rows % 2 === 0) ? 'right' : 'wrong';
  }
}

import {readSteps, type Instructions} from '@loopling/craft';
import {crochetMover} from './crochetMoves';
import {knitMover} from './knitMoves';
import type {Move, Mover} from './moves';

/** A row, or a line between rows, with the moves that show it. */
export interface Scene {
  /** Null for a line that is no row. */
  label: string | null;
  piece: string | undefined;
  text: string;
  stepIndex: number;
  /** The line of the step that asks for a row: its own, or one that repeats it. */
  askedBy?: number;
  rowsDone: number;
  total: number | null;
  moves: Move[];
}

/** Past this many stitches, a project is split by step and a repeat is shown once. */
export const MOST_STITCHES = 3000;
const SHOWN_OF_A_RUN = 4;
const ROWS_OF_A_SHORT_REPEAT = 4;

/** Each step's scenes, in working order; null for a step with a stitch that cannot be shown. */
export function scenesOf(instructions: Instructions): (Scene[] | null)[] {
  const {craft, steps} = instructions;
  const beginPiece = () => (craft === 'knit' ? knitMover() : crochetMover(instructions));
  let mover = beginPiece();
  const lastWork = new Map<Mover, Move[]>();

  const byStep = readSteps(instructions).map((reading, stepIndex) => {
    const {piece} = steps[stepIndex]!;
    if (piece !== undefined && piece !== steps[stepIndex - 1]?.piece) mover = beginPiece();
    const scenes: Scene[] = [];
    let [rowsDone, linesDone, shown] = [0, 0, true];

    function add(text: string, moves: Move[], row?: Pick<Scene, 'label' | 'total' | 'askedBy'>) {
      if (moves.some(({clips}) => clips.length > 0))
        scenes.push({label: null, total: null, ...row, piece, text, stepIndex, rowsDone, moves});
    }
    function finishLinesBefore(lineIndex: number) {
      for (const {text, verdict} of reading.lines.slice(linesDone, lineIndex)) {
        if (!verdict || /fasten off/i.test(text)) add(text, mover.words(text));
      }
      linesDone = Math.max(linesDone, lineIndex);
    }

    for (const work of reading.work()) {
      finishLinesBefore(work.lineIndex);
      const stitches = work.stitches() ?? (work.kind === 'setup' ? [] : null);
      const moves = stitches && mover.work(work, stitches);
      shown &&= moves !== null;
      if (moves?.length !== 0) lastWork.set(mover, moves ?? []);
      if (work.kind === 'setup') add(work.text, moves ?? []);
      else {
        const label = `${work.unit === 'row' ? 'Row' : 'Round'} ${work.number ?? rowsDone + 1}`;
        add(work.text, moves ?? [], {label, total: work.total, askedBy: work.lineIndex});
        rowsDone++;
      }
    }
    finishLinesBefore(reading.lines.length);
    return shown ? scenes : null;
  });

  // Nobody turns a piece that is finished.
  for (const moves of lastWork.values())
    if (moves.at(-1)?.clips[0] === `turn-${craft}`) moves.pop();
  return byStep;
}

export const stitchesIn = (scenes: Scene[]) =>
  scenes.reduce((total, {moves}) => total + moves.filter(({span}) => span).length, 0);

/** The first few of each run of stitches, each with the moves that lead up to it. */
function abridged(moves: Move[]) {
  const seen = new Map<number, number>();
  const kept = moves.map(
    ({span}) =>
      span &&
      seen.set(span.start, (seen.get(span.start) ?? 0) + 1).get(span.start)! <= SHOWN_OF_A_RUN,
  );
  for (let at = moves.length - 1; at >= 0; at--) kept[at] ??= kept[at + 1] ?? true;
  return moves.filter((_, at) => kept[at]);
}

/** One pass of each long repeat. A short one stays, since it is often a part of that pass. */
export function withoutLongRepeats(ofStep: Scene[]): Scene[] {
  return ofStep.filter(
    ({label, text, askedBy}, at) =>
      !label ||
      ofStep.findIndex(scene => scene.text === text) === at ||
      ofStep.filter(scene => scene.askedBy === askedBy).length <= ROWS_OF_A_SHORT_REPEAT,
  );
}

/** A long step with each of its rows once and, if that is still long, its runs cut short too. */
export function withOnePass(scenes: Scene[]): Scene[] {
  if (stitchesIn(scenes) <= MOST_STITCHES) return scenes;
  const seen = new Set<string>();
  const once = scenes.filter(({label, text}) => !label || (!seen.has(text) && seen.add(text)));
  if (stitchesIn(once) <= MOST_STITCHES) return once;
  return once.map(scene => ({...scene, moves: abridged(scene.moves)}));
}

import type {Move} from './move';
import {changedFrom, type Position} from './position';

export const MOVE_KINDS = [
  'row',
  'rowBack',
  'stitch',
  'stitchBack',
  'repeat',
  'repeatBack',
  'done',
  'open',
  'jump',
  'unravel',
  'edit',
  'reset',
  'resetRows',
  'restore',
] as const satisfies Move['kind'][];

export interface HistoryEntry {
  /** Seconds since 1970. */
  at: number;
  did: Move['kind'];
  /** What the move changed, as it stood before. */
  was: Partial<Position>;
}

/** The history is written with every tap, so it is held to a size: about twenty moves. */
const HISTORY_CHARACTERS = 900;

const isStitchRun = ({did, was}: HistoryEntry) =>
  did === 'stitch' && Object.keys(was).join() === 'stitch';

/** Adds a move to a history, newest first. Stitches share an entry, or one row would fill it. */
export function withMove(
  history: readonly HistoryEntry[],
  move: {did: Move['kind']; at: number; before: Position; after: Position},
): HistoryEntry[] {
  const entry = {at: move.at, did: move.did, was: changedFrom(move.before, move.after)};
  const [latest, ...older] = history;
  if (latest && isStitchRun(latest) && isStitchRun(entry))
    return [{...latest, at: move.at}, ...older];
  let room = HISTORY_CHARACTERS - JSON.stringify(entry).length;
  return [entry, ...history.filter(kept => (room -= JSON.stringify(kept).length) >= 0)];
}

/** Takes back the latest move, which in a run of stitches is one stitch. */
export function undone(position: Position, history: HistoryEntry[]) {
  const [latest, ...older] = history;
  if (!latest) return {position, history};
  if (isStitchRun(latest) && position.stitch - latest.was.stitch! > 1) {
    return {position: {...position, stitch: position.stitch - 1}, history};
  }
  return {position: {...position, ...latest.was}, history: older};
}

/** Each entry with the position that it led to. */
export function retraced(position: Position, history: readonly HistoryEntry[]) {
  let before = position;
  return history.map(entry => {
    const after = before;
    before = {...after, ...entry.was};
    return {at: entry.at, did: entry.did, before, after};
  });
}

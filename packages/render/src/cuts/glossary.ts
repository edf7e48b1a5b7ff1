import type {Craft, FoundTerm} from '@loopling/craft';
import {isInvisibleDecrease, shotsOf} from './shots';

export type WrittenTerm = FoundTerm & {written: string; craft: Craft};

/** Abbreviations of moves that are no stitch, by what they stand for. */
const MOVES: Record<Craft, Map<string, string>> = {
  crochet: new Map([
    ['back loop only', 'sc-blo'],
    ['through the back loop', 'sc-blo'],
    ['front loop only', 'sc-flo'],
    ['space', 'sc-in-space'],
    ['turning chain', 'turn-crochet'],
    ['yarn over', 'ch'],
    ['yarn over hook', 'ch'],
    ['yarn round hook', 'ch'],
    ['fasten off', 'fasten-off'],
  ]),
  knit: new Map([
    ['through the back loop', 'k-tbl'],
    ['with the yarn in front', 'yarn-forward'],
    ['with the yarn behind', 'yarn-back'],
    ['knitwise', 'slip-knitwise'],
    ['purlwise', 'slip'],
    ['pass the slipped stitch over', 'psso'],
    ['pass the 2 slipped stitches over', 'psso'],
    ['cable needle', 'cable-front'],
    ['fasten off', 'fasten-off-knit'],
  ]),
};

/** The clip that teaches what is new in a stitch or a move, for a link from its abbreviation. */
export function techniqueOf({form, name, meaning, written, craft}: WrittenTerm) {
  if (!form) return MOVES[craft].get(name) ?? null;
  if (isInvisibleDecrease(form, `${written} ${meaning}`)) return 'inv-dec';
  return shotsOf(form)?.clips.at(-1) ?? null;
}

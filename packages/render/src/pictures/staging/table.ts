import {type Strand, TURN, boxOf} from '../strands';

/**
 * Ripples what lies on a table, in place: never quite square, and with `folds` in soft diagonal
 * waves. The cloth gathers towards each crest instead of stretching over it.
 */
export function rumple(strands: readonly Strand[], folds: number) {
  const {size} = boxOf(strands);
  const wave = TURN / Math.max(16, 0.4 * Math.max(size[0], size[1]));
  for (const {points} of strands) {
    for (let at = 0; at < points.length; at += 3) {
      const x = points[at]!;
      const y = points[at + 1]!;
      points[at]! += 0.14 * Math.sin(0.27 * y + 1);
      points[at + 1]! += 0.14 * Math.sin(0.23 * x);
      if (!folds) {
        points[at + 2]! += 0.22 * Math.sin(0.3 * x + 0.17 * y);
        continue;
      }
      const along = (0.6 * x + 0.8 * y) * wave;
      const across = (0.8 * x - 0.6 * y) * wave;
      const phase = across + 0.9 * Math.sin(0.33 * along + 0.4 * across);
      const depth = (folds * (0.62 + 0.25 * Math.sin(0.3 * along - 0.55 * across + 1))) / wave;
      const crest = Math.cos(phase);
      const gather = 0.6 * wave * depth * depth * Math.sin(phase) * crest;
      points[at]! += 0.8 * gather;
      points[at + 1]! -= 0.6 * gather;
      points[at + 2]! += depth * (crest + 0.44 * crest * crest);
    }
  }
}

/** Lays what was built upright on its back, in place. */
export function layDown(strands: readonly Strand[]) {
  for (const {points} of strands) {
    for (let at = 0; at < points.length; at += 3) {
      const up = points[at + 1]!;
      points[at + 1] = points[at + 2]!;
      points[at + 2] = -up;
    }
  }
}

import {RECIPES, type RecipeId} from '@loopling/craft';

/** The two classes that are no stitch of the list. */
export const OTHER_STITCH = 'other';
export const NO_FABRIC = 'none';

const SHOWN = 3;

/** A linear classifier on the backbone's features, scaled so that its softmax is calibrated. */
export interface Head {
  /** Below this confidence the answer is "not sure". */
  threshold: number;
  classes: {label: string; bias: number; weights: number[]}[];
}

export interface Candidate {
  stitch: RecipeId;
  confidence: number;
}

export type Scores = {label: string; score: number}[];

export const scoresOf = ({classes}: Pick<Head, 'classes'>, features: ArrayLike<number>): Scores =>
  classes.map(({label, bias, weights}) => ({
    label,
    score: weights.reduce((total, weight, at) => total + weight * features[at]!, bias),
  }));

/** The likeliest stitches, best first, and the reason not to trust the first if there is one. */
export function judge(scores: Scores, threshold: number) {
  const ranked = scores.toSorted((a, b) => b.score - a.score);
  const top = ranked[0]!;
  const total = ranked.reduce((sum, {score}) => sum + Math.exp(score - top.score), 0);
  const candidates = ranked
    .filter(({label}) => label in RECIPES)
    .slice(0, SHOWN)
    .map(({label, score}): Candidate => ({
      stitch: label as RecipeId,
      confidence: Math.exp(score - top.score) / total,
    }));
  const unsure = top.label === OTHER_STITCH || candidates[0]!.confidence < threshold;
  return {
    candidates,
    doubt: top.label === NO_FABRIC ? 'no_fabric' : unsure ? 'not_sure' : null,
  } as const;
}

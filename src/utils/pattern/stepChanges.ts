import {joinSteps, splitStep} from '@loopling/craft';
import type {Edited, EditedStep, OwnTargets} from './targets';

export interface StepSettings extends Pick<EditedStep, 'piece' | 'copies' | 'heading'> {
  own: OwnTargets;
}

export type StepChange = {stepIndex: number} & (
  | {kind: 'addBelow' | 'delete' | 'moveUp' | 'moveDown' | 'join'}
  | {kind: 'split'; lineIndex: number}
  | {kind: 'settings'; settings: StepSettings}
);

/** The first and last step of the piece that holds this one. */
function pieceAround(steps: readonly EditedStep[], at: number) {
  const inPiece = (other: number) => other in steps && steps[other]?.piece === steps[at]?.piece;
  let [first, last] = [at, at];
  while (inPiece(first - 1)) first -= 1;
  while (inPiece(last + 1)) last += 1;
  return {first, last};
}

/** A name holds from its step to the end of the piece, so it can rename a piece or start one. */
function withSettings(steps: EditedStep[], at: number, {piece, copies, ...rest}: StepSettings) {
  const renamedTo = pieceAround(steps, at).last;
  const named = steps.map((step, each) =>
    each < at || each > renamedTo ? step : {...step, piece, ...(each === at && rest)},
  );
  const {first, last} = pieceAround(named, at);
  return named.map((step, each) => (each < first || each > last ? step : {...step, copies}));
}

/** Targets that were set for other rows than a step now has no longer hold. */
const followingText = (steps: EditedStep[], ...changed: number[]) =>
  steps.map((step, at) => (changed.includes(at) ? {...step, own: {}} : step));

export function changeSteps(pattern: Edited, change: StepChange): EditedStep[] {
  const {steps} = pattern;
  const at = change.stepIndex;
  const step = steps[at];
  if (!step) return steps;
  const others = steps.filter((_, each) => each !== at);
  const placedAt = (to: number, placed: EditedStep, among: EditedStep[]) => [
    ...among.slice(0, to),
    placed,
    ...among.slice(to),
  ];

  switch (change.kind) {
    case 'addBelow':
      return placedAt(
        at + 1,
        {...step, text: '', heading: undefined, videoId: null, own: {}},
        steps,
      );
    case 'delete':
      return others.length > 0 ? others : steps;
    case 'moveUp':
      return placedAt(Math.max(at - 1, 0), step, others);
    case 'moveDown':
      return placedAt(at + 1, step, others);
    case 'join':
      return followingText(joinSteps(pattern, at), at);
    case 'split':
      return followingText(splitStep(pattern, at, change.lineIndex), at, at + 1);
    case 'settings':
      return withSettings(steps, at, change.settings);
  }
}

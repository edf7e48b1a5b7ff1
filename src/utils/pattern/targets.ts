import {retarget, type Step} from '@loopling/craft';
import type {Editable} from '@storage/patterns';

export const TARGETS = ['targetRows', 'targetStitches', 'repeats'] as const;
export type OwnTargets = Partial<Pick<Step, (typeof TARGETS)[number]>>;

/** While a step is edited, its targets follow its text, bar those that the user set. */
export type EditedStep = Step & {own?: OwnTargets};
export type Edited = Omit<Editable, 'steps'> & {steps: EditedStep[]};

/** A stored target that the text does not give can only be the user's. */
export function noteOwnTargets(pattern: Editable): Edited {
  const fromText = retarget(pattern);
  const steps = pattern.steps.map((step, at) => {
    const differing = TARGETS.filter(target => step[target] !== fromText[at]?.[target]);
    return {...step, own: Object.fromEntries(differing.map(target => [target, step[target]]))};
  });
  return {...pattern, steps};
}

export function settleTargets(pattern: Edited): Editable {
  const steps = retarget(pattern).map((fromText, at) => {
    const own = pattern.steps[at]?.own;
    const step: EditedStep = {...fromText, ...own};
    delete step.own;
    if (own?.repeats !== undefined) delete step.openEnded;
    return step;
  });
  return {...pattern, steps};
}

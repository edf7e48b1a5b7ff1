import type {Instructions, Step} from '../pattern';
import {readLines} from '../steps/line';
import {retarget} from '../steps/targets';
import {cutIntoSteps} from './blocks';
import {untargetedStep} from './limits';

/** Lines whose piece and heading are already known. */
export interface Stretch extends Pick<Step, 'piece' | 'copies' | 'heading'> {
  lines: string[];
}

/** Cuts stretches into steps with targets, as `readDocument` does. Every line is kept, in order. */
export function composeSteps(stretches: Stretch[], wording: Omit<Instructions, 'steps'>): Step[] {
  const steps = stretches.flatMap(stretch => {
    const entries = readLines(stretch.lines).map((line, at) => ({line, text: stretch.lines[at]!}));
    return cutIntoSteps(entries, wording.sizes).map(text => untargetedStep(text, stretch));
  });
  return retarget({...wording, steps});
}

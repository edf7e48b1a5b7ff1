import type {Craft, Instructions, Step} from '../../pattern';
import {retarget} from '../targets';

type Draft = string[] | (Partial<Step> & {lines: string[]});

/** Instructions from the lines of each step, with their targets read. */
export function instructionsOf(craft: Craft, drafts: Draft[], sizes: string[] = []): Instructions {
  const steps = drafts.map((draft, index) => {
    const {lines, ...rest} = Array.isArray(draft) ? {lines: draft} : draft;
    return {
      index,
      text: lines.join('\n'),
      targetRows: null,
      targetStitches: null,
      repeats: null,
      videoId: null,
      ...rest,
    };
  });
  const instructions: Instructions = {
    craft,
    terms: 'us',
    sizes,
    abbreviations: [],
    notes: '',
    steps,
  };
  return {...instructions, steps: retarget(instructions)};
}

import {PATTERN_LIMITS, type Instructions, type Step} from '../pattern';
import {Follower, runsOf, type FollowedStep} from './follower';

type RowTargets = Pick<Step, 'targetRows' | 'repeats' | 'openEnded'>;

const countable = (count: number | null) => (count && count <= PATTERN_LIMITS.count ? count : null);

function rowTargets(followed: FollowedStep): RowTargets {
  const runs = runsOf(followed);
  const last = runs.at(-1);
  if (!last) return {targetRows: null, repeats: null};
  const before = runs.slice(0, -1).reduce((sum, run) => sum + run.rows, 0);
  const rows = before + last.rows;
  const repeatsTheRest = last.repeats && !last.label && before === last.period;
  const targetRows = countable(last.period);
  if (targetRows && (repeatsTheRest || before === 0)) {
    if (rows === Infinity) return {targetRows, repeats: null, openEnded: true};
    const passes = rows / targetRows;
    const inPasses = targetRows > 1 && passes > 1 && Number.isInteger(passes);
    if (inPasses && countable(passes)) return {targetRows, repeats: passes};
  }
  return {targetRows: countable(rows), repeats: null};
}

/** The steps numbered in order, each with the targets that its text gives. */
export function retarget(instructions: Instructions): Step[] {
  const follower = new Follower(instructions);
  return instructions.steps.map((step, index) => {
    const followed = follower.follow(step, index);
    const lastRow = followed.lines[runsOf(followed).at(-1)?.lineIndex ?? -1];
    const retargeted = {...step, index, targetStitches: countable(lastRow?.stitches ?? null)};
    delete retargeted.openEnded;
    return {...retargeted, ...rowTargets(followed)};
  });
}

/** Cuts a step in two, so that the second begins at `lineIndex`. */
export function splitStep(
  instructions: Instructions,
  stepIndex: number,
  lineIndex: number,
): Step[] {
  const steps = instructions.steps.flatMap((step, index) => {
    const lines = step.text.split('\n');
    if (index !== stepIndex || lineIndex < 1 || lineIndex >= lines.length) return [step];
    const second = {...step, text: lines.slice(lineIndex).join('\n'), videoId: null};
    delete second.heading;
    return [{...step, text: lines.slice(0, lineIndex).join('\n')}, second];
  });
  return retarget({...instructions, steps});
}

/** Adds the next step to this one. Its heading, or its piece if that differs, becomes a line. */
export function joinSteps(instructions: Instructions, stepIndex: number): Step[] {
  const steps = [...instructions.steps];
  const [first, second] = [steps[stepIndex], steps[stepIndex + 1]];
  if (first && second) {
    const piece = second.piece === first.piece ? undefined : pieceTitle(second);
    const text = [first.text, piece, second.heading, second.text].filter(Boolean).join('\n');
    steps.splice(stepIndex, 2, {...first, text});
  }
  return retarget({...instructions, steps});
}

/** "Ear (make 2)". */
export const pieceTitle = ({piece, copies}: Step) =>
  [piece, copies && `(make ${copies})`].filter(Boolean).join(' ');

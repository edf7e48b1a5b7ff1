import {patternTextSchema, stepSchema} from '@loopling/contract';
import {readSteps} from '@loopling/craft';
import {entriesOf, fieldText, fieldValue, type TextField} from './fields';
import type {LinePlace} from './outline';
import {changeSteps, type StepChange} from './stepChanges';
import type {Edited} from './targets';

/** Something that is edited as text. */
export type Place =
  | {kind: 'field'; field: TextField}
  | {kind: 'step'; stepIndex: number}
  | ({kind: 'line'} & LinePlace);

export type Problem = 'tooLong' | 'abbreviation' | 'noSteps' | 'noTitle';

export interface Typing {
  place: Place;
  text: string;
  /** Each keystroke is applied to this, so that the text may grow to several lines and shrink again. */
  before: Edited;
  /** While there is one, the pattern keeps the last text that had none. */
  problem: Problem | null;
}

export interface Editing {
  pattern: Edited;
  /** For Undo, the latest last. */
  past: Edited[];
  typing: Typing | null;
}

export type Edit =
  | {kind: 'open'; place: Place}
  | {kind: 'type'; text: string}
  | {kind: 'replace'; place: Place; text: string}
  | {kind: 'finish' | 'undo'}
  | {kind: 'cancel'}
  | {kind: 'choose'; choice: Partial<Pick<Edited, 'craft' | 'terms' | 'category'>>}
  | StepChange;

const UNDO_STEPS = 50;

const linesAt = (pattern: Edited, stepIndex: number) =>
  (pattern.steps[stepIndex]?.text ?? '').split('\n');

function textAt(pattern: Edited, place: Place) {
  if (place.kind === 'field') return fieldText(pattern, place.field);
  const lines = linesAt(pattern, place.stepIndex);
  return place.kind === 'step' ? lines.join('\n') : (lines[place.lineIndex] ?? '');
}

function withField(pattern: Edited, field: TextField, text: string): Edited | Problem {
  const {data, error} = patternTextSchema.shape[field].safeParse(fieldValue(field, text));
  if (error) return error.issues[0]?.code === 'too_big' ? 'tooLong' : 'abbreviation';
  return field === 'title' && data === '' ? 'noTitle' : {...pattern, [field]: data};
}

function withText(pattern: Edited, place: Place, typed: string): Edited | Problem {
  if (typed === textAt(pattern, place)) return pattern;
  if (place.kind === 'field') return withField(pattern, place.field, typed);
  const lines =
    place.kind === 'step'
      ? entriesOf(typed)
      : linesAt(pattern, place.stepIndex).flatMap((line, at) =>
          at === place.lineIndex ? entriesOf(typed) : line,
        );
  const text = lines.join('\n');
  if (!stepSchema.shape.text.safeParse(text).success) return 'tooLong';
  if (text === '' && pattern.steps.length === 1) return 'noSteps';
  const steps = pattern.steps.map((step, at) => (at === place.stepIndex ? {...step, text} : step));
  return {...pattern, steps};
}

export function withoutEmptySteps(pattern: Edited): Edited {
  const steps = pattern.steps.filter(step => step.text !== '');
  return steps.length === pattern.steps.length || steps.length === 0
    ? pattern
    : {...pattern, steps};
}

const movedOn = (past: Edited[], from: Edited, pattern: Edited): Editing => ({
  pattern,
  past: [...past, from].slice(-UNDO_STEPS),
  typing: null,
});

function finish({pattern, past, typing}: Editing): Editing {
  const tidied = withoutEmptySteps(pattern);
  return typing && pattern !== typing.before
    ? movedOn(past, withoutEmptySteps(typing.before), tidied)
    : {pattern: tidied, past, typing: null};
}

const open = (state: Editing, place: Place): Editing => ({
  ...state,
  typing: {place, text: textAt(state.pattern, place), before: state.pattern, problem: null},
});

/** All that can be done to a pattern in the editor. */
export function applyEdit(state: Editing, edit: Edit): Editing {
  const {typing} = state;
  if (edit.kind === 'type') {
    if (!typing) return state;
    const result = withText(typing.before, typing.place, edit.text);
    return typeof result === 'string'
      ? {...state, typing: {...typing, text: edit.text, problem: result}}
      : {...state, pattern: result, typing: {...typing, text: edit.text, problem: null}};
  }
  if (edit.kind === 'cancel') return typing ? finish({...state, pattern: typing.before}) : state;
  // Anything else closes the text box, which must not drop what is in it.
  if (typing?.problem) return state;

  const finished = finish(state);
  const {pattern, past} = finished;
  /** Closing the text box removes a step that it left empty, and the later ones move up. */
  const shifted = <At extends {stepIndex: number}>(at: At): At => ({
    ...at,
    stepIndex: state.pattern.steps.slice(0, at.stepIndex).filter(step => step.text !== '').length,
  });
  const isGone = ({stepIndex}: {stepIndex: number}) => !state.pattern.steps[stepIndex]?.text;

  switch (edit.kind) {
    case 'finish':
      return finished;
    case 'open':
      if (edit.place.kind === 'field') return open(finished, edit.place);
      return isGone(edit.place) ? state : open(finished, shifted(edit.place));
    case 'replace': {
      const opened = applyEdit(state, {kind: 'open', place: edit.place});
      return finish(applyEdit(opened, {kind: 'type', text: edit.text}));
    }
    case 'undo':
      return {pattern: past.at(-1) ?? pattern, past: past.slice(0, -1), typing: null};
    case 'choose':
      return movedOn(past, pattern, {...pattern, ...edit.choice});
    default: {
      if (isGone(edit)) return finished;
      const change = shifted(edit);
      const changed = {...pattern, steps: changeSteps(pattern, change)};
      return change.kind === 'addBelow'
        ? open({...finished, pattern: changed}, {kind: 'step', stepIndex: change.stepIndex + 1})
        : movedOn(past, pattern, changed);
    }
  }
}

/** Whether the text box holds this line of the pattern just now. */
export function isBeingTyped(typing: Typing | null, {stepIndex, lineIndex}: LinePlace) {
  const place = typing?.place;
  if (!place || place.kind === 'field' || place.stepIndex !== stepIndex) return false;
  if (place.kind === 'step') return true;
  return (
    lineIndex >= place.lineIndex && lineIndex < place.lineIndex + entriesOf(typing.text).length
  );
}

/** How the lines in the text box read. Later steps are not looked at. */
export function readTypedLines({pattern, typing}: Editing) {
  if (!typing || typing.place.kind === 'field') return [];
  const {stepIndex} = typing.place;
  const lines = readSteps(pattern)[stepIndex]?.lines ?? [];
  return lines.filter((_, lineIndex) => isBeingTyped(typing, {stepIndex, lineIndex}));
}

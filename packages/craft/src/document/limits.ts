import {PATTERN_LIMITS, type PatternText, type Step} from '../pattern';

/** Cuts between characters, never through one. */
const cut = (text: string, length: number) =>
  text.length > length ? text.slice(0, length).replace(/[\ud800-\udbff]$/, '') : text;
const name = (text: string) => cut(text, PATTERN_LIMITS.name);
const line = (text: string) => cut(text, PATTERN_LIMITS.line);
const few = <Entry>(entries: Entry[]) => entries.slice(0, PATTERN_LIMITS.entries);

export const untargetedStep = (
  text: string,
  {piece, copies, heading}: Pick<Step, 'piece' | 'copies' | 'heading'>,
): Step => ({
  index: 0,
  text,
  targetRows: null,
  targetStitches: null,
  repeats: null,
  videoId: null,
  ...(piece ? {piece: name(piece)} : {}),
  ...(copies ? {copies: Math.min(copies, PATTERN_LIMITS.entries)} : {}),
  ...(heading ? {heading: name(heading)} : {}),
});

/** Trims the details to what a pattern may hold. Steps are never trimmed: null if they do not fit. */
export function withinLimits(pattern: PatternText): PatternText | null {
  const {steps} = pattern;
  if (steps.length === 0 || steps.length > PATTERN_LIMITS.entries) return null;
  if (steps.some(({text}) => text.length > PATTERN_LIMITS.text)) return null;
  return {
    ...pattern,
    title: name(pattern.title),
    designer: name(pattern.designer),
    copyright: line(pattern.copyright),
    materials: few(pattern.materials).map(line),
    yarnWeight: line(pattern.yarnWeight),
    toolSize: line(pattern.toolSize),
    gauge: line(pattern.gauge),
    finishedSize: line(pattern.finishedSize),
    sizes: few(pattern.sizes).map(name),
    abbreviations: few(pattern.abbreviations).map(({term, meaning}) => ({
      term: name(term),
      meaning: line(meaning),
    })),
    notes: cut(pattern.notes, PATTERN_LIMITS.text),
  };
}

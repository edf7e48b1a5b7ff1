import type {Abbreviation, PatternText} from '@loopling/craft';

/** In the order of a printed pattern. */
export const FACTS = [
  'yarnWeight',
  'toolSize',
  'materials',
  'gauge',
  'finishedSize',
  'sizes',
  'abbreviations',
  'notes',
] as const;
export const TEXT_FIELDS = ['title', 'designer', ...FACTS, 'copyright'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

export const entriesOf = (text: string) =>
  text
    .split('\n')
    .map(entry => entry.trim())
    .filter(Boolean);

/** A field as the text that its owner edits. */
export function fieldText(pattern: PatternText, field: TextField): string {
  if (field === 'abbreviations')
    return pattern.abbreviations.map(({term, meaning}) => `${term} = ${meaning}`).join('\n');
  const value = pattern[field];
  return typeof value === 'string' ? value : value.join('\n');
}

function abbreviationOf(line: string): Abbreviation | null {
  const [, term, meaning] =
    /^([^=]+)=(.*)$/.exec(line) ?? /^(.+?)(?::| [-–—] )(.*)$/.exec(line) ?? [];
  return term && meaning !== undefined ? {term: term.trim(), meaning: meaning.trim()} : null;
}

/** The reverse of `fieldText`. What it gives is still to be checked against the pattern's schema. */
export function fieldValue(field: TextField, text: string): unknown {
  switch (field) {
    case 'abbreviations':
      return entriesOf(text).map(abbreviationOf);
    case 'materials':
      return entriesOf(text);
    case 'sizes':
      // On one line, they are as a pattern prints them: "S (M, L)".
      return entriesOf(text.trim().includes('\n') ? text : text.replace(/[,;()[\]]/g, '\n'));
    case 'title':
    case 'designer':
      return entriesOf(text).join(' ');
    default:
      return text.trim();
  }
}

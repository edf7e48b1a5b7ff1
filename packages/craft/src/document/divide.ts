import {readLabel, type Label} from '../steps/label';
import {readRepeats} from '../steps/repeat';
import {BEGINNING, isNotation} from '../steps/wording';
import {anyOf, everywhere, ORDINAL, plain, re, sentenceStarts, UNIT} from '../steps/words';
import {couldBeHeading, INLINE_LEVEL} from './headings';
import type {Passage} from './markup';
import {readField} from './topics';

const LABEL_START = everywhere(re`(?<=[ .,;)\]])\*{0,3}(?:(?:${UNIT}|r)\.? ?\d|${ORDINAL}
  |${anyOf('next last final set[_-]?up foundation inc dec increase decrease')} (?:\d+ |\([a-z]+\) )?${UNIT})`);
const LEADS_ON = re`(?:\b${anyOf(`as rep repeat of in into to and from for on at after before between through
  like work than until with the a every see`)}|&|\d(?:st|nd|rd|th),|\d ?-) ?$`;
const AFTER_SENTENCE = /[.!:)\]] ?$/;

/** Where further row labels begin within a paragraph. */
function labelStarts(words: string): number[] {
  const starts: number[] = [];
  const opening = readLabel(words);
  let taken = opening?.end ?? 0;
  let last = opening?.bare ? undefined : opening?.ranges.at(-1)?.to;
  for (const {index} of words.matchAll(LABEL_START)) {
    if (index <= taken + 1) continue;
    const before = words.slice(Math.max(0, index - 20), index);
    const rest = words.slice(index, index + 400);
    const label = LEADS_ON.test(before) ? null : readLabel(rest);
    if (!label || label.bare || label.end >= rest.length) continue;
    const marked = /^[^.]*:/.test(rest.slice(0, label.end));
    const follows = last !== undefined && label.ranges[0]?.from === last + 1;
    if (
      !marked &&
      !(
        (follows || AFTER_SENTENCE.test(before)) &&
        isNotation(rest.slice(label.end, label.end + 50))
      )
    )
      continue;
    starts.push(index);
    taken = index + label.end;
    last = label.ranges.at(-1)?.to;
  }
  return starts;
}

/** Whether a sentence after a row asks for further rows, rather than saying what the row is. */
function addsRows(sentence: string, label: Label | null): boolean {
  const [repeat] = readRepeats(sentence);
  if (!repeat || /^\W*\(/.test(sentence)) return false;
  const {subject, extent} = repeat;
  if (subject.kind === 'fabric') return extent.kind !== 'unstated';
  const own = label?.ranges.at(-1)?.to;
  return subject.kind === 'last' || own === undefined || (subject.ranges.at(-1)?.to ?? 0) >= own;
}

const INLINE_HEADING = /^\*{0,3}([^:.,;=]{3,45}): *(?=\S)/;
const SIZE_BRANCH = /^(?:for )?(?:all sizes|sizes? [^.:]{1,60}|[^.:]{1,40} only) ?:/;

/** Where a sentence must have a line of its own: a repeat, a size's branch, a run-in heading. */
function sentenceBreaks(words: string): number[] {
  const label = readLabel(words);
  const starts = [0, ...sentenceStarts(words).filter(start => start > (label?.end ?? 0) + 1)];
  let afterRepeat = false;
  return starts.filter((start, index) => {
    const sentence = words.slice(start, Math.min(starts[index + 1] ?? Infinity, start + 600));
    // A total belongs to the sentence before it.
    if (/^[([]?\d|^you (?:should|will|now)/.test(sentence) && !addsRows(sentence, label))
      return false;
    const repeats = (start > 0 || !label) && addsRows(sentence, label);
    const breaks =
      repeats ||
      afterRepeat ||
      SIZE_BRANCH.test(sentence) ||
      /^shape [^.:]{1,40}:/.test(sentence) ||
      /^[^.:,]{3,40}: *$/.test(sentence);
    afterRepeat = repeats;
    return start > 0 && breaks;
  });
}

const cutAt = (text: string, starts: number[]) =>
  [0, ...starts].map((start, index) => text.slice(start, starts[index]).trim()).filter(Boolean);

/** Divides a paragraph so that each row and each repeat of rows is a line. */
export function divide(passage: Passage, cased: boolean): Passage[] {
  const field = readField(passage.text);
  if (passage.level && passage.text.length < 80 && !readLabel(plain(passage.text))?.ranges.length)
    return [passage];
  const rows =
    field?.topic === 'gauge' && !/row 1/i.test(field.value)
      ? [passage.text]
      : cutAt(passage.text, labelStarts(plain(passage.text)));
  const texts =
    field && field.topic !== 'instructions'
      ? rows
      : rows.flatMap(row => cutAt(row, sentenceBreaks(plain(row))));
  return texts.flatMap((text, index) => {
    const line = {
      ...passage,
      text,
      apart: passage.apart && index === 0,
      level: texts.length > 1 ? 0 : passage.level,
    };
    const [lead, name = ''] = INLINE_HEADING.exec(text) ?? [];
    if (!lead || lead.startsWith('*') || readLabel(plain(text))) return [line];
    const rest = text.slice(lead.length);
    const topic = readField(text)?.topic;
    const opensPart = topic
      ? topic === 'finishing' || topic === 'instructions'
      : /^shape |\(make /i.test(name) ||
        (BEGINNING.test(plain(rest.slice(0, 60))) &&
          /\d/.test(rest) &&
          !/^(?:foundation|set|start|begin|cast|co\b|step|ch\b|mr\b|magic|f[a-z]?[sd]c|picot)/i.test(
            name,
          ));
    if (!opensPart || !couldBeHeading(`${name}:`, cased)) return [line];
    return [
      {...line, text: name, level: INLINE_LEVEL},
      {...line, text: rest, apart: false, level: 0},
    ];
  });
}

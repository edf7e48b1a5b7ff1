import {readLine, readLines, type Line} from '../steps/line';
import {BEGINNING} from '../steps/wording';
import {isMarked} from './headings';
import type {Passage} from './markup';
import {readDefinition, readField, topicOf, type Topic} from './topics';
import {instructs, isAdvert, isHandiwork, isWork} from './work';

export interface Entry extends Passage {
  line: Line;
}

/** A heading and what stands under it. */
export interface Section {
  heading: Passage | null;
  /** Null for a story or other matter around the pattern. */
  topic: Topic | null;
  entries: Entry[];
}

/** How far below a heading its first stitches may stand. */
const OPENING_LINES = 8;

export const isInstructions = (topic: Topic | null) =>
  topic === 'instructions' || topic === 'finishing';
const isList = (topic: Topic | null) =>
  topic !== null && topic !== 'notes' && !isInstructions(topic);

export const hasWork = ({topic, entries}: Section) =>
  isInstructions(topic) && entries.some(({line}) => isWork(line));

/** Cuts at headings. In a list, a short line is an item unless work follows it. */
function cutAtHeadings(passages: Passage[]): Section[] {
  const lines = readLines(passages.map(({text, level}) => (level ? '' : text)));
  const leadsToWork = (index: number) => {
    let headingsAllowed = passages[index]?.apart ? 1 : 0;
    for (const [i, {text, level}] of passages.slice(index + 1, index + OPENING_LINES).entries()) {
      const line = lines[index + 1 + i];
      if (level && (i > 0 || topicOf(text) || headingsAllowed-- === 0)) return false;
      if (line && isWork(line) && (line.label || !readDefinition(text))) return true;
    }
    return false;
  };

  const sections: Section[] = [];
  let open: Section = {heading: null, topic: null, entries: []};
  /** The heading that gave the open section its topic. */
  let parent: Passage | null = null;
  passages.forEach((passage, index) => {
    const topic = passage.level ? topicOf(passage.text) : null;
    const guessed = passage.level > 0 && !isMarked(passage) && !passage.strong;
    const isSupply =
      open.topic === 'materials' && (topic === 'yarn' || topic === 'tool') && !passage.apart;
    const isItem = guessed && (isSupply || (!topic && isList(open.topic) && !leadsToWork(index)));
    if (!passage.level || isItem) {
      open.entries.push({
        ...passage,
        level: 0,
        line: (!isItem && lines[index]) || readLine(passage.text),
      });
      return;
    }
    const isUnder =
      parent &&
      (open.entries.length === 0 ||
        /[®™]/.test(passage.text) ||
        (isMarked(parent) && passage.level > parent.level));
    const inherits = !topic && isUnder && !isInstructions(open.topic) && !leadsToWork(index);
    sections.push(open);
    open = {heading: passage, topic: inherits ? open.topic : topic, entries: []};
    if (!inherits) parent = passage;
  });
  return [...sections, open];
}

/** Rows can begin with no heading, under the materials or after a story. */
function splitOffWork(section: Section, started: boolean, titles: number): Section[] {
  const {heading, topic, entries} = section;
  const quotesRows = (topic === 'comments' && started) || /errata/i.test(heading?.text ?? '');
  if (isInstructions(topic) || quotesRows) return [section];

  const isDetail = ({text, line}: Entry) =>
    !line.label &&
    (readField(text) !== null ||
      (isList(topic) &&
        readDefinition(text) !== null &&
        !/^(?:foundation|set|start|step)/i.test(text)));
  const begins = (entry: Entry) => {
    if (!isWork(entry.line) || isDetail(entry)) return false;
    const {label} = entry.line;
    if (topic === null || (label && (!label.bare || (label.ranges[0]?.from ?? 0) <= 1)))
      return true;
    return !entry.bullet && !/swatch/.test(entry.line.words) && BEGINNING.test(entry.line.words);
  };
  let start = entries.findIndex(begins);
  if (start < 0) return [section];

  const hasDetails = entries
    .slice(0, start)
    .some(({text}) => isList(readField(text)?.topic ?? null));
  const namesPiece =
    heading && (heading.level > 1 || titles > 1) && start <= OPENING_LINES && !hasDetails;
  if (topic === null && heading && (started || namesPiece))
    return [{...section, topic: 'instructions'}];

  const leadsUp = (entry?: Entry) =>
    entry &&
    !isDetail(entry) &&
    (isWork(entry.line) || isHandiwork(entry.line)) &&
    !/\b(?:i|my|me|gauge)\b/.test(entry.line.words);
  while (leadsUp(entries[start - 1])) start--;
  if (start === 0 && topic !== null) return [{...section, topic: 'instructions'}];
  return [
    {...section, entries: entries.slice(0, start)},
    {heading: null, topic: 'instructions', entries: entries.slice(start)},
  ];
}

/** Readers' comments quote rows too, so it takes a run of rows to bring the pattern back. */
function findWork(sections: Section[]): Section[] {
  const titles = sections.filter(({heading, topic}) => heading?.level === 1 && !topic).length;
  let [started, ended] = [false, false];
  return sections.flatMap((section): Section[] => {
    const resumes = section.entries.filter(({line}) => line.label).length > 1;
    ended = (started && section.topic === 'comments') || (ended && !resumes);
    if (ended && section.topic === null) return [{...section, topic: 'comments'}];
    const parts = splitOffWork(section, started, titles);
    started ||= parts.some(hasWork);
    return parts;
  });
}

/** The instructions open at their own heading, or at a heading that stands over the first piece. */
function openingBefore(sections: Section[], first: number): number {
  let opening = first - 1;
  while (sections[opening]?.topic === null) opening--;
  if (sections[opening]?.topic === 'instructions' && opening > 1) return opening;
  const above = sections[first - 1];
  const standsOver =
    first > 2 && sections[first]?.heading && above?.topic === null && above.entries.length === 0;
  return standsOver ? first - 1 : first;
}

/** Moves "Gauge: ..." and the like into sections of their own. Notes among the rows stay there. */
function splitOffFields(section: Section): Section[] {
  const fields: Section[] = [];
  const movable: Topic[] = ['gauge', 'key', 'materials'];
  if (!isInstructions(section.topic))
    movable.push('yarn', 'tool', 'sizes', 'measurements', 'notes', 'aside');
  const entries = section.entries.filter(entry => {
    const field = entry.line.label || /^stitches/i.test(entry.text) ? null : readField(entry.text);
    if (!field || field.topic === section.topic || !movable.includes(field.topic)) return true;
    const text = field.topic === 'yarn' || field.topic === 'tool' ? entry.text : field.value;
    fields.push({heading: null, topic: field.topic, entries: [{...entry, text}]});
    return false;
  });
  return [{...section, entries}, ...fields];
}

/** Sorts a document's paragraphs by what they are about. */
export function readSections(passages: Passage[]): Section[] {
  const sections = findWork(cutAtHeadings(passages));
  const firstWork = sections.findIndex(hasWork);
  if (firstWork < 0) return sections;
  const practical = sections.map(({entries}) => entries.some(({line}) => instructs(line)));
  const first = openingBefore(sections, firstWork);
  const last = sections
    .map(({topic}, index) => isInstructions(topic) && practical[index])
    .lastIndexOf(true);

  return sections.flatMap((section, index) => {
    let {topic, entries} = section;
    if (topic === 'chart') {
      // All but the sentences is the debris of a picture.
      entries = entries.filter(({line}) => (line.words.match(/[a-z]{3,}/g)?.length ?? 0) >= 3);
      topic =
        index > first && entries.some(({line}) => /^(?:work|rep|cont|follow|knit)/.test(line.words))
          ? 'instructions'
          : 'notes';
    }
    const among = index >= first && index <= last;
    if (topic === null && (among || (index > last && practical[index]))) topic = 'instructions';
    // A note between two pieces is about them; what stands before the first is about them all.
    else if (
      topic === 'notes' &&
      index > firstWork &&
      (among || !/notes/i.test(section.heading?.text ?? ''))
    )
      topic = 'instructions';
    else if (isInstructions(topic) && index < firstWork) topic = 'notes';
    return splitOffFields({
      ...section,
      topic,
      entries: entries.filter(({line}) => !isAdvert(line)),
    });
  });
}

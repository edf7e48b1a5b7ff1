import {asksForRows, readLines, type Line} from '../steps/line';
import {BEGINNING, ENDING, HANDIWORK, isNotation, namesStitches} from '../steps/wording';
import {anyOf, plain, re} from '../steps/words';
import {isMarked} from './headings';
import type {Passage} from './markup';
import {readDefinition, readField, topicOf, type Topic} from './topics';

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

export const COPYRIGHT = /©|\(c\) ?\d{4}|\bcopyright(?:ed)?\b|\ball rights reserved\b/i;
const ADVERT = re`^(?:https?://|www\.)\S+$|^\S+\.(?:com|co\.uk|net|org)$|^(?:page )?\d+(?: (?:of|/) \d+)?$|^continued\W*$
  |^advertisement$|\b${anyOf(`affiliate_links? ad-free pin_it pinterest subscribe newsletter follow_me tag_me
  my_(?:etsy|ravelry)_(?:shop|store) ravelry_queue shop_kit ideas_&_inspiration accessibility_support
  share_this posted_(?:in|by|on) leave_a_comment`)}\b`;

const isAdvert = ({text, line}: Entry) =>
  !asksForRows(line) && !isWork(line) && (ADVERT.test(plain(text)) || COPYRIGHT.test(text));

/** Whether a line surely tells the maker to work stitches. */
export function isWork(line: Line): boolean {
  const {label, words, repeats} = line;
  if (label) return label.ranges.length > 0 || namesStitches(words);
  if (repeats.length > 0) return true;
  return (
    /\d/.test(words) &&
    !/=/.test(words) &&
    (isNotation(words) || /^[^.]{0,60}\b(?:cast on|co) \d/.test(words))
  );
}

const CRAFT_TALK = re`\b${anyOf(`yarn sts? stitch(?:es)? sew(?:ing|n)? stuff(?:ing)? embroider\\w* weave ends rows?
  rounds? rnds? needles? hook chains? felt eyes? seams? loops? strands? tail fringe pom-?poms? tassels?
  as_for same_as`)}\b`;
const STORY = /\b(?:i|i'm|i've|my|me)\b/;

const isHandiwork = ({words}: Line) =>
  words.split(/[.,:] /).some(clause => HANDIWORK.test(clause)) ||
  ENDING.test(words) ||
  BEGINNING.test(words) ||
  /^(?:with|using|work|make|join|rep|repeat)\b/.test(words);

const instructs = ({line}: Entry) =>
  isWork(line) || (isHandiwork(line) && CRAFT_TALK.test(line.words));

const LISTS: (Topic | null)[] = [
  'materials',
  'yarn',
  'tool',
  'key',
  'sizes',
  'measurements',
  'gauge',
  'aside',
];
const isInstructions = (topic: Topic | null) => topic === 'instructions' || topic === 'finishing';

/** Cuts at headings. In a list, a short line is an item unless work follows it. */
function cutAtHeadings(passages: Passage[]): Section[] {
  const lines = readLines(passages.map(({text, level}) => (level ? '' : text)));
  const sections: Section[] = [];
  let open: Section = {heading: null, topic: null, entries: []};
  const leadsToWork = (index: number) => {
    for (let i = index + 1, headings = 0; i < index + 7; i++) {
      const [passage, line] = [passages[i], lines[i]];
      if (
        !passage ||
        !line ||
        (passage.level && (topicOf(passage.text) || !passages[index]?.apart || ++headings > 1))
      )
        return false;
      if (isWork(line) && (line.label || !readDefinition(passage.text))) return true;
    }
    return false;
  };
  passages.forEach((passage, index) => {
    const topic = passage.level ? topicOf(passage.text) : null;
    const guessed = passage.level > 0 && !isMarked(passage) && !passage.strong;
    const inMaterials =
      open.topic === 'materials' &&
      (topic === 'yarn' || topic === 'tool') &&
      !passage.apart &&
      !passage.text.endsWith(':');
    const isItem =
      guessed && (inMaterials || (!topic && LISTS.includes(open.topic) && !leadsToWork(index)));
    const line = isItem ? readLines([passage.text])[0] : lines[index];
    if (passage.level && !isItem) {
      sections.push(open);
      const parent = open.heading;
      const inherits =
        !topic &&
        parent &&
        isMarked(parent) &&
        passage.level > parent.level &&
        !isInstructions(open.topic) &&
        !leadsToWork(index);
      open = {heading: passage, topic: inherits ? open.topic : topic, entries: []};
    } else if (line) {
      open.entries.push({...passage, level: 0, line});
    }
  });
  return [...sections, open];
}

/** Rows can begin with no heading, under the materials or after a story. */
function splitOffWork(section: Section, started: boolean): Section[] {
  const {topic, entries} = section;
  if (
    isInstructions(topic) ||
    (topic === 'comments' && started) ||
    /errata/i.test(section.heading?.text ?? '')
  )
    return [section];
  const isOwn = ({text, line}: Entry) =>
    !line.label &&
    (readField(text) !== null ||
      (topic !== 'notes' &&
        readDefinition(text) !== null &&
        !/^(?:foundation|set|start|step)/i.test(text)));
  const begins = (entry: Entry) =>
    topic === null || entry.line.label
      ? isWork(entry.line) && !isOwn(entry)
      : topic !== 'gauge' &&
        !entry.bullet &&
        isWork(entry.line) &&
        BEGINNING.test(entry.line.words) &&
        !isOwn(entry);
  let start = entries.findIndex(begins);
  if (start < 0) return [section];
  const isPart =
    section.heading &&
    topic === null &&
    (started ||
      (start < 9 &&
        !entries
          .slice(0, start)
          .some(({text}) => (readField(text)?.topic ?? 'notes') !== 'notes') &&
        section.heading.level > 1));
  if (isPart) return [{...section, topic: 'instructions'}];
  for (
    let before = entries[start - 1];
    before && !isOwn(before) && isHandiwork(before.line) && !STORY.test(before.line.words);
    before = entries[start - 1]
  )
    start--;
  if (start === 0 && topic !== null) return [{...section, topic: 'instructions'}];
  return [
    {...section, entries: entries.slice(0, start)},
    {heading: null, topic: 'instructions', entries: entries.slice(start)},
  ];
}

/** Moves "Gauge: ..." and the like into sections of their own. Notes among the rows stay there. */
function splitOffFields(section: Section): Section[] {
  const fields: Section[] = [];
  const working = isInstructions(section.topic);
  const entries = section.entries.filter(entry => {
    const field = entry.line.label ? null : readField(entry.text);
    if (
      !field ||
      field.topic === section.topic ||
      isInstructions(field.topic) ||
      field.topic === 'comments'
    )
      return true;
    if (
      working &&
      (!['gauge', 'key', 'materials'].includes(field.topic) || /^stitches/i.test(entry.text))
    )
      return true;
    const text = ['yarn', 'tool', 'aside'].includes(field.topic) ? entry.text : field.value;
    fields.push({heading: null, topic: field.topic, entries: [{...entry, text}]});
    return false;
  });
  return [{...section, entries}, ...fields];
}

/** Sorts a document's paragraphs by what they are about. */
export function readSections(passages: Passage[]): Section[] {
  let [started, ended] = [false, false];
  const sections = cutAtHeadings(passages).flatMap(section => {
    // Readers' comments quote rows too, so only a piece's first row takes the pattern up again.
    const resumes =
      section.entries.filter(({line}) => line.label).length > 1 && section.topic !== 'comments';
    ended = (ended && !resumes) || (started && section.topic === 'comments');
    if (ended && section.topic === null) return [{...section, topic: 'comments' as const}];
    const parts = splitOffWork(section, started);
    started ||= parts.some(
      ({topic, entries}) => topic === 'instructions' && entries.some(({line}) => isWork(line)),
    );
    return parts;
  });

  const works = sections.map(
    ({topic, entries}) => isInstructions(topic) && entries.some(instructs),
  );
  let first = works.indexOf(true);
  const last = works.lastIndexOf(true);
  if (first < 0) return sections;
  // The instructions open at their own heading, or at a heading that stands over the first piece.
  let opening = first - 1;
  while (sections[opening]?.topic === null) opening--;
  if (sections[opening]?.topic === 'instructions' && opening > 1) first = opening;
  else if (
    first > 2 &&
    sections[first]?.heading &&
    sections[first - 1]?.topic === null &&
    sections[first - 1]?.entries.length === 0
  )
    first--;

  let inside = true;
  return sections.flatMap((section, index) => {
    const entries = section.entries.filter(entry => !isAdvert(entry));
    let {topic} = section;
    if (index > last && topic === 'comments') inside = false;
    const practical =
      entries.some(instructs) ||
      entries.some(({line}) => CRAFT_TALK.test(line.words) && line.words.length < 80);
    if (topic === null && index >= first && (index <= last || (inside && practical)))
      topic = 'instructions';
    if (
      topic === 'notes' &&
      index > first &&
      index < last &&
      !/notes/i.test(section.heading?.text ?? '')
    )
      topic = 'instructions';
    if (isInstructions(topic) && index < first) topic = 'notes';
    return splitOffFields({...section, topic, entries});
  });
}

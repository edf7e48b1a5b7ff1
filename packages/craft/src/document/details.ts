import type {Abbreviation, Craft, PatternText} from '../pattern';
import {namesStitches} from '../steps/wording';
import {anyOf, plain, re, spanOf} from '../steps/words';
import type {Section} from './sections';
import {readDefinition, readField, topicOf, type Topic} from './topics';

type Details = Pick<
  PatternText,
  'materials' | 'yarnWeight' | 'toolSize' | 'gauge' | 'finishedSize' | 'abbreviations' | 'notes'
>;

/** The paragraphs on some topics, with the headings that divide them. */
export const textsOn = (sections: Section[], ...topics: (Topic | null)[]) =>
  sections
    .filter(({topic}) => topics.includes(topic))
    .flatMap(({heading, topic, entries}) => [
      ...(topic && heading && !topicOf(heading.text) ? [heading.text] : []),
      ...entries.map(({text}) => text),
    ]);

const WEIGHT = re`\b(?:${anyOf(`(?:super_)?(?:bulky|chunky) (?:light_|heavy_)?(?:worsted|fingering) aran dk double_knit(?:ting)?
  sport jumbo super_fine \\d{1,2}[_-]?ply`)}\b|(?:lace|sock|medium|light|fine|baby)(?=[ -]?weight)|(?:weight|category) #?[0-7]\b)`;
const TOOL_SIZE = re`\d{1,2}(?:[.,]\d{1,2})?(?: ?(?:mm)? ?- ?\d(?:\.\d{1,2})?)? ?mm\b`;
const TOOL_NAME = re`\b(?:u\.?s\.?(?: size | |(?=\d))|size |no\. ?)(?:[b-s]\b(?:[/-]\d+)?|\d+(?:\.\d+)?½?)|\b[b-p](?:[/-]\d+)?(?= (?:crochet )?hook)`;

function firstMatch(texts: string[], expression: RegExp): string {
  for (const text of texts) {
    const match = expression.exec(plain(text));
    if (match) return text.slice(match.index, spanOf(match).end);
  }
  return '';
}

const valueNamed = (texts: string[], name: RegExp) =>
  texts
    .flatMap(text => (name.test(text) ? (readField(text)?.value ?? []) : []))
    .find(value => value.length <= 30);

/** Splits "ch = chain; dc = double crochet" into its entries. */
const splitKey = (text: string) =>
  text
    .split(/(?:[;.]|(?<=\w\w),) (?=[^\s=;,.][^=;,.]{0,24} = )/)
    .flatMap(part =>
      part.split(/ [-–] /).length > 3 ? part.split(/[;,] (?=\S{1,10} [-–] )/) : [part],
    );

function readKey(texts: string[]): {abbreviations: Abbreviation[]; remarks: string[]} {
  // A special stitch is often listed twice, by name and in full.
  const entries = new Map<string, Abbreviation>();
  const remarks: string[] = [];
  for (const text of texts.flatMap(splitKey)) {
    const [, meaning, term] = /^([^().]{3,40}) \(([^()]{1,10})\)$/.exec(text) ?? [];
    const [, short, long] = /^((?:sl st|[^\s.]{1,7}))\.? (\p{L}[^.:]{2,50})$/iu.exec(text) ?? [];
    const spaced =
      short && long && plain(short)[0] === plain(long)[0] ? {term: short, meaning: long} : null;
    const bracketed =
      term && meaning
        ? term.length < meaning.length
          ? {term, meaning}
          : {term: meaning, meaning: term}
        : null;
    const entry = readDefinition(text) ?? bracketed ?? spaced;
    if (!entry) remarks.push(text);
    else if (entry.meaning.length > (entries.get(entry.term)?.meaning.length ?? 0))
      entries.set(entry.term, entry);
  }
  return {abbreviations: [...entries.values()], remarks};
}

/** What a maker must know, wherever in the opening words it stands. */
const RULE = re`\bcounts? as\b|\b(?:us|uk|american|british) (?:[a-z]+ )?term|\b(?:is|are) (?:worked|knit|knitted|crocheted|written)\b
  |\b(?:continuous|joined) r(?:ou)?nds\b|\bin a spiral\b|\bdo not (?:join|turn)\b|\bmultiples? of \d|\bin (?:parenthes|brackets)`;
const SUPPLY = /\b(?:hooks?|needles?|yarn|skeins?|balls?|dpns?)\b/i;

/** A key's entries turn up under other headings, where columns interleave or a list has both. */
function isKeyEntry(text: string): boolean {
  const term = plain(readDefinition(text)?.term ?? '');
  if (!term || term.length > 12 || /^\d/.test(term)) return false;
  return (
    /^ ?= ?\D/.test(text.slice(term.length)) ||
    /^(?:[bf]lo|[a-z]+ st)$/.test(term) ||
    (!term.includes(' ') && namesStitches(term))
  );
}

/** Longer paragraphs under the materials are advice. */
const LONGEST_MATERIAL = 300;
const MEASURE = /\d ?(?:["”]|''|cm|mm|in\b|inch)|[½¼¾]/;

/** What a document says around its steps. */
export function readDetails(sections: Section[], craft: Craft): Details {
  const lists: (Topic | null)[] = [null, 'materials', 'gauge', 'sizes', 'measurements', 'aside'];
  const on = (...topics: (Topic | null)[]) =>
    textsOn(sections, ...topics).filter(text => !isKeyEntry(text));
  const key = readKey([
    ...textsOn(sections, 'key'),
    ...textsOn(sections, ...lists).filter(isKeyEntry),
  ]);
  const loose = on(null);
  const listed = on('materials', 'yarn', 'tool');
  const isSupply = (text: string) =>
    text.length < 200 &&
    SUPPLY.test(text) &&
    (/\d|material/i.test(text) || WEIGHT.test(plain(text)));
  const materials = listed.length > 0 ? listed : loose.filter(isSupply);
  const anywhere = [
    ...materials,
    ...on('gauge', 'notes'),
    ...loose,
    ...on('instructions').slice(0, 5),
  ];
  const tool = craft === 'knit' ? /needle|dpn|circular/i : /hook/i;
  const clauses = anywhere.flatMap(text => text.split(/[;,] |\. (?=[A-Z][a-z])/));
  const tools = [...on('tool'), ...[...clauses, ...materials].filter(text => tool.test(text))];
  const measurements = on('measurements');
  const sizesMeasure = measurements.length === 0 && on('sizes').some(text => MEASURE.test(text));
  const notes = [
    ...loose.filter(text => RULE.test(plain(text))),
    ...materials.filter(text => text.length > LONGEST_MATERIAL),
    ...textsOn(sections, 'notes'),
    ...key.remarks,
  ];
  return {
    materials: materials.filter(text => text.length <= LONGEST_MATERIAL),
    yarnWeight: valueNamed(materials, /^yarn weight/i) ?? firstMatch(anywhere, WEIGHT),
    toolSize: firstMatch(tools, TOOL_SIZE) || firstMatch(tools, TOOL_NAME),
    gauge: on('gauge').join('\n'),
    finishedSize:
      (sizesMeasure ? on('sizes') : measurements).join('\n') ||
      (loose.find(text => text.length < 120 && /\bmeasures\b/.test(text)) ?? ''),
    abbreviations: key.abbreviations,
    notes: notes.join('\n'),
  };
}

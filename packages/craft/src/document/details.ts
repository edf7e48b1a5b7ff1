import type {Abbreviation, Craft, PatternText} from '../pattern';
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
const TOOL_NAME = re`\b(?:u\.?s\.? ?(?:size )?|size |no\. ?)(?:[b-s]\b(?:[/-]\d+)?|\d+(?:\.\d+)?½?)|\b[b-p](?:[/-]\d+)?(?= (?:crochet )?hook)`;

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
    .split(/[;,.] (?=[^\s=;,.][^=;,.]{0,24} = )/)
    .flatMap(part =>
      part.split(/ [-–] /).length > 3 ? part.split(/[;,] (?=\S{1,10} [-–] )/) : [part],
    );

function readKey(texts: string[]): {abbreviations: Abbreviation[]; remarks: string[]} {
  const abbreviations: Abbreviation[] = [];
  const remarks: string[] = [];
  for (const text of texts.flatMap(splitKey)) {
    const [, meaning, term] = /^([^().]{3,40}) \(([^()]{1,10})\)$/.exec(text) ?? [];
    const [, short, long] = /^((?:sl st|[^\s.]{1,7})) (\p{L}[^.:]{2,50})$/iu.exec(text) ?? [];
    const spaced =
      short && long && plain(short)[0] === plain(long)[0] ? {term: short, meaning: long} : null;
    const bracketed =
      term && meaning
        ? term.length < meaning.length
          ? {term, meaning}
          : {term: meaning, meaning: term}
        : null;
    const entry = readDefinition(text) ?? bracketed ?? spaced;
    if (entry) abbreviations.push(entry);
    else remarks.push(text);
  }
  return {abbreviations, remarks};
}

/** What a maker must know, wherever in the opening words it stands. */
const RULE = re`\bcounts? as\b|\b(?:us|uk|american|british) (?:[a-z]+ )?term|\b(?:is|are) (?:worked|knit|knitted|crocheted|written)\b
  |\b(?:continuous|joined) r(?:ou)?nds\b|\bin a spiral\b|\bdo not (?:join|turn)\b|\bmultiples? of \d|\bin (?:parenthes|brackets)`;
const SUPPLY = /\b(?:hooks?|needles?|yarn|skeins?|balls?|dpns?)\b/i;

/** What a document says around its steps. */
export function readDetails(sections: Section[], craft: Craft): Details {
  const loose = textsOn(sections, null);
  const listed = textsOn(sections, 'materials', 'yarn', 'tool');
  const materials =
    listed.length > 0
      ? listed
      : loose.filter(
          text =>
            text.length < 120 && SUPPLY.test(text) && (/\d/.test(text) || WEIGHT.test(plain(text))),
        );
  const anywhere = [
    ...materials,
    ...textsOn(sections, 'gauge', 'notes'),
    ...loose,
    ...textsOn(sections, 'instructions').slice(0, 5),
  ];
  const tool = craft === 'knit' ? /needle|dpn|circular/i : /hook/i;
  const tools = [
    ...textsOn(sections, 'tool'),
    ...anywhere
      .flatMap(text => text.split(/[;,] |\. (?=[A-Z][a-z])/))
      .filter(text => tool.test(text)),
  ];
  const key = readKey([
    ...textsOn(sections, 'key'),
    ...loose.filter(text => /^\S{1,10}(?: \S{1,4})? ?= ?\D/.test(text)),
  ]);
  const measurements = textsOn(sections, 'measurements');
  const sized = textsOn(sections, 'sizes').filter(text =>
    /\d ?(?:["”]|''|cm|mm|in\b|inch)|[½¼¾]/.test(text),
  );
  return {
    materials,
    yarnWeight: valueNamed(materials, /^yarn weight/i) ?? firstMatch(anywhere, WEIGHT),
    toolSize: firstMatch(tools, TOOL_SIZE) || firstMatch(tools, TOOL_NAME),
    gauge: textsOn(sections, 'gauge').join('\n'),
    finishedSize: (measurements.length > 0 || sized.length === 0
      ? measurements
      : textsOn(sections, 'sizes')
    ).join('\n'),
    abbreviations: key.abbreviations,
    notes: [
      ...loose.filter(text => RULE.test(plain(text))),
      ...textsOn(sections, 'notes'),
      ...key.remarks,
    ].join('\n'),
  };
}

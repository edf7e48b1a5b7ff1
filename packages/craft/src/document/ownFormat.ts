// The layout in which Loopling writes a pattern. Its headings spell out every field and step, so
// that it reads back exactly, also from a printed page.
import type {PatternText, Step} from '../pattern';
import {readLine} from '../steps/line';
import {pieceTitle} from '../steps/targets';
import {plain} from '../steps/words';
import {untargetedStep} from './limits';
import type {Passage} from './markup';
import {fills} from './unwrap';

export interface OutlineBlock {
  kind: 'title' | 'heading' | 'paragraph';
  text: string;
}

const FIELDS = {
  designer: 'Designer',
  materials: 'Materials',
  yarnWeight: 'Yarn weight',
  toolSize: 'Hook or needles',
  gauge: 'Gauge',
  finishedSize: 'Finished size',
  sizes: 'Sizes',
  abbreviations: 'Abbreviations',
  notes: 'Notes',
  copyright: 'Copyright',
} as const;
type Field = keyof typeof FIELDS;

const KIND = /^(crochet|knitting) pattern in (us|uk) terms$/i;
const STEP = /^(?:(.*?) ?(?:\(make (\d+)\))? · )?step \d+ of \d+(?: · (.*))?$/i;

const linesOf = (text: string) =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

/** A pattern as headings and paragraphs. A page should print a bullet before each paragraph. */
export function outlineOf(pattern: PatternText): OutlineBlock[] {
  const section = (heading: string, lines: string[]): OutlineBlock[] => [
    {kind: 'heading', text: heading},
    ...lines.map(text => ({kind: 'paragraph' as const, text})),
  ];
  const field = (name: Field) => {
    const entries = [pattern[name]].flat();
    const lines = entries.flatMap(entry =>
      linesOf(typeof entry === 'string' ? entry : `${entry.term} = ${entry.meaning}`),
    );
    return lines.length > 0 ? section(FIELDS[name], lines) : [];
  };
  const {title, craft, terms, steps} = pattern;
  return [
    ...(title ? [{kind: 'title' as const, text: title}] : []),
    {
      kind: 'paragraph',
      text: `${craft === 'knit' ? 'Knitting' : 'Crochet'} pattern in ${terms.toUpperCase()} terms`,
    },
    ...(Object.keys(FIELDS) as Field[]).filter(name => name !== 'copyright').flatMap(field),
    ...steps.flatMap((step, index) => {
      const heading = [pieceTitle(step), `Step ${index + 1} of ${steps.length}`, step.heading];
      return section(heading.filter(Boolean).join(' · '), linesOf(step.text));
    }),
    ...field('copyright'),
  ];
}

const MARKS = {title: '# ', heading: '## ', paragraph: ''};

/** Blocks as Markdown. */
export function writeOutline(blocks: OutlineBlock[]): string {
  const escaped = (text: string) =>
    text.replace(/[\\*_`<|&{]|^[^\p{L}\d(]|(?<=\])[([:]|#$/gu, mark =>
      mark.length > 1 ? mark : `\\${mark}`,
    );
  return `${blocks.map(({kind, text}) => MARKS[kind] + escaped(text)).join('\n\n')}\n`;
}

export const writeDocument = (pattern: PatternText) => writeOutline(outlineOf(pattern));

/** Whether this is the line under the title, which names the craft and the terms. */
export const isKindLine = (text: string) => KIND.test(text);

const fieldNamed = (text: string) =>
  (Object.keys(FIELDS) as Field[]).find(name => plain(FIELDS[name]) === plain(text));

/** In characters. A text whose lines are all shorter has not been wrapped. */
const NARROWEST_PAGE = 60;

/** A gap is lost at the foot of a page, so only bullets mark the paragraphs beyond doubt. */
function paragraphsOf(lines: Passage[], width: number): string[] {
  const paragraphs: string[] = [];
  lines.forEach(({text, apart, bullet}, index) => {
    const before = lines[index - 1]?.text ?? '';
    const {label, repeats} = readLine(text);
    const opens =
      (label?.bare === false && text.includes(':')) ||
      (repeats.length > 0 && before.endsWith('.')) ||
      /^[^=.]{1,30} = /.test(text);
    const wrapped =
      before && (lines[0]?.bullet ? !bullet : !apart && !opens && fills(before, text, width));
    paragraphs.push(wrapped ? `${paragraphs.pop()}${/\S-$/.test(before) ? '' : ' '}${text}` : text);
  });
  return paragraphs;
}

/** Reads what `outlineOf` laid out, leaving the steps without targets; null for any other text. */
export function readOwnFormat(lines: Passage[]): PatternText | null {
  const kindAt = lines.slice(0, 8).findIndex(({text}) => isKindLine(text));
  const [, craft, terms] = KIND.exec(plain(lines[kindAt]?.text ?? '')) ?? [];
  const isStep = ({text}: Passage) => text.length < 500 && STEP.test(text);
  const firstStep = lines.find(isStep);
  if (!craft || !firstStep) return null;

  const sections: {heading: string; lines: Passage[]}[] = [];
  for (const line of lines.slice(kindAt + 1)) {
    const isHeading =
      (line.level > 0 || firstStep.level === 0) && (isStep(line) || fieldNamed(line.text));
    if (isHeading) sections.push({heading: line.text, lines: []});
    else sections.at(-1)?.lines.push(line);
  }
  const width = lines.reduce((widest, {text}) => Math.max(widest, text.length), NARROWEST_PAGE);
  const textsOf = (own: Passage[] = []) => paragraphsOf(own, width);
  const list = (name: Field) =>
    textsOf(sections.find(({heading}) => fieldNamed(heading) === name)?.lines);
  const text = (name: Field) => list(name).join('\n');
  return {
    title: lines
      .slice(0, kindAt)
      .map(line => line.text)
      .join(' '),
    craft: craft === 'knitting' ? 'knit' : 'crochet',
    terms: terms === 'uk' ? 'uk' : 'us',
    designer: text('designer'),
    copyright: text('copyright'),
    materials: list('materials'),
    yarnWeight: text('yarnWeight'),
    toolSize: text('toolSize'),
    gauge: text('gauge'),
    finishedSize: text('finishedSize'),
    sizes: list('sizes'),
    abbreviations: list('abbreviations').map(entry => {
      const [term = '', ...meaning] = entry.split(' = ');
      return {term, meaning: meaning.join(' = ')};
    }),
    notes: text('notes'),
    steps: sections.flatMap((section): Step[] => {
      const [whole, piece, copies, heading] = STEP.exec(section.heading) ?? [];
      if (!whole) return [];
      return [
        untargetedStep(textsOf(section.lines).join('\n'), {piece, copies: Number(copies), heading}),
      ];
    }),
  };
}

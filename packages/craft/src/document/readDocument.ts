import type {PatternText} from '../pattern';
import {retarget} from '../steps/targets';
import {BEGINNING, isNotation, worksStitches} from '../steps/wording';
import {plain} from '../steps/words';
import {readCredits} from './credits';
import {readDetails} from './details';
import {detectCraft, detectTerms} from './dialect';
import {divide} from './divide';
import {markHeadings} from './headings';
import {withinLimits} from './limits';
import {readMarkup, type DocumentHints, type Passage} from './markup';
import {readOwnFormat} from './ownFormat';
import {stepsOf} from './pieces';
import {isWork, readSections, type Section} from './sections';
import {readSizeNames} from './sizeNames';
import {unwrap} from './unwrap';

export interface DocumentReading {
  pattern: PatternText;
  /** False where the user should confirm US or UK terms. */
  termsCertain: boolean;
}

/** Reviews, recipes and sewing have numbered lines and craft words, but no stitches to work. */
function holdsPattern(sections: Section[]): boolean {
  const lines = sections.flatMap(({topic, entries}) =>
    topic === 'instructions' ? entries.map(({line}) => line) : [],
  );
  const worked = lines.filter(
    line => isWork(line) && (worksStitches(line.words) || (line.label && isNotation(line.words))),
  );
  const rows = worked.filter(({label}) => label);
  const begins = lines.some(({words}) => BEGINNING.test(words));
  return (
    rows.length >= 2 ||
    rows.some(({words}) => isNotation(words)) ||
    (worked.length >= (begins ? 1 : 4) && lines.filter(isWork).length >= 2)
  );
}

function readForeign(
  lines: Passage[],
  cased: boolean,
  own: DocumentHints,
  outer: DocumentHints,
): DocumentReading | null {
  const passages = markHeadings(
    unwrap(lines, cased).flatMap(passage => divide(passage, cased)),
    cased,
  );
  const sections = readSections(passages);
  if (!holdsPattern(sections)) return null;
  const credits = readCredits(passages, sections, own, outer);
  const sizes = readSizeNames(sections);
  const steps = stepsOf(sections, sizes, credits.title);
  const [worked, whole] = [steps, passages].map(parts =>
    parts.map(({text}) => plain(text)).join(' '),
  ) as [string, string];
  const craft = detectCraft(worked, whole);
  const {terms, certain} = detectTerms(craft, worked, whole);
  return {
    pattern: {...credits, ...readDetails(sections, craft), craft, terms, sizes, steps},
    termsCertain: certain,
  };
}

/**
 * Finds the pattern in a text: pasted, Markdown, or taken from a PDF, page or photo.
 * Null where it holds no pattern steps. `hints` come from a file's metadata.
 */
export function readDocument(text: string, hints: DocumentHints = {}): DocumentReading | null {
  const {lines, hints: frontMatter} = readMarkup(text);
  // Capitals say nothing in a text that is all in one case.
  const cased =
    /[a-z]/.test(text) &&
    lines.filter(line => /^\W*[A-Z]/.test(line.text)).length * 8 > lines.length;
  const own = readOwnFormat(lines, wrapped => unwrap(wrapped, cased));
  const reading = own
    ? {pattern: own, termsCertain: true}
    : readForeign(lines, cased, frontMatter, hints);
  const pattern = reading && withinLimits(reading.pattern);
  return pattern && {...reading, pattern: {...pattern, steps: retarget(pattern)}};
}

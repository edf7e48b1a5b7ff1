import type {Step} from '../pattern';
import {asksForRows} from '../steps/line';
import {BEGINNING} from '../steps/wording';
import {anyOf, CARDINAL, plain, re, valueOf} from '../steps/words';
import {cutIntoSteps} from './blocks';
import {isMarked, readPieceTitle} from './headings';
import {untargetedStep} from './limits';
import type {Passage} from './markup';
import {isInstructions, type Section} from './sections';
import {topicOf} from './topics';

/** Names a stretch of a piece rather than a piece. */
const STRETCH = re`^(?:\d+[.)] |the )?${anyOf(`shap(?:e|ing) beg begin cast(?:ing)?[_-]o(?:n|ff) bind[_-]off set[_-]?up divide
  (?:de|in)creas(?:es?|ing) crown brim cuff heel toe gusset thumb rib(?:bing)? hem yoke stage step section
  main next continue establish close`)}\b|\b(?:shaping|decreases|increases|repeat)$`;
const COPIES_IN_WORDS = re`^\(?(?:make|knit|crochet) (${CARDINAL})(?:\W*$| (?:alike|the same|of these|identical|pieces))
  |\b(?:need|make) (${CARDINAL}) (?:[a-z]+ )?pieces\b`;

interface Piece {
  name: string;
  copies?: number;
  level: number;
  /** The level of a heading that stood straight under the piece's own. */
  innerLevel?: number;
}

/** The lines up to its first row, and that row. */
function openingOf({entries}: Section) {
  const first = entries.findIndex(({line}) => asksForRows(line));
  return entries.slice(0, first < 0 ? 3 : first + 1).map(({line}) => line);
}

function pieceOf(heading: Passage, section?: Section): Piece {
  const stated = (section ? openingOf(section) : [])
    .map(({words, label}) => (label ? null : COPIES_IN_WORDS.exec(words)))
    .find(Boolean);
  const copies = valueOf(stated?.[1] ?? stated?.[2] ?? '');
  return {...(copies > 1 ? {copies} : {}), ...readPieceTitle(heading.text), level: heading.level};
}

const isStretch = ({text}: Passage) => STRETCH.test(plain(text)) || topicOf(text) !== null;

/** Whether its first row is numbered on from the rows before. */
function runsOn(section: Section): boolean {
  const opening = openingOf(section);
  const from = opening.pop()?.label?.ranges[0]?.from ?? 0;
  return from > 2 && !opening.some(({words}) => /\b(?:as for|same as)\b/.test(words));
}

function startsPiece(heading: Passage, section: Section, piece: Piece | null): boolean {
  if (pieceOf(heading, section).copies) return true;
  const stretch = isStretch(heading);
  if (!piece) return !stretch;
  if (runsOn(section)) return false;
  const anew = openingOf(section).some(({words}) => BEGINNING.test(words));
  if (heading.level >= piece.level + 1) return anew && !stretch && !isMarked(heading);
  return anew || (!stretch && heading.level <= piece.level && heading.level !== piece.innerLevel);
}

/** The piece and heading of a section. `over` is a heading that stands straight above its own. */
function place(
  section: Section,
  shown: Passage,
  over: Passage | null,
  piece: Piece | null,
): {piece: Piece | null; heading: string} {
  const heading = readPieceTitle(shown.text).name;
  const under = (name: string) => (over ? `${readPieceTitle(over.text).name}: ${name}` : name);
  if (
    section.topic === 'finishing' ||
    (over && topicOf(over.text) === 'finishing' && !pieceOf(shown, section).copies)
  ) {
    const isOfPiece = piece && isMarked(shown) && (over ?? shown).level >= piece.level + 1;
    return {piece: isOfPiece || runsOn(section) ? piece : null, heading: under(heading)};
  }
  const own = pieceOf(shown, section);
  const asPiece = {piece: {...own, name: under(own.name)}, heading: ''};
  if (!over || own.copies) return startsPiece(shown, section, piece) ? asPiece : {piece, heading};
  const whole = pieceOf(over);
  if (!whole.copies && isStretch(over) && !startsPiece(over, section, piece))
    return {piece, heading: under(heading)};
  const isWithin =
    whole.copies || isStretch(shown) || (isMarked(shown) && shown.level >= over.level + 1);
  return isWithin ? {piece: {...whole, innerLevel: shown.level}, heading} : asPiece;
}

/** The steps of a document, each with its piece and heading but as yet no targets. */
export function stepsOf(sections: Section[], sizes: string[], title: string): Step[] {
  const steps: Step[] = [];
  const titled = sections.find(({heading}) => heading?.text === title);
  let piece: Piece | null = null;
  /** A heading with nothing under it but the next heading. */
  let above: Passage | null = null;
  for (const section of sections.filter(({topic}) => isInstructions(topic))) {
    const name = section.heading?.text ?? '';
    const isGeneral =
      topicOf(name) === 'instructions' || (section === titled && steps.length === 0);
    const own = isGeneral ? null : section.heading;
    if (section.entries.length === 0) {
      above = own ?? above;
      continue;
    }
    const shown = own ?? above;
    let heading = '';
    if (shown) ({piece, heading} = place(section, shown, own && above, piece));
    above = null;
    for (const text of cutIntoSteps(section.entries, sizes)) {
      steps.push(untargetedStep(text, {piece: piece?.name, copies: piece?.copies, heading}));
      heading = '';
    }
  }
  return steps;
}

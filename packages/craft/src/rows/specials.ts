import type {Abbreviation, Craft, Terms} from '../pattern';
import type {StitchForm} from '../stitches/stitch';
import {parseRow} from './grammar/row';
import {lex} from './lexer/lex';
import {type Meaning, stitchMeaning, type Token} from './lexer/token';
import {commonVocabulary, type Vocabulary, withPhrases} from './lexer/vocabulary';
import type {Phrase} from './lexer/words';
import {LIMITS} from './limits';
import {flatten, gathersInOnePlace, type Node, type Term} from './tree';

/** Names that designers give their own meanings to. Others, such as "sc" and "st", keep ours. */
const REDEFINABLE =
  /^(@(inc|dec|cable|puff|bobble|popcorn|cluster|mb|cdd|picot|special)|shell|vst|in)$/;

/** Names of whole fabrics, where a number counts stitches and not repeats. */
const FABRIC = /\b(rib|garter|seed|moss|stocki)/i;

const LOOP_BY_LOOP = /^(yo|insert|hook|pull|draw)$/;

/** A crochet stitch told loop by loop has one top, and a foot in each "next stitch" that it names. */
function fromLoops(tokens: Token[], form: StitchForm): Term {
  const nexts = tokens.filter(({key}, i) => key === 'next' && tokens[i + 2]?.key !== 'loop');
  const stays = tokens.some(({key}) => key === 'same');
  const spanned = tokens.find(
    (token, i) => token.key === 'NUMBER' && nexts.includes(tokens[i - 1]!),
  );
  const close = tokens.findIndex(
    ({key, start}) => key === ')' && start > (nexts[0]?.start ?? Infinity),
  );
  const bracketed =
    close > 0 &&
    !tokens.slice(0, close).some(({key, start}) => key === '(' && start > nexts[0]!.start);
  const repeats = bracketed && !stays ? tokens[close + 1]?.value : undefined;
  if (tokens.some(({key}) => key === '@skip') || (repeats && form.stitch === 'special'))
    return {form, opaque: true};
  const uses = spanned?.value ?? nexts.length;
  return {form: uses > 1 ? {...form, uses} : form};
}

function fromInstructions(body: Node[], form: StitchForm, knit: boolean): Term {
  const all = flatten(body);
  const [only] = body;
  if (all.length === 1 && only?.kind === 'work' && (only.count ?? 1) === 1 && !only.times)
    return gathersInOnePlace(only) ? {form: {...form, uses: 1}} : only.term;
  const moves = all.filter(
    node =>
      node.kind === 'work' && (node.term.form.stitch === 'skip' || node.target?.which === 'next'),
  );
  return {form: {stitch: 'special', special: form.special}, body, inline: knit || moves.length > 1};
}

function termOf(
  name: string,
  meaning: string,
  known: Token | undefined,
  vocabulary: Vocabulary,
): Term | undefined {
  const knit = vocabulary.craft === 'knit';
  const tokens = lex(meaning, vocabulary);
  const told = tokens.slice(tokens.findIndex(({key}) => key === ':') + 1);
  const form: StitchForm = known?.term?.form ?? {stitch: 'special', special: name};
  const usual = known?.term;
  if (usual && (form.stitch === 'picot' || form.stitch === 'popcorn' || form.stitch === 'mb'))
    return usual;
  if (!knit && told.some(({key}) => LOOP_BY_LOOP.test(key)))
    return usual?.shaping ? usual : fromLoops(told, form);
  const body = parseRow(told, {knit, size: 0}).filter(
    node =>
      (node.kind !== 'remark' || (knit && node.weighty)) &&
      (knit || node.kind !== 'unread' || !node.idle),
  );
  const all = flatten(body);
  const readable =
    all.some(({kind}) => kind === 'work') &&
    all.every(
      node =>
        ['group', 'chain', 'passOver'].includes(node.kind) ||
        (node.kind === 'work' && !node.term.opaque && !node.extent),
    );
  if (readable && !all.some(node => node.kind === 'group' && node.extent)) {
    const term = fromInstructions(body, {...form, special: name}, knit);
    return usual && term.body && !knit ? usual : term;
  }
  return usual ?? (tokens.some(({term}) => term) ? {form, opaque: true} : undefined);
}

/** The common vocabulary with a pattern's own key and special stitches. */
export function vocabularyOf(
  craft: Craft,
  terms: Terms,
  abbreviations: readonly Abbreviation[] = [],
): Vocabulary {
  const common = commonVocabulary(craft, terms);
  const phrases: Phrase[] = [];
  for (const {term: written, meaning} of abbreviations.slice(0, LIMITS.abbreviations)) {
    if (written.length > 60 || meaning.length > LIMITS.characters / 10) continue;
    for (const name of written
      .replace(/\(e?s\)/gi, '')
      .split(/[(),]| or /i)
      .map(part => part.trim())
      .filter(Boolean)) {
      const [known, ...more] = lex(name, common);
      if (!known || !/[a-z]/i.test(name)) continue;
      const ours =
        more.length === 0 &&
        (known.term !== undefined || known.key !== known.text || known.longForm !== undefined);
      if (ours && !REDEFINABLE.test(known.key)) continue;
      const term = termOf(
        name,
        meaning,
        more.length ? undefined : known,
        withPhrases(common, phrases),
      );
      const found: Meaning | undefined = term
        ? stitchMeaning(term)
        : more.length
          ? undefined
          : {key: known.key};
      if (found && !FABRIC.test(name)) phrases.push([name, {...found, definition: meaning}]);
    }
  }
  return phrases.length ? withPhrases(common, phrases) : common;
}

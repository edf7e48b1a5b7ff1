import * as p from 'peberminta';

import {after, before, number, words} from './grammar/atoms';
import {many, map, maybe, means, or, seq} from './grammar/rule';
import {countsAs} from './grammar/chainRules';
import {lex} from './lexer/lex';
import type {Vocabulary} from './lexer/vocabulary';
import {LIMITS} from './limits';
import type {ChainRule} from './tree';

const lengths = or(
  map(seq(after('@ch|tch', number), maybe(after('and|or @ch?', number))), ([first, second]) =>
    second ? [first, second] : [first],
  ),
  map(before(number, '@ch|tch'), length => [length]),
  means(words('@ch|tch'), [] as number[]),
);

const WHERE =
  'made|work? at|on? beginning|end? of? each|a|all? row? /|and|or? row? (? will|always|does|is|are|work?';

const rule = map(seq(before(lengths, WHERE), countsAs), ([stated, found]) =>
  (stated.length ? stated : [2, 3, 4]).map((length): [number, ChainRule] => [
    length,
    stated.length ? found : {counts: found.counts},
  ]),
);

const rules = many(
  or(
    rule,
    map(p.any, () => []),
  ),
);

/** Rules said once in a pattern's notes, such as "ch 3 counts as dc", by the chain's length. */
export function chainRulesIn(notes: string, vocabulary: Vocabulary): Record<number, ChainRule> {
  if (vocabulary.craft === 'knit') return {};
  const found = p.tryParse(rules, lex(notes.slice(0, LIMITS.characters), vocabulary), {
    knit: false,
    size: 0,
  });
  return Object.fromEntries(found?.flat() ?? []);
}

import {ANY_STITCH, type Extent, type Noun, TO_END} from '../tree';
import {
  after,
  anyOf,
  before,
  bracketed,
  number,
  onlyBefore,
  phrases,
  stitch,
  unless,
  word,
  words,
} from './atoms';
import {left, map, maybe, means, not, or, type Rule, seq, when} from './rule';
import {colour} from './colours';
import {counted, simpleNoun, space} from './nouns';
import {partOfGroup, turningChain} from './places';

const landmark = or<Extent>(
  means(words('bor|end marker?'), {to: 'last', short: 0, noun: ANY_STITCH}),
  means(phrases('end|beginning of row marker'), {to: 'last', short: 0, noun: ANY_STITCH}),
  means(words('next|first? side|raglan|centre? marker'), {to: 'marker', short: 0}),
  means(
    anyOf(
      words('last|ORDINAL marker'),
      seq(words('next?'), colour, words('colored|coloured? marker')),
    ),
    {to: 'elsewhere', short: 0},
  ),
  means(phrases('last|previous|first? wrapped st', 'last|previous|first? @slip|gap'), {
    to: 'gap',
    short: 0,
  }),
  map(
    or(
      map(partOfGroup, target => target.noun),
      after('next|first?', simpleNoun),
      after('centre', space),
      means(seq(words('next? centre NUMBER?'), maybe(simpleNoun)), {kind: 'marked'}),
    ),
    found => ({to: 'place', short: 0, noun: found}),
  ),
);

const ofRow = maybe(
  anyOf(
    words('of|on this|first|left|lh? row|needle|@ch marker?'),
    bracketed(words('or end of needle|row')),
  ),
);
const amount = or(left(number, maybe(simpleNoun)), means(word('st'), 1));
const lastOf = ([short = 1, found = ANY_STITCH]: [number?, Noun?]): Extent => ({
  to: 'last',
  short,
  noun: found,
});

const limit = after(
  'to|until within? you? reach|have|get? to? there? is|are? only?',
  left(
    or<Extent>(
      means(words('end of first|ORDINAL? needle'), {to: 'elsewhere', short: 0}),
      means(anyOf(word('end|bor'), words('beginning of row marker?'), turningChain), TO_END),
      map(
        seq(after('last?', amount), words('remaining? before|from|of'), landmark),
        ([short, , found]) => ({...found, short}),
      ),
      map(before(counted, 'is|are? remaining|left'), lastOf),
      landmark,
      map(
        left(after('last', maybe(counted)), maybe(onlyBefore(after('and', simpleNoun), word('.')))),
        found => lastOf(found ?? []),
      ),
    ),
    ofRow,
  ),
);

const wholeWay = anyOf(
  unless(
    words('across|around row|@ch?'),
    anyOf(word('next|first|last|same|post|each|all|remaining|NUMBER|opposite'), stitch),
  ),
  onlyBefore(word('across|around'), anyOf(stitch, seq(number, stitch))),
  words('for remaining of? row'),
  words('throughout row?'),
  words('for|on|in this? row'),
  onlyBefore(
    when(word('row'), ({text}) => text === 'round'),
    not(number),
  ),
);

/** "across", "to last 3 sts", "around to 2 sts before marker". */
export const extent: Rule<Extent> = or(
  limit,
  map(seq(wholeWay, maybe(after(',?', limit))), ([, found]) => found ?? TO_END),
);

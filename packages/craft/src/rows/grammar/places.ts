import * as p from 'peberminta';

import type {Token} from '../lexer/token';
import {ANY_STITCH, type Extent, type Noun, type Target, TO_END} from '../tree';
import {
  after,
  anyOf,
  before,
  bracketed,
  inCrochet,
  many,
  map,
  maybe,
  means,
  number,
  onlyBefore,
  or,
  ordinal,
  phrases,
  type Rule,
  seq,
  stitch,
  token,
  unless,
  when,
  word,
  words,
} from './atoms';

const SPACE: Noun = {kind: 'space'};

function nounOf({term}: Token): Noun {
  const {form, body, shaping} = term!;
  if (body) return {kind: 'group'};
  return shaping ? ANY_STITCH : {kind: 'stitch', stitch: form.stitch, post: Boolean(form.post)};
}

const namedStitch = inCrochet(
  token(({term, key}) => term && key !== '@ch' && key !== '@ring' && key !== '@skip'),
);

const space = or<Noun>(
  map(after('@ch', before(number, 'space|spaces|loop|gap')), size => ({kind: 'space', size})),
  map(before(number, '@ch space|loop'), size => ({kind: 'space', size})),
  map(
    seq(
      number,
      token(({key, glued, dashed}) => key === '@ch' && (glued || dashed)),
      word('spaces'),
    ),
    ([size]) => ({kind: 'space', size}),
  ),
  map(
    after(
      '@ch',
      token(({key, dashed}) => key === 'NUMBER' && dashed),
    ),
    ({value}) => ({kind: 'space', size: value}),
  ),
  means(words('@ch? space|spaces'), SPACE),
  inCrochet(means(word('gap'), SPACE)),
);

const group = or<Noun>(
  map(seq(number, anyOf(namedStitch, word('st')), word('group|shell')), ([size]) => ({
    kind: 'group',
    size,
  })),
  map(seq(words('group|shell of'), number, maybe(namedStitch)), ([, size]) => ({
    kind: 'group',
    size,
  })),
  means(seq(maybe(namedStitch), word('group|shell|vst')), {kind: 'group'}),
);

const simpleNoun = or<Noun>(
  means(seq(word('corner'), maybe(anyOf(space, word('st'), namedStitch))), {kind: 'corner'}),
  means(phrases('@ch NUMBER corner space|spaces?', 'NUMBER @ch corner space?'), {kind: 'corner'}),
  means(seq(words('marked centre|corner?'), maybe(anyOf(space, word('st|@ch'), namedStitch))), {
    kind: 'marked',
  }),
  space,
  p.left(group, maybe(space)),
  means(word('@ch'), {kind: 'chain'}),
  means(words('foundation|base @ch'), {kind: 'chain'}),
  means(words('post st'), {kind: 'stitch', post: true}),
  map(before(namedStitch, 'st?'), nounOf),
  means(words('unworked|free|available|live|@k|@p|@cast-on? st|loop|double|doubles'), ANY_STITCH),
);

/** "each dc and ch-1 sp" names every place on the way. */
const noun = map(
  seq(
    simpleNoun,
    many(
      unless(after('and|or|/ in? each?', p.right(p.not(number), simpleNoun)), word('NUMBER|in|to')),
    ),
  ),
  ([first, others]): Noun => {
    if (others.length === 0) return first;
    const kinds = [first, ...others].map(({kind}) => kind);
    if (kinds.includes('space')) return {kind: 'either', member: 'space'};
    return kinds.includes('chain') ? {kind: 'either'} : ANY_STITCH;
  },
);

type Counted = [count: number | undefined, noun: Noun | undefined];
const UNCOUNTED: Counted = [undefined, undefined];

/** A number of places. In "3-dc group" and "2-ch sp" the number belongs to the noun. */
const counted = or<Counted>(
  map(simpleNoun, found => [undefined, found]),
  seq(
    unless(number, word('times|x')),
    maybe(
      unless(
        simpleNoun,
        token(({key, glued}) => key === 'NUMBER' && glued),
      ),
    ),
  ),
);

const at = (which: Target['which'], found: Noun = ANY_STITCH, count?: number): Target => ({
  which,
  noun: found,
  count,
});

const chainName = anyOf(words('NUMBER? tch|@ch'), word('tc'));
const chainSize = maybe(unless(number, stitch));
const turningChain = seq(
  anyOf(
    seq(
      phrases('top st|@ch? of', 'ORDINAL st|@ch? of'),
      words('previous|first|last? row? beginning|turning?'),
      chainName,
    ),
    seq(word('beginning|turning|top'), chainName),
    word('tch'),
  ),
  chainSize,
  words('space|loop?'),
);

const member = or<Noun['member']>(
  means(word('centre'), 'centre'),
  means(word('last'), 'last'),
  ordinal,
);
const which = map(word('next|first|last|each|same'), ({key}) => key as Target['which']);
const someGroup = or<Noun>(
  group,
  map(p.left(number, anyOf(namedStitch, word('st'))), size => ({kind: 'group', size})),
  means(
    token(({term, key}) => term?.body || key === '@inc' || key === 'corner'),
    {kind: 'group'},
  ),
);

const partOfGroup = map(
  seq(
    maybe(which),
    or<Noun['member']>(means(after('centre?', space), 'space'), p.left(member, maybe(simpleNoun))),
    word('of'),
    maybe(which),
    someGroup,
  ),
  ([outer, part, , inner, found]) => at(inner ?? outer ?? 'next', {...found, member: part}),
);

const between = map(
  seq(
    maybe(which),
    words('space|spaces|gap? between'),
    maybe(which),
    maybe(counted),
    maybe(seq(words('just? work|made? and next'), maybe(counted))),
  ),
  ([outer, , inner, [count, found] = UNCOUNTED]) =>
    at(outer ?? inner ?? 'next', {
      kind: 'between',
      size: found?.kind === 'group' ? undefined : (count ?? 1),
    }),
);

const same = map(
  seq(
    words('same|that|this first|last?'),
    maybe(or(simpleNoun, means(word('place|spot'), ANY_STITCH))),
    maybe(
      seq(
        words('as|of last|first|beginning|previous? join?'),
        maybe(anyOf(words('@ch|tch NUMBER?'), stitch, word('st'))),
      ),
    ),
  ),
  ([, found, likeJoin]) => at('same', likeJoin && found?.size === undefined ? ANY_STITCH : found),
);

const run = map(
  seq(maybe(words('each|all of?')), word('next|first|last|remaining|any'), maybe(counted)),
  ([each, {key}, [count, found] = UNCOUNTED]): Target => {
    if (key === 'remaining' && count === undefined) return at('each', found);
    const place = key === 'remaining' ? 'last' : key === 'any' ? 'next' : (key as Target['which']);
    return {...at(place, found, count), each: Boolean(each)};
  },
);

/** A place without its "in": "each of the next 3 sts", "2nd ch from hook". */
export const selector: Rule<Target> = or<Target>(
  means(
    seq(
      maybe(words('centre of?')),
      words('a|an?'),
      maybe(words('@ch NUMBER?')),
      word('ring|@ring'),
    ),
    at('ring'),
  ),
  map(seq(or(ordinal, number), maybe(simpleNoun), words('from hook')), ([count]) =>
    at('fromHook', {kind: 'chain'}, count),
  ),
  means(turningChain, at('turningChain')),
  means(seq(words('st? at? base|foot of beginning|first?'), chainName, chainSize), at('same')),
  p.right(
    p.not(words('first|last st of row')),
    map(
      seq(member, maybe(simpleNoun), word('of'), maybe(which), someGroup),
      ([part, found, , inner, whole]) =>
        at(inner ?? 'next', {...whole, member: found?.kind === 'space' ? 'space' : part}),
    ),
  ),
  partOfGroup,
  between,
  same,
  means(
    anyOf(seq(words('first|last|previous? skipped'), maybe(simpleNoun)), words('st just? skipped')),
    at('skipped'),
  ),
  map(after('each opposite|alternate', simpleNoun), found => at('alternate', found, 2)),
  map(seq(after('each', ordinal), simpleNoun), ([count, found]) => at('alternate', found, count)),
  run,
  map(
    seq(
      after('each|all of?', number),
      maybe(when(simpleNoun, ({kind}) => kind === 'stitch' || kind === 'chain')),
      p.not(word('group|shell|@ch')),
    ),
    ([count, found]) => ({...at('next', found, count), each: true}),
  ),
  map(after('each|all of?', maybe(noun)), found => at('each', found)),
  map(seq(ordinal, maybe(simpleNoun)), ([count, found]) => at('nth', found, count)),
  map(after('centre', simpleNoun), found =>
    at('next', found.kind === 'space' ? found : {kind: 'group', member: 'centre'}),
  ),
);

/** "of previous round", "2 rows below": true where the place is lower than the last row. */
const origin = or<boolean>(
  means(phrases('of|from|in? NUMBER row below|down', 'of|from|in? row? below'), true),
  means(
    phrases(
      'of|from|in previous|last|this row',
      'of|from row NUMBER?',
      'in row',
      'of foundation|beginning|base? @ch',
      'just? made',
    ),
    false,
  ),
);

const placeProper = map(
  seq(
    or(
      selector,
      after(
        'top|post|posts|stem of',
        or(
          selector,
          map(simpleNoun, found => at('next', found)),
        ),
      ),
      map(after('a?', counted), ([count, found]) => at('next', found, count)),
    ),
    many(origin),
  ),
  ([target, origins]): Target => (origins.includes(true) ? {...target, lower: true} : target),
);

export const place: Rule<Target> = or<Target>(
  map(
    seq(words('all?'), word('in|on|over|across|around|under|through'), placeProper),
    ([, {key}, target]) => (key === 'over' || key === 'across' ? {...target, over: true} : target),
  ),
  p.right(p.ahead(word('next|first|last|each|all|remaining|between')), placeProper),
);

export const placeAfterOf = after('of', placeProper);

/** What "skip" passes over: "skip ch-2 sp", "skip 3 dc". */
export const skipped = or(placeProper, place);

const landmark = or<Extent>(
  means(words('bor|end marker?'), {to: 'last', short: 0, noun: ANY_STITCH}),
  means(phrases('end|beginning of row marker'), {to: 'last', short: 0, noun: ANY_STITCH}),
  means(words('next|first? side|raglan|centre? marker'), {to: 'marker', short: 0}),
  means(words('last|ORDINAL marker'), {to: 'elsewhere', short: 0}),
  means(phrases('last|previous|first? wrapped|double st', 'ds|gap'), {to: 'gap', short: 0}),
  map(
    or(
      map(partOfGroup, target => target.noun),
      after('next|first?', simpleNoun),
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
const amount = or(before(number, 'st?'), means(word('st'), 1));
const lastOf = ([short = 1, found = ANY_STITCH]: [number?, Noun?]): Extent => ({
  to: 'last',
  short,
  noun: found,
});

const limit = after(
  'to|until within? you? reach|have|get? to? there? is|are? only?',
  p.left(
    or<Extent>(
      means(words('end of first|ORDINAL? needle'), {to: 'elsewhere', short: 0}),
      means(word('end'), TO_END),
      map(
        seq(after('last?', amount), words('remaining? before|from|of'), landmark),
        ([short, , found]) => ({...found, short}),
      ),
      map(before(counted, 'is|are? remaining|left'), lastOf),
      landmark,
      map(after('last', maybe(counted)), found => lastOf(found ?? [])),
      means(turningChain, lastOf([])),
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
  words('for|on|in this? row'),
  onlyBefore(
    token(({text}) => text === 'round'),
    p.not(number),
  ),
);

/** "across", "to last 3 sts", "around to 2 sts before marker". */
export const extent: Rule<Extent> = or(
  limit,
  map(seq(wholeWay, maybe(after(',?', limit))), ([, found]) => found ?? TO_END),
);

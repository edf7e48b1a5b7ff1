import * as p from 'peberminta';

import type {Span} from '../../pattern';
import type {Modifier} from '../lexer/token';
import type {Node, Term, Work} from '../tree';
import {
  after,
  anyOf,
  before,
  bracketed,
  clauseEnd,
  inCrochet,
  inKnitting,
  many,
  map,
  maybe,
  means,
  number,
  onlyBefore,
  or,
  type Rule,
  seq,
  stitch,
  token,
  unless,
  when,
  word,
  words,
} from './atoms';
import {type Detail, details, inPattern, modifier, times} from './details';
import {extent} from './extents';
import {place, skipped} from './places';

function workOf(
  term: Term,
  found: Detail[],
  span: Span,
  count?: number,
  countAfter?: boolean,
): Work {
  const work: Work = {kind: 'work', term, span, count, countAfter};
  for (const {modifier: variation, ...rest} of found) {
    Object.assign(work, rest);
    if (variation) work.term = {...work.term, form: {...work.term.form, ...variation}};
  }
  return work;
}

/** A number after its stitch, unless it plainly starts the next one, as in "inc 2sc". */
const trailingCount = before(
  unless(
    number,
    anyOf(
      words('more? times|x|row'),
      token(({term, glued}) => term && glued),
      inCrochet(seq(stitch, word('in'))),
    ),
  ),
  'more? st?',
);
const gluedCount = map(
  unless(
    token(({key, glued}) => key === 'NUMBER' && glued),
    word('times|row'),
  ),
  ({value}) => value!,
);
const countAfter = or(before(gluedCount, 'more? st?'), trailingCount, bracketed(number));
const countBefore = or(before(number, 'x|more? :?'), means(word('a|an'), 1));
const verb = words('continue? to? work|place|put|add?');

const ownStitch = or<Term>(
  map(seq(number, stitch, word('shell')), ([makes, {term}]) => ({form: {...term!.form, makes}})),
  map(seq(after('shell of', number), stitch), ([makes, {term}]) => ({
    form: {...term!.form, makes},
  })),
  means(word('shell|vst'), {form: {stitch: 'special'}, opaque: true}),
);
const workable = map(
  token(({term, key}) => term && key !== '@ch' && key !== '@ring'),
  ({term}) => term!,
);

const head = or<[number | undefined, Modifier[], Term]>(
  inCrochet(
    map(onlyBefore(number, words('st? in next|each|last|first|same|ring|@ring')), count => [
      count,
      [],
      {form: {stitch: 'sc'}, implied: true},
    ]),
  ),
  map(after('a?', ownStitch), term => [undefined, [], term]),
  seq(maybe(countBefore), many(modifier), after('beginning?', or(workable, ownStitch))),
);

/** "and in each ch across": more places for the same stitch. */
const morePlaces = map(
  after(',? and|then', or<Detail[]>(p.right(p.ahead(anyOf(place, extent)), details))),
  (found, span) => ({found, span}),
);

const worked = map(
  seq(
    map(
      p.chain(seq(verb, many(modifier), head), ([, early, [count, late, term]]) =>
        map(count === undefined ? afterBare : afterCounted, ([middle, trailing, found]) => ({
          term,
          count: count ?? trailing,
          trailing,
          found: [...[...early, ...late, ...middle].map(one => ({modifier: one})), ...found],
        })),
      ),
      ({term, found, count, trailing}, span) =>
        workOf(term, found, span, count, trailing !== undefined),
    ),
    many(morePlaces),
  ),
  ([first, others]): Node[] => [
    first,
    ...others.map(({found, span}) => workOf(first.term, found, span, first.count)),
  ],
);
type Tail = [Modifier[], number | undefined, Detail[]];
const afterBare: Rule<Tail> = or<Tail>(
  seq(many(modifier), countAfter, details),
  map(after('st?', details), found => [[], undefined, found]),
);
const afterCounted: Rule<Tail> = map(after('st?', details), found => [[], undefined, found]);

const SKIP: Term = {form: {stitch: 'skip'}};
const skip = or<Node[]>(
  means(
    seq(
      word('@skip'),
      maybe(skipped),
      words('behind|under|beneath'),
      many(p.right(p.not(clauseEnd), p.any)),
    ),
    [],
  ),
  map(
    after(
      '@skip',
      seq(
        skipped,
        many(
          after(
            'and',
            unless(
              when(skipped, ({count, noun}) => count || noun.kind !== 'chain'),
              word('in|NUMBER'),
            ),
          ),
        ),
      ),
    ),
    ([first, others], span) =>
      [first, ...others].map(target => ({kind: 'work', term: SKIP, target, span})),
  ),
);

const chain = map(
  p.right(
    verb,
    or(
      after('a? foundation|beginning|base? @ch of|x? a? more?', unless(number, word('times'))),
      after('a? tch of?', number),
      p.left(countBefore, word('@ch|tch')),
      p.right(
        word('@ch'),
        map(times, found => found.times),
      ),
      means(onlyBefore(word('@ch'), anyOf(clauseEnd, word('and'))), 1),
    ),
  ),
  (count, span): Node[] => [{kind: 'chain', count, span}],
);

const IN_PATTERN: Term = {form: {stitch: 'special', special: 'in pattern'}, unnamed: true};

/** "Work in rib to last 3 sts", "patt 12": stitches that the pattern leaves unnamed. */
const unnamed = map(
  when(
    or<[unknown, number | undefined, Detail[]]>(
      seq(p.right(words('continue? work?'), inPattern), maybe(countAfter), details),
      seq(
        means(words('continue? work'), false),
        maybe(onlyBefore(trailingCount, p.not(word('row')))),
        details,
      ),
      inKnitting(
        seq(p.emit(true), p.left(number, seq(words('edge|band? st'), inPattern)), details),
      ),
    ),
    ([named, count, found]) =>
      named || count !== undefined || found.some(one => one.extent ?? one.target),
  ),
  ([, count, found], span): Node[] => [workOf(IN_PATTERN, found, span, count, true)],
);

export const stitches: Rule<Node[]> = or<Node[]>(
  skip,
  before(unless(chain, word('space|spaces')), 'more? st?'),
  inKnitting(p.right(p.ahead(words('work? in? @k NUMBER ,|/? @p NUMBER rib|ribbing')), unnamed)),
  worked,
  unnamed,
);

import * as p from 'peberminta';

import type {Span} from '../../pattern';
import type {Token} from '../lexer/token';

export interface Options {
  knit: boolean;
  size: number;
}

export type Rule<Value> = p.Parser<Token, Options, Value>;

const NO_MATCH = {matched: false} as const;

export const keySet = (keys: string): ReadonlySet<string> => new Set(keys.split(/[|\s]+/));

export const token =
  (test: (token: Token) => unknown): Rule<Token> =>
  (data, i) => {
    const value = data.tokens[i];
    return value && test(value) ? {matched: true, position: i + 1, value} : NO_MATCH;
  };

/** One token with any of these keys: `word('to|until')`. */
export function word(keys: string): Rule<Token> {
  const set = keySet(keys);
  return token(({key}) => set.has(key));
}

/** Rules in a row, with the value of each. */
export const seq = <Values extends unknown[]>(...rules: {[I in keyof Values]: Rule<Values[I]>}) =>
  p.all<Token, Options, unknown>(...rules) as Rule<Values>;

export const or = <Value>(...rules: Rule<Value>[]): Rule<Value> => p.first(...rules);

export const anyOf = (...rules: Rule<unknown>[]): Rule<unknown> => p.first(...rules);

export const maybe = <Value>(rule: Rule<Value>): Rule<Value | undefined> =>
  p.option(rule, undefined);

export const many = <Value>(rule: Rule<Value>): Rule<Value[]> => p.many(rule);

export const map = <From, To>(rule: Rule<From>, make: (value: From, span: Span) => To): Rule<To> =>
  p.map(rule, (value, {tokens}, from, to) =>
    make(value, {start: tokens[from]?.start ?? 0, end: tokens[to - 1]?.end ?? 0}),
  );

export const means = <const Value>(rule: Rule<unknown>, value: Value): Rule<Value> =>
  p.map(rule, () => value);

export const when = <Value>(
  rule: Rule<Value>,
  test: (value: Value, options: Options) => unknown,
): Rule<Value> => p.filter(rule, (value, data) => Boolean(test(value, data.options)));

/** Words in a row, where `|` parts choices and `?` marks one that may be missing: `'to end of? row?'`. */
export function words(phrase: string): Rule<unknown> {
  const parts = phrase
    .split(' ')
    .map(part => (part.endsWith('?') ? maybe(word(part.slice(0, -1))) : word(part)));
  return parts.length === 1 ? parts[0]! : p.all(...parts);
}

/** Any of several phrases; the first that matches. */
export const phrases = (...all: string[]): Rule<unknown> => p.first(...all.map(words));

export const after = <Value>(phrase: string, rule: Rule<Value>): Rule<Value> =>
  p.right(words(phrase), rule);

export const before = <Value>(rule: Rule<Value>, phrase: string): Rule<Value> =>
  p.left(rule, words(phrase));

export const unless = <Value>(rule: Rule<Value>, follower: Rule<unknown>): Rule<Value> =>
  p.left(rule, p.not(follower));

export const onlyBefore = <Value>(rule: Rule<Value>, follower: Rule<unknown>): Rule<Value> =>
  p.left(rule, p.ahead(follower));

export const bracketed = <Value>(rule: Rule<Value>): Rule<Value> =>
  p.middle(word('('), rule, word(')'));

export const inKnitting =
  <Value>(rule: Rule<Value>): Rule<Value> =>
  (data, i) =>
    data.options.knit ? rule(data, i) : NO_MATCH;

export const inCrochet =
  <Value>(rule: Rule<Value>): Rule<Value> =>
  (data, i) =>
    data.options.knit ? NO_MATCH : rule(data, i);

export const valueOf = (key: string): Rule<number> => p.map(word(key), ({value}) => value!);

export const number = valueOf('NUMBER');
export const ordinal = or(valueOf('ORDINAL'), means(word('first'), 1));
export const stitch = token(({term}) => term);
export const clauseEnd = anyOf(p.end, word(', . : ) * then'));

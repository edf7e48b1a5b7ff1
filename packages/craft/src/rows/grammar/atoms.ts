import type {Token} from '../lexer/token';
import {ahead, end, keyed, left, map, maybe, means, not, or, right, type Rule, seq} from './rule';

export const keySet = (keys: string): ReadonlySet<string> => new Set(keys.split(/[|\s]+/));

/** One token with any of these keys: `word('to|until')`. */
export function word(keys: string): Rule<Token> {
  let set: ReadonlySet<string> | undefined;
  return keyed(key => (set ??= keySet(keys)).has(key));
}

export const anyOf = (...rules: Rule<unknown>[]): Rule<unknown> => or(...rules);

/** Words in a row, where `|` parts choices and `?` marks one that may be missing: `'to end of? row?'`. */
export function words(phrase: string): Rule<unknown> {
  const parts = phrase
    .split(' ')
    .map(part => (part.endsWith('?') ? maybe(word(part.slice(0, -1))) : word(part)));
  return parts.length === 1 ? parts[0]! : seq(...parts);
}

/** Any of several phrases; the first that matches. */
export const phrases = (...all: string[]): Rule<unknown> => or(...all.map(words));

export const after = <Value>(phrase: string, rule: Rule<Value>) => right(words(phrase), rule);

export const before = <Value>(rule: Rule<Value>, phrase: string) => left(rule, words(phrase));

export const unless = <Value>(rule: Rule<Value>, follower: Rule<unknown>) =>
  left(rule, not(follower));

export const onlyBefore = <Value>(rule: Rule<Value>, follower: Rule<unknown>) =>
  left(rule, ahead(follower));

export const bracketed = <Value>(rule: Rule<Value>) => after('(', before(rule, ')'));

export const valueOf = (key: string): Rule<number> => map(word(key), ({value}) => value!);

export const number = valueOf('NUMBER');
export const ordinal = or(valueOf('ORDINAL'), means(word('first'), 1));
export const stitch = keyed(key => key[0] === '@');
export const clauseEnd = anyOf(end, word(', . : ) * then'));

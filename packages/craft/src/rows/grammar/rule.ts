import * as p from 'peberminta';

import type {Span} from '../../pattern';
import type {Token} from '../lexer/token';
import {LIMITS} from '../limits';

export interface Options {
  knit: boolean;
  size: number;
}

/** Whether a rule can take a token of some key first, cannot, or may pass it on to the next rule. */
type Opening = 'takes' | 'fails' | 'passes';

/** A parser that may know which tokens open it, so that a choice tries only those that can match. */
export type Rule<Value> = p.Parser<Token, Options, Value> & {opening?: (key: string) => Opening};

const NO_MATCH = {matched: false} as const;

const openingOf = (rule: Rule<unknown>, key: string): Opening => rule.opening?.(key) ?? 'takes';

const opened = <Value>(
  parser: p.Parser<Token, Options, Value>,
  opening: (key: string) => Opening,
): Rule<Value> => Object.assign(parser, {opening});

const inTurn =
  (...rules: Rule<unknown>[]) =>
  (key: string) =>
    rules.reduce<Opening>(
      (found, rule) => (found === 'passes' ? openingOf(rule, key) : found),
      'passes',
    );

const optionally = (rule: Rule<unknown>) => (key: string) =>
  openingOf(rule, key) === 'takes' ? 'takes' : 'passes';

export const keyed = (test: (key: string) => boolean): Rule<Token> =>
  opened(
    (data, i) => {
      const value = data.tokens[i];
      return value && test(value.key) ? {matched: true, position: i + 1, value} : NO_MATCH;
    },
    key => (test(key) ? 'takes' : 'fails'),
  );

export const token = (test: (token: Token) => unknown): Rule<Token> =>
  p.satisfy((one: Token) => Boolean(test(one)));

/** Rules in a row, with the value of each. */
export const seq = <Values extends unknown[]>(...rules: {[I in keyof Values]: Rule<Values[I]>}) =>
  or(opened(p.all<Token, Options, unknown>(...rules), inTurn(...rules))) as Rule<Values>;

export const left = <Value>(kept: Rule<Value>, dropped: Rule<unknown>): Rule<Value> =>
  opened(p.left(kept, dropped), inTurn(kept, dropped));

export const right = <Value>(dropped: Rule<unknown>, kept: Rule<Value>): Rule<Value> =>
  opened(p.right(dropped, kept), inTurn(dropped, kept));

/** The first rule that matches. */
export function or<Value>(...rules: Rule<Value>[]): Rule<Value> {
  const byKey = new Map<string, Rule<Value>>();
  return opened(
    (data, i) => {
      const key = data.tokens[i]?.key ?? '';
      let possible = byKey.get(key);
      if (!possible) {
        const open = rules.filter(rule => openingOf(rule, key) !== 'fails');
        if (byKey.size > LIMITS.cachedWords) byKey.clear();
        byKey.set(key, (possible = open.length === 1 ? open[0]! : p.first(...open)));
      }
      return possible(data, i);
    },
    key => {
      const openings = rules.map(rule => openingOf(rule, key));
      return (['takes', 'passes'] as const).find(one => openings.includes(one)) ?? 'fails';
    },
  );
}

export const maybe = <Value>(rule: Rule<Value>): Rule<Value | undefined> =>
  opened(p.option(rule, undefined), optionally(rule));

export const many = <Value>(rule: Rule<Value>): Rule<Value[]> =>
  opened(p.many(rule), optionally(rule));

export const several = <Value>(rule: Rule<Value>): Rule<Value[]> =>
  opened(p.many1(rule), inTurn(rule));

export const map = <From, To>(rule: Rule<From>, make: (value: From, span: Span) => To): Rule<To> =>
  opened(
    p.map(rule, (value, {tokens}, from, to) =>
      make(value, {start: tokens[from]?.start ?? 0, end: tokens[to - 1]?.end ?? 0}),
    ),
    inTurn(rule),
  );

export const withTokens = <Value>(rule: Rule<Value>): Rule<[Value, Token[]]> =>
  opened(
    p.map(rule, (value, {tokens}, from, to) => [value, tokens.slice(from, to)]),
    inTurn(rule),
  );

export const means = <const Value>(rule: Rule<unknown>, value: Value): Rule<Value> =>
  opened(
    p.map(rule, () => value),
    inTurn(rule),
  );

export const when = <Value>(rule: Rule<Value>, test: (value: Value) => unknown): Rule<Value> =>
  opened(
    p.filter(rule, value => Boolean(test(value))),
    inTurn(rule),
  );

export const not = (rule: Rule<unknown>): Rule<unknown> => opened(p.not(rule), () => 'passes');

export const ahead = <Value>(rule: Rule<Value>): Rule<Value> =>
  opened(p.ahead(rule), key => (openingOf(rule, key) === 'fails' ? 'fails' : 'passes'));

export const end: Rule<unknown> = opened(
  (data, i) => p.end(data, i),
  key => (key ? 'fails' : 'passes'),
);

export const inKnitting = <Value>(rule: Rule<Value>): Rule<Value> =>
  opened(
    p.condition<Token, Options, Value, Value>(data => data.options.knit, rule, p.fail),
    inTurn(rule),
  );

export const inCrochet = <Value>(rule: Rule<Value>): Rule<Value> =>
  opened(
    p.condition<Token, Options, Value, Value>(data => data.options.knit, p.fail, rule),
    inTurn(rule),
  );

import {sql} from 'drizzle-orm';
import {timestamp} from 'drizzle-orm/pg-core';

export type Interval = `${number} ${'seconds' | 'minutes' | 'hours' | 'days'}`;

export const instant = () => timestamp({withTimezone: true, precision: 3});

// Lifetimes go by the database's clock, which every process shares.
export const now = sql`now()`;
export const fromNow = (interval: Interval) => sql`now() + ${interval}::interval`;
export const ago = (interval: Interval) => sql`now() - ${interval}::interval`;

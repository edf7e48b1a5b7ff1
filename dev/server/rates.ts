import {DEFAULT_RATES} from '@loopling/server';

/** In development and tests every caller comes from one address. */
export const GENEROUS_RATES = Object.fromEntries(
  Object.keys(DEFAULT_RATES).map(name => [name, 1_000_000]),
);

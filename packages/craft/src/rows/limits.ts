/** Past any of these a row is not checked, so that no text can stall the phone. */
export const LIMITS = {
  characters: 20_000,
  nesting: 8,
  stitches: 20_000,
  /** Steps of work on one row, over all the ways of reading it. */
  steps: 200_000,
  readings: 48,
  abbreviations: 150,
  cachedWords: 1_000,
  cachedRows: 5_000,
};

/** New yarns take these in turn. */
export const YARN_COLOURS = {
  cream: '#f7eedd',
  red: '#c8493f',
  teal: '#2c7f86',
  mustard: '#e5ad35',
  navy: '#2b3d66',
  pink: '#f0a9b4',
  green: '#6f9c5c',
  brown: '#7d5539',
  blue: '#86b4dc',
  purple: '#7f5aa2',
  orange: '#e8813a',
  grey: '#a5a3a1',
  black: '#262425',
  white: '#ffffff',
  yellow: '#f6dc6a',
} as const;

export const YARN_NAMES = Object.keys(YARN_COLOURS) as (keyof typeof YARN_COLOURS)[];

import {
  DYES,
  NEUTRALS,
  SHADES,
  type Dye,
  type Neutral,
  type Ramp,
  type Scheme,
} from '@constants/dyes';

export type Theme = Record<Neutral, string> & {
  scheme: Scheme;
  dye: Ramp;
  /** The light ramp in both schemes, for artwork. */ art: Ramp;
};

const reversed = (ramp: Ramp) => {
  const colours = Object.values(ramp).reverse();
  return Object.fromEntries(SHADES.map((shade, at) => [shade, colours[at]])) as Ramp;
};

/** Dark mode runs the ramp backwards, so that one class name suits both schemes. */
export const themeOf = (dye: Dye, scheme: Scheme): Theme => ({
  ...NEUTRALS[scheme],
  scheme,
  dye: scheme === 'dark' ? reversed(DYES[dye]) : DYES[dye],
  art: DYES[dye],
});

const channels = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

/** The values behind the colour classes of `tailwind.config.ts`. */
export const colourVariables = ({scheme, dye}: Theme): Record<string, string> =>
  Object.fromEntries([
    ...Object.entries(NEUTRALS[scheme]).map(([name, hex]) => [`--${name}`, channels(hex)]),
    ...SHADES.map(shade => [`--dye-${shade}`, channels(dye[shade])]),
  ]);

export const SHADES = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900, 950] as const;
export type Ramp = Record<(typeof SHADES)[number], string>;

/** The colour themes, named after natural dyes. Shades of one number are equally light. */
export const DYES = {
  madder: {
    50: '#fff6f7',
    100: '#ffe8ea',
    200: '#fed1d5',
    300: '#feb1b9',
    400: '#f78a99',
    500: '#ce586c',
    600: '#a34052',
    700: '#81313f',
    800: '#5c2730',
    900: '#411e23',
    950: '#2c1518',
  },
  woad: {
    50: '#f4f9fe',
    100: '#e4f0fb',
    200: '#c7e2f8',
    300: '#a1cff4',
    400: '#74b7eb',
    500: '#3d8cc4',
    600: '#286c9b',
    700: '#1d547b',
    800: '#1b3e57',
    900: '#172c3d',
    950: '#111f29',
  },
  weld: {
    50: '#fcf8ee',
    100: '#faf2d7',
    200: '#f7e4ab',
    300: '#ecd58e',
    400: '#debc4f',
    500: '#ac7b0a',
    600: '#855e06',
    700: '#694900',
    800: '#4e3501',
    900: '#382705',
    950: '#261b06',
  },
  lichen: {
    50: '#f4faf6',
    100: '#e3f4e8',
    200: '#c6ead1',
    300: '#acd8ba',
    400: '#85c49a',
    500: '#4e966a',
    600: '#37754f',
    700: '#2a5c3e',
    800: '#23432e',
    900: '#1b2f22',
    950: '#132018',
  },
  logwood: {
    50: '#fbf7fc',
    100: '#f5eaf8',
    200: '#ebd5f2',
    300: '#debaea',
    400: '#cd99dd',
    500: '#a46bb5',
    600: '#80508f',
    700: '#653e70',
    800: '#492f50',
    900: '#332339',
    950: '#231826',
  },
  walnut: {
    50: '#fbf8f5',
    100: '#f5ede6',
    200: '#ecdacd',
    300: '#e1c2ac',
    400: '#d0a686',
    500: '#a77957',
    600: '#835d3f',
    700: '#674831',
    800: '#4a3626',
    900: '#34271d',
    950: '#241b14',
  },
} as const satisfies Record<string, Ramp>;

export type Dye = keyof typeof DYES;
export const DYE_NAMES = Object.keys(DYES) as [Dye, ...Dye[]];

/** The colours that stay the same in every theme. */
export const NEUTRALS = {
  light: {
    page: '#f5f3f2',
    surface: '#ffffff',
    line: '#e4e0de',
    outline: '#8f8885',
    ink: '#1f1b1a',
    muted: '#5f5856',
    danger: '#a8201a',
    dangerSoft: '#fde4e1',
    success: '#1d6b3f',
    successSoft: '#dff3e5',
    premium: '#6e4b00',
    premiumSoft: '#ffe9b0',
  },
  dark: {
    page: '#131111',
    surface: '#201d1c',
    line: '#383332',
    outline: '#7d7673',
    ink: '#f5f1ef',
    muted: '#bdb5b2',
    danger: '#ffb1a8',
    dangerSoft: '#4d1a16',
    success: '#93dcae',
    successSoft: '#173624',
    premium: '#ffd980',
    premiumSoft: '#46340a',
  },
} as const;

export type Scheme = keyof typeof NEUTRALS;
export type Neutral = keyof typeof NEUTRALS.light;

import {NEUTRALS, SHADES} from './src/constants/dyes';

const token = (name: string) => `rgb(var(--${name}) / <alpha-value>)`;

export default {
  content: [`${__dirname}/App.tsx`, `${__dirname}/src/**/*.{ts,tsx}`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(Object.keys(NEUTRALS.light).map(name => [name, token(name)])),
        // The browser's base styles give placeholders this grey, which is too faint to read.
        gray: {400: token('muted')},
        dye: Object.fromEntries(SHADES.map(shade => [shade, token(`dye-${shade}`)])),
      },
    },
  },
};

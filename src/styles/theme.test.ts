import {DYE_NAMES} from '@constants/dyes';
import {colorKit} from 'reanimated-color-picker';
import {themeOf} from './theme';

const themes = DYE_NAMES.flatMap(dye => ['light', 'dark'].map(scheme => [dye, scheme]));

test.each(themes)('text in %s, %s, keeps a contrast of 4.5', (name, scheme) => {
  const {dye, ...neutral} = themeOf(name, scheme);
  const pale = [neutral.page, neutral.surface, dye[50], dye[100], dye[200]];
  const groundsByText = [
    [neutral.ink, [...pale, dye[300], dye[400]]],
    [dye[950], [...pale, dye[300], dye[400]]],
    [neutral.muted, pale],
    [dye[700], pale],
    ...['danger', 'success', 'premium'].map(each => [
      neutral[each],
      [neutral.page, neutral.surface, neutral[`${each}Soft`]],
    ]),
  ];
  const weak = groundsByText.flatMap(([text, grounds]) =>
    grounds
      .filter(ground => colorKit.contrastRatio(text, ground) < 4.5)
      .map(ground => `${text} on ${ground}`),
  );
  expect(weak).toEqual([]);
});

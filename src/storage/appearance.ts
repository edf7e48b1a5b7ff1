import {DYE_NAMES} from '@constants/dyes';
import {z} from 'zod';
import {defineSetting} from './settings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const dyeSetting = defineSetting({
  name: 'dye',
  scope: 'device',
  schema: z.enum(DYE_NAMES),
  initial: 'madder',
});

export const appearanceSetting = defineSetting({
  name: 'appearance',
  scope: 'device',
  schema: z.enum(APPEARANCES),
  initial: 'system',
});

export const seasonalSetting = defineSetting({
  name: 'seasonal',
  scope: 'device',
  schema: z.boolean(),
  initial: true,
});

import {LAST_WORKED_FIRST, PROJECT_SORTS} from '@utils/projectOrder';
import {z} from 'zod';
import {defineSetting} from './settings';

export const projectOrderSetting = defineSetting({
  name: 'projectOrder',
  scope: 'device',
  schema: z.object({by: z.enum(PROJECT_SORTS), reversed: z.boolean()}),
  initial: LAST_WORKED_FIRST,
});

import {z} from 'zod';
import {defineSetting} from './settings';

const route = z.object({name: z.string(), params: z.looseObject({}).optional()});
const tabs = z.object({index: z.int().optional(), routes: z.array(route)});

export const lastScreensSchema = z.object({
  routes: z.array(route.extend({state: tabs.optional()})),
});

/** The open screens, bottom first, so that a cold start returns to them. */
export const lastScreensSetting = defineSetting({
  name: 'lastScreens',
  scope: 'account',
  schema: lastScreensSchema.nullable(),
  initial: null,
});

import {idSchema} from '@loopling/contract';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Context} from '../context';

export type App = Parameters<FastifyPluginCallbackZod>[0];
export type Routes = (app: App, context: Context) => void;

export const idParams = z.object({id: idSchema});
export const noContent = {204: z.undefined().describe('Done')};

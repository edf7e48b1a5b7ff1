import {projectDetailsSchema, projectSchema} from '@loopling/contract';
import {z} from 'zod';
import {noonOf} from './dates';

/** Year first, since 01/02 is another day in another country. Any separator will do. */
const typedDay = z
  .string()
  .overwrite(typed => (typed.match(/\d+/g) ?? []).map(part => part.padStart(2, '0')).join('-'))
  .pipe(z.iso.date())
  .transform(noonOf);

export const projectNameSchema = z.object({name: z.string().trim().pipe(projectSchema.shape.name)});

export const projectFormSchema = projectDetailsSchema
  .pick({yarn: true, tool: true, gauge: true, notes: true})
  .extend({
    ...projectNameSchema.shape,
    startedAt: typedDay,
    finishedAt: typedDay.or(z.literal('').transform(() => undefined)),
  })
  .refine(({startedAt, finishedAt = startedAt}) => finishedAt >= startedAt, {path: ['finishedAt']});

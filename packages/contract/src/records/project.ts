import {z} from 'zod';
import {idSchema, instantSchema} from '../fields';
import {instructionsSchema, PATTERN_LIMITS} from './pattern';
import {stampedSchema} from './stamped';

export const PROJECT_STATES = ['active', 'paused', 'finished'] as const;
export type ProjectState = (typeof PROJECT_STATES)[number];

const count = z.int().min(0).max(PATTERN_LIMITS.count);

/** What a tap changes, kept small because every tap writes it. */
export const projectSchema = stampedSchema.extend({
  userId: idSchema.nullable(),
  /** Null for a plain counter. */
  patternId: idSchema.nullable(),
  name: z.string().min(1).max(PATTERN_LIMITS.name),
  state: z.enum(PROJECT_STATES),
  stepIndex: count,
  row: count,
  stitch: count,
  repeat: count,
  resetRowOnRepeat: z.boolean(),
  startedAt: instantSchema,
});
export type Project = z.infer<typeof projectSchema>;

/** A project's own copy of its pattern's steps, in the chosen size. Its id is the project's. */
export const projectStepsSchema = instructionsSchema.extend(stampedSchema.shape);
export type ProjectSteps = z.infer<typeof projectStepsSchema>;

export const projectRecords = {project: projectSchema, projectSteps: projectStepsSchema};

import {CRAFTS, RECIPE_IDS} from '@loopling/craft';
import {z} from 'zod';
import {idSchema} from './fields';

export const IDENTIFY_NOTE_LENGTH = 100;

const note = z.string().max(IDENTIFY_NOTE_LENGTH).nullish();

/** `POST /identify`. A retry under the same `id`, or of the same upload, collects the first result. */
export const identifyRequestSchema = z.object({
  id: idSchema.optional(),
  imageKey: idSchema,
  size: note,
  toolSize: note,
  use: note,
});
export type IdentifyRequest = z.infer<typeof identifyRequestSchema>;

const guessSchema = z.object({
  stitch: z.enum(RECIPE_IDS),
  craft: z.enum(CRAFTS),
  /** From 0 to 1. */
  confidence: z.number(),
  tutorialVideoId: idSchema.nullable(),
});
export type Guess = z.infer<typeof guessSchema>;

export const identificationSchema = guessSchema.extend({runnersUp: z.array(guessSchema)});
export type Identification = z.infer<typeof identificationSchema>;

export const identifyReplySchema = identificationSchema.extend({identifyUsed: z.int()});
export type IdentifyReply = z.infer<typeof identifyReplySchema>;

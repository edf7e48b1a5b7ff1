import {IDENTIFY_NOTE_LENGTH} from '@loopling/contract';
import {readDimensions, readToolSize, USES} from '@loopling/craft';
import {z} from 'zod';

const blankOr = (read: (typed: string) => unknown) =>
  z
    .string()
    .trim()
    .max(IDENTIFY_NOTE_LENGTH)
    .refine(typed => typed === '' || read(typed) !== null);

/** What the user would like to make in the stitch that they photograph. */
export const wishesSchema = z.object({
  size: blankOr(readDimensions),
  toolSize: blankOr(readToolSize),
  use: z.enum(USES),
});
export type Wishes = z.infer<typeof wishesSchema>;

import {MAX_COUNT} from '@loopling/craft';
import {z} from 'zod';

/** A whole number as it is typed into a field. */
export const typedCount = (least: number, most = MAX_COUNT) =>
  z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.int().min(least).max(most));

/** A number from 1 up, in a field that may be left empty. */
export const typedLimit = z.union([
  z
    .string()
    .trim()
    .length(0)
    .transform(() => null),
  typedCount(1),
]);

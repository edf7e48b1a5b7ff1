import {z} from 'zod';

/** Phones make UUIDs; the catalogue uses readable names. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/);

/** Always UTC with milliseconds, so that two of them compare as text. */
export const instantSchema = z.iso.datetime({precision: 3});

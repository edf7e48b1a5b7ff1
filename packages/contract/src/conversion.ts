import {z} from 'zod';
import {CONVERSION_FAILURES, type ErrorCode} from './errors';
import {idSchema} from './fields';
import {patternTextSchema} from './records';

export const CONVERSION_LIMITS = {
  fileBytes: 20 * 1024 ** 2,
  pages: 30,
  textLength: 200_000,
  addressLength: 2_000,
} as const;

export const PHOTO_LIMITS = {longEdge: 1600, shortEdge: 300} as const;

/** `id` is made by the phone, so that a retry collects the first request's result. */
const request = z.object({id: idSchema});

export const conversionRequestSchema = z.discriminatedUnion('input', [
  request.extend({input: z.literal('pdf'), sourceRef: idSchema}),
  request.extend({
    input: z.literal('web'),
    sourceRef: z.string().trim().max(CONVERSION_LIMITS.addressLength),
  }),
  /** The pages' media keys in order, joined by commas. */
  request.extend({input: z.literal('photo'), sourceRef: z.string()}),
  request.extend({
    input: z.literal('text'),
    sourceRef: z.string().max(CONVERSION_LIMITS.textLength, 'text_too_long' satisfies ErrorCode),
  }),
]);
export type ConversionRequest = z.infer<typeof conversionRequestSchema>;
export type ConversionInput = ConversionRequest['input'];

export const draftSchema = z.object({
  pattern: patternTextSchema,
  /** False where the text leaves US or UK open, so that the user must say. */
  termsCertain: z.boolean(),
  /** Some of the text was recognised from pictures, so a digit may be misread. */
  recognised: z.boolean(),
  /** Media keys, for `GET /media/:key`. */
  coverKey: idSchema.nullable(),
  pageKeys: z.array(idSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const conversionJobSchema = z.object({
  id: idSchema,
  input: z.enum(['pdf', 'web', 'photo', 'text']),
  state: z.enum(['pending', 'parsing', 'review', 'saved', 'failed']),
  progress: z.object({page: z.int(), pages: z.int()}).nullable(),
  error: z.enum(CONVERSION_FAILURES).nullable(),
  /** Present in `review`. */
  draft: draftSchema.nullable(),
  patternId: idSchema.nullable(),
  convertUsed: z.int(),
});
export type ConversionJob = z.infer<typeof conversionJobSchema>;

/** `POST /convert/:id/saved`. */
export const conversionSavedSchema = z.object({patternId: idSchema});

/** `POST /media` takes the file's bytes as its body. */
export const uploadReplySchema = z.object({imageKey: idSchema});

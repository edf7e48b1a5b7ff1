import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

export const FREE_USES = {identify: 1, convert: 3} as const;
export const SIGN_IN_CODE_LENGTH = 6;

/** What the server alone decides about a user. Craft and level sync as the profile record. */
export const userSchema = z.object({
  id: idSchema,
  /** The mail address; null for a guest. */
  authId: z.string().nullable(),
  premiumUntil: instantSchema.nullable(),
  identifyUsed: z.int(),
  convertUsed: z.int(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const isPremium = (user: Pick<User, 'premiumUntil'>, now: number) =>
  user.premiumUntil !== null && Date.parse(user.premiumUntil) > now;

const withoutSpaces = z
  .string()
  .max(320)
  .overwrite(typed => typed.replace(/\s/g, ''));

export const codeRequestSchema = z.object({
  email: withoutSpaces.toLowerCase().pipe(z.email().max(254)),
});
export const signInSchema = codeRequestSchema.extend({
  code: withoutSpaces.regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
});

export const grantSchema = z.object({token: z.string(), user: userSchema});
export type Grant = z.infer<typeof grantSchema>;

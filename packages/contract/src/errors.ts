import {z} from 'zod';

/** Why a conversion failed. */
export const CONVERSION_FAILURES = [
  'no_steps',
  'file_too_large',
  'too_many_pages',
  'text_too_long',
  'file_locked',
  'file_damaged',
  'file_type',
  'photo_too_small',
  'photo_too_large',
  'address_invalid',
  'address_private',
  'address_unreachable',
  'address_refused',
  'page_too_large',
  'timed_out',
  'account_full',
  'server_full',
  'server_fault',
] as const;
export type ConversionFailure = (typeof CONVERSION_FAILURES)[number];

export const ERROR_CODES = [
  ...CONVERSION_FAILURES,
  'bad_request',
  'signed_out',
  'account_needed',
  'not_found',
  'too_many_requests',
  'code_wrong',
  'mail_failed',
  'conversions_used_up',
  'identifications_used_up',
  'identify_unavailable',
  'not_sure',
  'no_fabric',
  'premium_needed',
  'receipt_refused',
  'receipt_taken',
  'store_unavailable',
  'request_too_large',
  'server_unavailable',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The body of every refusal. The app words it from `code`; `message` is for developers. */
export const refusalSchema = z.object({code: z.enum(ERROR_CODES), message: z.string()});

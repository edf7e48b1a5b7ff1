import {stepSchema} from '@loopling/contract';
import {z} from 'zod';
import type {StepSettings} from './stepChanges';
import {TARGETS, type EditedStep} from './targets';

const {piece, heading, copies, targetRows} = stepSchema.shape;

const words = z.string().transform(typed => typed.trim() || undefined);
const digits = z
  .string()
  .regex(/^\s*\d*\s*$/)
  .transform(typed => (typed.trim() ? Number(typed) : undefined));
const target = digits.pipe(targetRows.unwrap().optional());

/** An empty target follows the text, and 0 is none. */
export const stepFormSchema = z
  .object({
    piece: words.pipe(piece),
    heading: words.pipe(heading),
    copies: digits.pipe(copies),
    targetRows: target,
    targetStitches: target,
    repeats: target,
  })
  .transform((typed): StepSettings => {
    const set = TARGETS.filter(name => typed[name] !== undefined);
    const own = Object.fromEntries(set.map(name => [name, typed[name] || null]));
    return {piece: typed.piece, heading: typed.heading, copies: typed.copies, own};
  });

const targetText = (own: number | null | undefined) => (own === undefined ? '' : String(own ?? 0));

export const stepFormOf = ({own, ...step}: EditedStep): z.input<typeof stepFormSchema> => ({
  piece: step.piece ?? '',
  heading: step.heading ?? '',
  copies: String(step.copies ?? ''),
  targetRows: targetText(own?.targetRows),
  targetStitches: targetText(own?.targetStitches),
  repeats: targetText(own?.repeats),
});

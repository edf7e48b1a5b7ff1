import type {z} from 'zod';

/** Undefined where the text is not JSON, or not of this shape. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** For values that one schema parsed, since it gives their keys one order. */
export const sameJson = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

import {createInterface} from 'node:readline';

import {CRAFTS, createRowReader, fabricOf, TERMS} from '@loopling/craft';
import {z} from 'zod';

const question = z.object({
  craft: z.enum(CRAFTS),
  terms: z.enum(TERMS).nullish(),
  before: z.int().nonnegative().nullish(),
  text: z.string(),
});

function answer(line: string) {
  try {
    const {craft, terms, before, text} = question.parse(JSON.parse(line));
    const {makes, verdict} = createRowReader({craft, terms: terms ?? 'us'}).read(
      text,
      fabricOf(before ?? null),
    );
    return {after: makes, fits: verdict.kind !== 'disagreed'};
  } catch (error) {
    return {error: error instanceof z.ZodError ? z.prettifyError(error) : String(error)};
  }
}

/** Counts the rows on standard input, one JSON object a line. */
export async function count(): Promise<void> {
  for await (const line of createInterface({input: process.stdin})) {
    if (line.trim()) console.log(JSON.stringify(answer(line)));
  }
}

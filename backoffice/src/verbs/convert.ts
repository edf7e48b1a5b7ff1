import {readSteps, type PatternText} from '@loopling/craft';
import {createConverter, type ConversionError} from '@loopling/server/extraction';
import {tmpdir} from 'node:os';

function summaryOf(pattern: PatternText) {
  const readings = readSteps(pattern);
  const steps = pattern.steps.map(({text, targetRows, targetStitches, repeats}, index) => ({
    text,
    targetRows,
    targetStitches,
    repeats,
    lines: readings[index]?.lines.map(({text, from, to, stitches}) => ({text, from, to, stitches})),
  }));
  return {title: pattern.title, craft: pattern.craft, terms: pattern.terms, steps};
}

/** Prints one line of JSON for each file: its pattern, or why it has none. */
export async function convert(paths: string[]) {
  const converter = createConverter();
  try {
    for (const path of paths) {
      // Nothing is downloaded or drawn, so nothing is written to the folder.
      const answer = await converter.convert({input: 'file', path}, {folder: tmpdir()}).then(
        ({pattern}) => summaryOf(pattern),
        (error: ConversionError) => {
          if (error.cause) console.error(`${path}:`, error.cause);
          return {error: error.code};
        },
      );
      console.log(JSON.stringify(answer));
    }
  } finally {
    await converter.close();
  }
}

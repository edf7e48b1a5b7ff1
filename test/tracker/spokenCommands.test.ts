import {createCommandReader} from '@utils/spokenCommands';
import {expect, test} from 'vitest';

const VOCABULARY = {
  row: ['next', 'one more', 'färdig'],
  rowBack: ['back'],
  stitch: ['stitch'],
  undo: ['undo'],
  done: ['continue'],
};

/** A result that ends in a full stop is final; a number is that many milliseconds of silence. */
function commandsOf(results) {
  const read = createCommandReader(VOCABULARY);
  let now = 10_000;
  return results.flatMap(result => {
    now += typeof result === 'number' ? result : 100;
    return typeof result === 'number'
      ? []
      : read({transcript: result, isFinal: result.endsWith('.')}, now);
  });
}

test.each([
  ['a word that is confirmed', ['next', 'Next', 'Next.'], ['row']],
  ['a word that is revised away and back', ['next', 'text', 'next', 'the next.'], ['row']],
  ['a word that is revised into another command', ['next', 'back.'], ['row']],
  ['a word that is recognised late', ['necks', 2_000, 'next.'], ['row']],
  ['the same word in two utterances', ['next.', 'next.'], ['row', 'row']],
  [
    'several words in one breath',
    ['stitch', 'stitch stitch', 'stitch stitch next.'],
    ['stitch', 'stitch', 'row'],
  ],
  ['the user’s own words', ['one', 'one more.', 'Färdig.'], ['row', 'row']],
  ['a word inside another', ['backstitch.'], []],
  ['conversation', ['I will', 'I will be back', 'I will be back next week.'], []],
  [
    'a command after conversation',
    ['we are back soon', 3_000, 'we are back soon and next'],
    ['row'],
  ],
])('%s', (_, results, commands) => {
  expect(commandsOf(results)).toEqual(commands);
});

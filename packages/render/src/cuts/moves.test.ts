import {composeSteps} from '@loopling/craft';
import {expect, test} from 'vitest';
import {scenesOf} from './scenes';

test.each([2, 5])('a stitch in a space of %i chains is not shown as a decrease', chains => {
  const wording = {craft: 'crochet', terms: 'us', sizes: [], abbreviations: [], notes: ''};
  const lines = [
    'Ch 5.',
    `Row 1: Sc in 2nd ch from hook, ch ${chains}, skip 2 ch, sc in last ch, turn.`,
    `Row 2: Ch 1, sc in first st, sc in next ch-${chains} sp, sc in last st.`,
  ];
  const steps = composeSteps([{heading: '', lines}], wording);
  const {moves} = scenesOf({...wording, steps})
    .flat()
    .at(-1);
  expect(moves[2]).toMatchObject({name: 'single crochet', clips: ['sc-in-space'], near: false});
});

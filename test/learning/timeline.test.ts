import {readSteps} from '@loopling/craft';
import {screenVideo} from '@loopling/server/videos';
import {drawWork} from '@utils/clothDrawing';
import {beatAt, captionAt, indexAt, lineAt, timeOfRow, workUpTo} from '@utils/player/timeline';
import {expect, test} from 'vitest';
import {CONTENT} from '../../backoffice/src/catalogue/folders';
import {readTechniques} from '../../backoffice/src/videos/techniques';
import {MOUSE, patternFrom} from '../support/samplePatterns';

const {library} = readTechniques(CONTENT);
const filmed = lines =>
  screenVideo({footage: {from: 'rows', instructions: patternFrom(lines)}}, library);
const mouse = filmed(MOUSE);

test("the Tracker's row is found, at its first stitch, which has a caption", () => {
  const time = timeOfRow(mouse, 1, 2) - 0.001;
  expect(lineAt(mouse, time)).toMatchObject({stepIndex: 1, rowsDone: 2, total: 18});
  expect(beatAt(mouse, time).count).toBe(1);
  expect(captionAt(mouse, time)).toMatchObject({name: 'single crochet'});
});

test('the legend is that of the clip on screen', () => {
  const {legends, legendChanges} = mouse;
  const legendAt = time => legends[legendChanges[indexAt(legendChanges, time)].legend];
  expect(legendAt(0)).toEqual(library.get('magic-ring').legend);
  expect(legendAt(timeOfRow(mouse, 0, 6))).toEqual(library.get('sc').legend);
});

test('a row that was passed over opens at the same row of the pass that is shown', () => {
  const blanket = filmed([
    '# Blanket',
    'Ch 101.',
    'Row 1: sc in 2nd ch from hook and in each ch across, turn. (100)',
    'Rows 2-60: ch 1, sc in each st, turn. (100)',
    'Row 61: ch 1, hdc in each st, turn. (100)',
  ]);
  expect(lineAt(blanket, timeOfRow(blanket, 0, 40)).rowsDone).toBe(1);
});

test('the piece so far is of its own piece, up to the current row, in a few paths', () => {
  const line = lineAt(mouse, timeOfRow(mouse, 1, 2));
  const work = workUpTo(mouse.instructions, readSteps(mouse.instructions), line);
  expect(work.map(({total}) => total)).toEqual([6, 12, 18]);
  const {layers, viewBox} = drawWork(work, {craft: 'crochet', size: 88});
  expect(layers).toHaveLength(5);
  expect(viewBox + layers.map(({path}) => path).join('')).toMatch(/^[-\d Ml]+$/);
});

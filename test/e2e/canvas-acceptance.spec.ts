import {button} from './support/app';
import {drawing, newChart, pickPaint, pickTool, stroke} from './support/canvas';
import {expect, test} from './support/fixtures';
import {press} from './support/tracker';

test('acceptance 12: three edits, undone three times, leave the grid as it was', async ({page}) => {
  await newChart(page);
  const states = [await drawing(page)];
  async function edit(from, to?) {
    await stroke(page, from, to);
    await expect.poll(() => drawing(page)).not.toBe(states.at(-1));
    states.push(await drawing(page));
  }
  await edit([1, 1], [6, 3]);
  await pickPaint(page, 'yo');
  await edit([4, 6]);
  await pickTool(page, 'Eraser');
  await edit([9, 9], [9, 12]);

  await press(page, 'Undo', 3);
  await expect.poll(() => drawing(page)).toBe(states[0]);
  await expect(button(page, 'Undo')).toBeDisabled();
  await press(page, 'Redo', 3);
  await expect.poll(() => drawing(page)).toBe(states[3]);
});

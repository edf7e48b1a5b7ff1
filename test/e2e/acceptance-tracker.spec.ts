import {MOUSE, SCARF, patternFrom} from '../support/samplePatterns';
import {button, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {
  choose,
  counter,
  currentLine,
  onServer,
  openTracker,
  plus,
  press,
  projectOf,
  rowCount,
} from './support/tracker';

test('acceptance 5: row plus at row 5, stitch 12 gives row 6, stitch 0', async ({page, server}) => {
  const account = await openTracker(
    page,
    server,
    projectOf(patternFrom(MOUSE), {row: 5, stitch: 12}),
  );
  await expect(counter(page, 'Stitch: 12')).toBeVisible();
  await plus(page);
  await expect(rowCount(page)).toHaveText('6');
  await expect(counter(page, 'Stitch: 0')).toBeVisible();
  await expect.poll(() => onServer(server, account)).toMatchObject({row: 6, stitch: 0});
});

test('acceptance 6: the last row of a repeat gives row 0, repeat 1', async ({page, server}) => {
  const pattern = patternFrom(SCARF);
  expect(pattern.steps[0]).toMatchObject({targetRows: 4, repeats: 3});
  await openTracker(page, server, projectOf(pattern, {row: 3, repeat: 0, resetRowOnRepeat: true}));
  await plus(page);
  await expect(rowCount(page)).toHaveText('0');
  await expect(counter(page, 'Repeat: 1 of 3')).toBeVisible();
  await expect(shown(page, '4 of 12 done')).toBeVisible();
});

test('acceptance 7: a paused project is active at the same place after a force-quit', async ({
  page,
  context,
  server,
}) => {
  const account = await openTracker(page, server, projectOf(patternFrom(SCARF)));
  await plus(page, 15);
  await press(page, 'Add a stitch', 2);
  await press(page, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  await expect.poll(() => onServer(server, account)).toMatchObject({state: 'paused'});
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(shown(reopened, 'Step 2 of 3 · Length')).toBeVisible();
  await expect(rowCount(reopened)).toHaveText('1');
  await expect(counter(reopened, 'Stitch: 2')).toBeVisible();
  await expect(counter(reopened, 'Repeat: 1')).toBeVisible();
  await expect(button(reopened, 'Pause')).toBeVisible();
});

test('acceptance 11: a saved pattern and the counter work offline, and sync on reconnecting', async ({
  page,
  context,
  server,
}) => {
  const account = await openTracker(page, server, projectOf(patternFrom(MOUSE)));
  await context.setOffline(true);
  await choose(page, 'See the pattern');
  await expect(shown(page, 'Sew the ears to the head, and the head to the body.')).toBeAttached();
  await press(page, 'Back');
  await plus(page, 3);
  await expect(currentLine(page)).toContainText('Rnd 4');
  expect(await onServer(server, account)).toMatchObject({row: 0});

  await context.setOffline(false);
  await expect.poll(() => onServer(server, account)).toMatchObject({row: 3});
});

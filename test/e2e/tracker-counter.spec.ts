import {button, expectAccessible, field, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {
  choose,
  counter,
  minus,
  onServer,
  openTracker,
  plus,
  press,
  rowCount,
  setVisibility,
} from './support/tracker';

const stored = page =>
  page.evaluate(() =>
    JSON.stringify(
      Object.entries(localStorage)
        .filter(([key]) => key.includes('records/'))
        .sort(),
    ),
  );

async function fillIn(page, fields) {
  for (const [name, text] of Object.entries<string>(fields)) await field(page, name).fill(text);
}

test('counts are edited, reset after a question, and undone exactly', async ({page, server}) => {
  await openTracker(page, server);
  await press(page, 'Edit counts');
  await fillIn(page, {'Rows done': '4.5', 'Stitches done': ' 17 '});
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 99999.');
  await fillIn(page, {'Rows done': '45'});
  await press(page, 'Save');
  await plus(page);
  await press(page, 'Reset');
  await press(page.getByRole('dialog'), 'Reset');
  await expect(rowCount(page)).toHaveText('0');

  await press(page, 'History');
  await expect(shown(page, 'Finished row 46')).toBeVisible();
  await press(page, 'Undo', 2);
  await expect(rowCount(page)).toHaveText('45');
  await expect(counter(page, 'Stitch: 17')).toBeVisible();
});

test('a count outlives the background and a sudden end', async ({page, context, server}) => {
  await openTracker(page, server);
  await page.route(`${server.url}/**`, route => route.abort());
  await plus(page, 2);
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await plus(page);
  await expect(rowCount(page)).toHaveText('3');
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(rowCount(reopened)).toHaveText('3');
});

test('the timer writes nothing as it runs, nor does minus at zero, and it stops on leaving', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openTracker(page, server);
  const timer = page.getByRole('timer');
  const before = await stored(page);
  await minus(page);
  await page.clock.fastForward('05:00');
  await expect(timer).toHaveText(/^0:05:/);
  expect(await stored(page)).toBe(before);

  await choose(page, 'Reminders');
  await expect(button(page, 'Add a reminder')).toBeVisible();
  await page.clock.fastForward('20:00');
  await press(page, 'Back');
  await press(page, 'Pause');
  await page.clock.fastForward('20:00');
  await press(page, 'Resume');
  await page.clock.fastForward('02:00');
  await expect(timer).toHaveText(/^0:07:/);
});

test('stitches can turn the row, up to the target and no further', async ({page, server}) => {
  await openTracker(page, server);
  await press(page, 'Set a target');
  await fillIn(page, {Rows: '2', Stitches: '3'});
  await press(page, 'Save');
  await choose(page, 'Counter settings');
  await page.getByRole('switch', {name: /^Stitches turn the row/}).click();
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Add a stitch', 3);
  await expect(rowCount(page)).toHaveText('1');
  await expect(shown(page, 'Wrong side')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await press(page, 'Add a stitch', 3);
  await press(page, 'Not yet');
  await expect(button(page, 'Add a stitch')).toBeDisabled();
});

test('keys count once a press, and not behind a dialog or a pause', async ({page, server}) => {
  await openTracker(page, server);
  await plus(page);
  for (const key of ['Space', 'Enter', 'PageDown', 'PageUp', 'ArrowUp'])
    await page.keyboard.press(key);
  await expect(rowCount(page)).toHaveText('3');
  await expect(counter(page, 'Stitch: 1')).toBeVisible();
  for (let held = 0; held < 4; held++) await page.keyboard.down('ArrowRight');
  await page.keyboard.up('ArrowRight');

  for (const [open, close] of [
    ['Edit counts', 'Cancel'],
    ['Pause', 'Resume'],
  ]) {
    await press(page, open);
    await page.keyboard.press('PageDown');
    await press(page, close);
  }
  await page.keyboard.press('PageDown');
  await expect(rowCount(page)).toHaveText('5');
  await expect(page.getByTestId('announcement')).toHaveText('5 rows done. Now: row 6');
});

test('reminders are previewed, show together on their rows, and sync', async ({page, server}) => {
  const account = await openTracker(page, server);
  await choose(page, 'Reminders');
  await press(page, 'Add a reminder');
  await page.getByRole('radio', {name: 'After so many times'}).click();
  await fillIn(page, {
    Message: 'Cross the cable <→> 🧶',
    'Every … rows': '2',
    'From row': '2',
    Times: '3',
  });
  await expect(shown(page, 'Rows 2, 4, 6 (3 times)')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, 'Add a reminder');
  await page.getByRole('radio', {name: 'At a row'}).click();
  await fillIn(page, {Message: 'Increase', 'Every … rows': '3', 'From row': '3', 'Last row': '2'});
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a row that is not before the first.');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await fillIn(page, {'Last row': '7'});
  await press(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
  await press(page, 'Back');

  await plus(page, 5);
  await expect(shown(page, '3 of 3: Cross the cable <→> 🧶')).toBeVisible();
  await expect(shown(page, '2 of 2: Increase')).toBeVisible();
  await plus(page, 2);
  await expect(shown(page, /Cross the cable/)).toBeHidden();
  await expect
    .poll(async () => (await onServer(server, account, 'projectReminders'))?.reminders)
    .toHaveLength(2);
});

test('an extra counter counts apart from the rows', async ({page, server}) => {
  await openTracker(page, server);
  await choose(page, 'Counter settings');
  await page.getByRole('button', {name: /^Add a counter/}).click();
  await fillIn(page, {Name: 'Buttonholes'});
  await press(page, 'Save');
  await press(page, 'Back');
  await press(page, 'Take one from Buttonholes');
  await press(page, 'Add one to Buttonholes', 2);
  await page.reload();
  await expect(counter(page, 'Buttonholes: 2')).toBeVisible();
  await expect(rowCount(page)).toHaveText('0');
});

test('a device that would send speech away says that it cannot listen', async ({page, server}) => {
  await openTracker(page, server);
  await page.getByRole('switch', {name: 'Count by voice'}).click();
  await expect(page.getByRole('dialog')).toContainText('can’t recognise speech by itself');
});

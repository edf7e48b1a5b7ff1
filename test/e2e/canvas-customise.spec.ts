import {publishCopies} from '../support/library';
import {button, shown} from './support/app';
import {board} from './support/canvas';
import {expect, test} from './support/fixtures';
import {heading, openLibrary, tile} from './support/library';
import {choose, press} from './support/tracker';

test.beforeEach(({server}) =>
  publishCopies(server, [{title: 'Fox'}, {title: 'Swan', premium: true}]),
);
test.afterEach(({server}) => publishCopies(server, []));

test('a free pattern is customised as a chart or as text, and a locked one is not', async ({
  page,
}) => {
  await openLibrary(page);
  await tile(page, 'Swan').click();
  await expect(heading(page, 'Premium')).toBeVisible();
  await page.goto('/patterns/swan');
  await expect(heading(page, 'Swan')).toBeVisible();
  await expect(button(page, /^Customise/)).toBeHidden();

  await page.goto('/patterns/fox');
  await press(page, /^Customise/);
  await press(page, 'Draw on the chart of Head');
  await expect(board(page)).toBeVisible();
  await expect(button(page, /^Round 1 /)).toContainText('6 sc in ring');
  await choose(page, 'Name, notes and shape');
  await page.getByRole('radio', {name: 'Joined'}).click();
  await press(page, 'Done');
  await expect(button(page, /^Round 1 /)).toContainText('ch 1, 6 sc in ring, join');
  await choose(page, 'Preview as written steps');
  await expect(heading(page, 'Fox (my version)')).toBeVisible();
  await press(page, /^Customise/);
  await expect(heading(page, 'Fox (my version) (my version)')).toBeVisible();
  await expect(button(page, /^Round 1 /)).toContainText('ch 1, 6 sc in ring, join');

  await press(page, 'Back', 3);
  await expect(heading(page, 'Fox')).toBeVisible();
  await press(page, /^Customise/);
  await press(page, 'Edit the words');
  await expect(shown(page, 'Edit pattern')).toBeVisible();
});

import {button, expectAccessible, startAsGuest, tab} from './support/app';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new guest finds My Projects empty, with "Browse patterns"', async ({
  page,
}) => {
  await startAsGuest(page);
  await tab(page, 'Projects').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Browse patterns').click();
  await expect(page.getByRole('heading', {name: 'Library', exact: true})).toBeVisible();
});

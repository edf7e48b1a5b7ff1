import {button, expectAccessible, tab} from './support/app';
import {expect, test} from './support/fixtures';
import {card, openFirstLesson, playState, publishForFile} from './support/learn';
import {rowCount} from './support/tracker';

publishForFile();

async function reopenLesson(page) {
  await button(page, 'Back').click();
  await card(page, 'Lesson 1 of 3').click();
}

test('a downloaded lesson works offline, until it is removed in Profile', async ({
  page,
  context,
}) => {
  await openFirstLesson(page);
  await card(page, /^Download/).click();
  await expect(page.getByText('Downloaded')).toBeVisible();
  await button(page, 'Back').click();
  await page.reload({waitUntil: 'networkidle'});
  await context.setOffline(true);

  await card(page, 'Lesson 1 of 3').click();
  await tab(page, 'Close-up').click();
  await playState(page);
  await button(page, 'Play').click();
  await expect.poll(async () => (await playState(page)).time).toBeGreaterThan(0.5);
  await expect(page.getByText('A ball of pale cotton')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(1);
  await button(page, 'Practise in the Tracker').click();
  await expect(rowCount(page)).toHaveText('0');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await card(page, /Downloads 1 video · \d+\.\d MB/).click();
  await expectAccessible(page);
  await button(page, 'Remove the download of Hold the hook').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', {name: 'No downloads yet'})).toBeVisible();
  expect((await page.evaluate(() => caches.keys())).join()).not.toContain('download');
  await button(page, 'Back').click();
  await reopenLesson(page);
  await expect(page.getByText('Connect to play videos')).toBeVisible();
});

test('a download that broke off plays the angles that it has, and finishes later', async ({
  page,
  context,
}) => {
  await openFirstLesson(page);
  await page.route(/\.side\.mp4/, route => route.abort());
  await card(page, /^Download/).click();
  await expect(page.getByText('It broke off')).toBeVisible();
  await context.setOffline(true);
  await reopenLesson(page);
  expect((await playState(page)).source).toContain('blob:');
  await expect(tab(page, 'Side')).toBeDisabled();

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText('Downloaded')).toBeVisible();
});

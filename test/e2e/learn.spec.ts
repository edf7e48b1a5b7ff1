import {button, expectAccessible, shown, startAsGuest, tab} from './support/app';
import {expect, test} from './support/fixtures';
import {
  caption,
  card,
  flip,
  openCourse,
  openFirstLesson,
  picture,
  playState,
  publishForFile,
  scrubTo,
  setSpeed,
} from './support/learn';
import {heading, pick} from './support/library';
import {plus, rowCount} from './support/tracker';

publishForFile();

test('only playing counts as watching, and a complete lesson opens the next', async ({page}) => {
  await openFirstLesson(page);
  await scrubTo(page, Infinity);
  await button(page, 'Back 5 seconds').click();
  await expect(page.getByText('0% watched', {exact: true})).toBeVisible();
  await setSpeed(page, 2);
  await button(page, 'Play').click();
  await expect(page.getByText(/^[1-9]\d?% watched/)).toBeVisible();
  await expect(button(page, 'Mark complete')).toBeDisabled();

  await button(page, 'Play').click();
  await button(page, 'Mark complete').click({timeout: 90_000});
  await button(page, 'Next lesson').click();
  await expect(heading(page, 'Single crochet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Lesson 2 of 3')).toBeVisible();
  await tab(page, 'Learn').click();
  await expect(page.getByRole('button', {name: /Course \d/})).toHaveCount(5);
  await expect(card(page, 'Course 1')).toContainText('33%');
  await expectAccessible(page);
});

test('order comes before the paywall, and a purchase returns to the lesson', async ({page}) => {
  await openCourse(page, 3);
  await card(page, 'Single crochet').click();
  await expect(page.getByRole('alert')).toHaveText('Finish the previous lesson');
  await card(page, 'Hold the hook').click();
  await button(page, /^Subscribe/).click();
  await expect(heading(page, 'Hold the hook')).toBeVisible();
  await picture(page);
});

test('the left hand is remembered, and full screen keeps the place and the captions', async ({
  page,
}) => {
  await openFirstLesson(page);
  await expect(page.getByText('in your right hand, as you would')).toBeVisible();
  await flip(page, 'Left-handed');
  await expect(page.getByText('in your left hand, as you would')).toBeVisible();

  await scrubTo(page, 20);
  await button(page, 'Full screen').click();
  await expect(button(page, 'Mark complete')).toBeHidden();
  expect((await playState(page)).time).toBeCloseTo(20, 0);
  await expect(caption(page)).toHaveText(/^[^{]+$/);
  await button(page, 'Leave full screen').click();
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await expect(page.getByRole('switch', {name: 'Left-handed'})).toBeChecked();
});

test('a tutorial is found, and follows its rows in UK terms', async ({page}) => {
  await startAsGuest(page);
  await tab(page, 'Learn').click();
  await tab(page, 'Tutorials').click();
  await page.getByRole('searchbox').fill('hdc');
  await expect(card(page, /^Half double crochet/)).toBeVisible();
  await pick(page, 'Topic', 'Textures');
  await expect(page.getByText('No tutorials match')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(page.getByText('2 tutorials', {exact: true})).toBeVisible();
  await expectAccessible(page);

  await card(page, 'Plain cloth').click();
  await card(page, /^Row 1/).click();
  await expect(page.getByText('Stitch 1 of 8')).toBeVisible();
  await expect(page.getByTestId('lit-stitch')).toHaveText(/^sc/);
  await expect(
    page.getByRole('img', {name: 'The piece so far'}).locator('path').first(),
  ).toBeVisible();
  await button(page, 'Captions').click();
  await page.getByRole('radio', {name: 'UK terms'}).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('lit-stitch')).toHaveText(/^dc/);
  await expectAccessible(page);
});

test('a pattern, its row and its abbreviations each lead to their video', async ({page}) => {
  await startAsGuest(page);
  await page.goto('/patterns/first-whale');
  await card(page, 'Watch it being made').click();
  expect((await playState(page)).source).toContain('first-whale--whole');
  await button(page, 'Back').click();

  await button(page, 'Start project').click();
  await plus(page, 2);
  await expect(rowCount(page)).toHaveText('2');
  await button(page, 'Watch this row').click();
  await expect(shown(page, 'Stitch 1 of 18')).toBeVisible();
  expect((await playState(page)).time).toBeGreaterThan(30);
  await button(page, 'Back').click();

  await page.getByTestId('current-line').getByText('Sc', {exact: true}).click();
  await button(page, 'Watch how').click();
  expect((await playState(page)).source).toContain('/technique-sc/');
});

test('an expired address is fetched again', async ({page}) => {
  await page.route(
    '**/videos/course-1-lesson-1',
    async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replace(/expires=\d+/g, 'expires=1'),
      });
    },
    {times: 1},
  );
  const refused = page.waitForRequest(/expires=1&/);
  await startAsGuest(page);
  await card(page, 'Lesson 1 of 3').click();
  await refused;
  expect((await playState(page)).source).not.toContain('expires=1&');
});

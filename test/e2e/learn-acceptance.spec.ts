import {button, expectAccessible, tab} from './support/app';
import {expect, test} from './support/fixtures';
import {
  card,
  flip,
  openCourse,
  openFirstLesson,
  playState,
  publishForFile,
  scrubTo,
  setSpeed,
} from './support/learn';

publishForFile();

test('acceptance 2: lesson 2 stays locked while lesson 1 is not complete', async ({page}) => {
  await openCourse(page);
  await card(page, 'Single crochet').click();
  await expect(page.getByRole('alert')).toHaveText('Finish the previous lesson');
  await expect(page).toHaveURL(/courses\/course-1$/);
  await expectAccessible(page);

  await page.goto('/lessons/course-1-lesson-2');
  await expect(page.getByText('Finish the previous lesson')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('acceptance 3: the side angle carries on at 40 s, with the same speed and mirror', async ({
  page,
}) => {
  await openFirstLesson(page);
  await setSpeed(page, 0.25);
  await flip(page, 'Left-handed');
  await scrubTo(page, 40);
  await expect.poll(async () => (await playState(page)).time).toBeCloseTo(40, 0);
  const front = await playState(page);
  expect(front.source).toContain('.front.mp4');

  await tab(page, 'Side').click();
  expect(await playState(page)).toEqual({
    time: expect.closeTo(front.time, 1),
    paused: true,
    rate: 0.25,
    source: expect.stringContaining('.side.mp4'),
  });
  await expect(page.getByTestId('picture')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await expectAccessible(page);

  await button(page, 'Play').click();
  await tab(page, 'Close-up').click();
  expect(await playState(page)).toMatchObject({
    paused: false,
    rate: 0.25,
    source: expect.stringContaining('.close.mp4'),
  });
  await expect.poll(async () => (await playState(page)).time).toBeGreaterThan(front.time);
});

import {expect} from '@playwright/test';
import {publishLearning} from '../../support/learning';
import {publishCopies} from '../../support/library';
import {button, startAsGuest, tab} from './app';
import {test} from './fixtures';

export function publishForFile() {
  test.beforeAll(({server}) => publishLearning(server));
  test.afterAll(({server}) => publishCopies(server, []));
}

export const card = (page, name) => page.getByRole('button', {name}).last();
export const flip = (page, name) => page.getByRole('switch', {name}).click();
export const caption = page => page.getByTestId('caption').filter({visible: true});

/** Waits until one angle alone is on screen, with its picture. */
export async function picture(page) {
  const videos = page.locator('video').filter({visible: true});
  await expect(videos).toHaveCount(1);
  await expect(page.getByRole('progressbar', {name: 'Fetching the video'})).toBeHidden();
  await expect
    .poll(() => videos.evaluate(video => video.readyState > 1 && !video.seeking))
    .toBe(true);
  return videos;
}

export const playState = async page =>
  (await picture(page)).evaluate(({currentTime, paused, playbackRate, currentSrc}) => ({
    time: currentTime,
    paused,
    rate: playbackRate,
    source: currentSrc,
  }));

export async function scrubTo(page, seconds: number) {
  await picture(page);
  const slider = page.getByRole('slider');
  const {width} = await slider.boundingBox();
  const share = seconds / Number(await slider.getAttribute('aria-valuemax'));
  await slider.click({position: {x: Math.min(width - 1, share * width), y: 22}});
}

export async function setSpeed(page, rate: number) {
  await button(page, /^Speed/).click();
  await page.getByRole('radio', {name: `${rate}×`, exact: true}).click();
}

export async function openCourse(page, number = 1) {
  await startAsGuest(page);
  await tab(page, 'Learn').click();
  await card(page, `Course ${number}`).click();
}

export async function openFirstLesson(page) {
  await startAsGuest(page);
  await card(page, 'Lesson 1 of 3').click();
  await picture(page);
}

import sharp from 'sharp';
import {BALL_PATTERN} from '../support/pdf';
import {button, expectAccessible, shown, startAsGuest} from './support/app';
import {convertAndReview, openConverter, pickFiles} from './support/converter';
import {expect, test} from './support/fixtures';

const jpeg = async image => ({
  name: 'page.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.jpeg().toBuffer(),
});

async function printed(sheet, lines) {
  await sheet.setViewportSize({width: 1000, height: 1300});
  await sheet.setContent(
    `<meta name="viewport" content="width=1000"><body style="margin:80px;font:32px/2 sans-serif">${lines.join('<br>')}`,
  );
  return sharp(await sheet.screenshot());
}

test.beforeEach(async ({page}) => {
  await startAsGuest(page);
  await openConverter(page, 'Photos');
});

test('photos go up in order, upright, scaled and without their location; a misread digit is pointed out', async ({
  page,
  otherPage,
}) => {
  const first = await printed(otherPage, BALL_PATTERN.slice(5, 9));
  const second = await printed(
    otherPage,
    BALL_PATTERN.slice(9).map(line => line.replace('(6)', '(8)')),
  );
  const sideways = first
    .resize(2000)
    .rotate(-90)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}});
  const uploads = [];
  page.on(
    'request',
    request =>
      request.method() === 'POST' &&
      request.url().endsWith('/media') &&
      uploads.push(request.postDataBuffer()),
  );

  await pickFiles(
    page,
    'Gallery',
    await Promise.all([second, second.clone().resize(299), sideways, second].map(jpeg)),
  );
  await expect(page.getByRole('alert')).toHaveText(/at least 300 pixels/, {timeout: 30_000});
  await button(page, 'Remove page 3').click();
  await button(page, 'Move page 2 earlier').click();
  await expectAccessible(page);
  await convertAndReview(page);

  const sent = await Promise.all(uploads.map(bytes => sharp(bytes).metadata()));
  expect(sent.map(({format, height, exif}) => [format, height, exif])).toEqual([
    ['jpeg', 1600, undefined],
    ['jpeg', 1300, undefined],
  ]);
  await button(page, '1 to check').click();
  await expect(shown(page, 'The “8” may be a misread “6”.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change to 6').click();
  await expect(button(page, /^Rnd 8: dec 6 times \(6\) Adds up/)).toBeVisible();
});

test('the camera asks to be allowed, and then takes page after page', async ({page, context}) => {
  await button(page, 'Camera').click();
  await expect(shown(page, 'Allow camera or choose from gallery')).toBeVisible();

  await context.grantPermissions(['camera']);
  await button(page, 'Camera').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expectAccessible(page);
  for (const taken of ['1 page', '2 pages']) {
    await button(page, 'Take photo').click();
    await expect(shown(page, taken)).toBeVisible();
  }
  await button(page, 'Done').click();
  await expect(button(page, /^Remove page/)).toHaveCount(2);
  await expect(button(page, 'Convert')).toBeEnabled();
});

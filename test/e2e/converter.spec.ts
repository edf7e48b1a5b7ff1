import {createConverter} from '@loopling/server/extraction';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {BALL_PATTERN, makePdf} from '../support/pdf';
import {button, expectAccessible, field, shown, startAsGuest} from './support/app';
import {
  convertAndReview,
  openConverter,
  pdfFile,
  pickFiles,
  reviewPdf,
  reviewText,
  savePattern,
} from './support/converter';
import {expect, test} from './support/fixtures';

test.use({serverOptions: {converter: createConverter({allowedAddresses: ['127.0.0.1']})}});
test.beforeEach(({page}) => startAsGuest(page));

test('three taps on Convert make one conversion, which is summed up before review', async ({
  page,
}) => {
  const started = [];
  page.on(
    'request',
    request =>
      request.method() === 'POST' && request.url().endsWith('/convert') && started.push(request),
  );
  await openConverter(page, 'PDF file');
  await expectAccessible(page);
  await pickFiles(page, 'Choose a PDF', pdfFile(await makePdf([BALL_PATTERN])));
  await button(page, 'Convert').click({clickCount: 3});

  await expect(shown(page, '1 piece · 1 step · 6 written rows')).toBeVisible({timeout: 60_000});
  await expectAccessible(page);
  expect(started).toHaveLength(1);
  await button(page, 'Back').click();
  await expect(button(page, /^Ready to review/)).toHaveCount(1);
  await expect(shown(page, '2 free conversions left')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Discard Pocket Ball').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Ready to review/)).toHaveCount(0);
});

test('a failure says why, costs nothing and keeps the file', async ({page}) => {
  await openConverter(page, 'PDF file');
  await pickFiles(page, 'Choose a PDF', pdfFile(Buffer.alloc(20 * 1024 ** 2 + 1)));
  await expect(page.getByRole('alert')).toHaveText('This file is over the 20 MB limit.');

  const letter = await makePdf([['Dear neighbour, the parcel is in the porch.']]);
  await pickFiles(page, 'Choose a PDF', pdfFile(letter, 'letter.pdf'));
  await button(page, 'Convert').click();
  await expect(button(page, 'Retry')).toBeVisible({timeout: 60_000});
  await expect(page.getByRole('alert')).toHaveText("We couldn't find pattern steps in this file");
  await expect(shown(page, 'letter.pdf')).toBeVisible();
  await expect(shown(page, '3 free conversions left')).toBeVisible();
});

test('Retry collects a conversion whose reply was lost, and is charged once', async ({page}) => {
  await page.route('**/convert', route => route.fetch().then(() => route.abort()), {times: 1});
  await openConverter(page, 'Pasted text');
  await field(page, 'Pattern text').fill(BALL_PATTERN.join('\n'));
  await button(page, 'Convert').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Review steps')).toBeVisible({timeout: 60_000});
  await button(page, 'Back').click();
  await expect(shown(page, '2 free conversions left')).toBeVisible();
});

test('polling resumes after a restart', async ({page}) => {
  const polls = /\/convert\/[\w-]+$/;
  await page.route(polls, () => {});
  await openConverter(page, 'PDF file');
  await pickFiles(page, 'Choose a PDF', pdfFile(await makePdf([BALL_PATTERN])));
  await button(page, 'Convert').click();
  await expect(shown(page, 'Reading your pattern…')).toBeVisible();
  await expectAccessible(page);

  await page.goto('about:blank');
  await page.unroute(polls);
  await page.goto('/');
  await expect(button(page, 'Review steps')).toBeVisible({timeout: 60_000});
});

test('the fourth conversion opens Premium, and a purchase returns to its text', async ({page}) => {
  for (let used = 0; used < 3; used++) {
    await reviewText(page, BALL_PATTERN);
    await button(page, 'Back').click();
  }
  await openConverter(page, 'Pasted text');
  await field(page, 'Pattern text').fill(BALL_PATTERN.join('\n'));
  await button(page, 'Convert').click();
  await expect(shown(page, /You have used your free conversions/)).toBeVisible();
  await button(page, /^Subscribe/).click();
  await expect(field(page, 'Pattern text')).toHaveValue(BALL_PATTERN.join('\n'));
  await convertAndReview(page);
});

test('offline, the converter says so, and asks before dropping pasted text', async ({
  page,
  context,
}) => {
  await openConverter(page, 'Pasted text');
  await field(page, 'Pattern text').fill('Row 1: knit');
  await context.setOffline(true);
  await expect(shown(page, /^Converting needs a connection/)).toBeVisible();
  await expect(button(page, 'Convert')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await context.setOffline(false);
  await expect(button(page, 'Convert')).toBeEnabled();
});

test('the original pages stay on the phone', async ({page, server}) => {
  await reviewPdf(page, pdfFile(await makePdf([BALL_PATTERN.slice(0, 8), BALL_PATTERN.slice(8)])));
  const told = page.waitForResponse(/\/saved$/);
  await savePattern(page);
  await told;

  await page.route(`${server.url}/**`, route => route.abort());
  await page.goto('/');
  await button(page, 'See the original').click();
  await button(page, 'Next page').click();
  const picture = page.getByRole('img', {name: 'Page 2 of 2'});
  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(600);
  const {width} = await picture.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 1.5);
  await expectAccessible(page);
});

test('a web page converts, and its link is the original', async ({page, context}) => {
  const html = `<title>Pocket Ball</title><h1>Pocket Ball</h1><p>${BALL_PATTERN.slice(5).join('<br>')}`;
  const blog = createServer((_, reply) => reply.setHeader('content-type', 'text/html').end(html));
  await once(blog.listen(0, '127.0.0.1').unref(), 'listening');
  const address = `http://127.0.0.1:${blog.address().port}/ball`;

  await openConverter(page, 'Web address');
  await field(page, 'Web address').fill('pocket ball');
  await button(page, 'Convert').click();
  await expect(page.getByRole('alert')).toHaveText(/should start with http/);
  await field(page, 'Web address').fill(`  ${address} `);
  await convertAndReview(page);
  await savePattern(page);

  const opened = context.waitForEvent('page');
  await button(page, 'See the original').click();
  await expect(await opened).toHaveURL(address);
  blog.close();
});

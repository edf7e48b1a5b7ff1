import {FIRST_LINE, publishCopies} from '../support/library';
import {button, expectAccessible, newEmail, startSignedIn, tab} from './support/app';
import {expect, test} from './support/fixtures';
import {heading, openLibrary, tile} from './support/library';
import {currentLine, plus, rowCount} from './support/tracker';

const fox = {title: 'Fox'};

test.beforeEach(({server}) => publishCopies(server, [fox, {title: 'Swan', premium: true}]));
test.afterEach(({server}) => publishCopies(server, []));

const keptPictures = page =>
  page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(images => images.filter(image => image.naturalWidth > 0).length);

test('a pattern saved on one device works offline on another, pictures included', async ({
  page,
  otherPage,
  server,
}) => {
  const email = newEmail();
  await startSignedIn(page, server, email);
  await tab(page, 'Library').click();
  await tile(page, 'Fox').click();
  await expect(page.getByText('counts are checked by the app')).toBeVisible();
  await expectAccessible(page);
  const synced = page.waitForResponse(reply => /savedPattern/.test(reply.request().postData()));
  await button(page, 'Save').click();
  await synced;

  await startSignedIn(otherPage, server, email);
  await tab(otherPage, 'Library').click();
  await button(otherPage, 'My Patterns').click();
  await otherPage.waitForFunction(
    line => Object.values(localStorage).join().includes(line),
    FIRST_LINE,
  );
  await expect.poll(() => keptPictures(otherPage)).toBe(1);
  await otherPage.route(`${server.url}/**`, route => route.abort());
  await otherPage.reload();
  await otherPage.getByRole('button', {name: 'Fox'}).click();
  await expect.poll(() => keptPictures(otherPage)).toBeGreaterThan(1);
  await button(otherPage, 'Start project').click();
  await expect(currentLine(otherPage)).toContainText('magic ring');
});

test('in My Patterns a Library pattern is only unsaved, and its project stays', async ({page}) => {
  await openLibrary(page);
  await tile(page, 'Fox').click();
  await button(page, 'Start project').click();
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Delete pattern')).toBeHidden();

  await page.goto('/my-patterns');
  await button(page, 'Select patterns').click();
  await page.getByRole('checkbox', {name: 'Fox'}).click();
  await button(page, 'Delete selected patterns').click();
  await button(page, 'Unsave').click();
  await button(page, 'Browse patterns').click();
  await expect(tile(page, 'Fox')).toBeVisible();
  await tab(page, 'Projects').click();
  await expect(page.getByRole('button', {name: 'Fox'}).first()).toBeVisible();
});

test("a project is offered its pattern's correction, and keeps its place", async ({
  page,
  server,
}) => {
  await openLibrary(page);
  await tile(page, 'Fox').click();
  await button(page, 'Start project').click();
  await plus(page);
  const reword = text => text.replace('Inc in each st', '2 sc in each st');
  await publishCopies(server, [{...fox, reword}]);
  await page.reload();
  await button(page, 'Review').click();
  await button(page, 'Use new steps').click();
  await expect(currentLine(page)).toContainText('2 sc in each st');
  await expect(rowCount(page)).toHaveText('1');
});

test('a premium pattern is locked and never fetched, until the user has premium', async ({
  page,
  server,
}) => {
  const asked = [];
  page.on('request', request => asked.push(request.url()));
  await startSignedIn(page, server, newEmail());
  await tab(page, 'Library').click();
  await tile(page, 'Swan').click();
  await expect(heading(page, 'Premium')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Premium pattern')).toBeVisible();
  await expect(button(page, 'Start project')).toBeHidden();
  await button(page, 'Save').click();
  await expectAccessible(page);
  await button(page, 'Free patterns').click();
  await expect(page.getByText('1 pattern', {exact: true})).toBeVisible();
  expect(asked).not.toContain(`${server.url}/patterns/swan`);

  await page.goto('/patterns/swan');
  await button(page, 'See Premium').click();
  await button(page, /^Subscribe/).click();
  await button(page, 'Start project').click();
  await expect(currentLine(page)).toContainText('magic ring');
});

test('the page to print has the pictures, the facts and the steps in the terms shown', async ({
  page,
}) => {
  await openLibrary(page);
  await tile(page, 'Fox').click();
  await page.getByRole('radio', {name: 'UK terms'}).click();
  await button(page, 'Print or share').click();
  await button(page, 'Share as PDF').click();
  const printed = page.frameLocator('#printed-page');
  await expect(printed.locator('header')).toContainText(
    /Fox\s+Crochet pattern in UK terms.+Beginner.+drawn from the pattern/s,
  );
  await expect(printed.locator('main')).toContainText(FIRST_LINE.replace('sc', 'dc'));
  await expect(printed.locator('img').first()).toHaveJSProperty('naturalWidth', 640);
});

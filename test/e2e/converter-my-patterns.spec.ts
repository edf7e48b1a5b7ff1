import {BALL_PATTERN, makePdf} from '../support/pdf';
import {button, expectAccessible, shown, startAsGuest} from './support/app';
import {pdfFile, reviewPdf, reviewText, savePattern} from './support/converter';
import {expect, test} from './support/fixtures';

const cards = page => button(page, /Converted/);

async function deleteFirstCard(page, answer) {
  await cards(page).first().click({delay: 800});
  await expect(page.getByRole('heading', {name: '1 selected'})).toBeVisible();
  await button(page, 'Delete selected patterns').click();
  await button(page, answer).click();
}

test.beforeEach(({page}) => startAsGuest(page));

test('search forgives a typo, and offers a way back from no match', async ({page}) => {
  for (const title of ['Pocket Ball', 'Juggling Planet']) {
    await reviewText(page, [`# ${title}`, ...BALL_PATTERN.slice(1)]);
    await savePattern(page);
    await button(page, 'Back').click();
  }
  await button(page, 'See all: My Patterns').click();
  await page.getByRole('searchbox').fill('jugling');
  await expect(cards(page)).toHaveText([/Juggling Planet/]);
  await page.getByRole('searchbox').fill('cardigan');
  await button(page, 'Show all patterns').click();
  await expect(cards(page)).toHaveCount(2);
  await expectAccessible(page);
});

test('deleting one copy of a pattern leaves the other its pictures', async ({page}) => {
  const file = pdfFile(await makePdf([BALL_PATTERN]));
  for (let copy = 0; copy < 2; copy++) {
    await reviewPdf(page, file);
    await savePattern(page);
    await button(page, 'Back').click();
  }
  await button(page, 'See all: My Patterns').click();
  await deleteFirstCard(page, 'Delete');
  await page.reload();
  await cards(page).click();
  await button(page, 'See the original').click();
  await expect(page.getByRole('img', {name: 'Page 1 of 1'})).toBeVisible();
});

for (const [answer, projectsLeft] of [
  ['Delete the pattern only', 1],
  ['Delete with its projects', 0],
]) {
  test(`"${answer}" leaves ${projectsLeft} of its projects`, async ({page}) => {
    await reviewText(page, BALL_PATTERN);
    await savePattern(page);
    await button(page, 'Start project').click();
    await expect(button(page, 'Pause')).toBeVisible();

    await page.goto('/my-patterns');
    await deleteFirstCard(page, answer);
    await expect(shown(page, 'No patterns yet')).toBeVisible();
    await page.goto('/home');
    await expect(button(page, 'Profile')).toBeVisible();
    await expect(button(page, /Pocket Ball/)).toHaveCount(projectsLeft);
  });
}

import {BALL_PATTERN, makePdf} from '../support/pdf';
import {button, shown, startAsGuest} from './support/app';
import {editLine, pdfFile, reviewPdf, savePattern} from './support/converter';
import {expect, test} from './support/fixtures';

test('acceptance 10: a converted and edited PDF is in My Patterns, and starts a project', async ({
  page,
}) => {
  await startAsGuest(page);
  await reviewPdf(page, pdfFile(await makePdf([BALL_PATTERN])));
  await editLine(page, /^Rnd 1:/, 'Rnd 1: 6 sc in an adjustable ring (6)');
  await savePattern(page);

  await button(page, 'Back').click();
  expect(await page.getByRole('alert').count()).toBe(0);
  await button(page, 'See all: My Patterns').click();
  await button(page, /Pocket Ball/).click();
  await button(page, 'Start project').click();

  await expect(button(page, 'Pause')).toBeVisible();
  await expect(shown(page, /in an adjustable ring/).first()).toBeVisible();
});

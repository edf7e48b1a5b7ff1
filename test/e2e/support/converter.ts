import {expect} from '@playwright/test';
import {button, field, tab} from './app';

export const pdfFile = (buffer, name = 'pattern.pdf') => ({
  name,
  mimeType: 'application/pdf',
  buffer,
});

export async function pickFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** From any tab. `input` is the start of a tile's name. */
export async function openConverter(page, input) {
  await tab(page, 'Create').click();
  await button(page, new RegExp(`^${input}`)).click();
}

export async function convertAndReview(page) {
  await button(page, 'Convert').click();
  await button(page, 'Review steps').click({timeout: 90_000});
}

export async function reviewPdf(page, file) {
  await openConverter(page, 'PDF file');
  await pickFiles(page, 'Choose a PDF', file);
  await convertAndReview(page);
}

export async function reviewText(page, lines) {
  await openConverter(page, 'Pasted text');
  await page.context().grantPermissions(['clipboard-write', 'clipboard-read']);
  await page.evaluate(text => navigator.clipboard.writeText(text), lines.join('\n'));
  await field(page, 'Pattern text').press('ControlOrMeta+v');
  await convertAndReview(page);
}

export const lineBox = page => field(page, /^Step \d+, line \d+$/);

export async function editLine(page, current, text) {
  await button(page, current).click();
  await lineBox(page).fill(text);
  await button(page, 'Done').click();
}

export async function savePattern(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Start project')).toBeVisible();
}

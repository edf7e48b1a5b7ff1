import {button, expectAccessible, field, newEmail, shown, startSignedIn, tab} from './support/app';
import {
  beginChart,
  board,
  cellFinder,
  drawing,
  fingersOn,
  newChart,
  pickPaint,
  pickTool,
  stroke,
  writtenRow,
} from './support/canvas';
import {expect, test} from './support/fixtures';
import {choose, currentLine, plus, press} from './support/tracker';

/** In one step, since zooming replaces the element. */
const gridBox = page =>
  page.evaluate(() =>
    document.querySelector('[data-testid=chart-cells]').getBoundingClientRect().toJSON(),
  );

test('a design is drawn, survives a reload, prints, and is worked in the Tracker', async ({
  page,
}) => {
  await newChart(page);
  await stroke(page, [3, 1], [6, 1]);
  await expect(writtenRow(page, 1)).toContainText('k2, p4, k4');
  await pickPaint(page, 'k2tog');
  await stroke(page, [2, 3]);
  await expect(writtenRow(page, 3)).toContainText('Uses 11, but the row before leaves 10.');
  await expectAccessible(page);
  await pickPaint(page, 'yo');
  await stroke(page, [3, 3]);
  await expect(writtenRow(page, 3)).toContainText('k1, k2tog, yo, k7');

  const drawn = await drawing(page);
  await page.reload();
  await expect.poll(() => drawing(page)).toBe(drawn);

  await choose(page, 'Preview as written steps');
  await press(page, 'Print or share');
  await press(page, 'Share as PDF');
  const printed = page.frameLocator('#printed-page');
  await expect(printed.locator('figure')).toContainText(['Chart', 'yarn over']);
  await expect(printed.locator('main')).toContainText('Row 1 (RS): k2, p4, k4. (10 sts)');

  await press(page, 'Start project');
  await expect(board(page)).toHaveAccessibleName('Chart, with row 1 lit');
  await plus(page, 2);
  await expect(currentLine(page)).toContainText('k1, k2tog, yo, k7');
  await expect(board(page)).toHaveAccessibleName('Chart, with row 3 lit');
  await expectAccessible(page);
});

test('a pinch zooms and paints nothing, even when one finger starts early', async ({page}) => {
  await newChart(page);
  const [plain, before] = [await drawing(page), await gridBox(page)];
  const [at, fingers] = [await cellFinder(page), await fingersOn(page)];
  await fingers.land(at([5, 5]));
  await fingers.slide([at([5, 5])], [at([4, 5])]);
  await fingers.land(at([4, 5]), at([7, 7]));
  await fingers.slide([at([4, 5]), at([7, 7])], [at([2, 3]), at([9, 9])], 8);
  await fingers.lift();
  await expect.poll(async () => (await gridBox(page)).width).toBeGreaterThan(before.width * 1.3);

  await pickTool(page, 'Pan');
  const zoomed = await gridBox(page);
  await fingers.land(at([5, 5]));
  await fingers.slide([at([5, 5])], [at([8, 5])]);
  await fingers.lift();
  await expect.poll(async () => (await gridBox(page)).x).toBeLessThan(zoomed.x);
  await press(page, 'Show all');
  await expect.poll(() => drawing(page)).toBe(plain);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a typed row is drawn, mirrored, copied and repeated', async ({page}) => {
  await newChart(page, {stitches: 6, rows: 4});
  await writtenRow(page, 1).click();
  await field(page, 'Stitches').fill('something lacy');
  await press(page, 'Draw it');
  await expect(page.getByRole('alert')).toContainText('We can’t follow this row');
  await field(page, 'Stitches').fill('k1, yo, k2tog, knit to end');
  await press(page, 'Draw it');
  await expect(writtenRow(page, 1)).toContainText('k1, yo, k2tog, k3');

  await pickTool(page, 'Select');
  await stroke(page, [1, 1], [6, 1]);
  await press(page, 'Mirror');
  await press(page, 'Copy');
  await stroke(page, [6, 3]);
  await press(page, 'Paste');
  await press(page, 'Columns');
  await press(page, 'Repeat');
  await field(page, 'Times in all').fill('4');
  await press(page, 'Repeat');
  await press(page, 'Written rows');
  await expect(writtenRow(page, 3)).toContainText(/24 sts.*\*k3, ssk, yo, k1; rep from \* to end/);
  await expectAccessible(page);
});

test('a size out of range is refused, and a shrinking is undone', async ({page}) => {
  await newChart(page, {craft: 'Crochet'});
  await stroke(page, [8, 11], [10, 11]);
  await expect(writtenRow(page, 11)).toContainText('7 sc, 3 hdc');
  const drawn = await drawing(page);
  await choose(page, 'Resize');
  await field(page, 'Stitches').fill('201');
  await press(page, 'Resize');
  await expect(page.getByRole('alert')).toHaveText('Choose from 1 to 200.');
  await field(page, 'Stitches').fill('3');
  await field(page, 'Rows').fill('1');
  await press(page, 'Resize');
  await choose(page, 'Rows');
  await press(page, 'Delete');
  await expect(shown(page, /^A chart is 1 to 200 stitches wide/)).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect.poll(() => drawing(page)).toBe(drawn);
});

test('the wheel and the keys move a large chart', async ({page}) => {
  await newChart(page, {stitches: 200, rows: 200});
  const before = await gridBox(page);
  await board(page).hover();
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await gridBox(page)).y).toBeGreaterThan(before.y);
  await page.keyboard.press('0');
  await expect.poll(async () => (await gridBox(page)).width).toBeLessThan(412);
});

test('what is drawn offline saves itself and reaches another device', async ({
  page,
  otherPage,
  server,
  context,
}) => {
  const email = newEmail();
  await startSignedIn(page, server, email);
  await context.setOffline(true);
  await beginChart(page);
  await stroke(page, [1, 1], [4, 1]);
  await expect(writtenRow(page, 1)).toContainText('p4, k6');
  await context.setOffline(false);
  const {token} = await server.signIn(email);
  await expect
    .poll(
      async () => {
        const {body} = await server.call('GET', '/sync', {token});
        return body.changes.find(({kind}) => kind === 'design')?.body.cells[0];
      },
      {timeout: 40_000},
    )
    .toEqual(['k*6', 'p*4']);

  await startSignedIn(otherPage, server, email);
  await tab(otherPage, 'Create').click();
  await button(otherPage, /My design/).click();
  await button(otherPage, /^Edit/).click();
  await expect(writtenRow(otherPage, 1)).toContainText('p4, k6');
});

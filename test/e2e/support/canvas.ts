import {expect} from '@playwright/test';
import {button, field, startAsGuest, tab} from './app';

export const board = page => page.getByRole('img', {name: /^Chart, /});
export const pickTool = (page, name) => page.getByRole('switch', {name, exact: true}).click();
export const pickPaint = (page, name) => page.getByRole('radio', {name, exact: true}).click();

/** Everything that is drawn on the grid, as its path data. */
export const drawing = page =>
  board(page)
    .locator('path')
    .evaluateAll(paths =>
      paths.map(path => path.getAttribute('fill') + path.getAttribute('d')).join(),
    );

export async function beginChart(page, {craft = 'Knitting', stitches = 10, rows = 12} = {}) {
  await tab(page, 'Create').click();
  await button(page, /^Draw a chart/).click();
  await pickPaint(page, craft);
  await field(page, 'Stitches').fill(String(stitches));
  await field(page, 'Rows').fill(String(rows));
  await button(page, 'Draw').click();
}

export async function newChart(page, shape?) {
  await startAsGuest(page);
  await beginChart(page, shape);
  await expect(board(page).getByTestId('chart-cells')).toBeVisible();
}

/** Gives the middle of a cell on the screen, by the stitch and row numbers that the chart shows. */
export async function cellFinder(page) {
  const [columns] = (await board(page).getAttribute('aria-label')).match(/\d+/);
  const {x, y, width, height} = await board(page).getByTestId('chart-cells').boundingBox();
  const size = width / columns;
  return ([stitch, row]) => ({
    x: x + width - (stitch - 0.5) * size,
    y: y + height - (row - 0.5) * size,
  });
}

export const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches, through the browser's own input pipeline. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  return {
    land: (...points) => send('touchStart', points),
    lift: (...points) => send('touchEnd', points),
    async slide(from, to, steps = 5) {
      for (let step = 1; step <= steps; step++)
        await send(
          'touchMove',
          from.map((point, at) => between(point, to[at], step / steps)),
        );
    },
  };
}

export async function stroke(page, from, to?) {
  const [at, fingers] = [await cellFinder(page), await fingersOn(page)];
  if (!to) return page.touchscreen.tap(at(from).x, at(from).y);
  await fingers.land(at(from));
  await fingers.slide([at(from)], [at(to)]);
  await fingers.lift();
}

export const writtenRow = (page, number) =>
  page.getByRole('button', {name: new RegExp(`^Row ${number} `)});

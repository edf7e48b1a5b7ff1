import {MOUSE, patternFrom} from '../support/samplePatterns';
import {button, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {
  choose,
  currentLine,
  onServer,
  openProject,
  openTracker,
  plus,
  press,
  projectOf,
  rowCount,
  setVisibility,
} from './support/tracker';

test('a stale browser that is only opened and backgrounded overwrites nothing', async ({
  page,
  otherPage: stale,
  server,
}) => {
  const account = await openTracker(page, server, projectOf(patternFrom(MOUSE)));
  await openProject(stale, server, account);
  const reachesServer = `${server.url}/**`;
  await stale.route(reachesServer, route => route.abort());
  await plus(page, 9);
  await expect.poll(() => onServer(server, account)).toMatchObject({row: 9});
  const evening = await onServer(server, account);

  await stale.reload();
  await expect(rowCount(stale)).toHaveText('0');
  await expect(stale.getByRole('timer')).not.toHaveText('0:00:00');
  await setVisibility(stale, 'hidden');
  await stale.unroute(reachesServer);
  await setVisibility(stale, 'visible');

  await expect(rowCount(stale)).toHaveText('9');
  await expect(button(stale, 'Compare')).toBeHidden();
  expect(await onServer(server, account)).toEqual(evening);
});

test('a place that loses to a later count is offered back, and stays in the history', async ({
  page,
  otherPage,
  server,
}) => {
  const account = await openTracker(page, server, projectOf(patternFrom(MOUSE)));
  await openProject(otherPage, server, account);
  await page.context().setOffline(true);
  await plus(page, 16);
  await plus(otherPage);
  await expect.poll(() => onServer(server, account)).toMatchObject({row: 1});
  await page.context().setOffline(false);

  await press(page, 'Compare');
  await page.getByRole('button', {name: 'Stay at Head, round 2'}).click();
  await expect(button(page, 'Compare')).toBeHidden();
  await choose(page, 'History');
  await page.getByRole('button', {name: 'Go back to Ear 1 of 2, round 3'}).click();
  await expect(shown(page, 'Ear 1 of 2')).toBeVisible();
  await expect.poll(() => onServer(server, account)).toMatchObject({stepIndex: 1, row: 2});
});

for (const [choice, line] of [
  ['Use new steps', 'Rnds 6-10: sc in the back loop of each st'],
  ['Keep mine', 'Rnds 6-10: sc in each st'],
]) {
  test(`a pattern's update is offered, not forced: ${choice}`, async ({page, server}) => {
    const pattern = patternFrom(MOUSE);

    const {steps} = patternFrom(
      MOUSE.map(each => each.replace('6-10: sc in', '6-10: sc in the back loop of')),
    );
    const corrected = {...pattern, steps, updatedAt: new Date().toISOString()};
    await openTracker(page, server, {...projectOf(pattern, {row: 7}), pattern: [corrected]});
    await expect(currentLine(page)).toContainText('Rnds 6-10: sc in each st');

    await press(page, 'Review');
    await press(page, choice);
    await page.reload();
    await expect(currentLine(page)).toContainText(line);
    await expect(rowCount(page)).toHaveText('7');
    await expect(button(page, 'Review')).toBeHidden();
  });
}

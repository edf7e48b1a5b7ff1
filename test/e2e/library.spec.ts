import {EVERY_KIND, publishCopies} from '../support/library';
import {button, expectAccessible, startAsGuest, tab} from './support/app';
import {expect, test} from './support/fixtures';
import {heading, openLibrary, pick, tile, tiles, titlesShown, toggle} from './support/library';

test.afterEach(({server}) => publishCopies(server, []));

const DAY_MS = 86_400_000;
const daysOn = days => new Date(Date.now() + days * DAY_MS);
const dayOn = days => daysOn(days).toISOString().slice(0, 10);

async function expectOnly(page, wanted) {
  const titles = EVERY_KIND.filter(each =>
    Object.entries(wanted).every(([name, value]) => each[name] === value),
  ).map(({title}) => title);
  expect(titles.length).toBeGreaterThan(0);
  await expect.poll(async () => (await titlesShown(page)).sort()).toEqual(titles);
}

test('acceptance 4: with Beginner, Amigurumi and 10-min, every card matches all three', async ({
  page,
  server,
}) => {
  await publishCopies(server, EVERY_KIND);
  await openLibrary(page);
  await expect(page.getByText('48 patterns')).toBeVisible();
  await pick(page, 'Level', 'Beginner');
  await toggle(page, 'Amigurumi');
  await toggle(page, '10-min');
  await expectOnly(page, {level: 'beginner', category: 'amigurumi', minutes: 10});
  await expect(tiles(page)).toContainText(['Beginner · 10 min', 'Beginner · 10 min']);
  await expectAccessible(page);
});

test('search, craft and free narrow the grid, and one button clears them all', async ({
  page,
  server,
}) => {
  await publishCopies(server, EVERY_KIND);
  await page.emulateMedia({colorScheme: 'dark'});
  await openLibrary(page);
  await page.getByRole('searchbox').fill('advanced amigarumi');
  await pick(page, 'Craft', 'Knitting');
  await expectOnly(page, {level: 'advanced', category: 'amigurumi', craft: 'knit'});
  await expect(tiles(page)).toContainText(['Premium', 'Premium']);
  await expectAccessible(page);

  await toggle(page, 'Free');
  await expect(heading(page, 'No patterns match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page.getByText('48 patterns')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');

  await pick(page, 'Sort by: Featured', 'A to Z');
  await expect
    .poll(async () => (await titlesShown(page)).slice(0, 3))
    .toEqual(['Design 100', 'Design 101', 'Design 102']);
});

test("Home has the season's collections, this week's patterns and the quick ones", async ({
  page,
  server,
}) => {
  const old = daysOn(-8);
  await publishCopies(
    server,
    [
      {title: 'Fox', release: daysOn(-6)},
      {title: 'Owl', release: old, minutes: 9},
      {title: 'Hare', release: old},
      {title: 'Mole', release: daysOn(2)},
    ],
    [
      {id: 'Longer', startsOn: dayOn(-30), endsOn: dayOn(30), patternIds: ['fox']},
      {id: 'Sooner', startsOn: dayOn(-3), endsOn: dayOn(3), patternIds: ['hare', 'mole']},
      {id: 'Coming', startsOn: dayOn(3), endsOn: dayOn(9), patternIds: ['fox']},
    ],
  );
  await startAsGuest(page);
  await expect.poll(() => titlesShown(page)).toEqual(['Fox', 'Owl']);
  const collections = page.getByRole('button', {name: /in season/i});
  await expect(collections).toHaveText([/Sooner/, /Longer/]);
  await expectAccessible(page);

  await collections.first().click();
  await expect.poll(() => titlesShown(page)).toEqual(['Hare']);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'See all: 10-minute patterns').click();
  await expect.poll(() => titlesShown(page)).toEqual(['Owl']);
  await tab(page, 'Home').click();
  await button(page, 'See all: New this week').click();
  await expect(tiles(page)).toHaveCount(3);
  expect((await titlesShown(page))[0]).toBe('Fox');

  await page.getByRole('searchbox').fill('hare');
  await tab(page, 'Home').click();
  await tab(page, 'Library').click();
  await expect.poll(() => titlesShown(page)).toEqual(['Hare']);

  await page.goto('/collections/Coming');
  await expect(heading(page, 'This collection is out of season')).toBeVisible();
});

test('a feed that fails can be retried, and later gives way to the cache', async ({
  page,
  server,
  context,
}) => {
  await publishCopies(server, [{title: 'Fox'}, {title: 'Owl'}]);
  const cutOff = () => page.route('**/catalog?*', route => route.abort());
  await cutOff();
  await openLibrary(page);
  await expect(heading(page, 'The library did not load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(tiles(page)).toHaveCount(2);

  await cutOff();
  await page.reload();
  await expect(page.getByText('The library could not be updated')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('owl');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
  await tile(page, 'Owl').click();
  await expect(page.getByText('The steps need a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Start project')).toBeEnabled();
});

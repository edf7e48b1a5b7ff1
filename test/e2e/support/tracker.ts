import {expect} from '@playwright/test';
import {project} from '../../support/records';
import {accountWith, button, startSignedIn} from './app';

export const rowCount = page => page.getByTestId('row-count');
export const currentLine = page => page.getByTestId('current-line');

/** A small counter, by what a screen reader says of it: "Stitch: 3 of 24". */
export const counter = (page, words) => page.getByRole('group', {name: new RegExp(`^${words}\\b`)});

export async function openProject(page, server, {email, name}) {
  await startSignedIn(page, server, email);
  await page.getByRole('button', {name}).click();
  await expect(rowCount(page)).toBeVisible();
}

const NO_PATTERN = {
  craft: 'knit',
  terms: 'us',
  sizes: [],
  abbreviations: [],
  notes: '',
  steps: [
    {index: 0, text: '', targetRows: null, targetStitches: null, repeats: null, videoId: null},
  ],
};

/** The records of one project under way: a plain counter, if no pattern is given. */
export function projectOf(pattern?, fields = {}) {
  const begun = project({
    patternId: pattern?.id ?? null,
    name: pattern?.title ?? 'Counter',
    ...fields,
  });
  const source = pattern && {size: 0, sizeName: '', updatedAt: pattern.updatedAt};
  return {
    pattern: pattern ? [pattern] : [],
    projectSteps: [{...(pattern ?? NO_PATTERN), id: begun.id, source}],
    project: [begun],
  };
}

/** Signs in to an account that holds these records, and opens its project. */
export async function openTracker(page, server, records = projectOf()) {
  const [{id, name}] = records.project;
  const account = {...(await accountWith(server, records)), id, name};
  await openProject(page, server, account);
  return account;
}

/** Where a finger goes: on the glyph beside the number, whatever lies over the zone there. */
export async function glyphAt(page, name: 'Add a row' | 'Take off a row') {
  const zone = await button(page, name).boundingBox();
  const number = await rowCount(page).boundingBox();
  return {x: name === 'Add a row' ? zone.x + zone.width - 40 : 40, y: number.y + number.height / 2};
}

const tapZone =
  name =>
  async (page, times = 1) => {
    for (let tap = 0; tap < times; tap++) {
      const {x, y} = await glyphAt(page, name);
      await page.touchscreen.tap(x, y);
    }
  };
export const plus = tapZone('Add a row');
export const minus = tapZone('Take off a row');

export async function press(page, name, times = 1) {
  for (let done = 0; done < times; done++) await button(page, name).click();
}

export async function choose(page, name) {
  await press(page, 'More');
  await press(page.getByRole('dialog'), name);
}

/** A browser reports a hidden tab as a phone reports an app in the background. */
export const setVisibility = (page, state: 'hidden' | 'visible') =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

export async function onServer(server, {token, id}, kind = 'project') {
  const {body} = await server.call('GET', '/sync', {token});
  return body.changes.find(change => change.kind === kind && change.id === id)?.body;
}

import {button, startAsGuest, tab} from './app';

export const tiles = page => page.getByRole('button').and(page.getByTestId('pattern-tile'));
export const tile = (page, title) => tiles(page).filter({hasText: title});
export const heading = (page, name) => page.getByRole('heading', {name, exact: true});
export const toggle = (page, name) => page.getByRole('checkbox', {name, exact: true}).click();

export async function openLibrary(page) {
  await startAsGuest(page);
  await tab(page, 'Library').click();
}

export async function pick(page, menu, name) {
  await button(page, menu).click();
  await page.getByRole('radio', {name, exact: true}).click();
}

/** Titles as they stand in the grid, whose recycled cells are in no order in the document. */
export const titlesShown = page =>
  tiles(page).evaluateAll(cards =>
    cards
      .map(card => ({title: card.innerText.split('\n')[0], box: card.getBoundingClientRect()}))
      .sort((one, other) => one.box.y - other.box.y || one.box.x - other.box.x)
      .map(({title}) => title),
  );

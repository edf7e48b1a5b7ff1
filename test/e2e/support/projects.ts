import {button} from './app';

export const projectCard = (page, name) =>
  page.getByRole('button').filter({has: page.getByText(name, {exact: true})});

/** From a screen that offers it, and back to that screen. */
export async function addPlainCounter(page) {
  await button(page, 'Start a plain counter').click();
  await button(page, 'Back').click();
}

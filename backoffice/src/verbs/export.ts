import {dated, releaseDate} from '@loopling/server/catalogue/items';
import {buildCatalogue} from '../catalogue/build';
import {CONTENT} from '../catalogue/folders';

const LISTS = ['patterns', 'courses', 'lessons', 'collections', 'videos'];

export async function exportCatalogue() {
  const today = new Date();
  const {items} = await buildCatalogue(CONTENT);
  const listOf = (kind: string) =>
    items
      .filter(item => item.kind === kind)
      .map(item => dated(item.body, {publishedAt: releaseDate(item, today), updatedAt: today}));
  console.log(JSON.stringify(Object.fromEntries(LISTS.map(kind => [kind, listOf(kind)]))));
}

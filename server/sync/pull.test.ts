import {expect, test} from 'vitest';
import {at, change, member, pattern, project, serverForFile, times} from '../test/fixtures';

const server = await serverForFile();

async function pullAll(user, since = 0) {
  const pages = [await user.pull(since)];
  while (pages.at(-1).more) pages.push(await user.pull(pages.at(-1).cursor));
  return pages;
}
const idsIn = pages => pages.flatMap(page => page.changes.map(({id}) => id));

test('a cursor gives only what changed after it, however old the stamp', async () => {
  const user = await member(server);
  await user.put(project({updatedAt: at(100)}));
  const {cursor} = await user.pull();
  expect(await user.pull(cursor)).toMatchObject({
    changes: [],
    cursor,
    more: false,
    user: {id: user.id},
  });
  const offline = project({updatedAt: at(1)});
  await user.put(offline);
  expect(idsIn(await pullAll(user, cursor))).toEqual([offline.id]);
});

test('a cursor from before the database was restored still gets new changes', async () => {
  const user = await member(server);
  await user.put(project());
  const {cursor} = await user.pull();
  await server.sql('delete from records where user_id = $1', [user.id]);
  await server.sql('update users set revision = 0 where id = $1', [user.id]);
  const later = project();
  await user.put(later);
  expect(idsIn(await pullAll(user, cursor))).toEqual([later.id]);
});

test('pages are limited by count', async () => {
  const user = await member(server);
  const changes = Array.from({length: 400}, () => change('project', project()));
  await user.push(...changes.slice(0, 200));
  await user.push(...changes.slice(200));
  const pages = await pullAll(user);
  expect(pages.map(page => page.changes.length)).toEqual([200, 200]);
  expect(idsIn(pages)).toEqual(changes.map(({id}) => id));
});

test('pages are limited by size, and a record larger than a page still comes', async () => {
  const user = await member(server);
  const step = {...pattern().steps[0], text: 'k'.repeat(200_000)};
  for (const steps of [15, 6, 6, 6]) {
    await user.push(change('pattern', pattern({steps: Array(steps).fill(step)})));
  }
  expect((await pullAll(user)).map(page => page.changes.length)).toEqual([1, 2, 1]);
});

test('a reader that follows slow and quick writers misses nothing', async () => {
  const user = await member(server);
  const sent = [];
  let writing = true;
  const writers = times(8, async writer => {
    for (let round = 0; round < 12; round++) {
      const batch = Array.from({length: writer % 2 ? 1 : 10}, () => project());
      sent.push(...batch.map(({id}) => id));
      await (writer % 2
        ? user.put(batch[0])
        : user.push(...batch.map(body => change('project', body))));
    }
  }).finally(() => (writing = false));

  const pages = await pullAll(user);
  const follow = async () => pages.push(...(await pullAll(user, pages.at(-1).cursor)));
  while (writing) await follow();
  await writers;
  await follow();
  expect(idsIn(pages).sort()).toEqual(sent.sort());
});

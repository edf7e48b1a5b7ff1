import {createCatalogue} from '@services/catalogue/catalogue';
import {createCatalogueCache} from '@storage/catalogue';
import {keptCards, keptPattern, savePattern} from '@storage/keptPatterns';
import {newerSteps, startProject} from '@storage/projects';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {publishCopies} from '../support/library';
import {newEmail, setUpHousehold} from '../sync/household';
import {lose, passOn} from '../sync/phone';

const home = setUpHousehold();
const publish = (...copies) => publishCopies(home.server(), copies);
const [fox, owl, swan] = [{title: 'Fox'}, {title: 'Owl'}, {title: 'Swan', premium: true}];
const many = count => Array.from({length: count}, (_, at) => ({title: `Toy ${at}`}));

/** Opens the app afresh, and waits for its feed. */
async function open(phone) {
  phone.restart();
  await phone.sync();
  const cache = createCatalogueCache(phone.services.keyValues);
  const catalogue = createCatalogue(phone.services, cache, phone.accounts.current());
  catalogue.start();
  await catalogue.refresh();
  return {
    ...catalogue,
    titles: () =>
      cache
        .list('patterns')
        .map(({title}) => title)
        .sort(),
    async save(id) {
      savePattern(phone.store, cache.get('patterns', id));
      await catalogue.refresh();
    },
  };
}

const kept = (phone, id) => phone.store.settings.get(keptPattern(id));

async function setPremium(phone, days) {
  await home
    .server()
    .sql(`update users set premium_until = now() + $2 * interval '1 day' where id = $1`, [
      phone.accounts.current().accountId,
      days,
    ]);
}

test('the cache follows additions, changes and withdrawals, and serves offline', async () => {
  const phone = home.newPhone();
  await publish(fox, owl);
  const app = await open(phone);
  expect(app.titles()).toEqual(['Fox', 'Owl']);

  await publish({id: 'fox', title: 'Red Fox'}, swan);
  phone.setForeground(true);
  await expect.poll(app.titles, {timeout: 30_000}).toEqual(['Red Fox', 'Swan']);

  phone.online = false;
  const offline = await open(phone);
  expect([offline.feed.state(), offline.titles()]).toEqual(['failed', ['Red Fox', 'Swan']]);
});

test('a long feed is taken whole or not at all, and the next start reads none of its patterns', async () => {
  const phone = home.newPhone();
  await publish(fox);
  await open(phone);
  await publish(...many(1100));
  phone.route = async request => {
    const reply = await request.deliver();
    return (await reply.clone().json()).more ? reply : lose();
  };
  expect((await open(phone)).titles()).toEqual(['Fox']);
  phone.route = passOn;
  expect((await open(phone)).titles()).toHaveLength(1100);

  // Reading any of these would lose the cursor, and so fetch them all again.
  const buckets = [...phone.values.keys()].filter(key => key.startsWith('catalogue/patterns/'));
  for (const key of buckets) phone.values.set(key, '{');
  const app = await open(phone);
  expect(app.cache.highlights()).toHaveLength(12);
  expect(phone.values.get(buckets[0])).toBe('{');

  expect(app.titles()).toEqual([]);
  await app.refresh();
  expect(app.titles()).toHaveLength(1100);
  await home.server().sql('delete from catalogue_items');
});

test('a full phone shows the feed, and stores it once there is room', async () => {
  const phone = home.newPhone();
  await publish(fox, owl);
  phone.full = true;
  const app = await open(phone);
  expect(app.titles()).toEqual(['Fox', 'Owl']);
  phone.full = false;
  await app.refresh();
  phone.online = false;
  expect((await open(phone)).titles()).toEqual(['Fox', 'Owl']);
});

test('a guest sends nothing of theirs, and unsaving frees the steps and pictures', async () => {
  const phone = home.newPhone();
  await publish(fox);
  const app = await open(phone);
  await app.save('fox');
  const deleted = {...kept(phone, 'fox'), id: randomUUID()};
  startProject(phone.store, {id: 'of-a-deleted-pattern', pattern: deleted});
  startProject(phone.store, {id: 'of-its-copy', pattern: {...deleted, id: `${deleted.id}-2`}});
  await app.refresh();
  for (const {line, init} of phone.requests) {
    expect(line).toMatch(/^GET \/(catalog|patterns\/fox|pictures\/.+)$/);
    expect(init.headers).toEqual({});
  }
  expect(phone.files.size).toBe(1);

  phone.store.remove('savedPattern', 'fox');
  await app.refresh();
  expect([kept(phone, 'fox'), phone.files.size]).toEqual([null, 0]);
});

test('saved and started patterns reach a second device, even after their withdrawal', async () => {
  const email = newEmail();
  const phone = await home.signedInPhone(email);
  await publish(fox, owl);
  const app = await open(phone);
  await app.save('fox');
  await app.save('owl');
  startProject(phone.store, {id: 'project', pattern: kept(phone, 'owl')});
  phone.store.remove('savedPattern', 'owl');
  await publish(swan);

  for (const device of [phone, await home.signedInPhone(email)]) {
    expect((await open(device)).titles()).toEqual(['Swan']);
    expect([kept(device, 'fox').title, kept(device, 'owl').title]).toEqual(['Fox', 'Owl']);
    expect(device.files.size).toBe(1);
  }
  const stranger = await home.server().signIn(newEmail());
  expect((await home.server().call('GET', '/patterns/fox', stranger)).status).toBe(404);
});

test('a project is offered the correction of its pattern', async () => {
  const phone = home.newPhone();
  await publish(fox);
  const app = await open(phone);
  await app.save('fox');
  startProject(phone.store, {id: 'project', pattern: kept(phone, 'fox')});
  const offer = () => newerSteps(phone.store.get('projectSteps', 'project'), kept(phone, 'fox'));
  expect(offer()).toBeNull();

  await publish({...fox, reword: text => text.replace('7 stitches apart', '8 stitches apart')});
  await app.refresh();
  expect(offer().steps[0].text).toContain('8 stitches apart');
});

test('premium steps come with premium, and outlast it only where a project needs them', async () => {
  const phone = await home.signedInPhone(newEmail());
  await publish(swan, {title: 'Heron', premium: true});
  const app = await open(phone);
  await app.save('swan');
  await app.save('heron');
  expect(phone.store.settings.get(keptCards)).toHaveLength(2);
  expect([...phone.values.values()].join()).not.toContain('Rnd 1');

  await setPremium(phone, 1);
  await open(phone);
  expect(kept(phone, 'heron').steps[0].text).toContain('Rnd 1');
  startProject(phone.store, {id: 'project', pattern: kept(phone, 'swan')});

  await setPremium(phone, -1);
  await open(phone);
  expect([kept(phone, 'swan').title, kept(phone, 'heron')]).toEqual(['Swan', null]);
  await phone.accounts.signOut();
  expect(kept(phone, 'swan')).toBeNull();
});

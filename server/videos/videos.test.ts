import {cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {publishContent} from '@loopling/backoffice';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {publishPatterns} from '../../test/support/catalogue';
import {member, serverForFile} from '../test/fixtures';
import {readClip} from './mp4';

let hoursAhead = 0;
const server = await serverForFile({clock: () => Date.now() + hoursAhead * 3_600_000});
beforeEach(async () => {
  hoursAhead = 0;
  await publishPatterns(server, ['beekeepers-cowl', 'first-whale']);
});

const videoOf = async id => (await server.call('GET', `/videos/${id}`)).body;
const download = (path, headers?) => fetch(server.url + path, {headers});
const bytesOf = async path => Buffer.from(await (await download(path)).arrayBuffer());

test('a technique is its slow take and three quick ones, with each stored once', async () => {
  const {angles, durationSec} = await videoOf('technique-sc');
  expect(angles.map(({label}) => label)).toEqual(['Front', 'Side', 'Close-up']);

  const [slow, quick] = await Promise.all(
    ['slow', 'quick'].map(take => readClip(readFileSync(`content/clips/sc/${take}-side.mp4`))),
  );
  const file = await bytesOf(angles[1].url);
  const joined = await readClip(file);
  expect(joined.data.equals(Buffer.concat([slow, quick, quick, quick].map(({data}) => data)))).toBe(
    true,
  );
  expect(Math.ceil(joined.frameSizes.length / 20)).toBe(durationSec);
  expect(file.length).toBeLessThan(slow.data.length + 2 * quick.data.length);
});

test('an address serves ranges, for its own file only, until it expires', async () => {
  const [{url}] = (await videoOf('technique-sc')).angles;
  const part = await download(url, {range: 'bytes=4-7'});
  expect([part.status, await part.text()]).toEqual([206, 'ftyp']);

  for (const altered of [url.replace('front', 'side'), url.replace('expires=', 'expires=9')]) {
    expect((await download(altered)).status).toBe(404);
  }
  hoursAhead = 14;
  expect((await download(url)).status).toBe(404);
});

test('a free user gets no premium video or lesson, by its id or by a free address', async () => {
  const {id, token} = await member(server);
  const get = (path, token?) => server.call('GET', path, {token});
  const premiumFor = days =>
    server.sql(`update users set premium_until = now() + $2 * interval '1 day' where id = $1`, [
      id,
      days,
    ]);
  await premiumFor(1);
  const {videoId} = (await get('/lessons/round-flat-circle', token)).body;
  const videos = [videoId, 'beekeepers-cowl--step-1'].map(each => `/videos/${each}`);
  const [{url: free}] = (await videoOf('technique-sc')).angles;
  for (const video of videos) {
    const [{url}] = (await get(video, token)).body.angles;
    expect((await download(url, {range: 'bytes=0-7'})).status).toBe(206);
    const [unsigned] = url.split('?');
    const borrowed = `${unsigned}?${free.split('?')[1]}`;
    const tries = [unsigned, borrowed, borrowed.replace(video, '/videos/technique-sc')];
    for (const path of tries) expect((await download(path)).status).toBeOneOf([400, 404]);
  }

  await premiumFor(-1);
  for (const path of [...videos, '/lessons/round-flat-circle'])
    for (const caller of [undefined, token])
      expect(await get(path, caller)).toMatchObject({status: 402, body: {code: 'premium_needed'}});
  expect(JSON.stringify((await get('/catalog')).body)).not.toMatch(/\.mp4|"footage"|"sections"/);
});

const content = mkdtempSync(join(tmpdir(), 'content-'));
afterAll(() => rmSync(content, {recursive: true}));

test("an editor's MP4s take the place of the animation", async () => {
  for (const path of ['collections.yaml', 'clips/sc'])
    cpSync(`content/${path}`, join(content, path), {recursive: true});
  mkdirSync(join(content, 'filmed'));
  function film(second) {
    const angles = `{Above: ../clips/sc/slow-side.mp4, Hands: ../clips/sc/${second}}`;
    writeFileSync(
      join(content, 'filmed/technique-sc.yaml'),
      `chapters: [{t: 0, label: Start}]\nangles: ${angles}`,
    );
    return publishContent(server.context, content);
  }

  await expect(film('poster.webp')).rejects.toThrow(/yaml:2: .* is not an H.264 MP4/);
  await expect(film('quick-close.mp4')).rejects.toThrow('is not as long as the first angle');
  await film('slow-close.mp4');
  const {angles, title} = await videoOf('technique-sc');
  expect([title, ...angles.map(({label}) => label)]).toEqual(['Single crochet', 'Above', 'Hands']);
  expect(
    (await bytesOf(angles[1].url)).equals(readFileSync('content/clips/sc/slow-close.mp4')),
  ).toBe(true);
});

import {Readable} from 'node:stream';
import {CONVERSION_LIMITS} from '@loopling/contract';
import {expect, test} from 'vitest';
import {eventually} from '../test/conversions';
import {
  everythingHeld,
  filesOnDisk,
  guest,
  member,
  pdfBytes,
  runChores,
  serverForFile,
  times,
} from '../test/fixtures';
import {newMediaKey} from './keys';
import {MEDIA_BYTES} from './store';

const server = await serverForFile();
const {fileBytes} = CONVERSION_LIMITS;

const stream = ({token}, body, signal?) =>
  fetch(`${server.url}/media`, {
    method: 'POST',
    headers: {authorization: `Bearer ${token}`},
    body,
    duplex: 'half',
    signal,
  });

test('a file comes back as it went, typed by its bytes', async () => {
  const user = await guest(server);
  const body = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 1, 2]);
  const headers = {'content-type': 'text/html'};
  const {imageKey} = (await server.call('POST', '/media', {token: user.token, body, headers})).body;
  const reply = await user.call('GET', `/media/${imageKey}`);
  expect([reply.headers.get('content-type'), reply.body]).toEqual(['image/jpeg', body]);
});

test('20 MB is taken and a byte more is not, with or without a stated length', async () => {
  const user = await guest(server);
  expect((await user.call('POST', '/media', pdfBytes(fileBytes))).status).toBe(200);
  const before = await everythingHeld(server);
  const tooLarge = pdfBytes(fileBytes + 1);
  expect((await user.call('POST', '/media', tooLarge)).body.code).toBe('file_too_large');
  const reply = await stream(user, Readable.from([tooLarge, tooLarge]));
  expect((await reply.json()).code).toBe('file_too_large');
  expect(await everythingHeld(server)).toEqual(before);
});

test.each(['', '<html><script></script>', '\0\0\0\x18ftypheic'])('%j is refused', async content => {
  const user = await guest(server);
  expect((await user.call('POST', '/media', Buffer.from(content))).body.code).toBe('file_type');
});

test('an upload that breaks off leaves nothing', async () => {
  const user = await guest(server);
  const before = await everythingHeld(server);
  const body = new Readable({read() {}});
  body.push(pdfBytes());
  const phone = new AbortController();
  const sending = stream(user, body, phone.signal).catch(() => {});
  await eventually(async () => expect(await filesOnDisk(server)).not.toEqual(before.files));
  phone.abort();
  await sending;
  await eventually(async () => expect(await everythingHeld(server)).toEqual(before));
  expect(server.logs.join()).not.toContain('failed');
});

test('uploads sent together cannot pass the limit', async () => {
  const user = await guest(server);
  await server.sql('update media set bytes = $2 where key = $1', [
    await user.upload(),
    MEDIA_BYTES.guest - 250,
  ]);
  const replies = await times(5, () => user.call('POST', '/media', pdfBytes(100)));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 200, 409, 409, 409]);
});

test('a picture is put back under its key once, and for that account alone', async () => {
  const [user, other] = await times(2, () => member(server));
  const path = `/media/${newMediaKey()}`;
  await user.call('PUT', path, pdfBytes(20));
  expect((await user.call('PUT', path, pdfBytes(30))).status).toBe(200);
  await other.call('PUT', path, pdfBytes(40));
  expect((await user.call('GET', path)).body).toEqual(pdfBytes(20));
});

test('uploads that nothing names are swept, files and all', async () => {
  await (await member(server)).upload();
  await server.sql(`update media set keep_until = keep_until - interval '8 days'`);
  await runChores(server);
  expect(await everythingHeld(server)).toMatchObject({files: [], media: []});
});

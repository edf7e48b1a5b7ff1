import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {afterAll, onTestFinished} from 'vitest';
import {startTestServer} from '../../test/support/server';
import {CHORES} from '../features';

/** A server for all the tests of a file. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}

/** A server for the running test alone. */
export async function serverForTest(options?) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

export const at = seconds => new Date(Date.UTC(2025, 0, 1) + seconds * 1000).toISOString();

export const project = (fields = {}) => ({
  id: randomUUID(),
  updatedAt: at(0),
  userId: null,
  patternId: null,
  name: 'Striped scarf',
  state: 'active',
  stepIndex: 0,
  row: 0,
  stitch: 0,
  repeat: 0,
  resetRowOnRepeat: true,
  startedAt: at(0),
  ...fields,
});

export const patternText = (fields = {}) => ({
  title: 'Little ball',
  craft: 'crochet',
  terms: 'us',
  sizes: [],
  abbreviations: [],
  notes: '',
  steps: [
    {
      index: 0,
      text: 'Rnd 1: 6 sc in a magic ring (6)',
      targetRows: 1,
      targetStitches: 6,
      repeats: null,
      videoId: null,
    },
  ],
  designer: '',
  copyright: '',
  materials: [],
  yarnWeight: '',
  toolSize: '',
  gauge: '',
  finishedSize: '',
  ...fields,
});

export const pattern = (fields = {}) => ({
  ...patternText(),
  id: randomUUID(),
  updatedAt: at(0),
  source: 'converted',
  ownerId: null,
  category: 'other',
  level: 'beginner',
  minutes: 0,
  collectionIds: [],
  imageUrls: [],
  premium: false,
  publishedAt: at(0),
  ...fields,
});

export const change = (kind, body) => ({kind, id: body.id, updatedAt: body.updatedAt, body});
export const deletion = (kind, id, updatedAt) => ({kind, id, updatedAt, body: null});

/** Bytes that pass for a PDF at upload. */
export const pdfBytes = (size = 100) => Buffer.from('%PDF-1.7\n'.padEnd(size, 'x'));

/** The calls of one signed-in phone. */
export function phone(server, {token, user}) {
  const call = (method, path, body?) => server.call(method, path, {token, body});
  const send = async (method, path, body?) => (await call(method, path, body)).body;
  return {
    token,
    id: user.id,
    call,
    account: () => send('GET', '/account'),
    put: body => send('PUT', `/projects/${body.id}`, body),
    push: async (...changes) => (await send('POST', '/sync', {changes})).outcomes,
    pull: (since = 0) => send('GET', `/sync?since=${since}`),
    adopt: (guestToken, changes = []) => send('POST', '/sync/guest', {guestToken, changes}),
    upload: async (bytes = pdfBytes()) => (await send('POST', '/media', bytes)).imageKey,
    has: async key => (await call('HEAD', `/media/${key}`)).status === 200,
  };
}

export const member = async (server, email?) => phone(server, await server.signIn(email));
export const guest = async server => phone(server, await server.guest());

export const times = (count, make) => Promise.all(Array.from({length: count}, (_, n) => make(n)));

export async function runChores(server) {
  for (const chore of CHORES) await chore.run(server.context);
}

export async function filesOnDisk({mediaDir}) {
  const entries = await readdir(mediaDir, {recursive: true, withFileTypes: true});
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}

/** Every row and file that the server holds, but for its counts of calls. */
export async function everythingHeld(server) {
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_windows'`,
  );
  const held = {files: await filesOnDisk(server)};
  for (const {tablename} of tables) {
    const rows = await server.sql(`select entry::text from ${tablename} entry order by 1`);
    held[tablename] = rows.map(row => row.entry);
  }
  return held;
}

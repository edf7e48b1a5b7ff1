import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {CONVERSION_LIMITS} from '@loopling/contract';
import {describe, expect, test} from 'vitest';
import {ConversionError} from '../extraction';
import {
  ageJobs,
  convert,
  eventually,
  jobIn,
  pdfRequest,
  scriptedConverter,
  startParsing,
  textRequest,
} from '../test/conversions';
import {
  at,
  change,
  deletion,
  guest,
  member,
  pattern,
  pdfBytes,
  runChores,
  serverForFile,
  times,
} from '../test/fixtures';

const converter = scriptedConverter();
const server = await serverForFile({converter, workers: 2});

const setUser = (user, fields) => server.sql(`update users set ${fields} where id = $1`, [user.id]);
const save = (user, id, patternId = 'mine') =>
  user.call('POST', `/convert/${id}/saved`, {patternId});
const picturesOf = ({draft}) => [draft.coverKey, ...draft.pageKeys];
const present = (user, keys) => Promise.all(keys.map(user.has));

async function letDaysPass(user, days) {
  await ageJobs(server, user, 'touched_at', `${days} days`);
  await server.sql('update media set keep_until = keep_until - $2::interval where user_id = $1', [
    user.id,
    `${days} days`,
  ]);
  await runChores(server);
}

test('a job goes from parsing, with progress, through review to saved', async () => {
  const user = await member(server);
  const release = converter.hold();
  const {id} = await startParsing(user, textRequest('NUL \0 and half \ud83e'));
  await eventually(async () =>
    expect(await jobIn(user, id, 'parsing')).toMatchObject({
      progress: {page: 1, pages: 2},
      convertUsed: 0,
    }),
  );
  expect((await save(user, id)).status).toBe(400);

  release();
  const job = await jobIn(user, id, 'review');
  expect(job).toMatchObject({convertUsed: 1, draft: {pattern: {notes: 'NUL \0 and half \ud83e'}}});
  const page = await user.call('GET', `/media/${job.draft.pageKeys[1]}`);
  expect([page.headers.get('content-type'), `${page.body}`.slice(-6)]).toEqual([
    'image/webp',
    'page 2',
  ]);

  const saved = {state: 'saved', patternId: 'first', draft: null, convertUsed: 1};
  expect((await save(user, id, 'first')).body).toMatchObject(saved);
  expect((await save(user, id, 'second')).body).toMatchObject(saved);
});

test('photos reach the converter in the order given', async () => {
  const user = await guest(server);
  const keys = await times(3, n => user.upload(pdfBytes(10 + n)));
  let sizes;
  converter.step.mockImplementationOnce(async ({paths}) => {
    sizes = await times(3, async n => (await readFile(paths[n])).length);
  });
  await convert(user, {id: randomUUID(), input: 'photo', sourceRef: keys.reverse().join()});
  expect(sizes).toEqual([12, 11, 10]);
});

test.each([
  ['web', 'ftp://patterns.invalid/hat', 'address_invalid'],
  ['web', 'a\0b c', 'address_invalid'],
  ['photo', Array(31).fill('page').join(), 'too_many_pages'],
  ['photo', '\0', 'not_found'],
  ['pdf', 'never-uploaded', 'not_found'],
  ['text', 'k'.repeat(CONVERSION_LIMITS.textLength + 1), 'text_too_long'],
])('a bad %s source is refused at once (%#)', async (input, sourceRef, code) => {
  const user = await guest(server);
  expect((await user.call('POST', '/convert', {id: 'one', input, sourceRef})).body.code).toBe(code);
  expect((await user.call('GET', '/convert/one')).status).toBe(404);
});

describe('free uses', () => {
  test('the fourth is refused, but a lost reply is still collected, free', async () => {
    const user = await guest(server);
    const requests = [textRequest(), textRequest(), textRequest()];
    for (const request of requests) await convert(user, request);
    expect(await user.call('POST', '/convert', textRequest())).toMatchObject({
      status: 402,
      body: {code: 'conversions_used_up'},
    });
    expect((await user.call('POST', '/convert', requests[2])).body).toMatchObject({
      state: 'review',
      convertUsed: 3,
    });
  });

  test('ten requests at once on the last one give one result', async () => {
    const user = await member(server);
    await setUser(user, 'convert_used = 2');
    const replies = await times(10, () => user.call('POST', '/convert', textRequest()));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(9).fill(402)]);
    const {id} = replies.find(reply => reply.status === 200).body;
    expect((await jobIn(user, id, 'review')).convertUsed).toBe(3);
  });

  test('one request sent ten times at once is one job', async () => {
    const user = await member(server);
    const request = textRequest();
    const jobs = await times(10, () => convert(user, request));
    expect(jobs).toEqual(Array(10).fill({...jobs[0], convertUsed: 1}));
  });

  test('premium has no limit while it lasts', async () => {
    const user = await member(server);
    await setUser(user, `convert_used = 3, premium_until = now() + interval '1 day'`);
    expect((await convert(user)).state).toBe('review');
    await setUser(user, `premium_until = now() - interval '1 minute'`);
    expect((await user.call('POST', '/convert', textRequest())).status).toBe(402);
  });

  test.each([
    [new ConversionError('no_steps'), 'no_steps'],
    [new Error('Failed at https://private.invalid/hat'), 'server_fault'],
  ])('a failure (%s) says why and is free', async (thrown, error) => {
    const user = await guest(server);
    const key = await user.upload();
    converter.step.mockRejectedValueOnce(thrown);
    expect(await convert(user, pdfRequest(key))).toMatchObject({
      state: 'failed',
      error,
      convertUsed: 0,
    });
    await eventually(async () => expect(await user.has(key)).toBe(false));
    expect(server.logs.join()).not.toContain('private.invalid');
  });

  test('a cancelled job is stopped and free', async () => {
    const user = await guest(server);
    converter.hold();
    converter.step.mockClear();
    const {id} = await startParsing(user);
    expect((await user.call('DELETE', `/convert/${id}`)).status).toBe(204);
    await eventually(() => expect(converter.step.mock.lastCall[1].signal.aborted).toBe(true));
    expect((await convert(user)).convertUsed).toBe(1);
  });

  test('a guest who signs in during a job gets the result, charged to the account', async () => {
    const [visitor, user] = [await guest(server), await member(server)];
    const release = converter.hold();
    const {id} = await startParsing(visitor, pdfRequest(await visitor.upload()));
    await user.adopt(visitor.token);
    release();
    const job = await jobIn(user, id, 'review');
    expect(job.convertUsed).toBe(1);
    expect(await present(user, picturesOf(job))).toEqual([true, true, true]);
  });
});

describe('pictures', () => {
  test("a guest's upload goes after the job, and the results once collected", async () => {
    const user = await guest(server);
    const key = await user.upload();
    const job = await convert(user, pdfRequest(key));
    await eventually(async () => expect(await user.has(key)).toBe(false));
    expect(await present(user, picturesOf(job))).toEqual([true, true, true]);
    await save(user, job.id);
    expect(await present(user, picturesOf(job))).toEqual([false, false, false]);
  });

  test("a guest's uncollected result goes after a week", async () => {
    const user = await guest(server);
    const job = await convert(user);
    await letDaysPass(user, 6);
    expect(await present(user, picturesOf(job))).toEqual([true, true, true]);
    await letDaysPass(user, 2);
    expect(await present(user, picturesOf(job))).toEqual([false, false, false]);
    expect((await user.call('GET', `/convert/${job.id}`)).status).toBe(404);
  });

  test("an account's stay for as long as any pattern names them", async () => {
    const user = await member(server);
    const job = await convert(user);
    const {coverKey, pageKeys} = job.draft;
    await save(user, job.id);
    await letDaysPass(user, 20);
    const imageUrls = [`/media/${coverKey}`];
    const whole = pattern({imageUrls, original: {name: 'ball.pdf', url: null, pageKeys}});
    await user.push(change('pattern', whole), change('pattern', pattern({imageUrls})));
    await letDaysPass(user, 400);
    expect(await present(user, picturesOf(job))).toEqual([true, true, true]);

    await user.push(deletion('pattern', whole.id, at(1)));
    await letDaysPass(user, 2);
    expect(await present(user, picturesOf(job))).toEqual([true, false, false]);
  });
});

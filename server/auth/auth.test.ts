import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  everythingHeld,
  guest,
  member,
  runChores,
  serverForFile,
  serverForTest,
  times,
} from '../test/fixtures';

const server = await serverForFile();

async function askForCode(email = `${randomUUID()}@loopling.test`) {
  const reply = await server.call('POST', '/auth/code', {body: {email}});
  const code = server.codeFor(email);
  return {email, code, wrong: code === '000000' ? '000001' : '000000', reply};
}
const signIn = (email, code) => server.call('POST', '/auth/signin', {body: {email, code}});

describe('a sign-in code', () => {
  test('gives a token for one account, whatever the case and spaces', async () => {
    const first = await server.signIn('wool@loopling.test');
    await server.call('POST', '/auth/code', {body: {email: ' Wool@Loopling.TEST\u00a0'}});
    const code = server.codeFor('wool@loopling.test');
    const {body} = await signIn('WOOL@loopling.test ', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(body.user).toEqual(first.user);
    expect(body.token).not.toBe(first.token);
  });

  test('is answered alike for known and unknown addresses', async () => {
    const {user} = await server.signIn();
    const [known, unknown] = [await askForCode(user.authId), await askForCode()];
    expect([known.reply.status, unknown.reply.status]).toEqual([204, 204]);
    const refusal = (await signIn(known.email, known.wrong)).body;
    expect(refusal.code).toBe('code_wrong');
    expect((await signIn('never@loopling.test', '111111')).body).toEqual(refusal);
  });

  test('works once, even when it is sent ten times together', async () => {
    const {email, code} = await askForCode();
    const replies = await times(10, () => signIn(email, code));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries is answered with %i', async (tries, status) => {
    const {email, code, wrong} = await askForCode();
    await times(tries, () => signIn(email, wrong));
    expect((await signIn(email, code)).status).toBe(status);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes is answered with %i', async (minutes, status) => {
    const {email, code} = await askForCode();
    await server.sql(`update sign_in_codes set expires_at = expires_at - $1::interval`, [
      `${minutes} minutes`,
    ]);
    expect((await signIn(email, code)).status).toBe(status);
  });

  test('is random, and serves only the address that it went to', async () => {
    const asked = await times(5, () => askForCode());
    const other = asked.find(({code}) => code !== asked[0].code);
    expect((await signIn(asked[0].email, other.code)).status).toBe(400);
  });

  test('and a token are stored only as hashes', async () => {
    const {token} = await server.signIn();
    const {email, code} = await askForCode();
    const held = JSON.stringify(await everythingHeld(server));
    expect(held).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${email}`));
  });

  test('that cannot be mailed is reported, with no address or code in the log', async () => {
    const send = mail => Promise.reject(new Error(`550 ${mail.to}: ${mail.subject}`));
    const failing = await serverForTest({mailer: {send}});
    const reply = await failing.call('POST', '/auth/code', {body: {email: 'lost@loopling.test'}});
    expect(reply).toMatchObject({status: 502, body: {code: 'mail_failed'}});
    expect(failing.logs.join()).toContain('could not be mailed');
    expect(failing.logs.join()).not.toMatch(/lost@|is your Loopling/);
  });
});

describe('a token', () => {
  test('finds its own user among many that call at once', async () => {
    const users = await times(8, () => guest(server));
    await users[0].call('POST', '/auth/signout');
    const found = await times(40, async n => (await users[n % 8].account()).id);
    expect(found).toEqual(found.map((_, n) => (n % 8 ? users[n % 8].id : undefined)));
  });

  test("ends at sign-out, and the account's other tokens go on", async () => {
    const [one, two] = [
      await member(server, 'two@loopling.test'),
      await member(server, 'two@loopling.test'),
    ];
    expect((await one.call('POST', '/auth/signout')).status).toBe(204);
    expect((await one.account()).code).toBe('signed_out');
    expect((await two.account()).id).toBe(one.id);
  });

  test("is renewed by use and expires without it, but a guest's lasts", async () => {
    const [busy, idle, visitor] = [await member(server), await member(server), await guest(server)];
    const age = () =>
      server.sql(`update sessions set expires_at = expires_at - interval '100 days'`);
    await age();
    await busy.account();
    await age();
    expect((await idle.account()).code).toBe('signed_out');
    await runChores(server);
    expect((await busy.account()).id).toBe(busy.id);
    expect(await visitor.account()).toMatchObject({id: visitor.id, authId: null, convertUsed: 0});
    expect(await server.sql('select from users where id = $1', [idle.id])).toHaveLength(1);
  });
});

import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {instantReceipt} from '../dev/instantPurchases';
import {TEST_LOGIN} from '../dev/server/mailer';
import {apiClient} from '../test/support/apiClient';
import {settingsFor, spawnServer} from '../test/support/serverProcess';
import {createStorage} from '../test/support/storage';

async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(message, {envelope}, accept) {
      const [headers, ...paragraphs] = (await text(message)).split('\r\n\r\n');
      inbox.push({to: envelope.rcptTo[0].address, headers, text: paragraphs.join('\n')});
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return {inbox, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`};
}

test('it refuses to start, and names each setting that is missing or wrong', async () => {
  const server = spawnServer({
    MEDIA_DIR: ' ',
    SMTP_URL: 'user:hidden@mail',
    PORT: '70000',
    TRUSTED_PROXIES: 'all',
  });
  expect(await server.exited).toBe(1);
  expect(server.output().match(/^[A-Z_]{4,} (is not set|must)/gm)).toEqual([
    'DATABASE_URL is not set',
    'MEDIA_DIR is not set',
    'SMTP_URL must',
    'MAIL_FROM is not set',
    'PORT must',
    'TRUSTED_PROXIES must',
  ]);
  expect(server.output()).not.toContain('hidden');
});

test('it mails codes over SMTP, has no test login or purchase, logs no secret and stops cleanly', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const {inbox, SMTP_URL} = await startMailServer();
  const server = spawnServer({...settingsFor(storage), SMTP_URL});
  onTestFinished(server.kill);
  const api = apiClient(await server.ready(), inbox);

  const {email} = TEST_LOGIN;
  await api.call('POST', '/auth/code', {body: {email}});
  expect((await api.call('POST', '/auth/signin', {body: TEST_LOGIN})).body.code).toBe('code_wrong');
  const {token} = await api.signIn(email);
  expect((await api.call('GET', '/account', {token})).body.authId).toBe(email);
  expect(inbox[0].headers).toContain('From: Loopling <hello@loopling.test>');
  const body = instantReceipt('free', Date.now() + 1e9);
  expect((await api.call('POST', '/premium/verify', {token, body})).body.code).toBe(
    'receipt_refused',
  );

  expect(await server.stop()).toBe(0);
  expect(server.output()).not.toMatch(new RegExp(`${token}|${email}|\\b${api.codeFor(email)}\\b`));
});

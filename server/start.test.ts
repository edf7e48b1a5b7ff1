import {expect, onTestFinished, test} from 'vitest';
import {createStorage} from '../test/support/storage';
import {jobIn, scriptedConverter, startParsing} from './test/conversions';
import {phone, project, serverForTest, times} from './test/fixtures';

test('two servers that start at once on one database share sign-ins, jobs and limits', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const converters = [scriptedConverter(), scriptedConverter()];
  const servers = await times(2, n =>
    serverForTest({storage, converter: converters[n], rates: {guestsByNetwork: 5}}),
  );

  const email = 'shared@loopling.test';
  await servers[0].call('POST', '/auth/code', {body: {email}});
  const {body: grant} = await servers[1].call('POST', '/auth/signin', {
    body: {email, code: servers[0].codeFor(email)},
  });
  const [here, there] = servers.map(server => phone(server, grant));
  await here.put(project());
  expect((await there.pull()).changes).toHaveLength(1);

  // Each worker takes one job at a time, so two in progress means that both took one.
  const releases = converters.map(converter => converter.hold());
  const jobs = await times(2, () => startParsing(here));
  for (const release of releases) release();
  for (const {id} of jobs) {
    expect(await there.has((await jobIn(there, id, 'review')).draft.coverKey)).toBe(true);
  }
  expect((await there.account()).convertUsed).toBe(2);

  const replies = await times(20, n => servers[n % 2].call('POST', '/auth/guest'));
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(5);
});

import {describe, expect, test} from 'vitest';
import {convert, eventually, scriptedConverter} from '../test/conversions';
import {
  at,
  change,
  everythingHeld,
  guest,
  member,
  pattern,
  project,
  serverForFile,
  times,
} from '../test/fixtures';

const server = await serverForFile({converter: scriptedConverter()});

const setUses = (user, identifyUsed, convertUsed, premiumUntil) =>
  server.sql(
    'update users set identify_used = $2, convert_used = $3, premium_until = $4 where id = $1',
    [user.id, identifyUsed, convertUsed, premiumUntil],
  );

describe('a guest who signs in', () => {
  test("merges into an account's records, with the owner set, however often it is sent", async () => {
    const user = await member(server);
    const [kept, ball] = [project({row: 8, updatedAt: at(8)}), pattern()];
    await user.put(kept);
    const changes = [change('pattern', ball), change('project', project({id: kept.id}))];
    const first = await user.adopt(null, changes);
    expect(first.outcomes.map(({result}) => result)).toEqual(['stored', 'superseded']);
    expect(await user.adopt(null, changes)).toEqual(first);
    expect((await user.pull()).changes.map(({body}) => body)).toMatchObject([
      {id: kept.id, row: 8, userId: user.id},
      {id: ball.id, ownerId: user.id},
    ]);
  });

  test("brings uses and premium once, from the server's record", async () => {
    const [user, visitor] = [await member(server), await guest(server)];
    await setUses(user, 0, 1, at(10));
    await setUses(visitor, 1, 2, at(20));
    const claims = {premiumUntil: at(1e9), convertUsed: 0};
    await times(5, () =>
      user.call('POST', '/sync/guest', {
        guestToken: visitor.token,
        changes: [],
        ...claims,
        user: claims,
      }),
    );
    expect(await user.account()).toMatchObject({
      identifyUsed: 1,
      convertUsed: 3,
      premiumUntil: at(20),
    });
    expect((await visitor.account()).code).toBe('signed_out');
  });

  test("does not shorten the account's premium", async () => {
    const user = await member(server);
    await setUses(user, 0, 0, at(10));
    expect((await user.adopt((await guest(server)).token)).user.premiumUntil).toBe(at(10));
  });

  test('can take nothing from an account', async () => {
    const [user, other] = await times(2, () => member(server));
    await setUses(other, 0, 0, at(10));
    await other.upload();
    const before = await everythingHeld(server);
    await user.adopt(other.token);
    await user.adopt(user.token);
    expect(await everythingHeld(server)).toEqual(before);
  });
});

test.each([member, guest])(
  'deleting a user (%#) removes every row, file and token of theirs',
  async open => {
    const before = await everythingHeld(server);
    const user = await open(server);
    const {authId} = await user.account();
    await server.call('POST', '/auth/code', {body: {email: authId}});
    const {draft} = await convert(user);
    await user.push(change('pattern', pattern({imageUrls: [draft.coverKey, await user.upload()]})));
    await eventually(async () =>
      expect((await everythingHeld(server)).files).toHaveLength(before.files.length + 4),
    );

    expect((await user.call('DELETE', '/account')).status).toBe(204);
    expect(await everythingHeld(server)).toEqual(before);
    expect((await user.account()).code).toBe('signed_out');
  },
);

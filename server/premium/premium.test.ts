import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {instantReceipt, instantReceipts} from '../../dev/instantPurchases';
import {guest, member, serverForFile} from '../test/fixtures';

const server = await serverForFile({
  receipts: {
    check: receipt =>
      receipt.proof === 'away' ? Promise.reject(new Error('down')) : instantReceipts.check(receipt),
  },
});

const NEXT_MONTH = Date.now() + 30 * 86_400_000;
const iso = time => new Date(time).toISOString();
const verify = async (user, receipt) => (await user.call('POST', '/premium/verify', receipt)).body;
const premiumOf = async user => (await user.call('GET', '/account')).body.premiumUntil;

test('a replayed receipt adds no time; a renewal and a refund follow the store', async () => {
  const [buyer, id] = [await member(server), randomUUID()];
  for (const paidUntil of [NEXT_MONTH, NEXT_MONTH, NEXT_MONTH + 1e9, 1000]) {
    expect((await verify(buyer, instantReceipt(id, paidUntil))).premiumUntil).toBe(iso(paidUntil));
  }
});

test('of several accounts that send one receipt at once, one gets it', async () => {
  const buyers = await Promise.all([1, 2, 3, 4].map(() => member(server)));
  const receipt = instantReceipt(randomUUID(), NEXT_MONTH);
  const replies = await Promise.all(buyers.map(buyer => verify(buyer, receipt)));
  expect(replies.filter(({code}) => code === 'receipt_taken')).toHaveLength(3);
  expect((await Promise.all(buyers.map(premiumOf))).filter(Boolean)).toEqual([iso(NEXT_MONTH)]);
});

test("a guest's purchase follows a reinstall, then moves to the account and stays there", async () => {
  const [first, reinstalled, account] = [
    await guest(server),
    await guest(server),
    await member(server),
  ];
  const receipt = instantReceipt(randomUUID(), NEXT_MONTH);
  await verify(first, receipt);
  await verify(reinstalled, receipt);
  expect([await premiumOf(first), await premiumOf(reinstalled)]).toEqual([null, iso(NEXT_MONTH)]);

  await account.call('POST', '/sync/guest', {guestToken: reinstalled.token, changes: []});
  expect((await verify(first, receipt)).code).toBe('receipt_taken');
  expect(await premiumOf(account)).toBe(iso(NEXT_MONTH));
});

test.each([
  ['forged', 'receipt_refused'],
  ['away', 'store_unavailable'],
])('the receipt "%s" leaves the user free, whatever else is sent', async (proof, code) => {
  const buyer = await member(server);
  expect((await verify(buyer, {store: 'apple', proof, premiumUntil: iso(NEXT_MONTH)})).code).toBe(
    code,
  );
  expect(await premiumOf(buyer)).toBeNull();
});

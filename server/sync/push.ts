import {
  RECORD_KINDS,
  recordSchemas,
  type Change,
  type ErrorCode,
  type Outcome,
} from '@loopling/contract';
import {accountGone} from '../account/queries';
import type {Queryable} from '../database/connection';
import {findVersion, writeVersion} from './queries';
import {
  mergeOf,
  mergeVersions,
  toChange,
  toVersion,
  updatedAtOf,
  type Sender,
  type Version,
} from './version';

const refused = (code: ErrorCode, message: string): Outcome => ({result: 'refused', code, message});
const stored = (held: Version): Outcome => ({result: 'stored', updatedAt: updatedAtOf(held)});
const superseded = (held: Version): Outcome => ({result: 'superseded', winner: toChange(held)});
const noRoom = refused('account_full', 'The account has no room for more records.');

const isReplay = (sent: Version, held: Version) =>
  sent.body === held.body && [held.stamp, held.cappedFrom].includes(sent.cappedFrom ?? sent.stamp);

/** Stores a checked change. A kind that merges needs a transaction with the user locked. */
export async function storeChange(db: Queryable, sender: Sender, change: Change) {
  const {userId} = sender;
  const sent = toVersion(change, sender);
  const merge = mergeOf(sent.kind);
  const before = merge && (await findVersion(db, userId, sent));

  const result = await writeVersion(db, userId, sent);
  if (result === 'full') return noRoom;
  const [winner, loser] =
    result === 'won' ? [sent, before] : [await findVersion(db, userId, sent), sent];
  if (!winner) throw accountGone();

  const merged = merge && loser && mergeVersions(winner, loser, merge);
  if (merged)
    return (await writeVersion(db, userId, merged)) === 'won' ? superseded(merged) : noRoom;
  return result === 'won' || isReplay(sent, winner) ? stored(winner) : superseded(winner);
}

async function checkAndStore(tx: Queryable, sender: Sender, change: Change) {
  const kind = RECORD_KINDS.find(known => known === change.kind);
  if (!kind) return refused('bad_request', 'There is no such kind of record.');
  if (change.body === null) return storeChange(tx, sender, change);

  const {data: body, error} = recordSchemas[kind].safeParse(change.body);
  if (error) {
    const {path, message} = error.issues[0]!;
    return refused('bad_request', `${path.join('.')}: ${message}`);
  }
  if (body.id !== change.id) return refused('bad_request', 'The body has another id.');
  return storeChange(tx, sender, {...change, body});
}

/** One outcome for each change, in order. The user must be locked. */
export async function pushChanges(tx: Queryable, sender: Sender, changes: Change[]) {
  const outcomes: Outcome[] = [];
  for (const change of changes) outcomes.push(await checkAndStore(tx, sender, change));
  return outcomes;
}

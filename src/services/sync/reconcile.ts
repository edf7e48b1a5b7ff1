import {RECORD_KINDS, recordMerges, type Merge} from '@loopling/contract';
import {ruleOf} from '@storage/conflictRules';
import {sameJson} from '@storage/json';
import type {Store} from '@storage/store';
import {buildsOn, type Address, type Version} from '@storage/versions';

const isSame = (one: Version, other: Version) =>
  one.updatedAt === other.updatedAt &&
  (one.record && other.record
    ? buildsOn(one, other) && buildsOn(other, one)
    : one.record === other.record);

/** A write from a fast clock is stamped as it arrives, so a late copy can beat its successors. */
const isReplay = (remote: Version, local: Version) =>
  Object.values(remote.edits).some(time => time >= Date.parse(remote.updatedAt)) &&
  buildsOn(local, remote) &&
  !buildsOn(remote, local);

function keepLoser(store: Store, {kind}: Address, loser: Version, winner: Version) {
  if (loser.record && !buildsOn(winner, loser)) {
    ruleOf(kind).onConflict?.(store, loser.record, winner.record);
  }
}

/** The winner with what its kind carries over from a loser; null where that adds nothing. */
function mergeOf({kind}: Address, loser: Version, winner: Version) {
  const merge = recordMerges[kind] as Merge<object> | undefined;
  const merged = winner.record && loser.record && merge?.(winner.record, loser.record);
  return merged && !sameJson(merged, winner.record) ? merged : null;
}

function isPartOfLivingRecord(store: Store, {kind, id}: Address) {
  const {partOf} = ruleOf(kind);
  return partOf !== undefined && store.get(partOf, id) !== undefined;
}

/** A record outlived its deletion here, so its parts are fetched again and not deleted. */
function recallPartDeletions({replica}: Store, {kind, id}: Address) {
  for (const part of RECORD_KINDS.filter(other => ruleOf(other).partOf === kind)) {
    const entry = replica.entries.get({kind: part, id});
    if (!entry?.unsent || entry.record) continue;
    replica.pullEverythingAgain();
    replica.entries.drop({kind: part, id});
  }
}

/** Takes in the server's version of a record. `beaten` is a version that it refused for this one. */
export function receive(store: Store, address: Address, remote: Version, beaten?: Version) {
  const {entries, write} = store.replica;
  const local = entries.get(address);
  const adopt = () => entries.put(address, {...remote, unsent: false, ownEdit: local?.ownEdit});
  if (!local) return adopt();

  if (isSame(local, remote)) {
    if (local.unsent || !sameJson(local.record, remote.record)) {
      entries.put(address, {...local, record: remote.record, unsent: false});
    }
    return;
  }
  if (remote.record && buildsOn(remote, local)) return adopt();

  const isBeaten = beaten !== undefined && isSame(local, beaten);
  const localMayWin = local.unsent && !isBeaten && local.updatedAt >= remote.updatedAt;
  if (localMayWin) return keepLoser(store, address, remote, local);

  const isStillNeeded = !remote.record && local.record && isPartOfLivingRecord(store, address);
  if (isStillNeeded || isReplay(remote, local)) return void write(address, local.record, remote);

  // A deletion does not say what it had seen, so only unsent work counts as lost to one.
  const holdsOwnWork = local.unsent || (remote.record && local.ownEdit !== undefined);
  if (holdsOwnWork) keepLoser(store, address, local, remote);
  if (remote.record && !local.record) recallPartDeletions(store, address);
  const merged = local.unsent && mergeOf(address, local, remote);
  if (merged) write(address, merged, remote);
  else adopt();
}

/** The server holds `sent`, under `updatedAt`. A version written since stays in the queue. */
export function acknowledge(store: Store, address: Address, sent: Version, updatedAt: string) {
  const local = store.replica.entries.get(address);
  if (!local || !isSame(local, sent)) return;
  const record =
    local.record && updatedAt !== local.updatedAt ? {...local.record, updatedAt} : local.record;
  store.replica.entries.put(address, {...local, updatedAt, record, unsent: false});
}

/** Takes in a version that the server has yet to see, from a guest or a backup, with its stamp. */
export function bringIn(store: Store, address: Address, version: Version) {
  const {entries, write} = store.replica;
  const local = entries.get(address);
  if (local) {
    const [loser, winner] =
      local.updatedAt < version.updatedAt ? [local, version] : [version, local];
    keepLoser(store, address, loser, winner);
    const merged = mergeOf(address, loser, winner);
    if (merged) return void write(address, merged, winner);
    if (winner === local) return;
  }
  entries.put(address, {...version, unsent: true, ownEdit: local?.ownEdit ?? 0});
}

import {recordMerges, type Change, type Merge, type RecordKind} from '@loopling/contract';

/** A phone's corrected clock can run this far ahead without being wrong. */
const CLOCK_TOLERANCE_MS = 5_000;
const OWNER_FIELDS = ['userId', 'ownerId'];

type Body = NonNullable<Change['body']>;

/** A change as the server holds it. */
export interface Version {
  kind: string;
  id: string;
  stamp: number;
  cappedFrom: number | null;
  body: string | null;
}

/** Who sent a change, and when it arrived. */
export interface Sender {
  userId: string;
  now: number;
}

export const updatedAtOf = ({stamp}: Version) => new Date(stamp).toISOString();

/** The stamp is kept beside the text, so that equal contents are equal texts. */
const serialise = (body: Body) => JSON.stringify({...body, updatedAt: undefined});

/** Takes a checked change, and sets what the server alone decides: its owner and its stamp. */
export function toVersion({kind, id, updatedAt, body}: Change, {userId, now}: Sender): Version {
  const claimed = Date.parse(updatedAt);
  const inFuture = claimed > now + CLOCK_TOLERANCE_MS;
  const owned = {...body};
  for (const field of OWNER_FIELDS) if (field in owned) owned[field] = userId;
  return {
    kind,
    id,
    stamp: inFuture ? now : claimed,
    cappedFrom: inFuture ? claimed : null,
    body: body && serialise(owned),
  };
}

export function toChange(version: Version): Change {
  const {kind, id, body} = version;
  const updatedAt = updatedAtOf(version);
  return {kind, id, updatedAt, body: body === null ? null : {...JSON.parse(body), updatedAt}};
}

export const mergeOf = (kind: string) =>
  recordMerges[kind as RecordKind] as Merge<Body> | undefined;

/** A version later than both, where the loser holds something that the winner lacks. */
export function mergeVersions(winner: Version, loser: Version, merge: Merge<Body>) {
  const [later, earlier] = [toChange(winner).body, toChange(loser).body];
  if (!later || !earlier) return null;
  const body = serialise(merge(later, earlier));
  return body === winner.body ? null : {...winner, body, stamp: winner.stamp + 1, cappedFrom: null};
}

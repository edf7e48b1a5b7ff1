import {PATTERN_LIMITS, patternTextSchema, type Pattern} from '@loopling/contract';
import {scatter} from '@utils/hash';
import {sameJson} from './json';
import type {Store} from './store';

const SECOND = ' (2)';

export const sameText = (one: Pattern, other: Pattern) =>
  sameJson(patternTextSchema.parse(one), patternTextSchema.parse(other));

/**
 * Keeps an edit that lost to another device's as a pattern of its own. The copy has the loser's
 * stamp, in its id too, so every device makes the same one and none undoes its deletion.
 */
export function keepLostPattern({replica}: Store, loser: Pattern, winner: Pattern | null) {
  // A charted pattern is written from its design, which has its own copy.
  if (!winner || loser.chart || sameText(loser, winner)) return;
  const {updatedAt} = loser;
  // Two edits can have one stamp, and then only their words tell them apart.
  const mark = scatter(updatedAt + JSON.stringify(patternTextSchema.parse(loser)));
  const id = `${loser.id.slice(0, 80)}-${mark.toString(36).slice(2)}`;
  const address = {kind: 'pattern', id} as const;
  if (replica.entries.get(address)) return;
  const roomy = loser.title.length + SECOND.length <= PATTERN_LIMITS.name;
  const record = {...loser, id, title: roomy ? loser.title + SECOND : loser.title};
  replica.entries.put(address, {updatedAt, edits: {}, record, unsent: true});
}

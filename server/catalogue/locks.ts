import {isPremium, type User} from '@loopling/contract';
import {Refusal} from '../http/refusal';

/** Gives a catalogue item back if it exists and the caller may have it, and refuses otherwise. */
export function unlocked<Item extends {premium: boolean}>(
  item: Item | null | undefined,
  caller: User | null,
  now: number,
) {
  if (!item) throw new Refusal('not_found', 'There is no such item in the catalogue.');
  if (item.premium && !(caller && isPremium(caller, now)))
    throw new Refusal('premium_needed', 'This is for premium users.');
  return item;
}

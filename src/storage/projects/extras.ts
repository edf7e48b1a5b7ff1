import type {ExtraCounter, Reminder} from '@loopling/contract';
import {MAX_COUNT} from '@loopling/craft';
import type {Store} from '../store';

const withEntry = <Entry extends {id: string}>(entries: Entry[], entry: Entry) =>
  entries.some(({id}) => id === entry.id)
    ? entries.map(each => (each.id === entry.id ? entry : each))
    : [...entries, entry];

const remindersOf = (store: Store, id: string) =>
  store.get('projectReminders', id)?.reminders ?? [];
const countersOf = (store: Store, id: string) => store.get('projectCounters', id)?.counters ?? [];

/** Dates the change of one entry, so that it can be merged with another device's changes. */
function dated(
  store: Store,
  kind: 'projectReminders' | 'projectCounters',
  id: string,
  entryId: string,
) {
  const before = store.get(kind, id)?.changedAt;
  const time = Math.max(Date.parse(store.now()), (before?.[entryId] ?? 0) + 1);
  return {id, changedAt: {...before, [entryId]: time}};
}

export const saveReminder = (store: Store, id: string, reminder: Reminder) =>
  store.save('projectReminders', {
    ...dated(store, 'projectReminders', id, reminder.id),
    reminders: withEntry(remindersOf(store, id), reminder),
  });

export const removeReminder = (store: Store, id: string, reminderId: string) =>
  store.save('projectReminders', {
    ...dated(store, 'projectReminders', id, reminderId),
    reminders: remindersOf(store, id).filter(each => each.id !== reminderId),
  });

export const saveExtraCounter = (store: Store, id: string, counter: ExtraCounter) =>
  store.save('projectCounters', {
    ...dated(store, 'projectCounters', id, counter.id),
    counters: withEntry(countersOf(store, id), counter),
  });

export const removeExtraCounter = (store: Store, id: string, counterId: string) =>
  store.save('projectCounters', {
    ...dated(store, 'projectCounters', id, counterId),
    counters: countersOf(store, id).filter(each => each.id !== counterId),
  });

/** False, with nothing written, at either end of the counter's range. */
export function stepExtraCounter(store: Store, id: string, counterId: string, by: 1 | -1): boolean {
  const counter = countersOf(store, id).find(each => each.id === counterId);
  if (!counter || counter.value + by < 0 || counter.value + by > MAX_COUNT) return false;
  saveExtraCounter(store, id, {...counter, value: counter.value + by});
  return true;
}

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

export const saveReminder = (store: Store, id: string, reminder: Reminder) =>
  store.save('projectReminders', {id, reminders: withEntry(remindersOf(store, id), reminder)});

export const removeReminder = (store: Store, id: string, reminderId: string) =>
  store.save('projectReminders', {
    id,
    reminders: remindersOf(store, id).filter(each => each.id !== reminderId),
  });

export const saveExtraCounter = (store: Store, id: string, counter: ExtraCounter) =>
  store.save('projectCounters', {id, counters: withEntry(countersOf(store, id), counter)});

export const removeExtraCounter = (store: Store, id: string, counterId: string) =>
  store.save('projectCounters', {
    id,
    counters: countersOf(store, id).filter(each => each.id !== counterId),
  });

/** False, with nothing written, at either end of the counter's range. */
export function stepExtraCounter(store: Store, id: string, counterId: string, by: 1 | -1): boolean {
  const counter = countersOf(store, id).find(each => each.id === counterId);
  if (!counter || counter.value + by < 0 || counter.value + by > MAX_COUNT) return false;
  saveExtraCounter(store, id, {...counter, value: counter.value + by});
  return true;
}

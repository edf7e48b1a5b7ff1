import {RECORD_KINDS} from '@loopling/contract';
import {openStorage} from '@storage/openStorage';
import {guestChosenSetting} from '@storage/profile';
import {startPlainCounter, startProject} from '@storage/projects';
import {randomUUID} from 'node:crypto';
import {memoryServices} from '../sync/memoryServices';

/** A guest past the Welcome screen with one project: a plain counter, if no pattern is given. */
export function makerWith(pattern?, fields = {}, services = memoryServices()) {
  const store = openStorage(services).storeOf(null);
  const id = randomUUID();
  store.settings.set(guestChosenSetting, true);
  if (pattern) startProject(store, {id, pattern: store.save('pattern', pattern)});
  else startPlainCounter(store, {id, name: 'Counter'});
  store.update('project', id, fields);
  return {id, store, services};
}

export const recordsIn = store =>
  Object.fromEntries(RECORD_KINDS.map(kind => [kind, store.list(kind)]));

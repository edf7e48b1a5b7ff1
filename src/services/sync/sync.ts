import {lastSyncedAt} from '@storage/bookkeeping';
import {ruleOf} from '@storage/conflictRules';
import {sameJson} from '@storage/json';
import {unlessFull} from '@storage/keyValues';
import type {Store} from '@storage/store';
import {createTopics, type Listener} from '@storage/topics';
import type {Address} from '@storage/versions';
import {claimGuests, finishHandover, handover} from '../account/handover';
import type {Tokens} from '../account/tokens';
import {isApiError, type ApiErrorCode} from '../api/ApiError';
import type {Api} from '../api/client';
import type {Services} from '../services';
import {isLiveProject, type Queued} from './batches';
import {pull} from './pull';
import {push} from './push';
import {createScheduler} from './scheduler';

export interface SyncProgress {
  unsent: number;
  syncing: boolean;
  /** The last try did not get through; another will follow. */
  failed: boolean;
  /** Still on the device. Each is tried again when it changes, and at the next refresh. */
  refused: (Address & {code: ApiErrorCode})[];
}

/** In case another device has gone on with a deleted record, or has an edit that needs a copy. */
const waitsForPull = (queued: Queued) =>
  !queued.entry.record || (!isLiveProject(queued) && 'onConflict' in ruleOf(queued.address.kind));

export type Sync = ReturnType<typeof createSync>;

/** Keeps one account's store and the server alike. It does nothing until it is started. */
export function createSync(services: Services, store: Store, api: Api, tokens: Tokens) {
  const {entries} = store.replica;
  const topics = createTopics<'progress'>();
  const scheduler = createScheduler(services, round);
  let progress: SyncProgress = {unsent: 0, syncing: false, failed: false, refused: []};
  let refusals: (Queued & {code: ApiErrorCode})[] = [];
  let pullWanted = false;

  function report(change?: Partial<SyncProgress>) {
    refusals = refusals.filter(({address, entry}) => entries.get(address) === entry);
    const refused = refusals.map(({address, code}) => ({...address, code}));
    const next = {...progress, ...change, unsent: entries.queueLength(), refused};
    if (sameJson(next, progress)) return;
    progress = next;
    topics.publish('progress');
  }

  const sendable = () =>
    entries.queued().filter(({entry}) => !refusals.some(refusal => refusal.entry === entry));

  async function exchange(signal: AbortSignal) {
    const run = {store, api, signal};
    const fromGuest = store.settings.get(handover) !== null;
    await claimGuests(run, tokens);

    const pullsFirst = pullWanted || sendable().some(waitsForPull);
    pullWanted = false;
    const pulling = pullsFirst ? pull(run) : Promise.resolve();
    // Whatever else keeps a pull from being stored, work done here should still reach the server.
    await pulling.catch((error: unknown) => {
      if (isApiError(error, 'offline', 'signed_out')) throw error;
    });
    const onRefused = (queued: Queued, code: ApiErrorCode) => refusals.push({...queued, code});
    await push({...run, fromGuest, onRefused}, sendable());
    await pulling;

    await finishHandover(run, services.files);
  }

  async function round(signal: AbortSignal) {
    if (!pullWanted && sendable().length === 0) return 'done';
    report({syncing: true});
    try {
      await exchange(signal);
      unlessFull(() => store.settings.set(lastSyncedAt, store.now()));
      report({syncing: false, failed: false});
      return 'done';
    } catch (error) {
      pullWanted = true;
      report({syncing: false, failed: true});
      return isApiError(error, 'signed_out') ? 'done' : 'retry';
    }
  }

  /** Pulls, then sends the queue. Never rejects: a failure shows in the progress. */
  function refresh() {
    pullWanted = true;
    refusals = [];
    return scheduler.now();
  }

  /** Gives a function that stops it. */
  function start() {
    const stops = [
      scheduler.start(),
      entries.subscribeToQueue(() => {
        report();
        if (progress.unsent > 0) scheduler.soon();
      }),
      services.network.subscribe(() => void refresh()),
      services.appState.subscribe(
        inForeground => void (inForeground ? refresh() : scheduler.now()),
      ),
    ];
    report();
    void refresh();
    return () => stops.forEach(stop => stop());
  }

  return {
    start,
    refresh,
    progress: () => progress,
    subscribe: (listener: Listener) => topics.subscribe('progress', listener),
  };
}

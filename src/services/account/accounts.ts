import {grantSchema, idSchema} from '@loopling/contract';
import {deviceMark} from '@storage/bookkeeping';
import {unlessFull} from '@storage/keyValues';
import {openStorage} from '@storage/openStorage';
import {defineSetting} from '@storage/settings';
import {createTopics, type Listener} from '@storage/topics';
import {z} from 'zod';
import {ApiError, isApiError} from '../api/ApiError';
import {createTransport} from '../api/transport';
import {createMedia} from '../media';
import type {Services} from '../services';
import {createSync} from '../sync/sync';
import {createAccountApi, createGuestApi} from './credentials';
import {erase} from './erase';
import {inheritFromGuest} from './handover';
import {createTokens} from './tokens';
import {rememberUser, tokenExpired} from './user';

/** Null for the guest. `inheriting` until everything of the guest's is in the account's store. */
const signedIn = defineSetting({
  name: 'signedIn',
  scope: 'device',
  schema: z.object({accountId: idSchema, inheriting: z.boolean()}).nullable(),
  initial: null,
});

/** How long signing out waits for unsent work to reach the server. */
const LAST_SYNC_MS = 3_000;

export type Accounts = ReturnType<typeof createAccounts>;

/** Who is using the app, with the store, client, sync and pictures that are theirs alone. */
export function createAccounts(services: Services) {
  const {deviceSettings, storeOf, freshInstall} = openStorage(services);
  const transport = createTransport(services, deviceSettings);
  const tokens = createTokens(services.tokenStore, transport);
  const topics = createTopics<'switched'>();
  let started = false;
  let stopSync: (() => void) | undefined;
  let unconfirmedDeletion: string | null = null;

  // iOS keeps the keychain after an uninstall. Should this fail, no stored id leads to the tokens.
  if (freshInstall) tokens.clear().catch(() => undefined);
  unlessFull(finishInheriting);
  let current = open();

  function open() {
    const accountId = deviceSettings.get(signedIn)?.accountId ?? null;
    const store = storeOf(accountId);
    const api = accountId
      ? createAccountApi(transport, tokens, store.settings, accountId)
      : createGuestApi(transport, tokens, store.settings);
    const sync = createSync(services, store, api, tokens);
    return {accountId, store, api, sync, media: createMedia(services, store.settings, api)};
  }

  function restartSync() {
    stopSync?.();
    stopSync = started && current.accountId ? current.sync.start() : undefined;
  }

  function reopen() {
    current = open();
    restartSync();
    topics.publish('switched');
  }

  function finishInheriting() {
    const account = deviceSettings.get(signedIn);
    if (!account?.inheriting) return;
    inheritFromGuest(storeOf(null), storeOf(account.accountId));
    deviceSettings.set(signedIn, {...account, inheriting: false});
  }

  /** What fails here is tried again at the next open or reconnection. */
  function revokeRetired() {
    if (services.network.isOnline()) tokens.revokeRetired().catch(() => undefined);
  }

  async function signIn(body: {email: string; code: string}) {
    const {token, user} = await current.api.request({
      method: 'POST',
      path: '/auth/signin',
      public: true,
      body,
      reply: grantSchema,
    });
    await tokens.set(user.id, token);
    finishInheriting();
    const {settings} = storeOf(user.id);
    rememberUser(settings, user);
    settings.reset(tokenExpired);
    // A phone restored from another's backup has that phone's mark, but not its token.
    if (current.accountId === user.id) settings.reset(deviceMark);
    deviceSettings.set(signedIn, {accountId: user.id, inheriting: current.accountId === null});
    unlessFull(finishInheriting);
    reopen();
  }

  async function signOut() {
    const {accountId, sync} = current;
    if (!accountId) return;
    finishInheriting();
    if (sync.progress().unsent > 0) {
      await new Promise<void>(resolve => {
        const cancel = services.clock.after(LAST_SYNC_MS, resolve);
        void sync.refresh().then(cancel).then(resolve);
      });
    }
    await tokens.retire(accountId);
    deviceSettings.reset(signedIn);
    reopen();
    revokeRetired();
  }

  async function deleteOnServer({accountId, api}: typeof current) {
    if (!services.network.isOnline()) throw new ApiError('offline', 'There is no connection.');
    try {
      await api.request({method: 'DELETE', path: '/account'});
    } catch (error) {
      // After a try whose reply was lost, a dead token means that it worked.
      if (isApiError(error, 'signed_out') && unconfirmedDeletion === accountId) return;
      if (isApiError(error, 'offline')) unconfirmedDeletion = accountId;
      throw error;
    }
  }

  /** For a guest, this wipes the device's data and needs no connection. */
  async function deleteAccount() {
    const {accountId, store} = current;
    if (accountId) await deleteOnServer(current);
    const stores = deviceSettings.get(signedIn)?.inheriting ? [store, storeOf(null)] : [store];
    const erasing = stores.map(erased => erase(erased, services.files, tokens));
    deviceSettings.reset(signedIn);
    reopen();
    await Promise.all(erasing);
    revokeRetired();
  }

  return {
    current: () => current,
    subscribe: (listener: Listener) => topics.subscribe('switched', listener),
    requestCode: (email: string) =>
      current.api.request({method: 'POST', path: '/auth/code', public: true, body: {email}}),
    signIn,
    signOut,
    deleteAccount,
    /** Begins the work in the background; gives a function that ends it. */
    start() {
      started = true;
      restartSync();
      revokeRetired();
      const unsubscribe = services.network.subscribe(revokeRetired);
      return () => {
        unsubscribe();
        started = false;
        restartSync();
      };
    },
  };
}

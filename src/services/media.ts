import {idSchema} from '@loopling/contract';
import {StorageFullError} from '@storage/keyValues';
import {defineSetting, type Settings} from '@storage/settings';
import {z} from 'zod';
import type {Api} from './api/client';
import type {Services} from './services';

/** A guest's folder joins this list on sign-in, so no file has to move. */
export const mediaFolders = defineSetting({
  name: 'mediaFolders',
  scope: 'account',
  schema: z.array(idSchema),
  initial: [],
});

export type Media = ReturnType<typeof createMedia>;

/** An account's private pictures, downloaded once and kept for use offline. */
export function createMedia({files, newId}: Services, settings: Settings, api: Api) {
  const underWay = new Map<string, Promise<string>>();

  function ownFolder() {
    let [folder] = settings.get(mediaFolders);
    if (!folder) settings.set(mediaFolders, [(folder = `media-${newId()}`)]);
    return folder;
  }

  async function findOrDownload(key: string) {
    const name = idSchema.parse(key);
    // Chosen first, so that a download which outlasts a sign-in lands in the account's folder.
    const destination = ownFolder();
    for (const folder of settings.get(mediaFolders)) {
      const kept = await files.find(folder, name);
      if (kept) return kept;
    }
    const bytes = await api.download(`/media/${name}`);
    return files.write(destination, name, bytes).catch((cause: unknown) => {
      throw new StorageFullError(cause);
    });
  }

  return {
    uri(key: string) {
      const uri = underWay.get(key) ?? findOrDownload(key).finally(() => underWay.delete(key));
      underWay.set(key, uri);
      return uri;
    },
    async forget(keys: readonly string[]) {
      for (const folder of settings.get(mediaFolders)) {
        await Promise.all(keys.map(key => files.remove(folder, idSchema.parse(key))));
      }
    },
  };
}

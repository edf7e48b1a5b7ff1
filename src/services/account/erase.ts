import {downloadList} from '@storage/downloads';
import type {Store} from '@storage/store';
import {mediaFolders} from '../media';
import type {Files} from '../services';
import type {Tokens} from './tokens';
import {cachedUser} from './user';

/** Removes a user from this device: records and settings at once, then token and files. */
export async function erase({settings, replica}: Store, files: Files, tokens: Tokens) {
  const user = settings.get(cachedUser);
  const downloads = settings.get(downloadList).map(({folder}) => folder);
  const removals = [...settings.get(mediaFolders), ...downloads].map(folder =>
    files.remove(folder),
  );
  replica.entries.erase();
  replica.ownSettings.erase();
  await Promise.all([...removals, user && tokens.retire(user.id)]);
}

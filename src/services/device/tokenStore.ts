import {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync} from 'expo-secure-store';
import type {TokenStore} from '../services';

const KEY = 'tokens';

/** Readable while the phone is locked, for the sync that starts as the app is put away. */
const options = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const deviceTokenStore: TokenStore = {
  read: () => getItemAsync(KEY, options),
  write: secret => setItemAsync(KEY, secret, options),
};

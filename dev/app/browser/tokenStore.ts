import type {TokenStore} from '@services/services';

const KEY = 'loopling-tokens';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
};

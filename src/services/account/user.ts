import {userSchema, type User} from '@loopling/contract';
import {sameJson} from '@storage/json';
import {defineSetting, type Settings} from '@storage/settings';
import {z} from 'zod';

/** The server's last word on the user. A guest has none until a feature needs a token. */
export const cachedUser = defineSetting({
  name: 'user',
  scope: 'account',
  schema: userSchema.nullable(),
  initial: null,
});

export const tokenExpired = defineSetting({
  name: 'tokenExpired',
  scope: 'account',
  schema: z.boolean(),
  initial: false,
});

export function rememberUser(settings: Settings, user: User) {
  if (!sameJson(settings.get(cachedUser), user)) settings.set(cachedUser, user);
}

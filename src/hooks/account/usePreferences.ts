import {useAttempt} from '@hooks/common';
import {useRecord, useStore} from '@hooks/data';
import {PROFILE_ID} from '@loopling/contract';
import {FIRST_PREFERENCES, savePreferences, type Preferences} from '@storage/profile';

/** The user's craft, level and terms, which follow them to every device. */
export function usePreferences() {
  const store = useStore();
  const attempt = useAttempt();
  const preferences: Preferences = useRecord('profile', PROFILE_ID) ?? FIRST_PREFERENCES;
  const change = (changed: Partial<Preferences>) => attempt(() => savePreferences(store, changed));
  return [preferences, change] as const;
}

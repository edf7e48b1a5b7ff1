import type {Setting} from '@storage/settings';
import type {Listener} from '@storage/topics';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from './useServices';

export function useSetting<Value>(setting: Setting<Value>) {
  const {settings} = useStore();
  const subscribe = useCallback(
    (listener: Listener) => settings.subscribe(setting, listener),
    [settings, setting],
  );
  const value = useSyncExternalStore(subscribe, () => settings.get(setting));
  const set = useCallback((next: Value) => settings.set(setting, next), [settings, setting]);
  return [value, set] as const;
}

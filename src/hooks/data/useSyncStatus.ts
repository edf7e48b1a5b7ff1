import {useProvided} from '@providers/ServicesProvider';
import {damagedRecords, lastSyncedAt} from '@storage/bookkeeping';
import type {Listener} from '@storage/topics';
import {useCallback} from 'react';
import {useStore} from './useServices';
import {useSetting} from './useSetting';
import {useWhileShown} from './useWhileShown';

export function useSyncStatus() {
  const {sync} = useProvided();
  const {settings} = useStore();
  const progress = useWhileShown(sync.subscribe, sync.progress);
  const [damaged] = useSetting(damagedRecords);
  const watchTime = useCallback(
    (listener: Listener) => settings.subscribe(lastSyncedAt, listener),
    [settings],
  );
  const syncedAt = useWhileShown(watchTime, () => settings.get(lastSyncedAt));
  return {...progress, damaged, lastSyncedAt: syncedAt};
}

import {useProvided} from '@providers/ServicesProvider';
import {damagedRecords, lastSyncedAt} from '@storage/bookkeeping';
import {useSyncExternalStore} from 'react';
import {useSetting} from './useSetting';

export function useSyncStatus() {
  const {sync} = useProvided();
  const progress = useSyncExternalStore(sync.subscribe, sync.progress);
  const [damaged] = useSetting(damagedRecords);
  const [syncedAt] = useSetting(lastSyncedAt);
  return {...progress, damaged, lastSyncedAt: syncedAt};
}

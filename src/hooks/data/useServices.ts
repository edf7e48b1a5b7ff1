import {useProvided} from '@providers/ServicesProvider';
import type {Sync} from '@services/sync/sync';
import {useSyncExternalStore} from 'react';

export const useServices = () => useProvided().services;

// These four are the current user's, and change on signing in or out.
export const useStore = () => useProvided().store;
export const useApi = () => useProvided().api;
export const useMedia = () => useProvided().media;
export const useSync = (): Pick<Sync, 'refresh'> => useProvided().sync;

export function useOnline() {
  const {network} = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

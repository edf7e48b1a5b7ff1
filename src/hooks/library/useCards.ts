import {useOnline} from '@hooks/data';
import type {CatalogueKind} from '@loopling/contract';
import {useCatalogue} from '@providers/CatalogueProvider';
import {useSyncExternalStore} from 'react';

/** Every card of a kind, in no order. */
export function useCards<Kind extends CatalogueKind>(kind: Kind) {
  const {cache} = useCatalogue();
  return useSyncExternalStore(cache.subscribe, () => cache.list(kind));
}

export function useCard<Kind extends CatalogueKind>(kind: Kind, id: string) {
  const {cache} = useCatalogue();
  return useSyncExternalStore(cache.subscribe, () => cache.get(kind, id));
}

export function useHighlights() {
  const {cache} = useCatalogue();
  return useSyncExternalStore(cache.subscribe, cache.highlights);
}

export type FeedStatus = ReturnType<typeof useFeedStatus>;

export function useFeedStatus() {
  const {feed, refresh} = useCatalogue();
  const state = useSyncExternalStore(feed.subscribe, feed.state);
  return {state: useOnline() ? state : ('offline' as const), onRetry: refresh};
}

import {NO_FILTERS, type Filters} from '@utils/library/filters';
import type {Sort} from '@utils/library/order';
import {useDeferredValue, useMemo, useState} from 'react';

/** Opens the Library on one part of it. */
export type LibraryParams = {shelf?: 'new' | 'quick' | 'free'} | undefined;

const viewFor = (params: LibraryParams) => ({
  params,
  query: '',
  chosen: {quick: params?.shelf === 'quick', free: params?.shelf === 'free'} as Partial<Filters>,
  sort: (params?.shelf === 'new' ? 'newest' : 'featured') as Sort,
});

export type LibraryView = ReturnType<typeof useLibraryView>;

/** What the user has asked for. The cards follow `view` in the background, so no key waits for them. */
export function useLibraryView(params: LibraryParams) {
  const [view, setView] = useState(viewFor(params));
  if (params?.shelf && params !== view.params) setView(viewFor(params));

  const changes = useMemo(
    () => ({
      setQuery: (query: string) => setView(old => ({...old, query})),
      setSort: (sort: Sort) => setView(old => ({...old, sort})),
      filterBy: (change: Partial<Filters>) =>
        setView(old => ({...old, chosen: {...old.chosen, ...change}})),
      clear: () => setView(old => ({...old, query: '', chosen: NO_FILTERS})),
    }),
    [],
  );
  return {typed: view.query, view: useDeferredValue(view), changes};
}

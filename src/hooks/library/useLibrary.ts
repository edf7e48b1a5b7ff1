import {usePreferences} from '@hooks/account/usePreferences';
import {useServices} from '@hooks/data';
import {CATEGORIES} from '@loopling/contract';
import {createCardSearch} from '@utils/library/cardSearch';
import {NO_FILTERS, passes} from '@utils/library/filters';
import {featured, sorted} from '@utils/library/order';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCards, useFeedStatus} from './useCards';
import type {LibraryView} from './useLibraryView';
import {useTiles} from './useTiles';

/** Long enough for the first cards to be drawn, and over before anyone types. */
const INDEX_AFTER_MS = 300;

export function useLibrary({query, chosen, sort}: LibraryView['view']) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [{craft, level, terms}] = usePreferences();
  const cards = useCards('patterns');

  const filters = useMemo(() => ({...NO_FILTERS, craft, ...chosen}), [craft, chosen]);
  const mixed = useMemo(() => featured(cards, level), [cards, level]);
  const search = useMemo(
    () =>
      createCardSearch(mixed, terms ?? 'us', {
        ...t('common.category', {returnObjects: true}),
        ...t('common.level', {returnObjects: true}),
        ...t('common.craft', {returnObjects: true}),
      }),
    [mixed, terms, t],
  );
  useEffect(() => clock.after(INDEX_AFTER_MS, search.prepare), [clock, search]);

  const ordered = useMemo(() => sorted(mixed, sort), [mixed, sort]);
  const matches = useMemo(() => {
    if (ordered === mixed) return search(query);
    const matching = new Set(search(query));
    return ordered.filter(card => matching.has(card));
  }, [search, query, ordered, mixed]);

  return {
    feed: useFeedStatus(),
    hasCards: cards.length > 0,
    found: useMemo(() => matches.filter(card => passes(card, filters)), [matches, filters]),
    /** The first card of each category, whose cover stands for it. */
    emblems: useMemo(
      () => CATEGORIES.flatMap(category => mixed.find(card => card.category === category) ?? []),
      [mixed],
    ),
    tiles: useTiles(),
    filters,
  };
}

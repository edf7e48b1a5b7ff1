import {usePreferences} from '@hooks/account/usePreferences';
import {useServices, useStore} from '@hooks/data';
import {useCards, useFeedStatus, useHighlights} from '@hooks/library/useCards';
import {useTiles} from '@hooks/library/useTiles';
import {useNavigation} from '@react-navigation/native';
import {calendarDay} from '@utils/dates';
import {currentCollections, isNew, shelvesOf} from '@utils/library/shelves';
import {useMemo} from 'react';

export type Shelves = ReturnType<typeof useShelves>;

/** What Home shows of the catalogue. The feed's state changes at each open, so the date is fresh. */
export function useShelves() {
  const navigation = useNavigation();
  const today = calendarDay(new Date(useServices().clock.now()));
  const now = Date.parse(useStore().now());
  const [{craft}] = usePreferences();
  const highlights = useHighlights();
  const runs = useCards('collections');
  const {collections, latest, quick} = useMemo(
    () => shelvesOf(highlights, currentCollections(runs, today), craft),
    [highlights, runs, today, craft],
  );

  return {
    feed: useFeedStatus(),
    hasCards: highlights.length > 0,
    collections,
    rows: {new: latest.filter(card => isNew(card, now)), quick},
    tiles: useTiles(),
    onOpenCollection: (collectionId: string) => navigation.navigate('Collection', {collectionId}),
    onSeeAll: (shelf: 'new' | 'quick') =>
      navigation.navigate('Tabs', {screen: 'Library', params: {shelf}}),
  };
}

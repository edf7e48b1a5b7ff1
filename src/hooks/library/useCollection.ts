import {usePreferences} from '@hooks/account/usePreferences';
import {useServices} from '@hooks/data';
import {useNavigation} from '@react-navigation/native';
import {calendarDay} from '@utils/dates';
import {currentCollections, membersOf} from '@utils/library/shelves';
import {useMemo} from 'react';
import {useCards, useFeedStatus} from './useCards';
import {useTiles} from './useTiles';

export function useCollection(collectionId: string) {
  const navigation = useNavigation();
  const today = calendarDay(new Date(useServices().clock.now()));
  const [{craft}] = usePreferences();
  const cards = useCards('patterns');
  const collections = useCards('collections');
  const shown = useMemo(() => {
    const collection = currentCollections(collections, today).find(({id}) => id === collectionId);
    return collection && {collection, members: membersOf(collection, cards, craft)};
  }, [collections, today, collectionId, cards, craft]);

  return {
    shown,
    hasCards: cards.length > 0,
    feed: useFeedStatus(),
    tiles: useTiles(),
    browse: () => navigation.navigate('Tabs', {screen: 'Library'}, {pop: true}),
    back: () => navigation.goBack(),
  };
}

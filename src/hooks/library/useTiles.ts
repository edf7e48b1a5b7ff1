import type {Tiles} from '@components/library';
import {useRecords, useSetting} from '@hooks/data';
import {useNavigation} from '@react-navigation/native';
import {keptCards} from '@storage/keptPatterns';
import {useMemo} from 'react';
import {useFeedStatus} from './useCards';
import {useCataloguePictures} from './useCataloguePictures';
import {useLock} from './useLock';

/** How catalogue cards look and what a tap does, wherever they are shown. */
export function useTiles(): Tiles {
  const navigation = useNavigation();
  const [kept] = useSetting(keptCards);
  // With the server in reach, the covers come from there, and one that is saved does not blink.
  const unreachable = ['offline', 'failed'].includes(useFeedStatus().state);
  const uriOf = useCataloguePictures(
    unreachable ? kept.flatMap(({imageUrls}) => imageUrls.slice(0, 1)) : [],
  );
  const saved = useRecords('savedPattern');
  const {isLocked, openLocked} = useLock();

  return useMemo(() => {
    const savedIds = new Set(saved.map(({id}) => id));
    return {
      coverOf: ({imageUrls: [cover]}) => cover && uriOf(cover),
      isSaved: ({id}) => savedIds.has(id),
      isLocked,
      onOpen: card =>
        isLocked(card) ? openLocked(card.id) : navigation.navigate('Pattern', {patternId: card.id}),
    };
  }, [navigation, uriOf, saved, isLocked, openLocked]);
}

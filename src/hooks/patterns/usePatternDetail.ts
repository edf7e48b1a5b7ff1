import type {Pattern} from '@loopling/contract';
import {inSize} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {checkedOutline} from '@utils/pattern/outline';
import {coverKeysOf, mediaKeysOf} from '@utils/pattern/pictures';
import {useMemo, useState} from 'react';
import {useDeletePatterns} from './useDeletePatterns';
import {useOpenOriginal} from './useOpenOriginal';
import {usePictures} from './usePictures';

export function usePatternDetail(pattern: Pattern) {
  const navigation = useNavigation();
  const [size, setSize] = useState<number | null>(null);
  const deletion = useDeletePatterns(() => navigation.goBack());
  // The pages are asked for too, so that a second device has them before it goes offline.
  const pictures = usePictures(mediaKeysOf(pattern));

  const shown = useMemo(() => {
    const sized = size === null ? pattern : inSize(pattern, size);
    return sized;
  }, [pattern, size]);

  return {
    shown,
    outline: useMemo(() => checkedOutline(shown), [shown]),
    cover: pictures[coverKeysOf(pattern)[0] ?? ''],
    size,
    setSize,
    openOriginal: useOpenOriginal(pattern),
    edit: () => navigation.navigate('EditPattern', {patternId: pattern.id}),
    askToDelete: () => deletion.ask([pattern]),
    deleteQuestion: deletion.question,
    back: () => navigation.goBack(),
  };
}

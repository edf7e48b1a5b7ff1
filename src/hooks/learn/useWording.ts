import {usePreferences} from '@hooks/account/usePreferences';
import type {VideoCard} from '@loopling/contract';
import {worded} from '@utils/learn/wording';
import {useCallback} from 'react';

/** Puts a teacher's words into this user's terms, for this user's hand. */
export function useWording() {
  const [{leftHanded, terms}] = usePreferences();
  return useCallback(
    (text: string, craft: VideoCard['craft']) => worded(text, craft, {leftHanded, terms}),
    [leftHanded, terms],
  );
}

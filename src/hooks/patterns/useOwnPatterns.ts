import {useRecords} from '@hooks/data';
import type {Pattern} from '@loopling/contract';
import {mediaKeysOf} from '@utils/pattern/pictures';
import {useMemo} from 'react';
import {usePictures} from './usePictures';

/** A pattern with no cover is pictured by its first page. */
const pictureKeyOf = (pattern: Pattern) => mediaKeysOf(pattern)[0] ?? '';

/** The user's patterns, the newest first, with the picture for each one's card. */
export function useOwnPatterns(limit?: number) {
  const records = useRecords('pattern');
  const patterns = useMemo(
    () => [...records].sort((a, b) => (a.publishedAt < b.publishedAt ? 1 : -1)).slice(0, limit),
    [records, limit],
  );
  const pictures = usePictures(patterns.map(pictureKeyOf));
  return {patterns, pictureOf: (pattern: Pattern) => pictures[pictureKeyOf(pattern)]};
}

import {useLock} from '@hooks/library/useLock';
import {techniqueVideoId, type LessonCard} from '@loopling/contract';
import {techniqueOf, type WrittenTerm} from '@loopling/render';
import {useCatalogue} from '@providers/CatalogueProvider';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

/** With a step and its finished rows, the video opens at the row after them. */
export type VideoParams = {videoId: string; stepIndex?: number; rowsDone?: number};

export interface VideoLinks {
  openVideo(params: VideoParams, item?: {premium: boolean}): void;
  openLesson(lesson: LessonCard): void;
  /** Opens the video that teaches a term; undefined where there is none. */
  techniqueLink(term: WrittenTerm): (() => void) | undefined;
}

/** A locked item opens under Premium, so that a purchase returns to it. */
export function useVideoLinks(): VideoLinks {
  const navigation = useNavigation();
  const {isLocked} = useLock();
  const {cache} = useCatalogue();
  return useMemo(() => {
    function offerPremium(item?: {premium: boolean}) {
      if (item && isLocked(item)) navigation.navigate('Premium', {reason: 'video'});
    }
    return {
      openVideo(params, item) {
        navigation.navigate('Video', params);
        offerPremium(item);
      },
      openLesson(lesson) {
        navigation.navigate('Lesson', {lessonId: lesson.id});
        offerPremium(lesson);
      },
      techniqueLink(term) {
        const clip = techniqueOf(term);
        const card = clip && cache.get('videos', techniqueVideoId(clip));
        return card ? () => navigation.navigate('Video', {videoId: card.id}) : undefined;
      },
    };
  }, [navigation, isLocked, cache]);
}

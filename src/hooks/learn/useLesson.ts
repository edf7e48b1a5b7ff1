import {useAttempt} from '@hooks/common';
import {useRecord, useStore} from '@hooks/data';
import {TENTHS_A_SECOND, type Lesson} from '@loopling/contract';
import {addPlayed, completeLesson} from '@storage/lessons';
import {isWatched} from '@utils/learn/courses';
import {useEffect, useMemo} from 'react';
import {usePlayer} from './usePlayer';
import {usePractice} from './usePractice';
import type {Showing} from './useProgramme';

export function useLesson(showing: Showing, lesson: Lesson) {
  const store = useStore();
  const attempt = useAttempt();
  const {id} = lesson;
  const {durationSec} = showing.video;
  const progress = useRecord('lessonProgress', id);
  const watched = useMemo(
    () =>
      progress?.watched.map(([from, to]) => ({
        start: from / TENTHS_A_SECOND,
        end: to / TENTHS_A_SECOND,
      })),
    [progress],
  );
  const firstUnseen = () =>
    !isWatched(progress) && watched?.[0]?.start === 0 ? watched[0].end : 0;
  const player = usePlayer(showing, firstUnseen);
  const {playback} = player;

  useEffect(
    () => playback.onPlayed(played => attempt(() => addPlayed(store, {id, durationSec}, played))),
    [playback, attempt, store, id, durationSec],
  );

  return {
    player,
    watched,
    practice: usePractice(lesson, player.say(lesson.title), showing.pattern),
    completion: {
      fraction: progress?.watchedFraction ?? 0,
      enough: isWatched(progress),
      onComplete: () => attempt(() => completeLesson(store, id)),
    },
  };
}

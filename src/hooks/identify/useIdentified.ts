import {usePreferences} from '@hooks/account/usePreferences';
import {useAttempt} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import {useCards} from '@hooks/library/useCards';
import {useCataloguePictures} from '@hooks/library/useCataloguePictures';
import {useTiles} from '@hooks/library/useTiles';
import type {Identification} from '@loopling/contract';
import {
  convertTerms,
  readDimensions,
  readToolSize,
  RECIPES,
  writeProject,
  type RecipeId,
} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {saveWritten} from '@storage/patterns';
import {patternsIn} from '@utils/library/patternsIn';
import type {Wishes} from '@utils/wishes';
import {useState} from 'react';
import type {UseFormHandleSubmit} from 'react-hook-form';

interface Answer {
  id: string;
  photoUri: string;
  result: Identification;
}

/** A result, in which the user may choose a runner-up, and all that can be done with it. */
export function useIdentified(answer: Answer | null, withWishes: UseFormHandleSubmit<Wishes>) {
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const [{terms}] = usePreferences();
  const [videos, patterns, tiles, uriOf] = [
    useCards('videos'),
    useCards('patterns'),
    useTiles(),
    useCataloguePictures([]),
  ];
  const [choice, setChoice] = useState<{of: string; stitch: RecipeId}>();
  if (!answer) return null;

  const guesses = [answer.result, ...answer.result.runnersUp].map(guess => {
    const swatch = videos.find(({id}) => id === guess.tutorialVideoId)?.imageUrl;
    return {
      ...guess,
      name: convertTerms(RECIPES[guess.stitch].name, guess.craft, 'us', terms ?? 'us'),
      swatchUri: swatch && uriOf(swatch),
      choose: () => setChoice({of: answer.id, stitch: guess.stitch}),
    };
  });
  const chosen =
    guesses.find(({stitch}) => choice?.of === answer.id && stitch === choice.stitch) ?? guesses[0]!;
  const {stitch, tutorialVideoId: videoId} = chosen;

  function createProject({use, size, toolSize}: Wishes) {
    const text = writeProject(stitch, {
      use,
      size: readDimensions(size),
      toolMm: readToolSize(toolSize),
    });
    navigation.navigate('Pattern', {patternId: saveWritten(store, newId(), text).id});
  }

  return {
    photoUri: answer.photoUri,
    chosen,
    others: guesses.filter(guess => guess !== chosen),
    shelf: {cards: patternsIn(stitch, patterns), tiles},
    seeTutorial: videoId ? () => navigation.navigate('Video', {videoId}) : null,
    createProject: () => attempt(withWishes(createProject)),
  };
}

export type Identified = NonNullable<ReturnType<typeof useIdentified>>;

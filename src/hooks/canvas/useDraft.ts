import {useAttempt} from '@hooks/common';
import {useServices, useStore, useSync} from '@hooks/data';
import type {CanvasDesign} from '@loopling/contract';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {openDraft} from '@storage/designs';
import {useCallback, useState} from 'react';

const AUTOSAVE_MS = 10_000;

/** A design that saves itself every ten seconds, on leaving and when the app goes to the background. */
export function useDraft(design: CanvasDesign) {
  const navigation = useNavigation();
  const store = useStore();
  const {appState} = useServices();
  const sync = useSync();
  const attempt = useAttempt();
  const [draft] = useState(() => openDraft(store, design));

  useFocusEffect(
    useCallback(() => {
      // It was deleted from its own preview.
      if (!store.get('design', design.id)) return navigation.goBack();
      void sync.refresh();
      const timer = setInterval(() => void attempt(draft.save), AUTOSAVE_MS);
      const stopWatching = appState.subscribe(inForeground => {
        if (!inForeground) void attempt(draft.write);
      });
      return () => {
        clearInterval(timer);
        stopWatching();
        void attempt(draft.write);
      };
    }, [draft, appState, attempt, sync, store, design.id, navigation]),
  );

  return draft;
}

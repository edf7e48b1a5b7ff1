import type {Action} from '@components/common';
import {useAttempt, useNotify} from '@hooks/common';
import {useRecord, useSetting, useStore} from '@hooks/data';
import type {PatternCard} from '@loopling/contract';
import {keptCards, savePattern} from '@storage/keptPatterns';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCataloguePictures} from './useCataloguePictures';

/** Given a whole pattern, saving keeps its steps at once. */
export function useSaving(pattern: PatternCard): Action {
  const {t} = useTranslation();
  const store = useStore();
  const attempt = useAttempt();
  const notify = useNotify();
  const saved = useRecord('savedPattern', pattern.id) !== undefined;
  return {
    label: t(saved ? 'library.saved' : 'common.save'),
    icon: saved ? BookmarkCheck : Bookmark,
    tone: saved ? 'soft' : 'surface',
    onPress: () =>
      attempt(() => {
        if (saved) store.remove('savedPattern', pattern.id);
        else savePattern(store, pattern);
        notify(t(saved ? 'library.pattern.unsaved' : 'library.pattern.saved'));
      }),
  };
}

export function useGallery({id, imageUrls}: PatternCard) {
  const [cards] = useSetting(keptCards);
  // Decided once, or the pictures would blink when the pattern is saved.
  const [isKept] = useState(() => cards.some(card => card.id === id));
  return imageUrls.map(useCataloguePictures(isKept ? imageUrls : []));
}

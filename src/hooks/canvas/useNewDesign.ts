import {YARN_COLOURS} from '@constants/yarnColours';
import {usePreferences} from '@hooks/account/usePreferences';
import {useAttempt} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import {plainChart, type Craft} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {createDesign} from '@storage/designs';
import type {NewChart} from '@utils/canvas/forms';
import {useState} from 'react';

const FIRST_YARNS = Object.values(YARN_COLOURS).slice(0, 3);

export function useNewDesign() {
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const [preferences] = usePreferences();
  // Chosen when the question opens, so that a double tap makes one design.
  const [id, setId] = useState<string | null>(null);
  const craft: Craft = preferences.craft === 'crochet' ? 'crochet' : 'knit';
  const onClose = () => setId(null);

  return {
    ask: () => setId(newId()),
    question: id !== null && {
      craft,
      onClose,
      onCreate: ({title, ...shape}: NewChart) =>
        attempt(() => {
          const chart = plainChart({...shape, yarns: FIRST_YARNS});
          createDesign(store, {id, title, notes: '', chart}, {terms: preferences.terms ?? 'us'});
          onClose();
          navigation.navigate('Canvas', {designId: id});
        }),
    },
  };
}

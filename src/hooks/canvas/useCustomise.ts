import {YARN_COLOURS} from '@constants/yarnColours';
import {useAttempt} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import {useLock} from '@hooks/library/useLock';
import {DESIGN_LIMITS, type Pattern} from '@loopling/contract';
import {chartPieces, inSize, type ChartedPiece} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {copyAsChart, copyAsText, copyDesign} from '@storage/designs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Makes the user's own copy of a pattern as it is shown. Null while the pattern is locked. */
export function useCustomise(pattern: Pattern) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const {isLocked} = useLock();
  const [pieces, setPieces] = useState<ChartedPiece[]>([]);
  if (isLocked(pattern)) return null;

  const copy = (piece?: ChartedPiece) =>
    attempt(() => {
      if (!navigation.isFocused()) return;
      const title = t('canvas.customise.title', {title: pattern.title});
      const naming = {
        id: newId(),
        title: title.length > DESIGN_LIMITS.title ? pattern.title : title,
      };
      const design = store.get('design', pattern.id);
      if (design) copyDesign(store, design, naming);
      else if (piece) copyAsChart(store, inSize(pattern, 0), naming, piece);
      else copyAsText(store, pattern, naming);
      if (design || piece) navigation.navigate('Canvas', {designId: naming.id});
      else navigation.navigate('EditPattern', {patternId: naming.id});
    });

  return {
    start() {
      if (store.get('design', pattern.id)) return void copy();
      const found = chartPieces(inSize(pattern, 0), Object.values(YARN_COLOURS));
      if (found.length > 0) setPieces(found);
      else void copy();
    },
    question: pieces.length > 0 && {
      pieces,
      size: pattern.sizes.length > 1 ? pattern.sizes[0] : undefined,
      onPick: copy,
      onClose: () => setPieces([]),
    },
  };
}

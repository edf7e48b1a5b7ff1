import {useNotify} from '@hooks/common';
import {useMediaUri} from '@hooks/data';
import {useOpenOriginal} from '@hooks/patterns/useOpenOriginal';
import {usePatternEditor} from '@hooks/patterns/usePatternEditor';
import type {Draft} from '@loopling/contract';
import {useConversions} from '@providers/ConversionsProvider';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {Conversion} from '@storage/conversions';
import {originalOf, type Editable} from '@storage/patterns';
import {useTranslation} from 'react-i18next';

export function useReview(conversion: Conversion, draft: Draft) {
  const {id} = conversion;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const notify = useNotify();
  const conversions = useConversions();
  const pattern: Editable = {
    ...draft.pattern,
    title: draft.pattern.title || t('patterns.untitled'),
    category: 'other',
  };

  const editor = usePatternEditor(
    id,
    {pattern, termsConfirmed: draft.termsCertain},
    edited => {
      conversions.save(id, edited);
      navigation.dispatch(StackActions.replace('Pattern', {patternId: id}));
      notify(t('patterns.edit.saved'));
    },
    draft.recognised,
  );

  return {
    editor,
    recognised: draft.recognised,
    picture: useMediaUri(draft.coverKey ?? draft.pageKeys[0] ?? null).uri,
    onOpenOriginal: useOpenOriginal({id, original: originalOf(conversion, draft)}),
  };
}

import {UnsavedDialog} from '@components/common';
import {PatternEditor, PatternGone} from '@components/pattern';
import {useRecord} from '@hooks/data';
import {useEditPattern} from '@hooks/patterns/useEditPattern';
import type {Pattern} from '@loopling/contract';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

function EditPattern({pattern}: {pattern: Pattern}) {
  const {t} = useTranslation();
  const {leaveQuestion, ...editing} = useEditPattern(pattern);
  return (
    <>
      <PatternEditor title={t('patterns.detail.edit')} {...editing} />
      {leaveQuestion && <UnsavedDialog {...leaveQuestion} />}
    </>
  );
}

export function EditPatternScreen({route}: StaticScreenProps<{patternId: string}>) {
  const {goBack} = useNavigation();
  const pattern = useRecord('pattern', route.params.patternId);
  return pattern ? (
    <EditPattern key={pattern.id} pattern={pattern} />
  ) : (
    <PatternGone onBack={goBack} />
  );
}

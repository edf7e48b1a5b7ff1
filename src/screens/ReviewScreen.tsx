import {ConfirmDialog} from '@components/common';
import {PatternEditor, PatternGone} from '@components/pattern';
import {useConversion} from '@hooks/converter/useConversion';
import {useReview} from '@hooks/converter/useReview';
import type {Draft} from '@loopling/contract';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {Conversion} from '@storage/conversions';
import {useTranslation} from 'react-i18next';

function Review({conversion, draft}: {conversion: Conversion; draft: Draft}) {
  const {t} = useTranslation();
  const review = useReview(conversion, draft);
  const {leaveQuestion} = review.editor;
  return (
    <>
      <PatternEditor title={t('patterns.edit.review')} {...review} />
      {leaveQuestion && (
        <ConfirmDialog
          title={t('patterns.edit.leave.title')}
          message={t('patterns.edit.leave.message')}
          cancelLabel={t('common.unsaved.keep')}
          confirm={{label: t('patterns.edit.leave.later'), onPress: leaveQuestion.onLeave}}
          onClose={leaveQuestion.onStay}
        />
      )}
    </>
  );
}

export function ReviewScreen({route}: StaticScreenProps<{conversionId: string}>) {
  const {goBack} = useNavigation();
  const {conversion, draft} = useConversion(route.params.conversionId);
  if (!conversion || !draft) return <PatternGone onBack={goBack} />;
  return <Review key={conversion.id} conversion={conversion} draft={draft} />;
}

import {AppText, Dialog} from '@components/common';
import type {VideoLinks} from '@hooks/learn/useVideoLinks';
import {capitalised} from '@utils/trackerWords';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Term} from './GlossaryText';
import {StitchMark} from './StitchMark';

export function TermDialog({
  term,
  videos,
  onClose,
}: {
  term: Term;
  videos: VideoLinks;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {name, meaning, form, written} = term;
  const openVideo = videos.techniqueLink(term);
  const watch = {
    label: t('learn.watch.stitch'),
    onPress() {
      onClose();
      openVideo?.();
    },
  };
  return (
    <Dialog
      title={capitalised(name)}
      message={meaning || t('tracker.glossary.written', {written})}
      onClose={onClose}
      actions={[
        {label: t('common.close'), tone: 'soft', onPress: onClose},
        ...(openVideo ? [watch] : []),
      ]}>
      {form && (
        <View className="items-center gap-2 rounded-xl bg-dye-100 p-4">
          <View
            accessible
            role="img"
            aria-label={t('tracker.glossary.symbol', {name})}
            className="rounded-md border border-outline bg-surface">
            <StitchMark form={form} size={64} />
          </View>
          <AppText variant="caption" colour="dye">
            {t('tracker.glossary.inCharts')}
          </AppText>
        </View>
      )}
    </Dialog>
  );
}

import {Viewfinder} from '@components/camera';
import {AppText, Banner, Page, PillButton, Screen, UnsavedDialog} from '@components/common';
import {
  Allowance,
  ConversionProgress,
  DiscardDraftDialog,
  DraftSummary,
  SourcePicker,
} from '@components/converter';
import {useConverter, type ConverterParams} from '@hooks/converter/useConverter';
import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function ConverterScreen({route}: StaticScreenProps<ConverterParams>) {
  const {t} = useTranslation();
  const converter = useConverter(route.params);
  const {form, summary, underWay, failure} = converter;

  if (form.capture.viewfinder) {
    const count = form.uris.length;
    return (
      <Viewfinder
        {...form.capture.viewfinder}
        title={t('converter.photo.title')}
        tip={t('converter.photo.tip')}
        taken={count > 0 ? t('converter.photo.taken', {count}) : undefined}
      />
    );
  }

  const footer = summary ? (
    <View className="flex-row flex-wrap-reverse gap-2">
      <PillButton
        tone="surface"
        label={t('converter.discard.action')}
        onPress={converter.discard}
        className="grow"
      />
      <PillButton
        label={t('converter.summary.review')}
        onPress={converter.review}
        className="grow-[4]"
      />
    </View>
  ) : (
    <PillButton
      label={t(failure ? 'common.retry' : 'converter.convert')}
      disabled={!converter.canConvert}
      onPress={converter.convert}
    />
  );

  return (
    <Screen title={t('converter.title')} onBack={converter.back} footer={!underWay && footer}>
      <Page>
        {!converter.online && !summary && (
          <Banner kind="offline" message={t('converter.offline')} />
        )}
        {summary && <DraftSummary {...summary} />}
        {/* Cancel is not where Convert was, so that a second tap cancels nothing. */}
        {underWay && <ConversionProgress conversion={underWay} onDiscard={converter.discard} />}
        {!summary && !underWay && (
          <>
            <SourcePicker form={form} failure={failure} onSubmit={converter.convert} />
            <View className="gap-2">
              <Allowance left={converter.left} />
              <AppText variant="small" colour="muted">
                {t('converter.privacy')}
              </AppText>
            </View>
          </>
        )}
      </Page>
      {converter.discardQuestion && <DiscardDraftDialog {...converter.discardQuestion} />}
      {converter.leaveQuestion && <UnsavedDialog {...converter.leaveQuestion} />}
    </Screen>
  );
}

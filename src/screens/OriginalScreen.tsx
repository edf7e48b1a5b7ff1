import {AppText, EmptyState, LoadingState, Page, RoundButton, Screen} from '@components/common';
import {PatternGone, ZoomablePage} from '@components/pattern';
import {useOriginal} from '@hooks/patterns/useOriginal';
import type {StaticScreenProps} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function OriginalScreen({route}: StaticScreenProps<{id: string}>) {
  const {t} = useTranslation();
  const {page, pages, picture, turn, back} = useOriginal(route.params.id);
  if (pages === 0) return <PatternGone onBack={back} />;

  const label = t('patterns.original.page', {page, pages});
  const pager = (
    <View className="flex-row items-center gap-3">
      <RoundButton
        icon={ChevronLeft}
        label={t('patterns.original.previous')}
        disabled={page === 1}
        onPress={() => turn(-1)}
      />
      <AppText role="status" aria-live="polite" variant="strong" className="flex-1 text-center">
        {label}
      </AppText>
      <RoundButton
        icon={ChevronRight}
        label={t('patterns.original.next')}
        disabled={page === pages}
        onPress={() => turn(1)}
      />
    </View>
  );

  return (
    <Screen title={t('patterns.original.title')} onBack={back} footer={pages > 1 && pager}>
      {picture.uri ? (
        <ZoomablePage key={picture.uri} uri={picture.uri} label={label} onTurn={turn} />
      ) : (
        <Page>
          {picture.failed ? (
            <EmptyState
              mood="puzzled"
              title={t('patterns.original.missing')}
              message={t('patterns.original.missingMessage')}
            />
          ) : (
            <LoadingState message={t('patterns.original.loading')} />
          )}
        </Page>
      )}
    </Screen>
  );
}

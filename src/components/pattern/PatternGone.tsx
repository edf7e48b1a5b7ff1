import {EmptyState, Page, Screen} from '@components/common';
import {useTranslation} from 'react-i18next';

/** In place of a screen whose pattern was deleted, perhaps on another device. */
export function PatternGone({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('patterns.detail.title')} onBack={onBack}>
      <Page>
        <EmptyState
          mood="puzzled"
          title={t('patterns.gone.title')}
          message={t('patterns.gone.message')}
          actions={[{label: t('common.close'), onPress: onBack}]}
        />
      </Page>
    </Screen>
  );
}

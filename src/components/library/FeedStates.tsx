import {Banner, EmptyState, LoadingState} from '@components/common';
import type {FeedStatus} from '@hooks/library/useCards';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** In place of the cards, on a phone that has none yet. */
export function NoCards({state, onRetry}: FeedStatus) {
  const {t} = useTranslation();
  if (state === 'loading') return <LoadingState message={t('library.loading')} />;
  return (
    <EmptyState
      mood={state === 'failed' ? 'puzzled' : 'sleepy'}
      title={t(`library.noCards.${state}.title`)}
      message={t(`library.noCards.${state}.message`)}
      actions={state === 'offline' ? [] : [{label: t('common.retry'), onPress: onRetry}]}
    />
  );
}

/** Above cards that may be out of date. */
export function StaleBanner({state, onRetry}: FeedStatus) {
  const {t} = useTranslation();
  if (state === 'loading' || state === 'fresh') return null;
  const retry = {label: t('common.retry'), onPress: onRetry};
  return (
    <View className="px-4 pb-2">
      {state === 'offline' ? (
        <Banner kind="offline" message={t('library.offline')} />
      ) : (
        <Banner kind="warning" message={t('library.stale')} action={retry} />
      )}
    </View>
  );
}

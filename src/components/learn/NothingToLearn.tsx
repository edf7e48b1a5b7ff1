import {EmptyState, LoadingState, Page} from '@components/common';
import type {FeedStatus} from '@hooks/library/useCards';
import {useTranslation} from 'react-i18next';

/** In place of courses or tutorials that are not on the phone. */
export function NothingToLearn({state, onRetry}: FeedStatus) {
  const {t} = useTranslation();
  return (
    <Page>
      {state === 'loading' ? (
        <LoadingState message={t('learn.loading')} />
      ) : (
        <EmptyState
          mood="sleepy"
          title={t(`learn.none.${state}`)}
          message={t('learn.none.message')}
          actions={[{label: t('common.retry'), onPress: onRetry}]}
        />
      )}
    </Page>
  );
}

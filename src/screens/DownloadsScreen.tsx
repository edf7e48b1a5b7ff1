import {
  AppText,
  CardList,
  ConfirmDialog,
  EmptyState,
  Page,
  PillButton,
  Screen,
} from '@components/common';
import {DownloadCard} from '@components/player';
import {useDownloads} from '@hooks/learn/useDownloads';
import {formatSize} from '@utils/learn/wording';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function DownloadsScreen() {
  const {t} = useTranslation();
  const {downloads, total, open, removeAll, browse, back} = useDownloads();
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    void removeAll();
  }

  return (
    <Screen title={t('player.downloads.title')} onBack={back}>
      {total.count === 0 ? (
        <Page>
          <EmptyState
            title={t('player.downloads.none')}
            message={t('player.downloads.hint')}
            actions={[{label: t('player.downloads.browse'), onPress: browse}]}
          />
        </Page>
      ) : (
        <CardList
          data={downloads}
          keyExtractor={({folder}) => folder}
          renderItem={({item}) => (
            <DownloadCard title={item.title} download={item} onPress={() => open(item)} />
          )}
          ListHeaderComponent={
            <AppText colour="muted" className="pb-3">
              {t('player.downloads.total', {count: total.count, size: formatSize(total.bytes)})}
            </AppText>
          }
          ListFooterComponent={
            <PillButton
              tone="plain"
              className="mt-3"
              label={t('player.downloads.removeAll')}
              onPress={() => setAsking(true)}
            />
          }
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t('player.downloads.removeQuestion')}
          message={t('player.download.removeDetail')}
          confirm={{label: t('player.download.confirm'), tone: 'danger', onPress: confirm}}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

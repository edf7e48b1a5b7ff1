import {LinkRow, RowGroup} from '@components/common';
import {DownloadCard} from '@components/player';
import {useDownload} from '@hooks/learn/useDownloads';
import type {Showing} from '@hooks/learn/useProgramme';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';

/** It follows a download by itself, so that the player above does not render at each percent. */
export function DownloadOffer({showing}: {showing: Showing}) {
  const {t} = useTranslation();
  const {download, onDownload} = useDownload(showing);
  if (download)
    return (
      <DownloadCard
        title={t(download.whole ? 'player.download.done' : 'player.download.action')}
        download={download}
      />
    );
  return (
    <RowGroup>
      <LinkRow
        icon={Download}
        label={t('player.download.action')}
        detail={t('player.download.detail')}
        onPress={onDownload}
      />
    </RowGroup>
  );
}

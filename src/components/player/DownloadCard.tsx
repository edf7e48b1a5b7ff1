import {AppText, CARD, ConfirmDialog, HeaderButton} from '@components/common';
import type {ShownDownload} from '@hooks/learn/useDownloads';
import {useTheme} from '@styles/ThemeContext';
import {formatSize} from '@utils/learn/wording';
import clsx from 'clsx';
import type {TFunction} from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

function stateWords(t: TFunction, {whole, bytes, online, progress, failure}: ShownDownload) {
  if (whole) return formatSize(bytes);
  if (failure === 'storage_full') return t('player.download.full');
  if (!online) return t('player.download.offline');
  if (failure) return t(failure === 'offline' ? 'player.download.stopped' : `errors.${failure}`);
  if (progress === undefined) return t('player.download.queued');
  return t('player.download.progress', {percent: Math.floor(progress * 100)});
}

interface Props {
  title: string;
  download: ShownDownload;
  onPress?(): void;
}

/** A download that fills from the left as it arrives. */
export function DownloadCard({title, download, onPress}: Props) {
  const {t} = useTranslation();
  const theme = useTheme();
  const [asking, setAsking] = useState(false);
  const {whole, online, progress = 0} = download;
  const failed = online && download.failure !== undefined;
  const Icon = whole ? CircleCheck : failed ? CircleAlert : Download;
  const words = (
    <>
      <Icon size={24} color={whole ? theme.success : failed ? theme.danger : theme.dye[700]} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" colour={failed ? 'danger' : 'muted'}>
          {stateWords(t, download)}
        </AppText>
      </View>
    </>
  );
  const row = 'min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4';

  function remove() {
    setAsking(false);
    void download.onRemove();
  }

  return (
    <View className={clsx(CARD, 'flex-row items-center pr-2')}>
      <View
        className="absolute inset-y-0 left-0 bg-dye-200"
        style={{width: `${progress * 100}%`}}
      />
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={clsx(row, 'active:opacity-60')}>
          {words}
        </Pressable>
      ) : (
        <View accessible className={row}>
          {words}
        </View>
      )}
      {failed && (
        <HeaderButton icon={RotateCw} label={t('common.retry')} onPress={download.onRetry} />
      )}
      <HeaderButton
        icon={whole ? Trash : X}
        label={t(`player.download.${whole ? 'remove' : 'cancel'}`, {title: download.title})}
        onPress={whole ? () => setAsking(true) : remove}
      />
      {asking && (
        <ConfirmDialog
          title={t('player.download.removeQuestion')}
          message={t('player.download.removeDetail')}
          confirm={{label: t('player.download.confirm'), tone: 'danger', onPress: remove}}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

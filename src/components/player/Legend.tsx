import {AppText} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {indexAt} from '@utils/player/timeline';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlayState} from './usePlayState';

export function Legend({player: {video, playback, say}}: {player: Player}) {
  const {t} = useTranslation();
  const {legends, legendChanges} = video;
  const legend = usePlayState(
    playback,
    ({time}) => legends[legendChanges[indexAt(legendChanges, time)]?.legend ?? 0],
  );
  if (!legend) return null;
  return (
    <View
      role="list"
      aria-label={t('player.legend')}
      className="min-h-9 flex-row flex-wrap content-center justify-center gap-x-3 gap-y-1">
      {legend.map(({colour, label}) => (
        <View key={colour + label} role="listitem" className="flex-row items-center gap-1">
          <View
            className="h-3 w-3 rounded-full border border-outline/50"
            style={{backgroundColor: colour}}
          />
          <AppText variant="caption" colour="muted">
            {say(label)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

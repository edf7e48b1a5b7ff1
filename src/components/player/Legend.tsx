import {AppText} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function Legend({player: {video, say}}: {player: Player}) {
  const {t} = useTranslation();
  if (video.legend.length === 0) return null;
  return (
    <View
      role="list"
      aria-label={t('player.legend')}
      className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {video.legend.map(({colour, label}) => (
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

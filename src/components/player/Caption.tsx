import {AppText, Choices, Dialog, HeaderButton, RowGroup, SwitchRow} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {TERMS} from '@loopling/craft';
import {captionAt, captionText} from '@utils/player/timeline';
import {capitalised} from '@utils/trackerWords';
import Captions from 'lucide-react-native/icons/captions';
import Volume from 'lucide-react-native/icons/volume-2';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {usePlayState} from './usePlayState';

const NARROW = 380;

/** Under the picture, where it hides no stitch. */
export function Caption({player}: {player: Player}) {
  const {t} = useTranslation();
  const {video, playback, say} = player;
  const caption = usePlayState(playback, ({time}) => captionAt(video, time));
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const {width, height} = useWindowDimensions();
  const narrow = Math.min(width, height) < NARROW;
  const lettering = {variant: narrow ? 'label' : 'strong', maxFontSizeMultiplier: 1.5} as const;
  const longest = useMemo(
    () => say(video.cues.reduce((most, {text}) => (text.length > most.length ? text : most), '')),
    [video, say],
  );
  if (video.cues.length + video.lines.length === 0) return null;
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-line bg-surface py-1.5 pl-4 pr-2">
      {/* The longest caption holds the height, so that no button moves under a finger. */}
      <View className="flex-1 flex-row items-center">
        <AppText {...lettering} aria-hidden className="w-full opacity-0">
          {longest}
        </AppText>
        <AppText {...lettering} testID="caption" className="w-full" style={{marginLeft: '-100%'}}>
          {caption && capitalised(say(captionText(caption)))}
        </AppText>
      </View>
      <HeaderButton
        icon={player.readAloud ? Volume : Captions}
        label={t('player.captions')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={t('player.captions')}
          actions={[{label: t('common.done'), onPress: close}]}
          onClose={close}>
          <RowGroup>
            <SwitchRow
              label={t('player.readAloud')}
              value={player.readAloud}
              onChange={player.setReadAloud}
            />
          </RowGroup>
          <Choices
            label={t('player.terms')}
            options={TERMS.map(value => ({value, label: t(`common.terms.${value}`)}))}
            value={player.terms}
            onChange={player.setTerms}
          />
        </Dialog>
      )}
    </View>
  );
}

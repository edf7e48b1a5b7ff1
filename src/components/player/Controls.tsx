import {AppText, MenuDialog, PillTabs, RoundButton} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {useTheme} from '@styles/ThemeContext';
import type {Playback} from '@utils/player/playback';
import type {Stretch} from '@utils/player/timeline';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Scrubber} from './Scrubber';
import {usePlayState} from './usePlayState';

const RATES = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2];
const BACK_SECONDS = 5;
const CIRCLE = 'h-12 w-12 items-center justify-center rounded-full active:opacity-70';

function Named({name, children}: {name: string; children: ReactNode}) {
  return (
    <View className="items-center gap-0.5">
      {children}
      <AppText aria-hidden variant="caption" colour="muted" maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </View>
  );
}

function Speed({playback}: {playback: Playback}) {
  const {t} = useTranslation();
  const rate = usePlayState(playback, state => state.rate);
  const [choosing, setChoosing] = useState(false);
  const items = RATES.map(each => ({
    label: `${each}×`,
    selected: each === rate,
    onPress: () => playback.setRate(each),
  }));
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('player.speed')} ${rate}×`}
        onPress={() => setChoosing(true)}
        className={`${CIRCLE} ${rate === 1 ? 'bg-dye-100' : 'bg-dye-400'}`}>
        <AppText variant="label" colour="onDye" allowFontScaling={false}>
          {rate}×
        </AppText>
      </Pressable>
      {choosing && (
        <MenuDialog title={t('player.speed')} items={items} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

export function Controls({player, watched}: {player: Player; watched?: Stretch[]}) {
  const {t} = useTranslation();
  const {dye} = useTheme();
  const {playback, angles, leftHanded} = player;
  const playing = usePlayState(playback, state => state.playing);
  const looping = usePlayState(playback, ({loop}) => loop !== null);
  return (
    <View className="gap-2">
      <Scrubber playback={playback} duration={player.video.durationSec} watched={watched} />
      <View className="w-full max-w-[360px] flex-row justify-between self-center">
        <Named name={t('player.short.speed')}>
          <Speed playback={playback} />
        </Named>
        <Named name={t('player.short.back')}>
          <Pressable
            role="button"
            aria-label={t('player.back', {seconds: BACK_SECONDS})}
            onPress={() => playback.skip(-BACK_SECONDS)}
            className={`${CIRCLE} bg-dye-100`}>
            <RotateCcw size={30} strokeWidth={1.6} color={dye[950]} />
            <AppText
              variant="caption"
              colour="onDye"
              allowFontScaling={false}
              className="absolute font-bold">
              {BACK_SECONDS}
            </AppText>
          </Pressable>
        </Named>
        <RoundButton
          icon={playing ? Pause : Play}
          label={t(playing ? 'player.pause' : 'player.play')}
          size={64}
          tone="primary"
          disabled={player.hitch !== null}
          onPress={playback.toggle}
        />
        <Named name={t('player.short.loop')}>
          <RoundButton
            icon={Repeat}
            label={t('player.loop')}
            checked={looping}
            tone={looping ? 'primary' : 'faint'}
            onPress={playback.toggleLoop}
          />
        </Named>
        <Named name={t(leftHanded ? 'player.short.left' : 'player.short.right')}>
          <RoundButton
            icon={Hand}
            label={t('player.leftHanded')}
            checked={leftHanded}
            tone={leftHanded ? 'primary' : 'faint'}
            onPress={player.toggleHand}
          />
        </Named>
      </View>
      {angles.length > 1 && (
        <PillTabs
          label={t('player.angle')}
          options={angles.map(({label}) => ({value: label, label}))}
          value={player.angle}
          disabled={angles.flatMap(({label, uri}) => (uri ? [] : label))}
          onChange={player.pickAngle}
        />
      )}
    </View>
  );
}

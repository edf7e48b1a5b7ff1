import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

type Kind = 'row' | 'rowBack';

interface Props {
  /** The last input, by touch, voice or key. */
  latest: {kind: string} | undefined;
  onInput(input: {kind: Kind}): void;
}

// A change of shade moves nothing, so it stays when motion is reduced.
const FADE = {duration: 180, reduceMotion: ReduceMotion.Never};

const Zone = memo(function Zone({kind, latest, onInput}: Props & {kind: Kind}) {
  const {t} = useTranslation();
  const {dye} = useTheme();
  const shade = useSharedValue(0);
  const shaded = useAnimatedStyle(() => ({opacity: shade.get()}));
  const adds = kind === 'row';

  useEffect(() => {
    if (!latest) return;
    shade.set(1);
    shade.set(withTiming(0, FADE));
  }, [latest, shade]);

  return (
    <Pressable
      role="button"
      aria-label={t(adds ? 'tracker.addRow' : 'tracker.takeRow')}
      android_disableSound
      onPress={() => onInput({kind})}
      className={clsx('web:-outline-offset-4', adds ? 'w-[63%] bg-dye-100' : 'w-[37%] bg-surface')}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {backgroundColor: dye[adds ? 300 : 200]}, shaded]}
      />
    </Pressable>
  );
});

/** The whole background is the control: minus on the left, plus on the right. */
export function Zones({latest, onInput}: Props) {
  return (
    <View className="absolute inset-0 flex-row">
      {(['rowBack', 'row'] as const).map(kind => (
        <Zone
          key={kind}
          kind={kind}
          latest={latest?.kind === kind ? latest : undefined}
          onInput={onInput}
        />
      ))}
    </View>
  );
}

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
  /** Tells of each input that counted, by touch, voice or key. */
  watchInput(kind: Kind, listener: () => void): () => void;
  onInput(input: {kind: Kind}): void;
}

// A change of shade moves nothing, so it stays when motion is reduced.
const FADE = {duration: 180, reduceMotion: ReduceMotion.Never};

function Zone({kind, watchInput, onInput}: Props & {kind: Kind}) {
  const {t} = useTranslation();
  const {dye} = useTheme();
  const shade = useSharedValue(0);
  const shaded = useAnimatedStyle(() => ({opacity: shade.get()}));
  const adds = kind === 'row';

  useEffect(
    () =>
      watchInput(kind, () => {
        shade.set(1);
        shade.set(withTiming(0, FADE));
      }),
    [watchInput, kind, shade],
  );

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
}

/** The whole background is the control: minus on the left, plus on the right. */
export const Zones = memo(function Zones(props: Props) {
  return (
    <View className="absolute inset-0 flex-row">
      <Zone kind="rowBack" {...props} />
      <Zone kind="row" {...props} />
    </View>
  );
});

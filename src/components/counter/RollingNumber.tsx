import type {Tracker} from '@hooks/tracker/useTracker';
import {useTheme} from '@styles/ThemeContext';
import {memo, useLayoutEffect, useRef, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

const SPRING = {duration: 200, dampingRatio: 0.75};

const Digit = memo(function Digit({digit, size}: {digit: number; size: number}) {
  const {ink} = useTheme();
  const offset = useSharedValue(0);
  const shown = useRef(digit);
  const rolling = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) * 0.6,
    transform: [{translateY: offset.get() * size * 0.25}],
  }));

  useLayoutEffect(() => {
    if (digit === shown.current) return;
    offset.set((digit + 1) % 10 === shown.current ? -1 : 1);
    offset.set(withSpring(0, SPRING));
    shown.current = digit;
  }, [digit, offset]);

  return (
    <Animated.Text
      allowFontScaling={false}
      style={[
        {
          color: ink,
          fontSize: size,
          lineHeight: size * 1.1,
          fontWeight: '700',
          fontVariant: ['tabular-nums'],
          includeFontPadding: false,
        },
        rolling,
      ]}>
      {digit}
    </Animated.Text>
  );
});

type Props = Pick<Tracker, 'live'> & {size: number};

function Digits({live, size}: Props) {
  const digits = [...String(useSyncExternalStore(live.watchRow, live.row))];
  return digits.map((digit, at) => (
    <Digit key={digits.length - at} digit={Number(digit)} size={size} />
  ));
}

/** The row count, whose digits roll up or down as they change, unless motion is reduced. */
export function RollingNumber({label, ...digits}: Props & {label: string}) {
  return (
    <View accessible role="group" aria-label={label} testID="row-count" className="flex-row">
      <Digits {...digits} />
    </View>
  );
}

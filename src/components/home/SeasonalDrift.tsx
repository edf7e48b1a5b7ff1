import {useTheme} from '@styles/ThemeContext';
import type {Season} from '@utils/seasons';
import Flower from 'lucide-react-native/icons/flower';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

const MOTIFS = {winter: Snowflake, spring: Flower, summer: Sun, autumn: Leaf};

const RESTING_PLACES = [
  {right: 10, top: 12, size: 18},
  {right: 96, top: 8, size: 14},
  {right: 118, top: 88, size: 16},
  {right: 6, top: 56, size: 12},
  {right: 148, top: 6, size: 10},
];

const FALL = {
  from: {opacity: 0, transform: [{translateY: -90}, {rotate: '-150deg'}]},
  to: {opacity: 1, transform: [{translateY: 0}, {rotate: '0deg'}]},
};

/** A few flakes, flowers or leaves that drift down once and settle, so Home stays calm. */
export function SeasonalDrift({season}: {season: Season}) {
  const theme = useTheme();
  const Motif = MOTIFS[season];
  return (
    <View aria-hidden testID="seasonal-drift" className="absolute inset-0">
      {RESTING_PLACES.map(({size, ...place}, at) => (
        <Animated.View
          key={at}
          style={{
            position: 'absolute',
            ...place,
            animationName: FALL,
            animationDuration: 1600 + 300 * at,
            animationTimingFunction: 'ease-out',
          }}>
          <Motif size={size} color={theme.dye[400]} />
        </Animated.View>
      ))}
    </View>
  );
}

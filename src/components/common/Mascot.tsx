import {useTheme} from '@styles/ThemeContext';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';

const OPEN_EYES = 'M46 73v2.5M70 73v2.5';

const FACES = {
  happy: {eyes: OPEN_EYES, eyeWidth: 6, mouth: 'M53.5 81q4.5 4.5 9 0'},
  proud: {
    eyes: 'M42 76q4-6 8 0M66 76q4-6 8 0',
    eyeWidth: 2.8,
    mouth: 'M53 80.5h10q-.5 6-5 6t-5-6z',
  },
  sleepy: {eyes: 'M42 74q4 4.5 8 0M66 74q4 4.5 8 0', eyeWidth: 2.8, mouth: 'M56 83q2 1.5 4 0'},
  puzzled: {eyes: OPEN_EYES, eyeWidth: 6, mouth: 'M53 84q2.5-3 5-1t5-1'},
};

export type Mood = keyof typeof FACES;

const WRAPS =
  'M21.7 77.2A80 80 0 0 1 90.7 52.7M21.1 68A87 87 0 0 1 85.4 45.2M23.4 57A94 94 0 0 1 76.7 38.1M27.9 71.3A57 57 0 0 1 44.5 104.4M35.1 65.8A66 66 0 0 1 53.8 106.7M43 61.1A75 75 0 0 1 62.8 106.7M51.7 57.2A84 84 0 0 1 71.7 104.4M60.9 54.3A93 93 0 0 1 80.2 99.6M70.9 52.6A102 102 0 0 1 88 91.7M81.4 52A111 111 0 0 1 93.9 78.8';
const LOOP = 'M52 36C60 28 76 22 72 12C69 5 56 6 54 14C52 21 58 29 63 35';
const TAIL = 'M82 98C92 110 104 108 105 99C106 92 112 90 115 94';

/** The loopling: a ball of yarn with its first loop on top. */
export function Mascot({mood, size}: {mood: Mood; size: number}) {
  const {art} = useTheme();
  const {eyes, eyeWidth, mouth} = FACES[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={`${LOOP}${TAIL}`} stroke={art[500]} strokeWidth={4.5} />
          <Circle cx={58} cy={70} r={37} fill={art[400]} stroke={art[500]} strokeWidth={2.5} />
          <Path d={WRAPS} stroke={art[500]} strokeWidth={2.5} />
          <Ellipse
            cx={58}
            cy={78}
            rx={25}
            ry={17}
            fill={art[100]}
            stroke={art[500]}
            strokeWidth={2.5}
          />
          <Path d="M39 82h3M74 82h3" stroke={art[300]} strokeWidth={5} />
          <Path d={eyes} stroke={art[950]} strokeWidth={eyeWidth} />
          <Path
            d={mouth}
            stroke={art[950]}
            strokeWidth={2.4}
            fill={mood === 'proud' ? art[950] : 'none'}
          />
        </G>
      </Svg>
    </View>
  );
}

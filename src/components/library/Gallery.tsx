import {LoadingState} from '@components/common';
import {COLUMN_WIDTH} from '@styles/layout';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Picture} from './Picture';

/** The page's padding and the card's border, on both sides. */
const FRAME = 34;
const ROOM_FOR_TWO = 520;

/** Square pictures to swipe through, the close-up last. A wide window shows two at a time. */
export function Gallery({uris}: {uris: readonly (string | undefined)[]}) {
  const {t} = useTranslation();
  const {dye} = useTheme();
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const [measured, setMeasured] = useState(0);
  const expected = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - FRAME;
  const width = measured || expected;
  const abreast = width >= ROOM_FOR_TWO ? 2 : 1;
  const side = width / abreast;
  const isCloseUp = (at: number) => at === uris.length - 1;
  const nameOf = (at: number) =>
    t(`library.pattern.${isCloseUp(at) ? 'closeUp' : 'picture'}`, {number: at + 1});

  return (
    <View onLayout={({nativeEvent}) => setMeasured(nativeEvent.layout.width)}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => setShown(Math.round(nativeEvent.contentOffset.x / side))}>
        {uris.map((uri, at) => (
          <View key={at} style={{width: side, height: side}}>
            <Picture
              uri={uri}
              className="flex-1"
              meanwhile={isCloseUp(at) && <LoadingState message={t('library.pattern.drawing')} />}
            />
          </View>
        ))}
      </ScrollView>
      {uris.length > abreast && (
        <View className="absolute bottom-3 right-3 max-w-[90%] flex-row flex-wrap justify-end gap-2">
          {uris.map((uri, at) => (
            <Pressable
              key={at}
              role="radio"
              aria-checked={at === shown}
              aria-label={nameOf(at)}
              onPress={() => strip.current?.scrollTo({x: at * side, animated})}
              className={clsx(
                'h-12 w-12 rounded-xl p-0.5 active:opacity-70',
                at === shown ? 'bg-dye-600' : 'bg-surface',
              )}>
              <Picture
                uri={uri}
                className="flex-1 rounded-[10px]"
                meanwhile={isCloseUp(at) && <ZoomIn size={22} color={dye[700]} />}
              />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

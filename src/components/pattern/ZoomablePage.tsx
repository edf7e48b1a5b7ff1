import {RoundButton} from '@components/common';
import {Image} from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ZOOM = {most: 6, doubleTap: 2.5, button: 1.6};
const SWIPE_DISTANCE = 60;

interface Props {
  uri: string;
  label: string;
  /** A swipe across the whole page. */
  onTurn(by: number): void;
}

/** Pinch, double-tap or use the buttons to zoom; drag to move about. */
export function ZoomablePage({uri, label, onTurn}: Props) {
  const {t} = useTranslation();
  const [{width, height}, setFrame] = useState({width: 0, height: 0});
  const [aspect, setAspect] = useState(1);
  const view = useSharedValue({scale: 1, x: 0, y: 0});
  const pageWidth = Math.min(width, height * aspect);

  function keptInFrame(scale: number, x: number, y: number) {
    'worklet';
    const slackX = Math.max(pageWidth * scale - width, 0) / 2;
    const slackY = Math.max((pageWidth / aspect) * scale - height, 0) / 2;
    return {scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY)};
  }

  /** What is under the given point of the frame stays there. */
  function zoomed(by: number, atX: number, atY: number) {
    'worklet';
    const from = view.get();
    const scale = clamp(from.scale * by, 1, ZOOM.most);
    const growth = scale / from.scale;
    const x = atX - width / 2;
    const y = atY - height / 2;
    return keptInFrame(scale, x + (from.x - x) * growth, y + (from.y - y) * growth);
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      view.set(zoomed(scaleChange, focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = view.get();
        view.set(keptInFrame(scale, x + changeX, y + changeY));
      }),
    Gesture.Pan()
      .maxPointers(1)
      .onEnd(({translationX}, completed) => {
        if (completed && view.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onTurn, -Math.sign(translationX));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({x, y}) => {
        view.set(withTiming(zoomed(view.get().scale > 1 ? 0 : ZOOM.doubleTap, x, y)));
      }),
  );

  const moved = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const zoomBy = (by: number) => view.set(withTiming(zoomed(by, width / 2, height / 2)));

  return (
    <View className="flex-1 overflow-hidden" onLayout={event => setFrame(event.nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={{flex: 1}}>
          <Animated.View style={[{flex: 1, pointerEvents: 'none'}, moved]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{uri}}
              contentFit="contain"
              // Else it is decoded at the size of the screen, and blurs when zoomed.
              allowDownscaling={false}
              cachePolicy="none"
              onLoad={({source}) => setAspect(source.width / source.height)}
              style={{flex: 1}}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-4 flex-row gap-2">
        <RoundButton
          icon={ZoomOut}
          label={t('patterns.original.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM.button)}
        />
        <RoundButton
          icon={ZoomIn}
          label={t('patterns.original.zoomIn')}
          onPress={() => zoomBy(ZOOM.button)}
        />
      </View>
    </View>
  );
}

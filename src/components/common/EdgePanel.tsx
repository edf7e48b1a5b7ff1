import {useTheme} from '@styles/ThemeContext';
import {LinearGradient} from 'expo-linear-gradient';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {memo, useMemo, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

const TAB = 44;
const DRAG = 16;
const CORNERS = {borderTopRightRadius: 16, borderBottomRightRadius: 16};

interface TabProps {
  label: string;
  icon: LucideIcon;
  open: boolean;
  onToggle(): void;
}

const Tab = memo(function Tab({label, icon, open, onToggle}: TabProps) {
  const {dye} = useTheme();
  const Icon = open ? ChevronLeft : icon;
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(open ? -DRAG : DRAG)
        .onStart(() => onToggle()),
    [open, onToggle],
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={{width: TAB}}>
        <Pressable
          role="button"
          aria-label={label}
          aria-expanded={open}
          onPress={() => onToggle()}
          className="min-h-12 flex-1 items-center justify-center active:opacity-50">
          <Icon size={20} color={dye[open ? 500 : 700]} />
        </Pressable>
      </View>
    </GestureDetector>
  );
});

const Wash = memo(function Wash() {
  const {dye, surface} = useTheme();
  return (
    <LinearGradient
      colors={[dye[200], dye[100], surface]}
      locations={[0, 0.2, 0.6]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 0}}
      style={[StyleSheet.absoluteFill, CORNERS]}
    />
  );
});

/** Slides in from the left edge, away from the plus. Closed, its tab is left to tap or drag. */
export function EdgePanel({
  width,
  children,
  ...tab
}: TabProps & {width: number; children: ReactNode}) {
  const {line} = useTheme();
  const {open} = tab;
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(open ? 0 : TAB - width, {duration: 200})}],
  }));
  return (
    <Animated.View
      style={[
        CORNERS,
        {
          width,
          flexDirection: 'row',
          boxShadow: `0 0 0 1px ${line}, 0 3px 10px rgba(0, 0, 0, 0.1)`,
        },
        slide,
      ]}>
      <Wash />
      <View className="flex-1">{open && children}</View>
      <Tab {...tab} />
    </Animated.View>
  );
}

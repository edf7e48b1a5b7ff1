import type {RowCount} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import {memo, type ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ORIGIN} from './Tiles';
import {TILE, type Sight} from './useSight';
import {GUTTER, type Viewport} from './useViewport';

const LINE = 18;
/** In doublings. A pinch hides numbers that it has stretched further than this. */
const MOST_STRETCH = 0.7;

const styles = StyleSheet.create({
  numeral: {
    position: 'absolute',
    width: GUTTER,
    height: LINE,
    lineHeight: LINE,
    fontSize: 12,
    fontWeight: '600',
    textAlign: 'center',
  },
});

type Edge = 'left' | 'right' | 'bottom';

const Numeral = memo(function Numeral({
  number,
  left,
  bottom,
  warns,
}: {
  number: number;
  left: number;
  bottom: number;
  warns?: boolean;
}) {
  const {muted, premium, premiumSoft} = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.numeral,
        {left, bottom, color: muted},
        warns && number < 100 && {left: left + (GUTTER - LINE) / 2, width: LINE},
        warns && {color: premiumSoft, backgroundColor: premium, borderRadius: LINE / 2},
      ]}>
      {number}
    </Text>
  );
});

/** Lies along an edge of the chart, or of the frame once that edge has slid out of it. */
function Ruler({
  edge,
  viewport,
  size,
  children,
}: {
  edge: Edge;
  viewport: Viewport;
  size: number;
  children: ReactNode;
}) {
  const {page} = useTheme();
  const {cell, left, bottom, width, columns, rows} = viewport;
  const moved = useAnimatedStyle(() => {
    const scale = cell.get() / size;
    const across = {
      left: Math.max(GUTTER, left.get()) - GUTTER * scale,
      right: Math.min(width - GUTTER, left.get() + columns * cell.get()),
      bottom: left.get(),
    };
    const up = edge === 'bottom' ? Math.max(0, bottom.get() - (LINE + 2) * scale) : bottom.get();
    const opacity = Math.abs(Math.log2(scale)) > MOST_STRETCH ? 0 : 1;
    return {opacity, transform: [{translateX: across[edge]}, {translateY: -up}, {scale}]};
  });
  const strip =
    edge === 'bottom'
      ? {width: columns * size, height: LINE + 2}
      : {width: GUTTER, height: rows * size};
  return (
    <Animated.View style={[ORIGIN, moved]}>
      <View className="web:will-change-transform" style={[ORIGIN, strip, {backgroundColor: page}]}>
        {children}
      </View>
    </Animated.View>
  );
}

interface Props {
  viewport: Viewport;
  sight: Sight;
  counts: (RowCount | null)[];
  /** The rows that start at the left: the even ones, the odd ones or none. */
  leftParity: 0 | 1 | null;
}

/** Each row's number stands where the row starts. Stitches count from the right. */
export const Rulers = memo(function Rulers({viewport, sight, counts, leftParity}: Props) {
  const size = sight.rulerCell;
  const span = TILE / sight.tileCell;
  const inSight = (from: number, to: number, length: number) =>
    Array.from({length}, (_, at) => at).slice(from * span, (to + 1) * span);
  const spacing = (room: number) => [1, 5, 25].find(step => step * size >= room) ?? 75;

  const rowNumbers = (edge: Edge) =>
    inSight(sight.bottom, sight.top, viewport.rows).map(y => {
      const row = counts[y];
      if (!row || (row.number % 2 === leftParity) !== (edge === 'left')) return null;
      if (row.number % spacing(15) !== 0) return null;
      return (
        <Numeral
          key={y}
          number={row.number}
          left={0}
          bottom={(y + 0.5) * size - LINE / 2}
          warns={row.misfit !== null}
        />
      );
    });
  const stitchNumbers = inSight(sight.left, sight.right, viewport.columns)
    .filter(x => (viewport.columns - x) % spacing(viewport.columns < 100 ? 22 : 30) === 0)
    .map(x => (
      <Numeral
        key={x}
        number={viewport.columns - x}
        left={(x + 0.5) * size - GUTTER / 2}
        bottom={0}
      />
    ));

  const edges: Edge[] = viewport.isStrip ? ['right'] : ['bottom', 'right'];
  if (leftParity !== null) edges.push('left');
  return edges.map(edge => (
    <Ruler key={`${edge} ${size}`} edge={edge} viewport={viewport} size={size}>
      {edge === 'bottom' ? stitchNumbers : rowNumbers(edge)}
    </Ruler>
  ));
});

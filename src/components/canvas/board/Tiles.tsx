import {widthOf, type Area, type Chart} from '@loopling/craft';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ChartPart} from './ChartPart';
import {TILE, type Sight} from './useSight';
import type {Viewport} from './useViewport';

/** Below this a symbol cannot be made out. */
const SMALLEST_SYMBOL = 16;
const WIDEST_CABLE = 6;

/** It has no size, so it scales about the frame's bottom left corner. */
export const ORIGIN = {position: 'absolute', left: 0, bottom: 0, width: 0, height: 0} as const;

/** Where an area lies, from the chart's bottom left corner. */
export const placeOf = ({left, right, bottom, top}: Area, cell: number) =>
  ({
    position: 'absolute',
    left: left * cell,
    bottom: bottom * cell,
    width: (right - left + 1) * cell,
    height: (top - bottom + 1) * cell,
  }) as const;

interface TileProps extends Area {
  chart: Chart;
  cell: number;
}

function looksTheSame(before: TileProps, {chart, left, right, bottom, top}: TileProps) {
  if (before.right !== right || before.top !== top || before.chart.yarns !== chart.yarns)
    return false;
  const shown = (row = '') => row.slice(Math.max(0, left - WIDEST_CABLE), right + 1);
  for (let y = bottom; y <= top; y++) {
    const [old, row] = [before.chart.rows[y], chart.rows[y]];
    if (old !== row && shown(old) !== shown(row)) return false;
  }
  return true;
}

const Tile = memo(function Tile({chart, cell, ...area}: TileProps) {
  return (
    <View style={placeOf(area, cell)} className="web:contain-strict">
      <ChartPart
        chart={chart}
        area={area}
        cell={cell}
        detail={cell < SMALLEST_SYMBOL ? 'afar' : 'symbols'}
      />
    </View>
  );
}, looksTheSame);

interface Props {
  chart: Chart;
  viewport: Viewport;
  sight: Sight;
  children: ReactNode;
}

/** The tiles in sight. Key it by `sight.tileCell`, so that tiles and scale change in one frame. */
export function Tiles({chart, viewport: {cell, left, bottom}, sight, children}: Props) {
  const {tileCell} = sight;
  const moved = useAnimatedStyle(() => ({
    transform: [
      {translateX: left.get()},
      {translateY: -bottom.get()},
      {scale: cell.get() / tileCell},
    ],
  }));

  const span = TILE / tileCell;
  const [columns, rows] = [widthOf(chart), chart.rows.length];
  const tiles = [];
  for (let y = sight.bottom * span; y <= sight.top * span && y < rows; y += span)
    for (let x = sight.left * span; x <= sight.right * span && x < columns; x += span)
      tiles.push(
        <Tile
          key={`${x} ${y}`}
          chart={chart}
          cell={tileCell}
          left={x}
          right={Math.min(x + span, columns) - 1}
          bottom={y}
          top={Math.min(y + span, rows) - 1}
        />,
      );

  return (
    <Animated.View style={[ORIGIN, moved]}>
      <View style={ORIGIN} className="web:will-change-transform">
        {tiles}
        {children}
      </View>
    </Animated.View>
  );
}

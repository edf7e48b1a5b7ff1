import type {Square} from '@loopling/craft';
import {useEffect, useMemo} from 'react';
import {clamp, useSharedValue, withDecay, withTiming} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

/** Room round the chart for its numbers. */
export const GUTTER = 28;
const CELL = {opening: {least: 26, most: 52}, most: 88};
/** How far a pinch stretches what is drawn before it is drawn afresh. */
const STRETCH = {least: 0.5, most: 3};
/** A lower frame gives all its height to rows, and has no stitch numbers. */
const STRIP_BELOW = 120;

export interface Size {
  width: number;
  height: number;
}

function within(value: number, range: [number, number]) {
  'worklet';
  return clamp(value, range[0], range[1]);
}

export type Viewport = ReturnType<typeof useViewport>;

/** Where a chart lies in its frame. It moves on the UI thread. */
export function useViewport({width, height}: Size, columns: number, rows: number) {
  const isStrip = height < STRIP_BELOW;
  const floor = isStrip ? 0 : GUTTER;
  const [roomAcross, roomUp] = [width - 2 * GUTTER, height - 1.5 * floor];
  const fitting = Math.max(0.5, Math.min(roomAcross / columns, roomUp / rows, CELL.opening.most));
  const opening = Math.max(fitting, CELL.opening.least);
  const cell = useSharedValue(opening);
  const settledCell = useSharedValue(opening);
  // From the frame's bottom left corner to the chart's. It opens where row 1 starts.
  const [spareAcross, spareUp] = [roomAcross - columns * opening, roomUp - rows * opening];
  const left = useSharedValue(GUTTER + Math.min(spareAcross, spareAcross / 2));
  const bottom = useSharedValue(floor + Math.max(0, spareUp / 2));

  const viewport = useMemo(() => {
    /** A chart that fits is centred, and a larger one stops at its edges. */
    function travel(margin: number, room: number, cells: number): [number, number] {
      'worklet';
      const spare = room - cells * cell.get();
      return [margin + Math.min(spare, spare / 2), margin + Math.max(0, spare / 2)];
    }

    function moveBy(right: number, down: number) {
      'worklet';
      left.set(within(left.get() + right, travel(GUTTER, roomAcross, columns)));
      bottom.set(within(bottom.get() - down, travel(floor, roomUp, rows)));
    }

    function settle() {
      'worklet';
      settledCell.set(cell.get());
    }

    /** What is under the given point of the frame stays there. */
    function stretchBy(factor: number, x: number, y: number) {
      'worklet';
      const size = clamp(cell.get() * factor, Math.min(fitting, CELL.opening.least), CELL.most);
      const growth = size / cell.get() - 1;
      const stretch = size / settledCell.get();
      cell.set(size);
      if (stretch < STRETCH.least || stretch > STRETCH.most) settle();
      moveBy((left.get() - x) * growth, (height - y - bottom.get()) * growth);
    }

    function zoomBy(factor: number, x: number, y: number) {
      'worklet';
      stretchBy(factor, x, y);
      settle();
    }

    function showAll() {
      'worklet';
      cell.set(fitting);
      settle();
      moveBy(0, 0);
    }

    function glide(velocityX: number, velocityY: number) {
      'worklet';
      left.set(withDecay({velocity: velocityX, clamp: travel(GUTTER, roomAcross, columns)}));
      bottom.set(withDecay({velocity: -velocityY, clamp: travel(floor, roomUp, rows)}));
    }

    /** Brings the start of a row into view. */
    function showRow(y: number, startsAtLeft: boolean) {
      'worklet';
      left.set(withTiming(travel(GUTTER, roomAcross, columns)[startsAtLeft ? 1 : 0]));
      const middle = floor + roomUp / 2 - (y + 0.5) * cell.get();
      bottom.set(withTiming(within(middle, travel(floor, roomUp, rows))));
    }

    function squareAt(x: number, y: number): Square {
      'worklet';
      return {
        x: Math.floor((x - left.get()) / cell.get()),
        y: Math.floor((height - y - bottom.get()) / cell.get()),
      };
    }

    const moves = {moveBy, stretchBy, settle, zoomBy, showAll, glide, showRow};
    return {
      ...moves,
      squareAt,
      cell,
      settledCell,
      left,
      bottom,
      width,
      height,
      columns,
      rows,
      isStrip,
    };
  }, [
    settledCell,
    cell,
    left,
    bottom,
    width,
    height,
    columns,
    rows,
    roomAcross,
    roomUp,
    fitting,
    floor,
    isStrip,
  ]);

  useEffect(() => scheduleOnUI(viewport.moveBy, 0, 0), [viewport]);

  return viewport;
}

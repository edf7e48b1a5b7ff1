import {startTransition, useCallback, useState} from 'react';
import {clamp, useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Viewport} from './useViewport';

/** Android gives each Svg a bitmap of its own size, so a chart is drawn in squares of this side. */
export const TILE = 256;
/** Tiles this near to the frame are drawn before they slide in. */
const READY = 40;

/** What is in view, rounded so that it changes only now and then while the chart moves. */
export interface Sight {
  /** The cell sizes at which tiles and numbers are drawn. A transform makes up the difference. */
  tileCell: number;
  rulerCell: number;
  /** In tiles. */
  left: number;
  right: number;
  bottom: number;
  top: number;
}

function covers(drawn: Sight | null, needed: Sight) {
  'worklet';
  return (
    drawn?.tileCell === needed.tileCell &&
    drawn.rulerCell === needed.rulerCell &&
    drawn.left <= needed.left &&
    drawn.right >= needed.right &&
    drawn.bottom <= needed.bottom &&
    drawn.top >= needed.top
  );
}

/** All that React hears of a moving chart. */
export function useSight({cell, settledCell, left, bottom, width, height}: Viewport) {
  const [sight, setSight] = useState<Sight | null>(null);
  // New tiles are drawn between frames, while the old ones go on moving.
  const show = useCallback((next: Sight) => startTransition(() => setSight(next)), []);
  const told = useSharedValue<Sight | null>(null);
  useAnimatedReaction(
    (): Sight => {
      const octaves = Math.log2(Math.min(cell.get(), settledCell.get()));
      const tileCell = 2 ** clamp(Math.round(octaves), 1, 6);
      const side = (TILE * cell.get()) / tileCell;
      return {
        tileCell,
        rulerCell: 2 ** (Math.round(2 * Math.log2(settledCell.get())) / 2),
        left: Math.max(0, Math.floor((-READY - left.get()) / side)),
        right: Math.floor((width + READY - left.get()) / side),
        bottom: Math.max(0, Math.floor((-READY - bottom.get()) / side)),
        top: Math.floor((height + READY - bottom.get()) / side),
      };
    },
    now => {
      if (covers(told.get(), now)) return;
      told.set(now);
      scheduleOnRN(show, now);
    },
  );

  return sight;
}

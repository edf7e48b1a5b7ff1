import type {Square} from '@loopling/craft';
import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Viewport} from './useViewport';

export type Trace = {kind: 'land' | 'move'; at: Square} | {kind: 'lift' | 'cancel'};

/** A finger that has moved less than this may be the first of two, so nothing is drawn yet. */
const SLOP = 8;
const LONGEST_TAP_MS = 1_500;

/**
 * One finger traces, or pans where nothing listens to traces. Two pan and zoom. A second finger
 * cancels the trace, and none starts again until every finger has lifted.
 */
export function useChartGestures(viewport: Viewport, onTrace?: (trace: Trace) => void) {
  const phase = useSharedValue<'landed' | 'tracing' | 'panning' | 'over'>('over');
  const square = useSharedValue<Square>({x: 0, y: 0});

  return useMemo(() => {
    const {squareAt, moveBy, stretchBy, settle, glide} = viewport;

    function send(trace: Trace) {
      'worklet';
      if (onTrace) scheduleOnRN(onTrace, trace);
    }

    function startPanning() {
      'worklet';
      if (phase.get() === 'tracing') send({kind: 'cancel'});
      phase.set('panning');
    }

    function traceTo(at: Square) {
      'worklet';
      if (phase.get() === 'landed') send({kind: 'land', at: square.get()});
      else if (phase.get() !== 'tracing') return;
      phase.set('tracing');
      if (at.x !== square.get().x || at.y !== square.get().y) send({kind: 'move', at});
      square.set(at);
    }

    function finishTrace(kept: boolean) {
      'worklet';
      if (phase.get() !== 'tracing') return;
      phase.set('over');
      send({kind: kept ? 'lift' : 'cancel'});
    }

    return Gesture.Simultaneous(
      Gesture.Pan()
        .minDistance(SLOP)
        .averageTouches(true)
        // Not `maxPointers`: iOS would go on drawing with the first finger and ignore the second.
        .onTouchesDown(({numberOfTouches, changedTouches}) => {
          const touch = changedTouches[0];
          if (numberOfTouches > 1 || !touch || !onTrace) return startPanning();
          phase.set('landed');
          square.set(squareAt(touch.x, touch.y));
        })
        .onChange(({x, y, changeX, changeY}) => {
          if (phase.get() === 'panning') moveBy(changeX, changeY);
          else traceTo(squareAt(x, y));
        })
        .onEnd(({x, y, velocityX, velocityY}, completed) => {
          if (!onTrace) glide(velocityX, velocityY);
          if (phase.get() === 'landed') traceTo(squareAt(x, y));
          finishTrace(completed);
        }),
      Gesture.Tap()
        .maxDistance(SLOP)
        .maxDuration(LONGEST_TAP_MS)
        .onEnd((_, completed) => {
          if (phase.get() !== 'landed') return;
          traceTo(square.get());
          finishTrace(completed);
        }),
      Gesture.Pinch()
        .onStart(startPanning)
        .onChange(({scaleChange, focalX, focalY}) => stretchBy(scaleChange, focalX, focalY))
        .onEnd(settle),
    );
  }, [viewport, onTrace, phase, square]);
}

import {useCallback} from 'react';
import {Platform, type View} from 'react-native';
import type {Viewport} from './useViewport';

const PIXELS_TO_DOUBLE = 200;

/** A ref for the frame. In a browser the wheel scrolls the chart, and zooms it with Control held. */
export const useWheel = ({moveBy, zoomBy}: Viewport) =>
  useCallback(
    (view: View | null) => {
      if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
      const frame: HTMLElement = view;
      frame.onwheel = event => {
        event.preventDefault();
        const {left, top} = frame.getBoundingClientRect();
        if (event.ctrlKey || event.metaKey)
          zoomBy(
            2 ** (-event.deltaY / PIXELS_TO_DOUBLE),
            event.clientX - left,
            event.clientY - top,
          );
        else moveBy(-event.deltaX, -event.deltaY);
      };
    },
    [moveBy, zoomBy],
  );

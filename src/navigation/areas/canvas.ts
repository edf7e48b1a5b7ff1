import {CanvasScreen} from '@screens/CanvasScreen';

export const canvasScreens = {
  // iOS would take a stroke to the right as a swipe back.
  Canvas: {screen: CanvasScreen, linking: 'canvas/:designId', options: {gestureEnabled: false}},
};

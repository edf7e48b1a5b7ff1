import {AppState as NativeAppState} from 'react-native';
import type {AppState} from '../services';

export const deviceAppState: AppState = {
  subscribe(listener) {
    let inForeground = NativeAppState.currentState !== 'background';
    const subscription = NativeAppState.addEventListener('change', state => {
      if (state !== (inForeground ? 'background' : 'active')) return;
      inForeground = !inForeground;
      listener(inForeground);
    });
    return () => subscription.remove();
  },
};

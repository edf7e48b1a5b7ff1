import {useKeyEventListener} from 'expo-key-event';
import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';

type KeyCommand = 'row' | 'rowBack' | 'stitch' | 'stitchBack';

const KEYS: Record<string, KeyCommand> = {
  ArrowRight: 'row',
  PageDown: 'row',
  Space: 'row',
  Enter: 'row',
  ArrowLeft: 'rowBack',
  PageUp: 'rowBack',
  Backspace: 'rowBack',
  ArrowUp: 'stitch',
  ArrowDown: 'stitchBack',
};
const PEDAL_KEYS: typeof KEYS = {...KEYS, ArrowDown: 'row', ArrowUp: 'rowBack'};

/** Keyboards and page-turners. It lets go of the keys while a dialog or another screen needs them. */
export function useKeys(
  listening: boolean,
  arrowsCountRows: boolean,
  enter: (input: {kind: KeyCommand}) => void,
) {
  const listener = useRef<ReturnType<typeof useKeyEventListener>>(null);
  const keys = useKeyEventListener(
    ({key, repeat, altKey, ctrlKey, metaKey}) => {
      const kind = (arrowsCountRows ? PEDAL_KEYS : KEYS)[key];
      if (!listening || !kind || altKey || ctrlKey || metaKey) return;
      if (!repeat) enter({kind});
      // Android also takes an arrow as a request to move the focus off the view that listens.
      if (Platform.OS === 'android' && key.startsWith('Arrow')) {
        listener.current?.stopListening();
        listener.current?.startListening();
      }
    },
    {listenOnMount: listening, captureModifiers: true, preventReload: true},
  );

  useEffect(() => {
    listener.current = keys;
  });
}

import {useIsFocused} from '@react-navigation/native';
import {useKeyEventListener} from 'expo-key-event';

/** Actions by key, such as `KeyP` or `Command+Shift+KeyZ`. Control serves as Command. */
export function useShortcuts(enabled: boolean, actions: Record<string, () => unknown>) {
  const listening = useIsFocused() && enabled;
  useKeyEventListener(
    ({key, ctrlKey, metaKey, shiftKey}) => {
      const held = ctrlKey || metaKey ? (shiftKey ? 'Command+Shift+' : 'Command+') : '';
      if (listening) actions[held + key]?.();
    },
    {listenOnMount: listening, captureModifiers: true, preventReload: true},
  );
}

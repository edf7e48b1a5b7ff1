import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {RoundButton} from './RoundButton';

/** A list's main action. `LIST_PADDING` keeps the last card clear of it. */
export function FloatingButton(props: Omit<ComponentProps<typeof RoundButton>, 'size'>) {
  return (
    <View
      className="absolute bottom-5 right-6 rounded-full"
      style={{boxShadow: '0 3px 10px rgba(0, 0, 0, 0.16)'}}>
      <RoundButton tone="accent" {...props} size={64} />
    </View>
  );
}

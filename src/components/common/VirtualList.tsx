import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * FlashList drops the layouts of removed items while it renders. When React pauses a deferred
 * render, a cell that is still on screen can report its size, and the list throws.
 */
function Cell({onLayout, ...props}: ViewProps) {
  return (
    <View
      {...props}
      onLayout={event => {
        try {
          onLayout?.(event);
        } catch (error) {
          if (!String(error).includes('not enough layouts')) throw error;
        }
      }}
    />
  );
}

export function VirtualList<Item>(props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}

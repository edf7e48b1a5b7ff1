import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {COLUMN, LIST_PADDING} from '@styles/layout';
import clsx from 'clsx';
import type {Ref} from 'react';
import {View} from 'react-native';
import {VirtualList} from './VirtualList';

const Gap = () => <View className="h-3" />;

/** A virtualised column of cards. */
export function CardList<Item>(props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}) {
  return (
    <View className={clsx(COLUMN, 'flex-1')}>
      <VirtualList
        contentContainerStyle={LIST_PADDING}
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        // Otherwise a card that sorts to the top arrives out of sight.
        maintainVisibleContentPosition={{disabled: true}}
        {...props}
      />
    </View>
  );
}

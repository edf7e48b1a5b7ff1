import {CardList} from '@components/common';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import type {Entry} from '@utils/pattern/outline';
import type {Ref} from 'react';

const PADDING = {padding: 16, paddingBottom: 32};
const keyOf = ({key}: Entry) => key;
const kindOf = ({kind}: Entry) => kind;

/** A pattern's pieces, steps and lines, which join up into cards. */
export function StepList(props: FlashListProps<Entry> & {ref?: Ref<FlashListRef<Entry>>}) {
  return (
    <CardList
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={null}
      keyExtractor={keyOf}
      getItemType={kindOf}
      {...props}
    />
  );
}

import {VirtualList} from '@components/common';
import type {PatternCard} from '@loopling/contract';
import type {FlashListRef} from '@shopify/flash-list';
import {GRID, GRID_WIDTH} from '@styles/layout';
import clsx from 'clsx';
import {useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {PatternTile, type Tiles} from './PatternTile';

interface Props {
  cards: readonly PatternCard[];
  tiles: Tiles;
  header: ReactElement;
  empty?: ReactElement;
  /** The grid returns to its top whenever this changes. */
  view?: unknown;
}

const TILE = {roomy: 190, narrowest: 110};
/** More than the largest tablet shows. */
const SCREENFUL = 60;
const CELL = {flexGrow: 1, padding: 6};
const PADDING = {paddingHorizontal: 10, paddingBottom: 10};
const FULL_WIDTH = {marginHorizontal: -10};
const IN_PLACE = {disabled: true};

/** Two on a phone, unless its text is very large, and more on a tablet. */
function columnsFor(width: number, fontScale: number) {
  const room = Math.min(width, GRID_WIDTH) / Math.max(fontScale, 1);
  return Math.max(room < 2 * TILE.narrowest ? 1 : 2, Math.floor(room / TILE.roomy));
}

export function PatternGrid({cards, tiles, header, empty, view}: Props) {
  const {width, fontScale} = useWindowDimensions();
  const list = useRef<FlashListRef<PatternCard>>(null);
  // While the user types or filters, only the cards in sight are laid out and drawn.
  const [scrolled, setScrolled] = useState<{view: unknown}>();
  const browsing = scrolled !== undefined && scrolled.view === view;
  const laidOut = useMemo(() => (browsing ? cards : cards.slice(0, SCREENFUL)), [browsing, cards]);
  const offset = useRef(0);
  useLayoutEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({offset: 0, animated: false});
  }, [view]);

  const renderItem = useCallback(
    ({item}: {item: PatternCard}) => (
      <View style={CELL}>
        <PatternTile card={item} tiles={tiles} />
      </View>
    ),
    [tiles],
  );

  return (
    <View className={clsx(GRID, 'flex-1')}>
      <VirtualList
        ref={list}
        testID="pattern-grid"
        data={laidOut}
        drawDistance={browsing ? undefined : 0}
        onScroll={({nativeEvent}) => {
          offset.current = nativeEvent.contentOffset.y;
          if (!browsing && offset.current > 0) setScrolled({view});
        }}
        renderItem={renderItem}
        numColumns={columnsFor(width, fontScale)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={FULL_WIDTH}
        ListEmptyComponent={empty}
        contentContainerStyle={PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={IN_PLACE}
      />
    </View>
  );
}

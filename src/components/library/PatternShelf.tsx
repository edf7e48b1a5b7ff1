import type {PatternCard} from '@loopling/contract';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {PatternTile, type Tiles} from './PatternTile';

/** There is room for a two-line title, so the shelf does not grow as one comes into view. */
const TILE = {width: 160, words: 80};
const PADDING = {paddingHorizontal: 10};

export function PatternShelf({cards, tiles}: {cards: readonly PatternCard[]; tiles: Tiles}) {
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const width = TILE.width * Math.sqrt(scale);
  const size = {width, minHeight: width + TILE.words * scale};
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={cards}
        initialNumToRender={3}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={PADDING}
        renderItem={({item}) => (
          <View className="mx-1.5" style={size}>
            <PatternTile card={item} tiles={tiles} />
          </View>
        )}
      />
    </View>
  );
}

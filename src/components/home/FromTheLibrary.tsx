import {Banner, LoadingState, Section} from '@components/common';
import {PatternTile, type Tiles} from '@components/library';
import type {Shelves} from '@hooks/home/useShelves';
import type {PatternCard} from '@loopling/contract';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {CollectionCard} from './CollectionCard';

/** There is room for a two-line title, so the shelf does not grow as one comes into view. */
const TILE = {width: 160, words: 80};
const PADDING = {paddingHorizontal: 10};

function Shelf({cards, tiles}: {cards: readonly PatternCard[]; tiles: Tiles}) {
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

function Waiting({state, onRetry}: Shelves['feed']) {
  const {t} = useTranslation();
  if (state === 'fresh') return null;
  if (state === 'loading') return <LoadingState message={t('library.loading')} />;
  return state === 'offline' ? (
    <Banner kind="offline" message={t('home.offline')} />
  ) : (
    <Banner
      kind="warning"
      message={t('home.failed')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

/** The collections in season, this week's patterns and the ten-minute ones. */
export function FromTheLibrary({collections, rows, tiles, ...shelves}: Shelves) {
  const {t} = useTranslation();
  if (!shelves.hasCards) return <Waiting {...shelves.feed} />;
  return (
    <>
      {collections.map(({collection, covers}, at) => (
        <CollectionCard
          key={collection.id}
          collection={collection}
          covers={covers.map(tiles.coverOf)}
          leading={at === 0}
          onPress={() => shelves.onOpenCollection(collection.id)}
        />
      ))}
      {(['new', 'quick'] as const)
        .filter(name => rows[name].length > 0)
        .map(name => (
          <Section
            key={name}
            title={t(`home.shelf.${name}`)}
            link={{label: t('common.seeAll'), onPress: () => shelves.onSeeAll(name)}}>
            <Shelf cards={rows[name]} tiles={tiles} />
          </Section>
        ))}
    </>
  );
}

import {Banner, LoadingState, Section} from '@components/common';
import {PatternShelf} from '@components/library';
import type {Shelves} from '@hooks/home/useShelves';
import {useTranslation} from 'react-i18next';
import {CollectionCard} from './CollectionCard';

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
            <PatternShelf cards={rows[name]} tiles={tiles} />
          </Section>
        ))}
    </>
  );
}

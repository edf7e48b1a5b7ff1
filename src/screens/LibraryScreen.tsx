import {EmptyState, Page, Screen, SearchField} from '@components/common';
import {FilterBar, NoCards, PatternGrid, ResultsBar, StaleBanner} from '@components/library';
import {useLibrary, type LibraryParams} from '@hooks/library/useLibrary';
import {MyPatternsButton} from '@navigation/MyPatternsButton';
import {ProfileButton} from '@navigation/ProfileButton';
import type {StaticScreenProps} from '@react-navigation/native';
import {GRID} from '@styles/layout';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function Browser({params}: {params: LibraryParams}) {
  const {t} = useTranslation();
  const library = useLibrary(params);
  const {feed, found, tiles, query} = library;

  if (!library.hasCards)
    return (
      <Page>
        <NoCards {...feed} />
      </Page>
    );

  return (
    <>
      <View className={clsx(GRID, 'px-4 pb-2 pt-3')}>
        <SearchField label={t('library.search')} value={query} onChangeText={library.setQuery} />
      </View>
      <PatternGrid
        cards={found}
        tiles={tiles}
        view={library.view}
        header={
          <>
            <StaleBanner {...feed} />
            <FilterBar
              filters={library.filters}
              emblems={library.emblems}
              tiles={tiles}
              onChange={library.filterBy}
            />
            <ResultsBar
              count={found.length}
              sort={library.sort}
              searching={query.trim() !== ''}
              onSort={library.setSort}
            />
          </>
        }
        empty={
          <EmptyState
            mood="puzzled"
            title={t('library.noMatch.title')}
            message={t('library.noMatch.message')}
            actions={[{label: t('library.noMatch.clear'), onPress: library.clear}]}
          />
        }
      />
    </>
  );
}

export function LibraryScreen({route}: StaticScreenProps<LibraryParams>) {
  const {t} = useTranslation();
  const actions = (
    <>
      <MyPatternsButton />
      <ProfileButton />
    </>
  );
  return (
    <Screen title={t('common.tabs.Library')} actions={actions}>
      <Browser params={route.params} />
    </Screen>
  );
}

import {AppText, EmptyState, Page, Screen} from '@components/common';
import {NoCards, PatternGrid} from '@components/library';
import {useCollection} from '@hooks/library/useCollection';
import type {StaticScreenProps} from '@react-navigation/native';
import {formatDay, noonOf} from '@utils/dates';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function CollectionScreen({route}: StaticScreenProps<{collectionId: string}>) {
  const {t} = useTranslation();
  const {shown, hasCards, feed, tiles, browse, back} = useCollection(route.params.collectionId);

  if (!shown)
    return (
      <Screen title={t('library.collection.title')} onBack={back}>
        <Page>
          {hasCards ? (
            <EmptyState
              mood="sleepy"
              title={t('library.collection.over')}
              message={t('library.collection.overMessage')}
              actions={[{label: t('projects.browse'), onPress: browse}]}
            />
          ) : (
            <NoCards {...feed} />
          )}
        </Page>
      </Screen>
    );

  const {collection, members} = shown;
  const extent = [
    t('library.count', {count: members.length}),
    t('library.collection.until', {day: formatDay(noonOf(collection.endsOn))}),
  ];
  const header = (
    <View className="mx-4 mb-2.5 mt-4 gap-1 rounded-2xl bg-dye-200 p-5">
      <AppText role="heading" aria-level={2} variant="figure" colour="onDye">
        {collection.title}
      </AppText>
      <AppText colour="onDye">{collection.description}</AppText>
      <AppText variant="label" colour="dye" className="mt-1">
        {extent.join(' · ')}
      </AppText>
    </View>
  );
  return (
    <Screen title={t('library.collection.title')} onBack={back}>
      <PatternGrid cards={members} tiles={tiles} header={header} />
    </Screen>
  );
}

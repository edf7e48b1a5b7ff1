import {AppText, CARD} from '@components/common';
import {Picture} from '@components/library';
import type {Collection} from '@loopling/contract';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

interface Props {
  collection: Collection;
  covers: (string | undefined)[];
  /** The leading collection has a mosaic of covers; any other, one beside its name. */
  leading: boolean;
  onPress(): void;
}

export function CollectionCard({collection, covers: [first, ...others], leading, onPress}: Props) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(CARD, 'active:opacity-70')}>
      {leading && (
        <View className="aspect-[3/2] w-full flex-row gap-0.5 sm:aspect-[3/1]">
          <Picture uri={first} className="flex-[2] sm:flex-[1]" />
          {others.length > 0 && (
            <View className="flex-[1] gap-0.5 sm:flex-[2] sm:flex-row">
              {others.map((uri, at) => (
                <Picture key={at} uri={uri} className="flex-1" />
              ))}
            </View>
          )}
        </View>
      )}
      <View className="flex-row items-center gap-3 p-4">
        {!leading && <Picture uri={first} className="-my-1 -ml-1 h-[76px] w-[76px] rounded-lg" />}
        <View className="flex-1">
          <AppText variant="caption" colour="dye" className="font-semibold">
            {t(leading ? 'home.inSeason' : 'home.alsoInSeason')}
          </AppText>
          <AppText variant={leading ? 'figure' : 'title'} maxFontSizeMultiplier={1.5}>
            {collection.title}
          </AppText>
          {leading && (
            <AppText variant="small" colour="muted">
              {collection.description}
            </AppText>
          )}
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-dye-200">
          <ArrowRight size={22} color={theme.dye[950]} />
        </View>
      </View>
    </Pressable>
  );
}

import {AppText, Chip, MenuChip} from '@components/common';
import {LEVELS, type PatternCard} from '@loopling/contract';
import type {Filters} from '@utils/library/filters';
import clsx from 'clsx';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {CraftChip} from './CraftChip';
import type {Tiles} from './PatternTile';
import {Picture} from './Picture';

interface CategoryProps {
  card: PatternCard;
  uri: string | undefined;
  selected: boolean;
  onChange(change: Partial<Filters>): void;
}

const Category = memo(function Category({card, uri, selected, onChange}: CategoryProps) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="checkbox"
      aria-checked={selected}
      onPress={() => onChange({category: selected ? null : card.category})}
      className={clsx(
        'min-w-[68px] grow items-center gap-1 rounded-xl px-1 py-1.5 active:opacity-70',
        selected ? 'bg-dye-300' : 'bg-transparent',
      )}>
      <Picture uri={uri} className="h-14 w-14 rounded-full border-2 border-surface" />
      <AppText variant="caption" className="font-semibold">
        {t(`common.category.${card.category}`)}
      </AppText>
    </Pressable>
  );
});

interface Props {
  filters: Filters;
  emblems: readonly PatternCard[];
  tiles: Tiles;
  onChange(change: Partial<Filters>): void;
}

const SIDEWAYS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

export const FilterBar = memo(function FilterBar({filters, emblems, tiles, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-2 md:flex-row md:items-center">
      <ScrollView {...SIDEWAYS} contentContainerClassName="grow gap-1 px-4">
        {emblems.map(card => (
          <Category
            key={card.category}
            card={card}
            uri={tiles.coverOf(card)}
            selected={filters.category === card.category}
            onChange={onChange}
          />
        ))}
      </ScrollView>
      <ScrollView {...SIDEWAYS} contentContainerClassName="grow gap-2 px-4 md:justify-end">
        <MenuChip
          label={t('library.filter.level')}
          options={[
            {value: null, label: t('library.filter.anyLevel')},
            ...LEVELS.map(value => ({value, label: t(`common.level.${value}`)})),
          ]}
          value={filters.level}
          onChange={level => onChange({level})}
        />
        <CraftChip value={filters.craft} onChange={craft => onChange({craft})} />
        {(['quick', 'free'] as const).map(name => (
          <Chip
            key={name}
            label={t(`library.filter.${name}`)}
            selected={filters[name]}
            onPress={() => onChange({[name]: !filters[name]})}
          />
        ))}
      </ScrollView>
    </View>
  );
});

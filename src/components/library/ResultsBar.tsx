import {AppText, MenuDialog} from '@components/common';
import {useTheme} from '@styles/ThemeContext';
import {SORTS, type Sort} from '@utils/library/order';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

interface SortProps {
  sort: Sort;
  searching: boolean;
  onSort(sort: Sort): void;
}

const SortButton = memo(function SortButton({sort, searching, onSort}: SortProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const nameOf = (each: Sort) =>
    t(`library.sort.${searching && each === 'featured' ? 'match' : each}`);
  const items = SORTS.map(each => ({
    label: nameOf(each),
    selected: each === sort,
    onPress: () => onSort(each),
  }));
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('library.sortBy')}: ${nameOf(sort)}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 active:opacity-60">
        <ArrowUpDown size={16} color={theme.dye[700]} />
        <AppText variant="label" colour="dye">
          {nameOf(sort)}
        </AppText>
      </Pressable>
      {open && (
        <MenuDialog title={t('library.sortBy')} items={items} onClose={() => setOpen(false)} />
      )}
    </>
  );
});

/** How many patterns were found, and in which order they stand. */
export function ResultsBar({count, ...sorting}: SortProps & {count: number}) {
  const {t} = useTranslation();
  return (
    <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3 px-4">
      <AppText role="status" aria-live="polite" variant="label" colour="muted">
        {t('library.count', {count})}
      </AppText>
      <SortButton {...sorting} />
    </View>
  );
}

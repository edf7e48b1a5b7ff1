import {AppText, Badge, CARD} from '@components/common';
import type {PatternCard} from '@loopling/contract';
import {useTheme} from '@styles/ThemeContext';
import {formatEstimate} from '@utils/dates';
import clsx from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Picture} from './Picture';

export interface Tiles {
  coverOf(card: PatternCard): string | undefined;
  isSaved(card: PatternCard): boolean;
  isLocked(card: PatternCard): boolean;
  onOpen(card: PatternCard): void;
}

export function PremiumBadge({locked}: {locked: boolean}) {
  const {t} = useTranslation();
  return <Badge tone="premium" icon={locked ? Lock : Sparkles} label={t('library.premium')} />;
}

function SavedMark() {
  const {t} = useTranslation();
  const colour = useTheme().dye[600];
  return (
    <View
      role="img"
      aria-label={t('library.saved')}
      className="ml-auto h-7 w-7 items-center justify-center rounded-full bg-surface">
      <Bookmark size={15} color={colour} fill={colour} />
    </View>
  );
}

export const PatternTile = memo(function PatternTile({
  card,
  tiles,
}: {
  card: PatternCard;
  tiles: Tiles;
}) {
  const {t} = useTranslation();
  const level = t(`common.level.${card.level}`);
  const saved = tiles.isSaved(card);
  return (
    <Pressable
      role="button"
      testID="pattern-tile"
      onPress={() => tiles.onOpen(card)}
      className={clsx(CARD, 'grow active:opacity-70')}>
      <Picture uri={tiles.coverOf(card)} className="aspect-square w-full" />
      <AppText variant="label" numberOfLines={2} className="mx-3 mt-2.5">
        {card.title}
      </AppText>
      <AppText variant="caption" colour="muted" className="mx-3 mb-3 mt-0.5">
        {card.minutes > 0 ? `${level} · ${formatEstimate(card.minutes)}` : level}
      </AppText>
      {(card.premium || saved) && (
        <View className="absolute inset-x-2 top-2 flex-row">
          {card.premium && <PremiumBadge locked={tiles.isLocked(card)} />}
          {saved && <SavedMark />}
        </View>
      )}
    </Pressable>
  );
});

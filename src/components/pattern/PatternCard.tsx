import {AppText, CARD, TickMark} from '@components/common';
import {PremiumBadge} from '@components/library';
import type {ListedPattern} from '@utils/pattern/listed';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Cover} from './Cover';

interface Props {
  pattern: ListedPattern;
  picture: string | undefined;
  /** Set while several cards are being picked. */
  selected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function PatternCard({pattern, picture, selected, onPress, onLongPress}: Props) {
  const {t} = useTranslation();
  const {title, designer, craft, source} = pattern;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx(CARD, 'flex-row items-center gap-3 p-3 active:opacity-60')}>
      {selected !== undefined && <TickMark ticked={selected} />}
      <Cover uri={picture} chart={pattern.chart} size={76} />
      <View className="flex-1">
        <AppText variant="caption" colour="muted">
          {t(`common.craft.${craft}`)} · {t(`patterns.source.${source}`)}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {designer !== '' && (
          <AppText variant="small" colour="muted" numberOfLines={1}>
            {t('patterns.by', {designer})}
          </AppText>
        )}
        {pattern.locked && <PremiumBadge locked />}
      </View>
    </Pressable>
  );
}

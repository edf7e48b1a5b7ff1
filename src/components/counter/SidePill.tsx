import {AppText} from '@components/common';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

interface Props {
  side: 'right' | 'wrong';
  /** The maker works right-side rows from left to right. */
  mirrored: boolean;
  onPress(): void;
}

const Arrow = memo(function Arrow() {
  return <ArrowLeft size={16} color={useTheme().ink} />;
});

/** The side that faces the maker, with an arrow for the way to read a chart. */
export function SidePill({side, mirrored, onPress}: Props) {
  const {t} = useTranslation();
  const leftwards = (side === 'right') !== mirrored;
  const name = t(`tracker.side.${side}`);
  return (
    <Pressable
      role="button"
      aria-label={t(leftwards ? 'tracker.side.leftwards' : 'tracker.side.rightwards', {side: name})}
      onPress={() => onPress()}
      className="min-h-11 justify-center self-center active:opacity-60">
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-full border border-dye-300 px-3 py-1',
          side === 'right' ? 'bg-dye-300' : 'bg-surface',
        )}>
        <View style={{transform: [{scaleX: leftwards ? 1 : -1}]}}>
          <Arrow />
        </View>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
      </View>
    </Pressable>
  );
}

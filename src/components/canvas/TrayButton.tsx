import {AppText} from '@components/common';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

interface Props extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress(): void;
  /** Or else children, as its picture. */
  icon?: LucideIcon;
  /** Makes it one of several choices. */
  selected?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

/** A picture over a word. */
export function TrayButton({
  label,
  onPress,
  icon: Icon,
  selected,
  disabled,
  onLayout,
  children,
}: Props) {
  const {ink} = useTheme();
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={clsx(
        'h-[60px] min-w-[52px] items-center justify-center rounded-xl border-2 px-1 active:opacity-60',
        selected ? 'border-dye-500 bg-dye-100' : 'border-transparent',
        disabled && 'opacity-40',
      )}>
      <View className="h-8 items-center justify-center">
        {Icon ? <Icon size={24} color={ink} /> : children}
      </View>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}

import {useTheme} from '@styles/ThemeContext';
import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {Pressable} from 'react-native';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Makes it a switch, grey when off. */
  checked?: boolean;
  disabled?: boolean;
  iconSize?: number;
}

/** A bare outline icon with a thumb-sized target. */
export const HeaderButton = memo(function HeaderButton({
  icon: Icon,
  label,
  onPress,
  checked,
  disabled,
  iconSize = 24,
}: Props) {
  const theme = useTheme();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-dye-100">
      <Icon size={iconSize} color={disabled || checked === false ? theme.outline : theme.ink} />
    </Pressable>
  );
});

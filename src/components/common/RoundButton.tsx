import {useTheme} from '@styles/ThemeContext';
import {TONES, type Tone} from '@styles/tones';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

interface Props {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  size?: 44 | 48 | 52 | 64;
  tone?: Tone;
  disabled?: boolean;
  /** Makes it a switch. */
  checked?: boolean;
}

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  size = 48,
  tone = 'soft',
  disabled,
  checked,
}: Props) {
  const theme = useTheme();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={{width: size, height: size}}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-70',
        TONES[tone].fill,
        disabled && 'opacity-40',
      )}>
      <Icon size={size / 2} color={TONES[tone].on(theme)} />
    </Pressable>
  );
}

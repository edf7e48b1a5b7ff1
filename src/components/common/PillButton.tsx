import {useTheme} from '@styles/ThemeContext';
import {TONES, type Tone} from '@styles/tones';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';
import {AppText} from './AppText';

export interface Action {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
}

export function PillButton({
  label,
  onPress,
  icon: Icon,
  tone = 'primary',
  disabled,
  busy,
  className,
}: Action & {className?: string}) {
  const color = TONES[tone].on(useTheme());
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-6 py-2 active:opacity-70',
        TONES[tone].fill,
        disabled && 'opacity-40',
        className,
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <AppText variant="strong" className="shrink text-center" style={{color}}>
        {label}
      </AppText>
    </Pressable>
  );
}

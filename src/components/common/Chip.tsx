import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Pressable} from 'react-native';
import {AppText} from './AppText';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  /** A button opens a menu of choices. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
}

export function Chip({label, selected, onPress, role = 'checkbox', icon}: Props) {
  const theme = useTheme();
  const opensMenu = role === 'button';
  const Icon = selected && !opensMenu ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-checked={opensMenu ? undefined : selected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1 rounded-3xl border px-3.5 py-1 active:opacity-70',
        selected ? 'border-dye-300 bg-dye-300' : 'border-line bg-surface',
      )}>
      {Icon && <Icon size={16} color={theme.ink} />}
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
      {opensMenu && <ChevronDown size={16} color={theme.ink} />}
    </Pressable>
  );
}

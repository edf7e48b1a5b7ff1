import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {Pressable} from 'react-native';
import {AppText} from './AppText';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
}

export function Chip({label, selected, onPress, role = 'checkbox', icon}: Props) {
  const theme = useTheme();
  const Icon = selected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1 rounded-3xl border px-3.5 py-1 active:opacity-70',
        selected ? 'border-dye-300 bg-dye-300' : 'border-line bg-surface',
      )}>
      {Icon && <Icon size={16} color={theme.ink} />}
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

import {useTheme} from '@styles/ThemeContext';
import {TONES, type Tone} from '@styles/tones';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {AppText} from './AppText';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({label, icon: Icon, tone = 'faint'}: Props) {
  const color = TONES[tone].on(useTheme());
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1',
        TONES[tone].fill,
      )}>
      {Icon && <Icon size={13} color={color} />}
      <AppText variant="caption" className="shrink font-semibold" style={{color}}>
        {label}
      </AppText>
    </View>
  );
}

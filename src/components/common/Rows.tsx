import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {CARD} from './Card';

interface Wording {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  danger?: boolean;
}

const ROW = 'min-h-16 flex-row items-center gap-3 px-4 py-3';
const PRESSABLE_ROW = `${ROW} active:bg-dye-50`;

function RowWording({label, detail, icon: Icon, danger}: Wording) {
  const theme = useTheme();
  return (
    <>
      {Icon && (
        <View
          className={clsx(
            'h-10 w-10 items-center justify-center rounded-full',
            danger ? 'bg-dangerSoft' : 'bg-dye-100',
          )}>
          <Icon size={20} color={danger ? theme.danger : theme.dye[700]} />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="strong" colour={danger ? 'danger' : 'ink'}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" colour="muted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

export function FactRow(wording: Wording) {
  return (
    <View accessible className={ROW}>
      <RowWording {...wording} />
    </View>
  );
}

export function LinkRow({onPress, ...wording}: Wording & {onPress(): void}) {
  const theme = useTheme();
  return (
    <Pressable role="button" onPress={() => onPress()} className={PRESSABLE_ROW}>
      <RowWording {...wording} />
      <ChevronRight size={20} color={theme.outline} />
    </Pressable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...wording
}: Wording & {value: boolean; onChange(value: boolean): void}) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={PRESSABLE_ROW}>
      <RowWording {...wording} />
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full px-1',
          value ? 'items-end bg-dye-600' : 'items-start bg-outline',
        )}>
        <View className="h-5 w-5 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}

/** One card of rows. */
export function RowGroup({children}: {children: ReactNode}) {
  return (
    <View className={CARD}>
      {Children.toArray(children).map((row, at) => (
        <View key={at} className={clsx(at > 0 && 'border-t border-line')}>
          {row}
        </View>
      ))}
    </View>
  );
}

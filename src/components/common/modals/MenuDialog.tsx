import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../AppText';
import {Dialog, type DialogProps} from './Dialog';

export interface MenuItem {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Set on every item of a menu that picks one. */
  selected?: boolean;
  danger?: boolean;
}

/** A list of actions or choices. It closes before the picked one runs. */
export function MenuDialog({
  items,
  children,
  ...dialog
}: Omit<DialogProps, 'actions'> & {items: MenuItem[]}) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Dialog
      {...dialog}
      actions={[{label: t('common.close'), tone: 'soft', onPress: dialog.onClose}]}>
      <View className="-mx-3">
        {items.map(({label, onPress, icon: Icon, selected, danger}, at) => (
          <Pressable
            key={at}
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            onPress={() => {
              dialog.onClose();
              onPress();
            }}
            className={clsx(
              'min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 active:bg-dye-200',
              selected && 'bg-dye-100',
            )}>
            {Icon && <Icon size={20} color={danger ? theme.danger : theme.ink} />}
            <AppText colour={danger ? 'danger' : 'ink'} className="flex-1">
              {label}
            </AppText>
            {selected && <Check size={20} color={theme.dye[700]} />}
          </Pressable>
        ))}
      </View>
      {children}
    </Dialog>
  );
}

import {useTheme} from '@styles/ThemeContext';
import {TONES} from '@styles/tones';
import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import type {Action} from './PillButton';

const KINDS = {
  info: {icon: Info, tone: 'surface'},
  success: {icon: CircleCheck, tone: 'success'},
  warning: {icon: TriangleAlert, tone: 'premium'},
  offline: {icon: WifiOff, tone: 'premium'},
  error: {icon: CircleAlert, tone: 'danger'},
} as const;

interface Props {
  kind: keyof typeof KINDS;
  message: string;
  action?: Pick<Action, 'label' | 'onPress'>;
}

export function Banner({kind, message, action}: Props) {
  const {icon: Icon, tone} = KINDS[kind];
  const color = TONES[tone].on(useTheme());
  return (
    <View
      className={clsx(
        'min-h-12 flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-4',
        TONES[tone].fill,
      )}>
      <Icon size={20} color={color} />
      <AppText
        role={kind === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant="small"
        className="min-w-[55%] flex-1 py-3"
        style={{color}}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60">
          <AppText variant="label" className="underline" style={{color}}>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

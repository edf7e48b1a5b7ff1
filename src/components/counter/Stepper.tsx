import {AppText} from '@components/common';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {TOUCH} from './touch';

interface ButtonProps {
  label: string;
  disabled: boolean;
  onStep(by: 1 | -1): void;
}

const StepButton = memo(function StepButton({
  by,
  label,
  disabled,
  strong,
  onStep,
}: ButtonProps & {by: 1 | -1; strong?: boolean}) {
  const {dye} = useTheme();
  const Icon = by > 0 ? Plus : Minus;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      android_disableSound
      onPress={() => onStep(by)}
      className={clsx(
        'justify-center rounded-xl active:bg-dye-300/50',
        by > 0 ? 'flex-1 items-end' : 'w-11 items-center',
      )}>
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center rounded-full',
          by > 0 && (strong ? 'bg-dye-300' : 'bg-dye-200'),
          disabled && 'opacity-40',
        )}>
        <Icon size={22} color={dye[by > 0 ? 950 : 700]} />
      </View>
    </Pressable>
  );
});

interface Props {
  name: string;
  value: number;
  target?: number | null;
  plusLabel: string;
  minusLabel: string;
  canAdd: boolean;
  canTake: boolean;
  strong?: boolean;
  onStep(by: 1 | -1): void;
}

/** A small counter. As with the big one, all of it but the left edge is the plus. */
export const Stepper = memo(function Stepper({
  name,
  value,
  target,
  plusLabel,
  minusLabel,
  canAdd,
  canTake,
  strong,
  onStep,
}: Props) {
  const {t} = useTranslation();
  const reached = Boolean(target) && value === target;
  return (
    <View className="min-h-16 w-1/2 justify-center">
      <View className="absolute inset-0 flex-row pr-1.5">
        <StepButton by={-1} label={minusLabel} disabled={!canTake} onStep={onStep} />
        <StepButton by={1} label={plusLabel} disabled={!canAdd} strong={strong} onStep={onStep} />
      </View>
      <View
        accessible
        role="group"
        aria-label={
          target ? t('tracker.valueOf', {name, value, target}) : t('tracker.value', {name, value})
        }
        className="items-center py-1 pr-1"
        style={TOUCH.through}>
        <AppText
          variant="caption"
          colour="dye"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="max-w-full px-2 font-semibold">
          {name}
        </AppText>
        <AppText
          variant={value > 999 ? 'strong' : 'figure'}
          colour={reached ? 'success' : 'ink'}
          allowFontScaling={false}
          className="leading-7">
          {value}
        </AppText>
        <AppText variant="caption" colour="muted" maxFontSizeMultiplier={1.2}>
          {target ? t('tracker.of', {target}) : ' '}
        </AppText>
      </View>
    </View>
  );
});

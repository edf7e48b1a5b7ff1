import {AppText} from '@components/common';
import {REMINDER_COLOURS} from '@constants/reminderColours';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import ColorPicker, {HueSlider} from 'reanimated-color-picker';

const NAMES = Object.keys(REMINDER_COLOURS) as (keyof typeof REMINDER_COLOURS)[];

export function ColourChoice({value, onChange}: {value: string; onChange(colour: string): void}) {
  const {t} = useTranslation();
  const label = t('tracker.reminders.colour');
  return (
    <View className="gap-2">
      <AppText variant="label" colour="muted">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {NAMES.map(name => {
          const colour = REMINDER_COLOURS[name];
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`tracker.reminders.colours.${name}`)}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              className={clsx(
                'h-11 w-11 rounded-full border-2 p-1 active:opacity-60',
                colour === value ? 'border-ink' : 'border-transparent',
              )}>
              <View className="flex-1 rounded-full" style={{backgroundColor: colour}} />
            </Pressable>
          );
        })}
      </View>
      <ColorPicker
        value={value}
        sliderThickness={44}
        thumbSize={44}
        boundedThumb
        onCompleteJS={({hex}) => onChange(hex)}>
        <HueSlider
          accessibilityLabel={t('tracker.reminders.hue')}
          adaptSpectrum
          style={{borderRadius: 22}}
        />
      </ColorPicker>
    </View>
  );
}

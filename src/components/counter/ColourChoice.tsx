import {AppText, Swatches} from '@components/common';
import {REMINDER_COLOURS} from '@constants/reminderColours';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
      <Swatches
        label={label}
        options={NAMES.map(name => ({
          value: REMINDER_COLOURS[name],
          label: t(`tracker.reminders.colours.${name}`),
        }))}
        value={value}
        onChange={onChange}
      />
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

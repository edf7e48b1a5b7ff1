import {AppText, CARD} from '@components/common';
import type {ConversionInput} from '@loopling/contract';
import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {INPUT_ICONS, INPUTS} from './inputs';

export function InputDisc({input, size}: {input: ConversionInput; size: number}) {
  const theme = useTheme();
  const Icon = INPUT_ICONS[input];
  return (
    <View
      style={{width: size, height: size}}
      className="items-center justify-center rounded-full bg-dye-100">
      <Icon size={size / 2} color={theme.dye[700]} />
    </View>
  );
}

export function InputTiles({onPick}: {onPick(input: ConversionInput): void}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {INPUTS.map(input => (
        <Pressable
          key={input}
          role="button"
          onPress={() => onPick(input)}
          className={clsx(
            CARD,
            'grow p-4 active:bg-dye-50',
            fontScale > 1.4 ? 'w-full' : 'basis-[40%]',
          )}>
          <InputDisc input={input} size={44} />
          <AppText variant="strong" className="mt-2">
            {t(`converter.input.${input}.title`)}
          </AppText>
          <AppText variant="small" colour="muted">
            {t(`converter.input.${input}.detail`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

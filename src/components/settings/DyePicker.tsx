import {AppText} from '@components/common';
import {DYE_NAMES, DYES, type Dye} from '@constants/dyes';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

export function DyePicker({value, onChange}: {value: Dye; onChange(dye: Dye): void}) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <AppText variant="label" colour="muted">
        {t('account.look.dye')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('account.look.dye')}
        className="flex-row flex-wrap gap-2">
        {DYE_NAMES.map(dye => (
          <Pressable
            key={dye}
            role="radio"
            aria-checked={dye === value}
            onPress={() => onChange(dye)}
            className={clsx(
              'min-w-[30%] grow items-center gap-1 rounded-xl border-2 p-2 active:opacity-70',
              dye === value ? 'border-dye-400 bg-dye-50' : 'border-transparent',
            )}>
            <View
              className="h-11 w-11 items-center justify-center rounded-full border-[6px]"
              style={{backgroundColor: DYES[dye][400], borderColor: DYES[dye][200]}}>
              {dye === value && <Check size={18} strokeWidth={3} color={DYES[dye][950]} />}
            </View>
            <AppText variant="label">{t(`account.look.dyes.${dye}`)}</AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

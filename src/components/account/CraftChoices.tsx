import {Choices} from '@components/common';
import {LEVELS, profileSchema} from '@loopling/contract';
import type {Preferences} from '@storage/profile';
import {useTranslation} from 'react-i18next';

interface Props {
  wording: 'welcome' | 'profile';
  preferences: Preferences;
  onChange(change: Partial<Preferences>): void;
}

export function CraftChoices({wording, preferences, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <Choices
        label={t(`account.${wording}.craft`)}
        options={profileSchema.shape.craft.options.map(value => ({
          value,
          label: t(`common.craft.${value}`),
        }))}
        value={preferences.craft}
        onChange={craft => onChange({craft})}
      />
      <Choices
        label={t(`account.${wording}.level`)}
        options={LEVELS.map(value => ({value, label: t(`common.level.${value}`)}))}
        value={preferences.level}
        onChange={level => onChange({level})}
      />
    </>
  );
}

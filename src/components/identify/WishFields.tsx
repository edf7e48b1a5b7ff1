import {Choices, FormField} from '@components/common';
import {SIDE_LIMITS, USES} from '@loopling/craft';
import type {Wishes} from '@utils/wishes';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export function WishFields({control}: {control: Control<Wishes>}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'identify'});
  const {value, onChange} = useController({control, name: 'use'}).field;
  return (
    <>
      <Choices
        label={t('wishes.use')}
        options={USES.map(use => ({value: use, label: t(`uses.${use}`)}))}
        value={value}
        onChange={onChange}
      />
      <FormField
        control={control}
        name="size"
        label={t('wishes.size')}
        hint={t('wishes.sizeHint')}
        invalid={t('wishes.sizeInvalid', SIDE_LIMITS)}
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="toolSize"
        label={t('wishes.tool')}
        hint={t('wishes.toolHint')}
        invalid={t('wishes.toolInvalid')}
        autoCorrect={false}
      />
    </>
  );
}

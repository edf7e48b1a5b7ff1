import {AppText, ConfirmDialog, FormField} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import {PATTERN_LIMITS} from '@loopling/contract';
import {retarget} from '@loopling/craft';
import type {Edit} from '@utils/pattern/editing';
import {stepFormOf, stepFormSchema} from '@utils/pattern/stepForm';
import {TARGETS, type Edited} from '@utils/pattern/targets';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

interface Props {
  pattern: Edited;
  stepIndex: number;
  onEdit(edit: Edit): void;
  onClose(): void;
}

export function StepSettingsDialog({pattern, stepIndex, onEdit, onClose}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const step = pattern.steps[stepIndex];
  const fromText = retarget(pattern)[stepIndex];
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: step && stepFormOf(step),
  });
  const submit = handleSubmit(settings => {
    onEdit({kind: 'settings', stepIndex, settings});
    onClose();
  });

  const limit = PATTERN_LIMITS.name;
  const named = {control, limit, invalid: t('patterns.edit.settings.tooLong', {limit})};
  const upTo = (most: number) =>
    ({
      control,
      inputMode: 'numeric',
      invalid: t('patterns.edit.settings.notANumber', {limit: most}),
    }) as const;

  return (
    <ConfirmDialog
      title={t('patterns.step.number', {number: stepIndex + 1})}
      confirm={{label: t('common.done'), onPress: submit}}
      onClose={onClose}>
      <FormField
        {...named}
        name="piece"
        label={t('patterns.edit.settings.piece')}
        hint={t('patterns.edit.settings.pieceHint')}
      />
      <FormField
        {...upTo(PATTERN_LIMITS.entries)}
        name="copies"
        placeholder="1"
        label={t('patterns.edit.settings.copies')}
      />
      <FormField {...named} name="heading" label={t('patterns.edit.settings.heading')} />
      <View className="flex-row flex-wrap gap-2">
        {TARGETS.map(name => (
          <FormField
            key={name}
            {...upTo(PATTERN_LIMITS.count)}
            name={name}
            label={t(`patterns.edit.settings.${name}`)}
            placeholder={String(fromText?.[name] ?? '')}
            className={fontScale > 1.2 ? 'w-full' : 'flex-1'}
          />
        ))}
      </View>
      <AppText variant="caption" colour="muted" className="-mt-3">
        {t('patterns.edit.settings.counters')}
      </AppText>
    </ConfirmDialog>
  );
}

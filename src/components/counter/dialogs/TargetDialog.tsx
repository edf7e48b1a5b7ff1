import {ConfirmDialog, FormField} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import type {Standing} from '@loopling/craft';
import type {Targets} from '@storage/projects';
import {typedLimit} from '@utils/typedNumbers';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

const FIELDS = ['targetRows', 'repeats', 'targetStitches'] as const;
const targetForm = z.object({
  targetRows: typedLimit,
  repeats: typedLimit,
  targetStitches: typedLimit,
});

interface Props {
  standing: Standing;
  onSave(targets: Targets): void;
  onClose(): void;
}

export function TargetDialog({
  standing: {
    leg: {step},
    rows,
  },
  onSave,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    // A target below the count would take counted rows away.
    resolver: zodResolver(
      targetForm.refine(
        ({targetRows, repeats}) => !targetRows || !repeats || targetRows * repeats >= rows,
        {path: ['targetRows']},
      ),
    ),
    defaultValues: {
      targetRows: String(step.targetRows || ''),
      repeats: step.openEnded ? '' : String(step.repeats || 1),
      targetStitches: String(step.targetStitches || ''),
    },
  });
  const save = () =>
    void handleSubmit(({targetRows, repeats, targetStitches}) =>
      onSave({
        targetRows,
        targetStitches,
        repeats: repeats === 1 ? null : repeats,
        openEnded: targetRows ? !repeats : step.openEnded,
      }),
    )();
  return (
    <ConfirmDialog
      title={t('tracker.target.action')}
      confirm={{label: t('common.save'), onPress: save}}
      onClose={onClose}>
      {FIELDS.map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`tracker.target.${name}`)}
          hint={t(`tracker.target.${name}Hint`)}
          invalid={
            name === 'targetRows' && rows > 1
              ? t('tracker.target.tooFew', {rows})
              : t('tracker.limitOrNone')
          }
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={save}
        />
      ))}
    </ConfirmDialog>
  );
}

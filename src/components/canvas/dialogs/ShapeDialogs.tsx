import {Choices, ConfirmDialog, FormField} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import {DESIGN_LIMITS} from '@loopling/contract';
import {
  CHART_LIMITS,
  CRAFTS,
  isSpiral,
  resizeChart,
  WAYS_OF_WORKING,
  widthOf,
  type Craft,
} from '@loopling/craft';
import {detailsForm, newChartForm, sizeForm, type NewChart} from '@utils/canvas/forms';
import {FormProvider, useController, useForm, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {z} from 'zod';
import type {CanvasDialogProps} from './props';
import {TypingDialog} from './TypingDialog';

type Fields = z.input<typeof newChartForm>;

function TitleField() {
  const {t} = useTranslation();
  return (
    <FormField
      control={useFormContext<Fields>().control}
      name="title"
      label={t('canvas.fields.title')}
      invalid={t('canvas.fields.titleInvalid', {most: DESIGN_LIMITS.title})}
      limit={DESIGN_LIMITS.title}
      selectTextOnFocus
    />
  );
}

function SizeFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<Fields>();
  return (
    <View className="flex-row gap-3">
      {(['width', 'height'] as const).map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`canvas.fields.${name}`)}
          invalid={t('canvas.fields.sideInvalid', {most: CHART_LIMITS.side})}
          keyboardType="number-pad"
          selectTextOnFocus
          className="flex-1"
        />
      ))}
    </View>
  );
}

function WorkedChoice({craft}: {craft: Craft}) {
  const {t} = useTranslation();
  const {value, onChange} = useController<Fields, 'worked'>({name: 'worked'}).field;
  const options = WAYS_OF_WORKING.filter(way => way !== 'ring' || craft === 'crochet').map(way => ({
    value: way,
    label: t(`canvas.fields.${way}`),
  }));
  return (
    <Choices
      label={t('canvas.fields.worked')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function NewChartDialog({
  craft: usual,
  onCreate,
  onClose,
}: {
  craft: Craft;
  onCreate(chart: NewChart): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(newChartForm),
    defaultValues: {
      title: t('canvas.create.untitled'),
      craft: usual,
      worked: 'flat',
      width: '10',
      height: '12',
    },
  });
  const craft = useController({control: form.control, name: 'craft'}).field;
  function pickCraft(picked: Craft) {
    craft.onChange(picked);
    if (picked === 'knit' && form.getValues('worked') === 'ring') form.setValue('worked', 'round');
  }
  return (
    <ConfirmDialog
      title={t('canvas.create.title')}
      onClose={onClose}
      confirm={{label: t('canvas.create.confirm'), onPress: form.handleSubmit(onCreate)}}>
      <FormProvider {...form}>
        <TitleField />
        <Choices
          label={t('canvas.fields.craft')}
          options={CRAFTS.map(value => ({value, label: t(`common.craft.${value}`)}))}
          value={craft.value}
          onChange={pickCraft}
        />
        <WorkedChoice craft={craft.value} />
        <SizeFields />
      </FormProvider>
    </ConfirmDialog>
  );
}

export function SizeDialog({canvas: {chart, edit}, onClose}: CanvasDialogProps) {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(sizeForm),
    defaultValues: {width: String(widthOf(chart)), height: String(chart.rows.length)},
  });
  const resize = form.handleSubmit(({width, height}) => {
    edit(now => resizeChart(now, width, height));
    onClose();
  });
  return (
    <ConfirmDialog
      title={t('canvas.menu.resize')}
      onClose={onClose}
      confirm={{label: t('canvas.menu.resize'), onPress: resize}}>
      <FormProvider {...form}>
        <SizeFields />
      </FormProvider>
    </ConfirmDialog>
  );
}

export function DetailsDialog({
  canvas: {chart, title, notes, describe},
  onClose,
}: CanvasDialogProps) {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(detailsForm),
    defaultValues: {
      title,
      notes,
      worked: chart.worked,
      firstSide: chart.firstSide,
      spiral: chart.spiral,
    },
  });
  const {control} = form;
  const side = useController({control, name: 'firstSide'}).field;
  const spiral = useController({control, name: 'spiral'}).field;
  const worked = useWatch({control, name: 'worked'});
  const keep = form.handleSubmit(details => {
    describe(details);
    onClose();
  });
  return (
    <TypingDialog
      title={t('canvas.menu.details')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      confirm={{label: t('common.done'), onPress: keep}}>
      <FormProvider {...form}>
        <TitleField />
        <FormField
          control={control}
          name="notes"
          label={t('canvas.fields.notes')}
          hint={t('canvas.fields.notesHint')}
          invalid={t('canvas.fields.notesInvalid')}
          multiline
        />
        <WorkedChoice craft={chart.craft} />
        {worked === 'flat' && (
          <Choices
            label={t('canvas.fields.firstSide')}
            options={(['right', 'wrong'] as const).map(value => ({
              value,
              label: t(`canvas.fields.${value}`),
            }))}
            value={side.value}
            onChange={side.onChange}
          />
        )}
        {worked !== 'flat' && chart.craft === 'crochet' && (
          <Choices
            label={t('canvas.fields.rounds')}
            options={(['joined', 'spiral'] as const).map(value => ({
              value,
              label: t(`canvas.fields.${value}`),
            }))}
            value={isSpiral({...chart, worked, spiral: spiral.value}) ? 'spiral' : 'joined'}
            onChange={picked => spiral.onChange(picked === 'spiral')}
          />
        )}
      </FormProvider>
    </TypingDialog>
  );
}

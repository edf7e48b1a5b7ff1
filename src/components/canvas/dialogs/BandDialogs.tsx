import {Banner, ConfirmDialog, FormField, MenuDialog, type MenuItem} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import type {Canvas} from '@hooks/canvas/useCanvas';
import {
  CHART_LIMITS,
  deleteBand,
  duplicateBand,
  insertBand,
  sameBand,
  widthOf,
  withRepeat,
  type Axis,
  type Band,
} from '@loopling/craft';
import {repeatForm} from '@utils/canvas/forms';
import type {TFunction} from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import Brackets from 'lucide-react-native/icons/brackets';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CanvasDialogProps} from './props';

type Props = CanvasDialogProps & {axis: Axis};

const ARROWS = {
  rows: {after: ArrowUp, before: ArrowDown},
  columns: {after: ArrowRight, before: ArrowLeft},
};

/** By the numbers that stand beside the chart. */
function bandName(t: TFunction, {chart, written}: Canvas, {axis, from, to}: Band) {
  const numbers =
    axis === 'rows'
      ? written.counts.slice(from, to + 1).flatMap(row => row?.number ?? [])
      : [widthOf(chart) - to, widthOf(chart) - from];
  const [first, last] = [numbers[0], numbers.at(-1)];
  if (first === undefined || last === undefined) return t('canvas.rows.empty');
  return t(`canvas.band.${axis}.${first === last ? 'one' : 'several'}`, {from: first, to: last});
}

/** What can be done with the selected rows or columns. */
export function BandMenu({canvas, axis, onClose}: Props) {
  const {t} = useTranslation();
  const {chart, edit, selection, show} = canvas;
  const band = selection.band(axis);
  const touched = chart.brackets.filter(
    each => each.axis === axis && each.from <= band.to && band.from <= each.to,
  );
  const items: MenuItem[] = [
    ...(['after', 'before'] as const).map(side => ({
      label: t(`canvas.band.${axis}.${side}`),
      icon: ARROWS[axis][side],
      onPress: () => edit(now => insertBand(now, axis, side === 'after' ? band.to + 1 : band.from)),
    })),
    {
      label: t('canvas.band.duplicate'),
      icon: CopyPlus,
      onPress: () => edit(now => duplicateBand(now, band)),
    },
    {label: t('canvas.band.repeat'), icon: Brackets, onPress: () => show({kind: 'repeat', axis})},
    ...touched.map(bracket => ({
      label: t('canvas.band.removeRepeat', {times: bracket.times}),
      icon: X,
      onPress: () => edit(now => withRepeat(now, bracket, 1)),
    })),
    {
      label: t('common.delete'),
      icon: Trash,
      danger: true,
      onPress() {
        edit(now => deleteBand(now, band));
        selection.select(null);
      },
    },
  ];
  return (
    <MenuDialog
      title={bandName(t, canvas, band)}
      message={selection.area ? undefined : t(`canvas.band.${axis}.hint`)}
      items={items}
      onClose={onClose}
    />
  );
}

export function RepeatDialog({canvas, axis, onClose}: Props) {
  const {t} = useTranslation();
  const band = canvas.selection.band(axis);
  const standing = canvas.chart.brackets.find(each => sameBand(each, band));
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(repeatForm),
    defaultValues: {times: String(standing?.times ?? 2)},
  });
  const [problem, setProblem] = useState<string>();
  const repeat = handleSubmit(({times}) => {
    const refusal = canvas.tryEdit(now => withRepeat(now, band, times));
    if (refusal) return setProblem(refusal);
    canvas.selection.select(null);
    onClose();
  });
  return (
    <ConfirmDialog
      title={bandName(t, canvas, band)}
      onClose={onClose}
      confirm={{label: t('canvas.band.repeat'), onPress: repeat}}>
      <FormField
        control={control}
        name="times"
        label={t('canvas.band.times')}
        invalid={t('canvas.band.timesInvalid', {most: CHART_LIMITS.worked})}
        keyboardType="number-pad"
        selectTextOnFocus
        autoFocus
      />
      {problem !== undefined && <Banner kind="error" message={problem} />}
    </ConfirmDialog>
  );
}

import {Dialog} from '@components/common';
import {
  countRows,
  isWrongSide,
  widthOf,
  workingOrder,
  type Chart,
  type Terms,
} from '@loopling/craft';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ChartView} from './board/ChartView';
import {ChartKey} from './ChartKey';

interface Props {
  chart: Chart;
  /** The number of the row that is being worked. */
  number: number | null;
}

/** A chart to work from, with the current row lit. */
export const FollowedChart = memo(function FollowedChart({chart, number}: Props) {
  const {t} = useTranslation();
  const [counts, order] = useMemo(() => [countRows(chart), workingOrder(chart)], [chart]);
  const litRow = number === null ? undefined : order[number - 1];
  const label =
    number === null
      ? t('canvas.chartOfSize', {width: widthOf(chart), height: chart.rows.length})
      : t('canvas.chartAtRow', {number});
  return (
    <ChartView
      chart={chart}
      counts={counts}
      litRow={litRow}
      litFromLeft={isWrongSide(chart, number ?? 1)}
      label={label}
    />
  );
});

export function ChartDialog({
  terms,
  onClose,
  ...followed
}: Props & {terms: Terms; onClose(): void}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <Dialog
      title={t('canvas.chartAndKey')}
      onClose={onClose}
      actions={[{label: t('common.close'), tone: 'soft', onPress: onClose}]}>
      <View className="-mx-6" style={{height: Math.min(380, height / 2)}}>
        <FollowedChart {...followed} />
      </View>
      <ChartKey chart={followed.chart} terms={terms} />
    </Dialog>
  );
}

import {Mascot} from '@components/common';
import {ChartFabric} from '@components/canvas/ChartFabric';
import type {PieceChart} from '@loopling/contract';
import {chartOf} from '@utils/canvas/charts';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

interface Props {
  uri: string | null | undefined;
  chart?: PieceChart;
  size: number;
}

/** A pattern's picture as a square, or the loopling where it has none. */
export function Cover({uri, chart, size}: Props) {
  return (
    <View
      aria-hidden
      style={{width: size, height: size}}
      className="items-center justify-center overflow-hidden rounded-lg border border-line bg-dye-100">
      {chart ? (
        <ChartFabric chart={chartOf(chart)} width={size - 4} height={size - 4} />
      ) : uri ? (
        <Image
          alt=""
          source={{uri}}
          recyclingKey={uri}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Mascot mood="happy" size={size * 0.75} />
      )}
    </View>
  );
}

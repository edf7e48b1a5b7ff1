import {FabricPicture} from '@components/fabric';
import {keyOf, wholeOf, widthOf, yarnLetter, type Chart} from '@loopling/craft';
import {swatchOf} from '@utils/canvas/swatch';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChartPart} from './board/ChartPart';

/** The most stitches that are drawn as yarn, in a thumbnail and in a large picture. */
const STITCHES = {small: 500, large: 2_000};
const LARGE = 200;

interface Props {
  chart: Chart;
  width: number;
  height: number;
}

/** A design in its yarns. A large one is shown from afar, beside a close-up where there is room. */
export const ChartFabric = memo(function ChartFabric({chart, width, height}: Props) {
  const {t} = useTranslation();
  const large = width >= LARGE;
  const {spread, isWhole, work} = useMemo(
    () => swatchOf(chart, large ? STITCHES.large : STITCHES.small),
    [chart, large],
  );
  const afar = !isWhole && chart.worked !== 'ring' && (large || keyOf(chart).yarns.length > 1);
  const share = afar && large ? width / 2 - 4 : width;
  return (
    <View className="flex-row items-center justify-center gap-2" style={{width, height}}>
      {afar && (
        <View accessible role="img" aria-label={t('canvas.fabric.whole')}>
          <ChartPart
            chart={spread}
            area={wholeOf(spread)}
            cell={Math.min(share / widthOf(spread), height / spread.rows.length)}
            detail="picture"
          />
        </View>
      )}
      {(large || !afar) && (
        <FabricPicture
          work={work()}
          craft={chart.craft}
          colours={Object.fromEntries(
            chart.yarns.map((colour, yarn) => [yarnLetter(yarn), colour]),
          )}
          standing={chart.worked === 'ring'}
          width={share}
          height={height}
          label={t(isWhole ? 'canvas.fabric.whole' : 'canvas.fabric.closeUp')}
        />
      )}
    </View>
  );
});

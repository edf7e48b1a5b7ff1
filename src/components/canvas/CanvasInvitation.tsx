import {AppText, CARD} from '@components/common';
import {YARN_COLOURS} from '@constants/yarnColours';
import {wholeOf, type SavedChart} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import {chartOf} from '@utils/canvas/charts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ChartPart} from './board/ChartPart';

const HEART: SavedChart = {
  craft: 'knit',
  worked: 'round',
  firstSide: 'right',
  width: 7,
  height: 7,
  yarns: [YARN_COLOURS.cream, YARN_COLOURS.red],
  brackets: [],
  cells: ['.......', '..#.#..', '.#####.', '.#####.', '..###..', '...#...', '.......']
    .reverse()
    .map(row => [...row].map(cell => (cell === '#' ? 'p:B' : 'k'))),
};

/** The way to a new chart. */
export function CanvasInvitation({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const {art, outline} = useTheme();
  const chart = {...chartOf(HEART), yarns: [art[50], art[400]]};
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${CARD} flex-row items-center gap-3 p-3 active:opacity-60`}>
      <View className="overflow-hidden rounded-sm">
        <ChartPart chart={chart} area={wholeOf(chart)} cell={11} detail="symbols" />
      </View>
      <View className="flex-1">
        <AppText variant="strong">{t('canvas.create.action')}</AppText>
        <AppText variant="small" colour="muted">
          {t('canvas.create.pitch')}
        </AppText>
      </View>
      <ChevronRight size={20} color={outline} />
    </Pressable>
  );
}

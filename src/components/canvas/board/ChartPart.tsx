import {drawChart, type Area, type Chart, type Drawing} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import Svg, {Path} from 'react-native-svg';

export const NO_STITCH_COLOURS = {light: '#cfcac7', dark: '#4a4543'};

interface Props {
  chart: Chart;
  area: Area;
  cell: number;
  detail: Drawing['detail'];
}

export function ChartPart({chart, area, cell, detail}: Props) {
  const gap = NO_STITCH_COLOURS[useTheme().scheme];
  const [columns, rows] = [area.right - area.left + 1, area.top - area.bottom + 1];
  return (
    <Svg width={columns * cell} height={rows * cell} viewBox={`0 0 ${columns} ${rows}`}>
      {drawChart(chart, area, {detail, gap: detail === 'picture' ? 'none' : gap}).map(
        (path, at) => (
          <Path key={at} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ),
      )}
    </Svg>
  );
}

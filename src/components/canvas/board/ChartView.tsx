import {isWrongSide, widthOf, type Area, type Chart, type RowCount} from '@loopling/craft';
import type {Lens} from '@utils/canvas/tools';
import {useEffect, useImperativeHandle, useState, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnUI} from 'react-native-worklets';
import {Marks} from './Marks';
import {Rulers} from './Rulers';
import {Tiles} from './Tiles';
import {useChartGestures, type Trace} from './useChartGestures';
import {useSight} from './useSight';
import {useViewport, type Size, type Viewport} from './useViewport';
import {useWheel} from './useWheel';

const STEP = {zoom: 1.5, scroll: 80};

const {untouchable} = StyleSheet.create({untouchable: {flex: 1, pointerEvents: 'none' as const}});

interface Props {
  chart: Chart;
  counts: (RowCount | null)[];
  label: string;
  selection?: Area | null;
  /** A row to light up and keep in view. */
  litRow?: number;
  litFromLeft?: boolean;
  /** Without it, one finger pans. */
  onTrace?(trace: Trace): void;
  lens?: Ref<Lens>;
}

function Scene({
  chart,
  counts,
  selection,
  litRow,
  viewport,
}: Omit<Props, 'label'> & {viewport: Viewport}) {
  const sight = useSight(viewport);
  const leftParity = isWrongSide(chart, 1) ? 1 : isWrongSide(chart, 2) ? 0 : null;
  return (
    sight && (
      <View aria-hidden style={untouchable}>
        <Tiles key={sight.tileCell} chart={chart} viewport={viewport} sight={sight}>
          <Marks
            columns={viewport.columns}
            rows={viewport.rows}
            cell={sight.tileCell}
            brackets={chart.brackets}
            selection={selection}
            litRow={litRow}
          />
        </Tiles>
        <Rulers viewport={viewport} sight={sight} counts={counts} leftParity={leftParity} />
      </View>
    )
  );
}

function FramedChart({
  frame,
  chart,
  counts,
  selection,
  litRow,
  litFromLeft = false,
  onTrace,
  lens,
}: Props & {frame: Size}) {
  const viewport = useViewport(frame, widthOf(chart), chart.rows.length);
  const gestures = useChartGestures(viewport, onTrace);
  const wheel = useWheel(viewport);

  useImperativeHandle(
    lens,
    () => ({
      zoom: way =>
        scheduleOnUI(viewport.zoomBy, STEP.zoom ** way, viewport.width / 2, viewport.height / 2),
      scroll: (right, down) =>
        scheduleOnUI(viewport.moveBy, -right * STEP.scroll, -down * STEP.scroll),
      showAll: () => scheduleOnUI(viewport.showAll),
    }),
    [viewport],
  );

  useEffect(() => {
    if (litRow !== undefined) scheduleOnUI(viewport.showRow, litRow, litFromLeft);
  }, [viewport, litRow, litFromLeft]);

  return (
    <View ref={wheel} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={{flex: 1}}>
          <Scene {...{chart, counts, selection, litRow, viewport}} />
        </View>
      </GestureDetector>
    </View>
  );
}

/** A chart to pan and zoom, which fills the room that it is given. */
export function ChartView(props: Props) {
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      className="flex-1 overflow-hidden bg-page"
      // A covered screen has no size in a browser, and the chart should keep its place.
      onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setFrame(layout)}>
      {frame && <FramedChart key={frame.width} frame={frame} {...props} />}
    </View>
  );
}

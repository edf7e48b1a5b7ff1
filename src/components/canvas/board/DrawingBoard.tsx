import type {Canvas} from '@hooks/canvas/useCanvas';
import {
  areaBetween,
  beginStroke,
  continueStroke,
  nearestSquare,
  widthOf,
  type Chart,
  type Square,
  type Stroke,
} from '@loopling/craft';
import {TOOLS} from '@utils/canvas/tools';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChartView} from './ChartView';
import type {Trace} from './useChartGestures';

/** A finger on the chart. With no stroke, it is selecting. */
interface Touch {
  from: Square;
  to: Square;
  stroke: Stroke | null;
}

function touchAt({chart, tool, brush}: Canvas, at: Square): Touch | null {
  const nearest = nearestSquare(chart, at);
  if (nearest.x !== at.x || nearest.y !== at.y) return null;
  const {shape} = TOOLS[tool];
  return {from: at, to: at, stroke: shape && beginStroke(chart, shape, brush, at)};
}

const areaOf = (chart: Chart, {from, to}: Touch) => areaBetween(from, nearestSquare(chart, to));

function keep({chart, edit, selection, touchRow}: Canvas, touch: Touch | null) {
  const stroke = touch?.stroke;
  // An undo, or another device's version, may have come while the finger was down.
  if (stroke) edit(now => (now === stroke.before ? stroke.chart : now));
  else selection.select(touch && areaOf(chart, touch));
  if (touch) touchRow(nearestSquare(chart, touch.to).y);
}

/** A stroke lives here until the finger lifts, so drawing it redraws nothing else. */
export function DrawingBoard({canvas}: {canvas: Canvas}) {
  const {t} = useTranslation();
  const {chart} = canvas;
  const [touch, setTouch] = useState<Touch | null>(null);
  // Several traces can arrive between two renders.
  const latest = useRef({canvas, touch});
  useEffect(() => {
    latest.current.canvas = canvas;
  });

  const onTrace = useCallback((trace: Trace) => {
    const now = {...latest.current.canvas, chart: latest.current.canvas.latestChart()};
    const before = latest.current.touch;
    let next: Touch | null = null;
    if (trace.kind === 'land') next = touchAt(now, trace.at);
    else if (trace.kind === 'lift') keep(now, before);
    else if (trace.kind === 'move' && before)
      next = {
        ...before,
        to: trace.at,
        stroke: before.stroke && continueStroke(before.stroke, trace.at),
      };
    latest.current.touch = next;
    setTouch(next);
  }, []);

  return (
    <ChartView
      chart={touch?.stroke?.chart ?? chart}
      counts={canvas.written.counts}
      label={t('canvas.chartOfSize', {width: widthOf(chart), height: chart.rows.length})}
      selection={touch && !touch.stroke ? areaOf(chart, touch) : canvas.selection.area}
      onTrace={canvas.tool === 'pan' ? undefined : onTrace}
      lens={canvas.setLens}
    />
  );
}

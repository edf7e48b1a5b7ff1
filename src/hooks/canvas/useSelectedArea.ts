import {
  clearArea,
  copyArea,
  flipArea,
  mirrorArea,
  pastedArea,
  pasteInto,
  widthOf,
  type Area,
  type Axis,
  type Band,
  type Chart,
  type Cutting,
} from '@loopling/craft';
import {useState} from 'react';

export function useSelectedArea(chart: Chart, edit: (change: (chart: Chart) => Chart) => void) {
  const [picked, select] = useState<Area | null>(null);
  const [cutting, setCutting] = useState<Cutting | null>(null);
  const top = chart.rows.length - 1;
  // An undo or a deletion can shrink the chart from under the selection.
  const area = picked && picked.top <= top && picked.right < widthOf(chart) ? picked : null;
  const within = (change: (chart: Chart, area: Area) => Chart) => () => {
    if (area) edit(now => change(now, area));
  };

  return {
    area,
    select,
    canPaste: cutting !== null,
    mirror: within(mirrorArea),
    flip: within(flipArea),
    clear: within(clearArea),
    copy() {
      if (!area) return;
      setCutting(copyArea(chart, area));
      select(null);
    },
    paste() {
      if (!area || !cutting) return;
      edit(now => pasteInto(now, cutting, area));
      select(pastedArea(chart, cutting, area));
    },
    /** The selected rows or columns, or else the last one. */
    band: (axis: Axis): Band =>
      axis === 'rows'
        ? {axis, from: area?.bottom ?? top, to: area?.top ?? top}
        : {axis, from: area?.left ?? 0, to: area?.right ?? 0},
  };
}

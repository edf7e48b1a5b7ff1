import {STITCH_LEGEND, type Technique, camerasOn} from '../../technique';

export const NEEDLES = {tool: 'Working needle', otherTool: 'Holding needle'};

export const KNIT_CAMERAS = camerasOn([3, -4, 5], 62, {
  front: {azimuth: -4, elevation: 27},
  side: {target: [1, -2, -1], azimuth: -66, elevation: 64, span: 54},
  close: {target: [2, -1.5, 1], azimuth: -14, elevation: 13, span: 42},
});

/** What most knitting clips share. */
export const knitting = (title: string, summary: string, seconds = 3, caption = `${title}.`) =>
  ({
    title,
    craft: 'knit',
    summary,
    legend: {...STITCH_LEGEND, ...NEEDLES},
    quick: {seconds, caption},
    cameras: KNIT_CAMERAS,
    fade: [30, 44],
  }) satisfies Omit<Technique, 'perform'>;

import {OUT, outFloat, pdfium, type Matrix} from './pdfium';

export interface Box {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

export const contains = (box: Box, x: number, y: number) =>
  x >= box.x0 && x <= box.x1 && y >= box.y0 && y <= box.y1;

export const areaOf = ({x0, y0, x1, y1}: Box) => Math.max(0, x1 - x0) * Math.max(0, y1 - y0);

export const intersect = (a: Box, b: Box): Box => ({
  x0: Math.max(a.x0, b.x0),
  y0: Math.max(a.y0, b.y0),
  x1: Math.min(a.x1, b.x1),
  y1: Math.min(a.y1, b.y1),
});

/** The upright box around a transformed one. */
export const transform = ({x0, y0, x1, y1}: Box, [a, b, c, d, e, f]: Matrix): Box => ({
  x0: e + Math.min(a * x0, a * x1) + Math.min(c * y0, c * y1),
  y0: f + Math.min(b * x0, b * x1) + Math.min(d * y0, d * y1),
  x1: e + Math.max(a * x0, a * x1) + Math.max(c * y0, c * y1),
  y1: f + Math.max(b * x0, b * x1) + Math.max(d * y0, d * y1),
});

/** The first matrix, then the second. */
export const compose = ([a, b, c, d, e, f]: Matrix, [g, h, i, j, k, l]: Matrix): Matrix => [
  a * g + b * i,
  a * h + b * j,
  c * g + d * i,
  c * h + d * j,
  e * g + f * i + k,
  e * h + f * j + l,
];

export function pageBox(page: number): Box {
  pdfium.FPDF_GetPageBoundingBox(page, OUT);
  return {x0: outFloat(0), y1: outFloat(1), x1: outFloat(2), y0: outFloat(3)};
}

export function objectBox(object: number): Box {
  pdfium.FPDFPageObj_GetBounds(object, OUT, OUT + 4, OUT + 8, OUT + 12);
  return {x0: outFloat(0), y0: outFloat(1), x1: outFloat(2), y1: outFloat(3)};
}

export interface Outline {
  box: Box;
  /** The outline is its box, not a shape within it. */
  isRectangle: boolean;
}

export function outlineOf(segmentCount: number, segmentAt: (index: number) => number): Outline {
  const box = {x0: Infinity, y0: Infinity, x1: -Infinity, y1: -Infinity};
  const points = Array.from({length: segmentCount}, (_, index) => {
    pdfium.FPDFPathSegment_GetPoint(segmentAt(index), OUT, OUT + 4);
    const [x, y] = [outFloat(0), outFloat(1)];
    box.x0 = Math.min(box.x0, x);
    box.y0 = Math.min(box.y0, y);
    box.x1 = Math.max(box.x1, x);
    box.y1 = Math.max(box.y1, y);
    return {x, y};
  });
  const reaches = (x: number, y: number) =>
    points.some(point => Math.hypot(point.x - x, point.y - y) < 0.5);
  const isRectangle =
    segmentCount <= 5 && [box.x0, box.x1].every(x => reaches(x, box.y0) && reaches(x, box.y1));
  return {box, isRectangle};
}

import {greatest} from '../layout/lists';
import type {Grey} from './prepare';

const INK = 190;
const GREATEST_TILT = 20;
const SAMPLES = 25_000;

function inkOf({pixels, width}: Grey) {
  let count = 0;
  for (let i = 0; i < pixels.length; i++) if ((pixels[i] ?? 255) < INK) count++;
  const every = Math.ceil(count / SAMPLES);
  const points: {x: number; y: number}[] = [];
  for (let i = 0; i < pixels.length; i++) {
    if ((pixels[i] ?? 255) < INK && count-- % every === 0) {
      points.push({x: i % width, y: Math.floor(i / width)});
    }
  }
  return points;
}

const around = (centre: number, reach: number, step: number) =>
  Array.from(
    {length: 2 * Math.round(reach / step) + 1},
    (_, i) => centre + (i % 2 ? -1 : 1) * Math.ceil(i / 2) * step,
  );

/**
 * The clockwise angles at which the lines of print may run, in degrees, the likelier first: one
 * near 0 and one near 90. Seen along its lines, a page's ink falls into the sharpest stripes.
 */
export function tiltsOf(page: Grey): [number, number] {
  const ink = inkOf(page);
  const reach = page.width + page.height;
  const stripe = reach / 900;

  function sharpnessAt(degrees: number) {
    const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
    const stripes = new Uint32Array(Math.ceil((2 * reach) / stripe));
    for (const {x, y} of ink) {
      const index = Math.floor((y * cos - x * sin + reach) / stripe);
      stripes[index] = (stripes[index] ?? 0) + 1;
    }
    // Not squared, or the one long edge of the paper would outweigh all the lines.
    return stripes.reduce((total, count, i) => total + Math.abs(count - (stripes[i - 2] ?? 0)), 0);
  }

  function sharpestNear(centre: number) {
    const rough = greatest(around(centre, GREATEST_TILT, 0.5), sharpnessAt) ?? centre;
    return greatest(around(rough, 0.5, 0.1), sharpnessAt) ?? rough;
  }

  const [level, sideways] = [sharpestNear(0), sharpestNear(90)];
  return sharpnessAt(level) >= sharpnessAt(sideways) ? [level, sideways] : [sideways, level];
}

/** The part of a straightened page that looks most like lines of print. */
export function sampleOf({pixels, width, height}: Grey) {
  const size = {width: Math.ceil(width / 4), height: Math.ceil(height / 12)};
  const tiles = Array.from({length: 7 * 12}, (_, i) => ({
    left: Math.floor(((i % 7) / 6) * (width - size.width)),
    top: Math.floor((Math.floor(i / 7) / 11) * (height - size.height)),
    ...size,
  }));
  // Print alternates between rows of many strokes and rows of none; a photograph has no clear rows.
  const best = greatest(tiles, ({left, top}) => {
    let [strokes, clearRows] = [0, 0];
    for (let y = top; y < top + size.height; y += 3) {
      let inRow = 0;
      for (let i = y * width + left, end = i + size.width - 2; i < end; i += 2) {
        if ((pixels[i] ?? 0) >= INK && (pixels[i + 2] ?? 0) < INK) inRow++;
      }
      strokes += inRow;
      if (inRow <= 2) clearRows++;
    }
    return strokes * Math.min(clearRows, size.height / 15);
  });
  return best ?? {left: 0, top: 0, ...size};
}

import {type Area, BEAD_SIZE, type Surface} from '../../raster';
import {blend, mean} from './pixel';

/** Lets what lies just outside a tube's outline show through a pixel at its edge. */
function edgeColour(
  surface: Surface,
  beads: Float32Array,
  lit: Int32Array,
  x: number,
  y: number,
  layers = 1,
): number {
  const {owner, width} = surface;
  const pixel = y * width + x;
  const at = owner[pixel]!;
  const next = beads[at + 12] ? at + BEAD_SIZE : at;
  const alongX = beads[next]! - beads[at]!;
  const alongY = beads[next + 1]! - beads[at + 1]!;
  const fromX = x - beads[at]!;
  const fromY = y - beads[at + 1]!;
  const growth = beads[next + 3]! - beads[at + 3]!;
  const along =
    (fromX * alongX + fromY * alongY + beads[at + 3]! * growth) /
    Math.max(1e-6, alongX * alongX + alongY * alongY - growth * growth);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const outX = fromX - share * alongX;
  const outY = fromY - share * alongY;
  const out = Math.sqrt(outX * outX + outY * outY) + 1e-6;
  const inset = Math.max(0, beads[at + 3]! + growth * share - out);
  const clear = 1 + ((lit[pixel]! >> 24) / 72 - inset) / 1.9;
  if (clear <= 0) return lit[pixel]!;
  const step = (inset + 2) / out;
  const outsideX = (x + outX * step + 0.5) | 0;
  const outsideY = (y + outY * step + 0.5) | 0;
  let behind = lit[outsideY * width + outsideX]!;
  if (layers && owner[outsideY * width + outsideX]! >= 0)
    behind = edgeColour(surface, beads, lit, outsideX, outsideY, layers - 1);
  return blend(lit[pixel]!, behind, clear < 1 ? (128 * clear) | 0 : 128);
}

/** Copies lit pixels to the picture, smoothing only the outlines and creases. */
export function soften(
  surface: Surface,
  beads: Float32Array,
  lit: Int32Array,
  picture: Int32Array,
  {left, top, right, bottom}: Area,
) {
  const {owner, depth, width} = surface;
  for (let y = top; y < bottom; y++) {
    for (let x = left, pixel = y * width + left; x < right; x++, pixel++) {
      const colour = lit[pixel]!;
      picture[pixel] = colour;
      if (owner[pixel]! < 0) continue;
      const around =
        depth[pixel - 1]! + depth[pixel + 1]! + depth[pixel - width]! + depth[pixel + width]!;
      const hollow = around - 4 * depth[pixel]!;
      if (colour >> 24 || hollow < -0.7) {
        picture[pixel] = edgeColour(surface, beads, lit, x, y);
      } else if (hollow > 0.2 && hollow < 6) {
        const across = mean(lit[pixel - 1]!, lit[pixel + 1]!);
        const upright = mean(lit[pixel - width]!, lit[pixel + width]!);
        picture[pixel] = blend(colour, mean(across, upright), 88);
      }
    }
  }
}

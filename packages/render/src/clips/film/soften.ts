import {type Area, BEAD_SIZE, type Surface} from '../../raster';

/** `share` runs from 0 to 128. */
function blend(from: number, to: number, share: number) {
  const rest = 128 - share;
  const redAndBlue = Math.imul(from & 0xff00ff, rest) + Math.imul(to & 0xff00ff, share);
  const green = Math.imul(from & 0xff00, rest) + Math.imul(to & 0xff00, share);
  return ((redAndBlue >>> 7) & 0xff00ff) | ((green >>> 7) & 0xff00);
}

/** Lets what lies just outside a tube's outline show through a pixel at its edge. */
function edgeColour(surface: Surface, beads: Float32Array, lit: Int32Array, x: number, y: number) {
  const {depth, owner, width} = surface;
  const pixel = y * width + x;
  const at = owner[pixel]!;
  const next = beads[at + 12] ? at + BEAD_SIZE : at;
  const alongX = beads[next]! - beads[at]!;
  const alongY = beads[next + 1]! - beads[at + 1]!;
  const fromX = x - beads[at]!;
  const fromY = y - beads[at + 1]!;
  const along = (fromX * alongX + fromY * alongY) / (alongX * alongX + alongY * alongY + 1e-6);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const outX = fromX - share * alongX;
  const outY = fromY - share * alongY;
  const out = Math.sqrt(outX * outX + outY * outY) + 1e-6;
  const inset = Math.max(0, beads[at + 3]! + (beads[next + 3]! - beads[at + 3]!) * share - out);
  const step = (inset + 1.2) / out;
  const outside = ((y + outY * step + 0.5) | 0) * width + ((x + outX * step + 0.5) | 0);
  if (inset > 6 || !(depth[outside]! < depth[pixel]!)) return lit[pixel]!;
  const clear = Math.max(lit[pixel]! >> 24, ((1 - inset / 1.2) * 128) | 0);
  return blend(lit[pixel]!, lit[outside]!, clear);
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
      if (colour >> 24 || hollow < -2) {
        picture[pixel] = edgeColour(surface, beads, lit, x, y);
      } else if (hollow > 0.2 && hollow < 6) {
        const across = blend(lit[pixel - 1]!, lit[pixel + 1]!, 64);
        const upright = blend(lit[pixel - width]!, lit[pixel + width]!, 64);
        picture[pixel] = blend(colour, blend(across, upright, 64), 88);
      }
    }
  }
}

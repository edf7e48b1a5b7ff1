import {type Area, BEAD_SIZE, type Surface} from '../../raster';
import {blend, mean} from './pixel';

/** How far a pixel lies inside the outline of the tube at offset `at`. */
function inset(beads: Float32Array, at: number, x: number, y: number) {
  const next = beads[at + 12] ? at + BEAD_SIZE : at;
  const alongX = beads[next]! - beads[at]!;
  const alongY = beads[next + 1]! - beads[at + 1]!;
  const growth = beads[next + 3]! - beads[at + 3]!;
  const fromX = x - beads[at]!;
  const fromY = y - beads[at + 1]!;
  const along =
    (fromX * alongX + fromY * alongY + beads[at + 3]! * growth) /
    Math.max(1e-6, alongX * alongX + alongY * alongY - growth * growth);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const outX = fromX - share * alongX;
  const outY = fromY - share * alongY;
  return beads[at + 3]! + growth * share - Math.sqrt(outX * outX + outY * outY);
}

/**
 * Copies lit pixels to the picture, smoothing only outlines and creases. A blur suits yarn, but a
 * tool's long straight edge would still show steps, so there each pixel's cover is worked out.
 */
export function soften(
  {owner, depth, width}: Surface,
  beads: Float32Array,
  lit: Int32Array,
  picture: Int32Array,
  {left, top, right, bottom}: Area,
) {
  const isTool = (pixel: number) => owner[pixel]! >= 0 && beads[owner[pixel]! + 11] !== 0;
  const isBesideTool = (pixel: number) =>
    isTool(pixel - 1) || isTool(pixel + 1) || isTool(pixel - width) || isTool(pixel + width);
  for (let y = top; y < bottom; y++) {
    for (let x = left, pixel = y * width + left; x < right; x++, pixel++) {
      const around =
        depth[pixel - 1]! + depth[pixel + 1]! + depth[pixel - width]! + depth[pixel + width]!;
      const hollow = around - 4 * depth[pixel]!;
      if ((hollow > -3 && hollow < 0.2) || (hollow > 8 && isBesideTool(pixel))) {
        picture[pixel] = lit[pixel]!;
      } else if (hollow < -8 && isTool(pixel)) {
        const beside = depth[pixel - 1]! < depth[pixel + 1]! ? pixel - 1 : pixel + 1;
        const beyond =
          depth[pixel - width]! < depth[pixel + width]! ? pixel - width : pixel + width;
        const behind = lit[depth[beside]! < depth[beyond]! ? beside : beyond]!;
        const cover = Math.max(0, Math.min(1, inset(beads, owner[pixel]!, x, y)));
        picture[pixel] = blend(behind, lit[pixel]!, (24 + 104 * cover) | 0);
      } else {
        const across = mean(lit[pixel - 1]!, lit[pixel + 1]!);
        const upright = mean(lit[pixel - width]!, lit[pixel + width]!);
        picture[pixel] = blend(lit[pixel]!, mean(across, upright), 84);
      }
    }
  }
}

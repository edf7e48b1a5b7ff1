import type {Area} from './camera';
import {EDGE_WINDING, GROOVE_DEPTH} from './plies';
import {BEAD_SIZE} from './scene';
import type {Surface} from './surface';

/** Draws, within an area, the tapered tube from the projected bead at offset `at` to the next. */
export function drawTube(surface: Surface, beads: Float32Array, at: number, area: Area) {
  const {depth, owner, width} = surface;
  const next = beads[at + 12] ? at + BEAD_SIZE : at;
  const startX = beads[at]!;
  const startY = beads[at + 1]!;
  const startZ = beads[at + 2]!;
  const endX = beads[next]! + 1e-3;
  const endY = beads[next + 1]!;
  const endZ = beads[next + 2]!;
  const widest = Math.max(beads[at + 3]!, beads[next + 3]!);
  const left = Math.max(area.left, Math.ceil(Math.min(startX, endX) - widest)) | 0;
  const right = Math.min(area.right, Math.ceil(Math.max(startX, endX) + widest)) | 0;
  const top = Math.max(area.top, Math.ceil(Math.min(startY, endY) - widest)) | 0;
  const bottom = Math.min(area.bottom, Math.ceil(Math.max(startY, endY) + widest)) | 0;

  const length = Math.sqrt((endX - startX) * (endX - startX) + (endY - startY) * (endY - startY));
  const alongX = (endX - startX) / length;
  const alongY = (endY - startY) / length;
  const rise = (endZ - startZ) / length;
  const growth = (beads[next + 3]! - beads[at + 3]!) / length;
  // Seen end on, one end of a cone hides the other.
  const endOn = Math.abs(growth) > 0.95;
  const taper = endOn ? 0 : growth;
  const radius = endOn ? widest : beads[at + 3]!;
  const squeeze = 1 - taper * taper;
  const spread = 1 / squeeze;
  const lean = rise / Math.sqrt(squeeze * (squeeze + rise * rise));
  const nearest = Math.max(startZ, endZ) + widest;
  // Plies scallop the outline of yarn, unless it is seen nearly end on.
  const isScalloped = !beads[at + 11] && next !== at && Math.abs(rise) < 1.5;
  const rim = isScalloped ? 2 * GROOVE_DEPTH * radius * radius : 0;

  for (let y = top; y < bottom; y++) {
    const down = y - startY;
    const rowAlong = down * alongY + radius * taper;
    const rowInside = radius * radius - down * down;
    for (let x = left, pixel = y * width + left; x < right; x++, pixel++) {
      const known = depth[pixel]!;
      if (known > nearest) continue;
      // A tube is a moving ball: find the place on its way where it stands highest over the pixel.
      const across = x - startX;
      const along = across * alongX + rowAlong;
      const inside = rowInside - across * across;
      const chord = inside + along * along * spread;
      if (chord <= 0) continue;
      if (chord < rim) {
        const edge = across * alongY > down * alongX ? EDGE_WINDING : -EDGE_WINDING;
        const winding = beads[at + 7]! + (beads[at + 13]! * along) / length + edge;
        const offCrest = 2 * (winding - Math.floor(winding)) - 1;
        if (chord < rim * offCrest * offCrest) continue;
      }
      const best = along * spread + lean * Math.sqrt(chord);
      const place = best < 0 ? 0 : best > length ? length : best;
      const height = inside + place * (2 * along - squeeze * place);
      if (height <= 0) continue;
      const z = startZ + rise * place + Math.sqrt(height);
      if (z <= known) continue;
      depth[pixel] = z;
      owner[pixel] = at;
    }
  }
}

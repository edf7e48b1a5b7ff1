import {seeded} from '../../maths';
import {Material} from '../../raster';
import {type Exposure, tone} from './exposure';

function growHair(exposure: Exposure, root: number, scale: number, random: () => number) {
  const {size, beads, depth, owner, pixels} = exposure;
  const at = owner[root]!;
  const steps = scale * (1.1 + random() * (random() > 0.95 ? 4.5 : 1));
  const rise = 0.6 * random();
  const strength = 0.16 + 0.3 * random();
  const red = 0.72 * pixels[3 * root]! + 0.28 * tone(1.4 * beads[at + 8]! + 0.04);
  const green = 0.72 * pixels[3 * root + 1]! + 0.28 * tone(1.4 * beads[at + 9]! + 0.04);
  const blue = 0.72 * pixels[3 * root + 2]! + 0.28 * tone(1.4 * beads[at + 10]! + 0.04);
  const curl = ((random() - 0.5) * 0.9) / scale;
  let stepX = beads[at + 4]! + 2 * random() - 1;
  let stepY = beads[at + 5]! + 2 * random() - 1;
  const shrink = (random() < 0.5 ? 1 : -1) / Math.sqrt(stepX * stepX + stepY * stepY + 1e-6);
  stepX *= shrink;
  stepY *= shrink;
  let x = root % size;
  let y = root / size;
  for (let step = 0, z = depth[root]! + 1; step < steps; step++, z += rise) {
    x += stepX -= stepY * curl;
    y += stepY += stepX * curl;
    if (x < 0 || y < 0 || x >= size || y >= size) return;
    const pixel = (y | 0) * size + (x | 0);
    if (owner[pixel]! >= 0 && beads[owner[pixel]! + 11] === Material.polished) return;
    if (z <= depth[pixel]!) continue;
    const cover = strength * (1 - (0.6 * step) / steps);
    pixels[3 * pixel]! += (red - pixels[3 * pixel]!) * cover + 0.5;
    pixels[3 * pixel + 1]! += (green - pixels[3 * pixel + 1]!) * cover + 0.5;
    pixels[3 * pixel + 2]! += (blue - pixels[3 * pixel + 2]!) * cover + 0.5;
  }
}

/** Stray fibres: faint curling hairs that take their colour from the pixel they grow out of. */
export function addFuzz(exposure: Exposure, amount: number) {
  const {size, beads, owner, radius} = exposure;
  const random = seeded(1);
  const scale = Math.max(radius, size / 320);
  const gap = (5 * Math.max(scale, 3)) / amount;
  for (let root = 0; root < size * size; root += 1 + ((gap * random()) | 0)) {
    const at = owner[root]!;
    if (at >= 0 && beads[at + 11] === Material.yarn) growHair(exposure, root, scale, random);
  }
}

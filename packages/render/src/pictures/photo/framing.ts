import {
  type Vector,
  add,
  clamp,
  cubic,
  dot,
  pointAt,
  scale,
  seeded,
  subtract,
  times,
} from '../../maths';
import {type Camera, Material, PLY_PITCH, type Scene, cameraAxes} from '../../raster';
import {type Strand, boxOf, least} from '../strands';

export interface Framing {
  turn: number;
  tilt: number;
  /** The share of the picture that the subject spans; over 1 crops in. */
  fill: number;
  /** Where a cropped picture looks, from -1 to 1 across and up what is cut off. */
  towards?: readonly [number, number];
  /** Moves in on solid fabric until no more than so many stitches span the picture. */
  closeUp?: number;
}

const MOST_PROBES = 6000;
const LENS = 3.2;
/** No dye is quite black, which is why black yarn still shows its stitches. */
const BLACKEST: Vector = [0.018, 0.018, 0.018];
/** In stitches. Enlarged any further, a tiny thing is all yarn and no shape. */
const SMALLEST_SUBJECT = 6.5;

function probesOf(strands: readonly Strand[]) {
  const total = strands.reduce((sum, {points}) => sum + points.length / 3, 0);
  // An even stride could miss the same point of every strand.
  const stride = Math.ceil(total / MOST_PROBES) | 1;
  const probes: {point: Vector; radius: number; yarn: boolean}[] = [];
  let index = 0;
  for (const {points, radius, material} of strands) {
    const yarn = material === Material.yarn;
    const count = points.length / 3;

    const isLong =
      count > 1 && Math.abs(points[0]! - points[3]!) + Math.abs(points[2]! - points[5]!) > 4;
    const picks = yarn && !isLong ? [] : [0, count >> 1, count - 1];
    for (; index < count; index += stride) picks.push(index);
    for (const at of picks) probes.push({point: pointAt(points, at), radius, yarn});
    index -= count;
  }
  return probes;
}

/** The middle of the window that is fullest of the points; of equals, the most central. */
function fullestWindow(points: readonly Vector[], middle: Vector, span: number) {
  const cell = span / 6;
  const key = (x: number, y: number) => Math.round(x / cell) * 4096 + Math.round(y / cell);
  const covered = new Set(points.map(([x, y]) => key(x, y)));
  const window = times(49, index => [((index % 7) - 3) * cell, (Math.floor(index / 7) - 3) * cell]);
  return least(
    points.filter((_, index) => index % 7 === 0),
    ([x, y]) =>
      Math.hypot(x - middle[0], y - middle[1]) / cell -
      window.filter(([across, up]) => covered.has(key(x + across!, y + up!))).length,
  );
}

/** A long lens that takes in the whole subject, and the height of the ground under it. */
export function frame(strands: readonly Strand[], framing: Framing) {
  const {turn, tilt, fill, towards = [0, 0], closeUp} = framing;
  const box = boxOf(strands);
  const distance = LENS * (Math.max(...box.size) + 1);
  const camera: Camera = {target: box.middle, azimuth: turn, elevation: tilt, span: 1, distance};
  const {right, up, back} = cameraAxes(camera);
  const seen = probesOf(strands).map(({point, radius, yarn}) => {
    const offset = subtract(point, box.middle);
    const nearness = distance / (distance - dot(offset, back));
    const [x, y] = [dot(offset, right) * nearness, dot(offset, up) * nearness];
    return {yarn, points: [x, y, 0, x - radius, y - radius, 0, x + radius, y + radius, 0]};
  });
  const {middle, size} = boxOf(seen);
  let span = Math.max(SMALLEST_SUBJECT, ...size) / fill;
  const slack = (axis: 0 | 1) => (towards[axis] * Math.max(0, size[axis] - 0.86 * span)) / 2;
  let centre = add(middle, [slack(0), slack(1) - 0.01 * span, 0]);
  if (closeUp) {
    span = Math.min(closeUp, span / 2);
    const yarn = seen.filter(probe => probe.yarn).map(({points}) => pointAt(points, 0));
    centre = fullestWindow(yarn, middle, span);
  }
  const target = add(add(box.middle, right, centre[0]), up, centre[1]);
  return {camera: {...camera, target, span}, floor: box.low[1]};
}

/** Threads beads along each strand in sight, as closely as its curves need at this size. */
export function thread(scene: Scene, strands: readonly Strand[], camera: Camera, size: number) {
  const random = seeded(7);
  const zoom = size / camera.span;
  const {right, up} = cameraAxes(camera);
  const [middleX, middleY] = [dot(camera.target, right), dot(camera.target, up)];
  const sight = 0.66 * camera.span + 2;
  for (const {points, radius, colour, material} of strands) {
    const dyed =
      material === Material.yarn
        ? add(scale(BLACKEST, clamp(1 - 4 * Math.max(...colour))), colour, 0.93 + 0.07 * random())
        : colour;
    const last = points.length - 3;
    let twist = 8 * random();
    let threading = false;
    if (!last) {
      scene.startTube(material);
      scene.addBead(points[0]!, points[1]!, points[2]!, radius, dyed);
    }
    // Yarn this fine looks the same through every other point.
    const hop = radius * zoom < 1.1 && material === Material.yarn ? 6 : 3;
    for (let b = 0; b < last; b += hop) {
      const x = points[b]!;
      const y = points[b + 1]!;
      const z = points[b + 2]!;
      const a = b ? b - 3 : b;
      const c = Math.min(b + hop, last);
      const d = c < last ? c + 3 : c;
      const length = Math.sqrt(
        (points[c]! - x) ** 2 + (points[c + 1]! - y) ** 2 + (points[c + 2]! - z) ** 2,
      );
      if (
        Math.abs(x * right[0] + z * right[2] - middleX) > sight + length ||
        Math.abs(x * up[0] + y * up[1] + z * up[2] - middleY) > sight + length
      ) {
        threading = false;
        continue;
      }
      if (!threading) {
        scene.startTube(material);
        scene.addBead(x, y, z, radius, dyed, twist);
        threading = true;
      }
      const steps = clamp(Math.round(0.6 * Math.sqrt(length * zoom)), 1, 12);
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        scene.addBead(
          cubic(points[a]!, x, points[c]!, points[d]!, share),
          cubic(points[a + 1]!, y, points[c + 1]!, points[d + 1]!, share),
          cubic(points[a + 2]!, z, points[c + 2]!, points[d + 2]!, share),
          radius,
          dyed,
          (twist += length / (steps * PLY_PITCH * radius)),
        );
      }
    }
  }
}

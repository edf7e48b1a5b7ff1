import type {Pen} from './pen';

const STRANDS = [-1, -0.6, -0.2, 0.2, 0.6, 1];
const STATIONS = [-1, -0.62, -0.22, 0.22, 0.62, 1];

/** Half its width and height, its depth, and how far its strands wind round it in radians. */
export interface KnobShape {
  wide: number;
  tall: number;
  deep: number;
  twist: number;
}

/** A bobble or a puff: strands gathered at both ends, like the segments of an orange. */
export function drawKnob(
  pen: Pen,
  colour: string | null,
  {x, y, z, cos, sin}: {x: number; y: number; z: number; cos: number; sin: number},
  {wide, tall, deep, twist}: KnobShape,
) {
  for (const strand of STRANDS) {
    const round = 1.35 * strand + pen.wobble(0.12);
    pen.begin(colour, 0.235);
    for (const station of STATIONS) {
      const girth = Math.cos(1.35 * station);
      const across = wide * girth * Math.sin(round + twist * station);
      const up = tall * Math.sin(1.35 * station);
      pen.to(
        x + across * cos - up * sin,
        y + across * sin + up * cos,
        z + deep * girth * Math.cos(round),
      );
    }
  }
}

import {type Pose, type Shape, type Stretch, Tool, placeShape, rodsOf} from '../stage';

/** Distances from the tip: where yarn is caught, where it is wrapped, where the first loop sits. */
export const NOTCH = 5.8;
export const THROAT = 9;
export const SHAFT = 14;

// prettier-ignore
const SHANK: Shape[number] = [[3, -0.4, 1.65], [5.5, -1.3, 0.9], [8, -1.2, 1], [14, 0, 2.2], [110, 0, 2.2]];

// prettier-ignore
const FELT: Shape = [[[1.1, 0, 1.1], [3, 0, 2]], [[3, 1.1, 1.1], [6.2, 2.2, 0.5]], SHANK];

/** Drawn, the head and the lip are one smooth beak. */
// prettier-ignore
const DRAWN: Shape = [
  [[1.1, 0, 1.2], [1.9, 0, 1.75], [2.8, 0, 2.05], [5, 1.55, 1.15], [6.8, 2.3, 0.45]],
  [[2.8, 0, 2.05], [5.2, -1.05, 1.15], [8, -1.05, 1.15], [12.5, -0.2, 2], [14.5, 0, 2.2], [110, 0, 2.2]],
];

/** Only felt: it covers the notch, as a maker's care keeps the hook from snagging. */
// prettier-ignore
const LATCH: Shape = [[[2.8, 0.1, 2.1], [6.4, 0.25, 2.4], [14, 0, 2.2]]];

export class Hook extends Tool {
  /** The one stretch of yarn that may enter the notch. */
  catches?: Stretch;

  constructor(pose: Pose) {
    super(FELT, pose);
  }

  override chains() {
    return placeShape(DRAWN, this.pose);
  }

  override rods() {
    const latch = rodsOf(placeShape(LATCH, this.pose)).map(rod => ({...rod, except: this.catches}));
    return [...super.rods(), ...latch];
  }
}

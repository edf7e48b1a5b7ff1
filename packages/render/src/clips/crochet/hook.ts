import {type Pose, type Shape, type Stretch, Tool, placeShape, rodsOf} from '../stage';

/** Distances from the tip: where yarn is caught, where it is wrapped, where the first loop sits. */
export const NOTCH = 5.8;
export const THROAT = 9;
export const SHAFT = 14;

// prettier-ignore
const BODY: Shape = [
  [[1.1, 0, 1.1], [2, 0, 1.7], [3, 0, 2]],
  [[3, 1.1, 1.1], [6.2, 2.2, 0.5]],
  [[3, -0.4, 1.65], [5.5, -1.3, 0.9], [8, -1.2, 1], [14, 0, 2.2], [110, 0, 2.2]],
];

/** Only drawn: it rounds out the lip. */
const LIP: Shape = [-1, -0.67, -0.33, 0.33, 0.67, 1].map(aside => [
  [2.8, 1.05 - 0.6 * aside ** 2, 1.1, 0.85 * aside],
  [6.2 - 1.1 * aside ** 2, 2.2 - 0.55 * aside ** 2, 0.5, aside],
]);

/** Only felt: it covers the notch, as a maker's care keeps the hook from snagging. */
// prettier-ignore
const LATCH: Shape = [[[2.8, 0.1, 2.1], [6.4, 0.25, 2.4], [14, 0, 2.2]]];

export class Hook extends Tool {
  /** The one stretch of yarn that may enter the notch. */
  catches?: Stretch;

  constructor(pose: Pose) {
    super(BODY, pose);
  }

  override chains() {
    return [...super.chains(), ...placeShape(LIP, this.pose)];
  }

  override rods() {
    const latch = rodsOf(placeShape(LATCH, this.pose)).map(rod => ({...rod, except: this.catches}));
    return [...super.rods(), ...latch];
  }
}

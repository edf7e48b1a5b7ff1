import type {Vector} from '../maths';

export const Material = {yarn: 0, polished: 1, matt: 2} as const;
export type MaterialId = (typeof Material)[keyof typeof Material];

/**
 * Floats in a bead: 0-2 centre, 3 radius, 4-6 tangent, 7 twist, 8-10 colour, 11 material,
 * 12 whether a tube joins it to the next bead, 13 the twist gained along that tube.
 * `project` fills in the tangent and the gain.
 */
export const BEAD_SIZE = 14;

/** The distance along the yarn from one ply to the next, in yarn radii. */
export const PLY_PITCH = 2.5;

/** Everything in a picture, as beads joined into tubes. A bead on its own is a ball. */
export class Scene {
  beads = new Float32Array(BEAD_SIZE << 12);
  count = 0;
  private material: MaterialId = Material.yarn;
  private joining = false;

  clear() {
    this.count = 0;
    this.joining = false;
  }

  startTube(material: MaterialId) {
    this.material = material;
    this.joining = false;
  }

  /** Carries the tube on to a point. `twist` counts plies along the yarn. */
  addBead(x: number, y: number, z: number, radius: number, colour: Vector, twist = 0) {
    const at = this.count++ * BEAD_SIZE;
    if (at === this.beads.length) {
      const larger = new Float32Array(2 * at);
      larger.set(this.beads);
      this.beads = larger;
    }
    const {beads} = this;
    beads[at] = x;
    beads[at + 1] = y;
    beads[at + 2] = z;
    beads[at + 3] = radius;
    beads[at + 7] = twist;
    beads[at + 8] = colour[0];
    beads[at + 9] = colour[1];
    beads[at + 10] = colour[2];
    beads[at + 11] = this.material;
    beads[at + 12] = 0;
    if (this.joining) beads[at - BEAD_SIZE + 12] = 1;
    this.joining = true;
  }
}

import type {Vector} from '../../maths';
import type {MaterialId} from '../../raster';

/** Numbers for each bead of a frame: x, y, z and twist times `FINENESS`, then red, green, blue. */
export const FRAME_BEAD = 7;
export const FINENESS = 128;

export interface Frame {
  strands: Int16Array[];
  /** Each chain is x, y, z and radius, joint after joint. */
  props: {colour: Vector; material: MaterialId; chains: Float32Array[]}[];
  /** How far the fastest thing went since the frame before. */
  movement: number;
  caption: string;
  chapter: string;
  /** Whether the script chose it for the quick take. */
  quick: boolean;
}

/** A solved technique, ready to draw from any angle. Any fault blocks its clip. */
export interface Footage {
  frames: Frame[];
  faults: string[];
  /** The least distances between yarn centres and from a tool, and the jump when it repeats. */
  measures: {yarnGap: number; toolGap: number; seam?: number};
}

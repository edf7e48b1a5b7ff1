import type {Cloth} from '../../fabric/cloth';
import type {Mould} from './skin';

/** A piece in its shape, before it is placed: joined at the origin, pointing up, facing front. */
export interface Form {
  cloth: Cloth;
  /** Whether the cloth is a tube. */
  wrapped: boolean;
  /** The first is the piece itself; a second is its back. */
  moulds: Mould[];
  length: number;
  /** The share of a turn by which the stitches are carried round a tube. */
  slide?: number;
  /** Whether there is stuffing behind the stitches. */
  filled?: boolean;
  /** A sideways bend that belongs to the shape, in degrees, between two lengths along it. */
  elbow?: {angle: number; from: number; to: number};
}

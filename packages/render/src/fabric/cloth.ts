/** A length of yarn. The unit everywhere is the width of one stitch. */
export interface YarnPath {
  /** The x, y and z of each point that the yarn curves through. */
  points: number[];
  radius: number;
  /** The yarn's name in the pattern; null where it names none. */
  colour: string | null;
}

export interface ClothRow {
  /** The number that the pattern prints for it. */
  number: number | null;
  count: number;
  /** Its natural length, which for a round is its girth. */
  width: number;
  /** How far its top edge is from the start of the piece, along the fabric. */
  top: number;
}

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/**
 * `flat` is a piece's true shape on a table. `wrapped` is a tube, unrolled: x is then the share of
 * a turn, from 0 to 1, and y the distance from the start.
 */
export type ClothForm = 'flat' | 'wrapped';

/** One piece, seen from its right side: x right, y up and z towards the viewer. */
export interface Cloth {
  paths: YarnPath[];
  rows: ClothRow[];
  bounds: Bounds;
}

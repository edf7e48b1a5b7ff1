import type {StitchId} from '@loopling/craft';
import {Knot} from '../mesh';
import type {Action, Heading} from '../passes';

export const CHAIN_LENGTH = 0.88;

/** In stitch widths. Flat circles lie flat at these: 6 sc or 12 dc more in each round. */
export const HEIGHTS: Partial<Record<StitchId, number>> = {
  'sl-st': 0.35,
  sc: 0.95,
  crab: 0.8,
  hdc: 1.4,
  dc: 2,
  tr: 2.8,
  dtr: 3.6,
  trtr: 4.4,
};

/** Where a post stands: on one top, or part of the way from it to the next. */
export interface Foot {
  on: Top;
  towards: Top;
  share: number;
}

/** The top of a crochet stitch, or a chain. */
export class Top extends Knot {
  /** None for a chain, and several for a decrease. */
  feet: Foot[] = [];
  /** Of its post, or the radius of a ring. A chain has none. */
  height = 0;
  /** How far a fan leans it in the direction of work, in radians. */
  tilt = 0;
  /** The stitches worked into the same place, with the chains between them. */
  fan: Top[] | undefined = undefined;
  /** Whether anything is worked into it. */
  isCovered = false;
  hasPicot = false;
  /** The chain of the spur that it is worked into. */
  spur: Top[] | undefined = undefined;
  /** Whether a turning chain that is no stitch stands beside it. */
  hasTurningChain = false;

  constructor(
    readonly action: Action,
    readonly heading: Heading,
  ) {
    super();
  }

  standOn(on: Top, towards = on, share = 0) {
    this.feet.push({on, towards, share});
    this.restsOn.push(on);
    on.isCovered = true;
  }
}

/** The angle of a line that climbs by `climb` radians while it runs in the direction of work. */
export const along = (heading: Heading, climb: number) => (heading > 0 ? climb : Math.PI - climb);

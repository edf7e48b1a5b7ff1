import {Knot} from '../mesh';

export const ROW_HEIGHT = 0.75;

/** An `edge` is a stitch cast on or bound off; a `float` is the yarn that passes a slipped one. */
export type LoopKind = 'plain' | 'twisted' | 'eyelet' | 'float' | 'bobble' | 'edge';

/** Seen from the right side: 1 is a knit stitch or a float behind, -1 a purl or a float in front. */
export type Face = 1 | -1;

/** A knitted stitch. Its knot is at its neck, and its head lies round the neck of the next. */
export class Loop extends Knot {
  /** The loops that it is drawn through. Only in a cable are they not the ones that it rests on. */
  through: Loop[] = [];
  /** The loops that are drawn through it. */
  above: Loop[] = [];
  before: Loop | undefined = undefined;
  after: Loop | undefined = undefined;
  /** How far a cable carries it towards the viewer. */
  lift = 0;
  /** Whether a decrease lays its head on top of the others, or behind them. */
  overlap = 0;
  /** A yarn over that is dropped, or worked with a slipped stitch as in brioche, is no stitch. */
  fate: 'dropped' | 'tucked' | undefined = undefined;
  /** Eyelets near enough to push its yarn aside. */
  eyelets: Loop[] | undefined = undefined;

  constructor(
    readonly kind: LoopKind,
    readonly face: Face,
    readonly colour: string | null,
  ) {
    super();
  }
}

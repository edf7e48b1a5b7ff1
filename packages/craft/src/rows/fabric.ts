import type {Fabric} from './reading';

/** An edge of which only the number of stitches is known: 0 for a new piece, null for unknown. */
export function fabricOf(count: number | null, colour: string | null = null): Fabric {
  return {
    count,
    slots: null,
    markers: [],
    turned: null,
    resting: 0,
    held: 0,
    turningChain: 0,
    ring: false,
    colour,
  };
}

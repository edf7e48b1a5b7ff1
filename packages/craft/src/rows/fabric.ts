import type {StitchId} from '../stitches/stitch';
import type {Fabric, Slot} from './reading';

/** An edge of which only the number of stitches is known: 0 for a new piece, null for unknown. */
export function fabricOf(count: number | null, colour: string | null = null): Fabric {
  return {
    count,
    slots: null,
    markers: [],
    turned: null,
    resting: 0,
    turningChain: 0,
    ring: false,
    colour,
    chainRules: {},
    doubtful: false,
  };
}

const shared = new Map<StitchId | null, Slot[]>();

/** Equal slots are one object, so that a row of any length costs one array. */
export function slotOf(stitch: StitchId | null, joined = false, post = false, space = false): Slot {
  let variants = shared.get(stitch);
  if (!variants) shared.set(stitch, (variants = []));
  return (variants[(joined ? 1 : 0) + (post ? 2 : 0) + (space ? 4 : 0)] ??= {
    stitch,
    joined,
    post,
    space,
  });
}

export const slotsOf = (stitch: StitchId | null, count: number): Slot[] =>
  new Array<Slot>(count).fill(slotOf(stitch));

/** The slots as they are met after turning the work. */
export function turnedSlots(slots: readonly Slot[]): Slot[] {
  const turned: Slot[] = [];
  let joined = false;
  for (let i = slots.length - 1; i >= 0; i--) {
    const slot = slots[i]!;
    turned.push(slot.joined === joined ? slot : slotOf(slot.stitch, joined, slot.post, slot.space));
    joined = slot.joined;
  }
  return turned;
}

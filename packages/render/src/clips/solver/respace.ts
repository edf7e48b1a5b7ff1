import {distance, lerp} from '../../maths';
import {type Bead, type Beads, NO_BEAD, SPACING} from './beads';

const LONGEST_LINK = 1.5 * SPACING;
const SHORTEST_PAIR = 1.4 * SPACING;
/** Removing a bead cuts a corner, and must never move the yarn further than a step may. */
const DEEPEST_CORNER = 0.25;

/** Adds or removes a bead where taut yarn has grown or shrunk, so any length behaves alike. */
export function respace(beads: Beads, bead: Bead) {
  const {length, slackLength, pin} = beads;
  const before = beads.previous[bead]!;
  const after = beads.next[bead]!;
  if (after === NO_BEAD || slackLength[bead]) return;
  if (length[bead]! > (pin[bead] && pin[after] ? 1.4 : 1) * LONGEST_LINK) {
    beads.insert(bead, lerp(beads.at(bead), beads.at(after), 0.5));
    return;
  }
  if (before === NO_BEAD || beads.kept[bead] || slackLength[before]) return;
  const pair = length[before]! + length[bead]!;
  if (pair > SHORTEST_PAIR) return;
  const straight = lerp(beads.at(before), beads.at(after), length[before]! / (pair || 1));
  if (distance(straight, beads.at(bead)) < DEEPEST_CORNER) beads.remove(bead);
}

import {
  type Vector,
  add,
  distance,
  ease,
  lerp,
  pointAt,
  runningLengths,
  subtract,
  times,
  unit,
} from '../../maths';
import {PLY_PITCH} from '../../raster';
import {type Bead, type Beads, MAX_BEADS} from '../solver/beads';
import {COLOURS} from './colours';
import {FINENESS, FRAME_BEAD} from './footage';
import {type Strand, YARN_RADIUS} from './strand';

/** Smaller movements than this are not drawn. */
const TREMOR = 0.07;
/** Half the length over which one colour runs into the next. */
const BLEND = 1.5;

/** How far along its strand each bead lies. */
const lengthAt = new Float64Array(MAX_BEADS);

function shownPoint(beads: Beads, bead: Bead) {
  const point = beads.at(bead);
  const shown = pointAt(beads.shown, bead);
  if (distance(point, shown) < TREMOR) return shown;
  beads.shown.set(point, 3 * bead);
  return point;
}

function towardsBall(line: Vector[]) {
  const end = line.at(-1)!;
  const onward = unit(subtract(end, line.at(-7) ?? line[0]!));
  return times(30, index => add(end, onward, 2 * (index + 1)));
}

/** Counts plies from the nearest bead whose twist is known. */
function twists(strand: Strand, lengths: number[]) {
  const known = [...strand.twistAt].map(([bead, twist]) => ({at: lengthAt[bead]!, twist}));
  known.sort((one, other) => one.at - other.at);
  let index = 0;
  return lengths.map(at => {
    while (known[index + 1] && 2 * at > known[index]!.at + known[index + 1]!.at) index++;
    const nearest = known[index] ?? {at: 0, twist: 0};
    return nearest.twist + (at - nearest.at) / (PLY_PITCH * YARN_RADIUS);
  });
}

function colours({loops, dyes, beads, colour}: Strand, lengths: number[]) {
  const ends = loops.map(({apex, root}, index) => {
    const following = loops[index + 1];
    const room = following ? lengthAt[following.apex]! - lengthAt[apex]! : Infinity;
    const reach = root ? distance(beads.at(apex), root()) + 5 : 12;
    return lengthAt[apex]! + Math.min(reach, 0.75 * room);
  });
  let index = 0;
  const painted = lengths.map(at => {
    while (at > ends[index]! + BLEND) index++;
    const own = loops[index]?.colour ?? colour;
    if (!(at > ends[index]! - BLEND)) return own;
    return lerp(own, loops[index + 1]?.colour ?? colour, ease(at - ends[index]!, -BLEND, BLEND));
  });
  const glows = loops
    .filter(({glow}) => glow)
    .map(({head, glow, lit}) => ({
      from: head[0]!,
      to: head.at(-1)!,
      ...lit,
      colour: COLOURS.target,
      amount: glow,
    }));
  for (const dye of [...glows, ...dyes]) {
    if (!dye.amount) continue;
    lengths.forEach((at, bead) => {
      const outside = Math.max(lengthAt[dye.from]! - at, at - lengthAt[dye.to]!);
      const amount = dye.amount * ease(outside, 2 * BLEND, BLEND / 2);
      if (amount) painted[bead] = lerp(painted[bead]!, dye.colour, amount);
    });
  }
  return painted;
}

/** A strand as a frame holds it. `seen` takes a point from the stage to the picture's world. */
export function recordStrand(strand: Strand, seen: (point: Vector) => Vector) {
  const order = strand.beads.list(strand.whole);
  const line = order.map(bead => shownPoint(strand.beads, bead));
  if (strand.leadsToBall) line.push(...towardsBall(line));
  const lengths = runningLengths(line);
  order.forEach((bead, index) => (lengthAt[bead] = lengths[index]!));
  const twist = twists(strand, lengths);
  const colour = colours(strand, lengths);
  const record = new Int16Array(FRAME_BEAD * line.length);
  line.forEach((point, index) => {
    const place = seen(point);
    for (let axis = 0; axis < 3; axis++) {
      record[FRAME_BEAD * index + axis] = Math.round(place[axis]! * FINENESS);
      record[FRAME_BEAD * index + 4 + axis] = colour[index]![axis]!;
    }
    record[FRAME_BEAD * index + 3] = Math.round(twist[index]! * FINENESS);
  });
  return record;
}

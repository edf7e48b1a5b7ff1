import {type Vector, add, ease, lerp, mix, sin} from '../../maths';
import {type Bead, type Track, along, around, during, handOver} from '../stage';
import type {Face} from './column';
import type {Stitch} from './needle';
import type {Knitting} from './work';

/** Where on the right needle the yarn is wrapped. */
const WRAP_AT = 8;
/** A fresh loop is held well round the needle, or a leg would slip over the tip. */
export const FRESH_SWEEP = 115;
const FRESH_LEAN = 70;

/** Halfway there, the finger is `bulge` away from the straight path. */
export function carry(work: Knitting, to: Vector, bulge: Vector = [0, 0, 0]): Track {
  const from = work.finger;
  return time => {
    work.finger = add(lerp(from, to, ease(time)), bulge, sin(180 * ease(time)));
  };
}

const beside = ({right: {pose}}: Knitting, at: number, angle: number, away: number) =>
  add(along(pose, at), around(pose, angle), away);

function nearestWorkingBead({beads, yarn}: Knitting, point: Vector, before: Bead) {
  const from = beads.walk(yarn.loops.at(-1)?.head.at(-1) ?? yarn.start.bead, 6);
  return beads.nearest({from, to: beads.walk(before, -3)}, point);
}

/** Makes a stitch of the working yarn where it lies on the right needle. */
export function catchYarn(work: Knitting, at: number, lean: number, before = work.yarn.end.bead) {
  const {yarn, right} = work;
  const bead = nearestWorkingBead(work, beside(work, at, lean, 3), before);
  const loop = yarn.pickUp(bead, around(right.pose, lean));
  loop.at = at;
  const stitch: Stitch = {loop, strand: yarn, way: -1, slot: -work.progress, columns: []};
  return stitch;
}

/**
 * Takes the yarn once round the right tip. Knit and purl go the same way round, one starting from
 * behind the needle and the other from in front.
 */
export function wrap(work: Knitting, face: Face) {
  const {yarn, right, finger: home} = work;
  const [start, end] = face > 0 ? [-110, -420] : [60, -290];
  const bulge: Vector = face > 0 ? [0, 0, -4] : [-3, 4, 8];
  const fingerAt = (angle: number) => beside(work, -9, angle, 9);
  const guideAt = (angle: number) => beside(work, 4.5, angle, 4.2);
  work.sweep(0.6, carry(work, fingerAt(start), bulge));

  // The yarn has no friction, so it is led round the shaft.
  const guide = yarn.grip(nearestWorkingBead(work, guideAt(start), yarn.end.bead));
  const gripped = guide.place();
  work.sweep(1.4, time => {
    const angle = mix(start, end, ease(time));
    work.finger = fingerAt(angle);
    guide.place = () => lerp(gripped, guideAt(angle), ease(time, 0, 0.25));
  });
  const made = catchYarn(work, WRAP_AT, FRESH_LEAN * face, guide.bead);
  work.sweep(
    0.7,
    carry(work, home, bulge),
    during(0, 0.7, handOver(made.loop, right.holding(made, FRESH_LEAN * face, FRESH_SWEEP))),
    time => (guide.firmness = ease(time, 0.5, 0.2)),
  );
  yarn.letGo(guide);
  return made;
}

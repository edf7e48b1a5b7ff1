// Everything here is measured on the solved yarn, never taken from what a script says it did.
import {type Vector, add, clamp, cross, distance, dot, lerp, scale, subtract} from '../../maths';
import type {Beads, Stretch} from '../solver/beads';
import {type Pose, along, around} from './pose';
import type {Loop, Strand} from './strand';

/** Where a stretch passes through the surface that an outline spans, and which way: 1 or -1. */
export function piercings(beads: Beads, stretch: Stretch, outline: Vector[]) {
  const hub = scale(
    outline.reduce((sum, point) => add(sum, point)),
    1 / outline.length,
  );
  const facets = outline.map((first, index) => {
    const second = outline[(index + 1) % outline.length]!;
    return {first, second, normal: cross(subtract(first, hub), subtract(second, hub))};
  });
  const hits: {bead: number; sign: number}[] = [];
  for (const bead of beads.list(stretch).slice(0, -1)) {
    const [start, end] = [beads.at(bead), beads.at(beads.next[bead]!)];
    const [toStart, toEnd] = [subtract(start, hub), subtract(end, hub)];
    for (const {first, second, normal} of facets) {
      const before = dot(toStart, normal);
      const after = dot(toEnd, normal);
      if (before > 0 === after > 0) continue;
      const hit = lerp(start, end, before / (before - after));
      const inside = (from: Vector, to: Vector) =>
        dot(cross(subtract(to, from), subtract(hit, from)), normal) >= 0;
      if (inside(hub, first) && inside(first, second) && inside(second, hub)) {
        hits.push({bead, sign: after > 0 ? 1 : -1});
      }
    }
  }
  return hits;
}

/**
 * The yarn within `height` over a tool (or on the side at `angle`), in yarn order and named by its
 * nearest loop: "a12+" crosses from back to front, "a12-" from front to back.
 */
export function strandsOver(strand: Strand, pose: Pose, height: number, angle = 0) {
  const [tip, end, up] = [along(pose, 1), along(pose, 100), around(pose, angle)];
  const outline = [tip, end, add(end, up, height), add(tip, up, height)];
  const order = strand.beads.list(strand.whole);
  const apexes = strand.loops.map(({apex}) => order.indexOf(apex));
  return piercings(strand.beads, strand.whole, outline).map(({bead, sign}) => {
    const away = apexes.map(apex => Math.abs(apex - order.indexOf(bead)));
    const nearest = strand.loops[away.indexOf(Math.min(...away))] ?? strand;
    return `${nearest.name}${sign > 0 ? '+' : '-'}`;
  });
}

/** A loop's yarn, `share` of the way to the heads on either side. */
export function withLegs({beads, loops, start, end}: Strand, loop: Loop, share: number): Stretch {
  const index = loops.indexOf(loop);
  const before = beads.list({from: loops[index - 1]?.apex ?? start.bead, to: loop.apex});
  const after = beads.list({from: loop.apex, to: loops[index + 1]?.apex ?? end.bead});
  return {
    from: before[Math.floor((1 - share) * before.length)]!,
    to: after[Math.ceil(share * after.length) - 1]!,
  };
}

/** The beads round a loop's opening: its head, and its legs down to where they come closest. */
function eyeOf(beads: Beads, {head, root}: Loop) {
  const [first, last] = [head[0]!, head.at(-1)!];
  const leg = Math.max(6, root ? distance(beads.at(first), root()) - 3 : 0);
  const before = beads.list({from: beads.walk(first, -leg), to: beads.walk(first, 2.5 - leg)});
  const after = beads.list({from: beads.walk(last, leg - 2.5), to: beads.walk(last, leg)});
  const width = ({from, to}: Stretch) => distance(beads.at(from), beads.at(to));
  const necks = before.flatMap(from => after.map(to => ({from, to})));
  return beads.list(necks.reduce((best, neck) => (width(neck) < width(best) ? neck : best)));
}

/** How often a stretch passes through a loop. A pass the other way counts as -1. */
export function passesThrough(beads: Beads, stretch: Stretch, loop: Loop) {
  const eye = eyeOf(beads, loop);
  const outline = eye.map(bead => beads.at(bead));
  const isOfEye = (link: number) => eye.includes(link) || eye.includes(beads.next[link]!);
  return piercings(beads, stretch, outline).reduce(
    (sum, {bead, sign}) => sum + (isOfEye(bead) ? 0 : sign),
    0,
  );
}

/**
 * How often each leg of `inner`, a loop of `strand`, passes through `outer`. A loop drawn through
 * from the side of the tip gives 1 and -1.
 */
export function threading(strand: Strand, outer: Loop, inner: Loop) {
  const {from, to} = withLegs(strand, inner, 0.72);
  const legs = [
    {from, to: inner.apex},
    {from: inner.apex, to},
  ];
  return legs.map(leg => passesThrough(strand.beads, leg, outer));
}

function distanceToLines(point: Vector, lines: Vector[][]) {
  let least = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const [start, end] = [line[index - 1]!, line[index]!];
      if (Math.abs(end[0] - point[0]) > least + 3) continue;
      const link = subtract(end, start);
      const share = clamp(dot(subtract(point, start), link) / (dot(link, link) || 1));
      least = Math.min(least, distance(point, lerp(start, end, share)));
    }
  }
  return least;
}

/** The point near the work, in either picture, that lies furthest from the lines of the other. */
export function seamBetween(first: Vector[][], last: Vector[][]) {
  const strays = (from: Vector[][], to: Vector[][]) =>
    from
      .flat()
      .filter(point => distance(point, [0, 6, 0]) < 20)
      .map(point => ({point, width: distanceToLines(point, to)}));
  return [...strays(first, last), ...strays(last, first)].reduce((widest, stray) =>
    stray.width > widest.width ? stray : widest,
  );
}

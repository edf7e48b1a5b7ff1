import {clamp, mix} from '../../maths';
import {type Course, HINGE, type Mesh, eachPair} from '../mesh';
import {type Heading, sum} from '../passes';
import {CHAIN_LENGTH, type Top, along} from './top';
import type {Spur} from './tops';

const FIRMNESS = 0.2;
/** Where a loop of chain leaves a stitch it can point almost any way. */
const LOOSE = 0.04;

/** How far apart two stitches stand on the course below. */
function footGauge(below: Course<Top> | undefined) {
  const places = new Map<Top, number>();
  let girth = 0;
  for (const top of below?.knots ?? []) {
    places.set(top, girth + top.room / 2);
    girth += top.room;
  }
  return (from: Top, to: Top) => {
    const [start, end] = [from.feet.at(-1), to.feet[0]].map(foot => foot && places.get(foot.on));
    const gap = Math.abs((end ?? 0) - (start ?? 0));
    return below?.isRound ? Math.min(gap, girth - gap) : gap;
  };
}

/** Links a run of chains from one stitch to the next, arched as far as it has slack. */
function arch(mesh: Mesh<Top>, from: Top, chains: Top[], to: Top, gap: number) {
  const {heading} = to;
  const links = chains.length + 1;
  const isCorner = from.fan !== undefined && from.fan === to.fan;
  const climb = to.rise - from.rise;
  // Chains up the side of a petal are pulled tight.
  const shortest = Math.abs(climb) > 1.2 ? 0.7 : isCorner && links < 5 ? 1 : CHAIN_LENGTH;
  const step = clamp(Math.hypot(gap, climb) / links, shortest, 1);
  const length = links * step;
  // Tall stitches lean apart to take up slack; short ones cannot.
  const spread = gap + 1.6 * Math.max(0, Math.min(from.height, to.height) - 1);
  const span = Math.min(
    length,
    Math.max(spread, links < 4 ? 0.9 * length : gap > 1.5 ? 0.62 * length : 1),
  );
  const bow = Math.min(2.6, 2.65 * Math.sqrt(Math.max(0, 1 - Math.hypot(span, climb) / length)));
  const corner = isCorner ? (to.tilt - from.tilt) / 2 : 0;
  const curve = Math.max(bow, corner);
  const bend = curve / links;
  const slope = Math.atan2(climb, span);
  const firmness = links < 4 ? FIRMNESS : LOOSE;
  [...chains, to].forEach((top, index) => {
    mesh.link(
      chains[index - 1] ?? from,
      top,
      step,
      index
        ? [along(heading, -bend), FIRMNESS]
        : [along(heading, slope + curve - corner - bend), firmness],
      top === to
        ? [along(heading, slope - curve + corner + bend), firmness]
        : [along(heading, bend), FIRMNESS],
    );
    if (top === to) return;
    const share = (index + 1) / links;
    const height = bow && (length * (1 - Math.cos(bow))) / (2 * bow);
    top.room = Math.max(0.2, (span - 1) / chains.length);
    top.rise = mix(from.rise, to.rise, share) + height * Math.sin(Math.PI * share);
  });
}

function linkStraight(mesh: Mesh<Top>, tops: readonly Top[], heading: Heading) {
  tops.slice(1).forEach((top, at) => mesh.link(tops[at]!, top, 1, [along(heading, 0), FIRMNESS]));
}

/** Chains that begin a row climb from the end of the row below. */
function linkOpening(mesh: Mesh<Top>, chains: Top[], to: Top, root: Top | undefined) {
  const bend = 1 / chains.length;
  chains.forEach((top, at) => {
    top.rise = (to.rise + 0.25 * chains.length) * Math.sin((2 * (at + 1)) / (chains.length + 1));
    top.room = 0.4;
    mesh.link(
      top,
      chains[at + 1] ?? to,
      CHAIN_LENGTH,
      [along(to.heading, -bend), FIRMNESS],
      chains[at + 1] ? [along(to.heading, bend), FIRMNESS] : HINGE,
    );
  });
  if (root && chains[0]) mesh.link(root, chains[0], CHAIN_LENGTH, HINGE);
}

/** Links each top of a course to the next. */
export function linkAlong(mesh: Mesh<Top>, course: Course<Top>, below: Course<Top> | undefined) {
  const {knots, heading, isRound} = course;
  const posts = knots.flatMap((top, index) => (top.height ? index : []));
  eachPair(course, (from, to) => {
    if (posts.length && !(from.height && to.height)) return;
    if (to.spur && to.spur !== from.spur) return;
    const bend = from.fan && from.fan === to.fan ? (to.tilt - from.tilt) / 2 : 0;
    const step = Math.abs(to.height - from.height);
    if (from.spur !== to.spur) return mesh.link(from, to, 0.7, HINGE);
    const firmness = step > 0.9 ? LOOSE : FIRMNESS;
    mesh.link(
      from,
      to,
      Math.max(1, step),
      [along(heading, -bend), firmness],
      [along(heading, bend), firmness],
    );
  });
  if (!posts.length || posts.length === knots.length) return;
  const gapBetween = footGauge(below);
  const opening = knots.slice(0, posts[0]);
  posts.forEach((index, nth) => {
    const next = posts[nth + 1];
    const [from, to] = [knots[index]!, knots[next ?? posts[0]!]!];
    const chains = knots.slice(index + 1, next);
    if (next === undefined && !isRound) {
      for (const top of chains) top.rise = from.rise;
      linkStraight(mesh, [from, ...chains], heading);
      linkOpening(mesh, opening, to, below?.knots.at(-1));
      return;
    }
    if (next === undefined) chains.push(...opening);
    if (chains.length) arch(mesh, from, chains, to, gapBetween(from, to));
  });
}

/** Links a spur, which stands out from its row. At the start of a flat row it lengthens the row. */
export function linkSpur(mesh: Mesh<Top>, {chains, stitches, root}: Spur, course: Course<Top>) {
  const {heading, isRound, knots} = course;
  const anchor = root ?? (isRound ? knots.at(-1) : undefined);
  let left = Math.round(sum(stitches, ({action}) => action.uses / action.makes));
  const used = chains.slice(0, Math.max(1, left));
  linkStraight(mesh, used, heading);
  if (anchor) mesh.link(anchor, used[0]!, 0.6, HINGE);
  used.forEach((top, index) => {
    top.room = 0;
    top.rise = anchor ? anchor.rise + 0.6 + index : 0;
  });
  stitches.forEach((top, index) => {
    if (top.action !== stitches[index - 1]?.action) left -= top.action.uses;
    const on = used[clamp(left, 0, used.length - 1)]!;
    top.feet.push({on, towards: on, share: 0});
    mesh.link(on, top, top.height, [-Math.PI / 2, LOOSE], [Math.PI / 2, LOOSE]);
    if (!anchor) return;
    top.rise = on.rise;
    top.room = top.height / stitches.length;
  });
  return used;
}

import {type Knot, type Link, nearest} from './mesh';

/** Links times steps: it bounds the time that a very large piece takes. */
const MOST_WORK = 2e7;
/** In stitch widths a step. */
const STILL = 0.004;

/** The mesh in flat arrays, x and y side by side. */
class Springs {
  readonly place: Float64Array;
  /** Each knot's cosine and sine. */
  readonly turn: Float64Array;
  readonly force: Float64Array;
  readonly mass: Float64Array;
  private readonly ends: Int32Array;
  /** For each link, where its two grips would have it lie, times their firmness. */
  private readonly wanted: Float64Array;
  /** For each link: its length, its stiffness along that length, its grips' firmness, its scale. */
  private readonly build: Float64Array;
  private readonly span: Float64Array;

  constructor(
    knots: readonly Knot[],
    links: readonly Link[],
    private readonly wraps: boolean,
  ) {
    this.place = new Float64Array(2 * knots.length);
    this.turn = new Float64Array(2 * knots.length);
    this.force = new Float64Array(2 * knots.length);
    this.mass = new Float64Array(knots.length).fill(0.5);
    this.ends = new Int32Array(2 * links.length);
    this.span = new Float64Array(2 * links.length);
    this.wanted = new Float64Array(4 * links.length);
    this.build = new Float64Array(4 * links.length);
    const {place, mass, ends, wanted, build} = this;
    for (const {id, x, y, isPinned} of knots) {
      if (isPinned) mass[id] = Infinity;
      place[2 * id] = x;
      place[2 * id + 1] = y;
    }
    links.forEach(({from, to, length, stiffness, start, end}, index) => {
      const at = 4 * index;
      const firmness = start[1] + end[1];
      ends[2 * index] = 2 * from.id;
      ends[2 * index + 1] = 2 * to.id;
      wanted[at] = start[1] * length * Math.cos(start[0]);
      wanted[at + 1] = start[1] * length * Math.sin(start[0]);
      wanted[at + 2] = end[1] * length * Math.cos(end[0]);
      wanted[at + 3] = end[1] * length * Math.sin(end[0]);
      build[at] = length;
      build[at + 1] = Math.max(0, stiffness - firmness);
      build[at + 2] = firmness;
      build[at + 3] = Math.min(from.scale, to.scale);
      mass[from.id]! += 1.3 * Math.max(stiffness, firmness);
      mass[to.id]! += 1.3 * Math.max(stiffness, firmness);
    });
  }

  /** Turns each knot to suit its links as well as it can. */
  orient() {
    const {place, turn, ends, wanted, build, span, wraps} = this;
    turn.fill(0);
    for (let link = 0, at = 0; link < ends.length; link += 2, at += 4) {
      const from = ends[link]!;
      const to = ends[link + 1]!;
      const across = place[to]! - place[from]!;
      const x = (span[link] = wraps ? nearest(across) * build[at + 3]! : across);
      const y = (span[link + 1] = place[to + 1]! - place[from + 1]!);
      turn[from]! += wanted[at]! * x + wanted[at + 1]! * y;
      turn[from + 1]! += wanted[at]! * y - wanted[at + 1]! * x;
      turn[to]! += wanted[at + 2]! * x + wanted[at + 3]! * y;
      turn[to + 1]! += wanted[at + 2]! * y - wanted[at + 3]! * x;
    }
    for (let at = 0; at < turn.length; at += 2) {
      const cos = turn[at]! + 1e-9;
      const sin = turn[at + 1]!;
      const shrink = 1 / Math.sqrt(cos * cos + sin * sin);
      turn[at] = cos * shrink;
      turn[at + 1] = sin * shrink;
    }
  }

  pull() {
    const {turn, force, ends, wanted, build, span} = this;
    force.fill(0);
    for (let link = 0, at = 0; link < ends.length; link += 2, at += 4) {
      const from = ends[link]!;
      const to = ends[link + 1]!;
      const x = span[link]!;
      const y = span[link + 1]!;
      const slack = build[at]! / (Math.sqrt(x * x + y * y) + 1e-9) - 1;
      const push = build[at + 1]! * slack - build[at + 2]!;
      let forceX = push * x + turn[from]! * wanted[at]! - turn[from + 1]! * wanted[at + 1]!;
      let forceY = push * y + turn[from + 1]! * wanted[at]! + turn[from]! * wanted[at + 1]!;
      forceX += turn[to]! * wanted[at + 2]! - turn[to + 1]! * wanted[at + 3]!;
      forceY += turn[to + 1]! * wanted[at + 2]! + turn[to]! * wanted[at + 3]!;
      force[to]! += forceX;
      force[to + 1]! += forceY;
      force[from]! -= forceX;
      force[from + 1]! -= forceY;
    }
  }
}

/**
 * Moves the knots until their links are at ease, by Nesterov's accelerated descent. Momentum lets
 * a whole piece bend, as a mitred square must, in a few steps for each stitch of its width.
 */
export function relax(
  knots: readonly Knot[],
  allLinks: readonly Link[],
  {steps, wraps}: {steps: number; wraps: boolean},
) {
  knots.forEach((knot, id) => (knot.id = id));
  const links = allLinks.filter(({from, to}) => from.id >= 0 && to.id >= 0);
  const springs = new Springs(knots, links, wraps);
  const {place, turn, force, mass} = springs;
  const scale = Float64Array.from(knots, knot => knot.scale);
  const speed = new Float64Array(place.length);
  springs.orient();
  for (let left = Math.min(steps, MOST_WORK / links.length), run = 0; left > 0; left--) {
    springs.pull();
    const momentum = run / (run + 3);
    let progress = 0;
    let fastest = 0;
    for (let id = 0, at = 0; id < mass.length; id++, at += 2) {
      const stepX = force[at]! / mass[id]!;
      const stepY = force[at + 1]! / mass[id]!;
      const x = (speed[at] = momentum * speed[at]! + stepX);
      const y = (speed[at + 1] = momentum * speed[at + 1]! + stepY);
      place[at]! += (momentum * x + stepX) / scale[id]!;
      place[at + 1]! += momentum * y + stepY;
      progress += force[at]! * x + force[at + 1]! * y;
      if (x * x + y * y > fastest) fastest = x * x + y * y;
    }
    springs.orient();
    if (fastest < STILL ** 2 * Math.min(1, (run + 1) / 20) ** 2) break;
    run = progress < 0 ? 0 : run + 1;
  }
  for (const knot of knots) {
    const at = 2 * knot.id;
    knot.x = place[at]!;
    knot.y = place[at + 1]!;
    knot.cos = turn[at]!;
    knot.sin = turn[at + 1]!;
  }
}

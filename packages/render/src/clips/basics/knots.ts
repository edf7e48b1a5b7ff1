import {type Vector, add, lerp, rotate, subtract, times, unit} from '../../maths';
import type {Bead, Stage, Strand} from '../stage';

/** Loose ends are joined up this far away, well clear of any knot. */
const FAR = 500;
/** A skew view, so that no two strands of a tidy scene lie exactly behind each other. */
const SKEW = unit([0.83, 0.51, 0.22]);

/** Where a closed line crosses itself from the front, as places along it. */
function crossingsOf(line: Vector[]) {
  const links = line.map((start, index) => [start, line[(index + 1) % line.length]!] as const);
  const crossings: {over: number; under: number}[] = [];
  links.forEach(([a, b], one) => {
    links.slice(one + 2, one ? undefined : -1).forEach(([c, d], offset) => {
      const area = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
      const onOne = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / area;
      const onOther = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / area;
      if (!(onOne >= 0 && onOne < 1 && onOther >= 0 && onOther < 1)) return;
      const [first, second] = [one + onOne, one + 2 + offset + onOther];
      const isFirstOver = lerp(a, b, onOne)[2] > lerp(c, d, onOther)[2];
      crossings.push(isFirstOver ? {over: first, under: second} : {over: second, under: first});
    });
  });
  return crossings.sort((one, other) => one.under - other.under);
}

function sizeOfDeterminant(rows: number[][]): number {
  const [pivot, ...others] = rows.toSorted((one, other) => Math.abs(other[0]!) - Math.abs(one[0]!));
  if (!pivot) return 1;
  const lead = pivot[0]!;
  const rest = others.map(row => row.map((value, at) => value - (pivot[at]! * row[0]!) / lead));
  return lead && Math.abs(lead) * sizeOfDeterminant(rest.map(row => row.slice(1)));
}

/**
 * The determinant of a closed line, which no moving of the yarn changes: 1 if it is not knotted,
 * 3 for an overhand knot, 5 for a figure of eight.
 */
export function knotDeterminant(line: Vector[]) {
  const crossings = crossingsOf(line.map(point => rotate(point, SKEW, 7)));
  const count = crossings.length;
  const rows = crossings.map(({over}, index) => {
    const bridge = crossings.filter(({under}) => under < over).length % count;
    const weight = (arc: number) =>
      2 * Number(arc === bridge) - Number(arc === index) - Number(arc === (index + 1) % count);
    return times(count - 1, weight);
  });
  return Math.round(sizeOfDeterminant(rows.slice(1)));
}

/**
 * A slip knot is no knot at all once the hook is out, but an overhand knot as far as the top of its
 * loop. That knot is on the tail's side, so the ball's side is the one that slides.
 */
export function expectSlipKnot(stage: Stage, {beads, start, end}: Strand, apex: Bead) {
  const top = beads.at(apex);
  const farBeyond = (bead: Bead) =>
    add(top, bead === apex ? [0, 1, 0] : unit(subtract(beads.at(bead), top)), FAR);
  const asKnot = (from: Bead, to: Bead) => {
    const [first, last] = [farBeyond(from), farBeyond(to)];
    const line = beads.list({from, to}).map(bead => beads.at(bead));
    return knotDeterminant([first, ...line, last, add(top, [0, 0, FAR])]);
  };
  stage.expect('the whole yarn, as a knot', asKnot(start.bead, end.bead), 1);
  stage.expect("the tail's side, as a knot", asKnot(start.bead, apex), 3);
  stage.expect("the ball's side, as a knot", asKnot(apex, end.bead), 1);
}

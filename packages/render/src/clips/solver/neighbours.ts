import {type Beads, MAX_BEADS, NO_BEAD} from './beads';

const CELL = 4;
const LONGEST_REACH = 2.2;
/** The grid wraps round after this many cells each way. */
const GRID = 32;
/** Links closer than this along the yarn are one bend, and do not collide. */
const SAME_BEND = 2.6;
const MAX_PAIRS = 1 << 19;

const cellOf = (coordinate: number) => (coordinate / CELL + 1024) | 0;

/** Finds the pairs of links that could touch during a beat, at least one of each being awake. */
export class Neighbours {
  readonly pairs = new Int32Array(2 * MAX_PAIRS);
  count = 0;
  private readonly firstInCell = new Int32Array(GRID ** 3).fill(NO_BEAD);
  private readonly nextInCell = new Int32Array(MAX_BEADS);
  private readonly cells = new Int32Array(MAX_BEADS);
  private readonly moving = new Int32Array(MAX_BEADS);
  /** For each link: its middle, its reach from there, its place on the yarn, half its length. */
  private readonly links = new Float32Array(6 * MAX_BEADS);
  private filed = 0;

  constructor(private readonly beads: Beads) {}

  /** `allowance` is how far each bead may go during the beat. */
  find(allowance: Float64Array) {
    const {position, next, length, firsts} = this.beads;
    const {links, moving} = this;
    let movingCount = 0;
    let along = 0;
    for (const first of firsts) {
      along += 10 * SAME_BEND;
      for (let link = first, end = next[link]!; end !== NO_BEAD; link = end, end = next[link]!) {
        const half = length[link]! / 2;
        const travel = Math.max(allowance[link]!, allowance[end]!);
        links[6 * link] = (position[3 * link]! + position[3 * end]!) / 2;
        links[6 * link + 1] = (position[3 * link + 1]! + position[3 * end + 1]!) / 2;
        links[6 * link + 2] = (position[3 * link + 2]! + position[3 * end + 2]!) / 2;
        // Strands touch square on, so a link's length adds to its reach only as a triangle's side.
        links[6 * link + 3] = Math.sqrt(half * half + (1 + travel) * (1 + travel));
        links[6 * link + 4] = along + half;
        links[6 * link + 5] = half;
        along += 2 * half;
        if (travel) moving[movingCount++] = link;
        else this.file(link);
      }
    }
    // Each moving link meets only those filed before it, so no pair is listed twice.
    this.count = 0;
    for (let index = 0; index < movingCount; index++) {
      this.pairUp(moving[index]!);
      this.file(moving[index]!);
    }
    while (this.filed) this.firstInCell[this.cells[--this.filed]!] = NO_BEAD;
  }

  private file(link: number) {
    const {links} = this;
    const column = cellOf(links[6 * link]!) & (GRID - 1);
    const row = cellOf(links[6 * link + 1]!) & (GRID - 1);
    const cell = (column * GRID + row) * GRID + (cellOf(links[6 * link + 2]!) & (GRID - 1));
    this.nextInCell[link] = this.firstInCell[cell]!;
    this.firstInCell[cell] = link;
    this.cells[this.filed++] = cell;
  }

  private pairUp(link: number) {
    const {links, firstInCell, nextInCell, pairs} = this;
    const x = links[6 * link]!;
    const y = links[6 * link + 1]!;
    const z = links[6 * link + 2]!;
    const reach = links[6 * link + 3]!;
    const along = links[6 * link + 4]!;
    const bend = links[6 * link + 5]! + SAME_BEND;
    const range = reach + LONGEST_REACH;
    const lastColumn = cellOf(x + range);
    const lastRow = cellOf(y + range);
    const lastLayer = cellOf(z + range);
    const firstRow = cellOf(y - range);
    const firstLayer = cellOf(z - range);
    let {count} = this;
    for (let column = cellOf(x - range); column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        for (let layer = firstLayer; layer <= lastLayer; layer++) {
          const cell =
            ((column & (GRID - 1)) * GRID + (row & (GRID - 1))) * GRID + (layer & (GRID - 1));
          for (let other = firstInCell[cell]!; other !== NO_BEAD; other = nextInCell[other]!) {
            const apartX = links[6 * other]! - x;
            const apartY = links[6 * other + 1]! - y;
            const apartZ = links[6 * other + 2]! - z;
            const both = reach + links[6 * other + 3]!;
            if (apartX * apartX + apartY * apartY + apartZ * apartZ > both * both) continue;
            if (Math.abs(links[6 * other + 4]! - along) < bend + links[6 * other + 5]!) continue;
            pairs[2 * count] = link;
            pairs[2 * count++ + 1] = other;
          }
        }
      }
    }
    if (count > MAX_PAIRS) throw new Error('Too much yarn lies in one place.');
    this.count = count;
  }
}

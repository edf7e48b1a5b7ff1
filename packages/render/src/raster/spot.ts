import {ACROSS, PER_PLY, PLIES, PLY_TABLE} from './plies';
import {BEAD_SIZE} from './scene';

/** The surface under one pixel. A lighting pass keeps one and has it `read` pixel after pixel. */
export class Spot {
  /** The normal, plies included: x right, y down, z towards the viewer. */
  normalX = 0.5;
  normalY = 0.5;
  normalZ = 0.5;
  /** About 1: darker between plies, streaked by fibres. */
  grain = 0.5;
  /** How far it is from its bead to the next, 0 to 1. */
  share = 0.5;

  read(beads: Float32Array, at: number, x: number, y: number, depth: number) {
    const next = beads[at + 12] ? at + BEAD_SIZE : at;
    const fromX = x - beads[at]!;
    const fromY = y - beads[at + 1]!;
    const fromZ = depth - beads[at + 2]!;
    const toX = beads[next]! - x;
    const toY = beads[next + 1]! - y;
    const toZ = beads[next + 2]! - depth;
    let past: number;
    let short: number;
    if (beads[at + 11]) {
      // A tool is exactly the ball that it sweeps out.
      const growth = beads[next + 3]! - beads[at + 3]!;
      const overlap = fromX * toX + fromY * toY + fromZ * toZ;
      past = fromX * fromX + fromY * fromY + fromZ * fromZ + overlap + beads[at + 3]! * growth;
      short = toX * toX + toY * toY + toZ * toZ + overlap - beads[next + 3]! * growth;
    } else {
      // Yarn is measured between the mitres at its ends, so plies run unbroken round a bend.
      past = fromX * beads[at + 4]! + fromY * beads[at + 5]! + fromZ * beads[at + 6]!;
      short = toX * beads[next + 4]! + toY * beads[next + 5]! + toZ * beads[next + 6]!;
    }
    const share = past <= 0 ? 0 : short <= 0 ? 1 : past / (past + short);
    const rest = 1 - share;
    const shrink = 1 / (beads[at + 3]! * rest + beads[next + 3]! * share);
    const normalX = (fromX * rest - toX * share) * shrink;
    const normalY = (fromY * rest - toY * share) * shrink;
    this.normalX = normalX;
    this.normalY = normalY;
    this.normalZ = (fromZ * rest - toZ * share) * shrink;
    this.share = share;
    if (beads[at + 11]) this.grain = 1;
    else this.addPlies(beads, at, next);
  }

  private addPlies(beads: Float32Array, at: number, next: number) {
    const {share} = this;
    const tangentX = beads[at + 4]! + (beads[next + 4]! - beads[at + 4]!) * share;
    const tangentY = beads[at + 5]! + (beads[next + 5]! - beads[at + 5]!) * share;
    const across =
      (this.normalX * tangentY - this.normalY * tangentX) /
      Math.sqrt(tangentX * tangentX + tangentY * tangentY + 1e-4);
    const column = ((across + 1) * (ACROSS / 2)) | 0;
    const row = ((beads[at + 7]! + share * beads[at + 13]!) * PER_PLY) & (PER_PLY * PLIES - 1);
    const texel = 2 * (row * ACROSS + (column < 0 ? 0 : column < ACROSS ? column : ACROSS - 1));
    const slope = PLY_TABLE[texel]!;
    this.normalX += (0.8 * tangentY + 0.6 * tangentX) * slope;
    this.normalY += (0.6 * tangentY - 0.8 * tangentX) * slope;
    this.grain = PLY_TABLE[texel + 1]!;
  }
}

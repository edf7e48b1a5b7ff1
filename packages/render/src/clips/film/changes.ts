import {type Area, BEAD_SIZE, type Scene} from '../../raster';

const TILE = 16;

/** Finds the tiles of a picture in which anything differs from the frame before. */
export class Changes {
  private readonly columns: number;
  private readonly rows: number;
  private readonly sums: Int32Array;
  private readonly lastSums: Int32Array;
  /** In tiles, and including its right and bottom: where the last tube looked at lies. */
  private readonly tiles: Area = {left: 0, top: 0, right: 0, bottom: 0};
  private readonly run: Area = {left: 0, top: 0, right: 0, bottom: 0};

  constructor(private readonly picture: Area) {
    this.columns = Math.ceil((picture.right - picture.left) / TILE);
    this.rows = Math.ceil((picture.bottom - picture.top) / TILE);
    this.sums = new Int32Array(this.columns * this.rows).fill(1);
    this.lastSums = new Int32Array(this.sums.length);
  }

  /** Takes the next frame's projected scene. A tube's shadow falls up to `shadow` pixels away. */
  compare({beads, count}: Scene, shadow: number) {
    const {sums, tiles, columns} = this;
    this.lastSums.set(sums);
    sums.fill(0);
    for (let at = 0; at < count * BEAD_SIZE; at += BEAD_SIZE) {
      const print =
        fingerprint(beads, at) + (beads[at + 12] ? fingerprint(beads, at + BEAD_SIZE) : 0);
      this.locate(beads, at, shadow);
      for (let row = tiles.top; row <= tiles.bottom; row++) {
        for (let column = tiles.left; column <= tiles.right; column++)
          sums[row * columns + column]! += print;
      }
    }
  }

  /** Visits every run of changed tiles. The area is reused from one visit to the next. */
  each(visit: (area: Area) => void) {
    Object.assign(this.tiles, {left: 0, top: 0, right: this.columns - 1, bottom: this.rows - 1});
    this.visitRuns(visit, 0);
  }

  /** Visits the runs of changed tiles that a tube covers. */
  eachUnder(beads: Float32Array, at: number, visit: (area: Area, at: number) => void) {
    this.locate(beads, at, 0);
    this.visitRuns(visit, at);
  }

  private visitRuns(visit: (area: Area, at: number) => void, at: number) {
    const {sums, lastSums, tiles, run, picture, columns} = this;
    for (let row = tiles.top; row <= tiles.bottom; row++) {
      for (
        let column = tiles.left, tile = row * columns + column;
        column <= tiles.right;
        column++, tile++
      ) {
        const first = column;
        for (; column <= tiles.right && sums[tile] !== lastSums[tile]; tile++) column++;
        if (column === first) continue;
        run.left = picture.left + first * TILE;
        run.right = Math.min(picture.right, picture.left + column * TILE);
        run.top = picture.top + row * TILE;
        run.bottom = Math.min(picture.bottom, run.top + TILE);
        visit(run, at);
      }
    }
  }

  private locate(beads: Float32Array, at: number, margin: number) {
    const {tiles, picture} = this;
    const next = beads[at + 12] ? at + BEAD_SIZE : at;
    const reach = Math.max(beads[at + 3]!, beads[next + 3]!) + margin;
    const left = Math.min(beads[at]!, beads[next]!) - reach - picture.left;
    const right = Math.max(beads[at]!, beads[next]!) + reach - picture.left;
    const top = Math.min(beads[at + 1]!, beads[next + 1]!) - reach - picture.top;
    const bottom = Math.max(beads[at + 1]!, beads[next + 1]!) + reach - picture.top;
    tiles.left = Math.max(0, Math.floor(left / TILE)) | 0;
    tiles.right = Math.min(this.columns - 1, Math.floor(right / TILE)) | 0;
    tiles.top = Math.max(0, Math.floor(top / TILE)) | 0;
    tiles.bottom = Math.min(this.rows - 1, Math.floor(bottom / TILE)) | 0;
  }
}

const stir = (hash: number, value: number) => Math.imul(hash ^ (hash >>> 15) ^ value, 0x9e3779b1);

/** Changes when a bead moves by a quarter of a pixel, twists or changes colour. */
function fingerprint(beads: Float32Array, at: number) {
  let hash = stir(1, beads[at + 7]! * 32);
  for (let part = 0; part < 3; part++) {
    hash = stir(stir(hash, beads[at + part]! * 4), beads[at + 8 + part]!);
  }
  return hash >> 2;
}

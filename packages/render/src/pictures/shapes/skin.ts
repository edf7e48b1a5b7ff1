import type {Bounds, Cloth} from '../../fabric/cloth';
import {type Vector, clamp, cross, pointAt, subtract, unit} from '../../maths';

/** Where a point of a cloth lies once the piece has its shape. */
export type Mould = (x: number, y: number) => Vector;

export interface Sample {
  point: Vector;
  normal: Vector;
}

const MOST_CELLS = 6000;
const FINEST_CELL = 0.3;

/** Even steps across a cloth, with a node at each corner. */
export class Grid {
  readonly columns: number;
  readonly rows: number;
  readonly stepX: number;
  readonly stepY: number;

  /** `width` is how wide the cloth really is, where x does not count stitches. */
  constructor(
    readonly bounds: Bounds,
    width = bounds.right - bounds.left,
    cells = MOST_CELLS,
  ) {
    const height = bounds.top - bounds.bottom;
    const cell = Math.max(FINEST_CELL, Math.sqrt((width * height) / cells));
    this.columns = Math.max(16, Math.ceil(width / cell)) + 1;
    this.rows = Math.max(4, Math.ceil(height / cell)) + 1;
    this.stepX = (bounds.right - bounds.left || 1) / (this.columns - 1);
    this.stepY = (height || 1) / (this.rows - 1);
  }

  /** Marks the nodes inside a flat cloth's outline, its holes included. */
  outline({paths}: Cloth) {
    const {columns, rows, stepX, stepY, bounds} = this;
    const [firstInRow, lastInRow] = [
      new Int32Array(rows).fill(columns),
      new Int32Array(rows).fill(-1),
    ];
    const [lowest, highest] = [
      new Int32Array(columns).fill(rows),
      new Int32Array(columns).fill(-1),
    ];
    for (const {points} of paths) {
      for (let at = 0; at < points.length; at += 3) {
        const column = clamp(Math.round((points[at]! - bounds.left) / stepX), 0, columns - 1);
        const row = clamp(Math.round((points[at + 1]! - bounds.bottom) / stepY), 0, rows - 1);
        if (column < firstInRow[row]!) firstInRow[row] = column;
        if (column > lastInRow[row]!) lastInRow[row] = column;
        if (row < lowest[column]!) lowest[column] = row;
        if (row > highest[column]!) highest[column] = row;
      }
    }
    // A line of nodes can slip between the yarn's points, so its neighbours speak for it too.
    const within = (value: number, from: Int32Array, to: Int32Array, line: number) =>
      value >= Math.min(from[line - 1] ?? 1e9, from[line]!, from[line + 1] ?? 1e9) &&
      value <= Math.max(to[line - 1] ?? -1, to[line]!, to[line + 1] ?? -1);
    return new Uint8Array(columns * rows).map((_, node) => {
      const column = node % columns;
      const row = (node - column) / columns;
      return +(within(column, firstInRow, lastInRow, row) && within(row, lowest, highest, column));
    });
  }
}

/** A mould, worked out once on a grid, so that yarn and other parts can be laid on it quickly. */
export class Skin {
  private readonly points: Float64Array;
  private readonly normals: Float64Array;

  /** `closed` joins the left edge to the right. */
  constructor(
    readonly grid: Grid,
    mould: Mould,
    readonly closed: boolean,
  ) {
    const {columns, rows, stepX, stepY, bounds} = grid;
    const nodes: Vector[] = [];
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        nodes.push(mould(bounds.left + column * stepX, bounds.bottom + row * stepY));
      }
    }
    this.points = new Float64Array(3 * nodes.length);
    this.normals = new Float64Array(3 * nodes.length);
    nodes.forEach((point, node) => {
      const column = node % columns;
      const seam = closed ? columns - 2 : 0;
      const left = nodes[column ? node - 1 : node + seam]!;
      const right = nodes[column < columns - 1 ? node + 1 : node - seam]!;
      const above = node + columns < nodes.length ? nodes[node + columns]! : point;
      const below = node >= columns ? nodes[node - columns]! : point;
      const normal = unit(cross(subtract(right, left), subtract(above, below)));
      for (let axis = 0; axis < 3; axis++) {
        this.points[3 * node + axis] = point[axis]!;
        this.normals[3 * node + axis] = normal[axis]!;
      }
    });
  }

  node(node: number): Sample {
    return {point: pointAt(this.points, node), normal: pointAt(this.normals, node)};
  }

  at(x: number, y: number): Sample {
    const laid = this.lay([x, y, 0, x, y, 1]);
    const point = pointAt(laid, 0);
    return {point, normal: unit(subtract(pointAt(laid, 1), point))};
  }

  /** Lays the points of a yarn path on the skin, `slide` further along x. */
  lay(path: readonly number[], slide = 0) {
    const {points, normals, closed} = this;
    const {columns, rows, stepX, stepY, bounds} = this.grid;
    const laid = path.slice();
    for (let at = 0; at < path.length; at += 3) {
      const x = path[at]! + slide;
      const across = ((closed ? x - Math.floor(x) : x) - bounds.left) / stepX;
      const along = (path[at + 1]! - bounds.bottom) / stepY;
      const relief = path[at + 2]!;
      const column = clamp(across | 0, 0, columns - 2);
      const row = clamp(along | 0, 0, rows - 2);
      const right = across - column;
      const up = along - row;
      for (let axis = 0, a = 3 * (row * columns + column); axis < 3; axis++, a++) {
        const b = a + 3 * columns;
        const low =
          (points[a]! + relief * normals[a]!) * (1 - right) +
          (points[a + 3]! + relief * normals[a + 3]!) * right;
        const high =
          (points[b]! + relief * normals[b]!) * (1 - right) +
          (points[b + 3]! + relief * normals[b + 3]!) * right;
        laid[at + axis] = low + (high - low) * up;
      }
    }
    return laid;
  }
}

export type Point = readonly [x: number, y: number];

const rounded = (value: number) => Math.round(value * 1000) / 1000;
const at = ([x, y]: Point) => `${rounded(x)} ${rounded(y)}`;

export const line = (...points: Point[]) => `M${points.map(at).join('L')}`;

export const polygon = (...points: Point[]) => `${line(...points)}Z`;

export const curve = (from: Point, control: Point, to: Point) =>
  `M${at(from)}Q${at(control)} ${at(to)}`;

export const loop = (from: Point, first: Point, second: Point, to: Point) =>
  `M${at(from)}C${at(first)} ${at(second)} ${at(to)}`;

export function oval([x, y]: Point, across: number, down = across): string {
  const half = `A${at([across, down])} 0 1 0 `;
  return `M${at([x - across, y])}${half}${at([x + across, y])}${half}${at([x - across, y])}Z`;
}

export const between = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** SVG path data on a box `cells` wide and 1 high, y down. Stroke at about 0.07, with round caps. */
export interface StitchSymbol {
  cells: number;
  stroke: string;
  fill: string;
}

export const drawn = (...strokes: string[]): StitchSymbol => ({
  cells: 1,
  stroke: strokes.join(''),
  fill: '',
});

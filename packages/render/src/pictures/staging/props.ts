import {type Vector, add, clamp, seeded, times} from '../../maths';
import type {Item} from '../assembly/assemble';
import type {Prop} from '../schema';
import {type Box, type Strand, YARN_RADIUS, boxOf, moved, strand} from '../strands';
import {rod, slab, yarnBall} from './solids';
import {VESSELS} from './vessels';

const WOOD = '#c89b68';

interface Setting {
  /** Round the main piece, without its trims. */
  box: Box;
  /** Round everything. */
  whole: Box;
  yarn: Vector;
  /** Stitches in a centimetre. */
  centimetre: number;
}

function ballBeside({whole: {high, low, size}, yarn}: Setting) {
  const radius = clamp(0.19 * Math.max(size[0], size[1]), 2.2, 11);
  const centre: Vector = [
    high[0] + 0.25 * radius,
    high[1] + (size[1] > 1.4 * size[0] ? -1 : 0.55) * radius,
    low[2] + radius,
  ];
  const beside = add(centre, [size[1] > 1.4 * size[0] ? 1.1 * radius : 0, 0, 0]);
  const tail = [
    [0, 0],
    [0.75, -1],
    [0.4, -2],
    [0.8, -3],
    [0.45, -4],
  ].map(([x = 0, y = 0]) => add(beside, [x, y, -1], radius));
  return [
    ...yarnBall(beside, radius, yarn),
    strand(tail, Math.max(YARN_RADIUS, radius / 30), yarn),
  ];
}

/** An open book, under a bookmark that lies on its right-hand page. */
function book({box, whole}: Setting) {
  const height = 1.02 * box.size[1];
  const width = Math.max(0.62 * height, 1.5 * box.size[0]);
  const leaf = height / 22;
  const spine = box.middle[0] - 0.45 * width;
  const [bottom, z] = [box.middle[1] - height / 2, whole.low[2] - leaf / 2 - 0.3];
  const random = seeded(9);
  const LINES = 19;
  const pages = [-1, 1].flatMap(side => {
    const words = times(LINES, line => {
      const [left, y] = [
        spine + width * (side > 0 ? 0.13 : -0.88),
        bottom + height * (0.1 + (0.8 * line) / (LINES - 1)),
      ];
      const end = line % 7 ? 0.75 : 0.4;
      const marks: Strand[] = [];
      for (let from = 0; from < end - 0.02;) {
        const to = Math.min(end, from + 0.04 + 0.1 * random());
        marks.push(
          rod(
            [from, to].map(along => [left + along * width, y, z + 0.45 * leaf]),
            leaf / 9,
            '#a39c92',
          ),
        );
        from = to + 0.035;
      }
      return marks;
    });
    return [
      ...slab(
        [spine + 0.42 * side * leaf, bottom, z],
        [spine + side * width, bottom + height, z],
        leaf,
        '#faf4e6',
      ),
      ...words.flat(),
    ];
  });
  const margin = 0.6 * leaf;
  return [
    ...pages,
    ...slab(
      [spine - width - margin, bottom - margin, z - leaf],
      [spine + width + margin, bottom + height + margin, z - leaf],
      leaf,
      '#55707f',
    ),
  ];
}

function phone({box: {low, high, middle, size}}: Setting) {
  const [inset, top] = [0.16 * size[0], high[1] + 0.32 * size[0]];
  const thickness = size[0] / 9;
  const z = middle[2] - thickness / 4;
  return [
    ...slab([low[0] + inset, high[1] - 2, z], [high[0] - inset, top, z], thickness, '#59616e'),
    ...[0.08, 0.21].map(down =>
      rod(
        [[low[0] + 1.55 * inset, top - down * size[0], z + thickness / 3]],
        thickness / 2.1,
        '#14161a',
      ),
    ),
  ];
}

function dowel({box: {low, high, middle, size}, yarn}: Setting) {
  const at = (across: number, up = 0): Vector => [
    middle[0] + across * size[0],
    high[1] + up * size[0],
    low[2] + 0.6,
  ];
  return [
    rod([at(-0.64), at(0.64)], Math.max(0.5, size[0] / 38), WOOD),
    ...[-0.56, 0.56].map(side => strand([at(side), at(0, 0.32)], YARN_RADIUS, yarn)),
  ];
}

function hanger({box: {low, middle, size}, whole: {high}}: Setting) {
  const line = (points: [number, number][]) =>
    points.map(([x, y]): Vector => [
      middle[0] + x * size[0],
      high[1] + y * size[0],
      low[2] - size[0] / 50,
    ]);
  return [
    rod(
      line([
        [-0.42, -0.05],
        [-0.2, 0.01],
        [0, 0.05],
        [0.2, 0.01],
        [0.42, -0.05],
      ]),
      size[0] / 42,
      WOOD,
    ),
    rod(
      line([
        [0, 0.05],
        [0, 0.13],
        [0.055, 0.19],
        [0.03, 0.255],
        [-0.035, 0.255],
        [-0.06, 0.2],
      ]),
      size[0] / 120,
      '#8d9096',
    ),
  ];
}

const ON_A_TABLE: Partial<Record<Prop, (setting: Setting) => Strand[]>> = {
  yarn: ballBeside,
  book,
  phone,
  dowel,
  hanger,
};

const isVessel = (prop: Prop): prop is keyof typeof VESSELS => prop in VESSELS;

/** Whether the prop goes inside each thing, and not beside or under them all. */
export const goesInside = (prop: Prop, lying: boolean): prop is keyof typeof VESSELS =>
  !lying && isVessel(prop);

export function propInside(prop: keyof typeof VESSELS, {root}: Item) {
  const {low, middle, size} = root.surface.box;
  return VESSELS[prop]({
    base: [middle[0], low[1], middle[2]],
    radius: Math.max(1, Math.min(size[0], size[2]) / 2 - 0.85),
    height: size[1],
  });
}

export function propBeside(
  prop: Prop,
  strands: readonly Strand[],
  box: Box | undefined,
  yarn: Vector,
  centimetre: number,
) {
  const whole = boxOf(strands);
  const draw = ON_A_TABLE[prop];
  if (draw || !isVessel(prop)) return draw?.({box: box ?? whole, whole, yarn, centimetre}) ?? [];
  const radius = 3.6 * centimetre;
  const upright = VESSELS[prop]({base: [0, 0, 0], radius, height: 1.4 * radius});
  const floor = boxOf(upright).low[1];
  return moved(upright, ([x, y, z]) => [
    whole.high[0] - 0.2 * radius + x,
    whole.high[1] + 0.1 * radius - z,
    whole.low[2] + y - floor,
  ]);
}

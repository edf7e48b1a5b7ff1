import {
  type Vector,
  add,
  clamp,
  cos,
  cross,
  distance,
  dot,
  lerp,
  sin,
  subtract,
  times,
  unit,
} from '../../maths';
import type {Body} from '../assembly/body';
import type {Hug} from '../assembly/hug';
import {FRONT, YARN_RADIUS, circle, planeOf, spread, squareHint, strand} from '../strands';
import {knot} from './embroidery';

type Random = () => number;

const jitter = (random: Random): Vector => [random() - 0.5, random() - 0.5, random() - 0.5];

export function pompom(centre: Vector, radius: number, colour: () => Vector, random: Random) {
  const yarn = Math.max(0.19, radius / 30);
  const count = Math.round(3.2 * (radius / yarn) ** 2) + 30;
  const depth = Math.min(7 * yarn, 0.8 * radius);
  return times(count, index => {
    const way = spread(index, count);
    const tip =
      radius *
      (0.94 + 0.1 * random() + 0.025 * Math.sin(7 * way[0]) * Math.sin(8 * way[2] + 5 * way[1]));
    const ends = [
      add(centre, way, tip - depth),
      add(add(centre, way, tip), jitter(random), Math.min(3.2 * yarn, radius / 3)),
    ];
    return strand(ends, yarn, colour());
  });
}

export function tassel(top: Vector, aim: Vector, length: number, colour: Vector, random: Random) {
  const {right, up} = planeOf(aim);
  const girth = Math.max(0.45, length / 9);
  const outline = [
    [0.1, 0.1],
    [0.14, 0.75],
    [0.24, 0.95],
    [0.34, 0.55],
    [0.5, 0.95],
    [0.75, 1.25],
    [1, 1.45],
  ] as const;
  const count = Math.round(clamp(34 * girth * girth, 14, 110));
  const threads = times(count, index => {
    const reach = girth * ((index + 1) / count) ** 0.35;
    const out = add(add([0, 0, 0], right, cos(137.5 * index)), up, sin(137.5 * index));
    const points = outline.map(([along, wide]) =>
      add(
        add(add(top, aim, along * length), out, wide * reach),
        jitter(random),
        along * along * girth * 0.6,
      ),
    );
    return strand(points, 0.2, colour);
  });
  const wraps = [-0.36, 0, 0.36].map(offset =>
    strand(circle(add(top, aim, 0.34 * length + offset), aim, 0.6 * girth + 0.2, 10), 0.2, colour),
  );
  return [
    strand([add(top, aim, -0.5), add(top, aim, 0.14 * length)], 0.26, colour),
    ...threads,
    ...wraps,
  ];
}

/** Loose ends that spring from one place: hair, a mane, a stalk, a knot of fringe. */
export function tuft(
  root: Vector,
  aim: Vector,
  length: number,
  count: number,
  colour: Vector,
  random: Random,
  splay = 0.5,
) {
  const front = squareHint(aim, FRONT);
  const side = cross(aim, front);
  return times(count, index => {
    const fan = count > 1 ? (2 * index) / (count - 1) - 1 : 0;
    const lean = add(add([0, 0, 0], side, fan), front, 0.8 * (random() - 0.5));
    const reach = length * (0.92 + 0.14 * random());
    const points = [-0.05, 0.15, 0.55, 1].map(along =>
      add(
        add(add(root, aim, along * reach), lean, 0.25 + splay * reach * Math.abs(along) ** 1.3),
        jitter(random),
        0.07 * reach * along,
      ),
    );
    return strand(points, YARN_RADIUS, colour);
  });
}

/** Evenly spaced places on the edges that face one way, or else on both short ends. */
export function edgePlaces(body: Body, way: Vector | undefined, gap: number) {
  const {skin, form} = body;
  const {columns, rows, stepX, stepY} = skin.grid;
  const {inside} = body.surface;
  const lengthways = form.wrapped || rows * stepY >= columns * stepX;
  const steps = [
    [0, 1],
    [0, -1],
    ...(form.wrapped
      ? []
      : [
          [1, 0],
          [-1, 0],
        ]),
  ] as [number, number][];
  const places: {point: Vector; aim: Vector}[] = [];
  inside.forEach((covered, node) => {
    const [column, row] = [node % columns, Math.floor(node / columns)];
    const has = (across: number, up: number) =>
      column + across >= 0 &&
      column + across < columns &&
      inside[(row + up) * columns + column + across];
    for (const [across, up] of covered ? steps : []) {
      if (has(across, up) || !has(-across, -up)) continue;
      // A notch between two rows is no edge.
      if ([2, 3, 4, 6, 9].some(far => has(far * across, far * up))) continue;
      const {point} = skin.node(node);
      const aim = unit(subtract(point, skin.node(node - up * columns - across).point));
      const [along, last] = lengthways ? [row, rows - 1] : [column, columns - 1];
      const atEnd = !up !== lengthways && Math.min(along, last - along) < 0.04 * last + 1;
      if (
        (way ? dot(aim, way) > 0.6 : atEnd) &&
        places.every(place => distance(place.point, point) > gap)
      ) {
        places.push({point, aim});
      }
    }
  });
  return places;
}

export function bow(at: Hug, normal: Vector, width: number, colour: Vector) {
  const radius = clamp(width / 24, YARN_RADIUS, 0.45);
  const ribbons = [-width, width].flatMap(side => [
    times(9, step => {
      const reach = sin(22.5 * step);
      return at(
        0.5 * side * reach,
        width * reach * (0.07 + 0.19 * sin(45 * step)),
        0.9 + 0.1 * width * reach,
      );
    }),
    times(5, step => at(side * (0.07 * step + 0.025 * sin(90 * step)), -0.15 * width * step, 0.9)),
  ]);
  return [
    ...ribbons.map(points => strand(points, radius, colour)),
    knot(at(0, 0, 1), normal, 2.2 * radius, colour),
  ];
}

export function hangingLoop(root: Vector, aim: Vector, length: number, colour: Vector) {
  const side = cross(aim, squareHint(aim, FRONT));
  const points = times(17, step => {
    const angle = (180 * step) / 16;
    return add(
      lerp(add(root, aim, -0.4), add(root, aim, length), sin(angle)),
      side,
      0.3 * length * sin(2 * angle) * sin(angle),
    );
  });
  return strand(points, clamp(length / 36, 0.17, 0.4), colour);
}

import {type Vector, add, cos, degrees, sin, subtract, times} from '../../maths';
import type {Item} from '../assembly/assemble';
import type {Arrangement} from '../schema';
import {type Strand, boxOf, moved, strand} from '../strands';

interface Setting {
  /** Where the middle of the item goes. */
  at: Vector;
  /** Degrees: anticlockwise on a table, or about its own height for a thing that stands. */
  turn?: number;
  mirrored?: boolean;
  /** How far it rises for each stitch to the left, as when it rests on its neighbour. */
  lean?: number;
}

type Layout = (count: number, size: Vector) => Setting[];

const wobble = (index: number) => 9 * Math.sin(2.4 * index + 0.8);

/** Rows of nearly equal length, as column and row from the middle. */
function ranks(count: number, [width, height]: readonly number[]) {
  const rows = Math.max(1, Math.min(count, Math.round(Math.sqrt((count * width!) / height!))));
  return times(rows, row => {
    const length = Math.floor((count + row) / rows);
    return times(length, column => [column - (length - 1) / 2, row - (rows - 1) / 2] as const);
  }).flat();
}

const LYING: Record<Exclude<Arrangement, 'garland'>, Layout> = {
  row: (count, [width]) =>
    times(count, index => ({at: [index * (1.12 * width + 0.5), 0, 0], turn: wobble(index) / 3})),
  pair: (count, [width, height]) =>
    times(count, index => ({
      at: [index * (1.04 * width + 0.5), -0.07 * height * (index % 2), 0],
      turn: index % 2 ? -6 : 6,
      mirrored: index % 2 === 1,
    })),
  stack: (count, [width, height, depth]) =>
    times(count, index => ({
      at: [
        0.46 * width * index,
        -0.5 * Math.min(width, height) * (width > 0.8 * height ? 0.62 : 0.3) * index,
        0,
      ],
      turn: wobble(index) * 0.7,
      lean: (depth + 0.3) / (0.46 * width),
    })),
  group: (count, size) =>
    count === 2 && size[0] > 0.7 * size[1]
      ? LYING.stack(count, size)
      : ranks(count, size).map(([column, row], index) => ({
          at: [column * (1.08 * size[0] + 0.5), -row * (1.02 * size[1] + 0.5), 0],
          turn: wobble(index),
        })),
};

const inLine: Layout = (count, [width]) =>
  times(count, index => ({
    at: [index * (1.04 * width + 0.4), 0, 0.3 * width * (index % 2)],
    turn: -wobble(index),
  }));

const STANDING: typeof LYING = {
  row: inLine,
  pair: inLine,
  stack: (count, [, height]) =>
    times(count, index => ({
      at: [0.05 * wobble(index), 0.94 * height * index, 0],
      turn: wobble(index),
    })),
  group: (count, [width, height, depth]) =>
    ranks(count, [1, 1.2]).map(([column, row], index, all) => {
      const inStep = all.filter(other => other[1] === row).length * (1 - 2 * all[0]![1]) === count;
      return {
        at: [
          (column + (inStep ? 0.45 * row : 0)) * 1.14 * width,
          0,
          row * Math.max(1.15 * depth, 0.9 * height),
        ],
        turn: wobble(index),
      };
    }),
};

function setDown(
  strands: Strand[],
  pivot: Vector,
  {at, turn = 0, mirrored, lean = 0}: Setting,
  lying: boolean,
) {
  const [along, across] = [cos(turn), sin(turn)];
  return moved(strands, point => {
    const [offset, y, z] = subtract(point, pivot);
    const x = mirrored ? -offset : offset;
    return add(
      at,
      lying
        ? [x * along - y * across, x * across + y * along, z - lean * x]
        : [x * along + z * across, y, z * along - x * across],
    );
  });
}

/** Hangs the items from swags of cord, one above another. */
function garland(items: readonly Item[], [width, height]: Vector, cord: Vector) {
  const swags = Math.min(3, Math.ceil(items.length / 3));
  const pitch = 1.1 * width + 0.6;
  const half = (pitch * (Math.ceil(items.length / swags) + 0.35)) / 2;
  const drop = Math.max(1.3 * height + 1, (1.5 * half) / swags);
  const cordAt = (swag: number, x: number): Vector => [
    x,
    (0.2 * x * x) / half + (swag % 2 ? 0.06 : -0.06) * x - swag * drop,
    0,
  ];
  const cords = times(swags, swag =>
    strand(
      times(13, step => cordAt(swag, half * (step / 6 - 1))),
      Math.max(0.3, width / 50),
      cord,
    ),
  );
  let next = 0;
  const hung = times(swags, swag => {
    const count = Math.floor((items.length + swags - 1 - swag) / swags);
    return times(count, index => {
      const {strands} = items[next++]!;
      const {middle, high} = boxOf(strands);
      const x = (index - (count - 1) / 2) * pitch;
      const turn = degrees(Math.atan(cordAt(swag, x + 0.5)[1] - cordAt(swag, x - 0.5)[1]));
      return setDown(
        strands,
        [middle[0], high[1] - 0.2, middle[2]],
        {at: cordAt(swag, x), turn},
        true,
      );
    });
  });
  return [...cords, ...hung.flat(2)];
}

/** Sets separate things out together. */
export function arrange(
  items: readonly Item[],
  arrangement: Arrangement,
  lying: boolean,
  cord: Vector,
) {
  if (items.length === 1 && arrangement !== 'garland') return items[0]!.strands;
  const boxes = items.map(item => boxOf(item.strands));
  const size = boxOf(boxes.map(box => ({points: box.size}))).high;
  if (arrangement === 'garland') return garland(items, size, cord);
  const settings = (lying ? LYING : STANDING)[arrangement](items.length, size);
  return items.flatMap(({strands}, index) => {
    const {middle, low} = boxes[index]!;
    const pivot: Vector = lying ? [middle[0], middle[1], low[2]] : [middle[0], low[1], middle[2]];
    return setDown(strands, pivot, settings[index]!, lying);
  });
}

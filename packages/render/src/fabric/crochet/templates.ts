import type {StitchId} from '@loopling/craft';
import {type Vector, times} from '../../maths';
import type {KnobShape} from '../knob';

export const YARN = 0.21;

/**
 * Strands of a stitch made leftwards. A point is stitch widths to the right, the share of the way
 * from foot to top, and the distance towards the viewer.
 */
export type Template = readonly (readonly Vector[])[];

const pair = (strand: (side: number) => Vector[]) => [strand(-1), strand(1)];

/** The V that grips the stitch below, `share` of the post tall. */
const grip = (share: number) =>
  pair(side => [
    [side * 0.2, share * 1.25, -0.1],
    [side * 0.23, share * 0.8, 0.22],
    [side * 0.16, share * 0.15, 0.38],
    [side * 0.12, -share * 0.42, 0.28],
    [side * 0.1, -share * 0.55, -0.15],
  ]);

/** A yarn over, which winds up the post. */
const wrap = (at: number, slant: number): Vector[] => [
  [-0.25, at - slant, -0.15],
  [-0.25, at - 0.6 * slant, 0.17],
  [0, at, 0.35],
  [0.26, at + 0.6 * slant, 0.17],
  [0.25, at + slant, -0.15],
];

const CORE = pair(side => [
  [side * 0.2, 0.05, -0.2],
  [side * 0.24, 0.45, -0.15],
  [side * 0.14, 0.76, 0.16],
  [side * 0.25, 0.97, 0],
]);

function tall(wraps: number): Template {
  const slant = 0.44 / (wraps + 1);
  const winds = times(wraps, index => wrap((index + 1.5) / (wraps + 2), slant));
  return [...CORE, ...grip(0.8 / (wraps + 1)), ...winds];
}

const SINGLE = pair(side => [
  [side * 0.25, 0.85, -0.2],
  [side * 0.28, 0.6, 0.16],
  [side * 0.2, 0.25, 0.34],
  [side * 0.1, -0.04, 0.26],
  [side * 0.05, -0.14, -0.2],
]);

const bar = (at: number): Vector[] => [
  [-0.45, at - 0.1, -0.15],
  [-0.26, at - 0.03, 0.3],
  [0.24, at + 0.03, 0.32],
  [0.45, at + 0.06, -0.15],
];

/** From behind, a single crochet is two stubs under a bar. */
const SINGLE_BEHIND = [
  bar(0.64),
  ...pair(side => [
    [side * 0.2, 0.6, -0.08],
    [side * 0.19, 0.2, 0.26],
    [side * 0.13, -0.08, 0.22],
    [side * 0.1, -0.16, -0.2],
  ]),
];

/** A lopsided V, its top and its back. It must stay within its round: if it nests, a toy looks knitted. */
export const SINGLE_IN_SPIRAL: Template = [
  [
    [-0.3, 0.95, -0.3],
    [-0.34, 0.72, 0.1],
    [-0.27, 0.42, 0.22],
    [-0.14, 0.14, 0.05],
    [-0.09, 0.05, -0.3],
  ],
  [
    [0.36, 0.92, -0.25],
    [0.29, 0.76, 0.12],
    [0.12, 0.42, 0.3],
    [-0.07, 0.08, 0.17],
    [-0.12, -0.06, -0.25],
  ],
  [
    [-0.56, 0.95, -0.1],
    [-0.06, 1, -0.03],
    [0.5, 0.95, -0.1],
  ],
  [
    [-0.5, 0.4, -0.3],
    [0, 0.55, -0.36],
    [0.5, 0.4, -0.3],
  ],
];

const CRAB: Template = [-0.2, 0.2].map(x => [
  [x - 0.25, -0.1, -0.1],
  [x - 0.2, 0.2, 0.42],
  [x, 0.85, 0.48],
  [x + 0.25, 1.25, 0],
  [x + 0.35, 0.8, -0.35],
]);

const both = (template: Template) => ({front: template, back: template});
export const DOUBLE = both(tall(2));

export const POSTS: Partial<Record<StitchId, {front: Template; back: Template}>> = {
  'sl-st': both([]),
  sc: {front: SINGLE, back: SINGLE_BEHIND},
  crab: both(CRAB),
  // The third loop of a half double lies across its back.
  hdc: {
    front: [...CORE, ...grip(0.4), wrap(0.58, 0.22)],
    back: [...CORE, ...grip(0.38), bar(0.68)],
  },
  dc: DOUBLE,
  tr: both(tall(3)),
  dtr: both(tall(4)),
  trtr: both(tall(5)),
};

/** The stitches that bulge. Each is as tall as its row. */
export const KNOBS: Partial<Record<StitchId, Omit<KnobShape, 'tall'>>> = {
  puff: {wide: 0.62, deep: 0.8, twist: 0.1},
  bobble: {wide: 0.78, deep: 1.1, twist: 0.6},
  popcorn: {wide: 0.85, deep: 1.45, twist: -0.3},
};

/** One chain: along the direction of work, upwards and towards the viewer. */
export const LINK: readonly Vector[] = [
  [-0.72, 0.04, -0.12],
  [-0.35, 0.15, 0.17],
  [0.2, 0.23, 0.1],
  [0.62, 0, -0.2],
  [0.2, -0.2, 0.17],
  [-0.35, -0.14, 0.22],
  [-0.72, -0.04, -0.1],
];

/** The loop that is left free when only the other is worked into. */
export const RIDGE: readonly Vector[] = [
  [-0.58, -0.05, 0.08],
  [-0.25, -0.02, 0.4],
  [0.25, 0.03, 0.42],
  [0.58, 0.07, 0.1],
];

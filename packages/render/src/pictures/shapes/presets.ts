import {type Part, ROUND_SHAPES, type Shape} from '../schema';

interface Preset {
  settings?: Partial<Part>;
  /** The camera's height for a thing that stands; one without it lies on a table. */
  tilt?: number;
  folds?: number;
}

/** Most shapes are the same few moulds, set differently. */
export const PRESETS: Record<Shape, Preset> = {
  stuffed: {settings: {stuffing: 1}, tilt: 15},
  tube: {settings: {stuffing: 0.2}, tilt: 20},
  basket: {settings: {stuffing: 0}, tilt: 27},
  dome: {settings: {stuffing: 0.75}, tilt: 19},
  cowl: {settings: {stuffing: 0.2, flat: 0.8}, tilt: 33},
  beanie: {settings: {stuffing: 1, flat: 0.42}},
  pressed: {settings: {stuffing: 1, flat: 0.22}},
  sleeve: {settings: {stuffing: 0.85, flat: 0.16, aim: [1, -0.55, 0], curve: 36, sink: 4}},
  sock: {settings: {stuffing: 1, flat: 0.3}},
  poncho: {settings: {stuffing: 1, flat: 0.22}, folds: 0.25},
  scrunchie: {},
  doughnut: {tilt: 42},
  flat: {},
  strap: {},
  cushion: {settings: {flat: 0.62, aim: [0, 1, -0.25]}, tilt: 15},
  pouch: {settings: {flat: 0.16}},
  folded: {},
  rolled: {tilt: 42},
  scarf: {},
  shawl: {folds: 0.4},
  blanket: {settings: {corner: true}, folds: 0.75},
};

export const isRound = (shape: Shape) => (ROUND_SHAPES as readonly Shape[]).includes(shape);

/** Whether the shape has a back like its front, and so can take two copies of a piece. */
export const isDouble = (shape: Shape) => shape === 'cushion' || shape === 'pouch';

import {z} from 'zod';

export const ROUND_SHAPES = [
  'stuffed',
  'tube',
  'basket',
  'dome',
  'cowl',
  'beanie',
  'pressed',
  'sleeve',
  'sock',
  'poncho',
  'scrunchie',
  'doughnut',
] as const;
export const SHEET_SHAPES = [
  'flat',
  'strap',
  'cushion',
  'pouch',
  'folded',
  'rolled',
  'scarf',
  'shawl',
  'blanket',
] as const;
export const TRIMS = [
  'pompom',
  'tassel',
  'fringe',
  'tuft',
  'bow',
  'loop',
  'keyring',
  'button',
  'bead',
  'knot',
  'line',
  'sprinkles',
  'stick',
] as const;
export const PROPS = [
  'yarn',
  'mug',
  'cup',
  'jar',
  'bottle',
  'egg',
  'teapot',
  'plant',
  'pencils',
  'book',
  'phone',
  'dowel',
  'hanger',
] as const;
const ARRANGEMENTS = ['row', 'pair', 'stack', 'group', 'garland'] as const;

const WAY = '(up|down|left|right|front|back|top|bottom)';
const between = (low: number, high: number) => z.number().min(low).max(high);
const oneOrMore = <T extends z.ZodType>(one: T) => z.union([one, z.array(one).min(1).max(48)]);

const name = z.string().min(1);
const angle = between(-360, 360);
const round = between(0, 2000);
const ways = z.string().regex(new RegExp(`^${WAY}( ${WAY})*$`), {
  error: 'Use up, down, left, right, front, back, top or bottom, alone or together',
});
const direction = z.union([
  ways,
  z
    .tuple([z.number(), z.number(), z.number()])
    .refine(parts => parts.some(Boolean), 'A direction cannot be [0, 0, 0]'),
]);
const spot = z.union([
  z.enum(['start', 'end']),
  ways,
  z.tuple([round, angle]),
  z.strictObject({x: between(0, 100), y: between(0, 100)}),
]);
const nudge = between(-4, 4);

const placement = z.object({
  on: name,
  at: z.union([round, oneOrMore(spot)], {
    error: 'Give a side such as top, [round, angle], {x, y}, a round, or a list of places',
  }),
  aim: direction,
  pair: z.boolean(),
  ring: z.int().min(2).max(48),
  shift: z.tuple([nudge, nudge, nudge]),
  colour: oneOrMore(name),
});

const form = z.object({
  name,
  shape: z.enum([...ROUND_SHAPES, ...SHEET_SHAPES]),
  copies: z.int().min(1).max(16),
  join: z.enum(['start', 'end']),
  facing: direction,
  to: spot,
  sink: between(0, 40),
  bend: between(-1440, 1440),
  curve: between(-1440, 1440),
  coil: between(0, 12),
  flat: between(0.05, 1),
  stuffing: between(0, 1),
  sides: z.int().min(3).max(8),
  lobes: z.int().min(2).max(16),
  gather: z.enum(['start', 'end', 'both']),
  cinch: oneOrMore(round),
  fold: round,
  heel: round,
  spin: angle,
  sideways: z.boolean(),
  rotate: angle,
  corner: z.boolean(),
  tiles: z.tuple([z.int().min(1).max(40), z.int().min(1).max(40)]),
});

const partSchema = z.strictObject({
  piece: oneOrMore(name),
  ...placement.partial().shape,
  ...form.partial().shape,
});

const trimSchema = z.strictObject({
  trim: z.enum(TRIMS),
  ...placement.partial().shape,
  size: between(0.1, 60).optional(),
  count: z.int().min(1).max(200).optional(),
  path: z
    .array(z.tuple([between(-99, 99), between(-99, 99)]))
    .min(2)
    .max(40)
    .optional(),
});

const faceSchema = z
  .strictObject({
    on: name,
    at: spot,
    eyes: z.enum(['safety', 'sleepy', 'happy', 'knots', 'none']),
    apart: between(0, 60),
    scale: between(0.3, 4),
    mouth: z.enum(['smile', 'open', 'none']),
    drop: between(-10, 20),
    nose: name,
    thread: name,
    whiskers: z.boolean(),
    blush: z.boolean(),
  })
  .partial();

const viewSchema = z
  .strictObject({
    pose: z.enum(['standing', 'lying']),
    turn: angle,
    tilt: between(5, 89),
    zoom: between(0.5, 4),
    folds: between(0, 1),
    fuzz: between(0.2, 3),
    backdrop: name,
  })
  .partial();

/** Where a pattern's pieces go and how they are staged. Its stitches come from the instructions. */
export const pictureSchema = z
  .strictObject({
    parts: z.array(partSchema).min(1).max(40),
    trims: z.array(trimSchema).max(40),
    face: oneOrMore(faceSchema),
    hidden: z.array(name),
    arrange: z.enum(ARRANGEMENTS),
    cord: name,
    prop: z.enum(PROPS),
    view: viewSchema,
  })
  .partial();

export type Picture = z.infer<typeof pictureSchema>;
export type Part = z.infer<typeof partSchema>;
export type Trim = z.infer<typeof trimSchema>;
export type Face = z.infer<typeof faceSchema>;
export type Placement = Partial<z.infer<typeof placement>>;
export type Place = z.infer<typeof spot> | number;
export type Direction = z.infer<typeof direction>;
export type Shape = NonNullable<Part['shape']>;
export type Prop = (typeof PROPS)[number];
export type Arrangement = (typeof ARRANGEMENTS)[number];

export const listOf = <T>(value: T | T[] | undefined): T[] =>
  value === undefined ? [] : Array.isArray(value) ? value : [value];

export const placesOf = ({at}: Placement): (Place | undefined)[] =>
  Array.isArray(at) && typeof at[0] !== 'number' ? (at as Place[]) : [at as Place | undefined];

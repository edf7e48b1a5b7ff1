export const WEARERS = ['baby', 'child', 'adult'] as const;

type Range = readonly [least: number, most: number];

export interface Kind {
  /** What the first measure of its finished size is. */
  measure: string;
  /** What that may come to, in centimetres. */
  suits: Range | Record<(typeof WEARERS)[number], Range>;
}

/** The kinds of thing in the catalogue. Sizes to wear are body sizes with their usual ease. */
export const KINDS = {
  toy: {measure: 'height or length', suits: [2, 50]},
  hat: {measure: 'way round', suits: {baby: [30, 44], child: [41, 52], adult: [46, 60]}},
  headband: {measure: 'way round', suits: {baby: [30, 42], child: [40, 50], adult: [44, 56]}},
  cowl: {measure: 'way round', suits: [48, 160]},
  scarf: {measure: 'length', suits: [80, 240]},
  shawl: {measure: 'longest side', suits: [95, 240]},
  kerchief: {measure: 'longest side', suits: [35, 110]},
  collar: {measure: 'way round', suits: [25, 110]},
  mitts: {measure: 'way round the hand', suits: {baby: [9, 13], child: [12, 17], adult: [15, 23]}},
  socks: {measure: 'way round the foot', suits: {baby: [9, 14], child: [13, 19], adult: [17, 25]}},
  slippers: {
    measure: 'length of the foot',
    suits: {baby: [7, 13], child: [13, 22], adult: [20, 30]},
  },
  'leg warmers': {measure: 'way round', suits: {baby: [12, 20], child: [18, 28], adult: [24, 38]}},
  garment: {
    measure: 'way round the chest',
    suits: {baby: [42, 62], child: [56, 92], adult: [76, 175]},
  },
  skirt: {
    measure: 'way round the waist',
    suits: {baby: [38, 54], child: [48, 72], adult: [60, 140]},
  },
  poncho: {measure: 'length', suits: [22, 100]},
  accessory: {measure: 'longest side', suits: [3, 160]},
  coaster: {measure: 'width', suits: [8, 14]},
  cloth: {measure: 'width', suits: [15, 36]},
  scrubbie: {measure: 'width', suits: [5, 13]},
  'pot holder': {measure: 'width', suits: [15, 26]},
  mat: {measure: 'width', suits: [15, 55]},
  runner: {measure: 'length', suits: [70, 200]},
  rug: {measure: 'width', suits: [45, 180]},
  basket: {measure: 'width', suits: [5, 45]},
  cushion: {measure: 'width', suits: [25, 65]},
  blanket: {measure: 'width', suits: [60, 220]},
  garland: {measure: 'length', suits: [70, 350]},
  'wall hanging': {measure: 'width', suits: [10, 70]},
  'mug cosy': {measure: 'way round', suits: [19, 29]},
  'egg cosy': {measure: 'way round', suits: [12, 17]},
  'tea cosy': {measure: 'way round', suits: [36, 60]},
  cover: {measure: 'way round', suits: [5, 90]},
  bag: {measure: 'width', suits: [14, 55]},
  pouch: {measure: 'width', suits: [4, 38]},
  bookmark: {measure: 'length', suits: [12, 40]},
  stocking: {measure: 'way round', suits: [6, 45]},
  ornament: {measure: 'longest side', suits: [2, 35]},
  keyring: {measure: 'longest side', suits: [2, 16]},
  applique: {measure: 'longest side', suits: [2, 15]},
} satisfies Record<string, Kind>;

export const KIND_NAMES = Object.keys(KINDS) as (keyof typeof KINDS)[];

import {type Vector, distance, dot, squareTo, unit} from '../maths';

const BACKDROPS: Record<string, string> = {
  sand: '#f3e7d8',
  peach: '#fbe3cc',
  butter: '#f9edcf',
  leaf: '#dbe6cf',
  mint: '#cfe3da',
  aqua: '#d7ebe8',
  mist: '#dfe8f0',
  sky: '#c5dbee',
  lilac: '#e3dcf1',
  blush: '#f9e0dc',
  rose: '#efc9c2',
  sage: '#bcd6cb',
  denim: '#b3c9e0',
  heather: '#ccc1e0',
  clay: '#e2c8b0',
};

/** Embroidery thread and notions, which a pattern need not list among its yarns. */
const NOTIONS: Record<string, string> = {black: '#2b2220', white: '#fbf8f2', wood: '#c89b68'};

const isHex = (text: string) => /^#[\da-f]{6}$/i.test(text);

/** From `#rrggbb` to linear light. */
export function linear(hex: string): Vector {
  const channel = (at: number) => (parseInt(hex.slice(at, at + 2), 16) / 255) ** 2.2;
  return [channel(1), channel(3), channel(5)];
}

/** A pattern's colours by name. The first is the yarn wherever none is named. */
export class Palette {
  private readonly known: Map<string, Vector>;
  private readonly main: Vector;

  constructor(colours: Record<string, string>) {
    const named = [...Object.entries(NOTIONS), ...Object.entries(colours)];
    this.known = new Map(named.map(([name, hex]) => [name.toLowerCase(), linear(hex)]));
    this.main = linear(Object.values(colours)[0] ?? '#6fa9a6');
  }

  find(name: string) {
    return isHex(name) ? linear(name) : this.known.get(name.toLowerCase());
  }

  of(name?: string | null) {
    return (name ? this.find(name) : undefined) ?? this.main;
  }
}

export const BACKDROP_NAMES = Object.keys(BACKDROPS);

export function namedBackdrop(name: string) {
  const hex = BACKDROP_NAMES.includes(name) ? BACKDROPS[name]! : name;
  return isHex(hex) ? linear(hex) : undefined;
}

const seen = ([red, green, blue]: Vector): Vector => [red ** 0.45, green ** 0.45, blue ** 0.45];

const hueOf = (colour: Vector) => squareTo(seen(colour), unit([1, 1, 1]));

/** One of the backdrops that a sample of the yarn stands out from, picked by `chance` (0 to 1). */
export function backdropFor(yarns: readonly Vector[], chance: number) {
  const ranked = Object.values(BACKDROPS)
    .map(linear)
    .map(colour => {
      const clash = yarns.reduce(
        (sum, yarn) =>
          sum +
          0.12 * Math.max(0, dot(hueOf(yarn), hueOf(colour))) ** 3 +
          Math.exp(-((distance(seen(yarn), seen(colour)) / 0.15) ** 2)),
        0,
      );
      // Pale backdrops win unless the yarn is pale too.
      return {
        colour,
        cost: (0.5 * clash) / yarns.length - 0.55 * dot(seen(colour), [0.3, 0.6, 0.1]),
      };
    })
    .sort((a, b) => a.cost - b.cost);
  const good = ranked.filter(({cost}, index) => index < 4 || cost < ranked[0]!.cost + 0.06);
  return good[Math.floor(chance * good.length)]!.colour;
}

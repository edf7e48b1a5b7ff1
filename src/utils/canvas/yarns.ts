import {YARN_COLOURS, YARN_NAMES} from '@constants/yarnColours';

const channel = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);

/** The name of the nearest swatch. */
export function colourName(colour: string) {
  const distances = YARN_NAMES.map(name =>
    Math.hypot(...[1, 3, 5].map(at => channel(YARN_COLOURS[name], at) - channel(colour, at))),
  );
  return YARN_NAMES[distances.indexOf(Math.min(...distances))]!;
}

export const unusedColour = (used: readonly (string | undefined)[]) =>
  Object.values(YARN_COLOURS).find(colour => !used.includes(colour)) ?? YARN_COLOURS.cream;

/** A different swatch for each of a pattern's yarns: the one that its materials name, if any. */
export function coloursFor(yarnNames: (string | null)[], materials: string[]): string[] {
  const lines = materials.map(line => line.split(/\W+/));
  const colours: (string | undefined)[] = [];
  for (const yarn of yarnNames) {
    const line = lines.find(words => words.includes(yarn ?? '')) ?? lines[0] ?? [];
    const words = [yarn ?? '', ...line].map(word => word.toLowerCase());
    const name = YARN_NAMES.find(
      each => words.includes(each) && !colours.includes(YARN_COLOURS[each]),
    );
    colours.push(name && YARN_COLOURS[name]);
  }
  return colours.map((_, at) => (colours[at] ??= unusedColour(colours)));
}

import type {Instructions, Work} from '@loopling/craft';
import {type Gauge, type Piece, piecesOf, rowsOf} from './pieces';
import {type Part, type Picture, type Shape, listOf} from './schema';
import {PRESETS, isDouble} from './shapes/presets';

/** All that a pattern's picture is drawn from. */
export interface Subject {
  /** Read in their first size. */
  instructions: Instructions;
  /** `#rrggbb` by each name that the pattern uses. The first is the yarn where it names none. */
  colours: Record<string, string>;
  gauge: Gauge;
  picture: Picture;
}

/** A part with its pieces found and its defaults filled in. */
export interface PlannedPart extends Part {
  name: string;
  shape: Shape;
  pieces: Piece[];
  work: Work[];
}

export const sameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

export const named = <T extends {name: string}>(items: readonly T[], name: string) =>
  items.find(item => sameName(item.name, name));

/** Rounds that never stop growing lie flat; any others make a tube, which is taken to be stuffed. */
function likelyShape(part: Part, work: readonly Work[]): Shape {
  const rows = rowsOf(work);
  if (work.some(({text}) => /\bi-cord|\bslide\b/i.test(text))) return 'tube';
  if (!rows.length || (part.to && rows[0]!.unit === 'row')) return 'strap';
  if (part.gather) return 'stuffed';
  if (part.tiles || rows[0]!.unit === 'row') return 'flat';
  const totals = rows.map(
    row => row.stitches()?.reduce((sum, {makes}) => sum + makes, 0) ?? row.total ?? 0,
  );
  const level = totals.filter((total, at) => at && total <= totals[at - 1]!).length;
  const growth = Math.max(...totals) / totals.length;
  // Lace rounds may have fewer stitches than the last and still lie flat.
  const spreads = growth >= 9 ? level <= 0.34 * totals.length : growth >= 5.5 && !level;
  return spreads ? 'flat' : 'stuffed';
}

export function planOf({instructions, gauge, picture}: Subject) {
  const read = piecesOf(instructions, gauge);
  // The reader gives no name to a piece under no heading.
  const spare = picture.parts?.flatMap(part => part.piece).find(name => !named(read, name));
  const pieces = read.map(piece => ({...piece, name: piece.name || (spare ?? '')}));
  const asked: Part[] = picture.parts ?? pieces.slice(0, 1).map(({name}) => ({piece: name}));
  const parts = asked.map((part): PlannedPart => {
    const names = listOf(part.piece);
    const own = names.flatMap(name => named(pieces, name) ?? []);
    const work = own.flatMap(piece => piece.work);
    const shape = part.shape ?? likelyShape(part, work);
    const alone =
      !part.tiles &&
      asked.filter(other => sameName(listOf(other.piece)[0]!, names[0]!)).length === 1;
    const made = Math.ceil((own[0]?.copies ?? 1) / (isDouble(shape) ? 2 : 1));
    const copies = part.on ? 1 : (part.copies ?? (alone ? made : 1));
    return {
      ...PRESETS[shape].settings,
      ...part,
      name: part.name ?? names[0]!,
      shape,
      copies,
      pieces: own,
      work,
    };
  });
  return {pieces, parts};
}

/** The part that a face or trim goes on where the picture names none. */
export const hostOf = (parts: readonly PlannedPart[], on: string | undefined, isFace = false) =>
  on ? named(parts, on) : ((isFace ? named(parts, 'head') : undefined) ?? parts[0]);

import type {Craft, Work} from '@loopling/craft';
import {layOut} from '../../fabric';
import type {Cloth} from '../../fabric/cloth';
import {times} from '../../maths';
import {rowsOf} from '../pieces';
import type {PlannedPart} from '../plan';
import {listOf} from '../schema';
import {cropped, heightOf, redyed, tiled, turned, unrolled, upright, widthOf} from './cloths';
import {cornerTurned, foldedInHalf, looped, rolledUp, spreadOut, wingsCrossed} from './folds';
import type {Form} from './form';
import {padded} from './padded';
import {isDouble} from './presets';

/** A blanket wider than this many stitches is shown by a corner, so that its stitches still read. */
export const BLANKET_CORNER = 84;

/** The rows that reach a blanket's corner: all of them, unless it is a plain rectangle. */
function cornerRows(work: readonly Work[], craft: Craft) {
  const rows = rowsOf(work);
  const last = rows[Math.round(BLANKET_CORNER * (craft === 'knit' ? 1.8 : 1.15))];
  const even = last?.unit === 'row' && (last.total ?? 0) < 1.3 * (rows[2]?.total ?? 0);
  return even ? work.slice(0, work.indexOf(last)) : work;
}

/** A part's fabric as it lies on a table: one piece, or motifs joined up. */
export function flatCloth(part: PlannedPart, craft: Craft, colour?: string): Cloth {
  // A frilled strip curls on a table, but is rolled along its straight edge.
  if (part.shape === 'rolled' && rowsOf(part.work).length) {
    return redyed(unrolled(layOut(part.work, {craft, form: 'wrapped'})), colour);
  }
  const isBlanket = part.shape === 'blanket';
  if (!part.tiles) {
    return redyed(
      layOut(isBlanket ? cornerRows(part.work, craft) : part.work, {craft, form: 'flat'}),
      colour,
    );
  }
  const cloths = part.pieces.map(({work}) => layOut(work, {craft, form: 'flat'}));
  const colours = listOf(part.colour);
  const motifs = times(Math.max(cloths.length, colours.length), index =>
    redyed(cloths[index % cloths.length]!, colours[index % colours.length]),
  );
  const most = isBlanket ? Math.ceil(BLANKET_CORNER / widthOf(motifs[0]!)) + 1 : Infinity;
  return tiled(
    motifs,
    Math.min(most, part.tiles[0]),
    Math.min(most, part.tiles[1]),
    part.sides === 6,
  );
}

/** Turns a shawl so that its longest straight edge, which goes round the neck, is at the top. */
function neckUp(cloth: Cloth) {
  const stride = Math.ceil(cloth.paths.reduce((sum, {points}) => sum + points.length, 0) / 9000);
  const dots = cloth.paths.flatMap(({points}, path) =>
    times(Math.floor((points.length / 3 + (path % stride)) / stride), index => {
      const at = Math.min(points.length - 3, 3 * stride * index);
      return [points[at]!, points[at + 1]!, 0];
    }).flat(),
  );
  const sketch = {...cloth, paths: [{points: dots, radius: 0, colour: null}]};
  const edges = times(72, step => {
    const {paths, bounds} = turned(sketch, 5 * step + 360.001);
    const {points} = paths[0]!;
    const margin = 0.04 * (bounds.top - bounds.bottom);
    const xs = points.filter((_, at) => at % 3 === 0 && points[at + 1]! > bounds.top - margin);
    return Math.max(...xs) - Math.min(...xs);
  });
  return turned(cloth, 5 * edges.indexOf(Math.max(...edges)));
}

function oriented(cloth: Cloth, {shape, rotate, join}: PlannedPart) {
  const flip = join === 'end' ? 180 : 0;
  if (rotate !== undefined) return turned(cloth, rotate + flip);
  if (shape === 'shawl') return neckUp(cloth);
  return turned(shape === 'strap' || shape === 'scarf' ? upright(cloth) : cloth, flip);
}

function mouldsOf(cloth: Cloth, part: PlannedPart) {
  const {shape, flat = 1, fold = 0} = part;
  if (isDouble(shape)) return padded(cloth, flat);
  if (shape === 'scarf') return [looped(cloth)];
  if (shape === 'shawl') return [wingsCrossed(cloth)];
  if (shape === 'rolled') return [rolledUp(cloth)];
  if (shape === 'folded') return [foldedInHalf(cloth, fold / Math.max(1, cloth.rows.length))];
  return [part.corner ? cornerTurned(cloth, shape === 'blanket' ? 0.3 : 0.5) : spreadOut(cloth)];
}

/** A piece that is worked flat. */
export function sheetForm(part: PlannedPart, craft: Craft, colour?: string): Form {
  let cloth = oriented(flatCloth(part, craft, colour), part);
  if (part.shape === 'blanket') {
    const {right, bottom} = cloth.bounds;
    cloth = cropped(cloth, {
      left: right - BLANKET_CORNER,
      right,
      bottom,
      top: bottom + BLANKET_CORNER,
    });
  }
  return {
    cloth,
    wrapped: false,
    moulds: mouldsOf(cloth, part),
    length: heightOf(cloth),
    filled: part.shape === 'cushion',
  };
}

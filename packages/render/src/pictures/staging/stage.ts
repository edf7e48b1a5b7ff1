import {seeded} from '../../maths';
import {assemble} from '../assembly/assemble';
import {checkedParts} from '../check';
import {Palette, backdropFor, namedBackdrop} from '../palette';
import type {Shot} from '../photo/photograph';
import type {Subject} from '../plan';
import {heightOf, widthOf} from '../shapes/cloths';
import {PRESETS} from '../shapes/presets';
import {BLANKET_CORNER} from '../shapes/sheet';
import type {Strand} from '../strands';
import {arrange} from './arrange';
import {goesInside, propBeside, propInside} from './props';
import {layDown, rumple} from './table';

/** Chance that depends only on the pattern's words, so that covers differ but each stays the same. */
function chanceFor({instructions}: Subject) {
  let seed = 0;
  for (const letter of instructions.steps.map(step => step.text).join()) {
    seed = (Math.imul(seed, 31) + letter.charCodeAt(0)) | 0;
  }
  return seeded(seed);
}

/** The colours at even steps along all the yarn. */
function yarnSample(strands: readonly Strand[]) {
  const step = strands.reduce((sum, {points}) => sum + points.length, 0) / 40;
  let passed = 0;
  return strands
    .filter(({points}) => Math.floor(passed / step) < Math.floor((passed += points.length) / step))
    .map(({colour}) => colour);
}

/** Builds what a pattern makes, sets it on the ground and chooses how to photograph it. */
export function stage(subject: Subject): {strands: Strand[]; shot: Shot} {
  const {picture, gauge, instructions} = subject;
  const {view = {}, prop} = picture;
  const parts = checkedParts(subject);
  const {shape} = parts[0]!;
  const preset = PRESETS[shape];
  const lying = view.pose ? view.pose === 'lying' : !preset.tilt || picture.arrange === 'garland';
  const palette = new Palette(subject.colours);
  const chance = chanceFor(subject);

  const items = assemble(subject, parts, palette, lying);
  const yarns = yarnSample(items.flatMap(item => item.strands));
  if (prop && goesInside(prop, lying)) {
    for (const item of items) item.strands = item.strands.concat(propInside(prop, item));
  }
  const usual =
    shape === 'sock' ? 'stack' : items.length === 2 && shape === 'pressed' ? 'pair' : 'group';
  let strands = arrange(
    items,
    picture.arrange ?? usual,
    lying,
    palette.of(picture.cord ?? 'white'),
  );
  if (lying) rumple(strands, view.folds ?? preset.folds ?? 0);
  const {root} = items[0]!;
  if (prop && !goesInside(prop, lying)) {
    const box = items.length === 1 ? root.surface.box : undefined;
    strands = strands.concat(propBeside(prop, strands, box, yarns[0]!, gauge.stitches / 10));
  }
  if (lying) layDown(strands);

  // A blanket that was cut down to a corner has its cut edges kept out of the picture.
  const {cloth} = root.form;
  const isCorner =
    shape === 'blanket' && Math.max(widthOf(cloth), heightOf(cloth)) > BLANKET_CORNER - 2;
  const side = chance() < 0.5 ? -1 : 1;
  const shot: Shot = {
    turn:
      view.turn ??
      (isCorner
        ? 7
        : side * (lying ? 4 + 6 * chance() : (shape === 'cushion' ? 20 : 9) + 7 * chance())),
    tilt:
      view.tilt ??
      (!lying
        ? (preset.tilt ?? 14) + (items.length > 2 ? 9 : 0)
        : shape === 'blanket' || prop === 'yarn' || prop === 'mug'
          ? 60
          : 73),
    fill: (view.zoom ?? 1) * (isCorner ? 1.36 : lying || items.length > 1 ? 0.87 : 0.81),
    towards: isCorner ? [1, -1] : undefined,
    fuzz: view.fuzz ?? (instructions.craft === 'knit' ? 1.25 : 1),
    backdrop: namedBackdrop(view.backdrop ?? '') ?? backdropFor(yarns, chance()),
  };
  return {strands, shot};
}

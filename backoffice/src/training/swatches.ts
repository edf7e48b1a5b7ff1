import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {
  composeSteps,
  RECIPE_IDS,
  writeRectangle,
  type Recipe,
  type RecipeId,
} from '@loopling/craft';
import {seeded} from '@loopling/render';
import {PICTURE_VERSION, renderSwatch, type SwatchOptions} from '@loopling/render/pictures';
import sharp from 'sharp';
import {WORK_FOLDER} from '../catalogue/folders';
import {familyOf, grannySquare} from './families';

const SWATCHES_OF_A_STITCH = 36;
const FOLDER = join(WORK_FOLDER, 'training/swatches');

const striped = (recipe: Recipe): Recipe => ({
  ...recipe,
  repeat: [...'ABC'].flatMap(yarn =>
    [...recipe.repeat, ...(recipe.repeat.length < 3 ? recipe.repeat : [])].map(
      row => `With ${yarn}, ${row}`,
    ),
  ),
});

/** One swatch's rows, yarn, gauge, light, angle and distance, the same on every run. */
function varied(id: RecipeId, number: number) {
  const seed = parseInt(hash('sha256', `${id} ${number}`).slice(0, 7), 16);
  const random = seeded(seed);
  const between = (low: number, high: number) => low + (high - low) * random();
  function colour(spread: number) {
    const grey = between(55, 235);
    return `#${[0, 1, 2].map(() => Math.round(Math.min(250, Math.max(20, grey + between(-spread, spread)))).toString(16)).join('')}`;
  }

  const family = familyOf(id);
  const member = family[number % family.length]!;
  const recipe =
    id !== 'stranded' && random() < (id === 'chevron' ? 0.8 : 0.25) ? striped(member) : member;
  const width = between(10, 26) * (recipe.craft === 'knit' ? 1.35 : 1);
  const stitches =
    Math.ceil((width * recipe.density[0]) / recipe.multiple) * recipe.multiple + recipe.plus;
  const passes = Math.ceil((width * recipe.density[1]) / recipe.repeat.length);
  const lines =
    id === 'granny' && number % 3 > 0
      ? grannySquare(3 + (number % 4))
      : writeRectangle(recipe, stitches, passes);

  const options: SwatchOptions = {
    size: 224,
    seed,
    colours: {A: colour(70), B: colour(90), C: colour(90)},
    backdrop: colour(20),
    zoom: between(1.1, 2.1),
    turn: between(-25, 25),
    tilt: between(58, 89),
    light: between(-110, 110),
    fuzz: between(0.4, 3),
    thickness: between(0.82, 1.15),
    folds: between(0, 0.6),
  };
  const camera = {
    quarterTurns: random() < 0.3 ? number % 4 : 0,
    blur: between(0.3, 0.9),
    quality: Math.round(between(55, 95)),
  };
  return {craft: recipe.craft, lines, options, camera};
}

/** Draws the training swatches that are not drawn yet. */
export async function* drawSwatches() {
  await mkdir(FOLDER, {recursive: true});
  for (const id of RECIPE_IDS) {
    for (let number = 0; number < SWATCHES_OF_A_STITCH; number++) {
      const swatch = varied(id, number);
      const path = join(
        FOLDER,
        `${id}.${hash('sha256', JSON.stringify([PICTURE_VERSION, swatch])).slice(0, 8)}.jpg`,
      );
      if (!existsSync(path)) {
        const {craft, lines, options, camera} = swatch;
        const wording = {craft, terms: 'us' as const, sizes: [], abbreviations: [], notes: ''};
        const picture = await renderSwatch(
          {...wording, steps: composeSteps([{lines}], wording)},
          options,
        );
        await sharp(picture)
          .rotate(90 * camera.quarterTurns)
          .blur(camera.blur)
          .jpeg({quality: camera.quality})
          .toFile(path);
      }
      yield {path, label: id};
    }
  }
}

import {hash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {basename, dirname, join, relative} from 'node:path';
import {RECIPES} from '@loopling/craft';
import {
  cropOf,
  CROPS,
  GRAPH,
  loadBackbone,
  NO_FABRIC,
  OTHER_STITCH,
} from '@loopling/server/recogniser';
import sharp from 'sharp';
import {z} from 'zod';
import {CONTENT, filesIn, MODEL_DIR, WORK_FOLDER} from '../catalogue/folders';
import {readPatternFile} from '../catalogue/patternFile';
import {coverPath} from '../catalogue/pictures';
import {drawSwatches} from './swatches';

export interface Example {
  label: string;
  /** Its photographer. */
  group: string;
  features: Float32Array;
}

const RENDERS = '(renders)';

const WITHOUT_FABRIC = ['not-yarn', 'yarn-ball'];
const TOYS_OF_A_STITCH = 30;
const CACHE = join(
  WORK_FOLDER,
  'training/features',
  hash('sha256', readFileSync(GRAPH)).slice(0, 8),
);

const manifestSchema = z.array(z.object({file: z.string(), group: z.string()}));

let backbone: ReturnType<typeof loadBackbone> | undefined;

async function featuresAt(path: string, shares: number[]) {
  const bytes = readFileSync(path);
  const cached = join(CACHE, `${hash('sha256', bytes)}.${shares.join('-')}`);
  if (!existsSync(cached)) {
    const featuresOf = await (backbone ??= loadBackbone(MODEL_DIR, 1));
    const crops = await Promise.all(
      shares.map(share => cropOf(sharp(bytes, {autoOrient: true}), share)),
    );
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(cached, await featuresOf(crops));
  }
  return new Float32Array(new Uint8Array(readFileSync(cached)).buffer);
}

/** One folder a class. A `manifest.json` may give each photo's `group`; else each is its own. */
export async function photoExamples(folder: string) {
  const manifest = join(folder, 'manifest.json');
  const credits = existsSync(manifest)
    ? manifestSchema.parse(JSON.parse(readFileSync(manifest, 'utf8')))
    : [];
  const groups = new Map(credits.map(({file, group}) => [file, group]));
  const examples: Example[] = [];
  for (const path of filesIn(folder, /\.(jpe?g|png|webp)$/i)) {
    const name = basename(dirname(path));
    const label = name in RECIPES ? name : WITHOUT_FABRIC.includes(name) ? NO_FABRIC : OTHER_STITCH;
    examples.push({
      label,
      group: groups.get(relative(folder, path)) ?? path,
      features: await featuresAt(path, CROPS),
    });
  }
  if (examples.length === 0) throw new Error(`There are no photos in ${folder}.`);
  return examples;
}

/** Swatches of every stitch, and the covers of whole toys. */
export async function renderedExamples() {
  const pictures = [];
  for await (const swatch of drawSwatches()) pictures.push(swatch);
  const toys = filesIn(join(CONTENT, 'patterns/amigurumi'), /\.md$/).map(readPatternFile);
  for (const label of ['single-crochet', 'stockinette']) {
    const worked = toys.filter(({header}) => header.gauge.over === label.replace('-', ' '));
    pictures.push(...worked.slice(0, TOYS_OF_A_STITCH).map(toy => ({path: coverPath(toy), label})));
  }
  const examples: Example[] = [];
  for (const {path, label} of pictures)
    examples.push({label, group: RENDERS, features: await featuresAt(path, [1])});
  return examples;
}

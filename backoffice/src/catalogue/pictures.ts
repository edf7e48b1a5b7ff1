import {hash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {PICTURE_VERSION} from '@loopling/render/pictures';
import sharp from 'sharp';
import {WORK_FOLDER} from './folders';
import type {PatternFile} from './patternFile';

const PHOTO_EDGE = 1280;

/** Files are served as never changing, so their names hold a hash of what makes them. */
export const hashedName = (id: string, source: string | Buffer) =>
  `${id}.${hash('sha256', source).slice(0, 8)}`;

const named = (id: string, source: string | Buffer) => `${hashedName(id, source)}.webp`;

/** It is named by all that it is drawn from, so a stale cover is simply not found. */
export const coverName = ({id, subject}: Pick<PatternFile, 'id' | 'subject'>) => {
  const {instructions, ...drawing} = subject;
  const text = instructions.steps.map(step => step.text).join('\n');
  return named(id, JSON.stringify([PICTURE_VERSION, drawing, text, instructions.abbreviations]));
};

export const coverPath = (file: PatternFile) =>
  resolve(file.path, '../../../covers', coverName(file));

export const closeUpName = (file: PatternFile) => coverName(file).replace('.webp', '.close.webp');

export const photoPaths = ({path, header}: PatternFile) =>
  header.photos.map(photo => resolve(dirname(path), photo));

/** An editor's photos, upright, scaled and without their location, as `[name, path]`. */
export const preparePhotos = (file: PatternFile) =>
  Promise.all(
    photoPaths(file).map(async original => {
      const name = named(file.id, readFileSync(original));
      const path = join(WORK_FOLDER, 'photos', name);
      await mkdir(dirname(path), {recursive: true});
      if (!existsSync(path)) {
        await sharp(original)
          .autoOrient()
          .resize(PHOTO_EDGE, PHOTO_EDGE, {fit: 'inside', withoutEnlargement: true})
          .toFile(path);
      }
      return [name, path] as const;
    }),
  );

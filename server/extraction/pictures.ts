import {join} from 'node:path';
import type {Sharp} from 'sharp';
import {withPdf} from './pdf/document';
import {drawCoverPhoto, drawPage} from './pdf/raster';
import {openPhoto} from './photo/intake';
import {orient} from './photo/orientation';
import type {LocalSource, OnProgress, Pictures} from './types';

/** Enough to read 7-point type and a chart's symbols. */
const PAGE_EDGE = 1800;
const COVER_EDGE = 900;

/** sharp writes no metadata unless asked, so a photo's location is left behind. */
async function save(picture: Sharp, edge: number, path: string) {
  await picture
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .webp({quality: 70, effort: 1})
    .toFile(path);
  return path;
}

const saveCover = (picture: Sharp, folder: string) =>
  save(picture, COVER_EDGE, join(folder, 'cover.webp'));

export const savePhotoAsCover = async (path: string, folder: string) =>
  saveCover(await openPhoto(path), folder);

export async function savePictures(source: LocalSource, folder: string, onProgress: OnProgress) {
  const pictures: Pictures = {cover: null, pages: []};

  async function addPage(picture: Sharp, pages: number) {
    const page = pictures.pages.length + 1;
    pictures.pages.push(await save(picture, PAGE_EDGE, join(folder, `page-${page}.webp`)));
    onProgress({page, pages});
  }

  if (source.input === 'photo') {
    for (const path of source.paths) {
      const photo = await openPhoto(path);
      const {turn} = await orient(photo);
      await addPage(photo.rotate(turn), source.paths.length);
    }
  } else if (source.input === 'pdf') {
    await withPdf(source.path, async pdf => {
      for (const [page, index] of pdf.pages()) {
        const photo = index === 0 && drawCoverPhoto(page, COVER_EDGE);
        if (photo) pictures.cover = await saveCover(photo, folder);
        await addPage(drawPage(page, PAGE_EDGE), pdf.pageCount);
      }
    });
  }
  return pictures;
}

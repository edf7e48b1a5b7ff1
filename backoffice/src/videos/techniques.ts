import {readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {techniqueVideoId} from '@loopling/contract';
import {clipSchema} from '@loopling/render';
import {pictureUrl, type Catalogue, type CatalogueItem} from '@loopling/server/catalogue/items';
import {screenVideo, type Library, type StoredClip, type VideoBody} from '@loopling/server/videos';
import {filesIn} from '../catalogue/folders';
import {hashedName} from '../catalogue/pictures';

export const videoItem = (
  body: Omit<VideoBody, 'durationSec'>,
  library: Library,
): CatalogueItem<VideoBody> => ({
  kind: 'videos',
  body: {...body, durationSec: screenVideo(body, library).durationSec},
});

/** The rendered clips, each published as the video of its technique. */
export function readTechniques(content: string): Catalogue & {library: Library} {
  const files: Catalogue['files'] = {};
  const library = new Map<string, StoredClip>();

  for (const manifest of filesIn(join(content, 'clips'), /clip\.json$/)) {
    const clip = clipSchema.parse(JSON.parse(readFileSync(manifest, 'utf8')));
    const paths = filesIn(dirname(manifest), /\.(mp4|webp)$/);
    const stem = hashedName(clip.id, Buffer.concat(paths.map(path => readFileSync(path))));
    for (const path of paths) files[`${stem}.${basename(path)}`] = path;
    library.set(clip.id, {...clip, stem});
  }

  const items = [...library.values()].map(clip => {
    const {id, title, craft, summary, stem} = clip;
    const card = {
      id: techniqueVideoId(id),
      title,
      craft,
      summary,
      topic: 'Techniques',
      imageUrl: pictureUrl(`${stem}.poster.webp`),
      premium: false,
    };
    return videoItem(
      {...card, kind: 'technique', clip, footage: {from: 'clips', ids: [id]}},
      library,
    );
  });
  return {items, files, library};
}

import {techniqueVideoId} from '@loopling/contract';
import {and, eq, like, ne} from 'drizzle-orm';
import type {PatternBody} from '../catalogue/items';
import {findReleased} from '../catalogue/queries';
import {catalogueItems as items} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {patternIdOf, patternVideos, screenVideo, type Library, type VideoBody} from './sources';

async function readLibrary(db: Database): Promise<Library> {
  const techniques = await db
    .select({body: items.body})
    .from(items)
    .where(
      and(
        eq(items.kind, 'videos'),
        like(items.id, techniqueVideoId('%')),
        ne(items.state, 'withdrawn'),
      ),
    );
  const clips = techniques.flatMap(({body}) => (body as VideoBody).clip ?? []);
  return new Map(clips.map(clip => [clip.id, clip]));
}

/** A published video, or else one of a published pattern's, with the clips that it is cut from. */
export async function findVideo(db: Database, id: string) {
  const [library, published] = await Promise.all([
    readLibrary(db),
    findReleased<VideoBody>(db, 'videos', id),
  ]);
  if (published) return {library, video: screenVideo(published, library)};
  const pattern = await findReleased<PatternBody>(db, 'patterns', patternIdOf(id) ?? '');
  return {library, video: pattern && patternVideos(pattern, library).screen(id)};
}

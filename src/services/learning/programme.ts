import {cataloguePatternSchema, lessonSchema, videoSchema} from '@loopling/contract';
import type {Watchable} from '@storage/downloads';
import {z} from 'zod';
import type {Api} from '../api/client';

/** All that a player's screen shows. Only a download carries the pattern that a lesson practises. */
export const programmeSchema = z.object({
  video: videoSchema,
  lesson: lessonSchema.nullable(),
  pattern: cataloguePatternSchema.nullable(),
});
export type Programme = z.infer<typeof programmeSchema>;

export async function fetchProgramme(
  api: Api,
  {videoId, lessonId}: Watchable,
  signal: AbortSignal,
): Promise<Programme> {
  const get = <Reply>(kind: string, id: string, reply: z.ZodType<Reply>) =>
    api.request({
      method: 'GET',
      path: `/${kind}/${encodeURIComponent(id)}`,
      public: true,
      reply,
      signal,
    });
  const [video, lesson] = await Promise.all([
    get('videos', videoId, videoSchema),
    lessonId === null ? null : get('lessons', lessonId, lessonSchema),
  ]);
  return {video, lesson, pattern: null};
}

/** The server's names hold a hash of the content, so they outlast an address's signature. */
export const fileNameOf = (path: string) => path.replace(/\?.*/, '').replace(/.*\//, '');

import {CATALOGUE_KINDS, videoCardSchema, type CatalogueKind} from '@loopling/contract';
import {dated, releaseDate, type PatternBody} from '@loopling/server/catalogue/items';
import {patternVideos, screenVideo, type Screening, type VideoBody} from '@loopling/server/videos';
import {buildCatalogue} from '../catalogue/build';
import {CONTENT} from '../catalogue/folders';

/** Without the signatures that the server adds to its addresses. */
const listed = (video: Screening) => ({
  ...videoCardSchema.parse(video),
  angles: video.files.map(({label, name}) => ({label, url: `/videos/${video.id}/${name}`})),
  chapters: video.chapters,
  clips: video.runs.reduce<[string, number][]>((clips, {clip, times}) => {
    const last = clips.at(-1);
    if (last?.[0] === clip) last[1] += times;
    else clips.push([clip, times]);
    return clips;
  }, []),
});

export async function exportCatalogue() {
  const today = new Date();
  const {items, library} = await buildCatalogue(CONTENT);
  const listOf = <Body extends object>(kind: CatalogueKind) =>
    items
      .filter(item => item.kind === kind)
      .map(item =>
        dated(item.body as object as Body, {
          publishedAt: releaseDate(item, today),
          updatedAt: today,
        }),
      );

  const ofPatterns = listOf<PatternBody>('patterns').flatMap(pattern => {
    const {wholeId, stepIds, screen} = patternVideos(pattern, library);
    return [wholeId, ...stepIds].flatMap(id => (id ? listed(screen(id)!) : []));
  });
  const published = listOf<VideoBody>('videos').map(video => listed(screenVideo(video, library)));
  const videos = new Map([...ofPatterns, ...published].map(video => [video.id, video]));

  const lists = Object.fromEntries(CATALOGUE_KINDS.map(kind => [kind, listOf(kind)]));
  console.log(JSON.stringify({...lists, videos: [...videos.values()]}));
}

import {basename, dirname} from 'node:path';
import {send} from '@fastify/send';
import {idSchema, lessonSchema, videoSchema, type Lesson} from '@loopling/contract';
import {z} from 'zod';
import {unlocked} from '../catalogue/locks';
import {findEdition, findReleased} from '../catalogue/queries';
import {Refusal} from '../http/refusal';
import type {Routes} from '../http/routes';
import {isSigned, signedAddress} from './addresses';
import {findFilm} from './films';
import {findVideo} from './queries';

const config = {access: 'public'} as const;
const params = z.object({id: idSchema});

export const videoRoutes: Routes = (app, context) => {
  const {db, clock} = context;

  app.get(
    '/lessons/:id',
    {
      config,
      schema: {summary: "A lesson's words and practice", params, response: {200: lessonSchema}},
    },
    async ({params: {id}, caller}) =>
      unlocked(await findReleased<Lesson>(db, 'lessons', id), caller, clock()),
  );

  app.get(
    '/videos/:id',
    {
      config,
      schema: {
        summary: "A video's angles, chapters and captions",
        params,
        response: {200: videoSchema},
      },
    },
    async ({params: {id}, caller}) => {
      const [found, edition] = await Promise.all([findVideo(db, id), findEdition(db)]);
      const video = unlocked(found.video, caller, clock());
      const angles = video.files.map(({label, name}) => ({
        label,
        url: signedAddress(edition!.signingKey, {id, name}, clock()),
      }));
      return {...video, angles};
    },
  );

  app.route({
    method: ['GET', 'HEAD'],
    url: '/videos/:id/:name',
    config,
    compress: false,
    schema: {
      summary:
        'One angle of a video as MP4, whole or by range, at the address that the video gives',
      params: params.extend({name: z.string().regex(/^[\w-][\w.-]{0,95}\.mp4$/)}),
      querystring: z.object({
        expires: z.coerce.number().int(),
        signature: z.string().regex(/^[\da-f]{64}$/),
      }),
    },
    async handler({params: film, query, raw}, reply) {
      const edition = await findEdition(db);
      const path =
        edition &&
        isSigned(edition.signingKey, film, query, clock()) &&
        (await findFilm(context, film.id, film.name));
      if (!path) throw new Refusal('not_found', 'The address is wrong or has expired.');
      const {statusCode, headers, stream} = await send(raw, basename(path), {
        root: dirname(path),
        cacheControl: false,
      });
      return reply
        .code(statusCode)
        .headers({...headers, 'cache-control': 'private, max-age=43200'})
        .send(stream);
    },
  });
};

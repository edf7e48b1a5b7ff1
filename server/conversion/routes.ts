import {
  conversionJobSchema,
  conversionRequestSchema,
  conversionSavedSchema,
} from '@loopling/contract';
import {Refusal} from '../http/refusal';
import {idParams, noContent, type Routes} from '../http/routes';
import {byUser} from '../rates/limits';
import {findJob, isJob, removeJobs} from './queries';
import {markSaved, requestConversion} from './requests';

const response = {200: conversionJobSchema};

export const conversionRoutes: Routes = (app, context) => {
  async function showJob(userId: string, id: string) {
    const job = await findJob(context.db, userId, id);
    if (!job) throw new Refusal('not_found', 'There is no such conversion.');
    return job;
  }

  app.post(
    '/convert',
    {
      // The longest text, with every character escaped.
      bodyLimit: 2 * 1024 ** 2,
      onRequest: app.limitRate('conversionsByUser', byUser),
      schema: {
        summary: 'Start a conversion, or collect the one with this id',
        body: conversionRequestSchema,
        response,
      },
    },
    async ({user, body}) => {
      await requestConversion(context, user.id, body);
      return showJob(user.id, body.id);
    },
  );

  app.get(
    '/convert/:id',
    {schema: {summary: "A conversion's state, and its draft", params: idParams, response}},
    ({user, params}) => showJob(user.id, params.id),
  );

  app.post(
    '/convert/:id/saved',
    {
      schema: {
        summary: 'Note that the phone has saved the draft and its pictures',
        params: idParams,
        body: conversionSavedSchema,
        response,
      },
    },
    async ({user, params, body}) => {
      await markSaved(context, user, params.id, body.patternId);
      const job = await showJob(user.id, params.id);
      if (job.state !== 'saved') throw new Refusal('bad_request', 'There is no draft to save.');
      return job;
    },
  );

  app.delete(
    '/convert/:id',
    {schema: {summary: 'Cancel or discard a conversion', params: idParams, response: noContent}},
    async ({user, params}, reply) => {
      await removeJobs(context, isJob(user.id, params.id));
      return reply.code(204).send();
    },
  );
};

import {identifyReplySchema, identifyRequestSchema} from '@loopling/contract';
import type {Routes} from '../http/routes';
import {byUser} from '../rates/limits';
import {identify} from './identify';

export const identificationRoutes: Routes = (app, context) => {
  app.post(
    '/identify',
    {
      onRequest: app.limitRate('identificationsByUser', byUser),
      schema: {
        summary: 'Name the stitch in an uploaded photo, which is then deleted',
        body: identifyRequestSchema,
        response: {200: identifyReplySchema},
      },
    },
    ({user, body}) => identify(context, user.id, body),
  );
};

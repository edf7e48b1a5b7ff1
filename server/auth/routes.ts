import {codeRequestSchema, grantSchema, signInSchema} from '@loopling/contract';
import {transaction} from '../database/connection';
import {Refusal} from '../http/refusal';
import {noContent, type Routes} from '../http/routes';
import {bearerToken} from './access';
import {randomCode, redeemSignInCode, saveSignInCode} from './codes';
import {signInMail} from './mail';
import {closeSession, openSession} from './sessions';

export const authRoutes: Routes = (app, {db, mailer}) => {
  app.post(
    '/auth/code',
    {
      config: {access: 'public'},
      onRequest: app.limitRate('codesByNetwork'),
      preHandler: app.limitRate('codesByEmail', ({body}) => codeRequestSchema.parse(body).email),
      schema: {summary: 'Mail a sign-in code', body: codeRequestSchema, response: noContent},
    },
    async ({body: {email}, log}, reply) => {
      const code = randomCode();
      await saveSignInCode(db, email, code);
      await mailer.send(signInMail(email, code)).catch((err: unknown) => {
        log.error({err}, 'A sign-in code could not be mailed');
        throw new Refusal('mail_failed', 'The code could not be sent.');
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/signin',
    {
      config: {access: 'public'},
      onRequest: app.limitRate('signInsByNetwork'),
      schema: {
        summary: 'Trade a code for a token',
        body: signInSchema,
        response: {200: grantSchema},
      },
    },
    async ({body: {email, code}}) => {
      const grant = await transaction(db, async tx =>
        (await redeemSignInCode(tx, email, code)) ? openSession(tx, email) : null,
      );
      if (!grant) throw new Refusal('code_wrong', 'The code is wrong, used or expired.');
      return grant;
    },
  );

  app.post(
    '/auth/guest',
    {
      config: {access: 'public'},
      onRequest: app.limitRate('guestsByNetwork'),
      schema: {summary: 'Get a token for a new guest', response: {200: grantSchema}},
    },
    () => transaction(db, tx => openSession(tx, null)),
  );

  app.post(
    '/auth/signout',
    {schema: {summary: "End the caller's token", response: noContent}},
    async (request, reply) => {
      await closeSession(db, bearerToken(request)!);
      return reply.code(204).send();
    },
  );
};

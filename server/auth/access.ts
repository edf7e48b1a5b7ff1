import type {User} from '@loopling/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Database} from '../database/connection';
import {Refusal} from '../http/refusal';
import {prepareUserLookup} from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, the route needs a guest's or an account's token. */
    access?: 'public' | 'account';
  }
  interface FastifyRequest {
    /** Null on a public route that was called without a good token. */
    caller: User | null;
    readonly user: User;
  }
}

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Checks every route's token before its body is read. */
export function guardRoutes(app: FastifyInstance, db: Database) {
  const findUser = prepareUserLookup(db);

  app.decorateRequest('caller', null);
  app.decorateRequest('user', {
    getter() {
      if (!this.caller) throw new Refusal('signed_out', 'The token is missing or has expired.');
      return this.caller;
    },
  });

  app.addHook('onRequest', async request => {
    if (request.is404) return;
    const token = bearerToken(request);
    if (token) request.caller = await findUser(token);

    const {access} = request.routeOptions.config;
    if (access === 'public') return;
    const {authId} = request.user;
    if (access === 'account' && authId === null) {
      throw new Refusal('account_needed', "A guest's records stay on the phone.");
    }
  });
}

import rateLimit, {normalizeIP, type FastifyRateLimitStore} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Database} from '../database/connection';
import {Refusal} from '../http/refusal';
import {countCall} from './queries';

const HOUR_MS = 3_600_000;

/** Calls an hour. A network is one IPv4 address or IPv6 /64, which a whole class may share. */
export const DEFAULT_RATES = {
  codesByEmail: 6,
  codesByNetwork: 60,
  signInsByNetwork: 120,
  guestsByNetwork: 20,
  uploadsByUser: 600,
  conversionsByUser: 60,
  identificationsByUser: 60,
  receiptsByUser: 60,
};
export type Rates = typeof DEFAULT_RATES;

type Subject = (request: FastifyRequest) => string;
const byNetwork: Subject = request => normalizeIP(request.ip, 64);
export const byUser: Subject = request => request.user.id;

declare module 'fastify' {
  interface FastifyInstance {
    /** A hook that counts each subject's calls (each network's, unless told) in all processes. */
    limitRate(
      name: keyof Rates,
      subject?: Subject,
    ): (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  }
}

export async function addRateLimits(app: FastifyInstance, db: Database, rates?: Partial<Rates>) {
  class SharedStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done, windowMs) => {
      countCall(db, key, windowMs).then(window => done(null, window), done);
    };
    child = () => this;
  }
  await app.register(rateLimit, {global: false, store: SharedStore});

  app.decorate('limitRate', (name, subject = byNetwork) => {
    const count = app.createRateLimit({
      max: rates?.[name] ?? DEFAULT_RATES[name],
      timeWindow: HOUR_MS,
      keyGenerator: request => `${name} ${subject(request)}`,
    });
    return async (request, reply) => {
      const window = await count(request);
      if (window.isAllowed || !window.isExceeded) return;
      reply.header('retry-after', window.ttlInSeconds);
      throw new Refusal('too_many_requests', `The limit is ${window.max} an hour.`);
    };
  });
}

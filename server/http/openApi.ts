import swagger from '@fastify/swagger';
import {refusalSchema} from '@loopling/contract';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

const refusal = refusalSchema.describe('Refused');

/** Describes every route that is added after it, from the schemas that check its input. */
export async function addOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Loopling', version: '1.0.0'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: entry =>
      jsonSchemaTransform({
        ...entry,
        schema: {
          ...entry.schema,
          security: entry.route.config?.access === 'public' ? [] : [{token: []}],
          response: {...(entry.schema.response as object), default: refusal},
        },
      }),
  });
  app.get(
    '/openapi.json',
    {config: {access: 'public'}, schema: {summary: 'This document'}},
    async () => app.swagger(),
  );
}

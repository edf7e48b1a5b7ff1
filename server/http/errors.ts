import {ERROR_CODES} from '@loopling/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {faultCode} from '../faults';
import {Refusal} from './refusal';

const MESSAGE_LENGTH = 500;

const FAULT_MESSAGES = {
  server_full: 'The server has no room to store this.',
  server_unavailable: 'The database cannot be reached. Try again shortly.',
  server_fault: 'The server failed.',
};

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest) {
  if (error instanceof Refusal) return error;
  const {statusCode = 500, message} = error;
  if (statusCode === 413) return new Refusal('request_too_large', message);
  if (statusCode < 500) {
    // A schema gives a limit its own code by using the code as the check's message.
    const named = ERROR_CODES.find(code => code === error.validation?.[0]?.message);
    return new Refusal(named ?? 'bad_request', message.slice(0, MESSAGE_LENGTH));
  }
  if (error === request.raw.errored) return new Refusal('bad_request', 'The body was cut short.');

  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.error({err: error, route}, 'A request failed');
  const code = faultCode(error);
  return new Refusal(code, FAULT_MESSAGES[code]);
}

export function refuse(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {status, code, message} = toRefusal(error, request);
  reply.code(status).type('application/json').send({code, message});
}

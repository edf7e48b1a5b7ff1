import {randomUUID} from 'node:crypto';
import type {Grant} from '@loopling/contract';
import type {Mail} from '@loopling/server';

interface CallOptions {
  token?: string;
  /** Bytes go as they are, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls a server over HTTP, and signs in with the codes that reach the outbox. */
export function apiClient(url: string, outbox: Mail[]) {
  async function call(method: string, path: string, {token, body, headers}: CallOptions = {}) {
    const raw = body instanceof Uint8Array;
    const type = raw ? 'application/octet-stream' : 'application/json';
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': type}),
        ...headers,
      },
      body: raw ? (body as BodyInit) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const codeFor = (email: string) =>
    outbox.findLast(mail => mail.to === email)?.text.match(/\b\d{6}\b/)?.[0];

  return {
    url,
    outbox,
    call,
    codeFor,
    async signIn(email = `${randomUUID()}@loopling.test`): Promise<Grant> {
      await call('POST', '/auth/code', {body: {email}});
      return (await call('POST', '/auth/signin', {body: {email, code: codeFor(email)}})).body;
    },
    guest: async (): Promise<Grant> => (await call('POST', '/auth/guest')).body,
  };
}

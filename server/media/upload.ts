import {CONVERSION_LIMITS} from '@loopling/contract';
import type {FastifyRequest} from 'fastify';
import {lockUser} from '../account/queries';
import type {Context} from '../context';
import {transaction} from '../database/connection';
import {Refusal} from '../http/refusal';
import {claimMedia, findMedia, withStaging} from './store';

/** How long an upload waits for a job or a record to name it. */
const UPLOAD_LIFE = {account: '7 days', guest: '60 minutes'} as const;

function checkSize(bytes: number) {
  const {fileBytes} = CONVERSION_LIMITS;
  if (bytes > fileBytes) throw new Refusal('file_too_large', `The limit is ${fileBytes} bytes.`);
}

async function* readWithinLimit({raw}: FastifyRequest) {
  let bytes = 0;
  // Destroying the request would close the connection before the refusal is sent.
  for await (const chunk of raw.iterator({destroyOnReturn: false})) {
    checkSize((bytes += chunk.length));
    yield chunk as Buffer;
  }
}

/** Streams a request's body to disk. A key that the user already has keeps its first file. */
export async function receiveUpload(context: Context, request: FastifyRequest, key?: string) {
  checkSize(Number(request.headers['content-length']));
  return withStaging(context, async stage => {
    const staged = await stage(() => readWithinLimit(request), key).finally(() =>
      request.raw.resume(),
    );
    await transaction(context.db, async tx => {
      const user = await lockUser(tx, request.user.id);
      if (await findMedia(tx, user.id, [staged.key])) return;
      await claimMedia(tx, user, [staged], UPLOAD_LIFE[user.authId ? 'account' : 'guest']);
    });
    return {imageKey: staged.key};
  });
}

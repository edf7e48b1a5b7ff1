import {identifyReplySchema, type IdentifyReply, type IdentifyRequest} from '@loopling/contract';
import {isApiError} from './api/ApiError';
import {TRANSFER_TIMEOUT_MS, type Api} from './api/client';
import type {Bytes} from './services';

export interface Identifier {
  identify(photo: Bytes, request: Omit<IdentifyRequest, 'imageKey'>): Promise<IdentifyReply>;
  /** The result of an earlier request whose reply was lost; null if it had none. */
  collect(id: string): Promise<IdentifyReply | null>;
}

export function restIdentifier({request, upload}: Api): Identifier {
  const ask = (body: IdentifyRequest) =>
    request({
      method: 'POST',
      path: '/identify',
      body,
      reply: identifyReplySchema,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  return {
    identify: async (photo, details) =>
      ask({...details, imageKey: await upload(photo, 'image/jpeg')}),
    // It names no real upload, so it cannot spend a use.
    collect: id =>
      ask({id, imageKey: id}).catch((error: unknown) => {
        if (isApiError(error, 'not_found', 'identifications_used_up')) return null;
        throw error;
      }),
  };
}

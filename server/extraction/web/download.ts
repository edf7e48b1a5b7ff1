import {CONVERSION_LIMITS, type ConversionFailure} from '@loopling/contract';
import got, {HTTPError, RequestError} from 'got';
import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {RequestFilteringHttpAgent, RequestFilteringHttpsAgent} from 'request-filtering-agent';
import {ConversionError} from '../errors';

const HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; Loopling pattern converter)',
  accept: 'text/html,application/pdf,text/plain;q=0.9,*/*;q=0.8',
  'accept-language': 'en',
};

export function parseAddress(text: string, base?: URL): URL {
  const address = text.trim();
  const url = URL.canParse(address, base) ? new URL(address, base) : null;
  if (!url || !/^https?:$/.test(url.protocol) || address.length > CONVERSION_LIMITS.addressLength) {
    throw new ConversionError('address_invalid');
  }
  return url;
}

function failureOf(error: unknown): ConversionFailure {
  if (error instanceof ConversionError) return error.code;
  if (error instanceof HTTPError) {
    const {statusCode} = error.response;
    const isMissing = statusCode === 404 || statusCode === 410 || statusCode >= 500;
    return isMissing ? 'address_unreachable' : 'address_refused';
  }
  if (!(error instanceof RequestError)) return 'server_fault';
  if (error.code === 'ERR_UNSUPPORTED_PROTOCOL') return 'address_invalid';
  // The filtering agent's errors have no code.
  return error.message.includes('is not allowed. Because')
    ? 'address_private'
    : 'address_unreachable';
}

/** The agents check the address of every connection, so redirects and DNS answers are covered. */
export function createDownloader(allowIPAddressList: string[], timeMs: number) {
  const agent = {
    http: new RequestFilteringHttpAgent({allowIPAddressList}),
    https: new RequestFilteringHttpsAgent({allowIPAddressList}),
  };

  return async function download(url: URL, path: string, cancel?: AbortSignal) {
    const overdue = AbortSignal.timeout(timeMs);
    const signal = cancel ? AbortSignal.any([cancel, overdue]) : overdue;
    const request = got.stream(url, {agent, headers: HEADERS, maxRedirects: 5});
    const contentType = () => request.response?.headers['content-type'] ?? 'text/html';

    // Counted after decompression, since a small reply can unpack into a huge one.
    async function* withinLimit(chunks: AsyncIterable<Buffer>) {
      let bytes = 0;
      for await (const chunk of chunks) {
        bytes += chunk.length;
        if (bytes > CONVERSION_LIMITS.fileBytes) {
          throw new ConversionError(
            /html/i.test(contentType()) ? 'page_too_large' : 'file_too_large',
          );
        }
        yield chunk;
      }
    }

    await pipeline(request, withinLimit, createWriteStream(path), {signal}).catch(cause => {
      throw new ConversionError(
        overdue.aborted || cancel?.aborted ? 'timed_out' : failureOf(cause),
        {cause},
      );
    });
    return {url: request.redirectUrls.at(-1) ?? url, contentType: contentType()};
  };
}

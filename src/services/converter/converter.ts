import type {ConversionJob, ConversionRequest} from '@loopling/contract';

/** Turns a file, an address or text into a draft pattern. Each call throws an `ApiError` if refused. */
export interface Converter {
  /** Gives the media key by which a request names the file. */
  upload(content: Uint8Array, contentType: string, signal: AbortSignal): Promise<string>;
  start(request: ConversionRequest, signal: AbortSignal): Promise<ConversionJob>;
  job(jobId: string, signal: AbortSignal): Promise<ConversionJob>;
  markSaved(jobId: string, patternId: string): Promise<void>;
  discard(jobId: string): Promise<void>;
}

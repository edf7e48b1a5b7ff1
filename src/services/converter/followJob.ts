import {CONVERSION_LIMITS, type ConversionJob} from '@loopling/contract';
import type {Conversion, Source} from '@storage/conversions';
import {isApiError} from '../api/ApiError';
import {PickError, refuseAs} from '../PickError';
import type {Services} from '../services';
import type {Converter} from './converter';

/** A text PDF is ready within the first few looks; a scan takes minutes. */
const POLL_MS = {first: 150, growth: 1.3, slowest: 1_500};
const MISSED_POLLS_ALLOWED = 3;

interface Following {
  services: Pick<Services, 'files' | 'clock'>;
  converter: Converter;
  jobId: string;
  source: Source;
  /** An earlier try may have reached the server. */
  triedBefore: boolean;
  signal: AbortSignal;
  report(news: Pick<Conversion, 'stage' | 'progress'>): void;
}

async function sourceRefOf({services, converter, source, signal, report}: Following) {
  async function upload(uri: string, contentType: string) {
    const content = await services.files.read(uri).catch(refuseAs('file_gone'));
    if (content.length > CONVERSION_LIMITS.fileBytes) throw new PickError('file_too_large');
    return converter.upload(content, contentType, signal);
  }

  switch (source.input) {
    case 'web':
      if (source.address.length > CONVERSION_LIMITS.addressLength)
        throw new PickError('address_invalid');
      return source.address;
    case 'text':
      if (source.text.length > CONVERSION_LIMITS.textLength) throw new PickError('text_too_long');
      return source.text;
    case 'pdf':
      return upload(source.uri, 'application/pdf');
    case 'photo': {
      const keys: string[] = [];
      for (const uri of source.uris) {
        report({stage: 'sending', progress: {page: keys.length, pages: source.uris.length}});
        keys.push(await upload(uri, 'image/jpeg'));
      }
      return keys.join(',');
    }
  }
}

async function findOrStart(following: Following) {
  const {converter, jobId, source, triedBefore, signal} = following;
  try {
    if (triedBefore) return await converter.job(jobId, signal);
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error;
  }
  const sourceRef = await sourceRefOf(following);
  return converter.start({id: jobId, input: source.input, sourceRef}, signal);
}

/** Starts a job unless the server has it already, and polls it until it comes to rest. */
export async function followJob(following: Following): Promise<ConversionJob> {
  const {services, converter, jobId, signal, report} = following;
  let job = await findOrStart(following);
  let wait = POLL_MS.first;
  let missed = 0;
  while (job.state === 'pending' || job.state === 'parsing') {
    report({stage: 'reading', progress: job.progress});
    await new Promise<void>(resolve => services.clock.after(wait, resolve));
    if (signal.aborted) break;
    wait = Math.min(wait * POLL_MS.growth, POLL_MS.slowest);
    try {
      job = await converter.job(jobId, signal);
      missed = 0;
    } catch (error) {
      const passing = isApiError(error, 'offline', 'server_unavailable', 'too_many_requests');
      if (!passing || ++missed > MISSED_POLLS_ALLOWED) throw error;
      wait = POLL_MS.slowest;
    }
  }
  return job;
}

import {join} from 'node:path';
import {sourceOfFile} from './fileKind';
import type {Conversion, LocalSource, OnProgress, Source} from './types';
import {createDownloader, parseAddress} from './web/download';
import {createWorkers} from './workers';

interface ConverterOptions {
  workers?: number;
  /** A worker that spends longer than this on one page is stopped. */
  pageTimeMs?: number;
  downloadTimeMs?: number;
  /** Private addresses that may be fetched all the same. */
  allowedAddresses?: string[];
}

export interface Converter {
  /** Downloads and pictures go into `folder`, which the caller makes and removes. */
  convert(source: Source, options: {folder: string; onProgress?: OnProgress}): Promise<Conversion>;
  close(): Promise<void>;
}

export function createConverter({
  workers: count = 1,
  pageTimeMs = 60_000,
  downloadTimeMs = 20_000,
  allowedAddresses = [],
}: ConverterOptions = {}): Converter {
  const workers = createWorkers(count, pageTimeMs);
  const download = createDownloader(allowedAddresses, downloadTimeMs);

  async function bringIn(source: Source, folder: string): Promise<{local: LocalSource; url?: URL}> {
    if (source.input === 'file') return {local: await sourceOfFile(source.path)};
    if (source.input !== 'web') return {local: source};
    const path = join(folder, 'download');
    const {url, contentType} = await download(parseAddress(source.address), path);
    return {local: await sourceOfFile(path, contentType), url};
  }

  async function fetchCover(address: string, page: URL, folder: string) {
    const path = join(folder, 'lead-image');
    await download(parseAddress(address, page), path);
    return workers.run('drawCover', {path, folder});
  }

  return {
    async convert(source, {folder, onProgress}) {
      const {local, url} = await bringIn(source, folder);
      const {leadImage, ...found} = await workers.run('findPattern', local, onProgress);
      return {
        ...found,
        async drawPictures() {
          if (!url || !leadImage) return workers.run('drawPictures', {source: local, folder});
          // A pattern is whole without its cover, so a picture that cannot be had fails nothing.
          return {cover: await fetchCover(leadImage, url, folder).catch(() => null), pages: []};
        },
      };
    },
    close: workers.close,
  };
}

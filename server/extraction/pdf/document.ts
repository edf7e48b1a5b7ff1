import {CONVERSION_LIMITS} from '@loopling/contract';
import {ConversionError} from '../errors';
import {readWithinLimit} from '../files';
import {allocate, memory, OUT, OUT_BYTES, outText, pdfium, release} from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

interface Pdf {
  pageCount: number;
  metadata(name: 'Title' | 'Author'): string | undefined;
  /** All the pages, or those with the given indexes. Each is closed when the next is asked for. */
  pages(only?: number[]): Iterable<readonly [page: number, index: number]>;
}

function whyUnopened(bytes: Buffer) {
  const error = pdfium.FPDF_GetLastError();
  if (error === PASSWORD_ERROR || error === SECURITY_ERROR) return 'file_locked';
  return bytes.length === 0 || bytes.includes('%PDF-') ? 'file_damaged' : 'file_type';
}

function* pagesOf(document: number, indexes: Iterable<number>) {
  for (const index of indexes) {
    const page = pdfium.FPDF_LoadPage(document, index);
    if (!page) throw new ConversionError('file_damaged');
    try {
      yield [page, index] as const;
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }
}

export async function withPdf<Value>(path: string, work: (pdf: Pdf) => Promise<Value>) {
  const bytes = await readWithinLimit(path);
  const copy = allocate(bytes.length);
  memory.HEAPU8.set(bytes, copy);
  const document = pdfium.FPDF_LoadMemDocument(copy, bytes.length, '');
  try {
    if (!document) throw new ConversionError(whyUnopened(bytes));
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount > CONVERSION_LIMITS.pages) throw new ConversionError('too_many_pages');
    return await work({
      pageCount,
      metadata: name =>
        outText(pdfium.FPDF_GetMetaText(document, name, OUT, OUT_BYTES), 'utf16le') || undefined,
      pages: only => pagesOf(document, only ?? Array(pageCount).keys()),
    });
  } finally {
    pdfium.FPDF_CloseDocument(document);
    release(copy);
  }
}

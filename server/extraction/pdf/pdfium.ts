import {init} from '@embedpdf/pdfium';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {ConversionError} from '../errors';

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');

const wrapped = await init({wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer});
wrapped.PDFiumExt_Init();

/**
 * PDFium's C API. Documents, pages and objects are pointers, which their owner must close.
 * The wrappers cost more than the calls made for each glyph, so only calls with a string keep one.
 */
export const pdfium: typeof wrapped = {
  ...wrapped,
  ...wrapped.pdfium.wasmExports,
  FPDF_LoadMemDocument: wrapped.FPDF_LoadMemDocument,
  FPDF_GetMetaText: wrapped.FPDF_GetMetaText,
};

/** The views are replaced whenever the memory grows, so none may be kept. */
export const memory: {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
} = pdfium.pdfium;

export function allocate(bytes: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(bytes);
  if (!pointer) throw new ConversionError('file_too_large');
  return pointer;
}

export const release = (pointer: number): void => pdfium.pdfium.wasmExports.free(pointer);

export const OUT_BYTES = 2048;

/** Where a call writes its results, to be read before the next call. */
export const OUT = allocate(OUT_BYTES);

export const outFloat = (index: number) => memory.HEAPF32[OUT / 4 + index] ?? 0;
export const outDouble = (index: number) => memory.HEAPF64[OUT / 8 + index] ?? 0;
export const outInteger = (index: number) => memory.HEAPU32[OUT / 4 + index] ?? 0;

/** Takes the length that the call returned: a string that did not fit was not written. */
export function outText(bytes: number, encoding: 'utf8' | 'utf16le') {
  if (bytes > OUT_BYTES) return '';
  return Buffer.from(memory.HEAPU8.buffer, OUT, bytes).toString(encoding).replaceAll('\0', '');
}

export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const outMatrix = (): Matrix => [
  outFloat(0),
  outFloat(1),
  outFloat(2),
  outFloat(3),
  outFloat(4),
  outFloat(5),
];

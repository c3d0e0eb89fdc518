import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { UnreadableFileError } from '@nearhand/shared/knowledge';
import {
  getDocument,
  Util,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageLayout, Span } from './layout.types';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const MAX_IMAGE_PIXELS = 80_000_000;
const MAX_SPANS_PER_PAGE = 20_000;

export async function withPdf<Result>(
  path: string,
  action: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const bytes = await readFile(path);
  // PDF.js silently recovers a truncated file, which would drop pages without an error.
  if (!bytes.subarray(-4096).includes('%%EOF')) throw new UnreadableFileError('damaged');
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    const pdf = await loadingTask.promise.catch((cause: Error) => {
      throw new UnreadableFileError(cause.name === 'PasswordException' ? 'encrypted' : 'damaged', { cause });
    });
    return await action(pdf);
  } finally {
    await loadingTask.destroy();
  }
}

/** Reads the embedded text of `page`, skipping rotated text such as watermarks. */
export async function readTextLayer(page: PDFPageProxy): Promise<PageLayout> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  if (items.length > MAX_SPANS_PER_PAGE) throw new UnreadableFileError('tooMuchText');
  const spans = items.flatMap((item): Span[] => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    if (Math.abs(skewY) > 0.2 * scaleX) return [];
    const size = Math.abs(scaleY);
    // Word encodes bullets as private-use code points of the Symbol font.
    const text = item.str.replace(/^[\uf0a7\uf0b7]/, '•');
    return [{ text, left, right: left + item.width, middle: baseline - 0.35 * size, size }];
  });
  return { pageNumber: page.pageNumber, height: viewport.height, isScanned: false, spans };
}

export async function renderPage(page: PDFPageProxy, maxSidePixels: number): Promise<Uint8Array> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxSidePixels / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  return canvas.encode('jpeg', 90);
}

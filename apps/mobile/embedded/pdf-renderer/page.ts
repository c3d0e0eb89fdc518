import type { PdfCommand, PdfReport, PdfSource } from '@nearhand/shared/marks';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  RenderingCancelledException,
  type PDFDocumentProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb' with { type: 'bytes' };
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb' with { type: 'bytes' };
import jbig2Wasm from 'pdfjs-dist/wasm/jbig2.wasm' with { type: 'bytes' };
import openJpegWasm from 'pdfjs-dist/wasm/openjpeg.wasm' with { type: 'bytes' };
import { postToApp, subscribeToApp } from '../app-bridge';
import workerSource from './worker.ts?inline';

const JPEG_QUALITY = 0.9;
const RANGE_CHUNK_BYTES = 256 * 1024;
/** The image decoders that scanned manuals need, and the standard fonts that have no system equivalent. */
const BUNDLED_FILES: Record<string, Uint8Array> = {
  'jbig2.wasm': jbig2Wasm,
  'openjpeg.wasm': openJpegWasm,
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
};

const postReport: (report: PdfReport) => void = postToApp;

class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = BUNDLED_FILES[filename];
    if (!bytes) throw new Error(`pdf.js resource ${filename} is not bundled`);
    return bytes;
  }
}

class AppRangeTransport extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    postReport({ type: 'request-range', begin, end });
  }
}

let transport: AppRangeTransport | undefined;
let pdf: PDFDocumentProxy | undefined;
let renderTask: RenderTask | undefined;
let lastRenderId = 0;

async function openDocument(source: PdfSource): Promise<void> {
  GlobalWorkerOptions.workerPort = new Worker(
    URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })),
  );
  transport = 'byteLength' in source ? new AppRangeTransport(source.byteLength, null) : undefined;
  const input =
    'url' in source ? { url: source.url } : { range: transport, disableAutoFetch: true, disableStream: true };
  pdf = await getDocument({
    ...input,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    useWorkerFetch: false,
    BinaryDataFactory: BundledDataFactory,
  }).promise;
  postReport({ type: 'opened', pageCount: pdf.numPages });
}

async function renderPage(pageNumber: number, maxSide: number): Promise<void> {
  if (!pdf) throw new Error('Received "render" before the document was opened');
  const renderId = ++lastRenderId;
  renderTask?.cancel();
  const page = await pdf.getPage(Math.min(pageNumber, pdf.numPages));
  if (renderId !== lastRenderId) return;

  const unscaled = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxSide / Math.max(unscaled.width, unscaled.height) });
  const size = { width: Math.round(viewport.width), height: Math.round(viewport.height) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  // The display intent waits for animation frames, which an invisible page does not receive.
  renderTask = page.render({ canvas, viewport, intent: 'print' });
  try {
    await renderTask.promise;
    postReport({
      type: 'rendered',
      page: pageNumber,
      ...size,
      uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    });
  } finally {
    // WebKit caps total canvas memory and releases it only on resize.
    canvas.width = 0;
    page.cleanup();
  }
}

async function executeCommand(command: PdfCommand): Promise<void> {
  if (command.type === 'open') return openDocument(command.source);
  if (command.type === 'render') return renderPage(command.page, command.maxSide);
  transport?.onDataRange(
    command.begin,
    Uint8Array.from(atob(command.base64), (character) => character.charCodeAt(0)),
  );
}

function reportFailure(error: unknown): void {
  if (error instanceof RenderingCancelledException) return;
  const isEncrypted = error instanceof Error && error.name === 'PasswordException';
  postReport({ type: 'error', reason: isEncrypted ? 'encrypted' : 'unreadable' });
}

subscribeToApp((command: PdfCommand) => void executeCommand(command).catch(reportFailure));
postReport({ type: 'ready' });

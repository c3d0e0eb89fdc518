import type { Size } from './viewport';

/** A browser page fetches `url` itself. A phone's web view cannot read files, so it requests byte ranges. */
export type PdfSource = { url: string } | { byteLength: number };

export type PdfErrorReason = 'encrypted' | 'unreadable';

export interface RenderedPdfPage extends Size {
  page: number;
  /** A JPEG `data:` URL. */
  uri: string;
}

/** From the app to the embedded PDF renderer. */
export type PdfCommand =
  | { type: 'open'; source: PdfSource }
  | { type: 'range'; begin: number; base64: string }
  /** Supersedes any unfinished render. `maxSide` is the length of the longer side in pixels. */
  | { type: 'render'; page: number; maxSide: number };

/** From the embedded PDF renderer to the app. */
export type PdfReport =
  | { type: 'ready' }
  | { type: 'request-range'; begin: number; end: number }
  | { type: 'opened'; pageCount: number }
  | ({ type: 'rendered' } & RenderedPdfPage)
  | { type: 'error'; reason: PdfErrorReason };

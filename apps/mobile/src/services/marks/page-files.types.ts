import type { PdfSource } from '@nearhand/shared/marks';

/** A PDF that is open for the embedded renderer. */
export interface PdfFile {
  source: PdfSource;
  /** Returns bytes `begin` to `end` (exclusive) as base64. Absent when the renderer fetches `source` itself. */
  readRange?(begin: number, end: number): string;
  close?(): void;
}

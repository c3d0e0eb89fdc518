import { fromByteArray } from 'base64-js';
import type { PdfFile } from './page-files.types';

export async function openPdfFile(uri: string): Promise<PdfFile> {
  return { source: { url: uri } };
}

/** Browsers detect the image format from its bytes, so the declared type need not match. */
export async function readImageAsDataUri(uri: string): Promise<string> {
  // A response cached for an <img> lacks CORS headers.
  const response = await fetch(uri, { cache: 'no-store' });
  if (!response.ok) throw new Error(`Image request returned status ${response.status}`);
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}

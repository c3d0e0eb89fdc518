// A web view can read neither the app's files nor cross-origin URLs, so the app passes it the bytes.
import { fromByteArray } from 'base64-js';
import { File, FileMode, Paths } from 'expo-file-system';
import { generateId } from '../ids';
import type { PdfFile } from './page-files.types';

/** Downloads a remote `uri` to a temporary file, which `release` deletes. A local file is used in place. */
async function acquireLocalFile(uri: string): Promise<{ file: File; release(): void }> {
  if (!/^https?:/.test(uri)) return { file: new File(uri), release: () => undefined };
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, generateId()));
  return { file, release: () => file.delete() };
}

export async function openPdfFile(uri: string): Promise<PdfFile> {
  const { file, release } = await acquireLocalFile(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    source: { byteLength: file.size },
    readRange(begin, end): string {
      handle.offset = begin;
      return fromByteArray(handle.readBytes(end - begin));
    },
    close(): void {
      handle.close();
      release();
    },
  };
}

/** Web views detect the image format from its bytes, so the declared type need not match. */
export async function readImageAsDataUri(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri;
  const { file, release } = await acquireLocalFile(uri);
  try {
    return `data:image/jpeg;base64,${await file.base64()}`;
  } finally {
    release();
  }
}

import { File, Paths } from 'expo-file-system';
import { generateId } from '../ids';

/** A multiple of 4, so that each chunk is valid base64 by itself. */
const CHUNK_LENGTH = 1024 * 1024;

async function readBase64(url: string): Promise<string> {
  if (url.startsWith('file:')) return new File(url).base64();
  const download = new File(Paths.cache, `${generateId()}.glb`);
  try {
    await File.downloadFileAsync(url, download);
    return await download.base64();
  } finally {
    if (download.exists) download.delete();
  }
}

/** Reads a local or remote model and passes it to `onChunk` in order, as base64. */
export async function readModelChunks(url: string, onChunk: (base64: string) => void): Promise<void> {
  const base64 = await readBase64(url);
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    onChunk(base64.slice(offset, offset + CHUNK_LENGTH));
  }
}

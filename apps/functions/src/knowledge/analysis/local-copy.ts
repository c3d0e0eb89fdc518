import { join } from 'node:path';
import { withTemporaryDirectory } from '@nearhand/recognition/uploads';
import { getFileFormat, getMaxFileBytes, UnreadableFileError } from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';

/** Throws `UnreadableFileError` if `key` is missing or over its format's size limit, without downloading it. */
export async function assertDownloadable(files: FileStore, key: string): Promise<void> {
  const size = await files.getSize(key);
  if (size === null) throw new UnreadableFileError('missing');
  if (size > getMaxFileBytes(getFileFormat(key))) throw new UnreadableFileError('tooLarge');
}

/** Downloads `key` into a temporary directory for the duration of `action`. */
export async function withLocalCopy<Result>(
  files: FileStore,
  key: string,
  action: (path: string) => Promise<Result>,
): Promise<Result> {
  await assertDownloadable(files, key);
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'source');
    await files.download(key, path);
    return action(path);
  });
}

import {
  findLocationPatches,
  getMimeType,
  type FileUploader,
  type LocalFile,
  type RangeReader,
  type TransferOptions,
} from '@nearhand/shared/offline';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { generateId } from '../ids';

const MAX_FILE_NAME_LENGTH = 60;

function sanitizeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{N}._-]+/gu, '-').slice(-MAX_FILE_NAME_LENGTH);
}

function reserveTemporaryFile(name: string): File {
  return new File(Paths.cache, `${generateId()}-${sanitizeFileName(name)}`);
}

/** Returns 0 if the file does not exist. */
export async function getFileSize(uri: string): Promise<number> {
  const file = new File(uri);
  return file.exists ? file.size : 0;
}

export function readFileBytes(file: Pick<LocalFile, 'uri'>): Promise<Uint8Array> {
  return new File(file.uri).bytes();
}

export function createTemporaryFile(content: Uint8Array | string, name: string, mimeType: string): LocalFile {
  const file = reserveTemporaryFile(name);
  file.write(content);
  return { uri: file.uri, name, mimeType, size: file.size };
}

export function deleteTemporaryFile({ uri }: Pick<LocalFile, 'uri'>): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Returns a temporary copy of `video` with its location metadata erased. Only box headers are read into memory. */
export async function copyWithoutLocation(video: LocalFile): Promise<LocalFile> {
  const copy = reserveTemporaryFile(video.name);
  await new File(video.uri).copy(copy);
  const handle = copy.open(FileMode.ReadWrite);
  try {
    const readRange: RangeReader = async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, video.size - offset));
    };
    for (const { offset, bytes } of await findLocationPatches(readRange, video.size)) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }
  } catch (error) {
    deleteTemporaryFile(copy);
    throw error;
  } finally {
    handle.close();
  }
  return { ...video, uri: copy.uri };
}

export const uploadFile: FileUploader = async (url, file, { headers, onProgress, signal }) => {
  const { status } = await new File(file.uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.size),
    signal,
  });
  return status;
};

/** Downloads `url` to a temporary file. */
export async function downloadFile(
  url: string,
  name: string,
  { onProgress, signal }: TransferOptions,
): Promise<LocalFile> {
  const file = reserveTemporaryFile(name);
  try {
    // A `MediaStore` may return a `file:` URL, which the downloader does not accept.
    if (url.startsWith('file:')) await new File(url).copy(file);
    else {
      await File.downloadFileAsync(url, file, {
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        signal,
      });
    }
  } catch (error) {
    // Android leaves a partial file behind.
    deleteTemporaryFile(file);
    throw error;
  }
  return { uri: file.uri, name, mimeType: getMimeType(name), size: file.size };
}

/** Opens the share sheet. It shows the name on disk, so the file is copied into a new directory under `file.name`. */
export async function exportFile(file: LocalFile): Promise<void> {
  const directory = new Directory(Paths.cache, `export-${generateId()}`);
  directory.create();
  const copy = new File(directory, sanitizeFileName(file.name));
  await new File(file.uri).copy(copy);
  await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

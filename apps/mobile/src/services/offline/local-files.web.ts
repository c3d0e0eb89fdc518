import {
  findLocationPatches,
  type FileUploader,
  type LocalFile,
  type RangeReader,
  type TransferOptions,
} from '@nearhand/shared/offline';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
}

/** Returns 0 if the file does not exist. */
export function getFileSize(uri: string): Promise<number> {
  return fetchBlob(uri).then(
    ({ size }) => size,
    () => 0,
  );
}

export async function readFileBytes(file: Pick<LocalFile, 'uri'>): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(file.uri)).arrayBuffer());
}

export function createTemporaryFile(content: Uint8Array | string, name: string, mimeType: string): LocalFile {
  return toLocalFile(new Blob([content as BlobPart], { type: mimeType }), name);
}

export function deleteTemporaryFile(file: Pick<LocalFile, 'uri'>): void {
  URL.revokeObjectURL(file.uri);
}

/** Returns a temporary copy of `video` with its location metadata erased. Blob slices are not read into memory. */
export async function copyWithoutLocation(video: LocalFile): Promise<LocalFile> {
  const blob = await fetchBlob(video.uri);
  const readRange: RangeReader = async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  const parts: BlobPart[] = [];
  let copiedLength = 0;
  for (const { offset, bytes } of await findLocationPatches(readRange, blob.size)) {
    parts.push(blob.slice(copiedLength, offset), bytes as BlobPart);
    copiedLength = offset + bytes.length;
  }
  return toLocalFile(new Blob([...parts, blob.slice(copiedLength)], { type: video.mimeType }), video.name);
}

/** PUTs `body`, or GETs if it is null. Uses XMLHttpRequest because `fetch` reports no upload progress. */
function sendRequest(
  url: string,
  body: Blob | null,
  { headers = {}, onProgress, signal }: TransferOptions,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.responseType = 'blob';
    const progressTarget = body ? request.upload : request;
    progressTarget.onprogress = ({ loaded, total }): void => onProgress?.(total ? loaded / total : 0);
    request.onloadend = (): void =>
      request.status ? resolve(request) : reject(new Error('The request ended without a response.'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const uploadFile: FileUploader = async (url, file, options) =>
  (await sendRequest(url, await fetchBlob(file.uri), options)).status;

/** Downloads `url` to a temporary file. */
export async function downloadFile(url: string, name: string, options: TransferOptions): Promise<LocalFile> {
  const { status, response } = await sendRequest(url, null, options);
  if (status !== 200) throw new Error(`Download of ${name} failed with HTTP status ${status}.`);
  return toLocalFile(response as Blob, name);
}

/** Starts a browser download. */
export async function exportFile(file: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}

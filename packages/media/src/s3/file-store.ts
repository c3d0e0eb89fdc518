import { writeFile } from 'node:fs/promises';
import { AppError } from '@nearhand/shared/core';
import {
  buildUploadHeaders,
  storageKeySchema,
  type FileStore,
  type SignedRequest,
  type UrlSigner,
} from '@nearhand/shared/offline';

const HTTP_NOT_FOUND = 404;
/** The response to a conditional PUT on an existing key. */
const HTTP_PRECONDITION_FAILED = 412;

/** Creates a `FileStore` that uses the same signed URLs as the app. */
export function createFileStore(signer: UrlSigner): FileStore {
  const sign: UrlSigner = async (request) => signer({ ...request, key: storageKeySchema.parse(request.key) });

  async function sendRequest(request: SignedRequest, init?: RequestInit): Promise<Response> {
    const url = await sign(request);
    const response = await fetch(url, { ...init, method: request.method }).catch((cause: unknown) => {
      throw new AppError('unavailable', 'offline.errors.storeUnreachable', {}, { cause });
    });
    const toleratedStatus = request.method === 'PUT' ? HTTP_PRECONDITION_FAILED : HTTP_NOT_FOUND;
    if (response.ok || response.status === toleratedStatus) return response;
    throw new AppError('unavailable', 'offline.errors.storeFailed', {}, { cause: response.status });
  }

  async function fetchFile(key: string): Promise<Response> {
    const response = await sendRequest({ method: 'GET', key });
    if (!response.ok) throw new AppError('not-found', 'offline.errors.fileMissing');
    return response;
  }

  return {
    sign,
    async getSize(key) {
      const response = await sendRequest(
        { method: 'HEAD', key },
        { headers: { 'accept-encoding': 'identity' } },
      );
      return response.ok ? Number(response.headers.get('content-length')) : null;
    },
    async read(key) {
      return new Uint8Array(await (await fetchFile(key)).arrayBuffer());
    },
    async download(key, path) {
      await writeFile(path, (await fetchFile(key)).body ?? '');
    },
    async write(key, bytes) {
      await sendRequest(
        { method: 'PUT', key, size: bytes.length },
        { body: new Uint8Array(bytes), headers: buildUploadHeaders(key) },
      );
    },
    async remove(key) {
      await sendRequest({ method: 'DELETE', key });
    },
  };
}

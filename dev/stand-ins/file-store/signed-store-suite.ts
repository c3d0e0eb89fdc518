import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSignedUrlStore } from '@nearhand/media/signed-url-store';
import {
  buildUploadHeaders,
  SIGNED_URL_TTL_SECONDS,
  type FileStore,
  type FileUploader,
  type MediaSigningApi,
} from '@nearhand/shared/offline';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { generateKey, MEDIA_STORE_CONTRACT, type MediaStoreFixture } from './media-store-contract';

const CONTENT = '0123456789';

const uploadFile: FileUploader = async (url, file, { headers }) =>
  (await fetch(url, { method: 'PUT', body: await readFile(file.uri), headers })).status;

/** Defines the `MediaStore`, `FileStore` and signed-URL tests against the server that `files` signs for. */
export function defineSignedStoreTests(files: FileStore): MediaStoreFixture {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'nearhand-store-'));
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  const { sign } = files;
  const signingApi: MediaSigningApi = {
    signDownloads: (keys) => Promise.all(keys.map((key) => sign({ method: 'GET', key }))),
    signUpload: async (key, size) => ({
      putUrl: await sign({ method: 'PUT', key, size }),
      headUrl: await sign({ method: 'HEAD', key }),
    }),
    remove: files.remove,
  };
  const fixture: MediaStoreFixture = {
    store: createSignedUrlStore(signingApi, uploadFile),
    async createFile(bytes) {
      const uri = join(temporaryDirectory, randomUUID());
      await writeFile(uri, bytes);
      return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', size: bytes.length };
    },
    async readUrl(url) {
      const response = await fetch(url);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
  };

  async function storeVideo(): Promise<string> {
    const key = generateKey('video.mp4');
    await files.write(key, Buffer.from(CONTENT));
    return key;
  }

  describe('MediaStore', () => {
    test.each(Object.entries(MEDIA_STORE_CONTRACT))('%s', (_title, runCase) => runCase(fixture));

    test('rejects a put that a proxy answered with 200', async () => {
      const interceptedStore = createSignedUrlStore(signingApi, async () => 200);
      const file = await fixture.createFile(randomBytes(10));
      await expect(interceptedStore.put(generateKey(), file)).rejects.toMatchObject({
        messageKey: 'offline.errors.incomplete',
      });
    });
  });

  describe('FileStore', () => {
    test('reads a written file', async () => {
      expect(Buffer.from(await files.read(await storeVideo())).toString()).toBe(CONTENT);
    });

    test('downloads a file to a path', async () => {
      const path = join(temporaryDirectory, 'downloaded');
      await files.download(await storeVideo(), path);
      expect(await readFile(path, 'utf8')).toBe(CONTENT);
    });

    test('reports the size of a file', async () => {
      expect(await files.getSize(await storeVideo())).toBe(CONTENT.length);
    });

    test('rejects reading a missing key with not-found', async () => {
      await expect(files.read(generateKey())).rejects.toMatchObject({ kind: 'not-found' });
    });
  });

  describe('signed URLs', () => {
    test('serve byte ranges with the stored type', async () => {
      const response = await fetch(await sign({ method: 'GET', key: await storeVideo() }), {
        headers: { range: 'bytes=2-4' },
      });
      expect([response.status, response.headers.get('content-type'), await response.text()]).toEqual([
        206,
        'video/mp4',
        '234',
      ]);
    });

    test.each([
      { change: 'nothing', expectedStatus: 200 },
      { change: 'the size', body: `${CONTENT}!`, expectedStatus: 403 },
      {
        change: 'the type',
        headers: { 'content-type': 'text/html', 'if-none-match': '*' },
        expectedStatus: 403,
      },
      {
        change: 'the precondition',
        headers: { 'content-type': 'image/jpeg', 'if-none-match': '"other"' },
        expectedStatus: 403,
      },
      { change: 'the key', targetKey: generateKey(), expectedStatus: 403 },
    ])(
      'answer $expectedStatus to an upload that changes $change',
      async ({ body = CONTENT, headers, targetKey, expectedStatus }) => {
        const key = generateKey();
        const url = (await sign({ method: 'PUT', key, size: CONTENT.length })).replace(key, targetKey ?? key);
        const response = await fetch(url, {
          method: 'PUT',
          body,
          headers: headers ?? buildUploadHeaders(key),
        });
        expect(response.status).toBe(expectedStatus);
      },
    );

    test('reject a method other than the signed one', async () => {
      const url = await sign({ method: 'GET', key: await storeVideo() });
      expect((await fetch(url, { method: 'DELETE' })).status).toBe(403);
    });

    test("pass a browser's CORS preflight for an upload", async () => {
      const key = generateKey();
      const response = await fetch(await sign({ method: 'PUT', key, size: 1 }), {
        method: 'OPTIONS',
        headers: {
          origin: 'http://app.test',
          'access-control-request-method': 'PUT',
          'access-control-request-headers': Object.keys(buildUploadHeaders(key)).join(','),
        },
      });
      expect(response.headers.get('access-control-allow-headers')).toMatch(/\*|if-none-match/i);
    });

    test('expire', async () => {
      const key = await storeVideo();
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - (SIGNED_URL_TTL_SECONDS + 60) * 1000 });
      const expiredUrl = await sign({ method: 'GET', key }).finally(() => vi.useRealTimers());
      expect((await fetch(expiredUrl)).status).toBe(403);
    });
  });

  return fixture;
}

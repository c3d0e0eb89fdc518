import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFileStore } from '@nearhand/media/s3';
import { afterAll, expect, test } from 'vitest';
import { LOOPBACK } from '../../stack/addresses';
import { serveDirectory } from './directory-server';
import { createDirectorySigner } from './directory-signer';
import { setFaultMode } from './fault-modes';
import { defineSignedStoreTests } from './signed-store-suite';

const directory = mkdtempSync(join(tmpdir(), 'nearhand-files-'));
const server = await serveDirectory(directory, LOOPBACK, 0);
const storeUrl = `http://${LOOPBACK}:${server.port}`;

afterAll(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

const { store, createFile } = defineSignedStoreTests(createFileStore(createDirectorySigner(storeUrl)));

test.each([
  ['failing', 'offline.errors.storeFailed'],
  ['unreachable', 'offline.errors.storeUnreachable'],
] as const)('fault mode %s rejects a put with %s', async (mode, messageKey) => {
  await setFaultMode(storeUrl, mode, 'faulty');
  const file = await createFile(Buffer.from('photo'));
  await expect(store.put('faulty/captures/a/photo.jpg', file)).rejects.toMatchObject({ messageKey });
});

import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import type { LocalFile, MediaStore } from '@nearhand/shared/offline';

export interface MediaStoreFixture {
  store: MediaStore;
  createFile(bytes: Uint8Array): Promise<LocalFile>;
  /** Resolves with null if nothing is stored at `url`. */
  readUrl(url: string): Promise<Uint8Array | null>;
}

export function generateKey(fileName = 'photo.jpg'): string {
  return `plant/captures/${randomUUID()}/${fileName}`;
}

async function assertContent(
  { store, readUrl }: MediaStoreFixture,
  key: string,
  expected: Buffer | null,
): Promise<void> {
  const actual = await store.getUrl(key).then(readUrl, () => null);
  assert.ok(
    expected && actual ? expected.equals(Buffer.from(actual)) : expected === actual,
    `Unexpected content at key ${key}.`,
  );
}

/** Test cases for every `MediaStore`, by title. Uses `node:assert`, because they run under both Vitest and Jest. */
export const MEDIA_STORE_CONTRACT: Record<string, (fixture: MediaStoreFixture) => Promise<void>> = {
  async 'returns exactly the bytes that were put'(fixture) {
    const [key, bytes] = [generateKey(), randomBytes(300_000)];
    await fixture.store.put(key, await fixture.createFile(bytes));
    await assertContent(fixture, key, bytes);
  },

  async 'reports monotonic progress that ends at 1'({ store, createFile }) {
    const fractions: number[] = [];
    await store.put(generateKey(), await createFile(randomBytes(300_000)), (fraction) =>
      fractions.push(fraction),
    );
    assert.deepEqual(
      fractions,
      [...fractions].sort((a, b) => a - b),
    );
    assert.equal(fractions.at(-1), 1);
  },

  async 'accepts a repeated put'(fixture) {
    const [key, bytes] = [generateKey(), randomBytes(2000)];
    const file = await fixture.createFile(bytes);
    await fixture.store.put(key, file);
    await fixture.store.put(key, file);
    await assertContent(fixture, key, bytes);
  },

  async 'never replaces the content of a key'(fixture) {
    const [key, bytes] = [generateKey(), randomBytes(2000)];
    await fixture.store.put(key, await fixture.createFile(bytes));
    await fixture.store.put(key, await fixture.createFile(randomBytes(2000)));
    await assertContent(fixture, key, bytes);
  },

  async 'separates concurrent puts of files with the same name'(fixture) {
    const files = Array.from({ length: 4 }, () => ({ key: generateKey(), bytes: randomBytes(2000) }));
    await Promise.all(
      files.map(async ({ key, bytes }) => fixture.store.put(key, await fixture.createFile(bytes))),
    );
    await Promise.all(files.map(({ key, bytes }) => assertContent(fixture, key, bytes)));
  },

  async 'removes a file'(fixture) {
    const key = generateKey();
    await fixture.store.put(key, await fixture.createFile(randomBytes(2000)));
    await fixture.store.remove(key);
    await assertContent(fixture, key, null);
  },

  async 'accepts removing a missing key'({ store }) {
    await assert.doesNotReject(store.remove(generateKey()));
  },

  async 'rejects a put of a missing file and stores nothing'(fixture) {
    const key = generateKey();
    const file = await fixture.createFile(randomBytes(2000));
    await assert.rejects(fixture.store.put(key, { ...file, uri: `${file.uri}-missing` }));
    await assertContent(fixture, key, null);
  },
};

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildStorageKey, MEDIA_DIRECTORIES, parseStorageKey } from './storage-key';

const VALID_KEY = 'plant/captures/one/photo.jpg';

test('parseStorageKey inverts buildStorageKey', () => {
  const keyParts = fc.record({
    orgId: fc.uuid(),
    directory: fc.constantFrom(...MEDIA_DIRECTORIES),
    recordId: fc.uuid(),
    fileName: fc.uuid().map((id) => `${id}.jpg`),
  });
  fc.assert(
    fc.property(keyParts, (parts) => {
      expect(parseStorageKey(buildStorageKey(parts))).toEqual(parts);
    }),
    { seed: 1 },
  );
});

test('an accepted key is unchanged by URL normalization', () => {
  const insertions = fc.oneof(fc.constantFrom('/..', '../', '%2e', '?', '#', '\\', '\n', '//'), fc.string());
  fc.assert(
    fc.property(fc.nat(VALID_KEY.length), insertions, (index, insertion) => {
      const key = VALID_KEY.slice(0, index) + insertion + VALID_KEY.slice(index);
      fc.pre(parseStorageKey(key) !== null);
      expect(new URL(`https://store.test/${key}`).pathname).toBe(`/${key}`);
    }),
    { seed: 1 },
  );
});

test.each([
  '',
  'plant/captures/../photo.jpg',
  'plant/other/one/photo.jpg',
  `${VALID_KEY}/extra`,
  `/${VALID_KEY}`,
  'plant/captures/one/photo',
])('rejects %j', (key) => {
  expect(parseStorageKey(key)).toBeNull();
});

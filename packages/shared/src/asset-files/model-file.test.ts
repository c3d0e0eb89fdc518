import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toGlb } from './model-file';

const SCENE = { asset: { version: '2.0' }, meshes: [{}], buffers: [{ uri: 'data:;base64,AAAA' }] };
const encodeGltf = (overrides: object = {}, prefix = '') =>
  new TextEncoder().encode(prefix + JSON.stringify({ ...SCENE, ...overrides }));

test('a JSON glTF file is wrapped in a GLB container', () => {
  const glb = Buffer.from(toGlb(encodeGltf()));
  expect([glb.toString('ascii', 0, 4), glb.readUInt32LE(8), glb.length % 4]).toEqual(['glTF', glb.length, 0]);
  expect(JSON.parse(glb.toString('utf8', 20))).toEqual(SCENE);
});

test('a GLB file is returned unchanged', () => {
  const glb = toGlb(encodeGltf());
  expect(toGlb(glb)).toBe(glb);
});

test('a byte-order mark is ignored', () => {
  expect(toGlb(encodeGltf({}, '\ufeff'))).toEqual(toGlb(encodeGltf()));
});

test.each([
  ['an external buffer', 'externalFiles', encodeGltf({ buffers: [{ uri: 'pump.bin' }] })],
  ['a remote texture', 'externalFiles', encodeGltf({ images: [{ uri: 'https://example.test/paint.png' }] })],
  ['Draco compression', 'compressed', encodeGltf({ extensionsUsed: ['KHR_draco_mesh_compression'] })],
  ['truncated content', 'broken', toGlb(encodeGltf()).subarray(0, 60)],
  ['no mesh', 'broken', encodeGltf({ meshes: [] })],
  ['glTF version 1', 'broken', encodeGltf({ asset: { version: '1.0' } })],
])('a model with %s is rejected as %s', (_, reason, bytes) => {
  expect(() => toGlb(bytes)).toThrow(`assets.model.${reason}`);
});

test('random bytes are rejected as broken', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
      expect(() => toGlb(bytes)).toThrow('assets.model.broken');
    }),
    { seed: 9 },
  );
});

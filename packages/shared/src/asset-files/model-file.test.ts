import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toGlb } from './model-file';

const gltf = (change: object = {}, prefix = '') =>
  new TextEncoder().encode(
    prefix +
      JSON.stringify({
        asset: { version: '2.0' },
        meshes: [{}],
        buffers: [{ uri: 'data:;base64,AAAA' }],
        ...change,
      }),
  );

test('a glTF file becomes a GLB, and a GLB stays as it is', () => {
  const glb = toGlb(gltf());
  expect(new TextDecoder().decode(glb.subarray(0, 4))).toBe('glTF');
  expect(glb.length % 4).toBe(0);
  expect(toGlb(glb)).toBe(glb);
  expect(toGlb(gltf({}, '\ufeff'))).toEqual(glb);
});

test.each([{ buffers: [{ uri: 'pump.bin' }] }, { images: [{ uri: 'https://example.test/paint.png' }] }])(
  'a model that needs other files is refused',
  (change) => {
    expect(() => toGlb(gltf(change))).toThrow('assets.model.notWhole');
  },
);

test('a cut, empty, old or random file is called broken', () => {
  for (const bytes of [
    toGlb(gltf()).subarray(0, 60),
    gltf({ meshes: [] }),
    gltf({ asset: { version: '1.0' } }),
  ]) {
    expect(() => toGlb(bytes)).toThrow('assets.model.broken');
  }
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
      expect(() => toGlb(bytes)).toThrow('assets.model.broken');
    }),
    { seed: 9 },
  );
});

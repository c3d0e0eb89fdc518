import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { prepareZXingModule as prepareReader } from 'zxing-wasm/reader';
import { prepareZXingModule as prepareWriter, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';
import { decodeBarcode } from './decode-barcode';

const FRAME = { width: 1280, height: 720 };

function readWasm(name: 'reader' | 'writer') {
  return new Uint8Array(
    readFileSync(createRequire(import.meta.url).resolve(`zxing-wasm/${name}/zxing_${name}.wasm`)),
  ).buffer;
}

beforeAll(() => {
  prepareReader({ overrides: { wasmBinary: readWasm('reader') } });
  prepareWriter({ overrides: { wasmBinary: readWasm('writer') } });
});

async function renderFrame(...codes: { text: string; format: WriterOptions['format']; gravity?: string }[]) {
  const overlays = await Promise.all(
    codes.map(async ({ text, format, gravity = 'centre' }) => {
      const { image } = await writeBarcode(text, { format, scale: 5 });
      return { input: Buffer.from(await image!.arrayBuffer()), gravity };
    }),
  );
  const pixels = await sharp({ create: { ...FRAME, channels: 4, background: 'white' } })
    .composite(overlays)
    .raw()
    .toBuffer();
  return { ...FRAME, data: new Uint8ClampedArray(pixels) } as ImageData;
}

test.each(['QRCode', 'DataMatrix', 'Code128'] as const)('decodes %s', async (format) => {
  expect(await decodeBarcode(await renderFrame({ text: 'PMP-014', format }))).toBe('PMP-014');
});

test('selects the code nearest to the centre', async () => {
  const frame = await renderFrame(
    { text: 'PMP-013', format: 'QRCode', gravity: 'northwest' },
    { text: 'PMP-014', format: 'QRCode' },
    { text: 'PMP-015', format: 'QRCode', gravity: 'southeast' },
  );
  expect(await decodeBarcode(frame)).toBe('PMP-014');
});

test('returns null for a frame without a code', async () => {
  expect(await decodeBarcode(await renderFrame())).toBeNull();
});

import { readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';

const READER_OPTIONS: ReaderOptions = { formats: ['QRCode', 'DataMatrix', 'Code128'], textMode: 'Plain' };

/** Returns the text of the code nearest to the centre of `image`, or null if there is none. */
export async function decodeBarcode(image: ImageData): Promise<string | null> {
  function getDistanceToCenter({ position: { topLeft, bottomRight } }: ReadResult): number {
    return Math.hypot(topLeft.x + bottomRight.x - image.width, topLeft.y + bottomRight.y - image.height) / 2;
  }
  const results = await readBarcodes(image, READER_OPTIONS);
  return results.sort((a, b) => getDistanceToCenter(a) - getDistanceToCenter(b))[0]?.text ?? null;
}

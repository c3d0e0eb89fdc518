import type { EncodedFrame } from '@nearhand/shared/marks';
import { FRAME_UNITS, type GrayImage } from './pyramid';

/** Large enough to read a label on a frozen frame, and small enough for a slow link. */
const MAX_ENCODED_SIDE = 960;
const JPEG_QUALITY = 0.72;

let context: OffscreenCanvasRenderingContext2D | null = null;

function drawScaled(bitmap: ImageBitmap, maxSide: number): OffscreenCanvasRenderingContext2D {
  context ??= new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true, alpha: false });
  if (!context) throw new Error('OffscreenCanvas has no 2D context in this worker');
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const { canvas } = context;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

export function toGrayImage(bitmap: ImageBitmap): GrayImage {
  const scaled = drawScaled(bitmap, FRAME_UNITS);
  const { width, height, data } = scaled.getImageData(0, 0, scaled.canvas.width, scaled.canvas.height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    // BT.601 luma in 8-bit fixed point.
    pixels[index] =
      (77 * (data[4 * index] ?? 0) + 150 * (data[4 * index + 1] ?? 0) + 29 * (data[4 * index + 2] ?? 0)) >> 8;
  }
  return { width, height, pixels };
}

export async function encodeFrame(bitmap: ImageBitmap): Promise<EncodedFrame> {
  const { canvas } = drawScaled(bitmap, MAX_ENCODED_SIDE);
  const { width, height } = canvas;
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return { width, height, jpegBase64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) };
}

export async function decodeFrame({ jpegBase64 }: EncodedFrame): Promise<GrayImage> {
  const bytes = Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0));
  const bitmap = await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
  const image = toGrayImage(bitmap);
  bitmap.close();
  return image;
}

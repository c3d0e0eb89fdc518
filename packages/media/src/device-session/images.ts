import type { Size, StillImage } from '@nearhand/shared/calls';

export interface EncodedImage extends Size {
  blob: Blob;
}

export interface ImageEncoding {
  maxSide: number;
  /** Tried in order until the result fits `maxBytes`. The last is used even if it does not fit. */
  qualities: readonly [number, ...number[]];
  maxBytes: number;
  type: 'image/jpeg' | 'image/webp';
}

export const FULL_QUALITY_ENCODING: ImageEncoding = {
  maxSide: 1920,
  qualities: [0.88],
  maxBytes: Infinity,
  type: 'image/jpeg',
};

/** Copies the current frame, so that several encodings show the same moment. */
export function copyVideoFrame(video: HTMLVideoElement): OffscreenCanvas {
  return drawScaled(video, { width: video.videoWidth, height: video.videoHeight }, Infinity);
}

function drawScaled(source: CanvasImageSource, { width, height }: Size, maxSide: number): OffscreenCanvas {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (context) {
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, canvas.width, canvas.height);
  }
  return canvas;
}

export async function encodeImage(frame: OffscreenCanvas, encoding: ImageEncoding): Promise<EncodedImage> {
  const canvas = drawScaled(frame, frame, encoding.maxSide);
  const [quality, nextQuality, ...lowerQualities] = encoding.qualities;
  const blob = await canvas.convertToBlob({ type: encoding.type, quality });
  // Safari cannot encode WebP and returns a much larger PNG instead.
  if (blob.type !== encoding.type && encoding.type === 'image/webp') {
    return encodeImage(canvas, { ...encoding, type: 'image/jpeg' });
  }
  if (blob.size > encoding.maxBytes && nextQuality) {
    return encodeImage(canvas, { ...encoding, qualities: [nextQuality, ...lowerQualities] });
  }
  return { blob, width: canvas.width, height: canvas.height };
}

export function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error(`Cannot read a blob of ${blob.size} bytes`, { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export async function toStillImage({ blob, width, height }: EncodedImage): Promise<StillImage> {
  return { uri: await toDataUrl(blob), mimeType: blob.type, width, height };
}

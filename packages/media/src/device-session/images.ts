import type { Size, StillImage } from '@nearhand/shared/calls';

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

const BYTES_PER_BASE64_CHARACTER = 0.75;

/** Copies the current frame, so that several encodings show the same moment. */
export function copyVideoFrame(video: HTMLVideoElement): HTMLCanvasElement {
  return drawScaled(video, { width: video.videoWidth, height: video.videoHeight }, Infinity);
}

function drawScaled(source: CanvasImageSource, { width, height }: Size, maxSide: number): HTMLCanvasElement {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * scale);
  canvas.height = Math.round(height * scale);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${canvas.width}x${canvas.height} canvas context`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Synchronous, because Chromium runs `toBlob` in idle time, which takes up to 8 s on a page busy with a call. */
export function encodeImage(frame: HTMLCanvasElement, encoding: ImageEncoding): StillImage {
  const canvas = drawScaled(frame, frame, encoding.maxSide);
  const [quality, nextQuality, ...lowerQualities] = encoding.qualities;
  const uri = canvas.toDataURL(encoding.type, quality);
  // Safari cannot encode WebP and returns a much larger PNG instead.
  if (encoding.type === 'image/webp' && !uri.startsWith('data:image/webp')) {
    return encodeImage(canvas, { ...encoding, type: 'image/jpeg' });
  }
  if (uri.length * BYTES_PER_BASE64_CHARACTER > encoding.maxBytes && nextQuality) {
    return encodeImage(canvas, { ...encoding, qualities: [nextQuality, ...lowerQualities] });
  }
  return { uri, mimeType: encoding.type, width: canvas.width, height: canvas.height };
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

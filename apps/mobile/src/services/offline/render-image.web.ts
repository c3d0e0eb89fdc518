import { limitLongerSide, type ImageSize, type JpegOptions } from './image-sizes';

// The web version of expo-image-manipulator resamples in JavaScript, which blocks the page for seconds.
export function drawToCanvas(source: CanvasImageSource, size: ImageSize): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Could not create a ${size.width}x${size.height} 2D canvas context.`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  return canvas;
}

export function encodeBase64Jpeg(
  source: CanvasImageSource,
  sourceSize: ImageSize,
  { maxSide, quality }: JpegOptions,
): string {
  const canvas = drawToCanvas(source, limitLongerSide(sourceSize, maxSide));
  return canvas.toDataURL('image/jpeg', quality).replace(/^data:.*?,/, '');
}

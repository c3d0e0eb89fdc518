import type { LocalFile } from '@nearhand/shared/offline';
import {
  getPhotoSize,
  getThumbnailSize,
  PHOTO_QUALITY,
  THUMBNAIL_QUALITY,
  type EncodedPhoto,
  type ImageFormat,
  type ImageSize,
  type MediaPreview,
} from './image-sizes';

// The web version of expo-image-manipulator resamples in JavaScript, which blocks the page for seconds.
function drawToCanvas(source: CanvasImageSource, size: ImageSize): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Could not create a ${size.width}x${size.height} 2D canvas context.`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  return canvas;
}

function createThumbnail(source: CanvasImageSource, sourceSize: ImageSize): string {
  return drawToCanvas(source, getThumbnailSize(sourceSize)).toDataURL('image/jpeg', THUMBNAIL_QUALITY);
}

/** Applies the EXIF orientation, limits the width and drops all metadata. */
export async function reencodePhoto(uri: string, format: ImageFormat): Promise<EncodedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), { imageOrientation: 'from-image' });
  const canvas = drawToCanvas(bitmap, getPhotoSize(bitmap));
  bitmap.close();
  // Chromium runs `toBlob` only when the page is idle, which takes seconds during a call.
  const blob = await (await fetch(canvas.toDataURL(`image/${format}`, PHOTO_QUALITY))).blob();
  return {
    file: { uri: URL.createObjectURL(blob), name: `photo.${format}`, mimeType: blob.type, size: blob.size },
    thumbnail: createThumbnail(canvas, canvas),
  };
}

export async function createVideoPreview(video: LocalFile): Promise<MediaPreview> {
  const element = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
  });
  try {
    await new Promise((resolve, reject) => {
      element.onseeked = resolve;
      element.onerror = reject;
      element.src = video.uri;
      element.currentTime = 0.1;
    });
    return {
      thumbnail: createThumbnail(element, { width: element.videoWidth, height: element.videoHeight }),
      durationSec: Number.isFinite(element.duration) ? element.duration : null,
    };
  } finally {
    element.removeAttribute('src');
    element.load();
  }
}

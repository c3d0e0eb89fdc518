import type { LocalFile } from '@nearhand/shared/offline';
import type { EncodedPhoto, ImageFormat, MediaPreview } from './image-processing.types';
import { getPhotoSize, PHOTO_QUALITY, THUMBNAIL_OPTIONS, type ImageSize } from './image-sizes';
import { drawToCanvas, encodeBase64Jpeg } from './render-image.web';

function createThumbnail(source: CanvasImageSource, sourceSize: ImageSize): string {
  return `data:image/jpeg;base64,${encodeBase64Jpeg(source, sourceSize, THUMBNAIL_OPTIONS)}`;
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

import type { LocalFile } from '@nearhand/shared/offline';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import {
  getPhotoSize,
  getThumbnailSize,
  MAX_THUMBNAIL_SIDE,
  PHOTO_QUALITY,
  THUMBNAIL_QUALITY,
  type EncodedPhoto,
  type ImageFormat,
  type ImageSize,
  type MediaPreview,
} from './image-sizes';
import { deleteTemporaryFile, getFileSize } from './local-files';

/** The context holds a full bitmap, so it is released without waiting for garbage collection. */
async function renderImage(source: string | ImageRef | VideoThumbnail, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function createThumbnail(image: ImageRef | VideoThumbnail): Promise<string> {
  const thumbnail = await renderImage(image, getThumbnailSize(image));
  const saved = await thumbnail.saveAsync({
    format: SaveFormat.JPEG,
    compress: THUMBNAIL_QUALITY,
    base64: true,
  });
  deleteTemporaryFile(saved);
  return `data:image/jpeg;base64,${saved.base64}`;
}

/** Applies the EXIF orientation, limits the width and drops all metadata. */
export async function reencodePhoto(uri: string, format: ImageFormat): Promise<EncodedPhoto> {
  // Decoding applies the orientation, so the target size is known only afterwards.
  const upright = await renderImage(uri);
  const resized = await renderImage(upright, getPhotoSize(upright));
  try {
    const saved = await resized.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: PHOTO_QUALITY,
    });
    return {
      file: {
        uri: saved.uri,
        name: `photo.${format}`,
        mimeType: `image/${format}`,
        size: await getFileSize(saved.uri),
      },
      thumbnail: await createThumbnail(resized),
    };
  } finally {
    upright.release();
    resized.release();
  }
}

export async function createVideoPreview(video: LocalFile): Promise<MediaPreview> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(video.uri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: MAX_THUMBNAIL_SIDE,
      maxHeight: MAX_THUMBNAIL_SIDE,
    });
    return { thumbnail: frame ? await createThumbnail(frame) : null, durationSec: player.duration || null };
  } finally {
    player.release();
  }
}

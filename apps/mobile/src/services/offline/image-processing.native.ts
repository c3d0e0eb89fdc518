import type { LocalFile } from '@nearhand/shared/offline';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import type { EncodedPhoto, ImageFormat, MediaPreview } from './image-processing.types';
import { getPhotoSize, PHOTO_QUALITY, THUMBNAIL_OPTIONS } from './image-sizes';
import { getFileSize } from './local-files';
import { encodeBase64Jpeg, renderImage } from './render-image.native';

async function createThumbnail(image: ImageRef | VideoThumbnail): Promise<string> {
  return `data:image/jpeg;base64,${await encodeBase64Jpeg(image, THUMBNAIL_OPTIONS)}`;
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
      maxWidth: THUMBNAIL_OPTIONS.maxSide,
      maxHeight: THUMBNAIL_OPTIONS.maxSide,
    });
    return { thumbnail: frame ? await createThumbnail(frame) : null, durationSec: player.duration || null };
  } finally {
    player.release();
  }
}

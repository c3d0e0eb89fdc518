import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import { limitLongerSide, type ImageSize, type JpegOptions } from './image-sizes';
import { deleteTemporaryFile } from './local-files';

/** Applies the EXIF orientation. The context holds a full bitmap, so it is released without waiting for garbage collection. */
export async function renderImage(
  source: string | ImageRef | VideoThumbnail,
  size?: ImageSize,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

export async function encodeBase64Jpeg(
  image: ImageRef | VideoThumbnail,
  { maxSide, quality }: JpegOptions,
): Promise<string> {
  const resized = await renderImage(image, limitLongerSide(image, maxSide));
  const saved = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
    .finally(() => resized.release());
  deleteTemporaryFile(saved);
  return saved.base64 ?? '';
}

import type { LocalFile } from '@nearhand/shared/offline';

const MAX_PHOTO_WIDTH = 1920;
export const MAX_THUMBNAIL_SIDE = 200;
export const PHOTO_QUALITY = 0.8;
export const THUMBNAIL_QUALITY = 0.55;

export type ImageFormat = 'jpeg' | 'png';

export interface EncodedPhoto {
  file: LocalFile;
  thumbnail: string;
}

export interface MediaPreview {
  thumbnail: string | null;
  durationSec: number | null;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales by `factor`, but never up. */
function scaleDown({ width, height }: ImageSize, factor: number): ImageSize {
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * Math.min(1, factor)));
  return { width: scaleSide(width), height: scaleSide(height) };
}

export function getPhotoSize(size: ImageSize): ImageSize {
  return scaleDown(size, MAX_PHOTO_WIDTH / size.width);
}

export function getThumbnailSize(size: ImageSize): ImageSize {
  return scaleDown(size, MAX_THUMBNAIL_SIDE / Math.max(size.width, size.height));
}

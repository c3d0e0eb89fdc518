const MAX_PHOTO_WIDTH = 1920;
export const PHOTO_QUALITY = 0.8;
export const THUMBNAIL_OPTIONS: JpegOptions = { maxSide: 200, quality: 0.55 };
export const OCR_PHOTO_OPTIONS: JpegOptions = { maxSide: 1600, quality: 0.85 };

export interface JpegOptions {
  /** The limit of the longer side, in pixels. */
  maxSide: number;
  quality: number;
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

export function limitLongerSide(size: ImageSize, maxSide: number): ImageSize {
  return scaleDown(size, maxSide / Math.max(size.width, size.height));
}

import type { LocalFile } from '@nearhand/shared/offline';

export type ImageFormat = 'jpeg' | 'png';

export interface EncodedPhoto {
  file: LocalFile;
  thumbnail: string;
}

export interface MediaPreview {
  thumbnail: string | null;
  durationSec: number | null;
}

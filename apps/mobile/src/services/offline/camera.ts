import { AppError } from '@nearhand/shared/core';
import type { CaptureType } from '@nearhand/shared/offline';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

/** At typical phone bit rates this stays below MAX_FILE_BYTES.video. */
const MAX_VIDEO_DURATION_SEC = 180;

/** An unprocessed photo or video from a camera or a recorder. */
export interface RawMedia {
  uri: string;
  mimeType: string;
  durationSec?: number | null;
}

function toRawMedia({ assets }: ImagePickerResult): RawMedia | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    mimeType: asset.mimeType ?? (asset.type === 'video' ? 'video/mp4' : 'image/jpeg'),
  };
}

/** Opens the system camera. Resolves with null if the user cancels. */
export async function openCamera(type: CaptureType): Promise<RawMedia | null> {
  try {
    return toRawMedia(
      await launchCameraAsync({
        mediaTypes: type === 'photo' ? 'images' : 'videos',
        cameraType: CameraType.back,
        videoMaxDuration: MAX_VIDEO_DURATION_SEC,
      }),
    );
  } catch (cause) {
    throw new AppError('failed-precondition', 'offline.errors.cameraFailed', {}, { cause });
  }
}

/** Returns the camera result that Android delivers after it destroyed the activity while the camera was open. */
export async function getPendingCameraResult(): Promise<RawMedia | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toRawMedia(result) : null;
}

import type { Capture, FileStore } from '@nearhand/shared/offline';
import { warn } from 'firebase-functions/logger';
import sharp from 'sharp';

const MAX_IMAGE_EDGE = 1000;
/** Keeps the base64 PDF well under a callable's 32 MB response limit. Later photos use their thumbnails. */
const FULL_IMAGE_BUDGET_BYTES = 12_000_000;

export interface CaptureImage {
  capture: Capture;
  jpeg: Buffer | null;
  isThumbnail: boolean;
}

/** Resolves to null if the image cannot be read or decoded, so that one bad file does not fail the report. */
async function convertToJpeg(capture: Capture, readBytes: () => Promise<Uint8Array>): Promise<Buffer | null> {
  try {
    return await sharp(await readBytes())
      .rotate()
      .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch (error) {
    warn(`Could not load the image of capture ${capture.id}.`, error);
    return null;
  }
}

async function loadThumbnail(capture: Capture): Promise<Buffer | null> {
  const base64 = capture.thumbnail?.split(',')[1];
  return base64 ? convertToJpeg(capture, async () => Buffer.from(base64, 'base64')) : null;
}

/** Loads each uploaded photo. Videos and photos that are not available fall back to their thumbnails. */
export async function loadReportImages(
  files: Pick<FileStore, 'read'>,
  captures: readonly Capture[],
): Promise<CaptureImage[]> {
  const images: CaptureImage[] = [];
  let totalBytes = 0;
  for (const capture of captures) {
    const canLoadPhoto =
      capture.type === 'photo' && capture.uploadState === 'done' && totalBytes < FULL_IMAGE_BUDGET_BYTES;
    const photo = canLoadPhoto ? await convertToJpeg(capture, () => files.read(capture.storageKey)) : null;
    totalBytes += photo?.length ?? 0;
    images.push({ capture, jpeg: photo ?? (await loadThumbnail(capture)), isThumbnail: photo === null });
  }
  return images;
}

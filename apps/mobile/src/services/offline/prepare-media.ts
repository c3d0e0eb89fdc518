import { AppError } from '@nearhand/shared/core';
import type { MessageKey } from '@nearhand/shared/i18n';
import { assertStorable, getFileType, getStoredExtension, type LocalFile } from '@nearhand/shared/offline';
import { createVideoPreview, reencodePhoto } from './image-processing';
import type { EncodedPhoto, ImageFormat, MediaPreview } from './image-processing.types';
import { copyWithoutLocation, deleteTemporaryFile } from './local-files';
import { resolveOrNull } from './resolve-or-null';

const PREVIEW_TIMEOUT_MS = 8000;

export interface PreparedCapture extends MediaPreview {
  file: LocalFile;
}

/** Includes formats such as HEIC, which the device can decode although the store does not accept them. */
function isImage(file: LocalFile): boolean {
  return file.mimeType.startsWith('image/') || getFileType(file.name)?.kind === 'photo';
}

async function preparePhoto(
  original: LocalFile,
  format: ImageFormat,
  errorKey: MessageKey,
): Promise<EncodedPhoto> {
  assertStorable(`photo.${format}`, original.size);
  return reencodePhoto(original.uri, format).catch((cause: unknown) => {
    throw new AppError('invalid-argument', errorKey, {}, { cause });
  });
}

/** Photos always lose their metadata. A video keeps its metadata only if `shareLocation` is true. */
export async function prepareUpload(original: LocalFile, shareLocation: boolean): Promise<LocalFile> {
  if (isImage(original)) {
    // A PNG is usually a line drawing, which JPEG would blur.
    const format = original.mimeType === 'image/png' ? 'png' : 'jpeg';
    return (await preparePhoto(original, format, 'offline.errors.unreadablePhoto')).file;
  }
  const storedName = `file.${getStoredExtension(original)}`;
  assertStorable(storedName, original.size);
  return getFileType(storedName)?.kind === 'video' && !shareLocation
    ? copyWithoutLocation(original)
    : original;
}

/** Like `prepareUpload`, but always encodes photos as JPEG and adds a thumbnail. */
export async function prepareCapture(original: LocalFile, shareLocation: boolean): Promise<PreparedCapture> {
  if (isImage(original))
    return { ...(await preparePhoto(original, 'jpeg', 'offline.errors.retake')), durationSec: null };
  const file = await prepareUpload(original, shareLocation);
  const preview = await resolveOrNull(createVideoPreview(file), PREVIEW_TIMEOUT_MS);
  return { file, thumbnail: null, durationSec: null, ...preview };
}

export function deletePreparedFile(prepared: LocalFile, original: LocalFile): void {
  if (prepared.uri !== original.uri) deleteTemporaryFile(prepared);
}

import { AppError } from '@nearhand/shared/core';
import type { BoardFile, BoardFileInput } from '@nearhand/shared/marks';
import { getStoredExtension, type LocalFile } from '@nearhand/shared/offline';
import { pickFile } from '../offline/files';

const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];
const KIND_BY_EXTENSION: Record<string, BoardFile['kind']> = {
  pdf: 'pdf',
  jpg: 'image',
  jpeg: 'image',
  png: 'image',
  webp: 'image',
};

/** Stores `file` and resolves to its storage key. */
export type FileUploader = (file: LocalFile) => Promise<string>;

/** Lets the user pick an image or a PDF and uploads it. Resolves to null when the picker is cancelled. */
export async function pickBoardFile(uploadFile: FileUploader): Promise<BoardFileInput | null> {
  const file = await pickFile(MIME_TYPES);
  if (!file) return null;
  const kind = KIND_BY_EXTENSION[getStoredExtension(file)];
  if (!kind) throw new AppError('invalid-argument', 'marks.errors.fileType');
  return { kind, name: file.name, storageKey: await uploadFile(file) };
}

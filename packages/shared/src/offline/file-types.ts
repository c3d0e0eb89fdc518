import { AppError } from '../core';

export type FileKind = 'photo' | 'video' | 'document' | 'model';

interface FileType {
  kind: FileKind;
  mimeType: string;
}

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES: Record<FileKind, number> = {
  photo: 40 * MEGABYTE,
  video: 1024 * MEGABYTE,
  document: 100 * MEGABYTE,
  model: 100 * MEGABYTE,
};

/** The key's extension determines the served Content-Type, so no stored file can execute as HTML or SVG. */
const FILE_TYPES = new Map<string, FileType>([
  ['jpg', { kind: 'photo', mimeType: 'image/jpeg' }],
  ['jpeg', { kind: 'photo', mimeType: 'image/jpeg' }],
  ['png', { kind: 'photo', mimeType: 'image/png' }],
  ['webp', { kind: 'photo', mimeType: 'image/webp' }],
  ['mp4', { kind: 'video', mimeType: 'video/mp4' }],
  ['m4v', { kind: 'video', mimeType: 'video/mp4' }],
  ['mov', { kind: 'video', mimeType: 'video/quicktime' }],
  ['webm', { kind: 'video', mimeType: 'video/webm' }],
  ['pdf', { kind: 'document', mimeType: 'application/pdf' }],
  [
    'docx',
    { kind: 'document', mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document' },
  ],
  ['txt', { kind: 'document', mimeType: 'text/plain' }],
  ['glb', { kind: 'model', mimeType: 'model/gltf-binary' }],
]);

export function getExtension(name: string): string {
  return /\.([^./]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** Returns the type of a storage key or file name, or null if its extension is unsupported. */
export function getFileType(name: string): FileType | null {
  return FILE_TYPES.get(getExtension(name)) ?? null;
}

/** Derives the extension from `mimeType`, falling back to `name`. Throws if neither is supported. */
export function getStoredExtension(file: { name: string; mimeType: string }): string {
  const mimeType = file.mimeType.split(';')[0]?.trim().toLowerCase();
  const extension =
    [...FILE_TYPES].find(([, type]) => type.mimeType === mimeType)?.[0] ?? getExtension(file.name);
  if (!FILE_TYPES.has(extension)) throw new AppError('invalid-argument', 'offline.errors.fileType');
  return extension;
}

/** Throws unless `name` has a supported extension and `size` is within 1..MAX_FILE_BYTES. */
export function assertStorable(name: string, size: number): void {
  const type = getFileType(name);
  if (!type) throw new AppError('invalid-argument', 'offline.errors.fileType');
  if (size <= 0) throw new AppError('invalid-argument', 'offline.errors.emptyFile');
  if (size > MAX_FILE_BYTES[type.kind]) {
    throw new AppError('invalid-argument', 'offline.errors.fileTooLarge', {
      megabytes: MAX_FILE_BYTES[type.kind] / MEGABYTE,
    });
  }
}

export function getMimeType(name: string): string {
  return getFileType(name)?.mimeType ?? 'application/octet-stream';
}

import { AppError } from '../core';

export type FileKind = 'photo' | 'video' | 'document' | 'model';

interface FileType {
  kind: FileKind;
  mimeType: string;
}

const MEGABYTE = 1024 * 1024;

export const MOST_BYTES: Record<FileKind, number> = {
  photo: 40 * MEGABYTE,
  video: 1024 * MEGABYTE,
  document: 100 * MEGABYTE,
  model: 100 * MEGABYTE,
};

/** A key's extension decides the type that the store serves, so nothing stored can run as a web page. */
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

function endingOf(name: string): string {
  return /\.([^./]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** The type of a storage key or file name, or null when the store does not take it. */
export function fileTypeOf(name: string): FileType | null {
  return FILE_TYPES.get(endingOf(name)) ?? null;
}

/** Pickers often give a useless name or a useless type, so either will do. Throws when the store would refuse the file. */
export function storedExtensionOf(file: { name: string; mimeType: string }): string {
  const mimeType = file.mimeType.split(';')[0]?.trim().toLowerCase();
  const extension =
    [...FILE_TYPES].find(([, type]) => type.mimeType === mimeType)?.[0] ?? endingOf(file.name);
  if (!FILE_TYPES.has(extension)) throw new AppError('invalid-argument', 'offline.errors.fileType');
  return extension;
}

/** Throws unless the store takes a file of this size under this name. */
export function checkStorable(name: string, size: number): void {
  const type = fileTypeOf(name);
  if (!type) throw new AppError('invalid-argument', 'offline.errors.fileType');
  if (size <= 0) throw new AppError('invalid-argument', 'offline.errors.emptyFile');
  if (size > MOST_BYTES[type.kind]) {
    throw new AppError('invalid-argument', 'offline.errors.fileTooLarge', {
      megabytes: MOST_BYTES[type.kind] / MEGABYTE,
    });
  }
}

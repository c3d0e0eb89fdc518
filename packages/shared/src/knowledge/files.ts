import { AppError } from '../core';
import { getFileType, getMimeType } from '../offline/file-types';
import type { FailureReason, FileFormat, KnowledgeKind } from './knowledge.types';
import { KNOWLEDGE_LIMITS } from './limits';

const EXTENSIONS = ['pdf', 'docx', 'txt', 'jpg', 'png', 'webp', 'mp4', 'mov', 'webm'];

export const KNOWLEDGE_MIME_TYPES = EXTENSIONS.map((extension) => getMimeType(`file.${extension}`));

/** A permanent failure caused by the file's content, as opposed to a transient infrastructure error. */
export class UnreadableFileError extends Error {
  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions,
  ) {
    super(`Cannot process the file: reason=${reason}`, options);
    this.name = 'UnreadableFileError';
  }
}

/** The format that the extension of `name` declares. The server verifies it against the file's signature. */
export function getFileFormat(name: string): FileFormat {
  const type = getFileType(name);
  if (type?.kind === 'photo') return 'image';
  if (type?.kind === 'video') return 'video';
  if (type?.kind !== 'document') throw new AppError('invalid-argument', 'knowledge.errors.unsupported');
  if (type.mimeType === 'application/pdf') return 'pdf';
  return type.mimeType === 'text/plain' ? 'text' : 'docx';
}

export function getKnowledgeKind(format: FileFormat): KnowledgeKind {
  return format === 'video' || format === 'image' ? format : 'doc';
}

export function getMaxFileBytes(format: FileFormat): number {
  return KNOWLEDGE_LIMITS.megabytes[format] * 1024 * 1024;
}

/** `replacing-the_seal.mp4` becomes "Replacing the seal". The hyphen of a tag such as PMP-014 is preserved. */
export function buildTitleFromFileName(fileName: string): string {
  const words = fileName
    .replace(/(?<=.)\.\w+$/, '')
    .replace(/_+|(?<=\p{L}{2})-(?=\p{Ll})/gu, ' ')
    .trim();
  const title = words ? words.charAt(0).toUpperCase() + words.slice(1) : fileName;
  return title.slice(0, KNOWLEDGE_LIMITS.titleLength).trim();
}

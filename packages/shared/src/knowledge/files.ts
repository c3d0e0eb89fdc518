import { AppError } from '../core';
import type { FileFormat, KnowledgeKind } from './knowledge.types';

const MEGABYTE = 1024 * 1024;

export const KNOWLEDGE_LIMITS = {
  megabytes: { pdf: 100, docx: 50, text: 2, image: 25, video: 500 } satisfies Record<FileFormat, number>,
  videoMinutes: 45,
  pages: 1000,
  scannedPages: 300,
  characters: 2_000_000,
  titleLength: 120,
  fields: 200,
  chapters: 100,
  keywords: 8,
  assets: 50,
} as const;

const FILE_TYPES = new Map<string, { format: FileFormat; contentType: string }>([
  ['pdf', { format: 'pdf', contentType: 'application/pdf' }],
  [
    'docx',
    {
      format: 'docx',
      contentType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    },
  ],
  ['txt', { format: 'text', contentType: 'text/plain' }],
  ['md', { format: 'text', contentType: 'text/plain' }],
  ['jpg', { format: 'image', contentType: 'image/jpeg' }],
  ['jpeg', { format: 'image', contentType: 'image/jpeg' }],
  ['png', { format: 'image', contentType: 'image/png' }],
  ['webp', { format: 'image', contentType: 'image/webp' }],
  ['mp4', { format: 'video', contentType: 'video/mp4' }],
  ['m4v', { format: 'video', contentType: 'video/mp4' }],
  ['mov', { format: 'video', contentType: 'video/quicktime' }],
  ['webm', { format: 'video', contentType: 'video/webm' }],
]);

export const KNOWLEDGE_CONTENT_TYPES = [...new Set([...FILE_TYPES.values()].map((type) => type.contentType))];

export interface KnowledgeFileType {
  extension: string;
  format: FileFormat;
  kind: KnowledgeKind;
  contentType: string;
}

/** What a file's name says it is. The server checks that against the bytes before it reads them. */
export function fileTypeOf(fileName: string): KnowledgeFileType {
  const extension = /\.(\w+)$/.exec(fileName.trim())?.[1]?.toLowerCase() ?? '';
  const type = FILE_TYPES.get(extension);
  if (!type) throw new AppError('invalid-argument', 'knowledge.errors.unsupported', { name: fileName });
  return {
    ...type,
    extension,
    kind: type.format === 'video' || type.format === 'image' ? type.format : 'doc',
  };
}

export function largestBytes(format: FileFormat): number {
  return KNOWLEDGE_LIMITS.megabytes[format] * MEGABYTE;
}

export function titleFromFileName(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .replace(/_+|(?<=\p{L}{2})-(?=\p{Ll})/gu, ' ')
    .trim()
    .slice(0, KNOWLEDGE_LIMITS.titleLength);
  return words ? words.charAt(0).toUpperCase() + words.slice(1) : fileName;
}

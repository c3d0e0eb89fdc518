import { readFile, stat } from 'node:fs/promises';
import { getMaxFileBytes, UnreadableFileError, type FileFormat } from '@nearhand/shared/knowledge';
import { fileTypeFromFile } from 'file-type';

/** The types that `file-type` may detect for each format. */
const SIGNATURES: Record<FileFormat, (string | undefined)[]> = {
  pdf: ['pdf'],
  docx: ['docx', 'zip'],
  // Plain text has no signature, and a UTF-16 byte-order mark is detected as an MPEG audio frame.
  text: [undefined, 'xml', 'mp1'],
  image: ['jpg', 'png', 'webp'],
  video: ['mp4', 'm4v', 'mov', '3gp', 'webm', 'mkv'],
};

async function detectSignature(path: string): Promise<string | undefined> {
  try {
    return (await fileTypeFromFile(path))?.ext;
  } catch (cause) {
    throw new UnreadableFileError('damaged', { cause });
  }
}

/** Rejects a file that is empty, too large or not of `format`. Returns the type detected from its content. */
export async function validateUpload(path: string, format: FileFormat): Promise<string | undefined> {
  const { size } = await stat(path);
  if (size === 0) throw new UnreadableFileError('empty');
  if (size > getMaxFileBytes(format)) throw new UnreadableFileError('tooLarge');

  const signature = await detectSignature(path);
  if (SIGNATURES[format].includes(signature)) return signature;
  // Word stores a password-protected DOCX in a Compound File Binary container.
  const isEncrypted =
    format === 'docx' &&
    signature === 'cfb' &&
    (await readFile(path)).includes('EncryptedPackage', 0, 'utf16le');
  throw new UnreadableFileError(isEncrypted ? 'encrypted' : 'mislabelled');
}

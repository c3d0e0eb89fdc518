import { readFile } from 'node:fs/promises';
import {
  KNOWLEDGE_LIMITS,
  UnreadableFileError,
  type ExtractedField,
  type FileFormat,
  type Passage,
} from '@nearhand/shared/knowledge';
import { normalizeTypography } from '../procedures/typography';
import { validateUpload } from '../uploads';
import { buildPassages } from './paragraphs';
import { readDocx } from './read-docx';
import { readText } from './read-text';

interface DocumentContent {
  passages: Passage[];
  pageCount: number;
  /** The fields of an image that shows a nameplate. */
  nameplateFields: ExtractedField[];
}

type DocumentFormat = Exclude<FileFormat, 'video'>;
type Reader = (path: string, onProgress: (fraction: number) => void) => Promise<DocumentContent>;

const MAX_PASSAGE_COUNT = 50_000;
const { passageLength: MAX_PASSAGE_LENGTH } = KNOWLEDGE_LIMITS;
/** Matches up to `MAX_PASSAGE_LENGTH` characters, ending at a word boundary where there is one. */
const PASSAGE_SEGMENT = new RegExp(
  `\\S.{0,${MAX_PASSAGE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_PASSAGE_LENGTH}}`,
  'gu',
);

function toPaginatedContent(passages: Passage[]): DocumentContent {
  const pageCount = passages.at(-1)?.page;
  if (!pageCount) throw new UnreadableFileError('empty');
  return { passages, pageCount, nameplateFields: [] };
}

// The PDF and OCR libraries are large, so they are imported only for the formats that need them.
const READERS: Record<DocumentFormat, Reader> = {
  async pdf(path, onProgress) {
    const { readPdf } = await import('./read-pdf');
    const layouts = await readPdf(path, onProgress);
    return { passages: buildPassages(layouts), pageCount: layouts.length, nameplateFields: [] };
  },
  async image(path) {
    const { readScan } = await import('./read-scan');
    const { layout, nameplateFields } = await readScan(await readFile(path), 1);
    return { passages: buildPassages([layout]), pageCount: 1, nameplateFields };
  },
  async docx(path) {
    return toPaginatedContent(await readDocx(await readFile(path)));
  },
  async text(path) {
    return toPaginatedContent(readText(await readFile(path)));
  },
};

/** Extracts the text of a file in reading order. Throws `UnreadableFileError` for an invalid or over-limit file. */
export async function readDocument(
  path: string,
  format: DocumentFormat,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<DocumentContent> {
  await validateUpload(path, format);
  const content = await READERS[format](path, onProgress);
  const characterCount = content.passages.reduce((sum, { text }) => sum + text.length, 0);
  if (characterCount > KNOWLEDGE_LIMITS.characterCount || content.passages.length > MAX_PASSAGE_COUNT) {
    throw new UnreadableFileError('tooMuchText');
  }
  const passages = content.passages.flatMap((passage) =>
    (normalizeTypography(passage.text).match(PASSAGE_SEGMENT) ?? []).map((text) => ({
      ...passage,
      text: text.trim(),
    })),
  );
  return { ...content, passages };
}

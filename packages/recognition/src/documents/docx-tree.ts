import { UnreadableFileError } from '@nearhand/shared/knowledge';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mammoth from 'mammoth';
import { toSuperscript } from '../procedures/typography';

/** The part of mammoth's document tree that is used here. */
export interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  breakType?: string;
  isBold?: boolean;
  isStrikethrough?: boolean;
  verticalAlignment?: string;
  styleName?: string | null;
  numbering?: { isOrdered: boolean; level: string } | null;
  /** Present on images. Rejects for an image that `repackArchive` dropped. */
  readAsBuffer?: () => Promise<Buffer>;
}

const BODY_PART_NAME = 'word/document.xml';
const MAX_XML_BYTES = 40 * 1024 * 1024;
const MAX_IMAGE_BYTES = 60 * 1024 * 1024;

/** mammoth drops a simple field together with its text, such as the number in a cross-reference to a step. */
function unwrapSimpleFields(xml: Uint8Array): Uint8Array {
  return strToU8(strFromU8(xml).replace(/<\/?w:fldSimple\b[^<>]*>/g, ''));
}

/** Retains only XML and raster images. fflate inflates no more than the declared sizes, which bounds a zip bomb. */
function repackArchive(bytes: Uint8Array): Buffer {
  let xmlBytes = 0;
  let imageBytes = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (/\.(?:png|jpe?g)$/i.test(name)) {
        imageBytes += originalSize;
        return imageBytes <= MAX_IMAGE_BYTES;
      }
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      xmlBytes += originalSize;
      if (xmlBytes > MAX_XML_BYTES) throw new UnreadableFileError('tooMuchText');
      return true;
    },
  });
  if (!Object.keys(parts).some((name) => name.startsWith('word/')))
    throw new UnreadableFileError('mislabelled');
  const body = parts[BODY_PART_NAME];
  return Buffer.from(
    zipSync({ ...parts, ...(body && { [BODY_PART_NAME]: unwrapSimpleFields(body) }) }, { level: 0 }),
  );
}

/** The top-level paragraphs and tables of a DOCX file. */
export async function parseDocumentTree(bytes: Uint8Array): Promise<WordNode[]> {
  let nodes: WordNode[] = [];
  // `transformDocument` is mammoth's only public access to the tree.
  const transformDocument = (document: WordNode): WordNode => {
    nodes = document.children ?? [];
    return { ...document, children: [] };
  };
  try {
    await mammoth.convertToHtml(
      { buffer: repackArchive(bytes) },
      { transformDocument, externalFileAccess: false },
    );
  } catch (cause) {
    throw cause instanceof UnreadableFileError ? cause : new UnreadableFileError('damaged', { cause });
  }
  return nodes;
}

export function getNodeText(node: WordNode): string {
  if (node.type === 'break') return node.breakType === 'page' ? '\f' : '\n';
  if (node.type === 'tab') return ' ';
  if (node.isStrikethrough) return '';
  const text = node.value ?? (node.children ?? []).map(getNodeText).join('');
  return node.verticalAlignment === 'superscript' ? toSuperscript(text) : text;
}

import { UnreadableFileError } from '@nearhand/shared/knowledge';
import { unzipSync, zipSync } from 'fflate';
import mammoth from 'mammoth';

/** The part of mammoth's document tree that is used here. */
export interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  breakType?: string;
  isBold?: boolean;
  styleName?: string | null;
  numbering?: { isOrdered: boolean; level: string } | null;
  /** Present on images. Rejects for an image that `repackArchive` dropped. */
  readAsBuffer?: () => Promise<Buffer>;
}

const MAX_XML_BYTES = 40 * 1024 * 1024;
const MAX_IMAGE_BYTES = 60 * 1024 * 1024;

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
  return Buffer.from(zipSync(parts, { level: 0 }));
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
  return node.value ?? (node.children ?? []).map(getNodeText).join('');
}

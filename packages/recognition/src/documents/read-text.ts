import { UnreadableFileError, type Passage } from '@nearhand/shared/knowledge';
import { decodeText } from '@nearhand/shared/tables';
import { isWarning, parseListMarker } from '../procedures/markers';
import { paginateBlocks, type Block } from './paginate';

const MARKDOWN_HEADING = /^#+\s/;

function decodeTextFile(bytes: Uint8Array): string {
  try {
    return decodeText(bytes);
  } catch (cause) {
    throw new UnreadableFileError(bytes.includes(0) ? 'mislabelled' : 'unknownEncoding', { cause });
  }
}

/** Whether `line` continues a hard-wrapped paragraph. */
function isWrappedLine(line: string): boolean {
  return /^\s|^[\p{Ll}\d(]/u.test(line) && !parseListMarker(line) && !isWarning(line.trim());
}

export function readText(bytes: Uint8Array): Passage[] {
  const content = decodeTextFile(bytes);
  if (content.includes('\0')) throw new UnreadableFileError('mislabelled');
  const blocks: Block[] = [];
  let currentBlock: Block | null = null;
  for (const line of content.split(/\r\n?|\n/)) {
    const text = line.trim();
    const isPageStart = line.includes('\f');
    const isUnderline = /^[=-]{3,}$/.test(text);
    if (currentBlock && isUnderline) currentBlock.isHeading = true;

    if (isUnderline || (!text && !isPageStart)) {
      currentBlock = null;
    } else if (currentBlock && !currentBlock.isHeading && !isPageStart && isWrappedLine(line)) {
      currentBlock.text += ` ${text}`;
    } else {
      currentBlock = {
        text: text.replace(MARKDOWN_HEADING, ''),
        isHeading: MARKDOWN_HEADING.test(text),
        isPageStart,
      };
      blocks.push(currentBlock);
    }
  }
  return paginateBlocks(blocks);
}

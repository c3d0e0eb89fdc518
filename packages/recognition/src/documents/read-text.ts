import { UnreadableFileError, type Passage } from '@nearhand/shared/knowledge';
import { decodeText } from '@nearhand/shared/tables';
import { isWarning, parseListMarker } from '../procedures/markers';
import { UNIT } from '../procedures/quantities';
import { paginateBlocks, type Block } from './paginate';

const MARKDOWN_HEADING = /^#+\s/;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
const LEADING_UNIT = new RegExp(`^${UNIT}`, 'iu');

function decodeTextFile(bytes: Uint8Array): string {
  try {
    return decodeText(bytes);
  } catch (cause) {
    throw new UnreadableFileError(bytes.includes(0) ? 'mislabelled' : 'unknownEncoding', { cause });
  }
}

/** Whether the trimmed `line` continues the hard-wrapped `paragraph`. */
function isWrappedLine(line: string, paragraph: string, isIndented: boolean): boolean {
  if (/\b(?:to|with|at|from) step$/i.test(paragraph) && /^\d/.test(line)) return true;
  if (parseListMarker(line) || isWarning(line)) return false;
  return isIndented || /^[\p{Ll}\d(±+−-]/u.test(line) || (/\d$/.test(paragraph) && LEADING_UNIT.test(line));
}

export function readText(bytes: Uint8Array): Passage[] {
  const content = decodeTextFile(bytes);
  if (content.includes('\0')) throw new UnreadableFileError('mislabelled');
  const blocks: Block[] = [];
  let currentBlock: Block | null = null;
  let blockIndent = 0;
  for (const line of content.split(/\r\n?|\n/)) {
    const text = line.trim().replace(MARKDOWN_BOLD, '$1');
    const indent = line.search(/\S/);
    const isPageStart = line.includes('\f');
    const isUnderline = /^[=-]{3,}$/.test(text);
    if (currentBlock && isUnderline) currentBlock.isHeading = true;

    if (isUnderline || (!text && !isPageStart)) {
      currentBlock = null;
    } else if (
      currentBlock &&
      !currentBlock.isHeading &&
      !isPageStart &&
      isWrappedLine(text, currentBlock.text, indent > blockIndent)
    ) {
      currentBlock.text += ` ${text}`;
    } else {
      currentBlock = {
        text: text.replace(MARKDOWN_HEADING, ''),
        isHeading: MARKDOWN_HEADING.test(text),
        isPageStart,
      };
      blockIndent = indent;
      blocks.push(currentBlock);
    }
  }
  return paginateBlocks(blocks);
}

import type { Passage } from '@nearhand/shared/knowledge';
import { getNodeText, parseDocumentTree, type WordNode } from './docx-tree';
import { paginateBlocks, type Block } from './paginate';

function isHeadingParagraph(paragraph: WordNode, text: string): boolean {
  if (/^(?:heading|title)/i.test(paragraph.styleName ?? '')) return true;
  const isBold = (paragraph.children ?? []).every((run) => run.isBold || !getNodeText(run).trim());
  return isBold && !paragraph.numbering && /^[^.]{3,80}$/.test(text.trim());
}

/** DOCX does not store list numbers. They are computed here because "go to step 6" refers to them. */
function createListNumberer(): (paragraph: WordNode, isHeading: boolean, text: string) => string {
  let counts: number[] = [];
  let list: WordNode['numbering'];
  return ({ numbering }, isHeading, text) => {
    if (isHeading || (!numbering && text.trim().endsWith(':'))) counts = [];
    if (isHeading || !numbering) return '';
    if (!numbering.isOrdered) return '• ';
    const level = Number(numbering.level);
    if (level === 0 && numbering !== list) [list, counts] = [numbering, []];
    const count = (counts[level] ?? 0) + 1;
    counts = counts.slice(0, level);
    counts[level] = count;
    const isSubStep = counts.slice(0, level).some(Boolean);
    return isSubStep ? `${String.fromCharCode(97 + ((count - 1) % 26))}) ` : `${count}. `;
  };
}

export async function readDocx(bytes: Uint8Array): Promise<Passage[]> {
  const getListPrefix = createListNumberer();
  const toBlocks = (node: WordNode): Block[] => {
    if (node.type === 'paragraph') {
      const text = getNodeText(node);
      const isHeading = isHeadingParagraph(node, text);
      const lines = (getListPrefix(node, isHeading, text) + text).split(/\n|(?=\f)/);
      return lines.map((line) => ({ text: line, isHeading, isPageStart: line.startsWith('\f') }));
    }
    const blocks = (node.children ?? []).flatMap(toBlocks);
    if (node.type !== 'tableRow' || node.children?.length === 1) return blocks;
    return [{ text: blocks.map(({ text }) => text).join(' '), isHeading: false, isPageStart: false }];
  };
  return paginateBlocks((await parseDocumentTree(bytes)).flatMap(toBlocks));
}

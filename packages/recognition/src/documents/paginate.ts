import type { Passage } from '@nearhand/shared/knowledge';

/** A paragraph of a format without fixed pages. */
export interface Block {
  text: string;
  isHeading: boolean;
  isPageStart: boolean;
}

const MAX_PAGE_LENGTH = 3000;

/** Starts a page at each explicit page break, and after `MAX_PAGE_LENGTH` characters. */
export function paginateBlocks(blocks: readonly Block[]): Passage[] {
  const passages: Passage[] = [];
  let page = 1;
  let pageLength = 0;
  for (const block of blocks) {
    const text = block.text.replace(/\s+/g, ' ').trim();
    if (pageLength > 0 && (block.isPageStart || pageLength + text.length > MAX_PAGE_LENGTH)) {
      page += 1;
      pageLength = 0;
    }
    pageLength += text.length;
    if (text) passages.push({ text, isHeading: block.isHeading, page, startSec: null });
  }
  return passages;
}

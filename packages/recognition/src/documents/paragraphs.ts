import type { Passage } from '@nearhand/shared/knowledge';
import { isWarning, parseListMarker } from '../procedures/markers';
import type { Line, PageLayout } from './layout.types';
import { removeHeadersAndFooters } from './headers-and-footers';
import { sortIntoReadingOrder } from './reading-order';

interface PageLine extends Line {
  page: PageLayout;
  isHeading: boolean;
}

const SENTENCE_END = /[.!?:؟]["”)]?$/;
/** After one of these, a number at the start of the next line is part of the sentence. */
const DANGLING_WORD =
  /(?:\b(?:steps?|to|and|or|of|at|than|between|below|above|exceeds?|figure|section|page)|[,±(–])$/i;

/** The median font size, weighted by character count. */
function computeBodyFontSize(lines: readonly Line[]): number {
  let remainingLength = lines.reduce((sum, { text }) => sum + text.length, 0) / 2;
  for (const { text, size } of lines.toSorted((a, b) => a.size - b.size)) {
    remainingLength -= text.length;
    if (remainingLength <= 0) return size;
  }
  return 0;
}

function isContinuation(previous: PageLine, line: PageLine): boolean {
  if (previous.isHeading !== line.isHeading || line.cellCount > 1 || isWarning(line.text)) return false;
  const isDangling = DANGLING_WORD.test(previous.text);
  if (parseListMarker(line.text) && !isDangling) return false;

  const isMidSentence =
    isDangling || (!SENTENCE_END.test(previous.text) && /^[\p{Ll}\d(±°]/u.test(line.text));
  const lineSpacing = (line.middle - previous.middle) / Math.max(line.size, previous.size);
  if (line.page !== previous.page || lineSpacing < 0) return isMidSentence;
  if (isMidSentence) return lineSpacing < 2.6;
  if (lineSpacing > 1.6 || previous.cellCount > 1 || /^[\p{L} .]{2,24}:\s/u.test(line.text)) return false;
  // If the first word of `line` would have fitted on `previous`, the line break is explicit.
  const firstWordLength = line.text.split(' ', 1).join('').length + 1;
  return (
    previous.columnRight - previous.right < ((line.right - line.left) * firstWordLength) / line.text.length
  );
}

function appendLine(text: string, next: string): string {
  if (/\p{Ll}[-\u00ad]$/u.test(text) && /^\p{Ll}/u.test(next)) return text.slice(0, -1) + next;
  return /\w-$/.test(text) ? text + next : `${text} ${next}`;
}

function hasHeadingText(text: string): boolean {
  return text.length < 100 && !/[.,;]$|^\p{Ll}/u.test(text) && !DANGLING_WORD.test(text);
}

function listPageLines(pages: readonly PageLayout[]): PageLine[] {
  const sortedPages = pages.map((page) => ({
    page,
    lines: sortIntoReadingOrder(page.spans, page.isScanned),
  }));
  const bodyFontSize = computeBodyFontSize(
    sortedPages.flatMap(({ page, lines }) => (page.isScanned ? [] : lines)),
  );
  return sortedPages.flatMap(({ page, lines }) => {
    const minHeadingSize = page.isScanned ? 1.25 * computeBodyFontSize(lines) : 1.12 * bodyFontSize;
    return lines.map((line) => ({
      ...line,
      page,
      isHeading: line.size > minHeadingSize && hasHeadingText(line.text),
    }));
  });
}

/** Converts positioned text into headings and paragraphs, each with the page that it starts on. */
export function buildPassages(layouts: readonly PageLayout[]): Passage[] {
  const { pages, firstPageTexts } = removeHeadersAndFooters(layouts);
  const passages: Passage[] = firstPageTexts.map((text) => ({
    text,
    isHeading: false,
    page: 1,
    startSec: null,
  }));
  listPageLines(pages).forEach((line, index, lines) => {
    const previousLine = lines[index - 1];
    const passage = passages.at(-1);
    if (previousLine && passage && isContinuation(previousLine, line))
      passage.text = appendLine(passage.text, line.text);
    else
      passages.push({
        text: line.text,
        isHeading: line.isHeading,
        page: line.page.pageNumber,
        startSec: null,
      });
  });
  return passages;
}

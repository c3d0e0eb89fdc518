import { isWarning, parseListMarker } from '../procedures/markers';
import type { PageLayout, Span } from './layout.types';

/** The top and bottom margins, as a fraction of the page height. */
const MARGIN_FRACTION = 0.075;
const PAGE_NUMBER =
  /^\W*\d{1,4}(?:\s*(?:\/|of)\s*\d{1,4})?[\s–-]*$|page\s*\d{1,4}(?:\s*(?:\/|of)\s*\d{1,4})?$|^page\s*\d/i;

function getLetters({ text }: Span): string {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

function listMarginSpans({ spans, height }: PageLayout): Span[] {
  return spans
    .filter(({ middle }) => Math.min(middle, height - middle) < MARGIN_FRACTION * height)
    .filter(({ text }) => !parseListMarker(text)?.isUnambiguous && !isWarning(text));
}

/**
 * Removes running headers, footers and page numbers, which would otherwise interrupt a step that spans two pages.
 * Those of the first page are returned as `firstPageTexts`, because they often name the maker and model.
 */
export function removeHeadersAndFooters(pages: readonly PageLayout[]): {
  pages: PageLayout[];
  firstPageTexts: string[];
} {
  const pageCountsByText = new Map<string, number>();
  for (const page of pages) {
    for (const letters of new Set(listMarginSpans(page).map(getLetters).filter(Boolean))) {
      pageCountsByText.set(letters, (pageCountsByText.get(letters) ?? 0) + 1);
    }
  }
  const isRepeated = (span: Span): boolean => (pageCountsByText.get(getLetters(span)) ?? 0) > 1;
  const removedSpans = new Set(
    pages.flatMap(listMarginSpans).filter((span) => PAGE_NUMBER.test(span.text.trim()) || isRepeated(span)),
  );
  return {
    pages: pages.map((page) => ({ ...page, spans: page.spans.filter((span) => !removedSpans.has(span)) })),
    firstPageTexts: (pages[0]?.spans ?? [])
      .filter((span) => removedSpans.has(span) && !/^(?:page)?(?:of)?$/.test(getLetters(span)))
      .map(({ text }) => text.trim()),
  };
}

import { parseListMarker } from '../procedures/markers';
import { toSuperscript } from '../procedures/typography';
import type { Line, Span } from './layout.types';

const MIN_PROSE_LENGTH = 22;
const STANDALONE_MARKER = /^(?:step\s*)?\(?(?:\d{1,3}(?:\.\d{1,2})*|[a-z](?=[.)]))[.):]?$|^[•●▪■◦*–-]$/i;

function groupIntoRows(spans: readonly Span[]): Span[][] {
  const rows: Span[][] = [];
  for (const span of spans.toSorted((a, b) => a.middle - b.middle)) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (row && first && span.middle - first.middle < 0.5 * Math.max(span.size, first.size)) row.push(span);
    else rows.push([span]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

function isRightToLeft(spans: readonly Span[]): boolean {
  const text = spans.map((span) => span.text).join('');
  return (text.match(/[\p{sc=Arabic}\p{sc=Hebrew}]/gu)?.length ?? 0) > (text.match(/[a-z]/gi)?.length ?? 0);
}

function isSuperscript(span: Span, base: Span): boolean {
  return (
    /^(?:\d{1,2}|o)$/i.test(span.text) &&
    span.size < 0.8 * base.size &&
    span.middle < base.middle - 0.1 * base.size
  );
}

function joinSpans(left: Span, right: Span, isReversed: boolean): Span {
  const separator = right.left - left.right > 0.12 * right.size ? ' ' : '';
  const longer = left.text.length >= right.text.length ? left : right;
  const rightText = !separator && isSuperscript(right, left) ? toSuperscript(right.text) : right.text;
  const text = isReversed ? right.text + separator + left.text : left.text + separator + rightText;
  return { ...longer, text, left: left.left, right: Math.max(left.right, right.right) };
}

/** Merges adjacent words, and a list marker with its text, so that only column and cell gaps remain. */
function mergeIntoPhrases(spans: readonly Span[], maxGapRatio: number): Span[] {
  return groupIntoRows(spans).flatMap((row) => {
    const isReversed = isRightToLeft(row);
    return row.reduce<Span[]>((phrases, span) => {
      const last = phrases.at(-1);
      const maxGap = (last && STANDALONE_MARKER.test(last.text.trim()) ? 5 : maxGapRatio) * span.size;
      if (last && span.left - last.right < maxGap) phrases.splice(-1, 1, joinSpans(last, span, isReversed));
      else phrases.push(span);
      return phrases;
    }, []);
  });
}

/** Distinguishes text columns (prose or lists) from table columns (short cells, aligned in rows). */
function areColumns(left: readonly Span[], right: readonly Span[]): boolean {
  const filterProse = (side: readonly Span[]): Span[] =>
    side.filter(({ text }) => text.length >= MIN_PROSE_LENGTH);
  if (filterProse(left).length === 0 || right.length === 0) return false;
  if (right.some(({ text }) => parseListMarker(text)?.isUnambiguous)) return true;
  if (filterProse(left).length < left.length / 3 || filterProse(right).length < right.length / 3)
    return false;
  const pairedRowCount = groupIntoRows([...left, ...right]).filter((row) => row.length > 1).length;
  const hasWrappedLines = left.some(({ text }) => /^\p{Ll}/u.test(text));
  return hasWrappedLines || pairedRowCount < 0.9 * groupIntoRows(right).length;
}

/** The x coordinate of the column gutter that the fewest spans cross, or null for a single column. */
function findGutter(spans: readonly Span[]): number | null {
  const edges = [...new Set(spans.map(({ left, size }) => Math.floor(left - 0.2 * size)))];
  const [best] = edges
    .map((x) => {
      const [left, right] = [spans.filter((span) => span.right <= x), spans.filter((span) => span.left >= x)];
      return { x, left, right, crossingCount: spans.length - left.length - right.length };
    })
    .filter(({ left, right, crossingCount }) => crossingCount < 0.6 * spans.length && areColumns(left, right))
    .sort((a, b) => a.crossingCount - b.crossingCount || a.x - b.x);
  return best?.x ?? null;
}

function joinRows(spans: readonly Span[]): Line[] {
  const columnRight = Math.max(...spans.map(({ right }) => right));
  return groupIntoRows(spans).map((row) => ({
    ...row.reduce((line, span) => joinSpans(line, span, isRightToLeft(row))),
    columnRight,
    cellCount: row.length,
  }));
}

function sortLines(spans: readonly Span[]): Line[] {
  const gutter = findGutter(spans);
  if (gutter === null) return joinRows(spans);

  // A title or a paragraph across the gutter ends the columns above it and starts new ones below.
  const bands: { crossesGutter: boolean; spans: Span[] }[] = [];
  for (const row of groupIntoRows(spans)) {
    const crossesGutter = row.some(({ left, right }) => left < gutter && right > gutter);
    const band = bands.at(-1);
    if (band?.crossesGutter === crossesGutter) band.spans.push(...row);
    else bands.push({ crossesGutter, spans: row });
  }
  return bands.flatMap((band) => {
    const left = band.spans.filter((span) => span.left < gutter);
    const right = band.spans.filter((span) => span.left >= gutter);
    if (band.crossesGutter || !areColumns(left, right)) return joinRows(band.spans);
    return (isRightToLeft(band.spans) ? [right, left] : [left, right]).flatMap(sortLines);
  });
}

/** Orders the lines of a page: column by column for text, row by row for tables. */
export function sortIntoReadingOrder(spans: readonly Span[], isScanned: boolean): Line[] {
  // OCR output is already merged into phrases, and its boxes are padded.
  return sortLines(mergeIntoPhrases(spans, isScanned ? 0.3 : 0.9))
    .map((line) => ({ ...line, text: line.text.replace(/\s+/g, ' ').trim() }))
    .filter(({ text }) => text);
}

import type { TextBox, TextLine, TextSpan } from './ocr.types';

/** The vertical distance of `right` from the row through `left`, in text heights. */
function computeRowOffset(left: TextBox, right: TextBox): number {
  // Under perspective the rows are not parallel, so each pair uses its own angle.
  const [leftWeight, rightWeight] = [left.width ** 2, right.width ** 2];
  const slant = (left.angle * leftWeight + right.angle * rightWeight) / (leftWeight + rightWeight);
  const expected = left.y + Math.tan(slant) * (right.x - left.x);
  return Math.abs(right.y - expected) / Math.max(left.height, right.height);
}

function toLine(spans: TextSpan[]): TextLine {
  const boxes = spans.map(({ box }) => box);
  return {
    text: spans.map(({ text }) => text).join(' '),
    spans,
    left: Math.min(...boxes.map(({ x, width }) => x - width / 2)),
    top: Math.min(...boxes.map(({ y, height }) => y - height / 2)),
    right: Math.max(...boxes.map(({ x, width }) => x + width / 2)),
    bottom: Math.max(...boxes.map(({ y, height }) => y + height / 2)),
  };
}

/** Groups deskewed spans into rows, from top to bottom. */
export function groupLines(spans: readonly TextSpan[]): TextLine[] {
  const rows: { spans: TextSpan[]; last: TextBox }[] = [];
  for (const span of [...spans].sort((a, b) => a.box.x - b.box.x)) {
    const { box } = span;
    const [nearest] = rows
      .filter(
        ({ last }) =>
          box.x - last.x > Math.max(box.width, last.width) / 2 && computeRowOffset(last, box) < 0.6,
      )
      .sort((a, b) => computeRowOffset(a.last, box) - computeRowOffset(b.last, box));
    if (nearest) {
      nearest.spans.push(span);
      nearest.last = box;
    } else rows.push({ spans: [span], last: box });
  }
  return rows.map((row) => toLine(row.spans)).sort((a, b) => a.top + a.bottom - b.top - b.bottom);
}

import { MARK_PALETTE } from './mark-theme';
import type { Shape } from './shape';
import { getAnchorPoint } from './shape-points';
import { buildShapePath } from './shape-path';
import { computeTextLayout } from './text-layout';
import type { Size } from './viewport';

/** `bold` suits video and photos; `fine` suits documents. */
export type MarkWeight = 'bold' | 'fine';

/** Fractions of the image's longer side, so that a mark covers the same area on every device. */
const RELATIVE_SIZES = {
  bold: { strokeWidth: 0.009, fontSize: 0.03 },
  fine: { strokeWidth: 0.005, fontSize: 0.024 },
};
const DRAFT_TEXT = '…';

interface StrokeGeometry {
  type: 'stroke';
  path: { d: string; stroke: string; strokeWidth: number };
}

interface LabelGeometry {
  type: 'label';
  box: { x: number; y: number; width: number; height: number; rx: number; fill: string };
  /** `x` is the line's center and `y` its baseline. */
  lines: { text: string; x: number; y: number; fontSize: number; fill: string }[];
}

/** The SVG attributes of `shape` on an image of `imageSize`. */
export function computeShapeGeometry(
  shape: Shape,
  imageSize: Size,
  weight: MarkWeight,
): StrokeGeometry | LabelGeometry {
  const longSide = Math.max(imageSize.width, imageSize.height);
  const { stroke, labelFill, labelText } = MARK_PALETTE[shape.color];
  if (shape.kind !== 'text') {
    const strokeWidth = longSide * RELATIVE_SIZES[weight].strokeWidth;
    return {
      type: 'stroke',
      path: { d: buildShapePath(shape, imageSize, strokeWidth), stroke, strokeWidth },
    };
  }
  const fontSize = longSide * RELATIVE_SIZES[weight].fontSize;
  const { lines, lineHeight, width, height } = computeTextLayout(shape.text ?? DRAFT_TEXT, fontSize);
  const anchor = getAnchorPoint(shape);
  const x = anchor.x * imageSize.width;
  const y = anchor.y * imageSize.height;
  const firstBaseline = y - ((lines.length - 1) * lineHeight) / 2 + 0.35 * fontSize;
  return {
    type: 'label',
    box: { x: x - width / 2, y: y - height / 2, width, height, rx: 0.35 * fontSize, fill: labelFill },
    lines: lines.map((text, index) => ({
      text,
      x,
      y: firstBaseline + index * lineHeight,
      fontSize,
      fill: labelText,
    })),
  };
}

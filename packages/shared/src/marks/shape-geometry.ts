import { MARK_PALETTE } from './mark-theme';
import type { Shape } from './shape';
import { buildShapePath } from './shape-path';
import { computeTextLayout, type TextLayout } from './text-layout';
import type { Size } from './viewport';

/** `bold` suits video and photos; `fine` suits documents. */
export type MarkWeight = 'bold' | 'fine';

/** Fractions of the image's longer side, so that a mark covers the same area on every device. */
const RELATIVE_SIZES = {
  bold: { strokeWidth: 0.009, fontSize: 0.03 },
  fine: { strokeWidth: 0.006, fontSize: 0.028 },
};
const DRAFT_TEXT = '…';

interface StrokeGeometry {
  d: string;
  stroke: string;
  strokeWidth: number;
}

interface LabelGeometry extends TextLayout {
  fontSize: number;
  borderRadius: number;
  color: string;
  backgroundColor: string;
}

/** The SVG path attributes of an arrow, circle or freehand `shape` on an image of `imageSize`. */
export function computeStrokeGeometry(shape: Shape, imageSize: Size, weight: MarkWeight): StrokeGeometry {
  const strokeWidth = Math.max(imageSize.width, imageSize.height) * RELATIVE_SIZES[weight].strokeWidth;
  return {
    d: buildShapePath(shape, imageSize, strokeWidth),
    stroke: MARK_PALETTE[shape.color].stroke,
    strokeWidth,
  };
}

/** The box and lines of a text `shape` on an image of `imageSize`. The box is centered on the anchor point. */
export function computeLabelGeometry(shape: Shape, imageSize: Size, weight: MarkWeight): LabelGeometry {
  const fontSize = Math.max(imageSize.width, imageSize.height) * RELATIVE_SIZES[weight].fontSize;
  const { labelFill, labelText } = MARK_PALETTE[shape.color];
  return {
    ...computeTextLayout(shape.text ?? DRAFT_TEXT, fontSize),
    fontSize,
    borderRadius: 0.35 * fontSize,
    color: labelText,
    backgroundColor: labelFill,
  };
}

import type { Shape } from './shape';
import { computeLabelGeometry, computeStrokeGeometry } from './shape-geometry';
import { getAnchorPoint } from './shape-points';
import type { Size } from './viewport';

/** Also removes control characters and lone surrogates, which XML forbids. */
function escapeXmlText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildStrokeMarkup(shape: Shape, imageSize: Size): string {
  const { d, stroke, strokeWidth } = computeStrokeGeometry(shape, imageSize, 'bold');
  return `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function buildLabelMarkup(shape: Shape, imageSize: Size): string {
  const { lines, lineHeight, fontSize, width, height, borderRadius, color, backgroundColor } =
    computeLabelGeometry(shape, imageSize, 'bold');
  const { x, y } = getAnchorPoint(shape);
  const firstBaseline = 0.35 * fontSize - ((lines.length - 1) * lineHeight) / 2;
  return [
    `<g transform="translate(${x * imageSize.width} ${y * imageSize.height})" font-size="${fontSize}" fill="${color}">`,
    `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${borderRadius}" fill="${backgroundColor}"/>`,
    ...lines.map(
      (line, index) => `<text y="${firstBaseline + index * lineHeight}">${escapeXmlText(line)}</text>`,
    ),
    '</g>',
  ].join('');
}

/** A transparent SVG document of `shapes`, for compositing onto an image of `imageSize`. */
export function buildShapesSvg(shapes: readonly Shape[], imageSize: Size): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize.width}" height="${imageSize.height}"`,
    ' stroke-linecap="round" stroke-linejoin="round" font-family="sans-serif" font-weight="bold" text-anchor="middle">',
    ...shapes.filter(({ kind }) => kind !== 'text').map((shape) => buildStrokeMarkup(shape, imageSize)),
    ...shapes.filter(({ kind }) => kind === 'text').map((shape) => buildLabelMarkup(shape, imageSize)),
    '</svg>',
  ].join('');
}

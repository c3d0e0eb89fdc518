import type { Shape } from './shape';
import { computeShapeGeometry } from './shape-geometry';
import type { Size } from './viewport';

/** Also removes control characters and lone surrogates, which XML forbids. */
function escapeXmlText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildShapeMarkup(shape: Shape, imageSize: Size): string {
  const geometry = computeShapeGeometry(shape, imageSize, 'bold');
  if (geometry.type === 'stroke') {
    const { d, stroke, strokeWidth } = geometry.path;
    return `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  }
  const { box, lines } = geometry;
  const rect = `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" rx="${box.rx}" fill="${box.fill}"/>`;
  const texts = lines.map(
    ({ text, x, y, fontSize, fill }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${fill}">${escapeXmlText(text)}</text>`,
  );
  return rect + texts.join('');
}

/** A transparent SVG document of `shapes`, for compositing onto an image of `imageSize`. */
export function buildShapesSvg(shapes: readonly Shape[], imageSize: Size): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize.width}" height="${imageSize.height}"`,
    ' stroke-linecap="round" stroke-linejoin="round" font-family="sans-serif" font-weight="bold" text-anchor="middle">',
    ...shapes.map((shape) => buildShapeMarkup(shape, imageSize)),
    '</svg>',
  ].join('');
}

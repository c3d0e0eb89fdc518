import { buildQrSvg } from '@nearhand/shared/asset-labels';
import sharp from 'sharp';

const QR_SIZE = 260;
const ROW_HEIGHT = 64;

export function renderQrCode(tag: string): Promise<Buffer> {
  return sharp(Buffer.from(buildQrSvg(tag)))
    .resize(QR_SIZE)
    .png()
    .toBuffer();
}

/** Renders a PNG with one row per entry of `valuesByLabel`. */
export function renderNameplate(valuesByLabel: Record<string, string>): Promise<Buffer> {
  const rows = Object.entries(valuesByLabel).map(([label, value], index) => {
    const y = ROW_HEIGHT * (index + 1);
    return `<text x="40" y="${y}">${label}</text><text x="340" y="${y}">${value}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="620" height="${ROW_HEIGHT * (rows.length + 1)}" font-family="sans-serif" font-size="34">${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'silver' }).png().toBuffer();
}

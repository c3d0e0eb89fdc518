import sharp from 'sharp';

const BEARING_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 0 320 180">
  <rect width="320" height="180" fill="#59616b"/>
  <rect y="150" width="320" height="30" fill="#2b2f33"/>
  <rect x="0" y="82" width="250" height="16" fill="#b8bec6"/>
  <path d="M70 150v-14h14V64a14 14 0 0 1 14-14h44a14 14 0 0 1 14 14v72h14v14z" fill="#3f7d5a"/>
  <rect x="115" y="38" width="10" height="12" fill="#d4b106"/>
  <rect x="206" y="44" width="130" height="106" rx="10" fill="#2f5d80"/>
  <path d="M220 64h100M220 80h100M220 96h100M220 112h100M220 128h100" stroke="#24485f" stroke-width="4"/>
  <circle cx="120" cy="90" r="20" fill="none" stroke="#faad14" stroke-width="4"/>
  <path d="M36 28l62 46m-4-16l4 16l-17 1" fill="none" stroke="#faad14" stroke-width="4" stroke-linecap="round"/>
</svg>`;

/** A JPEG drawing of a bearing housing with its cover marked. */
export function drawBearingPhoto(): Promise<Buffer> {
  return sharp(Buffer.from(BEARING_SVG)).jpeg().toBuffer();
}

import sharp from 'sharp';

const BOLTS = Array.from(
  { length: 8 },
  (_, index) => `<circle cx="340" cy="165" r="10" fill="#d5dadd" transform="rotate(${45 * index} 340 290)"/>`,
);
const COOLING_FINS = Array.from(
  { length: 6 },
  (_, index) => `<rect x="690" y="${200 + 34 * index}" width="320" height="12" rx="6" fill="#21485f"/>`,
);

const PUMP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="540">
  <rect width="1200" height="540" fill="#59626a"/>
  <rect y="430" width="1200" height="110" fill="#454c52"/>
  <rect x="110" y="450" width="1000" height="44" rx="6" fill="#25292d"/>
  <rect x="295" width="90" height="150" fill="#939ca3"/>
  <rect y="245" width="200" height="90" fill="#939ca3"/>
  <rect x="250" y="400" width="180" height="50" fill="#2f6547"/>
  <rect x="490" y="265" width="180" height="50" fill="#b0b7bc"/>
  <rect x="550" y="240" width="60" height="100" rx="8" fill="#d9a520"/>
  <circle cx="340" cy="290" r="160" fill="#3e7d59"/>
  <circle cx="340" cy="290" r="76" fill="#2f6547"/>
  ${BOLTS.join('')}
  <rect x="720" y="400" width="260" height="50" fill="#21485f"/>
  <rect x="780" y="125" width="130" height="50" rx="8" fill="#21485f"/>
  <rect x="660" y="165" width="380" height="250" rx="30" fill="#2d6182"/>
  ${COOLING_FINS.join('')}
</svg>`;

/** A drawing of a pump and its motor, as a JPEG. */
export function renderPumpDrawing(): Promise<Buffer> {
  return sharp(Buffer.from(PUMP_SVG)).jpeg({ quality: 88 }).toBuffer();
}

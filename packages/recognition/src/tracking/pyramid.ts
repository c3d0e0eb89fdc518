export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Tracker coordinates are in units of 1/640 of a frame's longer side, so they are independent of resolution. */
export const FRAME_UNITS = 640;

export interface PyramidLevel extends GrayImage {
  unitsPerPixel: number;
}

/** An image pyramid of one frame, finest level first. `width` and `height` are in units. */
export interface Pyramid {
  width: number;
  height: number;
  levels: readonly [PyramidLevel, ...PyramidLevel[]];
}

const MAX_UNITS_PER_PIXEL = 16;

/** Downsamples by 2 with a separable [1, 3, 3, 1] kernel, which keeps pixel centers aligned between levels. */
function downsampleLevel({ width, height, pixels, unitsPerPixel }: PyramidLevel): PyramidLevel {
  const outputWidth = width >> 1;
  const outputHeight = height >> 1;
  const output = new Uint8Array(outputWidth * outputHeight);
  const paddedRow = new Uint16Array(width + 2);
  for (let y = 0; y < outputHeight; y++) {
    const row0 = Math.max(0, 2 * y - 1) * width;
    const row1 = 2 * y * width;
    const row2 = row1 + width;
    const row3 = Math.min(height - 1, 2 * y + 2) * width;
    for (let x = 0; x < width; x++) {
      const innerSum = (pixels[row1 + x] ?? 0) + (pixels[row2 + x] ?? 0);
      paddedRow[x + 1] = (pixels[row0 + x] ?? 0) + 3 * innerSum + (pixels[row3 + x] ?? 0);
    }
    paddedRow[0] = paddedRow[1] ?? 0;
    paddedRow[width + 1] = paddedRow[width] ?? 0;
    for (let x = 0; x < outputWidth; x++) {
      const innerSum = (paddedRow[2 * x + 1] ?? 0) + (paddedRow[2 * x + 2] ?? 0);
      output[y * outputWidth + x] =
        ((paddedRow[2 * x] ?? 0) + 3 * innerSum + (paddedRow[2 * x + 3] ?? 0) + 32) >> 6;
    }
  }
  return { width: outputWidth, height: outputHeight, pixels: output, unitsPerPixel: 2 * unitsPerPixel };
}

export function buildPyramid({ width, height, pixels }: GrayImage): Pyramid {
  const unitsPerPixel = FRAME_UNITS / Math.max(width, height);
  let level: PyramidLevel = { width, height, pixels, unitsPerPixel };
  const levels: [PyramidLevel, ...PyramidLevel[]] = [level];
  while (level.unitsPerPixel < MAX_UNITS_PER_PIXEL && Math.min(level.width, level.height) >= 8) {
    level = downsampleLevel(level);
    levels.push(level);
  }
  return { width: width * unitsPerPixel, height: height * unitsPerPixel, levels };
}

/** The level whose resolution is closest to `unitsPerPixel` on a logarithmic scale. */
export function selectLevel({ levels }: Pyramid, unitsPerPixel: number): PyramidLevel {
  return levels.reduce((best, level) => (level.unitsPerPixel <= unitsPerPixel * Math.SQRT2 ? level : best));
}

/** Bilinear sample without a bounds check. */
export function sampleBilinear(pixels: Uint8Array, width: number, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const topLeft = pixels[index] ?? 0;
  const bottomLeft = pixels[index + width] ?? 0;
  const top = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * (x - column);
  const bottom = bottomLeft + ((pixels[index + width + 1] ?? 0) - bottomLeft) * (x - column);
  return top + (bottom - top) * (y - row);
}

/** Bilinear sample with `x` and `y` clamped to the image. */
export function sampleClamped({ width, height, pixels }: GrayImage, x: number, y: number): number {
  return sampleBilinear(
    pixels,
    width,
    Math.max(0, Math.min(width - 1.001, x)),
    Math.max(0, Math.min(height - 1.001, y)),
  );
}

/** Caches `compute` by frame identity, so that all targets share the per-frame work. */
export function memoizeByFrame<Result>(compute: (frame: Pyramid) => Result): (frame: Pyramid) => Result {
  const results = new WeakMap<Pyramid, Result>();
  return (frame) => {
    const result = results.get(frame) ?? compute(frame);
    results.set(frame, result);
    return result;
  };
}

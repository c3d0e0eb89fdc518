import sharp from 'sharp';
import { runInference, type OcrModels } from './models';
import type { RgbImage, TextBox } from './ocr.types';
import { sampleBox } from './sample-box';

const MIN_PIXEL_SCORE = 0.3;
const MIN_REGION_SCORE = 0.5;
/** The detector marks only the core of a line. This ratio expands a box to the full glyphs. */
const MARGIN_RATIO = 1.7;

type Point = readonly [x: number, y: number];

/** Finds the connected components of the probability map by flood fill. Mutates `map`. */
function findRegions(map: Float32Array, width: number): Point[][] {
  const regions: Point[][] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if ((map[seed] ?? 0) < MIN_PIXEL_SCORE) continue;
    const points: Point[] = [];
    const stack = [seed];
    let score = 0;
    for (let pixelIndex = stack.pop(); pixelIndex !== undefined; pixelIndex = stack.pop()) {
      const likelihood = map[pixelIndex] ?? 0;
      if (likelihood < MIN_PIXEL_SCORE) continue;
      map[pixelIndex] = 0;
      score += likelihood;
      const x = pixelIndex % width;
      points.push([x + 0.5, Math.floor(pixelIndex / width) + 0.5]);
      stack.push(pixelIndex - width, pixelIndex + width);
      if (x > 0) stack.push(pixelIndex - 1);
      if (x < width - 1) stack.push(pixelIndex + 1);
    }
    if (points.length >= 12 && score / points.length >= MIN_REGION_SCORE) regions.push(points);
  }
  return regions;
}

/** The angle of the principal axis of `points`, in radians. */
function computePrincipalAngle(points: Point[]): number {
  const computeMean = (getValue: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const [midX, midY] = [computeMean(([x]) => x), computeMean(([, y]) => y)];
  const covariance = computeMean(([x, y]) => (x - midX) * (y - midY));
  return (
    Math.atan2(
      2 * covariance,
      computeMean(([x, y]) => (x - midX) ** 2 - (y - midY) ** 2),
    ) / 2
  );
}

function computeBoundingBox(points: Point[], angle: number): TextBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [start, end, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    start = Math.min(start, x * cos + y * sin);
    end = Math.max(end, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const [width, height] = [end - start + 1, bottom - top + 1];
  const margin = (width * height * MARGIN_RATIO) / (width + height);
  const [along, down] = [(start + end) / 2, (top + bottom) / 2];
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    width: width + margin,
    height: height + margin,
    angle,
  };
}

/** Returns text boxes aligned with the dominant text direction. That direction may be off by 180°. */
export async function detectText(models: OcrModels, image: RgbImage, maxSide: number): Promise<TextBox[]> {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const roundToStride = (side: number): number => Math.max(32, Math.round((side * scale) / 32) * 32);
  const [width, height] = [roundToStride(image.width), roundToStride(image.height)];
  const data = await sharp(image.data, {
    raw: { width: image.width, height: image.height, channels: 3 },
  })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const fullImageBox = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const map = await runInference(
    models.detector,
    sampleBox({ data, width, height }, fullImageBox, width, height),
    width,
    height,
  );

  const regions = findRegions(map, width).map((region) => {
    const points = region.map(([x, y]): Point => [(x * image.width) / width, (y * image.height) / height]);
    return { points, box: computeBoundingBox(points, computePrincipalAngle(points)) };
  });

  // Axis angles have a period of π, so they are doubled for the circular mean, weighted by line length.
  const sumWeighted = (component: (angle: number) => number): number =>
    regions.reduce((sum, { box }) => sum + (box.width - box.height) * component(2 * box.angle), 0);
  const direction = Math.atan2(sumWeighted(Math.sin), sumWeighted(Math.cos)) / 2;

  return regions.map(({ points, box }) => {
    // A box of one or two characters has no reliable angle.
    if (box.width < 1.5 * box.height) return computeBoundingBox(points, direction);
    return { ...box, angle: box.angle + Math.PI * Math.round((direction - box.angle) / Math.PI) };
  });
}

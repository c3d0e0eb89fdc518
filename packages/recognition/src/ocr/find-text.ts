import sharp from 'sharp';
import { infer, type OcrModels } from './models';
import type { Picture, TextBox } from './ocr.types';
import { sampleBox } from './sample-box';

const TEXT_PIXEL = 0.3;
const TEXT_REGION = 0.5;
/** The detector marks only the core of a line. This much margin gives back the whole letters. */
const MARGIN_RATIO = 1.7;

type Point = readonly [x: number, y: number];

/** Connected patches of likely text. It clears `map` as it goes. */
function regionsOf(map: Float32Array, width: number): Point[][] {
  const regions: Point[][] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if ((map[seed] ?? 0) < TEXT_PIXEL) continue;
    const points: Point[] = [];
    const waiting = [seed];
    let score = 0;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const likelihood = map[at] ?? 0;
      if (likelihood < TEXT_PIXEL) continue;
      map[at] = 0;
      score += likelihood;
      const x = at % width;
      points.push([x + 0.5, Math.floor(at / width) + 0.5]);
      waiting.push(at - width, at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    if (points.length >= 12 && score / points.length >= TEXT_REGION) regions.push(points);
  }
  return regions;
}

/** The direction in which the points spread most. */
function mainAxis(points: Point[]): number {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const [midX, midY] = [mean(([x]) => x), mean(([, y]) => y)];
  const covariance = mean(([x, y]) => (x - midX) * (y - midY));
  return (
    Math.atan2(
      2 * covariance,
      mean(([x, y]) => (x - midX) ** 2 - (y - midY) ** 2),
    ) / 2
  );
}

function boxAround(points: Point[], angle: number): TextBox {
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

/** Boxes around the text, all pointing the same way along its main direction, which may be backwards. */
export async function findText(models: OcrModels, picture: Picture, longestSide: number): Promise<TextBox[]> {
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const inSteps = (side: number): number => Math.max(32, Math.round((side * scale) / 32) * 32);
  const [width, height] = [inSteps(picture.width), inSteps(picture.height)];
  const data = await sharp(picture.data, {
    raw: { width: picture.width, height: picture.height, channels: 3 },
  })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const whole = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const map = await infer(
    models.detector,
    sampleBox({ data, width, height }, whole, width, height),
    width,
    height,
  );

  const regions = regionsOf(map, width).map((region) => {
    const points = region.map(([x, y]): Point => [
      (x * picture.width) / width,
      (y * picture.height) / height,
    ]);
    return { points, box: boxAround(points, mainAxis(points)) };
  });

  // An axis has no front, so angles are doubled to be averaged. Long lines count most.
  const pull = (part: (angle: number) => number): number =>
    regions.reduce((sum, { box }) => sum + (box.width - box.height) * part(2 * box.angle), 0);
  const direction = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;

  return regions.map(({ points, box }) => {
    // A letter or two is too short to show a direction of its own.
    if (box.width < 1.5 * box.height) return boxAround(points, direction);
    return { ...box, angle: box.angle + Math.PI * Math.round((direction - box.angle) / Math.PI) };
  });
}

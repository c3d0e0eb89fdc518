import { invertTransform, projectPoint, type Point } from '@nearhand/shared/marks';
import { normalizeValues } from './patches';
import { decomposePose, movePose, type Pose } from './pose';
import { memoizeByFrame, sampleClamped, selectLevel, type Pyramid } from './pyramid';

const SEARCH_UNITS_PER_PIXEL = 8;
const TEMPLATE_RADIUS = 8;
const TEMPLATE_SIDE = 2 * TEMPLATE_RADIUS + 1;
const TEMPLATE_AREA = TEMPLATE_SIDE * TEMPLATE_SIDE;
const NOISE_ENERGY = 4 * TEMPLATE_AREA;
const MIN_CORRELATION = 0.4;
const MIN_RATIO_TO_BEST_PEAK = 0.65;

/** The search level padded by `TEMPLATE_RADIUS`, so marks at the edge are found, and the norm of each window. */
const getSearchImage = memoizeByFrame((frame) => {
  const level = selectLevel(frame, SEARCH_UNITS_PER_PIXEL);
  const { width, height } = level;
  const stride = width + 2 * TEMPLATE_RADIUS;
  const padded = new Float32Array(stride * (height + 2 * TEMPLATE_RADIUS));
  for (let index = 0; index < padded.length; index++) {
    padded[index] = sampleClamped(
      level,
      (index % stride) - TEMPLATE_RADIUS,
      Math.floor(index / stride) - TEMPLATE_RADIUS,
    );
  }
  const windowNorms = new Float32Array(width * height);
  const prefixSums = new Float64Array(stride + 1);
  const prefixSquareSums = new Float64Array(stride + 1);
  for (let y = 0; y < height; y++) {
    let runningSum = 0;
    let runningSquareSum = 0;
    for (let x = 0; x < stride; x++) {
      for (let row = 0; row < TEMPLATE_SIDE; row++) {
        const value = padded[(y + row) * stride + x] ?? 0;
        runningSum += value;
        runningSquareSum += value * value;
      }
      prefixSums[x + 1] = runningSum;
      prefixSquareSums[x + 1] = runningSquareSum;
    }
    for (let x = 0; x < width; x++) {
      const sum = (prefixSums[x + TEMPLATE_SIDE] ?? 0) - (prefixSums[x] ?? 0);
      const squareSum = (prefixSquareSums[x + TEMPLATE_SIDE] ?? 0) - (prefixSquareSums[x] ?? 0);
      windowNorms[y * width + x] = Math.sqrt(squareSum - (sum * sum) / TEMPLATE_AREA + NOISE_ENERGY);
    }
  }
  return { level, stride, padded, windowNorms };
});

/** Normalised cross-correlation. Four adjacent windows share each pass, which quarters the memory reads. */
function correlateTemplate(frame: Pyramid, template: Float32Array): Float32Array {
  const { level, stride, padded, windowNorms } = getSearchImage(frame);
  const sums = new Float32Array(windowNorms.length);
  for (let y = 0; y < level.height; y++) {
    for (let blockStart = 0; blockStart < level.width; blockStart += 4) {
      const x = Math.max(0, Math.min(blockStart, level.width - 4));
      let sum0 = 0;
      let sum1 = 0;
      let sum2 = 0;
      let sum3 = 0;
      for (let row = 0; row < TEMPLATE_SIDE; row++) {
        const rowStart = (y + row) * stride + x;
        let pixel0 = padded[rowStart] ?? 0;
        let pixel1 = padded[rowStart + 1] ?? 0;
        let pixel2 = padded[rowStart + 2] ?? 0;
        for (let column = 0; column < TEMPLATE_SIDE; column++) {
          const pixel3 = padded[rowStart + column + 3] ?? 0;
          const coefficient = template[row * TEMPLATE_SIDE + column] ?? 0;
          sum0 += coefficient * pixel0;
          sum1 += coefficient * pixel1;
          sum2 += coefficient * pixel2;
          sum3 += coefficient * pixel3;
          pixel0 = pixel1;
          pixel1 = pixel2;
          pixel2 = pixel3;
        }
      }
      sums.set([sum0, sum1, sum2, sum3], y * level.width + x);
    }
  }
  return sums.map((sum, index) => sum / (windowNorms[index] ?? 1));
}

/** The vertex of the parabola through three adjacent scores. */
function computeSubpixelOffset(before: number, peak: number, after: number): number {
  return (after - before) / (2 * (2 * peak - before - after) || 1);
}

/** Local maxima of `scores`, best first. */
function findPeaks(scores: Float32Array, width: number): (Point & { score: number })[] {
  const peaks = [];
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index] ?? 0;
    if (score < MIN_CORRELATION) continue;
    const x = index % width;
    const getNeighbour = (dx: number, dy: number): number =>
      x + dx < 0 || x + dx >= width ? score : (scores[index + dy * width + dx] ?? score);
    if (
      [-1, 0, 1].some(
        (dy) => Math.max(getNeighbour(-1, dy), getNeighbour(0, dy), getNeighbour(1, dy)) > score,
      )
    )
      continue;
    peaks.push({
      x: x + computeSubpixelOffset(getNeighbour(-1, 0), score, getNeighbour(1, 0)),
      y: Math.floor(index / width) + computeSubpixelOffset(getNeighbour(0, -1), score, getNeighbour(0, 1)),
      score,
    });
  }
  return peaks.sort((a, b) => b.score - a.score);
}

/** The shift that keeps a window of `radius` around `position` inside 0..`length`. */
function computeInwardShift(position: number, radius: number, length: number): number {
  const margin = Math.min(radius, length / 2);
  return Math.max(margin, Math.min(length - margin, position)) - position;
}

/**
 * Matches the neighbourhood of `mark`, rotated and scaled as in `priorPose`, against all of `frame`.
 * Returns every similar location, best first: on a row of breakers, one per breaker.
 */
export function searchByTemplate(reference: Pyramid, mark: Point, priorPose: Pose, frame: Pyramid): Pose[] {
  const { level } = getSearchImage(frame);
  const referenceUnitsPerPixel = level.unitsPerPixel / decomposePose(priorPose).scale;
  const referenceLevel = selectLevel(reference, referenceUnitsPerPixel);
  const radius = TEMPLATE_RADIUS * referenceUnitsPerPixel;
  const warp = movePose(priorPose, { x: 0, y: 0 });
  const inverseWarp = invertTransform(warp);
  const center = projectPoint(warp, {
    x: computeInwardShift(mark.x, radius, reference.width),
    y: computeInwardShift(mark.y, radius, reference.height),
  });
  const template = new Float32Array(TEMPLATE_AREA).map((_, index) => {
    const { x, y } = projectPoint(inverseWarp, {
      x: center.x + ((index % TEMPLATE_SIDE) - TEMPLATE_RADIUS) * level.unitsPerPixel,
      y: center.y + (Math.floor(index / TEMPLATE_SIDE) - TEMPLATE_RADIUS) * level.unitsPerPixel,
    });
    return sampleClamped(
      referenceLevel,
      (mark.x + x) / referenceLevel.unitsPerPixel - 0.5,
      (mark.y + y) / referenceLevel.unitsPerPixel - 0.5,
    );
  });
  normalizeValues(template);
  const peaks = findPeaks(correlateTemplate(frame, template), level.width);
  return peaks
    .filter(({ score }) => score >= MIN_RATIO_TO_BEST_PEAK * (peaks[0]?.score ?? 0))
    .map(({ x, y }) =>
      movePose(warp, {
        x: (x + 0.5) * level.unitsPerPixel - center.x,
        y: (y + 0.5) * level.unitsPerPixel - center.y,
      }),
    );
}

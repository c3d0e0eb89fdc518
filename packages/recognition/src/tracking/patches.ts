import type { Point } from '@nearhand/shared/marks';
import { decomposePose, type Pose } from './pose';
import { sampleBilinear, selectLevel, type Pyramid, type PyramidLevel } from './pyramid';

const PATCH_SIDE = 8;
const PATCH_RADIUS = (PATCH_SIDE - 1) / 2;
export const PATCH_AREA = PATCH_SIDE * PATCH_SIDE;

/** A patch whose standard deviation is below this many gray levels has no usable texture. */
const MIN_CONTRAST = 4;
/** Regularises the norm of a low-contrast patch. */
const NOISE_ENERGY = PATCH_AREA * 0.5;
/** The distance from the mark, in units, within which the scene is assumed to be planar. */
export const PLANE_RADIUS = 80;

/**
 * A square of the reference frame, centered at (`x`, `y`) in plane coordinates. Its values have zero mean and unit
 * norm, which makes matching invariant to local brightness and contrast.
 */
export interface Patch extends Point {
  weight: number;
  values: Float32Array;
  gradientX: Float32Array;
  gradientY: Float32Array;
  /** The structure tensor. */
  xx: number;
  xy: number;
  yy: number;
}

export interface PatchSet {
  unitsPerPixel: number;
  /** Nearest to the mark first. */
  patches: readonly Patch[];
}

export function computeDotProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

/** The smaller eigenvalue of the structure tensor [[xx, xy], [xy, yy]] (the Shi-Tomasi score). */
export function computeMinEigenvalue(xx: number, xy: number, yy: number): number {
  return (xx + yy - Math.sqrt((xx - yy) ** 2 + 4 * xy * xy)) / 2;
}

function subtractMean(values: Float32Array): void {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index] ?? 0;
  const mean = sum / values.length;
  for (let index = 0; index < values.length; index++) values[index] = (values[index] ?? 0) - mean;
}

/** Gives `values` zero mean and unit norm in place, so a dot product is a correlation. Returns the previous norm. */
export function normalizeValues(values: Float32Array): number {
  subtractMean(values);
  const norm = Math.sqrt(computeDotProduct(values, values) + NOISE_ENERGY);
  const inverseNorm = 1 / norm;
  for (let index = 0; index < values.length; index++) values[index] = (values[index] ?? 0) * inverseNorm;
  return norm;
}

function readSquare({ pixels, width }: PyramidLevel, left: number, top: number): Float32Array {
  const values = new Float32Array(PATCH_AREA);
  for (let y = 0; y < PATCH_SIDE; y++) {
    for (let x = 0; x < PATCH_SIDE; x++)
      values[y * PATCH_SIDE + x] = pixels[(top + y) * width + left + x] ?? 0;
  }
  return values;
}

function extractPatch(level: PyramidLevel, left: number, top: number, offset: Point): Patch {
  const values = readSquare(level, left, top);
  const norm = normalizeValues(values);
  // The central difference, minus the components that normalisation removes.
  const computeGradient = (dx: number, dy: number): Float32Array => {
    const before = readSquare(level, left - dx, top - dy);
    const gradient = readSquare(level, left + dx, top + dy).map(
      (after, index) => (after - (before[index] ?? 0)) / (2 * norm),
    );
    subtractMean(gradient);
    const projection = computeDotProduct(gradient, values);
    return gradient.map((value, index) => value - projection * (values[index] ?? 0));
  };
  const gradientX = computeGradient(1, 0);
  const gradientY = computeGradient(0, 1);
  const proximityWeight = (1 + (offset.x ** 2 + offset.y ** 2) / PLANE_RADIUS ** 2) ** -1.5;
  const contrastWeight = Math.min(1, norm / PATCH_SIDE / (3 * MIN_CONTRAST));
  return {
    x: offset.x,
    y: offset.y,
    weight: proximityWeight * contrastWeight,
    values,
    gradientX,
    gradientY,
    xx: computeDotProduct(gradientX, gradientX),
    xy: computeDotProduct(gradientX, gradientY),
    yy: computeDotProduct(gradientY, gradientY),
  };
}

interface PatchSelection {
  unitsPerPixel: number;
  stridePixels: number;
  /** The number of patches closest to the mark. */
  nearCount: number;
  /** The number of patches spread over the rest of the frame, which keep the track during an occlusion. */
  farCount: number;
}

export function selectPatches(
  frame: Pyramid,
  mark: Point,
  { unitsPerPixel, stridePixels, nearCount, farCount }: PatchSelection,
): PatchSet {
  const level = selectLevel(frame, unitsPerPixel);
  const candidates: { left: number; top: number; offset: Point; squaredDistance: number }[] = [];
  for (let top = 1; top + PATCH_SIDE < level.height; top += stridePixels) {
    for (let left = 1; left + PATCH_SIDE < level.width; left += stridePixels) {
      if (normalizeValues(readSquare(level, left, top)) < MIN_CONTRAST * PATCH_SIDE) continue;
      const offset = {
        x: (left + PATCH_SIDE / 2) * level.unitsPerPixel - mark.x,
        y: (top + PATCH_SIDE / 2) * level.unitsPerPixel - mark.y,
      };
      candidates.push({ left, top, offset, squaredDistance: offset.x ** 2 + offset.y ** 2 });
    }
  }
  candidates.sort((a, b) => a.squaredDistance - b.squaredDistance);
  const farInterval = Math.max(1, Math.ceil((candidates.length - nearCount) / farCount));
  const patches = candidates
    .filter((_, index) => index < nearCount || index % farInterval === 0)
    .map(({ left, top, offset }) => extractPatch(level, left, top, offset));
  return { unitsPerPixel: level.unitsPerPixel, patches };
}

/** The level of `frame` whose resolution matches that of `patchSet` under `pose`. */
export function selectMatchingLevel(frame: Pyramid, patchSet: PatchSet, pose: Pose): PyramidLevel {
  return selectLevel(frame, patchSet.unitsPerPixel * decomposePose(pose).scale);
}

/** Samples `level` into `output` where `pose` maps `patch`, with an affine approximation. False when out of view. */
export function sampleWarpedPatch(
  level: PyramidLevel,
  pose: Pose,
  patch: Point,
  patchUnitsPerPixel: number,
  output: Float32Array,
): boolean {
  const w = pose[6] * patch.x + pose[7] * patch.y + pose[8];
  if (w / pose[8] < 0.2) return false;
  const x = (pose[0] * patch.x + pose[1] * patch.y + pose[2]) / w;
  const y = (pose[3] * patch.x + pose[4] * patch.y + pose[5]) / w;
  const scale = patchUnitsPerPixel / level.unitsPerPixel / w;
  const columnStepX = (pose[0] - x * pose[6]) * scale;
  const columnStepY = (pose[3] - y * pose[6]) * scale;
  const rowStepX = (pose[1] - x * pose[7]) * scale;
  const rowStepY = (pose[4] - y * pose[7]) * scale;
  const centerX = x / level.unitsPerPixel - 0.5;
  const centerY = y / level.unitsPerPixel - 0.5;
  const extentX = PATCH_RADIUS * (Math.abs(columnStepX) + Math.abs(rowStepX));
  const extentY = PATCH_RADIUS * (Math.abs(columnStepY) + Math.abs(rowStepY));
  const { width, height, pixels } = level;
  const isInView =
    centerX >= extentX &&
    centerY >= extentY &&
    centerX + extentX < width - 1 &&
    centerY + extentY < height - 1;
  if (!isInView) return false;
  for (let row = 0; row < PATCH_SIDE; row++) {
    let sampleX = centerX - PATCH_RADIUS * columnStepX + (row - PATCH_RADIUS) * rowStepX;
    let sampleY = centerY - PATCH_RADIUS * columnStepY + (row - PATCH_RADIUS) * rowStepY;
    for (let column = 0; column < PATCH_SIDE; column++) {
      output[row * PATCH_SIDE + column] = sampleBilinear(pixels, width, sampleX, sampleY);
      sampleX += columnStepX;
      sampleY += columnStepY;
    }
  }
  return true;
}

interface PatchComparison {
  /** Zero-mean normalised cross-correlation. */
  correlation: number;
  /** The residual projected onto the patch's gradients. */
  residualX: number;
  residualY: number;
}

/** The tracker's hot loop: normalisation of `samples` and the three dot products share one pass. */
export function comparePatch(
  { values, gradientX, gradientY }: Patch,
  samples: Float32Array,
): PatchComparison {
  let sum = 0;
  let squareSum = 0;
  let product = 0;
  let residualX = 0;
  let residualY = 0;
  for (let index = 0; index < PATCH_AREA; index++) {
    const sample = samples[index] ?? 0;
    sum += sample;
    squareSum += sample * sample;
    product += sample * (values[index] ?? 0);
    residualX += sample * (gradientX[index] ?? 0);
    residualY += sample * (gradientY[index] ?? 0);
  }
  const norm = Math.sqrt(squareSum - (sum * sum) / PATCH_AREA + NOISE_ENERGY);
  return { correlation: product / norm, residualX: residualX / norm, residualY: residualY / norm };
}

// Shi-Tomasi corners with oriented binary descriptors, similar to ORB.
import type { Point } from '@nearhand/shared/marks';
import { computeMinEigenvalue } from './patches';
import { sampleClamped, selectLevel, type Pyramid, type PyramidLevel } from './pyramid';

/** A descriptor is 128 bits. */
export const DESCRIPTOR_WORDS = 4;

export interface Keypoint extends Point {
  /** The radius of the described region, in units. */
  radius: number;
  angle: number;
}

export interface Features {
  keypoints: Keypoint[];
  /** `DESCRIPTOR_WORDS` words for each keypoint. */
  descriptors: Int32Array;
}

type Corner = Point & { score: number };

const OCTAVES = [
  { unitsPerPixel: 2, cellPixels: 14, maxCorners: 170 },
  { unitsPerPixel: 4, cellPixels: 8, maxCorners: 130 },
  { unitsPerPixel: 8, cellPixels: 6, maxCorners: 50 },
];
const BORDER_PIXELS = 5;
const DESCRIPTOR_RADIUS_PIXELS = 11;
const MIN_GRADIENT = 8;
const MIN_CORNER_SCORE = 300;

/** A Vogel spiral, which covers the unit disc evenly. */
const SAMPLING_PATTERN: readonly Point[] = Array.from({ length: 64 }, (_, index) => {
  const radius = Math.sqrt((index + 0.5) / 64);
  const angle = index * Math.PI * (3 - Math.sqrt(5));
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
});

function computeCornerScore({ pixels, width }: PyramidLevel, centerIndex: number): number {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let rowCenter = centerIndex - width; rowCenter <= centerIndex + width; rowCenter += width) {
    for (let index = rowCenter - 1; index <= rowCenter + 1; index++) {
      const dx = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const dy = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
    }
  }
  return computeMinEigenvalue(xx, xy, yy);
}

function findBestCorner(level: PyramidLevel, left: number, top: number, cellPixels: number): Corner {
  const { width, height, pixels } = level;
  let best = { x: 0, y: 0, score: 0 };
  for (let y = top; y < Math.min(top + cellPixels, height - BORDER_PIXELS); y++) {
    for (let x = left; x < Math.min(left + cellPixels, width - BORDER_PIXELS); x++) {
      const index = y * width + x;
      const dx = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const dy = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      if (Math.abs(dx) + Math.abs(dy) < MIN_GRADIENT) continue;
      const score = computeCornerScore(level, index);
      if (score > best.score) best = { x, y, score };
    }
  }
  return best;
}

/** At most one corner per grid cell, strongest first. */
function detectCorners(level: PyramidLevel, cellPixels: number): Corner[] {
  const corners = [];
  for (let top = BORDER_PIXELS; top < level.height - BORDER_PIXELS; top += cellPixels) {
    for (let left = BORDER_PIXELS; left < level.width - BORDER_PIXELS; left += cellPixels) {
      corners.push(findBestCorner(level, left, top, cellPixels));
    }
  }
  return corners.filter(({ score }) => score > MIN_CORNER_SCORE).sort((a, b) => b.score - a.score);
}

const patternSamples = new Float32Array(SAMPLING_PATTERN.length);

/** Returns a shared buffer, which the next call overwrites. */
function samplePattern(level: PyramidLevel, { x, y, radius, angle }: Keypoint): Float32Array {
  const cos = (radius / level.unitsPerPixel) * Math.cos(angle);
  const sin = (radius / level.unitsPerPixel) * Math.sin(angle);
  const centerX = x / level.unitsPerPixel - 0.5;
  const centerY = y / level.unitsPerPixel - 0.5;
  let index = 0;
  for (const offset of SAMPLING_PATTERN) {
    patternSamples[index++] = sampleClamped(
      level,
      centerX + cos * offset.x - sin * offset.y,
      centerY + sin * offset.x + cos * offset.y,
    );
  }
  return patternSamples;
}

/** The direction of the intensity centroid of `samples`. */
function computeOrientation(samples: Float32Array): number {
  const mean = samples.reduce((sum, value) => sum + value, 0) / samples.length;
  let momentX = 0;
  let momentY = 0;
  let index = 0;
  for (const offset of SAMPLING_PATTERN) {
    const deviation = (samples[index++] ?? 0) - mean;
    momentX += deviation * offset.x;
    momentY += deviation * offset.y;
  }
  return Math.atan2(momentY, momentX);
}

/** Each bit compares a fixed pair of samples: spiral neighbours in the first 64 bits, distant pairs in the rest. */
function computeDescriptorWord(samples: Float32Array, wordIndex: number): number {
  let word = 0;
  for (let bitIndex = 32 * wordIndex; bitIndex < 32 * (wordIndex + 1); bitIndex++) {
    const pairIndex = bitIndex < samples.length ? bitIndex + 13 : 27 * bitIndex + 5;
    word =
      (word << 1) |
      Number((samples[bitIndex % samples.length] ?? 0) > (samples[pairIndex % samples.length] ?? 0));
  }
  return word;
}

/** Detects the corners of `frame` and describes each once per entry of `scales`. */
export function extractFeatures(frame: Pyramid, scales: readonly number[]): Features {
  const keypoints: Keypoint[] = [];
  const words: number[] = [];
  for (const { unitsPerPixel, cellPixels, maxCorners } of OCTAVES) {
    const level = selectLevel(frame, unitsPerPixel);
    const smoothedLevel = selectLevel(frame, 2 * unitsPerPixel);
    for (const corner of detectCorners(level, cellPixels).slice(0, maxCorners)) {
      const x = (corner.x + 0.5) * level.unitsPerPixel;
      const y = (corner.y + 0.5) * level.unitsPerPixel;
      for (const scale of scales) {
        const keypoint = { x, y, radius: DESCRIPTOR_RADIUS_PIXELS * unitsPerPixel * scale, angle: 0 };
        keypoint.angle = computeOrientation(samplePattern(smoothedLevel, keypoint));
        const samples = samplePattern(smoothedLevel, keypoint);
        for (let wordIndex = 0; wordIndex < DESCRIPTOR_WORDS; wordIndex++)
          words.push(computeDescriptorWord(samples, wordIndex));
        keypoints.push(keypoint);
      }
    }
  }
  return { keypoints, descriptors: Int32Array.from(words) };
}

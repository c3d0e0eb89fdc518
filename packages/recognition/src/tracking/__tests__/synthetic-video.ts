import {
  composeTransforms,
  createTranslation,
  invertTransform,
  projectPoint,
  type Homography,
} from '@nearhand/shared/marks';
import type { GrayImage } from '../pyramid';

export const FRAME_WIDTH = 320;
export const FRAME_HEIGHT = 240;

/** The gray level of an unbounded plane at pixel coordinates of the first frame. */
export type Texture = (x: number, y: number) => number;

function hashCell(x: number, y: number): number {
  const mixed = Math.imul(Math.imul(x, 374761393) + Math.imul(y, 668265263), 1274126177);
  return (Math.imul(mixed ^ (mixed >>> 13), 1103515245) >>> 24) / 255;
}

export const RANDOM_BLOCKS: Texture = (x, y) =>
  30 +
  110 * hashCell(Math.floor(x / 19), Math.floor(y / 17)) +
  90 * hashCell(Math.floor(x / 7), Math.floor(y / 7));

export const BREAKER_PITCH = 40;
const ROW_PITCH = 80;

/** A grid of identical breakers. With `hasLabels`, each has a small pattern of its own. */
export function createBreakerTexture(hasLabels: boolean): Texture {
  return (x, y) => {
    const column = x - BREAKER_PITCH * Math.floor(x / BREAKER_PITCH);
    const row = y - ROW_PITCH * Math.floor(y / ROW_PITCH);
    if (column < 4 || row < 8) return 60;
    if (column > 14 && column < 30 && row > 40 && row < 66) return 25;
    const isLabel = hasLabels && column >= 12 && column < 32 && row >= 16 && row < 28;
    return isLabel && hashCell(Math.floor(x / 4), Math.floor(y / 4)) > 0.5 ? 40 : 220;
  };
}

const LABELLED_BREAKERS = createBreakerTexture(true);

/** Breaker labels of two digits. The last digit repeats in every row, and only the narrow first digit tells rows apart. */
export const NUMBERED_BREAKERS: Texture = (x, y) => {
  const isFirstDigit = x - BREAKER_PITCH * Math.floor(x / BREAKER_PITCH) < 16;
  if (isFirstDigit) return LABELLED_BREAKERS(x - BREAKER_PITCH * Math.floor(x / BREAKER_PITCH), y);
  return LABELLED_BREAKERS(x, y - ROW_PITCH * Math.floor(y / ROW_PITCH));
};

/** Rotates and scales about the frame's center, then translates by (`x`, `y`) pixels. */
export function createCameraMotion({ x = 0, y = 0, scale = 1, radians = 0 }): Homography {
  const [cos, sin] = [scale * Math.cos(radians), scale * Math.sin(radians)];
  return composeTransforms(
    createTranslation(FRAME_WIDTH / 2 + x, FRAME_HEIGHT / 2 + y),
    [cos, -sin, 0, sin, cos, 0, 0, 0, 1],
    createTranslation(-FRAME_WIDTH / 2, -FRAME_HEIGHT / 2),
  );
}

export function renderFrame(texture: Texture, motion: Homography): GrayImage {
  const inverse = invertTransform(motion);
  const pixels = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT).map((_, index) => {
    const { x, y } = projectPoint(inverse, {
      x: (index % FRAME_WIDTH) + 0.5,
      y: Math.floor(index / FRAME_WIDTH) + 0.5,
    });
    return texture(x, y);
  });
  return { width: FRAME_WIDTH, height: FRAME_HEIGHT, pixels };
}

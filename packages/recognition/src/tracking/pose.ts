import {
  composeTransforms,
  createTranslation,
  getDistance,
  type Homography,
  type Point,
} from '@nearhand/shared/marks';

/** Maps plane coordinates (units, with the mark at the origin) to frame coordinates. */
export type Pose = Homography;

const SAME_LOCATION_UNITS = 10;

/** The mark's position in the frame. */
export function getPosition(pose: Pose): Point {
  return { x: pose[2] / pose[8], y: pose[5] / pose[8] };
}

export function movePose(pose: Pose, position: Point): Pose {
  const { x, y } = getPosition(pose);
  return composeTransforms(createTranslation(position.x - x, position.y - y), pose);
}

export function getPoseDistance(a: Pose, b: Pose): number {
  return getDistance(getPosition(a), getPosition(b));
}

export function isSameLocation(a: Pose, b: Pose): boolean {
  return getPoseDistance(a, b) < SAME_LOCATION_UNITS;
}

/** Splits the Jacobian of `pose` at the mark into its scale and its two non-conformal components. */
export function decomposePose(pose: Pose): { scale: number; stretch: number; shear: number } {
  const { x, y } = getPosition(pose);
  const a = (pose[0] - x * pose[6]) / pose[8];
  const b = (pose[1] - x * pose[7]) / pose[8];
  const c = (pose[3] - y * pose[6]) / pose[8];
  const d = (pose[4] - y * pose[7]) / pose[8];
  const conformalNorm = (a + d) ** 2 + (c - b) ** 2;
  return {
    scale: Math.sqrt(Math.max(0, a * d - b * c)),
    stretch: ((a - d) * (a + d) + (c + b) * (c - b)) / conformalNorm,
    shear: ((c + b) * (a + d) - (a - d) * (c - b)) / conformalNorm,
  };
}

/** False for a degenerate fit that no camera motion produces. */
export function isPlausiblePose(pose: Pose): boolean {
  const { scale, stretch, shear } = decomposePose(pose);
  return scale > 0.2 && scale < 5 && Math.hypot(stretch, shear) < 0.4;
}

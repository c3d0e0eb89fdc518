import { composeTransforms, createScaling, invertTransform } from '@nearhand/shared/marks';
import {
  comparePatch,
  PATCH_AREA,
  PLANE_RADIUS,
  sampleWarpedPatch,
  selectMatchingLevel,
  type PatchSet,
} from './patches';
import { decomposePose, isPlausiblePose, type Pose } from './pose';
import type { Pyramid, PyramidLevel } from './pyramid';

/** Translation x and y, scale, rotation, stretch, shear, and perspective x and y. */
const PARAMETER_COUNT = 8;
const FIRST_NON_CONFORMAL_INDEX = 4;
/** Coordinates are divided by this length to condition the normal equations. */
const CONDITIONING_UNITS = 2 * PLANE_RADIUS;
/** Levenberg damping for each parameter. */
const DAMPING = [0.002, 0.002, 0.02, 0.02, 0.04, 0.04, 0.04, 0.04];
/** The weight of the prior that the pose is a similarity transform. */
const SIMILARITY_PRIOR_WEIGHT = 0.004;
const CONVERGENCE_PIXELS = 0.04;

// Scratch buffers, reused to avoid allocation in the inner loop.
const samples = new Float32Array(PATCH_AREA);
const jacobianX = new Float64Array(PARAMETER_COUNT);
const jacobianY = new Float64Array(PARAMETER_COUNT);
/** Row-major. Only the upper triangle is filled. */
const hessian = new Float64Array(PARAMETER_COUNT * PARAMETER_COUNT);
/** The right-hand side before `solveNormalEquations`, and the solution after it. */
const delta = new Float64Array(PARAMETER_COUNT);

function addToCell(target: Float64Array, index: number, amount: number): void {
  target[index] = (target[index] ?? 0) + amount;
}

/** Gaussian elimination in place. The Hessian is positive definite, so no pivoting is needed. */
function solveNormalEquations(): void {
  const getCell = (row: number, column: number): number => hessian[row * PARAMETER_COUNT + column] ?? 0;
  for (let pivot = 0; pivot < PARAMETER_COUNT; pivot++) {
    for (let row = pivot + 1; row < PARAMETER_COUNT; row++) {
      const factor = getCell(pivot, row) / getCell(pivot, pivot);
      for (let column = row; column < PARAMETER_COUNT; column++) {
        addToCell(hessian, row * PARAMETER_COUNT + column, -factor * getCell(pivot, column));
      }
      addToCell(delta, row, -factor * (delta[pivot] ?? 0));
    }
  }
  for (let row = PARAMETER_COUNT - 1; row >= 0; row--) {
    for (let column = row + 1; column < PARAMETER_COUNT; column++) {
      addToCell(delta, row, -getCell(row, column) * (delta[column] ?? 0));
    }
    delta[row] = (delta[row] ?? 0) / getCell(row, row);
  }
}

/** Fills the derivatives of the warped point (`x`, `y`) with respect to each parameter. */
function fillJacobians(x: number, y: number): void {
  jacobianX[0] = jacobianY[1] = 1;
  jacobianX[2] = jacobianX[4] = jacobianY[3] = jacobianY[5] = x;
  jacobianX[5] = jacobianY[2] = y;
  jacobianX[3] = jacobianY[4] = -y;
  jacobianX[6] = -x * x;
  jacobianX[7] = jacobianY[6] = -x * y;
  jacobianY[7] = -y * y;
}

function buildNormalEquations(level: PyramidLevel, patchSet: PatchSet, pose: Pose): void {
  hessian.fill(0);
  delta.fill(0);
  for (const patch of patchSet.patches) {
    if (!sampleWarpedPatch(level, pose, patch, patchSet.unitsPerPixel, samples)) continue;
    const { correlation, residualX, residualY } = comparePatch(patch, samples);
    if (correlation <= 0) continue;
    // Robust weighting: an occluded or off-plane patch correlates poorly and contributes little.
    const weight = (patch.weight * correlation) / (1 + 3 * (1 - correlation)) ** 2;
    fillJacobians(patch.x / CONDITIONING_UNITS, patch.y / CONDITIONING_UNITS);
    for (let row = 0; row < PARAMETER_COUNT; row++) {
      const weightedX = weight * (jacobianX[row] ?? 0);
      const weightedY = weight * (jacobianY[row] ?? 0);
      addToCell(delta, row, weightedX * residualX + weightedY * residualY);
      const tensorX = weightedX * patch.xx + weightedY * patch.xy;
      const tensorY = weightedX * patch.xy + weightedY * patch.yy;
      for (let column = row; column < PARAMETER_COUNT; column++) {
        addToCell(
          hessian,
          row * PARAMETER_COUNT + column,
          tensorX * (jacobianX[column] ?? 0) + tensorY * (jacobianY[column] ?? 0),
        );
      }
    }
  }
}

function addRegularization(pose: Pose, conditioningPixels: number): void {
  DAMPING.forEach((damping, index) => addToCell(hessian, index * (PARAMETER_COUNT + 1), damping));
  const { stretch, shear } = decomposePose(pose);
  const deviations = [
    stretch,
    shear,
    (CONDITIONING_UNITS * pose[6]) / pose[8],
    (CONDITIONING_UNITS * pose[7]) / pose[8],
  ];
  deviations.forEach((deviation, offset) => {
    const index = FIRST_NON_CONFORMAL_INDEX + offset;
    addToCell(hessian, index * (PARAMETER_COUNT + 1), SIMILARITY_PRIOR_WEIGHT);
    addToCell(delta, index, SIMILARITY_PRIOR_WEIGHT * deviation * conditioningPixels);
  });
}

function applyDelta(pose: Pose, conditioningPixels: number): Pose {
  const [x = 0, y = 0, scale = 0, rotation = 0, stretch = 0, shear = 0, perspectiveX = 0, perspectiveY = 0] =
    Array.from(delta, (value) => value / conditioningPixels);
  // prettier-ignore
  const increment: Pose = [
    1 + scale + stretch, shear - rotation, x,
    shear + rotation, 1 + scale - stretch, y,
    perspectiveX, perspectiveY, 1,
  ];
  return composeTransforms(
    pose,
    createScaling(CONDITIONING_UNITS),
    invertTransform(increment),
    createScaling(1 / CONDITIONING_UNITS),
  );
}

/**
 * Refines `initialPose` by inverse compositional Gauss-Newton alignment of `patchSet` to `frame`.
 * The patches always come from the reference frame, so errors do not accumulate over time.
 */
export function alignPose(
  frame: Pyramid,
  patchSet: PatchSet,
  initialPose: Pose,
  maxIterations: number,
): Pose {
  const level = selectMatchingLevel(frame, patchSet, initialPose);
  const conditioningPixels = CONDITIONING_UNITS / patchSet.unitsPerPixel;
  let pose = initialPose;
  for (let iteration = 0; iteration < maxIterations; iteration++) {
    buildNormalEquations(level, patchSet, pose);
    addRegularization(pose, conditioningPixels);
    solveNormalEquations();
    const nextPose = applyDelta(pose, conditioningPixels);
    if (!isPlausiblePose(nextPose)) break;
    pose = nextPose;
    if (delta.every((value) => Math.abs(value) < CONVERGENCE_PIXELS)) break;
  }
  return pose;
}

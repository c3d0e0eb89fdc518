import { comparePatch, PATCH_AREA, sampleWarpedPatch, selectMatchingLevel, type PatchSet } from './patches';
import type { Pose } from './pose';
import type { Pyramid } from './pyramid';

/** A patch's inlier value ramps from 0 to 1 between these correlations. */
const OUTLIER_CORRELATION = 0.5;
const INLIER_CORRELATION = 0.9;
const MIN_VISIBLE_PATCHES = 6;

/** A candidate pose with its scores, each from 0 to 1. */
export interface Match {
  pose: Pose;
  /** The inlier ratio of the visible patches, weighted by proximity to the mark. */
  localScore: number;
  /** The unweighted inlier ratio. */
  globalScore: number;
  /** The weighted fraction of patches that are inside the frame. */
  visibleFraction: number;
}

const samples = new Float32Array(PATCH_AREA);

export function scorePose(frame: Pyramid, patchSet: PatchSet, pose: Pose): Match {
  const level = selectMatchingLevel(frame, patchSet, pose);
  let totalWeight = 0;
  let visibleWeight = 0;
  let inlierWeight = 0;
  let visibleCount = 0;
  let inlierCount = 0;
  for (const patch of patchSet.patches) {
    totalWeight += patch.weight;
    if (!sampleWarpedPatch(level, pose, patch, patchSet.unitsPerPixel, samples)) continue;
    const ramp =
      (comparePatch(patch, samples).correlation - OUTLIER_CORRELATION) /
      (INLIER_CORRELATION - OUTLIER_CORRELATION);
    const inlier = Math.max(0, Math.min(1, ramp));
    visibleWeight += patch.weight;
    inlierWeight += patch.weight * inlier;
    visibleCount += 1;
    inlierCount += inlier;
  }
  if (visibleCount < MIN_VISIBLE_PATCHES) return { pose, localScore: 0, globalScore: 0, visibleFraction: 0 };
  return {
    pose,
    localScore: inlierWeight / visibleWeight,
    globalScore: inlierCount / visibleCount,
    visibleFraction: visibleWeight / totalWeight,
  };
}

// Tells the marked part from identical parts beside it, such as one breaker in a row.
import { composeTransforms } from '@nearhand/shared/marks';
import {
  computeDotProduct,
  normalizeValues,
  PATCH_AREA,
  sampleWarpedPatch,
  selectMatchingLevel,
  type PatchSet,
} from './patches';
import type { Pose } from './pose';
import type { Pyramid } from './pyramid';

/** The normalised samples at each patch of a set. An entry is null when its patch is out of view. */
type Appearance = readonly (Float32Array | null)[];

/** A patch below this correlation is treated as occluded and ignored. */
const MIN_CORRELATION = 0.4;
/** Keeps noise between two identical patches from counting as a difference. */
const EPSILON = 0.01;
/** A patch's weight peaks at this dissimilarity: less is noise, and more is probably an occlusion. */
const PEAK_DISSIMILARITY = 0.4;
const DISCRIMINATIVE_PATCH_COUNT = 24;

/** A location in the reference frame that resembles the marked one. */
export interface Distractor {
  /** From the mark to the distractor, in plane coordinates. */
  offset: Pose;
  /** The mark's patches that differ most from the distractor's. */
  patchSet: PatchSet;
  /** The distractor's appearance at those patches. */
  appearance: Appearance;
}

function sampleAppearance(frame: Pyramid, patchSet: PatchSet, pose: Pose): Appearance {
  const level = selectMatchingLevel(frame, patchSet, pose);
  const buffer = new Float32Array(patchSet.patches.length * PATCH_AREA);
  return patchSet.patches.map((patch, index) => {
    const values = buffer.subarray(index * PATCH_AREA, (index + 1) * PATCH_AREA);
    if (!sampleWarpedPatch(level, pose, patch, patchSet.unitsPerPixel, values)) return null;
    normalizeValues(values);
    return values;
  });
}

function computeDissimilarity(a: Float32Array, b: Float32Array): number {
  return 1 - computeDotProduct(a, b);
}

function computeDiscriminativeWeight(patchWeight: number, a: Float32Array, b: Float32Array): number {
  const dissimilarity = computeDissimilarity(a, b);
  return Math.sqrt(patchWeight) * Math.min(dissimilarity, PEAK_DISSIMILARITY ** 2 / dissimilarity);
}

export function createDistractor(
  reference: Pyramid,
  patchSet: PatchSet,
  referencePose: Pose,
  offset: Pose,
): Distractor {
  const appearance = sampleAppearance(reference, patchSet, composeTransforms(referencePose, offset));
  const selected = patchSet.patches
    .flatMap((patch, index) => {
      const values = appearance[index];
      return values
        ? [{ patch, values, weight: computeDiscriminativeWeight(patch.weight, patch.values, values) }]
        : [];
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, DISCRIMINATIVE_PATCH_COUNT);
  return {
    offset,
    patchSet: { ...patchSet, patches: selected.map(({ patch, weight }) => ({ ...patch, weight })) },
    appearance: selected.map(({ values }) => values),
  };
}

/**
 * Correlates (mark − distractor) in the reference frame with (candidate − its neighbour) in `frame`. The result is
 * near 1 at the marked part and at most about 0 at any other. Subtraction cancels what the parts share, including
 * blur and lighting, which would otherwise outweigh a difference as small as one digit.
 */
export function computeIdentityScore(frame: Pyramid, pose: Pose, distractors: readonly Distractor[]): number {
  let weightedSum = 0;
  // The initial weight shrinks the score towards 0 when little evidence is visible.
  let totalWeight = 10 * EPSILON;
  for (const { offset, patchSet, appearance } of distractors) {
    const candidateAppearance = sampleAppearance(frame, patchSet, pose);
    const neighbourAppearance = sampleAppearance(frame, patchSet, composeTransforms(pose, offset));
    for (const [index, { values: mark, weight }] of patchSet.patches.entries()) {
      const distractor = appearance[index];
      const candidate = candidateAppearance[index];
      const neighbour = neighbourAppearance[index];
      if (!distractor || !candidate || !neighbour) continue;
      const markCorrelation = computeDotProduct(mark, candidate);
      const distractorCorrelation = computeDotProduct(distractor, neighbour);
      if (Math.min(markCorrelation, distractorCorrelation) < MIN_CORRELATION) continue;
      const product =
        markCorrelation +
        distractorCorrelation -
        computeDotProduct(mark, neighbour) -
        computeDotProduct(distractor, candidate);
      const norm =
        2 *
        Math.sqrt(
          (computeDissimilarity(mark, distractor) + EPSILON) *
            (computeDissimilarity(candidate, neighbour) + EPSILON),
        );
      weightedSum += (weight * product) / norm;
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}

/** Compares two poses in one frame where they differ. Tends to 1 if `first` matches the reference, -1 if `second` does. */
export function computePreference(frame: Pyramid, patchSet: PatchSet, first: Pose, second: Pose): number {
  const firstAppearance = sampleAppearance(frame, patchSet, first);
  const secondAppearance = sampleAppearance(frame, patchSet, second);
  let margin = 0;
  let maxMargin = EPSILON;
  for (const [index, patch] of patchSet.patches.entries()) {
    const firstValues = firstAppearance[index];
    const secondValues = secondAppearance[index];
    if (!firstValues || !secondValues) continue;
    const firstCorrelation = computeDotProduct(patch.values, firstValues);
    const secondCorrelation = computeDotProduct(patch.values, secondValues);
    if (Math.min(firstCorrelation, secondCorrelation) < MIN_CORRELATION) continue;
    const weight = computeDiscriminativeWeight(patch.weight, firstValues, secondValues);
    margin += weight * (firstCorrelation - secondCorrelation);
    maxMargin += weight * computeDissimilarity(firstValues, secondValues);
  }
  return margin / maxMargin;
}

/**
 * Tends to 1 if `pose` resembles the mark where the mark differs from `distractor`, and to -1 if it resembles the
 * distractor. Unlike `computeIdentityScore`, it does not need the distractor to be in view.
 */
export function computeResemblance(frame: Pyramid, pose: Pose, { patchSet, appearance }: Distractor): number {
  const candidateAppearance = sampleAppearance(frame, patchSet, pose);
  let margin = 0;
  let maxMargin = EPSILON;
  for (const [index, { values: mark, weight }] of patchSet.patches.entries()) {
    const distractor = appearance[index];
    const candidate = candidateAppearance[index];
    if (!distractor || !candidate) continue;
    margin += weight * (computeDotProduct(mark, candidate) - computeDotProduct(distractor, candidate));
    maxMargin += weight * computeDissimilarity(mark, distractor);
  }
  return margin / maxMargin;
}

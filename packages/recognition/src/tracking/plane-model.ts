import { composeTransforms, createTranslation, invertTransform, type Point } from '@nearhand/shared/marks';
import { alignPose } from './align-pose';
import {
  computeIdentityScore,
  computePreference,
  computeResemblance,
  createDistractor,
  type Distractor,
} from './distractors';
import { searchByKeypoints } from './keypoint-search';
import { scorePose, type Match } from './match-score';
import { computeMinEigenvalue, selectPatches, type PatchSet } from './patches';
import { getPoseDistance, isSameLocation, type Pose } from './pose';
import type { Pyramid } from './pyramid';
import { searchByTemplate } from './template-search';

const MAX_TEMPLATE_MATCHES = 40;
const MAX_DISTRACTORS = 4;
const MIN_DISTRACTOR_SCORE = 0.55;
const MIN_ALIAS_IDENTITY = 0.2;
const PREFILTER_PATCH_COUNT = 20;
const MIN_PREFILTER_SCORE = 0.4;
/** The best template matches bypass the prefilter. */
const UNFILTERED_MATCH_COUNT = 2;
const UNIFORM_PATCH_WEIGHT = 0.1;
const MIN_TRACKABLE_PATCHES = 12;
const MIN_TRACKABLE_EIGENVALUE = 0.05;

/** The appearance of the plane around `mark` in its reference frame, and the operations that locate it. */
export class PlaneModel {
  readonly referencePose: Pose;
  /** Units from the mark to the nearest distractor. Infinity without one. */
  readonly distractorDistance: number;
  private readonly coarsePatches: PatchSet;
  private readonly mediumPatches: PatchSet;
  private readonly finePatches: PatchSet;
  private readonly prefilterPatches: PatchSet;
  /** Coarse, then medium. */
  private readonly uniformPatchSets: PatchSet[];
  private readonly distractors: Distractor[];
  /** Distant parts that differ from their neighbours as the mark does, such as breaker 93 for breaker 63. */
  private readonly aliases: Distractor[];

  constructor(
    private readonly reference: Pyramid,
    private readonly mark: Point,
  ) {
    const referencePose = createTranslation(mark.x, mark.y);
    this.referencePose = referencePose;
    this.coarsePatches = selectPatches(reference, mark, {
      unitsPerPixel: 8,
      stridePixels: 6,
      nearCount: 24,
      farCount: 24,
    });
    this.mediumPatches = selectPatches(reference, mark, {
      unitsPerPixel: 4,
      stridePixels: 8,
      nearCount: 45,
      farCount: 55,
    });
    this.finePatches = selectPatches(reference, mark, {
      unitsPerPixel: 2,
      stridePixels: 8,
      nearCount: 150,
      farCount: 50,
    });
    this.prefilterPatches = {
      ...this.mediumPatches,
      patches: this.mediumPatches.patches.slice(0, PREFILTER_PATCH_COUNT),
    };
    this.uniformPatchSets = [this.coarsePatches, this.mediumPatches].map(({ unitsPerPixel, patches }) => ({
      unitsPerPixel,
      patches: patches.map((patch) => ({ ...patch, weight: UNIFORM_PATCH_WEIGHT })),
    }));

    const similarPoses = this.findByTemplate(reference, referencePose)
      .filter(
        ({ pose, localScore }) => localScore >= MIN_DISTRACTOR_SCORE && !isSameLocation(pose, referencePose),
      )
      .map(({ pose }) => pose)
      .sort((a, b) => getPoseDistance(a, referencePose) - getPoseDistance(b, referencePose));
    const toDistractor = (pose: Pose): Distractor => {
      const offset = composeTransforms(invertTransform(referencePose), this.refinePose(reference, pose));
      return createDistractor(reference, this.finePatches, referencePose, offset);
    };
    this.distractorDistance = similarPoses[0] ? getPoseDistance(similarPoses[0], referencePose) : Infinity;
    this.distractors = similarPoses.slice(0, MAX_DISTRACTORS).map(toDistractor);
    this.aliases = similarPoses
      .slice(MAX_DISTRACTORS)
      .map((pose) => ({ pose, identityScore: this.scoreIdentity(reference, pose) }))
      .filter(({ identityScore }) => identityScore >= MIN_ALIAS_IDENTITY)
      .sort((a, b) => b.identityScore - a.identityScore)
      .slice(0, MAX_DISTRACTORS)
      .map(({ pose }) => toDistractor(pose));
  }

  /** False on a textureless surface or a single straight edge, where drift would be undetectable. */
  get isTrackable(): boolean {
    const { patches } = this.mediumPatches;
    const sumComponent = (component: 'xx' | 'xy' | 'yy'): number =>
      patches.reduce((sum, patch) => sum + patch.weight * patch[component], 0);
    const minEigenvalue = computeMinEigenvalue(sumComponent('xx'), sumComponent('xy'), sumComponent('yy'));
    return patches.length >= MIN_TRACKABLE_PATCHES && minEigenvalue > MIN_TRACKABLE_EIGENVALUE;
  }

  /** Converges from an `initialPose` that is within a few units. */
  alignLocally(frame: Pyramid, initialPose: Pose): Match {
    return scorePose(frame, this.mediumPatches, alignPose(frame, this.mediumPatches, initialPose, 8));
  }

  /** Converges from an `initialPose` that is within about 20 units. */
  alignCoarseToFine(frame: Pyramid, initialPose: Pose): Match {
    return this.alignLocally(frame, alignPose(frame, this.coarsePatches, initialPose, 8));
  }

  /** Weights the whole frame equally, for when the mark's neighbourhood is occluded. */
  alignGlobally(frame: Pyramid, initialPose: Pose): Match {
    const pose = this.uniformPatchSets.reduce(
      (estimate, patchSet) => alignPose(frame, patchSet, estimate, 6),
      initialPose,
    );
    return scorePose(frame, this.mediumPatches, pose);
  }

  refinePose(frame: Pyramid, pose: Pose): Pose {
    return alignPose(frame, this.finePatches, pose, 3);
  }

  /** Every location in `frame` that resembles the plane at the rotation and scale of `priorPose`. */
  findByTemplate(frame: Pyramid, priorPose: Pose): Match[] {
    return searchByTemplate(this.reference, this.mark, priorPose, frame)
      .slice(0, MAX_TEMPLATE_MATCHES)
      .map((pose) => alignPose(frame, this.prefilterPatches, pose, 3))
      .filter(
        (pose, index) =>
          index < UNFILTERED_MATCH_COUNT ||
          scorePose(frame, this.prefilterPatches, pose).localScore >= MIN_PREFILTER_SCORE,
      )
      .map((pose) => this.alignLocally(frame, pose));
  }

  /** The most likely locations in `frame` at any rotation and scale. */
  findByKeypoints(frame: Pyramid): Match[] {
    return searchByKeypoints(this.reference, this.mark, frame).map((pose) =>
      this.alignCoarseToFine(frame, pose),
    );
  }

  /** Confidence, up to 1, that `pose` is at the marked part and not at a distractor. */
  scoreIdentity(frame: Pyramid, pose: Pose): number {
    return this.distractors.length > 0 ? computeIdentityScore(frame, pose, this.distractors) : 1;
  }

  /** Whether `pose` resembles one of the aliases more than it resembles the marked part. */
  isAlias(frame: Pyramid, pose: Pose): boolean {
    return this.aliases.some((alias) => computeResemblance(frame, pose, alias) < 0);
  }

  comparePoses(frame: Pyramid, first: Pose, second: Pose): number {
    return computePreference(frame, this.finePatches, first, second);
  }
}

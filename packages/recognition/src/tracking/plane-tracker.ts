import type { Point } from '@nearhand/shared/marks';
import type { Match } from './match-score';
import type { PlaneModel } from './plane-model';
import { getPoseDistance, getPosition, isSameLocation, movePose, type Pose } from './pose';
import type { Pyramid } from './pyramid';

interface Candidate extends Match {
  identityScore: number;
}

const ZERO_VELOCITY: Point = { x: 0, y: 0 };

// Thresholds on `Match` scores.
const MIN_DETECTION_SCORE = 0.6;
const STRONG_SCORE = 0.85;
/** The `globalScore` that keeps a continuous track while the mark's neighbourhood is occluded. */
const MIN_OCCLUDED_SCORE = { slowMotion: 0.3, fastMotion: 0.45 };
const MAX_SLOW_MOTION_UNITS = 20;
const UNOCCLUDED_SCORE = 0.8;
const MIN_VISIBLE_FRACTION = 0.35;
const MIN_SCORE_IMPROVEMENT = 0.05;
const MIN_WINNING_MARGIN = 0.15;

// Thresholds on `identityScore`.
const CONFIRMED_IDENTITY = 0.33;
/** Sufficient within `RECENT_LOSS_FRAMES` and `NEARBY_UNITS` of the last known position. */
const PROBABLE_IDENTITY = 0.18;
const REJECTED_IDENTITY = -0.1;
const RECENT_LOSS_FRAMES = 3;
const NEARBY_UNITS = 200;

// Thresholds on `identityScore` relative to its moving average, which depends on how legible the labels are.
const MIN_RELATIVE_IDENTITY = { tracking: 0.2, recovery: 0.8 };
/** Below this average the parts are indistinguishable, and only continuity identifies the mark. */
const MIN_INFORMATIVE_IDENTITY = 0.1;
const IDENTITY_SMOOTHING_FACTOR = 0.15;

const MAX_CONTINUOUS_MOTION_UNITS = 60;
const MOTION_UNCERTAINTY_DECAY = 0.7;
/** A confident track is still compared with the rest of the frame at this interval. */
const VERIFICATION_INTERVAL_FRAMES = 15;

function compareByScore(a: Match, b: Match): number {
  return b.localScore - a.localScore;
}

function isDetection({ localScore, visibleFraction }: Match): boolean {
  return localScore >= MIN_DETECTION_SCORE && visibleFraction >= MIN_VISIBLE_FRACTION;
}

/**
 * Tracks one plane from frame to frame. It reports a pose only when the track is continuous or the plane is
 * distinguishable from every similar location in the frame.
 */
export class PlaneTracker {
  private pose: Pose;
  private velocity = ZERO_VELOCITY;
  private lastScore = 1;
  private averageIdentity = 0;
  /** A decaying maximum of recent displacements, in units: the expected error of the motion prediction. */
  private motionUncertainty = 0;
  private framesSinceSearch = 0;
  private lostFrameCount = Infinity;

  constructor(private readonly model: PlaneModel) {
    this.pose = model.referencePose;
  }

  /** Units per frame. */
  get speed(): number {
    return Math.hypot(this.velocity.x, this.velocity.y);
  }

  /** Starts a continuous track at `pose`, inheriting the motion estimate of `predecessor`. */
  initializePose(pose: Pose, predecessor?: PlaneTracker): void {
    this.pose = pose;
    this.lostFrameCount = 0;
    this.velocity = predecessor?.velocity ?? ZERO_VELOCITY;
    this.motionUncertainty = predecessor?.motionUncertainty ?? 0;
  }

  /** Records camera motion of about `units` that is known from another sensor. */
  reportMotion(units: number): void {
    this.motionUncertainty = Math.max(this.motionUncertainty, units);
  }

  /** `tryReserveSearch` rations full-frame searches, which cost several times more than local alignment. */
  trackFrame(frame: Pyramid, tryReserveSearch: (isRecentLoss: boolean) => boolean): Pose | null {
    const tracked = this.lostFrameCount === 0 ? this.trackLocally(frame) : null;
    const isConfident =
      tracked !== null &&
      tracked.identityScore >= CONFIRMED_IDENTITY &&
      tracked.localScore >= Math.max(MIN_DETECTION_SCORE, STRONG_SCORE * this.lastScore);
    if (isConfident) this.framesSinceSearch += 1;
    const needsSearch = !isConfident || this.framesSinceSearch >= VERIFICATION_INTERVAL_FRAMES;
    const isRecentLoss = !tracked && this.lostFrameCount < RECENT_LOSS_FRAMES;
    const result = needsSearch && tryReserveSearch(isRecentLoss) ? this.searchFrame(frame, tracked) : tracked;
    if (result) this.acceptCandidate(result);
    else this.lostFrameCount += 1;
    return result?.pose ?? null;
  }

  private acceptCandidate({ pose, localScore, identityScore }: Candidate): void {
    if (localScore >= STRONG_SCORE) {
      this.averageIdentity += IDENTITY_SMOOTHING_FACTOR * (identityScore - this.averageIdentity);
    }
    if (this.lostFrameCount === 0) {
      const [from, to] = [getPosition(this.pose), getPosition(pose)];
      this.velocity = { x: to.x - from.x, y: to.y - from.y };
    } else {
      this.velocity = ZERO_VELOCITY;
      // Verify a recovered track again soon, when more of the scene is in view.
      this.framesSinceSearch = VERIFICATION_INTERVAL_FRAMES - 2;
    }
    this.motionUncertainty = Math.max(
      MOTION_UNCERTAINTY_DECAY * this.motionUncertainty,
      getPoseDistance(this.pose, pose) / 2,
    );
    this.pose = pose;
    this.lastScore = localScore;
    this.lostFrameCount = 0;
  }

  private toCandidate(frame: Pyramid, match: Match): Candidate {
    const pose =
      match.localScore >= MIN_DETECTION_SCORE ? this.model.refinePose(frame, match.pose) : match.pose;
    return { ...match, pose, identityScore: this.model.scoreIdentity(frame, pose) };
  }

  /** Tries the alignment methods in order of cost until one matches well. */
  private alignNearPrediction(frame: Pyramid, predictedPose: Pose): Match {
    const localMatch = this.model.alignLocally(frame, predictedPose);
    if (localMatch.localScore >= STRONG_SCORE) return localMatch;
    const coarseMatch = this.model.alignCoarseToFine(frame, predictedPose);
    const best = coarseMatch.localScore > localMatch.localScore ? coarseMatch : localMatch;
    if (best.localScore >= MIN_DETECTION_SCORE) return best;
    const globalMatch = this.model.alignGlobally(frame, predictedPose);
    return globalMatch.localScore + globalMatch.globalScore > best.localScore + best.globalScore
      ? globalMatch
      : best;
  }

  private trackLocally(frame: Pyramid): Candidate | null {
    const { x, y } = getPosition(this.pose);
    const predictedPose = movePose(this.pose, { x: x + this.velocity.x, y: y + this.velocity.y });
    const candidate = this.toCandidate(frame, this.alignNearPrediction(frame, predictedPose));
    const motion = getPoseDistance(candidate.pose, predictedPose) + this.motionUncertainty;
    const minGlobalScore = MIN_OCCLUDED_SCORE[motion > MAX_SLOW_MOTION_UNITS ? 'fastMotion' : 'slowMotion'];
    if (candidate.localScore < MIN_DETECTION_SCORE && candidate.globalScore < minGlobalScore) return null;
    // Small motion cannot reach a distractor, so the identity only has to be unrejected.
    if (motion < Math.min(MAX_CONTINUOUS_MOTION_UNITS, this.model.distractorDistance / 3)) {
      return this.isIdentityRejected(candidate) ? null : candidate;
    }
    return candidate.identityScore >= CONFIRMED_IDENTITY && candidate.localScore >= MIN_DETECTION_SCORE
      ? candidate
      : null;
  }

  private isIdentityRejected({ localScore, identityScore }: Candidate): boolean {
    const isInformative = localScore >= UNOCCLUDED_SCORE && this.averageIdentity >= MIN_INFORMATIVE_IDENTITY;
    return (
      identityScore <=
      (isInformative ? MIN_RELATIVE_IDENTITY.tracking * this.averageIdentity : REJECTED_IDENTITY)
    );
  }

  /** Among similar parts, a match further away than the camera can have moved is one of the other parts. */
  private isReachable({ pose }: Match): boolean {
    if (this.model.distractorDistance === Infinity || this.lostFrameCount >= RECENT_LOSS_FRAMES) return true;
    return getPoseDistance(pose, this.pose) < NEARBY_UNITS * (this.lostFrameCount + 1);
  }

  /** Distinct detections in the whole frame, best first. */
  private findDetections(frame: Pyramid, tracked: Candidate | null): Match[] {
    const matches = this.model.findByTemplate(frame, tracked?.pose ?? this.pose).filter(isDetection);
    if (!tracked && matches.every(({ localScore }) => localScore < STRONG_SCORE)) {
      const [best] = this.model.findByKeypoints(frame).filter(isDetection).sort(compareByScore);
      if (best) matches.push(best, ...this.model.findByTemplate(frame, best.pose).filter(isDetection));
    }
    matches.sort(compareByScore);
    return matches.filter(
      ({ pose }, index) => matches.findIndex((other) => isSameLocation(other.pose, pose)) === index,
    );
  }

  private isClearlyBetter(frame: Pyramid, a: Candidate, b: Candidate): boolean {
    const margin =
      this.model.comparePoses(frame, a.pose, b.pose) +
      (a.identityScore - b.identityScore) +
      (a.localScore - b.localScore);
    return margin > MIN_WINNING_MARGIN;
  }

  private searchFrame(frame: Pyramid, tracked: Candidate | null): Candidate | null {
    this.framesSinceSearch = 0;
    const isRecentLoss = this.lostFrameCount < RECENT_LOSS_FRAMES;
    const detections = this.findDetections(frame, tracked);
    // Even a distractor gives the current rotation and scale, which is the prior for the next search.
    if (!isRecentLoss && detections[0]) this.pose = detections[0].pose;

    const isAlternative = ({ pose, localScore }: Match): boolean =>
      !tracked ||
      !isSameLocation(pose, tracked.pose) ||
      localScore > tracked.localScore + MIN_SCORE_IMPROVEMENT;
    const isIdentified = ({ identityScore, pose }: Candidate): boolean => {
      const isNearby = isRecentLoss && getPoseDistance(pose, this.pose) < NEARBY_UNITS;
      if (isNearby) return identityScore >= PROBABLE_IDENTITY;
      return (
        identityScore >= Math.max(CONFIRMED_IDENTITY, MIN_RELATIVE_IDENTITY.recovery * this.averageIdentity)
      );
    };
    const candidates = detections
      .filter((match) => isAlternative(match) && this.isReachable(match))
      .filter(({ pose }) => this.model.scoreIdentity(frame, pose) >= PROBABLE_IDENTITY / 2)
      .map((match) => this.toCandidate(frame, match))
      .filter(({ pose }) => !this.model.isAlias(frame, pose));
    const winner = candidates.find(
      (candidate) =>
        isIdentified(candidate) &&
        candidates.every((other) => other === candidate || this.isClearlyBetter(frame, candidate, other)),
    );
    if (!winner || !tracked) return winner ?? tracked;
    return isSameLocation(winner.pose, tracked.pose) || this.isClearlyBetter(frame, winner, tracked)
      ? winner
      : tracked;
  }
}

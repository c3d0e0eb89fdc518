import {
  composeTransforms,
  createScaling,
  invertTransform,
  type Homography,
  type Poses,
  type TrackingTarget,
} from '@nearhand/shared/marks';
import { PlaneModel } from './plane-model';
import { PlaneTracker } from './plane-tracker';
import { buildPyramid, FRAME_UNITS, type GrayImage, type Pyramid } from './pyramid';

interface Track {
  target: TrackingTarget;
  /** Null when the plane is not trackable. */
  tracker: PlaneTracker | null;
  /** From normalised reference coordinates to plane coordinates. */
  referenceToPlane: Homography;
  /** From normalised reference coordinates to units of the latest frame. Null while lost. */
  referenceToFrame: Homography | null;
  lastSearchFrameIndex: number;
}

/** Full-frame searches are scheduled round-robin within these budgets, which bounds the time per frame. */
const MAX_SEARCHES_PER_FRAME = { recentLoss: 3, default: 1 };
const CAMERA_FIELD_OF_VIEW_DEGREES = 65;
const MIN_FRAMES_PER_SECOND = 8;
/** The assumed delay from a camera frame to the arrival of a remote mark drawn on it: 0.5 s at 30 fps. */
const TRANSIT_FRAME_COUNT = 15;

function isSameTarget(a: TrackingTarget, b: TrackingTarget): boolean {
  return a.frameId === b.frameId && a.point.x === b.point.x && a.point.y === b.point.y;
}

/** Tracks any number of targets through one video, each on its own plane. */
export class MarkTracker {
  private readonly references = new Map<string, Pyramid>();
  private readonly tracks = new Map<string, Track>();
  private targets: readonly TrackingTarget[] = [];
  private frameIndex = 0;

  get untrackableIds(): string[] {
    return [...this.tracks.values()].filter(({ tracker }) => !tracker).map(({ target }) => target.id);
  }

  get isIdle(): boolean {
    return this.targets.length === this.untrackableIds.length;
  }

  /** A target starts tracking once its reference frame is known, through `addReference` or `trackFrame`. */
  setTargets(targets: readonly TrackingTarget[]): void {
    this.targets = targets;
    for (const [id, track] of this.tracks) {
      const target = targets.find((candidate) => candidate.id === id);
      if (!target || (!track.tracker && !isSameTarget(target, track.target))) this.tracks.delete(id);
    }
    for (const frameId of this.references.keys()) {
      if (!targets.some((target) => target.frameId === frameId)) this.references.delete(frameId);
    }
  }

  addReference(frameId: string, image: GrayImage): void {
    this.references.set(frameId, buildPyramid(image));
  }

  reportRotation(degreesPerSecond: number): void {
    const unitsPerFrame =
      (degreesPerSecond / MIN_FRAMES_PER_SECOND) * (FRAME_UNITS / CAMERA_FIELD_OF_VIEW_DEGREES);
    for (const { tracker } of this.tracks.values()) tracker?.reportMotion(unitsPerFrame);
  }

  /** Locates the targets in the next video frame, which also becomes the reference for each of `referenceIds`. */
  trackFrame(image: GrayImage, referenceIds: readonly string[] = []): Poses {
    const frame = buildPyramid(image);
    this.frameIndex += 1;
    for (const frameId of referenceIds) this.references.set(frameId, frame);
    for (const target of this.targets) this.ensureTrack(target, frame);

    const unitsToNormalized = createScaling(1 / frame.width, 1 / frame.height);
    const poses: Poses = {};
    let searchCount = 0;
    for (const track of [...this.tracks.values()].sort(
      (a, b) => a.lastSearchFrameIndex - b.lastSearchFrameIndex,
    )) {
      const pose = track.tracker?.trackFrame(frame, (isRecentLoss) => {
        if (searchCount >= MAX_SEARCHES_PER_FRAME[isRecentLoss ? 'recentLoss' : 'default']) return false;
        searchCount += 1;
        track.lastSearchFrameIndex = this.frameIndex;
        return true;
      });
      track.referenceToFrame = pose ? composeTransforms(pose, track.referenceToPlane) : null;
      poses[track.target.id] =
        track.referenceToFrame && composeTransforms(unitsToNormalized, track.referenceToFrame);
    }
    return poses;
  }

  private ensureTrack(target: TrackingTarget, frame: Pyramid): void {
    const reference = this.references.get(target.frameId);
    const previous = this.tracks.get(target.id);
    if (!reference || (previous && isSameTarget(previous.target, target))) return;
    const model = new PlaneModel(reference, {
      x: target.point.x * reference.width,
      y: target.point.y * reference.height,
    });
    const referenceToPlane = composeTransforms(
      invertTransform(model.referencePose),
      createScaling(reference.width, reference.height),
    );
    const tracker = model.isTrackable ? new PlaneTracker(model) : null;
    if (previous?.tracker && previous.referenceToFrame) {
      // The target's point or reference frame changed: continue from its last pose.
      tracker?.initializePose(
        composeTransforms(previous.referenceToFrame, invertTransform(referenceToPlane)),
        previous.tracker,
      );
      // A provisional pose is off by however far the camera moved while the mark was in transit.
      if (previous.target.frameId !== target.frameId)
        tracker?.reportMotion(previous.tracker.speed * TRANSIT_FRAME_COUNT);
    } else if (reference === frame) {
      tracker?.initializePose(model.referencePose);
    }
    this.tracks.set(target.id, {
      target,
      tracker,
      referenceToPlane,
      referenceToFrame: null,
      lastSearchFrameIndex: 0,
    });
  }
}

import { z } from 'zod';
import { idSchema } from '../core';
import {
  combineUnsubscribes,
  getAnchorPoint,
  hasSameItems,
  IDENTITY,
  invertTransform,
  isAnnotationCleared,
  ObservableValue,
  projectPoint,
  StrokeRecorder,
  type Annotation,
  type EncodedFrame,
  type Homography,
  type Mark,
  type Poses,
  type TrackingTarget,
  type Unsubscribe,
} from '../marks';
import { createCallRecord } from './call-context';
import type { CallMarks } from './call-marks';
import { EMPTY_SCENE, positionMarks, type Scene } from './scene';
import { createTopic, type Topic } from './topic';
import { TrackerClient } from './tracker-client';

/** Only the newest annotations are tracked. Older ones remain available on their reference frames. */
export const MAX_TRACKED_ANNOTATIONS = 12;

const trackingHintSchema = z.union([
  z.object({ subjectId: idSchema, markId: idSchema, point: z.object({ x: z.number(), y: z.number() }) }),
  z.object({ subjectId: idSchema, degreesPerSecond: z.number().min(0).max(5000) }),
]);
type TrackingHint = z.infer<typeof trackingHintSchema>;

/** The target of a local stroke that is not saved yet. */
interface LocalTarget extends TrackingTarget {
  /** Resolves to null when the capture fails. */
  capture: Promise<EncodedFrame | null> | null;
  lastPose: Homography;
  /** Set from pointer-up until `capture` resolves. */
  finishedMark: Mark | null;
}

/**
 * The annotations on one participant's video. Devices share each mark and its reference frame, and every device
 * tracks the marks in the video that it displays, so network latency never offsets a mark from its image.
 */
export class VideoAnnotator {
  readonly scene = new ObservableValue<Scene>(EMPTY_SCENE);
  /** The subject's annotations that are not cleared, oldest first. */
  readonly annotations = new ObservableValue<readonly Annotation[]>([]);
  readonly recorder: StrokeRecorder;
  private readonly tracker: TrackerClient;
  private readonly hintTopic: Topic<TrackingHint>;
  private readonly localTargets = new Map<string, LocalTarget>();
  /**
   * On a slow link the author's reference frame takes seconds to arrive. Until then a remote mark is tracked
   * against the local frame that was displayed when its hint arrived.
   */
  private readonly provisionalTargets = new Map<string, TrackingTarget>();

  constructor(
    private readonly call: CallMarks,
    readonly subjectId: string,
  ) {
    this.tracker = new TrackerClient(call.context, subjectId);
    this.hintTopic = createTopic(call.context, 'marks.hint', trackingHintSchema);
    this.recorder = new StrokeRecorder({
      generateId: call.context.generateId,
      onFinish: (mark) => void this.finishMark(mark),
      toReferencePoint: (markId, point) =>
        projectPoint(invertTransform(this.localTargets.get(markId)?.lastPose ?? IDENTITY), point),
    });
  }

  startTracking(): Unsubscribe {
    const { annotations, view, frameCache, input } = this.call;
    const unsubscribe = combineUnsubscribes(
      () => this.recorder.cancelStroke(),
      this.tracker.startWorker(),
      this.hintTopic.subscribe((hint) => this.handleHint(hint)),
      this.recorder.draft.subscribe(() => this.handleDraftChange()),
      this.tracker.state.subscribe(() => this.handleTrackingChange()),
      input.remoteStrokes.subscribe(() => this.updateTargets()),
      annotations.items.subscribe(() => this.updateTargets()),
      view.state.subscribe(() => this.updateTargets()),
      frameCache.frames.subscribe(() => this.updateTargets()),
    );
    this.updateTargets();
    return unsubscribe;
  }

  /** Identifies the displayed image to `InputStream`. */
  get canvasId(): string {
    return this.frozenFrameId ?? this.subjectId;
  }

  undoOwnAnnotation(): void {
    const ownAnnotations = this.annotations
      .get()
      .filter(({ authorId }) => authorId === this.call.context.user.id);
    this.call.annotations.removeOwnItems(ownAnnotations.slice(-1));
  }

  /** Shows the current frame to all participants, with the tracked marks at their current positions. */
  async freezeVideo(): Promise<void> {
    const frameId = this.call.context.generateId();
    const frame = await this.captureFrame(frameId);
    if (!frame) return;
    const poses: Record<string, Homography> = {};
    for (const [id, pose] of Object.entries(this.tracker.state.get().poses)) {
      if (pose) poses[id] = pose;
    }
    this.call.frameCache.publishFrame(frameId, this.subjectId, frame);
    this.call.view.setFrozenFrame(frameId, poses);
  }

  /** Called on the subject's own device with its gyroscope's rotation rate. */
  reportRotation(degreesPerSecond: number): void {
    this.tracker.reportRotation(degreesPerSecond);
    this.hintTopic.publish({ subjectId: this.subjectId, degreesPerSecond });
  }

  private get frozenFrameId(): string | null {
    const { frameId } = this.call.view.state.get().freeze;
    const frame = frameId ? this.call.frameCache.getFrame(frameId) : undefined;
    return frame && frame.subjectId !== this.subjectId ? null : frameId;
  }

  private captureFrame(frameId: string): Promise<EncodedFrame | null> {
    return this.tracker.captureFrame(frameId).catch((error: unknown) => {
      this.call.context.onError(error);
      return null;
    });
  }

  private addLocalTarget({ id, shape }: Mark): LocalTarget {
    const point = getAnchorPoint(shape);
    const frameId = this.call.context.generateId();
    const target: LocalTarget = { id, point, frameId, capture: null, lastPose: IDENTITY, finishedMark: null };
    this.localTargets.set(id, target);
    this.hintTopic.publish({ subjectId: this.subjectId, markId: id, point });
    // The worker must have the target before it captures the frame, to track it from that frame on.
    this.updateTargets();
    target.capture = this.captureFrame(frameId);
    return target;
  }

  private getUnsavedMarks(): Mark[] {
    return [...this.localTargets.values()].flatMap(({ finishedMark }) => finishedMark ?? []);
  }

  private handleDraftChange(): void {
    const draft = this.recorder.draft.get();
    this.call.input.sendDraft(draft ?? this.getUnsavedMarks().at(-1) ?? null, this.canvasId);
    if (!draft) {
      for (const { id, finishedMark } of this.localTargets.values()) {
        if (!finishedMark) this.localTargets.delete(id);
      }
      return this.updateTargets();
    }
    // An arrow is anchored at pointer-up, where its tip is. Other shapes are anchored at pointer-down.
    const needsTarget =
      !this.frozenFrameId && draft.shape.kind !== 'arrow' && !this.localTargets.has(draft.id);
    if (needsTarget) this.addLocalTarget(draft);
    else this.updateScene();
  }

  private async finishMark(mark: Mark): Promise<void> {
    const existingTarget = this.localTargets.get(mark.id);
    if (!existingTarget && this.frozenFrameId) return this.saveAnnotation(mark, this.frozenFrameId, false);
    const target = existingTarget ?? this.addLocalTarget(mark);
    target.finishedMark = mark;
    const frame = await target.capture;
    if (frame) {
      const { isAvailable, untrackableIds } = this.tracker.state.get();
      const isAnchored = isAvailable && !untrackableIds.includes(mark.id);
      this.saveAnnotation(mark, target.frameId, isAnchored);
      if (!isAnchored) this.call.view.setFrozenFrame(target.frameId);
      this.call.frameCache.publishFrame(target.frameId, this.subjectId, frame);
    }
    this.localTargets.delete(mark.id);
    if (!this.recorder.draft.get()) this.call.input.sendDraft(null, this.canvasId);
    this.updateTargets();
  }

  private saveAnnotation({ id, shape }: Mark, frameCaptureId: string, isAnchored: boolean): void {
    const { annotations, context } = this.call;
    annotations.addItem({
      ...createCallRecord(context, id, annotations.getNextTimestamp()),
      ...shape,
      authorName: context.user.name,
      subjectId: this.subjectId,
      frameCaptureId,
      anchor: isAnchored ? { ...getAnchorPoint(shape), z: 0 } : null,
    });
  }

  private handleHint(hint: TrackingHint): void {
    if (hint.subjectId !== this.subjectId) return;
    if ('degreesPerSecond' in hint) return this.tracker.reportRotation(hint.degreesPerSecond);
    const frameId = this.call.context.generateId();
    this.provisionalTargets.set(hint.markId, { id: hint.markId, frameId, point: hint.point });
    this.updateTargets();
    this.tracker.captureLocalReference(frameId);
  }

  private handleTrackingChange(): void {
    const { poses, isAvailable } = this.tracker.state.get();
    for (const target of this.localTargets.values()) target.lastPose = poses[target.id] ?? target.lastPose;
    if (isAvailable) this.updateScene();
    else this.updateTargets();
  }

  /** Recomputes the active annotations, requests their reference frames and updates the tracker. */
  private updateTargets(): void {
    const { view, frameCache } = this.call;
    const annotations = this.call.annotations.items
      .get()
      .filter(
        (annotation) =>
          annotation.subjectId === this.subjectId && !isAnnotationCleared(annotation, view.state.get()),
      );
    if (!hasSameItems(annotations, this.annotations.get())) this.annotations.set(annotations);

    const tracked = annotations.slice(-MAX_TRACKED_ANNOTATIONS);
    if (this.frozenFrameId) frameCache.requestFrame(this.frozenFrameId, false);
    for (const { id, frameCaptureId } of tracked)
      frameCache.requestFrame(frameCaptureId, this.provisionalTargets.has(id));
    const newlyReceived = this.pruneProvisionalTargets().at(-1);

    const targets = new Map<string, TrackingTarget>();
    for (const annotation of tracked) {
      const { id, frameCaptureId } = annotation;
      targets.set(id, { id, frameId: frameCaptureId, point: getAnchorPoint(annotation) });
    }
    for (const { id, frameId, point } of [
      ...this.provisionalTargets.values(),
      ...this.localTargets.values(),
    ]) {
      targets.set(id, { id, frameId, point });
    }
    this.tracker.setTargets([...targets.values()], frameCache.frames.get());
    this.updateScene();

    // A device that cannot track freezes the view for everyone, so the author knows what this participant sees.
    if (newlyReceived && !this.tracker.state.get().isAvailable && !this.frozenFrameId) {
      view.setFrozenFrame(newlyReceived.frameCaptureId);
    }
  }

  /** Drops provisional targets that were cancelled or whose reference frame arrived. Returns the latter's annotations. */
  private pruneProvisionalTargets(): Annotation[] {
    const { frameCache, input } = this.call;
    const received: Annotation[] = [];
    for (const id of this.provisionalTargets.keys()) {
      const annotation = this.annotations.get().find((candidate) => candidate.id === id);
      const isReceived =
        annotation !== undefined && frameCache.getFrame(annotation.frameCaptureId) !== undefined;
      const isCancelled = !annotation && !input.remoteStrokes.get().some((stroke) => stroke.id === id);
      if (isReceived) received.push(annotation);
      if (isReceived || isCancelled) this.provisionalTargets.delete(id);
    }
    return received;
  }

  private getFrozenPoses(): Poses {
    const poses: Poses = { ...this.call.view.state.get().freeze.poses };
    for (const { id, frameCaptureId } of this.annotations.get()) {
      if (frameCaptureId === this.frozenFrameId) poses[id] = IDENTITY;
    }
    return poses;
  }

  private getLivePoses(): Poses {
    // A new target is untransformed until the tracker's first report on it.
    const newIds = [...this.provisionalTargets.keys(), ...this.localTargets.keys()];
    return { ...Object.fromEntries(newIds.map((id) => [id, IDENTITY])), ...this.tracker.state.get().poses };
  }

  private updateScene(): void {
    const { frozenFrameId, canvasId } = this;
    const draft = this.recorder.draft.get();
    const remoteStrokes = this.call.input.remoteStrokes
      .get()
      .filter((stroke) => stroke.canvasId === canvasId);
    const marks = positionMarks({
      annotations: this.annotations.get(),
      drafts: [...remoteStrokes, ...this.getUnsavedMarks(), ...(draft ? [draft] : [])],
      poses: frozenFrameId ? this.getFrozenPoses() : this.getLivePoses(),
      provisionalIds: new Set(this.provisionalTargets.keys()),
    });
    const frozenFrame = frozenFrameId ? (this.call.frameCache.getFrame(frozenFrameId) ?? null) : null;
    this.scene.set({ ...marks, isFrozen: frozenFrameId !== null, frozenFrame });
  }
}

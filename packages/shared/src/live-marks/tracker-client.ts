import type { FrameWorker } from '../calls';
import { AppError } from '../core';
import {
  ObservableValue,
  type EncodedFrame,
  type Poses,
  type TrackerCommand,
  type TrackerReport,
  type TrackingTarget,
  type Unsubscribe,
} from '../marks';
import type { CallContext } from './call-context';

/** Poses older than this are discarded, because the video has stopped or the worker has stalled. */
const POSE_TTL_MS = 2000;
const CAPTURE_TIMEOUT_MS = 8000;

interface TrackingState {
  poses: Poses;
  untrackableIds: readonly string[];
  /** False after the worker fails, for example in a web view without OffscreenCanvas. */
  isAvailable: boolean;
}

/** The app's side of the worker that tracks marks in one participant's video. */
export class TrackerClient {
  readonly state = new ObservableValue<TrackingState>({ poses: {}, untrackableIds: [], isAvailable: true });
  /** Resolves to null when the worker cannot be opened. Commands chain on it, which preserves their order. */
  private worker: Promise<FrameWorker | null> = Promise.resolve(null);
  private readonly pendingCaptures = new Map<string, (frame: EncodedFrame | Promise<EncodedFrame>) => void>();
  /** The reference frames that the worker holds. */
  private referenceIds = new Set<string>();
  private serializedTargets = '';
  private poseExpiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: CallContext,
    private readonly subjectId: string,
  ) {}

  startWorker(): Unsubscribe {
    const opening = this.context.openTracker(this.subjectId).catch(() => {
      this.handleReport({ type: 'error' });
      return null;
    });
    const subscription = opening.then((worker) =>
      worker?.subscribe((report) => this.handleReport(report as TrackerReport)),
    );
    this.worker = opening;
    this.referenceIds.clear();
    this.serializedTargets = '';
    return () => {
      this.worker = Promise.resolve(null);
      clearTimeout(this.poseExpiryTimer);
      void subscription.then((unsubscribe) => unsubscribe?.());
      void opening.then((worker) => worker?.close());
      this.resolveCapturesFromSession();
    };
  }

  /** Makes the next video frame the reference `frameId`, without encoding it. */
  captureLocalReference(frameId: string): void {
    this.referenceIds.add(frameId);
    this.postCommand({ type: 'capture-frame', frameId, encode: false });
  }

  /** Makes the next video frame the reference `frameId` and resolves to its JPEG. */
  captureFrame(frameId: string): Promise<EncodedFrame> {
    if (!this.state.get().isAvailable) return this.grabSessionFrame();
    this.referenceIds.add(frameId);
    this.postCommand({ type: 'capture-frame', frameId, encode: true });
    return new Promise((resolve, reject) => {
      this.pendingCaptures.set(frameId, resolve);
      setTimeout(() => {
        if (this.pendingCaptures.delete(frameId)) reject(new AppError('unavailable', 'marks.errors.noVideo'));
      }, CAPTURE_TIMEOUT_MS);
    });
  }

  /** Replaces the targets and sends each reference frame that the worker lacks and `frames` holds. */
  setTargets(targets: TrackingTarget[], frames: ReadonlyMap<string, EncodedFrame>): void {
    const serializedTargets = JSON.stringify(targets);
    if (serializedTargets !== this.serializedTargets) this.postCommand({ type: 'set-targets', targets });
    this.serializedTargets = serializedTargets;
    const frameIds = targets.map(({ frameId }) => frameId);
    this.referenceIds = new Set(frameIds.filter((frameId) => this.referenceIds.has(frameId)));
    for (const frameId of frameIds) {
      const frame = frames.get(frameId);
      if (!frame || this.referenceIds.has(frameId)) continue;
      this.referenceIds.add(frameId);
      this.postCommand({ type: 'add-reference', frameId, frame });
    }
  }

  reportRotation(degreesPerSecond: number): void {
    this.postCommand({ type: 'report-rotation', degreesPerSecond });
  }

  private postCommand(command: TrackerCommand): void {
    if (this.state.get().isAvailable) void this.worker.then((worker) => worker?.post(command));
  }

  private handleReport(report: TrackerReport): void {
    if (!this.state.get().isAvailable) return;
    if (report.type === 'poses') {
      this.state.set({ poses: report.poses, untrackableIds: report.untrackableIds, isAvailable: true });
      clearTimeout(this.poseExpiryTimer);
      this.poseExpiryTimer = setTimeout(() => this.expirePoses(), POSE_TTL_MS);
    } else if (report.type === 'frame-captured') {
      this.pendingCaptures.get(report.frameId)?.(report.frame);
      this.pendingCaptures.delete(report.frameId);
    } else {
      this.state.set({ poses: {}, untrackableIds: [], isAvailable: false });
      this.resolveCapturesFromSession();
    }
  }

  private expirePoses(): void {
    const state = this.state.get();
    this.state.set({ ...state, poses: Object.fromEntries(Object.keys(state.poses).map((id) => [id, null])) });
  }

  private resolveCapturesFromSession(): void {
    for (const resolve of this.pendingCaptures.values()) resolve(this.grabSessionFrame());
    this.pendingCaptures.clear();
  }

  private async grabSessionFrame(): Promise<EncodedFrame> {
    const { uri, width, height } = await this.context.session.grabFrame(this.subjectId);
    return { width, height, jpegBase64: uri.slice(uri.indexOf(',') + 1) };
  }
}

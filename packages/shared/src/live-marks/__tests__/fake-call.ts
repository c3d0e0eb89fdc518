import { vi } from 'vitest';
import type { MediaSession, PeerMessage } from '../../calls';
import {
  IDENTITY,
  type Annotation,
  type FrameCapture,
  type Homography,
  type ParticipantView,
  type StrokeRecorder,
  type TrackerCommand,
  type TrackerReport,
  type TrackingTarget,
  type WhiteboardItem,
} from '../../marks';
import type { RecordStore } from '../call-context';
import { CallMarks } from '../call-marks';
import { VideoAnnotator } from '../video-annotator';

/** Answers frame captures at once. Tests report later poses through `reportPose`. */
class FakeTrackerWorker {
  targets: TrackingTarget[] = [];
  isSurfaceTrackable = true;
  hasVideo = true;
  private listener: (report: TrackerReport) => void = () => undefined;

  post(message: unknown) {
    const command = message as TrackerCommand;
    if (command.type === 'set-targets') this.targets = command.targets;
    if (command.type !== 'capture-frame' || !this.hasVideo) return;
    this.reportPose(this.isSurfaceTrackable ? IDENTITY : null);
    const frame = { width: 640, height: 480, jpegBase64: 'AAAA' };
    if (command.encode) this.listener({ type: 'frame-captured', frameId: command.frameId, frame });
  }

  reportPose(pose: Homography | null) {
    const ids = this.targets.map(({ id }) => id);
    const poses = Object.fromEntries(ids.map((id) => [id, pose]));
    this.listener({ type: 'poses', poses, untrackableIds: this.isSurfaceTrackable ? [] : ids });
  }

  subscribe(listener: (report: unknown) => void) {
    this.listener = listener;
    return () => undefined;
  }

  close() {}
}

function createRecordStore<Item extends { id: string }>(records: Map<string, Item>): RecordStore<Item> {
  return {
    saveRecord: async (item) => void records.set(item.id, item),
    deleteRecords: async (ids) => ids.forEach((id) => records.delete(id)),
  };
}

/** An in-memory call whose data channel delivers only on `deliverMessages`. Requires fake timers. */
export class FakeCall {
  readonly annotations = new Map<string, Annotation>();
  readonly boardItems = new Map<string, WhiteboardItem>();
  readonly frames = new Map<string, FrameCapture>();
  readonly views = new Map<string, ParticipantView>();
  readonly queuedMessages: PeerMessage[] = [];
  readonly errors: unknown[] = [];
  private readonly listeners = new Set<{ userId: string; listener: (message: PeerMessage) => void }>();
  private idCount = 0;

  join(userId: string, { hasTracker = true } = {}) {
    const worker = new FakeTrackerWorker();
    const subscribe = (_event: 'message', listener: (message: PeerMessage) => void) => {
      const entry = { userId, listener };
      this.listeners.add(entry);
      return () => void this.listeners.delete(entry);
    };
    const marks = new CallMarks({
      orgId: 'org',
      callId: 'call',
      user: { id: userId, name: userId },
      session: {
        on: subscribe as MediaSession['on'],
        send: async (topic, payload) =>
          void this.queuedMessages.push({ topic, payload: structuredClone(payload), fromId: userId }),
        grabFrame: async () => ({
          uri: 'data:image/jpeg;base64,BBBB',
          mimeType: 'image/jpeg',
          width: 640,
          height: 480,
        }),
      },
      stores: {
        annotations: createRecordStore(this.annotations),
        boardItems: createRecordStore(this.boardItems),
        saveView: createRecordStore(this.views).saveRecord,
        saveFrame: createRecordStore(this.frames).saveRecord,
        watchFrame: (frameId, listener) => {
          const frame = this.frames.get(frameId);
          if (frame) queueMicrotask(() => listener(frame));
          return () => undefined;
        },
      },
      openTracker: () =>
        hasTracker ? Promise.resolve(worker) : Promise.reject(new Error('Worker is unavailable')),
      generateId: () => `id${++this.idCount}`,
      getTime: Date.now,
      onError: (error) => this.errors.push(error),
    });
    const annotator = new VideoAnnotator(marks, 'technician');
    marks.startSync();
    annotator.startTracking();
    this.loadStoredRecords(marks);
    return { marks, annotator, worker };
  }

  loadStoredRecords(marks: CallMarks) {
    marks.view.applyViews([...this.views.values()]);
    marks.annotations.setStoredItems([...this.annotations.values()]);
    marks.board.records.setStoredItems([...this.boardItems.values()]);
  }

  /** Delivers until the channel is idle. Messages on `droppedTopic` are lost. */
  async deliverMessages(droppedTopic?: string) {
    await vi.advanceTimersByTimeAsync(1);
    for (let message = this.queuedMessages.shift(); message; message = this.queuedMessages.shift()) {
      for (const { userId, listener } of this.listeners) {
        if (userId !== message.fromId && message.topic !== droppedTopic) listener(message);
      }
      await vi.advanceTimersByTimeAsync(1);
    }
  }
}

export function drawArrow(recorder: StrokeRecorder) {
  recorder.beginStroke('arrow', 'red', { x: 0.2, y: 0.2 });
  recorder.extendStroke({ x: 0.5, y: 0.5 });
  recorder.endStroke();
}

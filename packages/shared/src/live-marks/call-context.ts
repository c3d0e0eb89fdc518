import type { FrameWorker, MediaSession } from '../calls';
import {
  MARKS_FORMAT_VERSION,
  type Annotation,
  type CallRecord,
  type FrameCapture,
  type ParticipantView,
  type Unsubscribe,
  type WhiteboardItem,
} from '../marks';

export interface RecordStore<Item> {
  saveRecord(item: Item): Promise<void>;
  deleteRecords(ids: readonly string[]): Promise<void>;
}

export interface MarkStores {
  annotations: RecordStore<Annotation>;
  boardItems: RecordStore<WhiteboardItem>;
  saveView(view: ParticipantView): Promise<void>;
  saveFrame(frame: FrameCapture): Promise<void>;
  /** Calls `listener` once the frame `frameId` exists in the store. */
  watchFrame(frameId: string, listener: (frame: FrameCapture) => void): Unsubscribe;
}

/** One participant's identity in one call, and the platform services that marks depend on. */
export interface CallContext {
  orgId: string;
  callId: string;
  user: { id: string; name: string };
  session: Pick<MediaSession, 'send' | 'on' | 'grabFrame'>;
  stores: MarkStores;
  openTracker(subjectId: string): Promise<FrameWorker>;
  generateId(): string;
  getTime(): number;
  onError(error: unknown): void;
}

export function createCallRecord(context: CallContext, id: string, createdAt: number): CallRecord {
  const { orgId, callId, user } = context;
  return { formatVersion: MARKS_FORMAT_VERSION, id, orgId, callId, authorId: user.id, createdAt };
}

/** The current time, or `previousTimestamp + 1` when this device's clock is behind it. */
export function getTimestampAfter(context: CallContext, previousTimestamp = 0): number {
  return Math.max(Math.round(context.getTime()), previousTimestamp + 1);
}

import {
  combineUnsubscribes,
  frameCaptureSchema,
  ObservableValue,
  type EncodedFrame,
  type FrameCapture,
  type Unsubscribe,
} from '../marks';
import { createCallRecord, getTimestampAfter, type CallContext } from './call-context';
import { createTopic, type Topic } from './topic';

/** Delay before reading a frame from the store while it is expected on the data channel; saves a second download. */
const STORE_FALLBACK_DELAY_MS = 3000;

/** The reference frames of a call's annotations. */
export class FrameCache {
  readonly frames = new ObservableValue<ReadonlyMap<string, FrameCapture>>(new Map());
  private readonly topic: Topic<FrameCapture>;
  private readonly pendingRequests = new Map<string, Unsubscribe>();

  constructor(private readonly context: CallContext) {
    this.topic = createTopic(context, 'marks.frame', frameCaptureSchema);
  }

  startSync(): Unsubscribe {
    return combineUnsubscribes(
      this.topic.subscribe((frame, senderId) => {
        if (frame.authorId === senderId) this.cacheFrame(frame);
      }),
      () => [...this.pendingRequests.keys()].forEach((frameId) => this.cancelRequest(frameId)),
    );
  }

  getFrame(frameId: string): FrameCapture | undefined {
    return this.frames.get().get(frameId);
  }

  publishFrame(frameId: string, subjectId: string, encoded: EncodedFrame): void {
    const { context } = this;
    const frame = {
      ...createCallRecord(context, frameId, getTimestampAfter(context)),
      ...encoded,
      subjectId,
    };
    this.topic.publish(frame);
    this.cacheFrame(frame);
    context.stores.saveFrame(frame).catch(context.onError);
  }

  requestFrame(frameId: string, isExpectedOnChannel: boolean): void {
    if (this.getFrame(frameId) || this.pendingRequests.has(frameId)) return;
    const watchStore = (): void => {
      const unsubscribe = this.context.stores.watchFrame(frameId, (frame) => this.cacheFrame(frame));
      this.pendingRequests.set(frameId, unsubscribe);
    };
    const timer = setTimeout(watchStore, isExpectedOnChannel ? STORE_FALLBACK_DELAY_MS : 0);
    this.pendingRequests.set(frameId, () => clearTimeout(timer));
  }

  private cancelRequest(frameId: string): void {
    this.pendingRequests.get(frameId)?.();
    this.pendingRequests.delete(frameId);
  }

  private cacheFrame(frame: FrameCapture): void {
    this.cancelRequest(frame.id);
    if (!this.getFrame(frame.id)) this.frames.set(new Map(this.frames.get()).set(frame.id, frame));
  }
}

import { annotationSchema, combineUnsubscribes, type Annotation, type Unsubscribe } from '../marks';
import type { CallContext } from './call-context';
import { FrameCache } from './frame-cache';
import { InputStream } from './input-stream';
import { ReplicatedRecords } from './replicated-records';
import { SharedBoard } from './shared-board';
import { ViewSync } from './view-sync';

/** One device's replica of everything that is drawn in one call. */
export class CallMarks {
  readonly annotations: ReplicatedRecords<Annotation>;
  readonly view: ViewSync;
  readonly input: InputStream;
  readonly frameCache: FrameCache;
  readonly board: SharedBoard;

  constructor(readonly context: CallContext) {
    this.annotations = new ReplicatedRecords(
      context,
      'marks.annotation',
      annotationSchema,
      context.stores.annotations,
    );
    this.view = new ViewSync(context);
    this.input = new InputStream(context);
    this.frameCache = new FrameCache(context);
    this.board = new SharedBoard(context, this.view, this.input);
  }

  startSync(): Unsubscribe {
    const replicas = [this.annotations, this.view, this.input, this.frameCache, this.board];
    return combineUnsubscribes(...replicas.map((replica) => replica.startSync()));
  }
}

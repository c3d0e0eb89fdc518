import {
  INITIAL_VIEW_STATE,
  mergeViews,
  ObservableValue,
  participantViewSchema,
  type Annotation,
  type ParticipantView,
  type Unsubscribe,
  type ViewState,
} from '../marks';
import { createCallRecord, getTimestampAfter, type CallContext } from './call-context';
import { createTopic, type Topic } from './topic';

/** Replicates the shared view state. Each participant writes only their own `ParticipantView`. */
export class ViewSync {
  readonly state = new ObservableValue<ViewState>(INITIAL_VIEW_STATE);
  private readonly viewsByAuthor = new Map<string, ParticipantView>();
  private readonly topic: Topic<ParticipantView>;

  constructor(private readonly context: CallContext) {
    this.topic = createTopic(context, 'marks.view', participantViewSchema);
  }

  startSync(): Unsubscribe {
    return this.topic.subscribe((view, senderId) => {
      if (view.authorId === senderId) this.applyViews([view]);
    });
  }

  /** Ignores the entries of `views` that are older than the known view of the same author. */
  applyViews(views: readonly ParticipantView[]): void {
    const newerViews = views.filter(
      ({ authorId, createdAt }) => createdAt > (this.viewsByAuthor.get(authorId)?.createdAt ?? -1),
    );
    if (newerViews.length === 0) return;
    for (const view of newerViews) this.viewsByAuthor.set(view.authorId, view);
    this.state.set(mergeViews([...this.viewsByAuthor.values()]));
  }

  /** A null `frameId` returns to the live video. */
  setFrozenFrame(frameId: string | null, poses: ViewState['freeze']['poses'] = {}): void {
    this.publishChange({ freeze: { frameId, poses, sequence: this.state.get().freeze.sequence + 1 } });
  }

  updateBoard(change: Partial<Omit<ViewState['board'], 'sequence'>>): void {
    const { board } = this.state.get();
    this.publishChange({ board: { ...board, ...change, sequence: board.sequence + 1 } });
  }

  /** Hides `annotations` (oldest first) for everyone. The documents stay stored for the call summary. */
  clearAnnotations(annotations: readonly Annotation[]): void {
    const clearedUntil = { ...this.state.get().clearedUntil };
    for (const { authorId, createdAt } of annotations) clearedUntil[authorId] = createdAt;
    this.publishChange({ clearedUntil });
  }

  private publishChange(change: Partial<ViewState>): void {
    const { context } = this;
    const previous = this.viewsByAuthor.get(context.user.id);
    const id = `${context.callId}_${context.user.id}`;
    const view: ParticipantView = {
      ...createCallRecord(context, id, getTimestampAfter(context, previous?.createdAt)),
      ...this.state.get(),
      ...change,
    };
    this.topic.publish(view);
    this.applyViews([view]);
    context.stores.saveView(view).catch(context.onError);
  }
}

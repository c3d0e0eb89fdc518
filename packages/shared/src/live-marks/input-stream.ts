import { z } from 'zod';
import { idSchema } from '../core';
import {
  combineUnsubscribes,
  MARK_COLORS,
  MAX_SHAPE_POINTS,
  shapeSchema,
  type Mark,
  type MarkColor,
  type Point,
  type Unsubscribe,
} from '../marks';
import type { CallContext } from './call-context';
import { ExpiringMap } from './expiring-map';
import { createTopic, type Topic } from './topic';

// Expiry removes the input of a participant whose connection dropped mid-gesture.
const STROKE_TTL_MS = 30_000;
const POINTER_TTL_MS = 5000;

/** Identifies the drawing target: a participant's video, a frozen frame or a board sheet. */
const canvasId = z.string().max(200);

/** `shape.points` replaces the stroke's coordinates from `startIndex` on. Null ends the stroke. */
const strokeUpdateSchema = z
  .object({ id: idSchema, canvasId, startIndex: z.int().min(0), shape: shapeSchema })
  .nullable();
type StrokeUpdate = z.infer<typeof strokeUpdateSchema>;

const pointerSchema = z.object({
  canvasId,
  x: z.number(),
  y: z.number(),
  color: z.enum(MARK_COLORS),
  userName: z.string().max(200),
});
type PointerUpdate = z.infer<typeof pointerSchema> | null;

export type RemoteStroke = Mark & { canvasId: string };
export type LivePointer = z.infer<typeof pointerSchema> & { userId: string };

/** Streams unfinished strokes and pointers over the data channel. Nothing here is stored. */
export class InputStream {
  private readonly strokesByUser = new ExpiringMap<RemoteStroke>(STROKE_TTL_MS);
  private readonly pointersByUser = new ExpiringMap<LivePointer>(POINTER_TTL_MS);
  readonly remoteStrokes = this.strokesByUser.values;
  /** Includes the local user's pointer. */
  readonly pointers = this.pointersByUser.values;
  private readonly strokeTopic: Topic<StrokeUpdate>;
  private readonly pointerTopic: Topic<PointerUpdate>;
  private lastSentDraft: Mark | null = null;

  constructor(private readonly context: CallContext) {
    this.strokeTopic = createTopic(context, 'marks.stroke', strokeUpdateSchema);
    this.pointerTopic = createTopic(context, 'marks.pointer', pointerSchema.nullable());
  }

  startSync(): Unsubscribe {
    return combineUnsubscribes(
      this.strokeTopic.subscribe((update, senderId) => this.applyStrokeUpdate(update, senderId)),
      this.pointerTopic.subscribe((update, senderId) => this.applyPointerUpdate(update, senderId)),
      () => this.strokesByUser.clear(),
      () => this.pointersByUser.clear(),
    );
  }

  /** Sends only the coordinates appended since the previous call, when `draft` extends that stroke. */
  sendDraft(draft: Mark | null, canvasId: string): void {
    const previous = this.lastSentDraft;
    this.lastSentDraft = draft;
    if (!draft) return this.strokeTopic.publish(null);
    const { id, shape } = draft;
    const isExtension =
      shape.kind === 'freehand' && previous?.id === id && shape.points.length > previous.shape.points.length;
    const startIndex = isExtension ? previous.shape.points.length : 0;
    this.strokeTopic.publish({
      id,
      canvasId,
      startIndex,
      shape: { ...shape, points: shape.points.slice(startIndex) },
    });
  }

  /** A null `point` hides the pointer. */
  sendPointer(point: Point | null, color: MarkColor, canvasId: string): void {
    const { user } = this.context;
    if (!point && !this.pointersByUser.get(user.id)) return;
    const update = point && { ...point, canvasId, color, userName: user.name };
    this.pointerTopic.publish(update);
    this.applyPointerUpdate(update, user.id);
  }

  private applyPointerUpdate(update: PointerUpdate, userId: string): void {
    this.pointersByUser.set(userId, update && { ...update, userId });
  }

  private applyStrokeUpdate(update: StrokeUpdate, userId: string): void {
    if (!update) return this.strokesByUser.set(userId, null);
    const { id, canvasId, startIndex, shape } = update;
    const previous = this.strokesByUser.get(userId);
    const prefix = previous?.id === id ? previous.shape.points.slice(0, startIndex) : [];
    const points = [...prefix, ...shape.points].slice(0, 2 * MAX_SHAPE_POINTS);
    this.strokesByUser.set(userId, { id, canvasId, shape: { ...shape, points } });
  }
}

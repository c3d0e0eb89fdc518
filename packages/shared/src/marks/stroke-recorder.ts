import { getDistance, type Point } from './homography';
import { ObservableValue } from './observable-value';
import {
  MAX_MARK_TEXT_LENGTH,
  MAX_SHAPE_POINTS,
  type Mark,
  type MarkColor,
  type ShapeKind,
} from './shape';
import { flattenPoints } from './shape-points';

export interface StrokeRecorderOptions {
  generateId(): string;
  onFinish(mark: Mark): void;
  /** Maps `point` from the current video frame to the frame on which stroke `markId` began. */
  toReferencePoint?(markId: string, point: Point): Point;
}

// Normalised distances at zoom 1.
const MAX_TAP_DISTANCE = 0.012;
const MIN_SAMPLE_DISTANCE = 0.003;
const TAP_ARROW_OFFSET = 0.09;
const TAP_CIRCLE_RADIUS = 0.05;

/** A tap yields a default-sized arrow to that point or circle around it, which suits gloved hands. */
function expandTap(kind: ShapeKind, points: Point[], zoom: number): Point[] {
  const [first, second] = points;
  if (!first || (second && getDistance(first, second) > MAX_TAP_DISTANCE / zoom)) return points;
  const { x, y } = first;
  if (kind === 'circle') return [first, { x: x + TAP_CIRCLE_RADIUS / zoom, y }];
  if (kind !== 'arrow') return points;
  const offset = TAP_ARROW_OFFSET / zoom;
  const tail = { x: x > 0.8 ? x - offset : x + offset, y: y < 0.2 ? y + offset : y - offset };
  return [tail, first];
}

/** Converts pointer input, in normalised image coordinates, into marks. */
export class StrokeRecorder {
  readonly draft = new ObservableValue<Mark | null>(null);
  readonly isAwaitingText = new ObservableValue(false);
  private points: Point[] = [];
  private zoom = 1;

  constructor(private readonly options: StrokeRecorderOptions) {}

  beginStroke(kind: ShapeKind, color: MarkColor, point: Point, zoom = 1): void {
    this.cancelStroke();
    this.points = [point];
    this.zoom = zoom;
    const shape = { kind, color, points: flattenPoints(this.points), text: null };
    this.draft.set({ id: this.options.generateId(), shape });
  }

  extendStroke(point: Point): void {
    const draft = this.draft.get();
    const previousPoint = this.points.at(-1);
    if (!draft || !previousPoint || draft.shape.kind === 'text') return;
    const nextPoint = this.options.toReferencePoint?.(draft.id, point) ?? point;
    if (draft.shape.kind !== 'freehand') {
      this.points = this.points.slice(0, 1);
    } else if (getDistance(previousPoint, nextPoint) < MIN_SAMPLE_DISTANCE / this.zoom) {
      return;
    } else if (this.points.length === MAX_SHAPE_POINTS) {
      // Downsample, so that a long stroke is not cut off.
      this.points = this.points.filter((_, index) => index % 2 === 0);
    }
    this.points.push(nextPoint);
    this.draft.set({ id: draft.id, shape: { ...draft.shape, points: flattenPoints(this.points) } });
  }

  /** Handles pointer-up. A text mark stays a draft until `submitText`. */
  endStroke(): void {
    if (this.draft.get()?.shape.kind === 'text') this.isAwaitingText.set(true);
    else this.finishDraft(null);
  }

  /** Finishes a text mark. Blank `typedText` discards it. */
  submitText(typedText: string): void {
    const text = typedText.trim().slice(0, MAX_MARK_TEXT_LENGTH);
    if (text) this.finishDraft(text);
    else this.cancelStroke();
  }

  cancelStroke(): void {
    this.isAwaitingText.set(false);
    this.draft.set(null);
  }

  private finishDraft(text: string | null): void {
    const draft = this.draft.get();
    if (!draft) return;
    const points = flattenPoints(expandTap(draft.shape.kind, this.points, this.zoom));
    this.options.onFinish({ id: draft.id, shape: { ...draft.shape, points, text } });
    this.cancelStroke();
  }
}

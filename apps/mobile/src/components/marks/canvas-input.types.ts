import type { Point, StrokeRecorder } from '@nearhand/shared/marks';
import type { ToolSelection } from '../../hooks/marks/useToolSelection';

/** Where a canvas sends single-pointer input. */
export interface CanvasInput extends Pick<ToolSelection, 'tool' | 'color'> {
  recorder: StrokeRecorder;
  /** Receives the pointer tool's position in normalised image coordinates, or null when it leaves. */
  onPointerMove?: (point: Point | null) => void;
}

import type { EncodedFrame } from './annotation';
import type { Homography, Point } from './homography';

/** A point to track, normalised to its reference frame `frameId`. */
export interface TrackingTarget {
  id: string;
  frameId: string;
  point: Point;
}

/** By target id, the transform from the reference frame to the current frame, both normalised. Null while lost. */
export type Poses = Record<string, Homography | null>;

export type TrackerCommand =
  /** Stores the next video frame as reference `frameId`. With `encode`, also reports it as a JPEG. */
  | { type: 'capture-frame'; frameId: string; encode: boolean }
  | { type: 'add-reference'; frameId: string; frame: EncodedFrame }
  /** Replaces all targets and releases the reference frames that none of them uses. */
  | { type: 'set-targets'; targets: TrackingTarget[] }
  /** The camera's rotation rate, from its device's gyroscope. */
  | { type: 'report-rotation'; degreesPerSecond: number };

export type TrackerReport =
  /** `untrackableIds` are targets on a surface with too little texture. */
  | { type: 'poses'; poses: Poses; untrackableIds: string[] }
  /** Follows the first `poses` report that covers the targets on `frameId`. */
  | { type: 'frame-captured'; frameId: string; frame: EncodedFrame }
  | { type: 'error' };

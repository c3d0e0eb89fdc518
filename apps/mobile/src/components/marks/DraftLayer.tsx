import type { MarkWeight, StrokeRecorder, Viewport } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { useObservable } from '../../hooks/marks/useObservable';
import { ShapeLayer } from './ShapeLayer';

interface DraftLayerProps {
  recorder: StrokeRecorder;
  viewport: Viewport;
  weight: MarkWeight;
}

/** The local unfinished stroke. Only this component re-renders on pointer movement. */
export function DraftLayer({ recorder, ...layer }: DraftLayerProps): ReactNode {
  const draft = useObservable(recorder.draft);
  return <ShapeLayer testID="draft-marks" shapes={draft ? [draft.shape] : []} {...layer} />;
}

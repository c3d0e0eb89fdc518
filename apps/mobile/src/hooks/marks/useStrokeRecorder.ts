import { StrokeRecorder, type Mark } from '@nearhand/shared/marks';
import { useState } from 'react';
import { generateId } from '../../services/ids';
import { useLatest } from './useLatest';

/** A recorder that lives as long as the component. */
export function useStrokeRecorder(onFinish: (mark: Mark) => void): StrokeRecorder {
  const onFinishRef = useLatest(onFinish);
  const [recorder] = useState(
    () => new StrokeRecorder({ generateId, onFinish: (mark) => onFinishRef.current(mark) }),
  );
  return recorder;
}

import type { CallMarks, VideoAnnotator } from '@nearhand/shared/live-marks';
import { createContext, useContext } from 'react';
import type { ToolSelection } from './useToolSelection';

interface CallMarksValue {
  callMarks: CallMarks;
  annotator: VideoAnnotator;
  toolSelection: ToolSelection;
}

export const CallMarksContext = createContext<CallMarksValue | null>(null);

export function useCallMarks(): CallMarksValue {
  const value = useContext(CallMarksContext);
  if (!value) throw new Error('useCallMarks must be called inside CallMarksProvider');
  return value;
}

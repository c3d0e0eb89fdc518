import type { Run } from '@nearhand/shared/instructions';
import { shallowEqual } from 'react-redux';
import { selectLocalRuns } from '../../store/offline/offline.slice';
import { useAppSelector } from '../useStore';

/** The user's unsent, in-progress and recently sent runs on this device, newest first. */
export function useLocalRuns(): Run[] {
  return useAppSelector(selectLocalRuns, shallowEqual);
}

import { selectUnsentEntries } from '../../store/offline/offline.slice';
import { useAppSelector } from '../useStore';

/** The number of runs and captures that the server does not have yet. */
export function useUnsentCount(): number {
  return useAppSelector((state) => selectUnsentEntries(state).length);
}

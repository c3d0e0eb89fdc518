import type { Run } from '@nearhand/shared/instructions';
import { useCallback } from 'react';
import { saveRun } from '../../store/offline/outbox';
import { useAppDispatch } from '../useStore';

/** The returned function resolves once `run` is persisted on the device, and rejects with an `AppError`. */
export function useSaveRun(): (run: Run) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((run) => dispatch(saveRun(run)), [dispatch]);
}

import type { RunWriteOff } from '@nearhand/shared/assets';
import { createWriteOffSource } from '../../services/assets/write-offs.api';
import { useLive } from '../useLive';

/** Returns null while loading, and for a run that no admin has written off. */
export function useRunWriteOff(runId: string): RunWriteOff | null {
  return useLive(createWriteOffSource(runId)).data ?? null;
}

import type { RunRecord } from '@nearhand/shared/instructions';
import { useRun } from '../offline/useRun';
import type { Live } from '../useLive';
import { usePublishedSteps } from './usePublishedSteps';

/** A run together with the steps of the version that it was started on. */
export function useRunRecord(runId: string): Live<RunRecord | null> {
  const liveRun = useRun(runId);
  const liveSteps = usePublishedSteps(liveRun.data);
  if (!liveRun.data) return { ...liveRun, data: liveRun.data };
  return { ...liveSteps, data: liveSteps.data && { run: liveRun.data, steps: liveSteps.data } };
}

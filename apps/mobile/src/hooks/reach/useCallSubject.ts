import { buildCallJob, type CallSubject } from '@nearhand/shared/reach';
import { useAsset } from '../assets/useAsset';
import { usePublishedSteps } from '../instructions/usePublishedSteps';
import { useRun } from '../offline/useRun';

export interface ResolvedSubject {
  subject: CallSubject;
  /** Empty without an asset. */
  assetType: string;
  loading: boolean;
}

/** Builds the context that a callee sees from the caller's asset and run. */
export function useCallSubject(params: { assetId?: string | null; runId?: string | null }): ResolvedSubject {
  const run = useRun(params.runId ?? null);
  const steps = usePublishedSteps(run.data);
  const assetId = params.assetId ?? run.data?.assetId;
  const asset = useAsset(assetId);
  const requestedSources = [params.runId && run, run.data && steps, assetId && asset];
  return {
    subject: {
      assetId: asset.data?.id ?? null,
      assetTag: asset.data?.tag ?? null,
      runId: run.data?.id ?? null,
      job: run.data ? buildCallJob(run.data, steps.data ?? []) : null,
    },
    assetType: asset.data?.type ?? '',
    loading: requestedSources.some((source) => source && source.status === 'loading'),
  };
}

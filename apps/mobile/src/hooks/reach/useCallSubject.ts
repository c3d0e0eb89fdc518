import type { Asset } from '@nearhand/shared/assets';
import type { Run } from '@nearhand/shared/instructions';
import { MAX_SUBJECT_TEXT_LENGTH, type CallSubject } from '@nearhand/shared/reach';
import { createDocumentSource } from '../../services/sources';
import { useLive } from '../useLive';

export interface ResolvedSubject {
  subject: CallSubject;
  /** Empty without an asset. */
  assetType: string;
  loading: boolean;
}

/** Builds the context that a callee sees from the caller's asset and run. */
export function useCallSubject({
  assetId,
  runId,
}: {
  assetId?: string | null;
  runId?: string | null;
}): ResolvedSubject {
  const run = useLive(runId ? createDocumentSource<Run>(`runs/${runId}`) : null);
  const asset = useLive(assetId ? createDocumentSource<Asset>(`assets/${assetId}`) : null);
  return {
    subject: {
      assetId: asset.data?.id ?? null,
      assetTag: asset.data?.tag ?? null,
      runId: run.data?.id ?? null,
      job: run.data
        ? {
            title: run.data.instructionTitle.slice(0, MAX_SUBJECT_TEXT_LENGTH),
            step: run.data.currentStepOrder,
            answer: null,
          }
        : null,
    },
    assetType: asset.data?.type ?? '',
    loading: Boolean((assetId && asset.status === 'loading') || (runId && run.status === 'loading')),
  };
}

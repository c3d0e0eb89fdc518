import { deleteAsset, writeOffRun, type BlockingRun } from '@nearhand/shared/assets';
import { recordAssetView } from '../../services/assets/cached-assets';
import { createBlockingRunsSource } from '../../services/assets/write-offs.api';
import { invokeOperation } from '../../services/invoke-operation';
import { useAction, type Action } from '../useAction';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

interface AssetDeletion {
  blockingRuns: Live<BlockingRun[]>;
  writeOff: Action<[runId: string]>;
  confirmDeletion: Action<[]>;
}

export function useAssetDeletion(assetId: string, onDeleted: () => void): AssetDeletion {
  const userId = useMember().id;
  const blockingRuns = useLive(createBlockingRunsSource(assetId));

  const writeOff = useAction(async (runId: string) => {
    await invokeOperation(writeOffRun, { runId });
    blockingRuns.retry();
  });

  const confirmDeletion = useAction(async () => {
    try {
      await invokeOperation(deleteAsset, { assetId });
    } catch (error) {
      // A run may have started after the list was loaded.
      blockingRuns.retry();
      throw error;
    }
    await recordAssetView(userId, assetId, null);
    onDeleted();
  });

  return { blockingRuns, writeOff, confirmDeletion };
}

import { listBlockingRuns, type BlockingRun, type RunWriteOff } from '@nearhand/shared/assets';
import { invokeOperation } from '../invoke-operation';
import type { Source } from '../source.types';
import { createAsyncSource, createDocumentSource } from '../sources';

export function createBlockingRunsSource(assetId: string): Source<BlockingRun[]> {
  return createAsyncSource(`blockingRuns/${assetId}`, () => invokeOperation(listBlockingRuns, { assetId }));
}

export function createWriteOffSource(runId: string): Source<RunWriteOff | null> {
  return createDocumentSource<RunWriteOff>(`runWriteOffs/${runId}`);
}

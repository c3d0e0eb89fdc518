import type { ReactNode } from 'react';
import { RecentRuns } from './RecentRuns';

export function AssetRuns({ assetId }: { assetId: string }): ReactNode {
  return <RecentRuns filter={{ assetId }} />;
}

import type { Call } from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../hooks/assets/useAsset';
import { ReadingsPanel } from '../assets/ReadingsPanel';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RunProgressPanel } from '../instructions/RunProgressPanel';
import { AssetCalls } from '../reach/AssetCalls';

function AssetOverview({ assetId }: { assetId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <AsyncContent inline live={useAsset(assetId)} skeletonCards={1}>
      {(asset) => (
        <>
          <Card>
            <ListRow
              testID="job-asset"
              icon="engine"
              title={asset.name}
              detail={[asset.tag, asset.site].filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('AssetDetail', { assetId })}
            />
          </Card>
          <ReadingsPanel asset={asset} />
        </>
      )}
    </AsyncContent>
  );
}

/** What the call is about: the request's note, the asset and its readings, the run, and earlier calls. */
export function JobPanel({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { note, assetId, runId } = call;
  if (!note && !assetId && !runId) {
    return (
      <EmptyState
        testID="job-empty"
        icon="clipboard-text-outline"
        tone="neutral"
        title={t('calls.job.emptyTitle')}
        message={t('calls.job.emptyMessage')}
      />
    );
  }
  return (
    <>
      {note ? <Notice testID="job-note" title={t('calls.job.note')} text={note} /> : null}
      {assetId ? <AssetOverview assetId={assetId} /> : null}
      {runId ? <RunProgressPanel runId={runId} /> : null}
      {assetId ? <AssetCalls assetId={assetId} /> : null}
    </>
  );
}

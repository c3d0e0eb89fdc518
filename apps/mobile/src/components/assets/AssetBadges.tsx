import type { Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalRuns } from '../../hooks/offline/useLocalRuns';
import { useOfflineBundles } from '../../hooks/offline/useOfflineBundles';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { ReadingBadge } from './ReadingBadge';

export function AssetBadges({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const hasOpenRun = useLocalRuns().some((run) => run.assetId === asset.id && run.state === 'in_progress');
  const isSavedOffline = useOfflineBundles().bundles.some(
    ({ site, isComplete }) => site === asset.site && isComplete,
  );
  if (!asset.iotDeviceId && !hasOpenRun && !isSavedOffline) return null;
  return (
    <Row wrap style={styles.badges}>
      {asset.iotDeviceId ? <ReadingBadge asset={asset} /> : null}
      {hasOpenRun && <Badge tone="warning" label={t('assets.list.runInProgress')} />}
      {isSavedOffline && <Badge tone="primary" label={t('assets.list.savedOffline')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });

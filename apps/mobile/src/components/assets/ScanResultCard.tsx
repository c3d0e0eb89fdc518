import { describeAsset, type Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScanState } from '../../hooks/assets/useScanLookup';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

type UnmatchedScan = Extract<ScanState, { kind: 'unmatched' }>;

interface ScanResultCardProps {
  scan: UnmatchedScan;
  onSelect: (asset: Asset) => void;
  /** Omitted for roles that cannot create assets. */
  onCreate?: () => void;
  onDismiss: () => void;
}

function classifyScan(
  { plate, candidates, verified }: UnmatchedScan,
  canCreate: boolean,
): 'unverified' | 'choice' | 'noTag' | 'create' | 'unknown' {
  if (!verified) return 'unverified';
  if (candidates.length > 0) return 'choice';
  if (plate.tag === null) return 'noTag';
  return canCreate ? 'create' : 'unknown';
}

/** Explains a scan that did not match exactly one asset, and offers the next steps. */
export function ScanResultCard({ scan, onSelect, onCreate, onDismiss }: ScanResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { plate, candidates, verified } = scan;
  const outcome = classifyScan(scan, onCreate !== undefined);
  const hasPrefill = plate.tag !== null || Object.keys(plate.fields).length > 0;
  return (
    <Card testID="scan-result">
      <View role="alert">
        <AppText variant="section">{t(`assets.scan.${outcome}.title`)}</AppText>
        <AppText tone="secondary">{t(`assets.scan.${outcome}.message`, { tag: plate.tag ?? '' })}</AppText>
      </View>
      {candidates.map((asset) => (
        <ListRow
          key={asset.id}
          testID={`scan-candidate-${asset.tag}`}
          icon="engine-outline"
          title={asset.name}
          detail={describeAsset(asset)}
          onPress={() => onSelect(asset)}
        />
      ))}
      <Row wrap>
        <Button grow variant="tonal" label={t('assets.scan.again')} onPress={onDismiss} />
        {onCreate && verified && hasPrefill && (
          <Button
            grow
            testID="scan-create"
            variant={outcome === 'create' ? 'filled' : 'tonal'}
            icon="plus"
            label={t('assets.scan.createAsset')}
            onPress={onCreate}
          />
        )}
      </Row>
    </Card>
  );
}

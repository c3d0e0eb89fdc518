import { NAMEPLATE_FIELDS, type Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

/** Lists the fields of `asset` that have a value. */
export function AssetFieldsCard({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const entries = [
    ['tag', asset.tag],
    ['type', asset.type],
    ['site', asset.site],
    ['location', asset.location && `${asset.location.lat}, ${asset.location.lng}`],
    ...NAMEPLATE_FIELDS.map((field) => [field, asset.nameplate[field]] as const),
    ['iotDeviceId', asset.iotDeviceId],
    ['updatedAt', formatDateTime(asset.updatedAt)],
  ] as const;
  return (
    <Card testID="asset-fields" title={t('assets.detail.fields')}>
      {entries
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <Row key={field} style={styles.row}>
            <AppText tone="secondary" style={styles.label}>
              {t(`assets.fields.${field}`)}
            </AppText>
            <AppText selectable style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 2 },
  value: { flex: 3 },
});

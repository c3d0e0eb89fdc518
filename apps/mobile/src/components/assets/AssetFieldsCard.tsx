import { NAMEPLATE_FIELDS, type Asset } from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { FactRow } from '../common/FactRow';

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
      {entries.map(([field, value]) =>
        value ? <FactRow key={field} label={t(`assets.fields.${field}`)} value={value} /> : null,
      )}
    </Card>
  );
}

import { selectPrimaryReading, type Asset } from '@nearhand/shared/assets';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadings } from '../../hooks/assets/useReadings';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme';
import { Badge } from '../common/Badge';
import { formatReading, READING_TONES } from './reading-display';

/** The most important reading of an asset, for a list row. */
export function ReadingBadge({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  // A list that is covered by another screen, such as a call, uses no bandwidth.
  const { brokerStatus, series } = useReadings(useIsFocused() ? asset : null);
  const primary = selectPrimaryReading(series, asset.limits, useNow(5000));
  if (!primary) {
    return <Badge label={t(brokerStatus === 'connecting' ? 'common.loading' : 'assets.readings.none')} />;
  }
  const { reading, status } = primary;
  if (status === 'stale') return <Badge label={t('assets.readings.staleBadge')} />;
  const tone = READING_TONES[status];
  return (
    <Badge
      tone={tone}
      icon={tone === 'error' ? 'alert' : undefined}
      label={formatReading(reading, direction)}
    />
  );
}

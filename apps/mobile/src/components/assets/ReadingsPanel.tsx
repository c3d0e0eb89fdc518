import {
  formatMetricLabel,
  getReadingStatus,
  type Asset,
  type MetricLimit,
  type MetricSeries,
} from '@nearhand/shared/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReadings } from '../../hooks/assets/useReadings';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { formatReading, READING_TONES } from './reading-display';
import { TrendPlot } from './TrendPlot';

const MIN_TILE_WIDTH = 140;

interface ReadingTileProps {
  series: MetricSeries;
  limits: MetricLimit[];
  now: number;
}

function ReadingTile({ series, limits, now }: ReadingTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { colors, direction, textScale } = useTheme();
  const status = getReadingStatus(series, limits, now);
  const tone = READING_TONES[status];
  const seconds = Math.max(0, Math.round((now - series.at) / 1000));
  const age = seconds < 60 ? t('assets.readings.secondsAgo', { seconds }) : formatRelativeTime(series.at);
  return (
    <Card
      testID={`reading-${series.metric}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }]}
    >
      <AppText variant="detail" tone="secondary">
        {formatMetricLabel(series.metric)}
      </AppText>
      <AppText variant="step" tone={tone}>
        {formatReading(series, direction)}
      </AppText>
      <TrendPlot trend={series.trend} color={colors[tone].text} />
      <AppText variant="detail" tone="secondary">
        {status === 'fresh' || status === 'normal' ? age : t(`assets.readings.${status}`, { age })}
      </AppText>
    </Card>
  );
}

export function ReadingsPanel({ asset }: { asset: Pick<Asset, 'iotDeviceId' | 'limits'> }): ReactNode {
  const { t } = useTranslation();
  const { brokerStatus, series } = useReadings(asset);
  const now = useNow(1000);
  const statusText = asset.iotDeviceId
    ? t(`assets.readings.broker.${brokerStatus}`)
    : t('assets.readings.noDevice');

  if (series.length === 0 && asset.iotDeviceId && brokerStatus === 'connecting')
    return <Skeleton cards={1} />;
  if (series.length === 0) {
    return (
      <Card testID="readings-panel">
        <ListRow
          icon="access-point-off"
          tone="neutral"
          title={t('assets.readings.none')}
          detail={statusText}
        />
      </Card>
    );
  }
  return (
    <View testID="readings-panel" style={styles.panel}>
      {brokerStatus !== 'connected' && <Notice tone="warning" icon="access-point-off" text={statusText} />}
      <View style={styles.tiles}>
        {series.map((entry) => (
          <ReadingTile key={entry.metric} series={entry} limits={asset.limits} now={now} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

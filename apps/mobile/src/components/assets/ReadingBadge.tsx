import { selectPrimaryReading, type Asset } from '@nearhand/shared/assets';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReadings } from '../../hooks/assets/useReadings';
import { useNow } from '../../hooks/useNow';
import { makeStyles, radius, useTheme } from '../../theme';
import { Badge } from '../common/Badge';
import { formatReading, READING_TONES } from './reading-display';

/** The most important reading of an asset, for a list row. */
export function ReadingBadge({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  // A list that is covered by another screen, such as a call, uses no bandwidth.
  const { brokerStatus, series } = useReadings(useIsFocused() ? asset : null);
  const primary = selectPrimaryReading(series, asset.limits, useNow(5000));
  if (!primary && brokerStatus === 'connecting') return <View style={styles.placeholder} />;
  if (!primary) return <Badge label={t('assets.readings.none')} />;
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

const useStyles = makeStyles(({ colors, textScale }) => ({
  // As high as a badge, so the row does not move when the reading arrives.
  placeholder: {
    pointerEvents: 'none',
    width: 64,
    height: 6 + 16 * textScale,
    borderRadius: radius.card,
    backgroundColor: colors.neutral.tint,
  },
}));

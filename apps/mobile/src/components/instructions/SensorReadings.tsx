import { formatMetricLabel, selectUsableReadings } from '@nearhand/shared/assets';
import { formatQuantity, formatTypedNumber, isolateLeftToRight } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../hooks/assets/useAsset';
import { useReadings } from '../../hooks/assets/useReadings';
import type { RunControls } from '../../hooks/instructions/useRunControls';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { DEVICE_DECIMAL_MARK } from '../../services/instructions/decimal-mark';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

/** Offers the asset's fresh sensor values whose unit matches the step's. */
export function SensorReadings({
  controls: { run, step, entry, updateEntry },
}: {
  controls: RunControls;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const asset = useAsset(run.assetId).data;
  const readings = selectUsableReadings(useReadings(asset).series, step.input.unit, useNow(5000));
  const deviceId = asset?.iotDeviceId;

  if (!deviceId || readings.length === 0) {
    return (
      step.input.kind === 'reading' && <AppText tone="secondary">{t('instructions.runner.noSensor')}</AppText>
    );
  }
  return (
    <Row wrap gap="xs">
      {readings.map(({ metric, value, unit, at }) => (
        <Chip
          key={metric}
          testID="use-sensor"
          icon={entry.sensor?.metric === metric ? 'check' : 'access-point'}
          label={t(readings.length > 1 ? 'instructions.runner.useMetric' : 'instructions.runner.useSensor', {
            metric: formatMetricLabel(metric),
            value: isolateLeftToRight(t, formatQuantity(value, unit)),
            age: formatRelativeTime(at),
          })}
          onPress={() =>
            updateEntry({
              text: formatTypedNumber(value, DEVICE_DECIMAL_MARK),
              sensor: { deviceId, metric, at },
            })
          }
        />
      ))}
    </Row>
  );
}

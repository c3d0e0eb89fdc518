import type { Zoom } from '@nearhand/shared/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const STEP_COUNT = 8;

export function ZoomStepper({
  zoom,
  onChange,
}: {
  zoom: Zoom;
  onChange: (value: number) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const { min, max, value } = zoom;
  const step = (max - min) / STEP_COUNT;
  // Phones report a ratio, while USB cameras report a range such as 100 to 400.
  const ratio = value / Math.max(1, min);
  return (
    <Row>
      <IconButton
        tonal
        testID="zoom-out"
        icon="minus"
        label={t('calls.control.zoomOut')}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText bold testID="zoom-value">{`${ratio.toFixed(1)}×`}</AppText>
      <IconButton
        tonal
        testID="zoom-in"
        icon="plus"
        label={t('calls.control.zoomIn')}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

import { MAX_ZOOM } from '@nearhand/shared/marks';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../common/Row';
import { StageButton } from './StageButton';

const ZOOM_STEP = 1.6;

interface CanvasControlsProps extends PropsWithChildren {
  zoom: number;
  onZoom: (factor: number) => void;
}

/** The row under a zoomable canvas: `children`, then zoom buttons for a mouse or one gloved finger. */
export function CanvasControls({ zoom, onZoom, children }: CanvasControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" style={styles.controls}>
      {children}
      <StageButton
        testID="zoom-out"
        icon="magnify-minus-outline"
        label={t('marks.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <StageButton
        testID="zoom-in"
        icon="magnify-plus-outline"
        label={t('marks.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'center' } });

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type GestureResponderEvent } from 'react-native';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const MAX_SCALE = 8;
const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** The midpoint of the touches and their distance, which is 0 for a single touch. */
interface TouchSample {
  x: number;
  y: number;
  distance: number;
}

function toTouchSample({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Zooms by pinch, or by buttons for gloves and mice, and pans by drag. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const iconColor = useTheme().colors.stage.text;
  const styles = useStyles();
  const [{ scale, x, y }, setTransform] = useState({ scale: 1, x: 0, y: 0 });
  const frameSize = useRef({ width: 0, height: 0 });
  const previousSample = useRef<TouchSample | null>(null);

  function applyTransform(zoomFactor: number, deltaX = 0, deltaY = 0): void {
    setTransform((previous) => {
      const nextScale = clamp(previous.scale * zoomFactor, 1, MAX_SCALE);
      const ratio = nextScale / previous.scale;
      const maxX = (frameSize.current.width * (nextScale - 1)) / 2;
      const maxY = (frameSize.current.height * (nextScale - 1)) / 2;
      return {
        scale: nextScale,
        x: clamp(previous.x * ratio + deltaX, -maxX, maxX),
        y: clamp(previous.y * ratio + deltaY, -maxY, maxY),
      };
    });
  }

  function handleMove(event: GestureResponderEvent): void {
    const previous = previousSample.current;
    const sample = toTouchSample(event);
    previousSample.current = sample;
    if (!previous) return;
    const isPinch = previous.distance > 0 && sample.distance > 0;
    applyTransform(
      isPinch ? sample.distance / previous.distance : 1,
      sample.x - previous.x,
      sample.y - previous.y,
    );
  }

  /** Adding or lifting a finger moves the midpoint, which must not pan the image. */
  function resetGesture(): void {
    previousSample.current = null;
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => (frameSize.current = nativeEvent.layout)}>
      <View
        style={styles.fill}
        onStartShouldSetResponder={() => true}
        onResponderStart={resetGesture}
        onResponderEnd={resetGesture}
        onResponderMove={handleMove}
      >
        <Image
          testID="viewer-photo"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          onError={onError}
          style={[styles.fill, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        />
      </View>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="magnify-minus-outline"
          color={iconColor}
          label={t('offline.viewer.zoomOut')}
          disabled={scale === 1}
          onPress={() => applyTransform(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          color={iconColor}
          label={t('offline.viewer.zoomIn')}
          disabled={scale === MAX_SCALE}
          onPress={() => applyTransform(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    bottom: spacing.lg,
    end: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.stage.control,
  },
}));

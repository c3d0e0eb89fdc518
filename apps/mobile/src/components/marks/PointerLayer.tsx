import type { InputStream } from '@nearhand/shared/live-marks';
import { MARK_PALETTE, toViewPoint, type Viewport } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../../hooks/marks/useObservable';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../common/AppText';

const DOT_SIZE = 24;

interface PointerLayerProps {
  input: InputStream;
  canvasId: string;
  viewport: Viewport;
}

/** Every participant's live pointer on the canvas `canvasId`, labelled with their name. */
export function PointerLayer({ input, canvasId, viewport }: PointerLayerProps): ReactNode {
  const styles = useStyles();
  const pointers = useObservable(input.pointers).filter((pointer) => pointer.canvasId === canvasId);
  return pointers.map((pointer) => {
    const { x, y } = toViewPoint(viewport, pointer);
    // Translating from the center is independent of the layout direction.
    const transform = [{ translateX: x - viewport.viewSize.width / 2 }, { translateY: y - DOT_SIZE / 2 }];
    return (
      <View key={pointer.userId} style={[StyleSheet.absoluteFill, styles.pointer, { transform }]}>
        <View
          testID="live-pointer"
          style={[styles.dot, { backgroundColor: MARK_PALETTE[pointer.color].stroke }]}
        />
        <AppText variant="caption" tone="onFill" numberOfLines={1} style={styles.name}>
          {pointer.userName}
        </AppText>
      </View>
    );
  });
}

const useStyles = makeStyles(({ colors }) => ({
  pointer: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
  name: {
    maxWidth: 180,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.input,
    backgroundColor: colors.stage.scrim,
  },
}));

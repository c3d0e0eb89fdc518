import type { Capture } from '@nearhand/shared/offline';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { Icon } from '../common/Icon';

export function CaptureThumbnail({
  capture,
  style,
}: {
  capture: Capture;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {capture.thumbnail && <Image source={{ uri: capture.thumbnail }} style={StyleSheet.absoluteFill} />}
      {(capture.type === 'video' || !capture.thumbnail) && (
        <View style={styles.typeIcon}>
          <Icon name={capture.type === 'video' ? 'play' : 'image-outline'} tone="onFill" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.neutral.tint,
  },
  typeIcon: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.stage.scrim },
}));

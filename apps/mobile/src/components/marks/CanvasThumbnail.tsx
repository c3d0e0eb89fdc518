import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface CanvasThumbnailProps extends PropsWithChildren {
  label: string;
  height: number;
  onPress: () => void;
  testID: string;
}

/** A static canvas that opens full screen when pressed. */
export function CanvasThumbnail({ label, height, children, ...touchable }: CanvasThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchable} aria-label={label} style={[styles.thumbnail, { height }]}>
      <View aria-hidden style={styles.content}>
        {children}
      </View>
      <View style={styles.badge}>
        <Icon name="arrow-expand" size={18} tone="onFill" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutral.tint,
  },
  content: { flex: 1, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.stage.scrim,
  },
}));

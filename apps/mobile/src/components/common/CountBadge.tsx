import type { ReactNode } from 'react';
import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';

/** A numeric badge. Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.dot, style]}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error.fill,
  },
  count: { color: colors.onFill, fontSize: 11, fontWeight: '700' },
}));

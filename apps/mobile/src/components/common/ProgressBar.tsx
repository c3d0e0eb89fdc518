import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, name }) => ({
  track: { height: 4, backgroundColor: name === 'highContrast' ? colors.neutral.tint : colors.border },
  done: { height: 4, backgroundColor: colors.accent },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/hands-free/useIsLandscape';
import { spacing } from '../../theme';

/** Places its children side by side in landscape, and stacks them in portrait. */
export function SplitPanes({ children }: PropsWithChildren): ReactNode {
  const isLandscape = useIsLandscape();
  return <View style={[styles.panes, { flexDirection: isLandscape ? 'row' : 'column' }]}>{children}</View>;
}

const styles = StyleSheet.create({ panes: { flex: 1, gap: spacing.lg } });

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';

/** One scrolling line of chips on a phone. The wide layout wraps them, because a mouse cannot scroll sideways. */
export function ChipStrip({ children }: PropsWithChildren): ReactNode {
  if (useIsWideLayout()) return <View style={[styles.chips, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.chips, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  // Extends over the parent's padding, so chips scroll to the edge of the screen.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** The content style of a scrolling pane, clear of the home indicator. */
export function usePaneContentStyle(): ViewStyle {
  return {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg + useSafeAreaInsets().bottom,
  };
}

/** An independently scrolling part of the item screen. */
export function Pane({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePaneContentStyle()}
    >
      {children}
    </ScrollView>
  );
}

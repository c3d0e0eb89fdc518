import { StyleSheet, type ViewStyle } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';

/** The padding of a screen's content, which aligns it with the title bar. */
export function useContentPadding(): ViewStyle {
  return useIsWideLayout() ? styles.wide : styles.phone;
}

const styles = StyleSheet.create({
  phone: { padding: spacing.lg },
  wide: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextWidth } from '../../hooks/useTextWidth';
import { FULL_ROW_MIN_TEXT_WIDTH, spacing } from '../../theme';
import { AppText } from './AppText';

/** A labelled read-only value. The value moves below its label when the text is large. */
export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  const isSideBySide = useTextWidth() >= FULL_ROW_MIN_TEXT_WIDTH;
  return (
    <View style={isSideBySide && styles.row}>
      <AppText tone="secondary" style={isSideBySide && styles.label}>
        {label}
      </AppText>
      <AppText selectable style={isSideBySide && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  value: { flex: 2 },
});

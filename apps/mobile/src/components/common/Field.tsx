import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Uses `label` for accessibility only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error || hint ? (
        <AppText variant="detail" tone={error ? 'error' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.normal,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error.text },
  focusedInvalid: { boxShadow: `inset 0 0 0 1px ${colors.error.text}` },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, touchTarget, useTheme, type Tone } from '../../theme';
import { AppText, getTextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'filled' | 'tonal' | 'text';
  tone?: Tone;
  icon?: IconName;
  iconAfter?: IconName;
  busy?: boolean;
  /** Uses the large touch target of the runner and call screens. */
  large?: boolean;
  /** Fills the remaining width of its row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  iconAfter,
  busy,
  large,
  grow,
  disabled,
  style,
  ...touchable
}: ButtonProps): ReactNode {
  const { colors, name } = useTheme();
  const textTone = variant === 'filled' ? 'onFill' : tone;
  const backgroundColor = { filled: colors[tone].fill, tonal: colors[tone].tint, text: undefined }[variant];
  const outline = name === 'highContrast' &&
    variant === 'tonal' && { borderWidth: 1, borderColor: colors[tone].text };
  return (
    <Touchable
      {...touchable}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor, minHeight: large ? touchTarget.large : touchTarget.normal },
        outline,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={getTextColor(colors, textTone)} />
      ) : (
        icon && <Icon name={icon} size={22} tone={textTone} />
      )}
      <AppText variant="button" tone={textTone} center style={styles.label}>
        {label}
      </AppText>
      {iconAfter && <Icon name={iconAfter} size={22} tone={textTone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  // The smaller padding keeps two buttons on one row of a narrow phone.
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});

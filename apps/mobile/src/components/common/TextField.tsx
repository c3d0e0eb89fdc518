import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, spacing, touchTarget, useTheme } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Trailing content inside the border, such as a unit or a button. */
  trailing?: ReactNode;
  /** Reduces the height to fit the wide header. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  trailing,
  compact,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View
        style={[
          field.box,
          focused && (error ? field.focusedInvalid : field.focused),
          Boolean(error) && field.invalid,
          compact && styles.compact,
        ]}
      >
        {icon && <Icon name={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && input.numberOfLines !== 1 && styles.multiline,
            compact && styles.compact,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, textScale, direction }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.normal - 2,
    paddingVertical: spacing.md,
    color: colors.text,
    // Below 16, Safari on a phone zooms the page when the field takes focus.
    fontSize: 16 * textScale,
    textAlign: direction === 'rtl' ? 'right' : 'left',
    // The container's border indicates focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  compact: { minHeight: 36, paddingVertical: 0 },
  multiline: { minHeight: 84 * textScale, textAlignVertical: 'top' },
}));

import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { FormField, type FormFieldProps } from '../common/FormField';
import { IconButton } from '../common/IconButton';

export function PasswordField<Values extends FieldValues, Output>(
  field: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityToggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      tone="neutral"
      label={t(isVisible ? 'accounts.signIn.hidePassword' : 'accounts.signIn.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
      style={styles.toggle}
    />
  );
  return (
    <FormField
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={visibilityToggle}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: -spacing.md, marginVertical: -1 } });

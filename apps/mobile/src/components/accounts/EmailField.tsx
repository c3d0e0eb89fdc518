import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../common/FormField';

export interface EmailValues {
  email: string;
}

interface EmailFieldProps {
  control: Control<EmailValues>;
  onSubmitEditing: () => void;
}

export function EmailField({ control, onSubmitEditing }: EmailFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      testID="sign-in-email"
      control={control}
      name="email"
      label={t('accounts.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmitEditing()}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema, SIGN_IN_CODE_TTL_MINUTES, signInCodeSchema } from '@nearhand/shared/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { sendSignInCode } from '../../services/accounts/sign-in.api';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { AuthError } from './AuthError';
import { PasswordField } from './PasswordField';

const codeFormSchema = z.object({ code: signInCodeSchema, newPassword: newPasswordSchema.optional() });

interface CodeFormProps {
  email: string;
  requireNewPassword?: boolean;
  submitLabel: string;
  onSubmit: (code: string, newPassword?: string) => Promise<void>;
}

/** The step after a code was requested for `email`. */
export function CodeForm({ email, requireNewPassword, submitLabel, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '', newPassword: requireNewPassword ? '' : undefined },
  });
  const submit = useAction(handleSubmit(({ code, newPassword }) => onSubmit(code, newPassword)));
  const resend = useAction(async () => {
    await sendSignInCode(email, language);
    showToast('success', t('accounts.code.resent'));
  });

  return (
    <>
      <Notice
        icon="email-fast-outline"
        text={t('accounts.code.sent', { email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
      />
      <FormField
        testID="sign-in-code"
        control={control}
        name="code"
        label={t('accounts.code.label')}
        icon="numeric"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit.run()}
      />
      {requireNewPassword && (
        <PasswordField
          testID="new-password"
          control={control}
          name="newPassword"
          label={t('accounts.code.newPassword')}
          hint={t('accounts.errors.passwordTooShort')}
          autoComplete="new-password"
          onSubmitEditing={() => submit.run()}
        />
      )}
      <AuthError message={submit.error} />
      <Button testID="submit-code" label={submitLabel} busy={submit.busy} onPress={submit.run} />
      <Button variant="text" label={t('accounts.code.resend')} busy={resend.busy} onPress={resend.run} />
    </>
  );
}

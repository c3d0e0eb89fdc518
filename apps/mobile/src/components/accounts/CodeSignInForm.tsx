import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { sendSignInCode, signInWithCode } from '../../services/accounts/sign-in.api';
import { Button } from '../common/Button';
import { AuthError } from './AuthError';
import { CodeForm } from './CodeForm';
import { EmailField, type EmailValues } from './EmailField';

interface CodeSignInFormProps {
  emailForm: UseFormReturn<EmailValues>;
  isPasswordReset: boolean;
}

export function CodeSignInForm({ emailForm, isPasswordReset }: CodeSignInFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const [recipient, setRecipient] = useState<string | null>(null);
  const requestCode = useAction(
    emailForm.handleSubmit(async ({ email }) => {
      await sendSignInCode(email, language);
      setRecipient(email);
    }),
  );

  if (recipient) {
    return (
      <CodeForm
        email={recipient}
        requireNewPassword={isPasswordReset}
        submitLabel={t(isPasswordReset ? 'accounts.code.savePassword' : 'accounts.signIn.submit')}
        onSubmit={(code, newPassword) => signInWithCode(recipient, code, newPassword)}
      />
    );
  }
  return (
    <>
      <EmailField control={emailForm.control} onSubmitEditing={requestCode.run} />
      <AuthError message={requestCode.error} />
      <Button
        testID="request-code"
        label={t('accounts.code.request')}
        busy={requestCode.busy}
        onPress={requestCode.run}
      />
    </>
  );
}

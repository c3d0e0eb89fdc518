import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { signInWithPassword } from '../../services/accounts/sign-in.api';
import { Button } from '../common/Button';
import { AuthError } from './AuthError';
import { EmailField, type EmailValues } from './EmailField';
import { PasswordField } from './PasswordField';

const passwordFormSchema = z.object({ password: z.string().min(1) });

export function PasswordSignInForm({ emailForm }: { emailForm: UseFormReturn<EmailValues> }): ReactNode {
  const { t } = useTranslation();
  const passwordForm = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const signIn = useAction(signInWithPassword);

  const submitForm = emailForm.handleSubmit(async ({ email }) => {
    const isPasswordValid = await passwordForm.trigger('password', { shouldFocus: true });
    if (isPasswordValid) await signIn.run(email, passwordForm.getValues('password'));
  });

  return (
    <>
      <EmailField control={emailForm.control} onSubmitEditing={() => passwordForm.setFocus('password')} />
      <PasswordField
        testID="sign-in-password"
        control={passwordForm.control}
        name="password"
        label={t('accounts.signIn.password')}
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
      />
      <AuthError message={signIn.error} />
      <Button
        testID="sign-in-submit"
        label={t('accounts.signIn.submit')}
        busy={signIn.busy}
        onPress={submitForm}
      />
    </>
  );
}

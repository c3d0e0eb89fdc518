import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@nearhand/shared/accounts';
import { parse as parseLink, useLinkingURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/accounts/AuthLayout';
import { CodeSignInForm } from '../../components/accounts/CodeSignInForm';
import { PasswordSignInForm } from '../../components/accounts/PasswordSignInForm';
import { SsoButtons } from '../../components/accounts/SsoButtons';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useAppSelector } from '../../hooks/useStore';

type SignInMode = 'password' | 'code' | 'reset';

const emailFormSchema = z.object({ email: emailSchema });

export function SignInScreen(): ReactNode {
  // The link in an invitation e-mail carries the invitee's address in its `invited` parameter.
  const url = useLinkingURL();
  const invitedEmail = url ? emailSchema.safeParse(parseLink(url).queryParams?.invited).data : undefined;
  return <SignInMethods key={invitedEmail} invitedEmail={invitedEmail} />;
}

function SignInMethods({ invitedEmail }: { invitedEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const wasRemoved = useAppSelector((state) => state.session.status === 'removed');
  const [mode, setMode] = useState<SignInMode>(invitedEmail ? 'code' : 'password');
  // One form for every mode, so the typed address survives a failure or a change of mode.
  const emailForm = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: invitedEmail ?? '' },
  });

  return (
    <AuthLayout title={t('common.appName')} subtitle={t(`accounts.signIn.prompts.${mode}`)}>
      {wasRemoved && (
        <Notice
          testID="removed-notice"
          tone="warning"
          icon="account-off-outline"
          text={t('accounts.signIn.removed')}
        />
      )}
      {mode === 'password' ? (
        <>
          <PasswordSignInForm emailForm={emailForm} />
          <Button
            testID="reset-password"
            variant="text"
            label={t('accounts.signIn.forgotPassword')}
            onPress={() => setMode('reset')}
          />
          <Button
            testID="use-code"
            variant="tonal"
            icon="email-fast-outline"
            label={t('accounts.signIn.withCode')}
            onPress={() => setMode('code')}
          />
          <SsoButtons />
        </>
      ) : (
        <>
          <CodeSignInForm emailForm={emailForm} isPasswordReset={mode === 'reset'} />
          <Button
            variant="text"
            label={t('accounts.signIn.otherMethods')}
            onPress={() => setMode('password')}
          />
        </>
      )}
    </AuthLayout>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { sendSignInCode, verifyEmailWithCode } from '../../services/accounts/sign-in.api';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { CodeForm } from './CodeForm';

export function VerifyEmailForm({ email, onVerified }: { email: string; onVerified: () => void }): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const requestCode = useAction(async () => {
    await sendSignInCode(email, language);
    setIsCodeRequested(true);
  });

  async function submitCode(code: string): Promise<void> {
    await verifyEmailWithCode(code);
    onVerified();
  }

  if (isCodeRequested) {
    return <CodeForm email={email} submitLabel={t('accounts.enrollment.verify')} onSubmit={submitCode} />;
  }
  return (
    <>
      <Notice icon="email-check-outline" text={t('accounts.enrollment.unverified')} />
      <Button
        testID="request-code"
        label={t('accounts.code.request')}
        busy={requestCode.busy}
        onPress={requestCode.run}
      />
    </>
  );
}

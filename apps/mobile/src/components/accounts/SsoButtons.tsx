import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppDependencies } from '../../config/dependencies';
import { useAction } from '../../hooks/useAction';
import { signInWithSso } from '../../services/accounts/sign-in.api';
import { Button } from '../common/Button';
import { AuthError } from './AuthError';

export function SsoButtons(): ReactNode {
  const { t } = useTranslation();
  const signIn = useAction(signInWithSso);
  return (
    <>
      {getAppDependencies().ssoProviders.map((provider) => (
        <Button
          key={provider.id}
          variant="tonal"
          icon="domain"
          label={t('accounts.signIn.withProvider', { provider: provider.label })}
          disabled={signIn.busy}
          onPress={() => signIn.run(provider)}
        />
      ))}
      <AuthError message={signIn.error} />
    </>
  );
}

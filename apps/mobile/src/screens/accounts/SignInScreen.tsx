import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/accounts/AuthLayout';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { useAction } from '../../hooks/useAction';
import { signInWithPassword } from '../../services/accounts/sign-in.api';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const signIn = useAction(() => signInWithPassword(email.trim(), password));
  return (
    <AuthLayout title={t('common.appName')} subtitle={t('accounts.signIn.prompt')}>
      <TextField testID="sign-in-email" label={t('accounts.email')} value={email} onChangeText={setEmail} />
      <TextField
        testID="sign-in-password"
        label={t('accounts.signIn.password')}
        secureTextEntry
        value={password}
        onChangeText={setPassword}
      />
      <Button
        testID="sign-in-submit"
        label={t('accounts.signIn.submit')}
        busy={signIn.busy}
        onPress={signIn.run}
      />
    </AuthLayout>
  );
}

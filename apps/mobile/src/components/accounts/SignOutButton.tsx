import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useUnsentCount } from '../../hooks/offline/useUnsentCount';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        testID="sign-out"
        variant="tonal"
        tone="error"
        icon="logout"
        label={t('accounts.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('accounts.signOut.title')}
        message={t('accounts.signOut.message')}
        confirmLabel={t('accounts.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            testID="unsent-warning"
            tone="warning"
            icon="cloud-upload-outline"
            text={t('accounts.signOut.unsent', { waiting: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

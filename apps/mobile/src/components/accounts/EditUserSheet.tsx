import { removeUser, updateUser } from '@nearhand/shared/accounts';
import type { User } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { invokeOperation } from '../../services/invoke-operation';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { UserFormSheet } from './UserFormSheet';

export function EditUserSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id: userId, name, role: expectedRole } = user;

  async function confirmRemoval(): Promise<void> {
    await invokeOperation(removeUser, { userId });
    onClose();
    showToast('success', t('accounts.users.removed', { name }));
  }

  return (
    <UserFormSheet
      canEditRole
      title={t('accounts.users.edit')}
      user={user}
      onSave={(values) => invokeOperation(updateUser, { ...values, userId, expectedRole })}
      onClose={onClose}
    >
      <Button
        testID="remove-user"
        variant="tonal"
        tone="error"
        icon="account-remove-outline"
        label={t('accounts.users.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmSheet
        visible={isConfirmingRemoval}
        title={t('accounts.users.removeTitle', { name })}
        message={t('accounts.users.removeMessage')}
        confirmLabel={t('accounts.users.removeConfirm')}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </UserFormSheet>
  );
}

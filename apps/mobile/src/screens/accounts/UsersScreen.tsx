import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationList } from '../../components/accounts/InvitationList';
import { InviteSheet } from '../../components/accounts/InviteSheet';
import { UserList } from '../../components/accounts/UserList';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TabSwitcher } from '../../components/common/TabSwitcher';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

const VIEWS = ['members', 'invitations'] as const;

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [view, setView] = useState<(typeof VIEWS)[number]>('members');
  const [isInviting, setIsInviting] = useState(false);

  function showInvitations(): void {
    setIsInviting(false);
    setView('invitations');
  }

  const inviteButton = (
    <Button
      testID="invite-users"
      variant={isWide ? 'filled' : 'text'}
      icon="account-plus-outline"
      label={t('accounts.invite.action')}
      onPress={() => setIsInviting(true)}
    />
  );
  return (
    <Screen title={t('accounts.users.title')} actions={inviteButton} scroll={false} maxWidth={1100}>
      <TabSwitcher
        options={VIEWS.map((value) => ({ value, label: t(`accounts.users.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'members' ? <UserList /> : <InvitationList />}
      {isInviting && <InviteSheet onInvited={showInvitations} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

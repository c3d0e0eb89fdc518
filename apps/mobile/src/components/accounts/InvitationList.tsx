import { resendInvitation, withdrawInvitation, type Invitation } from '@nearhand/shared/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { usePaged } from '../../hooks/usePaged';
import { createInvitationsSource } from '../../services/accounts/directory.api';
import { invokeOperation } from '../../services/invoke-operation';
import { showToast } from '../../services/toast';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import { RoleBadge } from './RoleBadge';

const STATUS_TONES = { queued: 'neutral', sent: 'success', failed: 'error', expired: 'warning' } as const;

function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id: invitationId, email, inviterName, expiresAt } = invitation;
  const status = expiresAt <= useNow() ? 'expired' : invitation.mailState;
  const resend = useAction(async () => {
    await invokeOperation(resendInvitation, { invitationId });
    showToast('success', t('accounts.invitations.resent', { email }));
  });
  const withdraw = useAction(async () => {
    await invokeOperation(withdrawInvitation, { invitationId });
    showToast('success', t('accounts.invitations.withdrawn', { email }));
  });

  return (
    <>
      <ListRow
        icon="email-outline"
        title={email}
        detail={t('accounts.invitations.detail', { inviterName, date: formatDate(expiresAt) })}
      />
      <Row wrap spaceBetween>
        <Row wrap>
          <RoleBadge role={invitation.role} />
          <Badge tone={STATUS_TONES[status]} label={t(`accounts.invitations.status.${status}`)} />
        </Row>
        <Row wrap>
          <Button
            variant="tonal"
            label={t('accounts.invitations.resend')}
            busy={resend.busy}
            onPress={resend.run}
          />
          <Button
            variant="tonal"
            tone="error"
            label={t('accounts.invitations.withdraw')}
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        </Row>
      </Row>
    </>
  );
}

export function InvitationList(): ReactNode {
  const { t } = useTranslation();
  const { orgId } = useMember();
  const invitations = usePaged((limit) => createInvitationsSource(orgId, limit));
  return (
    <RecordList
      list={invitations}
      getItemTestID={() => 'invitation-row'}
      renderCard={(invitation) => <InvitationCard invitation={invitation} />}
      empty={
        <EmptyState
          icon="email-outline"
          title={t('accounts.invitations.emptyTitle')}
          message={t('accounts.invitations.emptyMessage')}
        />
      }
    />
  );
}

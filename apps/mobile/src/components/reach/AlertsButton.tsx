import { describeSubject, getOtherMemberId } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../hooks/reach/useAlerts';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { navigationRef, openTab } from '../../navigation/navigation-ref';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PushPrompt } from './PushPrompt';

/** The header bell: pending call requests, unseen missed calls and unread threads. */
export function AlertsButton({ color }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const member = useMember();
  const { pendingRequests, unseenMissedCalls, unreadThreads } = useAlerts();
  const [isOpen, setIsOpen] = useState(false);
  const alertCount = pendingRequests.length + unseenMissedCalls.length + unreadThreads.length;

  function closeAndNavigate(navigate: () => void): void {
    setIsOpen(false);
    navigate();
  }

  return (
    <>
      <IconButton
        testID="open-alerts"
        icon="bell-outline"
        color={color}
        count={alertCount}
        label={
          alertCount > 0 ? t('reach.alerts.titleWithCount', { total: alertCount }) : t('reach.alerts.title')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        testID="alerts"
        visible={isOpen}
        title={t('reach.alerts.title')}
        onClose={() => setIsOpen(false)}
      >
        {pendingRequests.map((request) => (
          <ListRow
            key={request.id}
            icon="email-outline"
            tone="warning"
            title={t('reach.notification.request', { name: request.fromName })}
            detail={describeSubject(request, t) || formatRelativeTime(request.createdAt)}
            onPress={() =>
              closeAndNavigate(() => navigationRef.navigate('JoinRequest', { requestId: request.id }))
            }
          />
        ))}
        {unseenMissedCalls.map((call) => (
          <ListRow
            key={call.id}
            icon="call-missed"
            tone="error"
            title={t('reach.notification.missed', { name: call.names[call.hostId] })}
            detail={formatRelativeTime(call.startedAt)}
            onPress={() => closeAndNavigate(() => openTab('Calls'))}
          />
        ))}
        {unreadThreads.map((thread) => (
          <ListRow
            key={thread.id}
            icon="message-outline"
            title={thread.names[getOtherMemberId(thread, member.id)] ?? ''}
            detail={thread.lastMessage?.text}
            onPress={() => closeAndNavigate(() => navigationRef.navigate('Thread', { threadId: thread.id }))}
          />
        ))}
        {alertCount === 0 && (
          <EmptyState
            icon="bell-check-outline"
            title={t('reach.alerts.emptyTitle')}
            message={t('reach.alerts.emptyMessage')}
          />
        )}
        <PushPrompt showUnavailable />
      </Sheet>
    </>
  );
}

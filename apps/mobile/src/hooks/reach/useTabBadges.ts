import { useMember } from '../useMember';
import { useAlerts } from './useAlerts';

export function useTabBadges(): { Calls: number; Messages: number } {
  const member = useMember();
  const { pendingRequests, unseenMissedCalls, unreadThreads } = useAlerts();
  return {
    Calls: pendingRequests.length + unseenMissedCalls.length,
    Messages: unreadThreads.reduce((total, { unread }) => total + (unread[member.id] ?? 0), 0),
  };
}

import { useEffect, useRef } from 'react';
import { resendPendingMessages } from '../../services/reach/messages.api';
import { writeReceipt } from '../../services/reach/threads.api';
import { showError } from '../../services/toast';
import { useMember } from '../useMember';
import { useRecentActivity } from './useRecentActivity';

/** Resends the user's unacknowledged messages, and writes a delivery receipt for each received one. */
export function useMessageDelivery(): void {
  const member = useMember();
  const { data: threads, savedAt } = useRecentActivity().threads;
  const deliveredUpToRef = useRef(new Map<string, number>());

  useEffect(() => {
    resendPendingMessages(member).catch(showError);
  }, [member]);

  useEffect(() => {
    if (!threads || savedAt !== undefined) return;
    for (const { id, undeliveredIds, lastMessageAt } of threads) {
      if (
        !lastMessageAt ||
        !undeliveredIds.includes(member.id) ||
        deliveredUpToRef.current.get(id) === lastMessageAt
      )
        continue;
      deliveredUpToRef.current.set(id, lastMessageAt);
      writeReceipt(member, id, 'delivered', lastMessageAt);
    }
  }, [member, threads, savedAt]);
}

import type { Receipt } from '@nearhand/shared/reach';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { createThreadMessagesSource, type ListedMessage } from '../../services/reach/messages.api';
import { createReceiptsSource, writeReceipt } from '../../services/reach/threads.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useIsAppActive } from './useIsAppActive';

interface ThreadMessages {
  /** Newest first. */
  messages: Paged<ListedMessage>;
  /** The other member's receipt. */
  peerReceipt: Receipt | undefined;
}

/** Pages a thread's messages, and marks them read while the thread is visible. */
export function useThreadMessages(threadId: string): ThreadMessages {
  const member = useMember();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const messages = usePaged((limit) => createThreadMessagesSource(threadId, limit));
  const receipts = useLive(createReceiptsSource(threadId)).data;
  const writtenUpToRef = useRef(0);

  const latestReceivedAt = messages.data?.find(({ senderId }) => senderId !== member.id)?.sentAt ?? 0;
  const readUpTo = receipts && (receipts.find(({ id }) => id === member.id)?.readUpTo ?? 0);
  useEffect(() => {
    if (
      !isVisible ||
      readUpTo === undefined ||
      latestReceivedAt <= Math.max(readUpTo, writtenUpToRef.current)
    )
      return;
    writtenUpToRef.current = latestReceivedAt;
    writeReceipt(member, threadId, 'read', latestReceivedAt);
  }, [member, threadId, isVisible, latestReceivedAt, readUpTo]);

  return { messages, peerReceipt: receipts?.find(({ id }) => id !== member.id) };
}

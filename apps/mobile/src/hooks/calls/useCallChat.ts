import { useEffect } from 'react';
import { createMessagesSource, sendMessage, type ListedMessage } from '../../services/reach/messages.api';
import { showToast } from '../../services/toast';
import { useOnNewItem } from '../reach/useOnNewItem';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

const MESSAGE_PAGE_SIZE = 50;

/** By call ID. Outside React, because minimising the call unmounts its screen. */
const lastReadTimes = new Map<string, number>();

interface CallChat {
  /** Newest first. */
  messages: Paged<ListedMessage>;
  sendChatMessage(text: string, messageId: string): Promise<void>;
}

export function useCallChat(callId: string): CallChat {
  const member = useMember();
  return {
    messages: usePaged((limit) => createMessagesSource(`calls/${callId}/messages`, limit), MESSAGE_PAGE_SIZE),
    sendChatMessage: (text, messageId) => sendMessage(member, { callId }, text, messageId),
  };
}

/** Counts the messages from others that arrived while the chat was closed, and shows each as a toast. */
export function useUnreadChatCount(callId: string, isChatOpen: boolean, openChat: () => void): number {
  const member = useMember();
  const received = useCallChat(callId).messages.data?.filter(({ senderId }) => senderId !== member.id);
  const latestSentAt = received?.[0]?.sentAt;
  useEffect(() => {
    if (isChatOpen && latestSentAt) lastReadTimes.set(callId, latestSentAt);
  }, [callId, isChatOpen, latestSentAt]);

  useOnNewItem(
    received,
    ({ id }) => id,
    ({ senderName, text }) => {
      if (!isChatOpen) showToast('info', senderName, text, openChat);
    },
  );

  if (isChatOpen) return 0;
  return received?.filter(({ sentAt }) => sentAt > (lastReadTimes.get(callId) ?? 0)).length ?? 0;
}

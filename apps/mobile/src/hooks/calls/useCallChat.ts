import { useState } from 'react';
import { createMessagesSource, sendMessage, type ListedMessage } from '../../services/reach/messages.api';
import { showToast } from '../../services/toast';
import { useOnNewItem } from '../reach/useOnNewItem';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

const MESSAGE_PAGE_SIZE = 50;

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
  const latest = received?.[0];
  const [readUpTo, setReadUpTo] = useState(0);
  if (isChatOpen && latest && latest.sentAt > readUpTo) setReadUpTo(latest.sentAt);

  useOnNewItem(
    received,
    ({ id }) => id,
    ({ senderName, text }) => {
      if (!isChatOpen) showToast('info', senderName, text, openChat);
    },
  );

  return received?.filter(({ sentAt }) => sentAt > readUpTo).length ?? 0;
}

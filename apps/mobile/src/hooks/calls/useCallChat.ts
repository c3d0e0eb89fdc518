import type { ChatMessage } from '@nearhand/shared/reach';
import { useEffect, useEffectEvent, useState } from 'react';
import { createMessagesSource, sendMessage } from '../../services/reach/messages.api';
import { getServerTime } from '../../services/clock';
import { showToast } from '../../services/toast';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

const MESSAGE_PAGE_SIZE = 50;

interface CallChat {
  /** Newest first. */
  messages: Paged<ChatMessage & { pending?: boolean }>;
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
  const received = useCallChat(callId).messages.data?.filter(({ senderId }) => senderId !== member.id) ?? [];
  const [latest] = received;
  const [mountedAt] = useState(getServerTime);
  const [readUpTo, setReadUpTo] = useState(0);
  if (isChatOpen && latest && latest.sentAt > readUpTo) setReadUpTo(latest.sentAt);

  const announceLatest = useEffectEvent(() => {
    if (latest && latest.sentAt > mountedAt && !isChatOpen) showToast('info', latest.senderName, latest.text, openChat);
  });
  useEffect(() => announceLatest(), [latest?.id]);

  return received.filter(({ sentAt }) => sentAt > readUpTo).length;
}

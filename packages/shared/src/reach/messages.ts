import { z } from 'zod';

export const LONGEST_MESSAGE = 2000;
/** Counting stops here, so that it costs the same in a thread of any length. */
export const MOST_UNREAD_COUNTED = 100;

export const messageTextSchema = z.string().trim().min(1).max(LONGEST_MESSAGE);

/** `threads/{threadId}/messages/{id}`, or a message of a call's chat. Only its sender writes it, once. */
export interface ChatMessage {
  id: string;
  orgId: string;
  threadId: string | null;
  callId: string | null;
  senderId: string;
  senderName: string;
  text: string;
  sentAt: number;
}

/** `threads/{id}`, written only by the server. The maps are keyed by member. */
export interface Thread {
  id: string;
  orgId: string;
  memberIds: string[];
  names: Record<string, string>;
  lastMessage: Pick<ChatMessage, 'id' | 'senderId' | 'text'> | null;
  lastMessageAt: number | null;
  unread: Record<string, number>;
  /** Members whose app has not yet confirmed that the latest message reached it. */
  undeliveredIds: string[];
}

/** `threads/{threadId}/receipts/{uid}`: how far that reader has got, as the `sentAt` of a message. */
export interface Receipt {
  id: string;
  orgId: string;
  deliveredUpTo: number;
  deliveredAt: number;
  readUpTo?: number;
}

export type Delivery = 'sending' | 'sent' | 'delivered' | 'read';

export function deliveryOf({ sentAt }: Pick<ChatMessage, 'sentAt'>, receipt: Receipt | undefined): Delivery {
  if (sentAt <= (receipt?.readUpTo ?? 0)) return 'read';
  return sentAt <= (receipt?.deliveredUpTo ?? 0) ? 'delivered' : 'sent';
}

export function otherMemberId(thread: Pick<Thread, 'memberIds'>, userId: string): string {
  return thread.memberIds.find((id) => id !== userId) ?? userId;
}

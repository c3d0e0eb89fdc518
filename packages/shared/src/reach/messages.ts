import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 2000;
/** Caps the count query, so that its cost is independent of thread length. */
export const MAX_UNREAD_COUNT = 100;

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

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

/** `threads/{threadId}/receipts/{uid}`: the `sentAt` of the newest message delivered to, and read by, that user. */
export interface Receipt {
  id: string;
  orgId: string;
  deliveredUpTo: number;
  deliveredAt: number;
  readUpTo?: number;
}

export type DeliveryStatus = 'sending' | 'sent' | 'delivered' | 'read';

export function getDeliveryStatus(
  { sentAt }: Pick<ChatMessage, 'sentAt'>,
  receipt: Receipt | undefined,
): DeliveryStatus {
  if (sentAt <= (receipt?.readUpTo ?? 0)) return 'read';
  return sentAt <= (receipt?.deliveredUpTo ?? 0) ? 'delivered' : 'sent';
}

export function getOtherMemberId(thread: Pick<Thread, 'memberIds'>, userId: string): string {
  return thread.memberIds.find((id) => id !== userId) ?? userId;
}

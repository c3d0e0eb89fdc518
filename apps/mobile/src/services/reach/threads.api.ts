import type { User } from '@nearhand/shared/core';
import type { ChatMessage, Receipt, Thread } from '@nearhand/shared/reach';
import { doc, onSnapshot, serverTimestamp, setDoc, type WithFieldValue } from 'firebase/firestore';
import { appParts } from '../../config/parts';
import type { Source } from '../source.types';
import { documentSource, listSource, toQuery } from '../sources';
import { readStamped } from './read-stamped';

export interface ShownMessage extends ChatMessage {
  /** Still only on this device. */
  pending?: boolean;
}

export function threadsSource(member: User, limit: number): Source<Thread[]> {
  return listSource(
    {
      path: 'threads',
      where: [['orgId', '==', member.orgId], ['memberIds', 'array-contains', member.id], ['lastMessageAt', '>', 0]],
      orderBy: [['lastMessageAt', 'desc']],
      limit,
    },
    { keep: true },
  );
}

export function threadSource(threadId: string): Source<Thread | null> {
  return documentSource(`threads/${threadId}`, { keep: true });
}

/** The newest `limit` messages, oldest first. */
export function messagesSource(threadId: string, limit: number): Source<ShownMessage[]> {
  return {
    key: `messages ${threadId} ${limit}`,
    subscribe(observer): () => void {
      let confirmed = false;
      return onSnapshot(
        toQuery({ path: `threads/${threadId}/messages`, where: [], orderBy: [['sentAt', 'desc']], limit }),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          confirmed ||= !metadata.fromCache;
          const messages = docs.map((message) => ({ ...readStamped<ChatMessage>(message), pending: message.metadata.hasPendingWrites }));
          observer.next(messages.reverse(), confirmed);
        },
        observer.fail,
      );
    },
  };
}

export function receiptsSource(threadId: string): Source<Receipt[]> {
  return listSource({ path: `threads/${threadId}/receipts`, where: [], limit: 2 });
}

export function sendMessage(member: User, threadId: string, text: string, id: string): Promise<void> {
  const message: WithFieldValue<ChatMessage> = { id, orgId: member.orgId, threadId, callId: null, senderId: member.id, senderName: member.name, text, sentAt: serverTimestamp() };
  return setDoc(doc(appParts().firebase.db, `threads/${threadId}/messages/${id}`), message);
}

/** The rules let a receipt only move forward. One that a newer receipt has overtaken is refused, and may be. */
export function sendReceipt(member: User, threadId: string, kind: 'delivered' | 'read', upTo: number): void {
  const receipt: WithFieldValue<Receipt> = { id: member.id, orgId: member.orgId, deliveredUpTo: upTo, deliveredAt: serverTimestamp(), ...(kind === 'read' && { readUpTo: upTo }) };
  setDoc(doc(appParts().firebase.db, `threads/${threadId}/receipts/${member.id}`), receipt, { merge: true }).catch(console.warn);
}

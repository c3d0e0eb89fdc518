import type { User } from '@nearhand/shared/core';
import type { Receipt, Thread } from '@nearhand/shared/reach';
import { doc, serverTimestamp, setDoc, type WithFieldValue } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import type { Source } from '../source.types';
import { createDocumentSource, createListSource } from '../sources';

export function createThreadsSource(member: User, limit: number): Source<Thread[]> {
  return createListSource(
    {
      path: 'threads',
      where: [
        ['orgId', '==', member.orgId],
        ['memberIds', 'array-contains', member.id],
        ['lastMessageAt', '>', 0],
      ],
      orderBy: [['lastMessageAt', 'desc']],
      limit,
    },
    { persist: true },
  );
}

export function createThreadSource(threadId: string): Source<Thread | null> {
  return createDocumentSource(`threads/${threadId}`, { persist: true });
}

export function createReceiptsSource(threadId: string): Source<Receipt[]> {
  return createListSource({ path: `threads/${threadId}/receipts`, where: [], limit: 2 });
}

/** The rules deny a receipt older than the stored one. That is expected with several devices, so it is only logged. */
export function writeReceipt(
  member: User,
  threadId: string,
  status: 'delivered' | 'read',
  sentAt: number,
): void {
  const receipt: WithFieldValue<Receipt> = {
    id: member.id,
    orgId: member.orgId,
    deliveredUpTo: sentAt,
    deliveredAt: serverTimestamp(),
    ...(status === 'read' && { readUpTo: sentAt }),
  };
  setDoc(doc(getAppDependencies().firebase.db, `threads/${threadId}/receipts/${member.id}`), receipt, {
    merge: true,
  }).catch(console.warn);
}

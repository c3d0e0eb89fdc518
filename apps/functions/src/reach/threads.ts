import { hash } from 'node:crypto';
import {
  buildThreadPath,
  getOtherMemberId,
  MAX_UNREAD_COUNT,
  openThread,
  type ChatMessage,
  type Receipt,
  type Thread,
} from '@nearhand/shared/reach';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { defineHandler } from '../core/handler';
import { NOTIFICATION_TTL_MS, notifyUser } from './push/notify-user';
import type { ReachContext } from './reach-context.types';
import { readRecord } from '../core/records';
import { requireColleague } from './require-colleague';

const MAX_PREVIEW_LENGTH = 140;

interface ReaderState {
  readerId: string;
  unreadCount: number;
  deliveredUpTo: number;
}

export const openThreadHandler = defineHandler(openThread, async ({ userId }, { db, member }) => {
  const colleague = await requireColleague(db, member, userId);
  const memberIds = [member.id, colleague.id].sort();
  // The ID is a hash of the member IDs, so concurrent calls by both users open the same thread.
  const reference = db.doc(
    `threads/${hash('sha256', JSON.stringify([member.orgId, ...memberIds])).slice(0, 32)}`,
  );
  const names = { [member.id]: member.name, [colleague.id]: colleague.name };
  const thread: Thread = {
    id: reference.id,
    orgId: member.orgId,
    memberIds,
    names,
    lastMessage: null,
    lastMessageAt: null,
    unread: {},
    undeliveredIds: [],
  };
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) transaction.update(reference, { names });
    else transaction.create(reference, thread);
  });
  return { threadId: reference.id };
});

/** Recomputes the preview and unread counts from source documents, so triggers can repeat or run out of order. */
export function syncThreadSummary(
  { db }: Pick<ReachContext, 'db'>,
  threadId: string,
): Promise<Thread | undefined> {
  const reference = db.doc(`threads/${threadId}`);
  return db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(reference)).data() as Thread | undefined;
    // Messages are read outside the transaction, so that a send never waits for a lock.
    const [latestMessage] = (await reference.collection('messages').orderBy('sentAt', 'desc').limit(1).get())
      .docs;
    if (!thread || !latestMessage) return thread;

    const { id, senderId, senderName, text, sentAt } = readRecord<ChatMessage>(latestMessage);
    const readers = await Promise.all(
      thread.memberIds.map((readerId) => loadReaderState(reference, thread, readerId)),
    );
    transaction.update(reference, {
      names: { ...thread.names, [senderId]: senderName },
      lastMessage: { id, senderId, text: [...text].slice(0, MAX_PREVIEW_LENGTH).join('') },
      lastMessageAt: sentAt,
      unread: Object.fromEntries(readers.map(({ readerId, unreadCount }) => [readerId, unreadCount])),
      undeliveredIds: readers
        .filter(({ readerId, deliveredUpTo }) => readerId !== senderId && deliveredUpTo < sentAt)
        .map(({ readerId }) => readerId),
    } satisfies Partial<Thread>);
    return thread;
  });
}

async function loadReaderState(
  reference: DocumentReference,
  thread: Thread,
  readerId: string,
): Promise<ReaderState> {
  const receipt = (await reference.collection('receipts').doc(readerId).get()).data() as Receipt | undefined;
  const unread = await reference
    .collection('messages')
    .where('senderId', '==', getOtherMemberId(thread, readerId))
    .where('sentAt', '>=', Timestamp.fromMillis((receipt?.readUpTo ?? 0) + 1))
    .limit(MAX_UNREAD_COUNT)
    .count()
    .get();
  return { readerId, unreadCount: unread.data().count, deliveredUpTo: receipt?.deliveredUpTo ?? 0 };
}

export async function handleMessageCreated(
  context: ReachContext,
  threadId: string,
  message: ChatMessage,
): Promise<void> {
  const thread = await syncThreadSummary(context, threadId);
  if (!thread) return;
  await notifyUser(context, {
    idempotencyKey: `message ${threadId} ${message.id}`,
    orgId: thread.orgId,
    userId: getOtherMemberId(thread, message.senderId),
    expiresAt: message.sentAt + NOTIFICATION_TTL_MS,
    buildNotification: () => ({
      kind: 'message',
      title: message.senderName,
      body: message.text,
      path: buildThreadPath(threadId),
      tag: `thread-${threadId}`,
    }),
  });
}

import { hash } from 'node:crypto';
import { MOST_UNREAD_COUNTED, openThread, otherMemberId, threadPath, type ChatMessage, type Receipt, type Thread } from '@nearhand/shared/reach';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { handle } from '../core/handler';
import { NOTICE_LIFETIME_MS, notify } from './push/notify';
import type { ReachParts } from './reach-parts';
import { readColleague, readStamped } from './read-record';

const LONGEST_PREVIEW = 140;

export const openThreadHandler = handle(openThread, async ({ userId }, { db, member }) => {
  const other = await readColleague(db, member, userId);
  const memberIds = [member.id, other.id].sort();
  // The pair decides the id, so two people who start at once end up in one thread.
  const reference = db.doc(`threads/${hash('sha256', JSON.stringify([member.orgId, ...memberIds])).slice(0, 32)}`);
  const names = { [member.id]: member.name, [other.id]: other.name };
  const thread: Thread = { id: reference.id, orgId: member.orgId, memberIds, names, lastMessage: null, lastMessageAt: null, unread: {}, undeliveredIds: [] };
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) transaction.update(reference, { names });
    else transaction.create(reference, thread);
  });
  return { threadId: reference.id };
});

/** Works a thread's preview and counts out afresh, so that triggers may repeat or come in any order. */
export function summariseThread({ db }: ReachParts, threadId: string): Promise<Thread | undefined> {
  const reference = db.doc(`threads/${threadId}`);
  return db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(reference)).data() as Thread | undefined;
    // Only the thread is locked, so that sending never waits on this. A later message starts a run of its own.
    const [newest] = (await reference.collection('messages').orderBy('sentAt', 'desc').limit(1).get()).docs;
    if (!thread || !newest) return thread;

    const { id, senderId, senderName, text, sentAt } = readStamped<ChatMessage>(newest);
    const readers = await Promise.all(thread.memberIds.map((readerId) => progressOf(reference, thread, readerId)));
    transaction.update(reference, {
      names: { ...thread.names, [senderId]: senderName },
      lastMessage: { id, senderId, text: [...text].slice(0, LONGEST_PREVIEW).join('') },
      lastMessageAt: sentAt,
      unread: Object.fromEntries(readers.map(({ readerId, unread }) => [readerId, unread])),
      undeliveredIds: readers.filter(({ readerId, deliveredUpTo }) => readerId !== senderId && deliveredUpTo < sentAt).map(({ readerId }) => readerId),
    } satisfies Partial<Thread>);
    return thread;
  });
}

async function progressOf(reference: DocumentReference, thread: Thread, readerId: string): Promise<{ readerId: string; unread: number; deliveredUpTo: number }> {
  const receipt = (await reference.collection('receipts').doc(readerId).get()).data() as Receipt | undefined;
  const unread = await reference
    .collection('messages')
    .where('senderId', '==', otherMemberId(thread, readerId))
    .where('sentAt', '>', Timestamp.fromMillis(receipt?.readUpTo ?? 0))
    .limit(MOST_UNREAD_COUNTED)
    .count()
    .get();
  return { readerId, unread: unread.data().count, deliveredUpTo: receipt?.deliveredUpTo ?? 0 };
}

export async function followMessage(parts: ReachParts, threadId: string, message: ChatMessage): Promise<void> {
  const thread = await summariseThread(parts, threadId);
  if (!thread) return;
  await notify(parts, {
    key: `message ${threadId} ${message.id}`,
    userId: otherMemberId(thread, message.senderId),
    until: message.sentAt + NOTICE_LIFETIME_MS,
    compose: () => ({ kind: 'message', title: message.senderName, body: message.text, path: threadPath(threadId), tag: `thread-${threadId}` }),
  });
}

import type { User } from '@nearhand/shared/core';
import type { ChatMessage } from '@nearhand/shared/reach';
import {
  doc,
  onSnapshot,
  serverTimestamp,
  setDoc,
  type QueryDocumentSnapshot,
  type WithFieldValue,
} from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { restoreToDraft } from '../../storage/reach/message-drafts';
import {
  addPendingMessage,
  readPendingMessages,
  removePendingMessage,
  type MessageTarget,
  type PendingMessage,
} from '../../storage/reach/pending-messages';
import type { Source } from '../source.types';
import { buildQuery, fetchDocument } from '../sources';
import { readPendingRecord } from './read-pending-record';

export interface ListedMessage extends ChatMessage {
  /** True until the server acknowledges the write. */
  pending: boolean;
}

/** The newest `limit` messages of the collection at `path`, newest first. */
export function createMessagesSource(path: string, limit: number): Source<ListedMessage[]> {
  return {
    key: `${path} ${limit}`,
    subscribe(observer): () => void {
      let confirmed = false;
      // An acknowledged message is immutable. Reusing its object lets the memoized bubble skip rendering.
      const acknowledgedMessages = new Map<string, ListedMessage>();

      function readMessage(snapshot: QueryDocumentSnapshot): ListedMessage {
        const message = acknowledgedMessages.get(snapshot.id) ?? {
          ...readPendingRecord<ChatMessage>(snapshot),
          pending: snapshot.metadata.hasPendingWrites,
        };
        if (!message.pending) acknowledgedMessages.set(message.id, message);
        return message;
      }

      return onSnapshot(
        buildQuery({ path, where: [], orderBy: [['sentAt', 'desc']], limit }),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          confirmed ||= !metadata.fromCache;
          observer.next(docs.map(readMessage), confirmed);
        },
        observer.error,
      );
    },
  };
}

/** Cached, because after a start the query waits for the sign-in, the connection and the start-up queries. */
export function createThreadMessagesSource(threadId: string, limit: number): Source<ListedMessage[]> {
  return { ...createMessagesSource(`threads/${threadId}/messages`, limit), persist: true };
}

/** Resolves on server acknowledgement. Until then the message is also on disk, since the SDK queues only in memory. */
export async function sendMessage(
  member: User,
  target: MessageTarget,
  text: string,
  id: string,
): Promise<void> {
  const path =
    'callId' in target
      ? `calls/${target.callId}/messages/${id}`
      : `threads/${target.threadId}/messages/${id}`;
  const message: WithFieldValue<ChatMessage> = {
    id,
    orgId: member.orgId,
    threadId: null,
    callId: null,
    ...target,
    senderId: member.id,
    senderName: member.name,
    text,
    sentAt: serverTimestamp(),
  };
  addPendingMessage(member.id, { id, target, text }).catch(console.warn);
  try {
    await setDoc(doc(getAppDependencies().firebase.db, path), message);
  } catch (error) {
    // Messages are immutable, so the rules deny resending one that the server already stored.
    if (!(await fetchDocument(path))) throw error;
  } finally {
    await removePendingMessage(member.id, id).catch(console.warn);
  }
}

async function resendMessage(member: User, { target, text, id }: PendingMessage): Promise<void> {
  try {
    await sendMessage(member, target, text, id);
  } catch (error) {
    if ('threadId' in target) await restoreToDraft(member.id, target.threadId, text);
    throw error;
  }
}

/** Sends the messages that were unacknowledged when the app last terminated. */
export async function resendPendingMessages(member: User): Promise<void> {
  const messages = await readPendingMessages(member.id);
  await Promise.all(messages.map((message) => resendMessage(member, message)));
}

import { Mutex } from 'async-mutex';
import { createStoredValue, type StoredValue } from '../stored-value';

export type MessageTarget = { threadId: string } | { callId: string };

export interface PendingMessage {
  id: string;
  target: MessageTarget;
  text: string;
}

const storageMutex = new Mutex();

function getStoredMessages(userId: string): StoredValue<PendingMessage[]> {
  return createStoredValue(`pendingMessages.${userId}`);
}

export async function readPendingMessages(userId: string): Promise<PendingMessage[]> {
  return (await getStoredMessages(userId).read()) ?? [];
}

function updatePendingMessages(
  userId: string,
  update: (messages: PendingMessage[]) => PendingMessage[],
): Promise<void> {
  return storageMutex.runExclusive(async () =>
    getStoredMessages(userId).write(update(await readPendingMessages(userId))),
  );
}

export function addPendingMessage(userId: string, message: PendingMessage): Promise<void> {
  return updatePendingMessages(userId, (messages) => [
    ...messages.filter(({ id }) => id !== message.id),
    message,
  ]);
}

export function removePendingMessage(userId: string, messageId: string): Promise<void> {
  return updatePendingMessages(userId, (messages) => messages.filter(({ id }) => id !== messageId));
}

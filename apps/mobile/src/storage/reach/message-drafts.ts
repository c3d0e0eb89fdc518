import { Mutex } from 'async-mutex';
import { createStoredValue, type StoredValue } from '../stored-value';

const restoreMutex = new Mutex();

export function getStoredDraft(userId: string, draftKey: string): StoredValue<string> {
  return createStoredValue(`messageDraft.${userId}.${draftKey}`);
}

/** Puts the `text` of a message that could not be sent before whatever has been typed since. */
export function restoreToDraft(userId: string, draftKey: string, text: string): Promise<void> {
  const draft = getStoredDraft(userId, draftKey);
  return restoreMutex.runExclusive(async () =>
    draft.write([text, await draft.read()].filter(Boolean).join('\n')),
  );
}

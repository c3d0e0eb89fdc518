import { useEffect, useMemo, useRef, useState } from 'react';
import { getStoredDraft } from '../../storage/reach/message-drafts';
import { useMember } from '../useMember';

/** Unsent text, persisted per user and `draftKey` on every change. */
export function useMessageDraft(
  draftKey: string,
): [draft: string, updateDraft: (update: (draft: string) => string) => void] {
  const userId = useMember().id;
  const storedDraft = useMemo(() => getStoredDraft(userId, draftKey), [userId, draftKey]);
  const [draft, setDraft] = useState('');
  // Lets an update that runs after unmount, such as restoring a failed message, still reach storage.
  const draftRef = useRef('');

  useEffect(() => {
    storedDraft.read().then((storedText) => {
      draftRef.current ||= storedText ?? '';
      setDraft(draftRef.current);
    }, console.warn);
  }, [storedDraft]);

  function updateDraft(update: (draft: string) => string): void {
    const text = update(draftRef.current);
    draftRef.current = text;
    setDraft(text);
    (text ? storedDraft.write(text) : storedDraft.clear()).catch(console.warn);
  }
  return [draft, updateDraft];
}

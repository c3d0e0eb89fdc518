import type { DraftSession, DraftState, UnsavedEdits } from '@nearhand/shared/instruction-editing';
import type { Draft } from '@nearhand/shared/instructions';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createDraftSession } from '../../services/instructions/drafts.api';
import { createVersionsSource } from '../../services/instructions/instructions.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';

/** Opens `draft` for editing, follows other authors' saves, and flushes when the editor closes or the app is backgrounded. */
export function useDraftSession(
  instructionId: string,
  draft: Draft,
  unsavedEdits: UnsavedEdits | null,
): [DraftState, DraftSession] {
  const member = useMember();
  const [session] = useState(() => createDraftSession(member, instructionId, draft, unsavedEdits));
  const remoteDrafts = useLive(
    createVersionsSource(member.orgId, { instructionId, published: false, limit: 1 }),
  ).data;

  useEffect(() => {
    if (remoteDrafts) session.handleRemoteRevision(remoteDrafts[0]?.revision ?? null);
  }, [session, remoteDrafts]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void session.flush());
    return () => {
      subscription.remove();
      void session.flush();
    };
  }, [session]);

  return [useSyncExternalStore(session.subscribe, session.getState), session];
}

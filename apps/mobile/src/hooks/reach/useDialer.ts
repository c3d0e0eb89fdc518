import { AppError, type User } from '@nearhand/shared/core';
import {
  getPresenceState,
  selectFieldUser,
  type CallSubject,
  type PresenceState,
} from '@nearhand/shared/reach';
import { useState } from 'react';
import { getServerTime } from '../../services/clock';
import { fetchColleague } from '../../services/reach/contacts.api';
import { fetchPresence } from '../../services/reach/presence.api';
import { useConnection } from '../offline/useConnection';
import { useAction, type Action } from '../useAction';
import { useMember } from '../useMember';
import { useCallActions } from './useCallActions';

export interface DialTarget {
  user: User;
  presence: PresenceState;
  subject: CallSubject;
}

export interface Dialer {
  /** Rings an online target. Sets `requestTarget` for a busy or offline one. */
  dial: Action<[target: DialTarget]>;
  /** Like `dial`, after fetching the user and their presence. */
  dialById: Action<[userId: string, subject: CallSubject]>;
  /** Rings the target regardless of presence. */
  ring: Action<[target: DialTarget]>;
  /** The target that `CallRequestSheet` displays. */
  requestTarget: DialTarget | null;
  clearRequestTarget: () => void;
}

export function useDialer(): Dialer {
  const member = useMember();
  const { online } = useConnection();
  const { placeCall } = useCallActions();
  const [requestTarget, setRequestTarget] = useState<DialTarget | null>(null);

  async function ringTarget({ user, subject }: DialTarget): Promise<void> {
    await placeCall({ callees: [user], subject, fieldId: selectFieldUser(member, user).id });
    setRequestTarget(null);
  }

  async function dialTarget(target: DialTarget): Promise<void> {
    // Without a connection the presence is stale, and `placeCall` reports the connection error.
    if (target.presence === 'online' || !online) await ringTarget(target);
    else setRequestTarget(target);
  }

  async function dialUserId(userId: string, subject: CallSubject): Promise<void> {
    const [user, presence] = await Promise.all([fetchColleague(userId), fetchPresence(member.orgId, userId)]);
    if (!user?.active) throw new AppError('not-found', 'reach.errors.noSuchColleague');
    await dialTarget({ user, presence: getPresenceState(presence, getServerTime()), subject });
  }

  return {
    dial: useAction(dialTarget),
    dialById: useAction(dialUserId),
    ring: useAction(ringTarget),
    requestTarget,
    clearRequestTarget: () => setRequestTarget(null),
  };
}

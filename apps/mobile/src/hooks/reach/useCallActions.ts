import { AppError } from '@nearhand/shared/core';
import {
  addToCall,
  requestCall,
  saveCallOutcome,
  type CallPlan,
  type CallReply,
  type CallSubject,
  type CurrentCall,
  type EmailState,
} from '@nearhand/shared/reach';
import { useMemo, useRef } from 'react';
import { toAppError } from '../../services/errors';
import { invokeOperation } from '../../services/invoke-operation';
import { updateParty, writeCall, writeReplies } from '../../services/reach/calls.api';
import { createLiveCallsSource, type LiveCalls } from '../../services/reach/live-calls.api';
import { showEmailStateToast } from '../../services/reach/request-toast';
import { useConnection } from '../offline/useConnection';
import { useMember } from '../useMember';
import { useAppStore } from '../useStore';
import { runBeforeAcceptCallbacks } from './useBeforeAccept';

export interface CallActions {
  placeCall(plan: CallPlan): Promise<void>;
  acceptCall(): Promise<void>;
  /** Takes effect locally and resolves without waiting for the server. */
  declineCall(): Promise<void>;
  /** Hangs up or cancels. Takes effect locally and resolves without waiting for the server. */
  leaveCall(): Promise<void>;
  addParticipant(userId: string): Promise<void>;
  reportLowBandwidth(lowBandwidth: boolean): Promise<void>;
  saveOutcome(callId: string, outcome: string): Promise<void>;
  /** Creates a call request and shows the state of its e-mail as a toast. */
  requestCall(toId: string, subject: CallSubject, note?: string): Promise<EmailState>;
}

/** With several callees, an accepted call stays incoming until the server has confirmed the acceptance. */
const unconfirmedCallIds = new Set<string>();

/** The returned object is stable for the signed-in user. */
export function useCallActions(): CallActions {
  const member = useMember();
  const store = useAppStore();
  const isOnlineRef = useRef(true);
  isOnlineRef.current = useConnection().online;

  return useMemo((): CallActions => {
    function getCurrentCall(): CurrentCall | null {
      const entry = store.getState().live[createLiveCallsSource(member).key];
      return (entry?.data as LiveCalls | undefined)?.current ?? null;
    }
    function getJoinedCall(): CurrentCall | null {
      const current = getCurrentCall();
      return current?.phase === 'incoming' ? null : current;
    }
    function assertOnline(): void {
      if (!isOnlineRef.current) throw new AppError('unavailable', 'common.errors.noConnection');
    }

    return {
      async placeCall(plan) {
        assertOnline();
        if (getJoinedCall()) throw new AppError('failed-precondition', 'reach.errors.alreadyInCall');
        await writeCall(member, plan);
      },
      async acceptCall() {
        assertOnline();
        const current = getCurrentCall();
        if (current?.phase !== 'incoming') return;
        await runBeforeAcceptCallbacks();
        // The user can hang up, or the ring can end, while the callbacks run.
        if (getCurrentCall()?.call.id !== current.call.id) return;
        unconfirmedCallIds.add(current.call.id);
        try {
          await writeReplies(member, [{ to: current, status: 'joined' }]);
        } catch (error) {
          if (toAppError(error).kind !== 'permission-denied') throw error;
          throw new AppError('failed-precondition', 'reach.errors.ringOver');
        } finally {
          unconfirmedCallIds.delete(current.call.id);
        }
      },
      async declineCall() {
        const current = getCurrentCall();
        if (current?.phase !== 'incoming') return;
        const reply: CallReply = unconfirmedCallIds.has(current.call.id)
          ? { to: { ...current, me: { ...current.me, hasJoined: true } }, status: 'left' }
          : { to: current, status: 'declined' };
        writeReplies(member, [reply]).catch(console.warn);
      },
      async leaveCall() {
        const current = getJoinedCall();
        if (current) writeReplies(member, [{ to: current, status: 'left' }]).catch(console.warn);
      },
      async addParticipant(userId) {
        const current = getJoinedCall();
        if (!current) throw new AppError('failed-precondition', 'reach.errors.callOver');
        await invokeOperation(addToCall, { callId: current.call.id, userId });
      },
      async reportLowBandwidth(lowBandwidth) {
        const current = getJoinedCall();
        if (current) await updateParty(member, current.call.id, { lowBandwidth });
      },
      saveOutcome: (callId, outcome) => invokeOperation(saveCallOutcome, { callId, outcome }),
      async requestCall(toId, { assetId, runId, job }, note = '') {
        assertOnline();
        const { emailState } = await invokeOperation(requestCall, { toId, note, assetId, runId, job });
        showEmailStateToast(emailState);
        return emailState;
      },
    };
  }, [member, store]);
}

import { z } from 'zod';
import type { CallSubject } from './call-subject';

export const REQUEST_LIFETIME_MS = 24 * 3_600_000;
export const LONGEST_REQUEST_NOTE = 500;

export const requestNoteSchema = z.string().trim().max(LONGEST_REQUEST_NOTE);

export type RequestState = 'pending' | 'accepted' | 'expired';
export type EmailState = 'sending' | 'sent' | 'retrying' | 'failed';

/** `callRequests/{id}`, written only by the server and read by its two people. */
export interface CallRequest extends CallSubject {
  id: string;
  orgId: string;
  fromId: string;
  fromName: string;
  toId: string;
  toName: string;
  /** Both people, so that one query lists the requests sent and received. */
  memberIds: string[];
  /** Which of the two stands at the machine. */
  fieldId: string;
  note: string;
  state: RequestState;
  emailState: EmailState;
  emailAttempts: number;
  /** When the next attempt may start. It holds off a second sender while one is at work. */
  emailDueAt: number | null;
  /** Set only once the mail server has accepted the message. */
  emailSentAt: number | null;
  /** The call that answered it. */
  callId: string | null;
  createdAt: number;
  expiresAt: number;
}

/** The stored state lags the deadline by a task run, so the deadline decides. */
export function requestStateAt(request: Pick<CallRequest, 'state' | 'expiresAt'>, now: number): RequestState {
  return request.state === 'pending' && now >= request.expiresAt ? 'expired' : request.state;
}

export function joinPath(requestId: string): string {
  return `join/${requestId}`;
}

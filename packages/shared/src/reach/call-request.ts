import { z } from 'zod';
import type { CallSubject } from './call-subject';

export const REQUEST_LIFETIME_MS = 24 * 3_600_000;
export const MAX_REQUEST_NOTE_LENGTH = 500;

export const requestNoteSchema = z.string().trim().max(MAX_REQUEST_NOTE_LENGTH);

export type RequestState = 'pending' | 'accepted' | 'expired';
export type EmailState = 'sending' | 'sent' | 'retrying' | 'failed';

/** `callRequests/{id}`, written only by the server and readable by its sender and recipient. */
export interface CallRequest extends CallSubject {
  id: string;
  orgId: string;
  fromId: string;
  fromName: string;
  toId: string;
  toName: string;
  /** `[fromId, toId]`, so that one query lists sent and received requests. */
  memberIds: string[];
  /** ID of the on-site user. */
  fieldId: string;
  note: string;
  state: RequestState;
  emailState: EmailState;
  emailAttempts: number;
  /** Earliest time of the next send attempt. During an attempt it is the lease expiry. */
  emailDueAt: number | null;
  /** Set only once the mail server has accepted the message. */
  emailSentAt: number | null;
  /** Set when the request is accepted. */
  callId: string | null;
  createdAt: number;
  expiresAt: number;
}

/** Derives expiry from `expiresAt`, because the task that stores `expired` can run late. */
export function getRequestState(
  request: Pick<CallRequest, 'state' | 'expiresAt'>,
  now: number,
): RequestState {
  return request.state === 'pending' && now >= request.expiresAt ? 'expired' : request.state;
}

export function buildJoinPath(requestId: string): string {
  return `join/${requestId}`;
}

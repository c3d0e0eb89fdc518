import {
  CALLS_PATH,
  describeSubject,
  getRingStartTime,
  RING_TIMEOUT_MS,
  toStoredCallState,
  type Call,
  type CallView,
} from '@nearhand/shared/reach';
import { NOTIFICATION_TTL_MS, notifyUser, type NotificationEvent } from './push/notify-user';
import type { ReachContext } from './reach-context.types';

/** Notifies every member who is being rung or has missed the call. */
export async function sendCallNotifications(context: ReachContext, view: CallView): Promise<void> {
  const ringingMembers = view.members.filter(({ status }) => status === 'ringing');
  const events = [
    ...ringingMembers.map(({ id }) => buildCallEvent('incoming-call', view.call, id)),
    ...toStoredCallState(view).missedIds.map((id) => buildCallEvent('missed-call', view.call, id)),
  ];
  await Promise.all(events.map((event) => notifyUser(context, event)));
}

function buildCallEvent(
  kind: 'incoming-call' | 'missed-call',
  call: Call,
  userId: string,
): NotificationEvent {
  const rungAt = getRingStartTime(call, userId);
  const isRinging = kind === 'incoming-call';
  return {
    idempotencyKey: `${kind} ${call.id} ${rungAt}`,
    orgId: call.orgId,
    userId,
    expiresAt: rungAt + (isRinging ? RING_TIMEOUT_MS : NOTIFICATION_TTL_MS),
    buildNotification: (t) => ({
      kind,
      title: t(isRinging ? 'reach.notification.calling' : 'reach.notification.missed', {
        name: call.names[call.hostId],
      }),
      body:
        describeSubject(call, t) ||
        t(isRinging ? 'reach.notification.tapToAnswer' : 'reach.notification.tapToCallBack'),
      path: CALLS_PATH,
      tag: `call-${call.id}`,
    }),
  };
}

import { createCall, EMPTY_SUBJECT, type CallParty, type PartyStatus } from '..';

/** The call ID is `<hostId>-<startedAt>`, and each user's device ID is `<userId>-phone`. */
export function buildCall(hostId: string, calleeIds: string[], startedAt = 0) {
  const caller = { id: hostId, name: hostId, orgId: 'plant', deviceId: `${hostId}-phone` };
  const callees = calleeIds.map((id) => ({ id, name: id }));
  return createCall(`${hostId}-${startedAt}`, caller, { callees, subject: EMPTY_SUBJECT }, startedAt);
}

export function buildParty(
  id: string,
  status: PartyStatus,
  changedAt: number,
  overrides: Partial<CallParty> = {},
): CallParty {
  return {
    id,
    orgId: 'plant',
    status,
    deviceId: `${id}-phone`,
    lowBandwidth: false,
    joinedAt: status === 'joined' ? changedAt : null,
    changedAt,
    seenAt: changedAt,
    ...overrides,
  };
}

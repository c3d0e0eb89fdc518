import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildCallView,
  buildStoredCallView,
  getCallResult,
  isCallLive,
  PARTY_TIMEOUT_MS,
  RING_TIMEOUT_MS,
  toStoredCallState,
  type Call,
  type CallParty,
  type PartyStatus,
} from '.';
import { buildCall, buildParty } from './__tests__/call-builders';

function applyStoredState(call: Call, parties: readonly CallParty[], now: number): Call {
  return { ...call, ...toStoredCallState(buildCallView(call, parties, now)) };
}

const directCall = buildCall('host', ['ann']);
const hostParty = buildParty('host', 'joined', 0);
const activeParties = [hostParty, buildParty('ann', 'joined', 5)];
const hungUpParties = [hostParty, buildParty('ann', 'left', 9, { joinedAt: 5 })];

describe('a call with one callee', () => {
  test.each([
    ['rings until the timeout', [], RING_TIMEOUT_MS - 1, 'ringing', null],
    ['is missed at the timeout', [], RING_TIMEOUT_MS, 'missed', 'no-answer'],
    ['is active once accepted', activeParties, 6, 'active', null],
    ['is declined', [buildParty('ann', 'declined', 5)], 6, 'declined', 'declined'],
    ['is missed when the callee is busy', [buildParty('ann', 'busy', 5)], 6, 'missed', 'busy'],
    ['is missed when cancelled', [buildParty('host', 'left', 5)], 6, 'missed', 'cancelled'],
    [
      'ignores an accept after the cancellation',
      [buildParty('host', 'left', 5), buildParty('ann', 'joined', 6)],
      7,
      'missed',
      'cancelled',
    ],
    ['ends on hang-up', hungUpParties, 10, 'ended', 'hung-up'],
    ['stays active within the heartbeat timeout', activeParties, PARTY_TIMEOUT_MS, 'active', null],
    ['ends after the heartbeat timeout', activeParties, PARTY_TIMEOUT_MS + 1, 'ended', 'lost'],
  ] as const)('%s', (_title, parties, now, state, endReason) => {
    expect(buildCallView(directCall, parties, now)).toMatchObject({ state, endReason });
  });

  test('takes its answer and end times from the party documents', () => {
    expect(applyStoredState(directCall, hungUpParties, 1000)).toMatchObject({ answeredAt: 5, endedAt: 9 });
  });

  test('is low-bandwidth while any joined party is', () => {
    const parties = [hostParty, buildParty('ann', 'joined', 5, { lowBandwidth: true })];
    expect(buildCallView(directCall, parties, 6).lowBandwidth).toBe(true);
  });

  test('is not a missed call when dropped after glare', () => {
    expect(applyStoredState(directCall, [buildParty('host', 'crossed', 1)], 2)).toMatchObject({
      endReason: 'crossed',
      missedIds: [],
    });
  });

  test.each([
    ['no-answer', 'missed', [hostParty]],
    ['outgoing', 'incoming', hungUpParties],
    ['declined', 'declined', [buildParty('ann', 'declined', 5)]],
    ['busy', 'missed', [buildParty('ann', 'busy', 5)]],
    ['cancelled', 'missed', [buildParty('host', 'left', 5)]],
  ])('is listed as %s for the host and %s for the callee', (hostResult, calleeResult, parties) => {
    const call = applyStoredState(directCall, parties, RING_TIMEOUT_MS);
    expect(['host', 'ann'].map((userId) => getCallResult(call, userId, RING_TIMEOUT_MS))).toEqual([
      hostResult,
      calleeResult,
    ]);
  });

  test.each([
    ['missed', [hostParty]],
    ['left', hungUpParties],
    ['declined', [buildParty('ann', 'declined', 5)]],
  ])('restores the callee status %s from the stored call alone', (expected, parties) => {
    const view = buildStoredCallView(applyStoredState(directCall, parties, RING_TIMEOUT_MS));
    expect(view.members[1]?.status).toBe(expected);
  });
});

describe('a call with several callees', () => {
  const groupCall = buildCall('host', ['ann', 'bob', 'cy']);
  const rejections = [buildParty('ann', 'declined', 1), buildParty('bob', 'busy', 2)];
  const partiesArbitrary = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom('ann', 'bob', 'cy'),
        fc.constantFrom<PartyStatus>('joined', 'declined', 'busy'),
        fc.integer({ min: 1, max: 4 }),
      )
      .map((fields) => buildParty(...fields)),
    { selector: ({ id }) => id },
  );
  const assertForAllParties = (assertion: (parties: CallParty[], now: number) => void) =>
    fc.assert(
      fc.property(partiesArbitrary, fc.constantFrom(5, RING_TIMEOUT_MS, 2 * PARTY_TIMEOUT_MS), assertion),
      { seed: 8 },
    );

  test('keeps only the first callee to accept, and records no missed call', () => {
    const call = applyStoredState(
      groupCall,
      [hostParty, buildParty('ann', 'joined', 8), buildParty('bob', 'joined', 7)],
      9,
    );
    expect(call).toMatchObject({ state: 'active', participantIds: ['host', 'bob'], missedIds: [] });
  });

  test('rings while one callee has not replied', () => {
    expect(buildCallView(groupCall, rejections, 3).state).toBe('ringing');
  });

  test('is declined once every callee has rejected it', () => {
    expect(buildCallView(groupCall, [...rejections, buildParty('cy', 'declined', 3)], 4).state).toBe(
      'declined',
    );
  });

  test('is joined by exactly one callee whenever any accepts', () => {
    assertForAllParties((parties, now) => {
      expect(applyStoredState(groupCall, parties, now).joinedIds).toHaveLength(
        parties.some(({ status }) => status === 'joined') ? 2 : 1,
      );
    });
  });

  test('has a state that is independent of party order', () => {
    assertForAllParties((parties, now) => {
      expect(applyStoredState(groupCall, [...parties].reverse(), now)).toEqual(
        applyStoredState(groupCall, parties, now),
      );
    });
  });

  test('stores its state idempotently', () => {
    assertForAllParties((parties, now) => {
      const stored = applyStoredState(groupCall, parties, now);
      expect(applyStoredState(stored, parties, now)).toEqual(stored);
    });
  });

  test('is never revived by late party writes once its end is stored', () => {
    const missedCall = applyStoredState(groupCall, [], RING_TIMEOUT_MS);
    assertForAllParties((parties, now) => {
      expect(isCallLive(buildCallView(missedCall, parties, now).state)).toBe(false);
    });
  });
});

describe('an added participant', () => {
  const addedAt = 60_000;
  const call = {
    ...applyStoredState(directCall, activeParties, 6),
    participantIds: ['host', 'ann', 'bob'],
    addedAt: { bob: addedAt },
  };

  test('rings for the full timeout from the time of adding', () => {
    expect(buildCallView(call, activeParties, addedAt + RING_TIMEOUT_MS - 1).members[2]?.status).toBe(
      'ringing',
    );
  });

  test('can miss the call without ending it', () => {
    expect(applyStoredState(call, activeParties, addedAt + RING_TIMEOUT_MS)).toMatchObject({
      state: 'active',
      missedIds: ['bob'],
    });
  });

  test('rings again when added after declining', () => {
    const parties = [...activeParties, buildParty('bob', 'declined', addedAt - 1)];
    expect(buildCallView(call, parties, addedAt + 1).members[2]?.status).toBe('ringing');
  });

  test('keeps the call active after the host leaves', () => {
    const parties = [
      buildParty('host', 'left', 70_000, { joinedAt: 0 }),
      buildParty('ann', 'joined', 5),
      buildParty('bob', 'joined', 61_000),
    ];
    expect(buildCallView(call, parties, 71_000).state).toBe('active');
  });
});

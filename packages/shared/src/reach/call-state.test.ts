import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createCall,
  EMPTY_SUBJECT,
  PARTY_TIMEOUT_MS,
  getCallResult,
  RING_TIMEOUT_MS,
  toStoredCallState,
  routeCalls,
  buildCallView,
  type Call,
  type CallParty,
  type PartyStatus,
} from '.';

const person = (id: string) => ({ id, name: id });
const callFrom = (host: string, callees: string[], at = 0) =>
  createCall(
    `${host}-${at}`,
    { ...person(host), orgId: 'plant', deviceId: `${host}-phone` },
    { callees: callees.map(person), subject: EMPTY_SUBJECT },
    at,
  );
const says = (id: string, status: PartyStatus, at: number, more: Partial<CallParty> = {}): CallParty => ({
  id,
  orgId: 'plant',
  status,
  deviceId: `${id}-phone`,
  lowBandwidth: false,
  joinedAt: status === 'joined' ? at : null,
  changedAt: at,
  seenAt: at,
  ...more,
});
const settled = (call: Call, parties: CallParty[], now: number): Call => ({
  ...call,
  ...toStoredCallState(buildCallView(call, parties, now)),
});

const direct = callFrom('tech', ['ann']);
const toSeveral = callFrom('tech', ['ann', 'bob', 'cy']);
const hostIn = says('tech', 'joined', 0);

describe('a call to one person', () => {
  test.each([
    ['rings', [], RING_TIMEOUT_MS - 1, 'ringing', null],
    ['is missed after 45 s', [], RING_TIMEOUT_MS, 'missed', 'no-answer'],
    ['is accepted', [hostIn, says('ann', 'joined', 5)], 6, 'active', null],
    ['is declined', [says('ann', 'declined', 5)], 6, 'declined', 'declined'],
    ['meets a busy line', [says('ann', 'busy', 5)], 6, 'missed', 'busy'],
    ['is cancelled', [says('tech', 'left', 5)], 6, 'missed', 'cancelled'],
    [
      'stays cancelled if accepted a moment later',
      [says('tech', 'left', 5), says('ann', 'joined', 6)],
      7,
      'missed',
      'cancelled',
    ],
    ['is hung up', [hostIn, says('ann', 'left', 9, { joinedAt: 5 })], 10, 'ended', 'hung-up'],
    [
      'ends when its people vanish',
      [hostIn, says('ann', 'joined', 5)],
      PARTY_TIMEOUT_MS + 6,
      'ended',
      'lost',
    ],
  ] as const)('%s', (_name, parties, now, state, endReason) => {
    expect(buildCallView(direct, parties, now)).toMatchObject({ state, endReason });
  });

  test('reads differently from each side', () => {
    const missed = settled(direct, [hostIn], RING_TIMEOUT_MS);
    expect([
      getCallResult(missed, 'tech', RING_TIMEOUT_MS),
      getCallResult(missed, 'ann', RING_TIMEOUT_MS),
    ]).toEqual(['no-answer', 'missed']);
    const talked = settled(direct, [hostIn, says('ann', 'left', 9, { joinedAt: 5 })], 10);
    expect([getCallResult(talked, 'tech', 10), getCallResult(talked, 'ann', 10)]).toEqual([
      'outgoing',
      'incoming',
    ]);
    expect(talked).toMatchObject({ answeredAt: 5, endedAt: 9 });
  });
});

describe('a ring for the first available', () => {
  test('goes to the first to accept, and is no missed call for the others', () => {
    const call = settled(toSeveral, [hostIn, says('ann', 'joined', 8), says('bob', 'joined', 7)], 9);
    expect(call).toMatchObject({
      state: 'active',
      participantIds: ['tech', 'bob'],
      joinedIds: ['tech', 'bob'],
      missedIds: [],
    });
  });

  test('rings on until the last has declined', () => {
    const refusals = [says('ann', 'declined', 1), says('bob', 'busy', 2)];
    expect(buildCallView(toSeveral, refusals, 3).state).toBe('ringing');
    expect(buildCallView(toSeveral, [...refusals, says('cy', 'declined', 3)], 4).state).toBe('declined');
  });

  const answers = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom('ann', 'bob', 'cy'),
        fc.constantFrom<PartyStatus>('joined', 'declined', 'busy'),
        fc.integer({ min: 1, max: 4 }),
      )
      .map((answer) => says(...answer)),
    { selector: ({ id }) => id },
  );

  test('has one winner, whatever order the answers arrive in, and settling changes nobody’s view', () => {
    fc.assert(
      fc.property(answers, fc.constantFrom(5, RING_TIMEOUT_MS), (parties, now) => {
        const once = settled(toSeveral, parties, now);
        expect(settled(toSeveral, [...parties].reverse(), now)).toEqual(once);
        expect(settled(once, parties, now)).toEqual(once);
        expect(once.joinedIds).toHaveLength(parties.some(({ status }) => status === 'joined') ? 2 : 1);
      }),
      { seed: 8 },
    );
  });
});

describe('added people', () => {
  const talking = [hostIn, says('ann', 'joined', 5)];
  const withBob = {
    ...settled(direct, talking, 6),
    participantIds: ['tech', 'ann', 'bob'],
    addedAt: { bob: 60_000 },
  };

  test('ring for 45 s from when they were added, without ending the call', () => {
    expect(buildCallView(withBob, talking, 100_000).members.at(-1)?.status).toBe('ringing');
    expect(settled(withBob, talking, 105_000)).toMatchObject({ state: 'active', missedIds: ['bob'] });
  });

  test('can be rung again after declining', () => {
    expect(
      buildCallView(withBob, [...talking, says('bob', 'declined', 30_000)], 61_000).members.at(-1)?.status,
    ).toBe('ringing');
  });

  test('carry the call on when the host leaves', () => {
    const parties = [
      says('tech', 'left', 70_000, { joinedAt: 0 }),
      says('ann', 'joined', 5),
      says('bob', 'joined', 61_000),
    ];
    expect(buildCallView(withBob, parties, 71_000).state).toBe('active');
  });
});

describe('one person’s calls', () => {
  const repliesOf = (...args: Parameters<typeof routeCalls>) =>
    routeCalls(...args).replies.map(({ to, status }) => `${to.call.id} ${status}`);
  const active = buildCallView(direct, [hostIn, says('ann', 'joined', 5)], 20);
  const second = buildCallView(callFrom('bob', ['ann'], 10), [], 20);

  test('the device in a call turns a second caller away', () => {
    expect(routeCalls([second, active], 'ann', 'ann-phone').current).toMatchObject({ phase: 'active' });
    expect(repliesOf([second, active], 'ann', 'ann-phone')).toEqual(['bob-10 busy']);
  });

  test('a second device rings too, and stops once the first has answered', () => {
    expect(routeCalls([buildCallView(direct, [], 1)], 'ann', 'ann-desk').current?.phase).toBe('incoming');
    expect(routeCalls([active], 'ann', 'ann-desk')).toMatchObject({
      current: null,
      elsewhere: { state: 'active' },
      replies: [],
    });
  });

  test('of two who ring each other at once, exactly one gives way and picks up', () => {
    fc.assert(
      fc.property(fc.nat(3), fc.nat(3), (annAt, bobAt) => {
        const views = [callFrom('ann', ['bob'], annAt), callFrom('bob', ['ann'], bobAt)].map((call) =>
          buildCallView(call, [], 5),
        );
        const [kept, dropped] =
          annAt <= bobAt ? [`ann-${annAt}`, `bob-${bobAt}`] : [`bob-${bobAt}`, `ann-${annAt}`];
        expect([...repliesOf(views, 'ann', 'ann-phone'), ...repliesOf(views, 'bob', 'bob-phone')]).toEqual([
          `${dropped} crossed`,
          `${kept} joined`,
        ]);
      }),
      { seed: 8 },
    );
  });

  test('the call that gave way is nobody’s missed call', () => {
    expect(settled(direct, [says('tech', 'crossed', 1)], 2)).toMatchObject({
      state: 'ended',
      endReason: 'crossed',
      missedIds: [],
    });
  });
});

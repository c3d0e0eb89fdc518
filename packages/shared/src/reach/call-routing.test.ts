import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCallView, routeCalls, type CallView } from '.';
import { buildCall, buildParty } from './__tests__/call-builders';

const getReplies = (views: CallView[], userId: string) =>
  routeCalls(views, userId, `${userId}-phone`).replies.map(({ to, status }) => `${to.call.id} ${status}`);
const activeView = buildCallView(
  buildCall('host', ['ann']),
  [buildParty('host', 'joined', 0), buildParty('ann', 'joined', 5)],
  20,
);
const ringingView = buildCallView(buildCall('bob', ['ann'], 10), [], 20);

test('an active call stays current when a second call arrives', () => {
  expect(routeCalls([ringingView, activeView], 'ann', 'ann-phone').current?.phase).toBe('active');
});

test('the device in a call replies busy to a second caller', () => {
  expect(getReplies([ringingView, activeView], 'ann')).toEqual(['bob-10 busy']);
});

test('the earlier of two incoming calls rings first', () => {
  const laterView = buildCallView(buildCall('cy', ['ann'], 11), [], 20);
  expect(routeCalls([laterView, ringingView], 'ann', 'ann-phone').current?.call.id).toBe('bob-10');
});

test.each(['ann-phone', 'ann-desktop'])('an incoming call rings on %s', (deviceId) => {
  expect(routeCalls([ringingView], 'ann', deviceId).current?.phase).toBe('incoming');
});

test('a second device stops ringing once the first has accepted', () => {
  expect(routeCalls([activeView], 'ann', 'ann-desktop')).toMatchObject({
    current: null,
    otherDeviceCall: { state: 'active' },
    replies: [],
  });
});

test('in glare, exactly one caller drops their call and accepts the other', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.nat(3), (annStartedAt, bobStartedAt) => {
      const annCall = buildCall('ann', ['bob'], annStartedAt);
      const bobCall = buildCall('bob', ['ann'], bobStartedAt);
      const views = [annCall, bobCall].map((call) => buildCallView(call, [], 5));
      const [earlier, later] = annStartedAt <= bobStartedAt ? [annCall, bobCall] : [bobCall, annCall];
      expect([...getReplies(views, 'ann'), ...getReplies(views, 'bob')]).toEqual([
        `${later.id} crossed`,
        `${earlier.id} joined`,
      ]);
    }),
    { seed: 8 },
  );
});

import { describe, expect, test } from 'vitest';
import {
  getDeliveryStatus,
  selectTopSkills,
  messageTextSchema,
  getPresenceState,
  pushAddressSchema,
  rankContacts,
  getRequestState,
  isSkillMatch,
  getWordStems,
  type PresenceState,
} from '.';
import { searchTokens, type User } from '../core';

describe('presence', () => {
  const beat = { id: 'ann', orgId: 'plant', role: 'expert', state: 'online', lastSeen: 0 } as const;

  test('outlasts a background tab’s once-a-minute timers', () =>
    expect(getPresenceState(beat, 90_000)).toBe('online'));
  test('lapses when a killed app falls silent', () =>
    expect(getPresenceState(beat, 101_000)).toBe('offline'));
  test('is offline for someone who never signed in', () =>
    expect(getPresenceState(undefined, 0)).toBe('offline'));
});

describe('contacts', () => {
  test.each([
    ['Pumps', 'Centrifugal pump'],
    ['valves', 'Control Valve'],
    ['Batteries', 'Battery bank'],
    ['Presses', 'Hydraulic press'],
    ['Gearboxes', 'Gearbox'],
    ['Fans', 'Fan'],
    ['Gas', 'Gas turbine'],
    ['مضخات', 'مضخة'],
  ])('the skill %s fits a %s, and the server’s tokens find it', (skill, type) => {
    expect(isSkillMatch(skill, type)).toBe(true);
    expect(getWordStems(type).some((stem) => searchTokens(skill).includes(stem))).toBe(true);
  });

  test.each([
    ['Electrical', 'Pump'],
    ['Pressure', 'Press'],
    ['Health and safety', 'Pick and place'],
    ['Pumps', ''],
  ])('the skill %s does not fit a "%s"', (skill, type) => {
    expect(isSkillMatch(skill, type)).toBe(false);
  });

  test('those who fit come first, then those who can answer', () => {
    const contact = (name: string, presence: PresenceState, fits: boolean) => ({
      user: { name } as User,
      presence,
      fits,
      lastSeen: null,
    });
    const ranked = rankContacts([
      contact('A', 'offline', false),
      contact('B', 'online', false),
      contact('C', 'busy', true),
      contact('D', 'online', true),
    ]);
    expect(ranked.map(({ user }) => user.name)).toEqual(['D', 'C', 'B', 'A']);
  });

  test('the fitting skill leads the chips', () => {
    const users = [{ skills: ['Controls', 'Pumps'] }, { skills: ['Controls', 'Welding'] }] as User[];
    expect(selectTopSkills(users, 'Pump', 2)).toEqual(['Pumps', 'Controls']);
  });
});

test('a request expires by its deadline, unless it was accepted', () => {
  expect([99, 100].map((now) => getRequestState({ state: 'pending', expiresAt: 100 }, now))).toEqual([
    'pending',
    'expired',
  ]);
  expect(getRequestState({ state: 'accepted', expiresAt: 100 }, 200)).toBe('accepted');
});

test('a receipt covers every message up to its mark', () => {
  const receipt = { id: 'ann', orgId: 'plant', readUpTo: 1, deliveredUpTo: 2, deliveredAt: 9 };
  expect([1, 2, 3].map((sentAt) => getDeliveryStatus({ sentAt }, receipt))).toEqual([
    'read',
    'delivered',
    'sent',
  ]);
});

test('a message has 1 to 2,000 characters', () => {
  expect(
    [' \n', 'x'.repeat(2000), 'x'.repeat(2001)].map((text) => messageTextSchema.safeParse(text).success),
  ).toEqual([false, true, false]);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://web.push.apple.com/abc', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=abc', true],
  ['http://fcm.googleapis.com/fcm/send/abc', false],
  ['https://fcm.googleapis.com.plant.test/abc', false],
  ['https://fcm.googleapis.com@plant.test/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://localhost/abc', false],
])('the web push address %s is accepted: %s', (token, accepted) => {
  const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
  expect(pushAddressSchema.safeParse({ platform: 'web', token, keys }).success).toBe(accepted);
});

import { expect, test } from 'vitest';
import { pushAddressSchema } from '.';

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
])('the Web Push endpoint %s is valid: %s', (token, expected) => {
  const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
  expect(pushAddressSchema.safeParse({ platform: 'web', token, keys }).success).toBe(expected);
});

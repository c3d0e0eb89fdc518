import { expect, test } from 'vitest';
import { getDeliveryStatus, messageTextSchema } from '.';

test.each([
  [1, 'read'],
  [2, 'delivered'],
  [3, 'sent'],
])('with readUpTo 1 and deliveredUpTo 2, a message sent at %i is %s', (sentAt, expected) => {
  const receipt = { id: 'ann', orgId: 'plant', readUpTo: 1, deliveredUpTo: 2, deliveredAt: 9 };
  expect(getDeliveryStatus({ sentAt }, receipt)).toBe(expected);
});

test.each([
  ['only whitespace', false, ' \n'],
  ['2,000 characters', true, 'x'.repeat(2000)],
  ['2,001 characters', false, 'x'.repeat(2001)],
])('a message of %s is valid: %s', (_title, expected, text) => {
  expect(messageTextSchema.safeParse(text).success).toBe(expected);
});

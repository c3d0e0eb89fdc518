import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeBulkMessage, encodeBulkMessage, parseWireMessage } from './wire-format';

test('a bulk message survives encoding and decoding', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.uint8Array(), (text, body) => {
      const message = { kind: 'app', topic: 'topic', payload: `\0${text}` } as const;
      expect(decodeBulkMessage(encodeBulkMessage(message, body))).toEqual({ message, body });
    }),
    { seed: 1 },
  );
});

test('arbitrary bytes decode to null', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => decodeBulkMessage(bytes) === null),
    { seed: 1 },
  );
});

test.each([
  ['an unknown kind', { kind: 'future' }],
  [
    'an image type that can contain script',
    { kind: 'image', purpose: 'full', type: 'image/svg+xml', width: 1, height: 1 },
  ],
  ['an incomplete status', { kind: 'status', status: { joined: true }, isBandwidthCritical: false }],
])('rejects %s', (_name, message) => {
  expect(parseWireMessage(JSON.stringify(message))).toBeNull();
});

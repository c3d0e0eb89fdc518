import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BulkChannel, MAX_MESSAGE_BYTES } from './bulk-channel';
import type { Bytes } from './wire-format';

const ONE_WAY_DELAY_MS = 50;
const HEADER_BYTES = 90;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Two channels joined by a FIFO link whose forward direction carries `kbps`. */
function createLink(kbps: number) {
  const received: Bytes[] = [];
  const queueingDelaysMs: number[] = [];
  let idleAtMs = 0;
  const sender: BulkChannel = new BulkChannel((packet) => {
    const startMs = Math.max(idleAtMs, performance.now());
    queueingDelaysMs.push(startMs - performance.now());
    idleAtMs = startMs + ((packet.length + HEADER_BYTES) * 8) / kbps;
    setTimeout(
      () => receiver.handlePacket(packet),
      Math.ceil(idleAtMs) - performance.now() + ONE_WAY_DELAY_MS,
    );
  }, vi.fn());
  const receiver = new BulkChannel(
    (packet) => setTimeout(() => sender.handlePacket(packet), ONE_WAY_DELAY_MS),
    (message) => received.push(message),
  );
  return { sender, receiver, received, queueingDelaysMs };
}

async function runToCompletion<Result>(promise: Promise<Result>) {
  await vi.runAllTimersAsync();
  return promise;
}

test('delivers messages intact and in order', async () => {
  const transfer = fc.record({ length: fc.integer({ min: 1, max: 17_000 }), paced: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(transfer, { maxLength: 3 }), async (transfers) => {
      const { sender, received } = createLink(1000);
      const messages = transfers.map(({ length }) =>
        Uint8Array.from({ length }, (_, index) => (index + length) % 251),
      );
      await runToCompletion(
        Promise.all(messages.map((message, index) => sender.sendMessage(message, transfers[index]!.paced))),
      );
      expect(received.map(String)).toEqual(messages.map(String));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a paced transfer keeps the queueing delay of a 40 kbps link under 700 ms', async () => {
  const { sender, queueingDelaysMs } = createLink(40);
  await runToCompletion(sender.sendMessage(new Uint8Array(36_000), true));
  expect(Math.max(...queueingDelaysMs)).toBeLessThan(700);
});

test.each([64, 200, 1000])('a probe measures a %i kbps link within 10%', async (kbps) => {
  const measuredKbps = await runToCompletion(createLink(kbps).sender.probeCapacityKbps());
  expect(Math.abs(measuredKbps / kbps - 1)).toBeLessThan(0.1);
});

test('rejects a message over the size limit', async () => {
  await expect(
    createLink(1000).sender.sendMessage(new Uint8Array(MAX_MESSAGE_BYTES + 1), false),
  ).rejects.toThrow(RangeError);
});

test('drops an incoming message over the size limit', () => {
  const { receiver, received } = createLink(1000);
  receiver.handlePacket(new Uint8Array(MAX_MESSAGE_BYTES + 1));
  receiver.handlePacket(Uint8Array.of(1, 0));
  expect(received).toEqual([]);
});

test('closing resolves a transfer that is never acknowledged', async () => {
  const channel = new BulkChannel(vi.fn(), vi.fn());
  const transfer = channel.sendMessage(new Uint8Array(50_000), true);
  await vi.advanceTimersByTimeAsync(1000);
  channel.close();
  await expect(transfer).resolves.toBeUndefined();
});

test('one retransmission pause does not change a probe result', () => {
  const transmit = vi.fn();
  const receiver = new BulkChannel(transmit, vi.fn());
  const [probeStart, probePadding, probeEnd] = [3, 4, 5];
  for (const [gapMs, type] of [
    [0, probeStart],
    [2, probePadding],
    [400, probePadding],
    [2, probeEnd],
  ] as const) {
    vi.advanceTimersByTime(gapMs);
    receiver.handlePacket(Uint8Array.of(type));
  }
  expect(new TextDecoder().decode(transmit.mock.lastCall![0].subarray(1))).toBe('2.0');
});

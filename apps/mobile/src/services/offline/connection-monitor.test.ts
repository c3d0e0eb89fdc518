import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startConnectionMonitor, type ConnectionState } from './connection-monitor';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startOnlineMonitor() {
  const states: ConnectionState[] = [];
  const isReachable = vi.fn(async () => true);
  const monitor = startConnectionMonitor({
    isReachable,
    isForeground: () => true,
    onStateChange: (state) => states.push(state),
  });
  await vi.advanceTimersByTimeAsync(0);
  return { states, isReachable, monitor };
}

test('reports a server that stops responding within 10 s', async () => {
  const { states, isReachable } = await startOnlineMonitor();
  isReachable.mockReturnValue(new Promise(() => undefined));
  await vi.advanceTimersByTimeAsync(10_000);
  expect(states).toEqual(['online', 'unresponsive']);
});

test('repeated network events do not postpone that report', async () => {
  const { states, isReachable, monitor } = await startOnlineMonitor();
  isReachable.mockReturnValue(new Promise(() => undefined));
  for (let second = 0; second < 10; second += 1) {
    monitor.checkNow();
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(states).toEqual(['online', 'unresponsive']);
});

test('ignores a single failed request', async () => {
  const { states, isReachable } = await startOnlineMonitor();
  isReachable.mockResolvedValueOnce(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(states).toEqual(['online']);
});

test('recovers from a long outage without a network event', async () => {
  const { states, isReachable } = await startOnlineMonitor();
  isReachable.mockResolvedValue(false);
  await vi.advanceTimersByTimeAsync(600_000);
  isReachable.mockResolvedValue(true);
  await vi.advanceTimersByTimeAsync(5000);
  expect(states).toEqual(['online', 'offline', 'online']);
});

test('sends no request after stop', async () => {
  const { isReachable, monitor } = await startOnlineMonitor();
  monitor.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(isReachable).toHaveBeenCalledTimes(1);
});

import { expect, test } from 'vitest';
import { createEchoGate, ECHO_TAIL_MS } from './echo-gate';

test.each([
  ['before playback', 0, 900, false],
  ['across the start of playback', 500, 1100, true],
  ['during playback', 1200, 1800, true],
  ['within the echo tail', 2000 + ECHO_TAIL_MS - 1, 3000, true],
  ['after the echo tail', 2000 + ECHO_TAIL_MS, 3000, false],
])('classifies an utterance %s', (_timing, startedAt, endedAt, expected) => {
  const gate = createEchoGate();
  gate.setPlaying('narration', true, 1000);
  gate.setPlaying('narration', false, 2000);
  expect(gate.overlapsPlayback({ startedAt, endedAt })).toBe(expected);
});

test('one source ending does not end another', () => {
  const gate = createEchoGate();
  gate.setPlaying('call', true, 0);
  gate.setPlaying('narration', true, 0);
  gate.setPlaying('narration', false, 100);
  expect(gate.overlapsPlayback({ startedAt: 5000, endedAt: 6000 })).toBe(true);
});

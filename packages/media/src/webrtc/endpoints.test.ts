import type { Signal } from '@nearhand/shared/calls';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNextGeneration, isSuperseded, selectRemoteEndpoints } from './endpoints';

/** The user ID is the part of `endpointId` before the hyphen. */
const buildSignal = (endpointId: string, generation: number): Signal => ({
  endpointId,
  userId: endpointId.split('-')[0]!,
  generation,
  handshakes: {},
});

test.each([
  ['every ringing endpoint of a callee', 1, { 'expert-a': 0, 'expert-b': 0 }, ['expert-a', 'expert-b']],
  ['only the endpoint that accepted', 1, { 'expert-a': 0, 'expert-b': 1 }, ['expert-b']],
  ['only the newest endpoint after a reload', 1, { 'expert-a': 1, 'expert-b': 2 }, ['expert-b']],
  ['no user outside the roster', 1, { 'other-a': 1 }, []],
  ['no ringing endpoint while ringing itself', 0, { 'expert-a': 0 }, []],
  ['nobody once superseded', 1, { 'expert-a': 1, 'tech-b': 2 }, []],
])('an endpoint connects to %s', (_name, localGeneration, generations, expected) => {
  const signals = Object.entries(generations).map(([endpointId, generation]) =>
    buildSignal(endpointId, generation),
  );
  const selected = selectRemoteEndpoints(signals, ['tech', 'expert'], buildSignal('tech-a', localGeneration));
  expect(selected.map(({ endpointId }) => endpointId)).toEqual(expected);
});

const joinedSignals = fc
  .array(fc.integer({ min: 1, max: 3 }), { minLength: 1 })
  .map((generations) => generations.map((generation, index) => buildSignal(`tech-${index}`, generation)));

test("peers connect to the only one of a user's endpoints that is not superseded", () => {
  fc.assert(
    fc.property(joinedSignals, (signals) => {
      const current = signals.filter((signal) => !isSuperseded(signals, signal));
      expect(selectRemoteEndpoints(signals, ['tech'], buildSignal('expert-a', 1))).toEqual(current);
    }),
    { seed: 1 },
  );
});

test('a newly joined endpoint is never superseded by earlier ones', () => {
  fc.assert(
    fc.property(
      joinedSignals,
      (signals) => !isSuperseded(signals, buildSignal('tech-new', getNextGeneration(signals, 'tech'))),
    ),
    { seed: 1 },
  );
});

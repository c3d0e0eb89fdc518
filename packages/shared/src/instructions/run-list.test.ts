import { expect, it } from 'vitest';
import { createStep, mergeRunLists, startRun, type Run } from '.';

const run = startRun({
  id: 'run',
  instruction: { id: 'check', orgId: 'org', title: 'Check', version: 1 },
  steps: [createStep({ id: 'a' })],
  asset: null,
  technician: { id: 'tech', name: 'Technician' },
  now: 0,
});
const completedRun: Run = { ...run, state: 'completed', revision: 2 };

it('excludes a run completed offline from the open runs', () => {
  expect(mergeRunLists([run], [completedRun], { state: 'in_progress' })).toEqual([]);
});

it("prefers the server's copy when its revision is higher", () => {
  expect(mergeRunLists([completedRun], [run], {})).toEqual([completedRun]);
});

it("sorts an unsent run among the server's runs by start time", () => {
  const unsentRun = { ...run, id: 'unsent', startedAt: 1 };
  expect(mergeRunLists([run], [unsentRun], { assetId: undefined })).toEqual([unsentRun, run]);
});
